// Drives the rendered app under Jest, as a player would.
import { act, configure, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

configure({ asyncUtilTimeout: 10_000 });

export const find = (role, name) => screen.findByRole(role, { name });
export const field = (label) => screen.findByLabelText(label);
export const see = async (text) => (await screen.findAllByText(text))[0];

export async function tap(name, role = "button") {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}

export const tab = (name) => tap(name, Platform.OS === "ios" ? "button" : "tab");

export async function type(label, text) {
  const input = await field(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Gives a press of Android's back button. Call it before rendering. */
export function backButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => void [...handlers].reverse().some((handler) => handler()));
}

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Jest lays nothing out, so this tells each view that asks that it fills the screen. */
export function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...PHONE } } };
  const asking = screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.onLayout);
  return act(async () => asking.forEach(({ props }) => props.onLayout(event)));
}

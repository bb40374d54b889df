// Drives the rendered app under Jest, as a player would.
import { act, configure, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";

configure({ asyncUtilTimeout: 10_000 });

// Time passes only while a test waits, so no timer can change the screen behind its back.
jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"] });

/** Lets animations end, and the work that follows a frame: on this clock it takes one slice. */
export const settle = () => act(async () => jest.advanceTimersByTime(300));

// Work that outlives the screens must not write to the next test's database.
afterEach(settle);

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

/** Jest lays nothing out, so this tells each view that it fills the screen, and lets sheets rise. */
export async function layOut() {
  await settle();
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...PHONE } } };
  const asking = screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.onLayout);
  await act(async () => asking.forEach(({ props }) => props.onLayout(event)));
  await settle();
}

export const KEYBOARD_HEIGHT = 300;

/** `change` is "Show" or "Hide". Only iOS says so beforehand. */
export function keyboard(change) {
  const height = change === "Show" ? KEYBOARD_HEIGHT : 0;
  const endCoordinates = { ...PHONE, screenX: 0, screenY: PHONE.height - height, height };
  return act(async () => {
    for (const time of Platform.OS === "ios" ? ["Will", "Did"] : ["Did"]) {
      DeviceEventEmitter.emit(`keyboard${time}${change}`, { endCoordinates, duration: 0 });
    }
  });
}

/** Waits for something to go. A failing `expect` would print the element's whole tree each time. */
export const gone = (query) => waitFor(() => expect(query() === null).toBe(true));

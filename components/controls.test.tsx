import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Platform, TextInput } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { field } from "../testing/screens";
import { Button } from "./Button";
import { Chip } from "./Chip";
import { Sheet, SheetHost } from "./Sheet";
import { StepperRow } from "./Stepper";
import { Input } from "./TextField";

let clock = 0;

function tap(name, { after = 1_000, x = 100, role = "button" } = {}) {
  const nativeEvent = { pageX: x, pageY: 300, timestamp: (clock += after) };
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent });
}

function Counter() {
  const [value, setValue] = useState(1);
  return <StepperRow label="Models" value={value} range={{ min: 1, max: 9 }} onChange={setValue} />;
}

describe("a second tap", () => {
  test.each([
    ["at once on the same button", "First", { after: 150 }, 1],
    ["at once on what took the button's place", "Second", { after: 150, x: 110 }, 1],
    ["at once somewhere else", "Second", { after: 50, x: 150 }, 2],
    ["a moment later", "First", { after: 450 }, 2],
  ])("%s", (_, name, second, presses) => {
    const onPress = jest.fn();
    render(
      <>
        <Button label="First" onPress={onPress} />
        <Button label="Second" onPress={onPress} />
      </>,
    );
    tap("First");
    tap(name, second);
    expect(onPress).toHaveBeenCalledTimes(presses);
  });

  test("counts on a stepper", () => {
    render(<Counter />);
    for (const after of [1_000, 80, 80]) tap("Increase Models", { after });
    expect(screen.getByText("4")).toBeTruthy();
  });

  test("counts on a switch, unless it has become another", () => {
    const onPress = jest.fn();
    render(<Chip label="Cover" on onPress={onPress} />);
    for (const after of [1_000, 80]) tap("Cover", { after, role: "switch" });
    screen.rerender(<Chip label="Grenade" on onPress={onPress} />);
    tap("Grenade", { after: 80, role: "switch" });
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

test("a changed value is announced, and the first is not", () => {
  render(<Counter />);
  tap("Increase Models");
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Models: 2"]]);
});

test("a number is selected on focus, so that typing replaces it", () => {
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  render(<Input label="Models" value="40" selectTextOnFocus />);
  const field = screen.getByLabelText("Models");
  fireEvent(field, "focus");
  expect([field.props.selectTextOnFocus, setSelection.mock.calls]).toEqual(
    Platform.OS === "android" ? [false, [[0, 2]]] : [true, []],
  );
});

test("a field in a sheet, and no other, tells the sheet of its keyboard", async () => {
  render(
    <GestureHandlerRootView>
      <SheetHost>
        <Input label="Outside" />
        <Sheet open title="Options" onClose={() => {}}>
          <Input label="Inside" />
        </Sheet>
      </SheetHost>
    </GestureHandlerRootView>,
  );
  await field("Inside");
  const inputs = screen.UNSAFE_getAllByType(BottomSheetTextInput.type);
  expect(inputs.map(({ props }) => props["aria-label"])).toEqual(["Inside"]);
});

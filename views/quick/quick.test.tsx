// The quick calculation, as iOS and as Android.
import { render, screen } from "@testing-library/react-native";
import App from "../../App";
import { see, tap, type } from "../../testing/screens";

test("a line and a number each move the other, and the card", async () => {
  render(<App />);
  await tap("Quick calculation");
  await type("Attack", "20 shots 3+ S4 AP-1 D1 lethal hits");
  await type("Target", "10x T4 3+ 5++ W2");
  await see(/4\.2 of 20 wounds/);
  expect(screen.getByLabelText("Invulnerable save").props.value).toBe("5++");
  await type("Strength", "8");
  await see(/5\.8 of 20 wounds/);
  expect(screen.getByLabelText("Attack").props.value).toBe("20 shots 3+ S8 AP-1 D1 lethal hits");
});

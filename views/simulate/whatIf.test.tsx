// A copy's what-if through the real screens, as iOS and as Android.
import { render } from "@testing-library/react-native";
import App from "../../App";
import { makeLeader, makeLibrary, makePart } from "../../testing/army";
import { field, see, tab, tap, type } from "../../testing/screens";
import { launch } from "../../testing/store";

test("a copy's points follow its models and leader until they are typed", async () => {
  await launch(
    makeLibrary(makePart("Squad", { points: 50 }), makeLeader("Captain", { points: 80 })),
  );
  render(<App />);
  await tab("Simulate");
  await tap("Red as attackers", "switch");
  await tap(/^1 attacker/);
  await tap("Adjust Squad + Captain");
  await tap("Add a copy");
  await tap("Increase Models");
  expect((await field("Points, with its leader")).props.placeholder).toBe("140");
  await tap("No leader", "switch");
  expect((await field("Points")).props.placeholder).toBe("60");
  await type("Points", "5x");
  await see("Enter a whole number from 0 to 9999");
  await type("Points", "55");
  await tap("Done");
  await tap("Done");
  await see(/Squad \(copy\): 6 models, 55 pts, no leader/);
});

import { DISPLAYS, audit } from "../../testing/audit";
import { test } from "../../testing/browser";

const SHEETS = [
  ["New game"],
  [/^Attacker:/],
  [/^Attacker:/, "Set up a quick attacker"],
  [/^Target:/, "Set up a quick target"],
  [/^Attacker casualties/],
  [/^Target casualties/],
  [/^Target casualties/, "Leaders for this game"],
  ["Add attackers"],
  [/^Shooting: /],
  ["Plan"],
  ["Plan", "All"],
  ["More modifiers"],
  [/^(Your|Their) .*re-roll/],
];

for (const [title, display] of Object.entries(DISPLAYS)) {
  test.describe(title, () => {
    test.use(display);

    test("the card", async ({ app, page }) => {
      await app.toggleTournament();
      await audit(page, "empty");
      await app.toggleTournament();
      await app.startGame("Veteran gunners", "Armoured infantry");
      await app.focusFire(["Battle tank"]);
      await audit(page, "focus fire");
      await app.field("Target keyword").fill("VEH");
      await audit(page, "keywords");
    });

    test("its sheets", async ({ app, page }) => {
      await app.startGame("Veteran gunners", "Armoured infantry");
      for (const taps of SHEETS) {
        for (const name of taps) await app.tap(name);
        await audit(page, taps.join(", "));
        await app.closeSheet();
      }
    });
  });
}

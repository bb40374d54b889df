import { DISPLAYS, audit } from "../testing/audit";
import { test } from "../testing/browser";

for (const [title, display] of Object.entries(DISPLAYS)) {
  test.describe(title, () => {
    test.use(display);

    test("profiles, import and settings", async ({ app, page }) => {
      await audit(page, "empty list");
      await app.tap("Quick calculation");
      await app.fill({ Attack: "2 shots 3+ S9 D3" });
      await audit(page, "quick calculation");
      await app.closeSheet();
      await app.tap("Import");
      await app.pickFile("fixtures/import/200-valid-2-invalid.json");
      await audit(page, "import preview");
      await app.tap("Back");
      await app.addSamples();
      await audit(page, "list");
      await app.field("Search attackers").fill("Battle tank");
      await app.tap(/^Battle tank/);
      await audit(page, "profile");
      await app.tap("Edit");
      await app.tap(/^Cannon/);
      await app.tap("Add rule");
      await audit(page, "rule chooser");
      await app.tap("Anti…");
      await app.tap("Add");
      await audit(page, "a rule's value");
      await app.closeSheet();
      await app.fill({ Damage: "D7" });
      for (const name of ["More", /^Army/, /^Damaged/, "Add ability"]) await app.tap(name);
      await app.tap("Save");
      await audit(page, "attacker editor");
      await app.tap("Back");
      await audit(page, "confirmation");
      await app.tap("Discard");
      await app.tap("Back");
      await app.tab("Defenders");
      await app.tap("New defender");
      await audit(page, "defender editor");
      for (const name of ["Add stat line", "Add ability"]) await app.tap(name);
      await audit(page, "stat line and ability");
      await app.tap("Add effect");
      await audit(page, "effect chooser");
      await app.closeSheet();
      await app.tap("Back");
      await app.tap("Discard");
      await app.tab("Settings");
      await audit(page, "settings");
    });

    test("army rules", async ({ app, page }) => {
      await app.addSamples();
      await app.field("Search attackers").fill("Champion");
      await app.tap("Options for Frontier Company");
      await app.tap("Army rules");
      await audit(page, "no army rules");
      await app.tap("Add a rule or stratagem");
      await app.fill({ "What it does": "Lethal Hits, Feel No Pain 5+", "Which units": "INFANTRY" });
      for (const name of [/^Attacking: /, /^Given by/, "Save"]) await app.tap(name);
      await audit(page, "rule editor");
      await app.fill({ "Rule name": "Hold the line" });
      await app.chip("Champion").click();
      await app.tap("Save");
      await audit(page, "army rules");
      await app.tap("Back");
      await app.tap(/^Champion/);
      await audit(page, "the rules that reach a profile");
      await app.tap("Edit");
      await app.tap(/^Fire discipline/);
      await audit(page, "an ability's switch");
    });

    test("Simulate and Result Detail", async ({ app, page }) => {
      await app.addSamples();
      await app.tab("Simulate");
      await app.chooseTag("attacker", "Sample");
      await app.chooseTag("defender", "Sample");
      await app.openChooser("attacker");
      await audit(page, "chooser");
      await app.tap(/^Order/);
      await audit(page, "order");
      await app.tap(/^\d\. Battle tank/);
      await app.tap("Add a copy");
      await app.chip("+1 to hit").click();
      await audit(page, "an attacker's settings");
      await app.closeSheet();
      await audit(page, "set-up");
      await app.openChooser("defender");
      await app.field("Search defenders").fill("Battle tank");
      await app.tap("Adjust Battle tank");
      await audit(page, "a defender's settings");
      await app.closeSheet();
      await app.tap(/^More options/);
      await audit(page, "options");
      await app.closeSheet();
      await app.run();
      await audit(page, "verdicts and grid");
      // A short screen folds them.
      if (display.viewport.height < 760) await app.tap(/^4 verdicts/);
      for (const topic of ["Loadouts", "Best buys", "Hard targets", "Toughness"]) {
        await app.tap(new RegExp(`^${topic}:`));
        await audit(page, topic);
        await app.closeSheet();
      }
      for (const name of ["Each alone", "ROI", "Sort by average"]) await app.tap(name);
      await audit(page, "one figure");
      await app.cells.first().click();
      await audit(page, "result");
    });
  });
}

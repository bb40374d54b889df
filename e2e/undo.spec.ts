import { expect } from "@playwright/test";
import { test } from "../testing/browser";
import { rosterFile } from "../testing/rosterFile";

/** The part of each control that shows, in the open sheet or else on the screen. Runs in the page. */
function controlsInSight() {
  const roles = ["button", "switch", "checkbox", "radio", "tab"].map((role) => `[role=${role}]`);
  const root = document.querySelector("[role=dialog]") ?? document;
  return [...root.querySelectorAll(`input, ${roles}`)].flatMap((control) => {
    if (control.closest("[role=alert], [aria-hidden=true]")) return [];
    let { top, bottom, left, right } = control.getBoundingClientRect();
    for (let frame = control.parentElement; frame; frame = frame.parentElement) {
      if (getComputedStyle(frame).overflowY === "visible") continue;
      const edge = frame.getBoundingClientRect();
      [top, bottom] = [Math.max(top, edge.top), Math.min(bottom, edge.bottom)];
      [left, right] = [Math.max(left, edge.left), Math.min(right, edge.right)];
    }
    const name = control.getAttribute("aria-label") ?? control.textContent;
    const inCard = control.closest("[data-testid=card-scroller]") !== null;
    return top < bottom && left < right ? [{ name, inCard, top, bottom, left, right }] : [];
  });
}

async function expectNothingCovered(app) {
  await app.button("Undo").click({ trial: true });
  const { x, y, width, height } = await app.button("Undo").locator("..").boundingBox();
  const controls = await app.page.evaluate(controlsInSight);
  expect(controls.length).toBeGreaterThan(1);
  expect(
    controls.filter(
      ({ top, bottom, left, right }) =>
        top < y + height && bottom > y && left < x + width && right > x,
    ),
  ).toEqual([]);
}

/** Where the controls around a game's card start, from top to bottom. */
async function linesOfControls(page) {
  const controls = await page.evaluate(controlsInSight);
  return [...new Set(controls.filter(({ inCard }) => !inCard).map(({ top }) => Math.round(top)))];
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`Undo at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test("covers and moves nothing after a result or Next turn", async ({ app, page }) => {
      await app.startGame("Veteran gunners", "Elite guard");
      await app.settled();
      await expect(page.getByRole("alert")).toHaveCount(0);
      const before = await linesOfControls(page);
      for (const step of [
        () => app.casualties("Target", "Models left: 3"),
        () => app.tap("Next turn"),
      ]) {
        await step();
        await app.settled();
        await expectNothingCovered(app);
        await expect(page.getByTestId("big-figure")).toBeInViewport({ ratio: 1 });
        expect(await linesOfControls(page)).toEqual(before);
      }
      await app.openPicker("defender");
      await expect(app.sheet.getByRole("alert")).toBeVisible();
      await expectNothingCovered(app);
      await app.closeSheet();

      await app.casualties("Target", "Models left: 0");
      await expect(app.text("The target is destroyed")).toBeInViewport();
      await expectNothingCovered(app);
      expect((await linesOfControls(page)).at(-1)).toBe(before.at(-1));
    });

    test("covers and moves nothing after removing a pick in Simulate", async ({ app, page }) => {
      await app.addSamples();
      await app.tab("Simulate");
      await app.choose("attacker", ["Champion", "Lancers", "Battle tank"]);
      await app.openChooser("attacker");
      await app.tap("Order (3)");
      await expect(page.getByRole("alert")).toHaveCount(0);
      const places = () =>
        Promise.all([/^Order/, "Done", "Close"].map((name) => app.button(name).boundingBox()));
      // A trial click waits until the sheet has come to rest.
      await app.button("Done").click({ trial: true });
      const before = await places();
      await app
        .button(/^Remove (?!all)/)
        .first()
        .click();
      await expectNothingCovered(app);
      expect(await places()).toEqual(before);
      await app.closeSheet();
      await expectNothingCovered(app);
      await app.tap("Undo");
      await expect(app.button(/^3 attackers/)).toBeVisible();
    });

    test("covers nothing after an army's update", async ({ app }) => {
      const units = ["Wardens", "Marshal", "Scouts", "Walker"];
      await app.importRoster(rosterFile("Patrol", units));
      await app.previewRoster(rosterFile("Patrol", [...units, "Riders"]));
      await app.tap("Confirm import");
      await expectNothingCovered(app);
    });
  });
}

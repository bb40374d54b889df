import { expect } from "@playwright/test";
import { SECOND_TAP } from "../components/secondTap";
import { jsonFile, test } from "../testing/browser";

test.use({ doubleTaps: true, hasTouch: true });

const pause = (page) => page.waitForTimeout(SECOND_TAP.ms);

async function centreOf(control) {
  // Waits until the control is in view and at rest.
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two clicks that the page sees as 150 ms apart, however slow the machine. */
async function doubleTap(page, control, shift = 0) {
  await pause(page);
  const { x, y } = await centreOf(control);
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.15]) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      const click = { type, x: x + shift, y, timestamp, button: "left", clickCount: 1 };
      await input.send("Input.dispatchMouseEvent", click);
    }
    await page.waitForTimeout(150);
  }
  await pause(page);
}

/** Holds a finger at `from`, slides it down by `distance` and lifts it. */
async function slide(page, from, distance) {
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", [from]);
  await page.waitForTimeout(400);
  for (let step = 1; step <= 20; step++) {
    await touch("touchMove", [{ x: from.x, y: from.y + (distance * step) / 20 }]);
    await page.waitForTimeout(20);
  }
  await page.waitForTimeout(200);
  await touch("touchEnd", []);
  await page.waitForTimeout(600);
}

async function editWeapons(app, names) {
  const stats = { attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
  const weapons = [...names].map((name) => ({ name: `Gun ${name}`, ...stats }));
  await app.tap("Import");
  await app.pickFile(jsonFile({ attackers: [{ name: "Tank", models: 1, toughness: 9, weapons }] }));
  for (const name of ["Confirm import", "Done", /^Tank/, "Edit"]) {
    await pause(app.page);
    await app.tap(name);
  }
  await pause(app.page);
}

const expectWeapons = (app, names) =>
  expect(app.role("group", /^Weapon \d+$/)).toHaveText(
    [...names].map((name) => new RegExp(`^Gun ${name}`)),
  );

async function dragWeapon(app, name, rows) {
  await slide(app.page, await centreOf(app.button(`Drag Gun ${name} to reorder`)), rows * 72);
}

test("a finger drags weapons, also after one was dropped back in place", async ({ app }) => {
  await editWeapons(app, "ABCD");
  await dragWeapon(app, "A", 2);
  await expectWeapons(app, "BCAD");
  await dragWeapon(app, "C", 0.3);
  await dragWeapon(app, "B", 0);
  await expectWeapons(app, "BCAD");
  await dragWeapon(app, "D", -1);
  await expectWeapons(app, "BCDA");
});

test("a finger scrolls the editor, and drags below an open card", async ({ app, page }) => {
  await editWeapons(app, "ABCDEFGH");
  await app.tap(/^Gun B/);
  await slide(page, { x: 8, y: 750 }, -400);
  await expect(app.field("Name")).not.toBeInViewport();
  await dragWeapon(app, "D", 2);
  await expectWeapons(app, "ABCEFDGH");
  await app.tap("Move Gun B down");
  await dragWeapon(app, "G", -1);
  await expectWeapons(app, "ACBEFGDH");
});

test("a card stays open, with its typing, when another is dragged past", async ({ app }) => {
  await editWeapons(app, "ABC");
  await app.tap(/^Gun B/);
  await app.fill({ Attacks: "2D6" });
  await app.field("Name").scrollIntoViewIfNeeded();
  await dragWeapon(app, "A", 4);
  await expectWeapons(app, "BAC");
  await expect(app.field("Attacks")).toHaveValue("2D6");
});

test("a double tap removes one weapon, and Undo puts it back", async ({ app, page }) => {
  await editWeapons(app, "ABC");
  for (const name of [/^Gun C/, /^Gun B/, /^Gun A/]) await app.tap(name);
  await app.field("Attacks").first().fill("D3");
  await doubleTap(page, app.button("Remove").first());
  await expectWeapons(app, "BC");
  await app.tap("Undo");
  await expectWeapons(app, "ABC");
  await app.tap("Save");
  await expect(
    app
      .text(/^1× Gun/)
      .locator("..")
      .locator(".."),
  ).toContainText([/Gun A.*AD3BS/, /Gun B.*A1BS/, /Gun C.*A1BS/]);
});

test("Undo leaves with the editor", async ({ app }) => {
  await editWeapons(app, "AB");
  await app.tap(/^Gun A/);
  await app.tap("Remove");
  await expect(app.button("Undo")).toBeVisible();
  await app.tap("Save");
  await expect(app.button("Load as attacker")).toBeVisible();
  expect(await app.button("Undo").count()).toBe(0);
});

test("a double tap makes one copy", async ({ app, page }) => {
  await app.addSamples();
  await app.field("Search attackers").fill("Champion");
  await app.tap(/^Champion/);
  await doubleTap(page, app.button("Duplicate"));
  await app.tap("Back");
  await expect(app.button(/^Champion/)).toHaveCount(2);
});

test("a double tap does not reach the tab bar that appears under it", async ({ app, page }) => {
  await app.addSamples();
  await app.field("Search attackers").fill("Champion");
  await app.tap(/^Champion/);
  await doubleTap(page, app.button("Load as attacker"), -50);
  await expect(app.role("tab", "Simulate")).toHaveAttribute("aria-selected", "true");
});

test("double taps in the chooser count once, and removals can be undone", async ({ app, page }) => {
  await app.addSamples();
  await app.tab("Simulate");
  await doubleTap(page, app.button("Choose attackers"));
  await app.fill({ "Search attackers": "a" });
  await doubleTap(page, app.button(/^Add all/));
  await app.fill({ "Search attackers": "Champion" });
  await app.tap("Remove all 1");
  await expect(app.button("Order (14)")).toBeVisible();
  await app.tap("Undo");
  await app.tap("Order (15)");
  const order = await app.text(/^\d\. /).allTextContents();
  await doubleTap(page, app.button(/^Remove (?!all)/).nth(1));
  await expect(app.button("Order (14)")).toBeVisible();
  await app.tap("Undo");
  await expect(app.text(/^\d\. /)).toHaveText(order);
  await page.mouse.click(195, 20);
  await app.sheetClosed();
});

test("a refused number leaves the old value, not a part of what was typed", async ({ app }) => {
  await app.tab("Settings");
  await app.field("Default iterations").clear();
  await app.field("Default iterations").pressSequentially("60000");
  await expect(app.text(/Still using 10,?000/)).toBeVisible();
});

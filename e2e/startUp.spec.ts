import { expect } from "@playwright/test";
import { test } from "../testing/browser";

/** Text that only the code of each holds. */
const MARKS = {
  "the list": "Name, army or tag",
  JSZip: "Corrupted zip: can't find end of central directory",
  "the XML parser": "Closing Tag is not closed.",
  "the roster reader": "This roster has no units.",
  "the form library": "shouldUnregister",
  "the editors": "Save and add its defence",
  Import: "Confirm import",
};

test("start-up runs the list's code, and no reader or editor", async ({ app, page }) => {
  await app.addSamples();
  await page.coverage.startJSCoverage();
  await page.reload();
  await expect(app.button(/^Armoured infantry/)).toBeVisible();
  const scripts = await page.coverage.stopJSCoverage();
  const { source, functions } = scripts.findLast(({ url }) => url.includes("AppEntry"));
  const modulesRun = functions
    .map(({ ranges: [whole] }) => whole)
    .filter(({ count, startOffset }) => count > 0 && source.endsWith("__d(", startOffset))
    .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset))
    .join();
  const foundIn = (code) => Object.keys(MARKS).filter((name) => code.includes(MARKS[name]));
  expect(foundIn(source)).toEqual(Object.keys(MARKS));
  expect(foundIn(modulesRun)).toEqual(["the list"]);
  expect(source.includes("Ongeldige invoer"), "Zod's translations").toBe(false);
});

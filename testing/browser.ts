// Drives the web export as a player would. Shared by the browser tests, screenshots and benchmark.
import { type Locator, type Page, test as base, expect } from "@playwright/test";
import { SECOND_TAP } from "../components/secondTap";
import type { Kind } from "../models/profile";

type Name = string | RegExp;
type Upload = string | { name: string; mimeType: string; buffer: Buffer };

export function jsonFile(records: { attackers?: object[]; defenders?: object[] }): Upload {
  const buffer = Buffer.from(JSON.stringify({ version: 1, ...records }));
  return { name: "units.json", mimeType: "application/json", buffer };
}

export class App {
  constructor(readonly page: Page) {}

  role(role: Parameters<Page["getByRole"]>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name): Locator {
    return this.role("button", name);
  }

  field(name: Name): Locator {
    return this.role("textbox", name);
  }

  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A chip, whatever figure follows its label. */
  chip(label: string): Locator {
    return this.role("switch", new RegExp(`^${label.replace(/[+[\]()]/g, "\\$&")}(,|$)`));
  }

  get cells(): Locator {
    return this.page.getByTestId("results-grid").getByRole("button");
  }

  /** The small print over the results, which is drawn with them. */
  get assumptions(): Locator {
    return this.page.getByTestId("grid-legend");
  }

  get card(): Locator {
    return this.page.getByTestId("result-card");
  }

  get weaponLine(): Locator {
    return this.page.getByTestId("small-print");
  }

  get sheet(): Locator {
    return this.page.getByRole("dialog");
  }

  async tap(name: Name): Promise<void> {
    await this.button(name).click();
  }

  async tab(name: string): Promise<void> {
    await this.role("tab", name).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async sheetClosed(): Promise<void> {
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  async closeSheet(): Promise<void> {
    await this.tap("Close");
    await this.sheetClosed();
  }

  async addSamples(): Promise<void> {
    await this.tap("Add sample profiles");
    await expect(this.text("Added 34 sample profiles")).toBeVisible();
  }

  /** From the Import screen to its preview. */
  async pickFile(file: Upload): Promise<void> {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(/^(Choose a file|Other file|Next roster)$/);
    await (await chooser).setFiles(file);
  }

  async import(file: Upload): Promise<void> {
    await this.tap("Import");
    await this.pickFile(file);
    await this.tap("Confirm import");
    await this.tap("Done");
  }

  /** From a list to the preview, through the picker that Import opens. */
  async previewRoster(file: Upload): Promise<void> {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap("Import");
    await (await chooser).setFiles(file);
  }

  /** From a list and back to it, under the roster's own title unless `army` is given. */
  async importRoster(file: Upload, army?: string): Promise<void> {
    await this.previewRoster(file);
    if (army) await this.fill({ "Army name": army });
    await this.tap("Confirm import");
    await this.tap("Done");
  }

  async openChooser(kind: Kind): Promise<void> {
    await this.tap(new RegExp(`^(Choose|[\\d,]+) ${kind}`));
  }

  /** On Simulate: adds the first match of each search. */
  async choose(kind: Kind, searches: string[]): Promise<void> {
    await this.openChooser(kind);
    for (const search of searches) {
      await this.field(`Search ${kind}s`).fill(search);
      await this.page.getByRole("checkbox", { name: search }).first().click();
    }
    await this.tap("Done");
    await this.sheetClosed();
  }

  async chooseTag(kind: Kind, tag: string): Promise<void> {
    await this.openChooser(kind);
    await this.chip(tag).click();
    await this.tap(/^Add all/);
    await this.tap("Done");
    await this.sheetClosed();
  }

  /** On Simulate: one whole army against another. */
  async chooseArmies(attacking: string, defending: string): Promise<void> {
    await this.chip(`${attacking} as attackers`).click();
    await this.chip(`${defending} as defenders`).click();
  }

  async run(): Promise<void> {
    await this.tap("Run");
    await expect(this.cells.first()).toBeVisible();
    await expect(this.text(/^Out of date/)).toHaveCount(0);
  }

  async toggleTournament(): Promise<void> {
    await this.role("switch", "Tournament Mode").click();
  }

  async openPicker(kind: Kind): Promise<void> {
    await this.tap(
      kind === "attacker" ? /^(Pick an attacker|Attacker:)/ : /^(Pick a target|Target:)/,
    );
  }

  /** In Tournament Mode. */
  async pick(kind: Kind, search: string): Promise<void> {
    await this.openPicker(kind);
    await this.field(`Search ${kind}s`).fill(search);
    await this.page.getByRole("dialog").getByRole("button", { name: search }).first().click();
    await this.sheetClosed();
  }

  /** Each is an army or a tag; null skips. */
  async newGame(mine: string | null, theirs: string | null): Promise<void> {
    await this.tap("New game");
    for (const name of [mine, theirs]) {
      await this.sheet
        .getByRole("button", { name: name ?? "Skip" })
        .first()
        .click();
    }
    await this.sheetClosed();
  }

  /** From a fresh install to a card between the two sample armies. */
  async startGame(attacker: string, target: string): Promise<void> {
    await this.toggleTournament();
    await this.addSamples();
    await this.newGame("Frontier Company", "Ashen Host");
    await this.pick("attacker", attacker);
    await this.pick("defender", target);
  }

  async focusFire(names: string[]): Promise<void> {
    await this.tap("Add attackers");
    for (const name of names) await this.sheet.getByRole("checkbox", { name }).click();
    await this.tap("Done");
    await this.sheetClosed();
  }

  async casualties(role: "Attacker" | "Target", number: Name): Promise<void> {
    await this.tap(new RegExp(`^${role} casualties`));
    await this.role("radio", number).click();
    await this.sheetClosed();
  }

  /** Enters the target's losses without marking the attacker as having attacked. */
  async correct(number: Name): Promise<void> {
    await this.tap(/^Target casualties/);
    await this.role("checkbox", /has attacked$/).click();
    await this.role("radio", number).click();
    await this.sheetClosed();
  }

  /** Waits for the card, its advice and the chips' figures, and gives the card's text. */
  async settled(): Promise<string> {
    await expect(this.card).not.toContainText("…");
    await expect(this.page.locator("[aria-busy=true]")).toHaveCount(0);
    return this.card.innerText();
  }

  /** The text beside a label in a stat row. */
  stat(label: string): Locator {
    return this.page
      .locator(`xpath=//div[text()="${label}"]/following-sibling::div[1]`)
      .filter({ visible: true });
  }
}

/**
 * The app ignores a second tap at the same place, and Playwright is quicker than any player. It waits
 * for whatever covers its target, so this covers the place of each click for that moment.
 */
function coverEachClick({ ms, distance }: typeof SECOND_TAP): void {
  const cover = ({ clientX, clientY }: MouseEvent): void => {
    const patch = document.documentElement.appendChild(document.createElement("div"));
    patch.style.cssText = `position: fixed; z-index: 99999; padding: ${distance}px;
      left: ${clientX - distance}px; top: ${clientY - distance}px`;
    setTimeout(() => patch.remove(), ms);
  };
  addEventListener("click", (event) => event.detail > 0 && cover(event), true);
}

/** Every test starts on a fresh install, and fails on a page error or a request to elsewhere. */
export const test = base.extend<{ app: App; doubleTaps: boolean }>({
  doubleTaps: [false, { option: true }],
  app: async ({ page, context, baseURL, doubleTaps }, provide) => {
    if (!doubleTaps) await context.addInitScript(coverEachClick, SECOND_TAP);
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    context.on("request", (request) => {
      const own = request
        .url()
        .replace(/^blob:/, "")
        .startsWith(`${baseURL}/`);
      if (!own || request.method() !== "GET") problems.push(`Request to ${request.url()}`);
    });
    await page.goto("/");
    await provide(new App(page));
    expect(problems).toEqual([]);
  },
});

// A run's grid, against figures worked out on paper. A rifle removes a third of
// a wound from T4 with no save.
import { configChanged } from "../../state/simulation";
import { copyPick } from "../../state/simulationPicks";
import { selectPicks } from "../../state/simulationSelectors";
import { makeAttacker, makeDefender } from "../../testing/profiles";
import { choosing, runAfter } from "../../testing/simulation";
import { detailOfCell } from "./cell";
import { AVERAGE, gridOf, nextSort, rowOrder } from "./grid";
import { gridText, legendOf } from "./gridText";
import { METRICS, figureText } from "./metrics";
import { nameParts } from "./nameParts";

const squad = (name, points, models = 10, weapon = {}) =>
  makeAttacker([weapon], { name, points, models });
const ran = async (...profiles) => runAfter(await choosing(...profiles));
const ALONE = configChanged({ sharedPool: false });

const horde = makeDefender({ points: 1_000 });
const tank = (name, fields) =>
  makeDefender({
    name,
    models: 1,
    toughness: 8,
    woundsPerModel: 30,
    points: 300,
    keywords: ["Vehicle"],
    ...fields,
  });
const CANNON = { strength: 16, damage: "9" };

test("ROI reads 0% only where no model can be slain", async () => {
  const run = await ran(squad("Few", 100), squad("Many", 100, 30), tank("Tank"));
  expect(run.columns[0].alone.map((score) => figureText(METRICS.roi, score))).toEqual([
    "0%",
    "<1%",
  ]);
});

describe("the grid", () => {
  const stars = (run, figure, roiByWounds = false) =>
    run.rows
      .filter((_, place) => gridOf(run, { figure, roiByWounds }).cell(place, 0).best)
      .map(({ name }) => name);

  test("★ is the best buy whichever figure is shown, without sampling noise", async () => {
    const store = await choosing(squad("Cheap", 1_000), squad("Dear", 2_002, 20), {
      ...horde,
      points: 9_000,
    });
    for (let seed = 1; seed <= 8; seed++) {
      const run = await runAfter(store, ALONE, configChanged({ seed, iterations: 1_000 }));
      for (const figure of ["all", "wounds", "slain", "wipe", "roi"]) {
        expect(stars(run, figure)).toEqual(["Cheap"]);
      }
      expect(legendOf(gridOf(run, { figure: "wipe" }))).toContain("ROI by wounds");
    }
  });

  test("a copy never gets ★, though it ties with the best", async () => {
    const store = await choosing(squad("A", 100), squad("B", 200), horde);
    const copy = copyPick(selectPicks(store.getState(), "attacker")[0]);
    const run = await runAfter(store, ALONE, copy);
    expect(run.rows.map(({ name }) => name)).toEqual(["A", "A (copy)", "B"]);
    expect(stars(run, "roi")).toEqual(["A"]);

    const pooled = await runAfter(store, configChanged({ sharedPool: true }));
    const grid = gridOf(pooled, { figure: "all" });
    expect([0, 1, 2].map(grid.rowName)).toEqual(["1. A", "A (copy)", "2. B"]);
    const detail = (attackerId) => detailOfCell(pooled, { attackerId, defenderId: horde.id });
    expect(pooled.rows.map(({ id }) => detail(id).before.length)).toEqual([0, 0, 1]);
    expect(detail(null).attackers.map(({ name }) => name)).toEqual(["A", "B"]);
  });

  test("without points ★ is for most wounds, and ties share it", async () => {
    const attackers = [squad("A", null), squad("B", null), squad("C", null, 2)];
    const run = await runAfter(await choosing(attackers, horde), ALONE);
    expect(stars(run, "roi")).toEqual(["A", "B"]);
    expect(legendOf(gridOf(run, { figure: "roi" }))).toBe("★ The most wounds dealt.");
  });

  test("identical units share a row or column, and each counts in Combined", async () => {
    const attackers = [squad("A", 100), squad("A (2)", 100), squad("B", 100, 30)];
    const store = await choosing(attackers, horde, tank("Tank"), tank("Tank (2)"));
    const grid = gridOf(await runAfter(store, ALONE), { figure: "wounds" });
    expect(rowOrder(grid, nextSort(null, AVERAGE)).map(grid.rowName)).toEqual([
      "B",
      "A ×2",
      "Combined",
    ]);
    expect(grid.columns).toHaveLength(2);
    expect(grid.score(2, 0).meanDamage).toBeCloseTo(50 / 3, 0);
    expect([0, 1].map((place) => grid.cell(place, 0).best)).toEqual([false, true]);
    expect(gridText(grid, false)).toMatch(/Target: Tank ×2 \(300 pts\)[^]*• A ×2 \(100 pts\)/);
    expect([true, false].map((old) => gridText(grid, old).includes("Out of date"))).toEqual([
      true,
      false,
    ]);
    const inOrder = gridOf(await runAfter(store, configChanged({ sharedPool: true })), grid.view);
    expect([0, 1].map(inOrder.rowName)).toEqual(["1. A", "2. A (2)"]);
  });

  test("in order, attackers are numbered and none is best", async () => {
    const run = await runAfter(
      await choosing(squad("A", 100), squad("B", 100), horde),
      configChanged({ sharedPool: true }),
    );
    expect(stars(run, "wounds")).toEqual([]);
    expect([0, 1, 2].map(gridOf(run, { figure: "all" }).rowName)).toEqual([
      "1. A",
      "2. B",
      "Combined",
    ]);
  });

  test("rows sort by any column or by their average, with Combined last", async () => {
    const attackers = [squad("A", null, 1), squad("B", 100, 3, CANNON), squad("C", 100, 30)];
    const run = await runAfter(await choosing(attackers, horde, tank("Tank")), ALONE);
    const grid = gridOf(run, { figure: "wounds" });
    const once = nextSort(null, horde.id);
    const twice = nextSort(once, horde.id);
    expect(rowOrder(grid, once)).toEqual([2, 1, 0, 3]);
    expect(rowOrder(gridOf(run, { figure: "roi" }), twice)).toEqual([1, 2, 0, 3]);
    expect(nextSort(twice, horde.id)).toBeNull();
    expect(rowOrder(grid, nextSort(twice, AVERAGE))).toEqual([1, 2, 0, 3]);
    expect(Math.abs(grid.average(2).value - (10 + 10 / 3) / 2)).toBeLessThan(0.06);
  });
});

test.each([
  ["Mob (2) ×3", "Mob (2) ×3", "", ""],
  ["Veteran gunners (2)", "Veteran gunners", "", "(2)"],
  ["Gunners (2) + Champion (copy 2) ×4", "Gunners", "(2) + Champion", "(copy 2) ×4"],
  ["Gunners (Ashen Host) (copy)", "Gunners", "(Ashen Host)", "(copy)"],
])("the end of %s is set apart", (name, stem, joined, marks) => {
  expect(nameParts(name)).toEqual({ stem, joined, marks });
});

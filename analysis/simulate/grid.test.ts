// A run's grid, against figures worked out on paper. A rifle removes a third of
// a wound from T4 with no save.
import { configChanged } from "../../state/simulation";
import { makeAttacker, makeDefender } from "../../testing/profiles";
import { choosing, runAfter } from "../../testing/simulation";
import { AVERAGE, gridOf, nextSort, rowOrder } from "./grid";
import { METRICS, figureText } from "./metrics";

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

  test("★ ignores sampling noise, and ties share it", async () => {
    const store = await choosing(squad("Cheap", 1_000), squad("Dear", 1_001), {
      ...horde,
      points: 9_000,
    });
    for (let seed = 1; seed <= 8; seed++) {
      const run = await runAfter(store, ALONE, configChanged({ seed, iterations: 1_000 }));
      expect([stars(run, "wounds"), stars(run, "roi")]).toEqual([["Cheap", "Dear"], ["Cheap"]]);
    }
  });

  test("★ is not given for next to nothing", async () => {
    const store = await choosing(
      squad("Cannons", 150, 3, CANNON),
      squad("Rifles", 100, 30),
      tank("Tank"),
    );
    const run = await runAfter(store, ALONE);
    expect(run.columns[0].alone[1].roi).toBeLessThan(1e-6);
    expect(["slain", "wipe", "roi"].flatMap((figure) => stars(run, figure))).toEqual([]);
    expect(stars(run, "roi", true)).toEqual(["Cannons"]);
  });

  test("in order, attackers are numbered and none is best", async () => {
    const run = await ran(squad("A", 100), squad("B", 100), horde);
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

// Each verdict and ranking of a run, against figures worked out on paper. A rifle removes a third of
// a wound from T4 with no save.
import { makeAttacker, makeDefender } from "../../testing/profiles";
import { choosing, runAfter } from "../../testing/simulation";
import { AVERAGE, gridOf, nextSort, rowOrder } from "./grid";
import { METRICS, figureText } from "./metrics";
import { findingsOf } from "./verdictWording";
import { configChanged } from "../../state/simulation";

const squad = (name, points, models = 10, weapon = {}) =>
  makeAttacker([weapon], { name, points, models });
const ran = async (...profiles) => runAfter(await choosing(...profiles));
const ALONE = configChanged({ sharedPool: false });

function said(run, topic) {
  const finding = findingsOf(run).find((each) => each.topic === topic);
  return (
    finding && [finding.headline, ...finding.verdicts().map((v) => `${v.sentence}: ${v.small}`)]
  );
}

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

describe("the best buy", () => {
  test("is by wounds, so a big single model has one too", async () => {
    // A wound is worth 10 points in both. Three cannons wound 5/3 times: 15 wounds on the tank.
    const run = await ran(
      squad("Cannons", 150, 3, CANNON),
      squad("Rifles", 100),
      horde,
      tank("Tank"),
    );
    expect(run.columns[1].alone.map(({ roi }) => roi)).toEqual([0, 0]);
    expect(said(run, "Best buys")).toEqual([
      "The best buys are Cannons and Rifles, each against 1 of 2 targets",
      "Against Horde, the best buy is Rifles: 33% ROI by wounds · next Cannons, 11%",
      "Against Tank, the best buy is Cannons: 100% ROI by wounds · next Rifles, 11%",
    ]);
  });

  test("is shared by equals", async () => {
    const run = await ran(squad("Five", 50, 5), squad("Ten", 100), horde);
    expect(said(run, "Best buys")[0]).toBe("Against Horde, the best buys are Five and Ten");
  });

  test("is not named from next to nothing", async () => {
    const run = await ran(squad("A", 100), squad("B", 110), tank("Fort", { save: 2 }));
    expect(said(run, "Best buys")[0]).toBe("Against Fort, nothing is worth its points");
  });
});

test("a struggle is a target that the three hardest hitters wipe less than half the time", async () => {
  // Each cannon lands 5 times in 9. The truck falls to one of three, the tank only to all three.
  const cannons = ["A", "B", "C", "D"].map((name) => squad(name, null, 1, CANNON));
  const truck = tank("Truck", { woundsPerModel: 9 });
  const run = await ran(cannons, tank("Tank", { woundsPerModel: 27 }), truck);
  expect(run.columns.map(({ hardest }) => hardest.score.wipeChance)).toEqual([
    expect.closeTo((5 / 9) ** 3, 9),
    expect.closeTo(1 - (4 / 9) ** 3, 9),
  ]);
  expect(said(run, "Hard targets")).toEqual([
    "They struggle with Tank. Too little anti-tank for 1 of 2 vehicles and monsters",
    "They struggle with Tank: 17% to wipe with A, B and C",
    "They can deal with Truck: 91% to wipe with A, B and C",
  ]);
  expect(said(await ran(cannons, horde, truck), "Hard targets")[0]).toBe(
    "They struggle with Horde. Enough anti-tank for Truck",
  );
});

test("a target that is only too large to wipe is no struggle", async () => {
  // Ten rifles remove 33 of the horde's points.
  expect(said(await ran(squad("Rifles", 50), horde), "Hard targets")[1]).toBe(
    "It trades well with Horde, but a wipe is unlikely: 0% to wipe · 67% ROI by wounds",
  );
  expect(said(await ran(squad("Rifles", 70), horde), "Hard targets")[0]).toBe(
    "It struggles with Horde",
  );
});

test("without points, a target that loses most of its wounds is no struggle", async () => {
  const run = await ran(squad("Rifles", null, 50), makeDefender({ models: 20 }));
  expect(said(run, "Hard targets")[0]).toBe("It badly hurts Horde, but a wipe is unlikely");
});

test("ROI reads 0% only where no model can be slain", async () => {
  const run = await ran(squad("Few", 100), squad("Many", 100, 30), tank("Tank"));
  expect(run.columns[0].alone.map((score) => figureText(METRICS.roi, score))).toEqual([
    "0%",
    "<1%",
  ]);
});

test("toughness is the attackers' points that it takes, for each of its own", async () => {
  // 250 points remove 5 of the horde's 100 wounds, and 15 + 10/9 of the tank's 30.
  const idle = squad("Idle", 500, 1, { enabled: false });
  const attackers = [
    squad("Cannons", 150, 3, CANNON),
    squad("Rifles", 100),
    squad("Free", null),
    idle,
  ];
  expect(said(await ran(attackers, horde, tank("Tank")), "Toughness")).toEqual([
    "The toughest for its points is Horde: removing it takes 5.0× its cost",
    "Removing Horde takes 5.0× its cost: 5,000 pts of these attackers, for its 1,000 pts",
    "Removing Tank takes 1.6× its cost: 466 pts of these attackers, for its 300 pts",
  ]);
});

test("loadouts of one unit are compared, by wounds where points are missing", async () => {
  const loadouts = (points) => [
    squad("Squad", 100),
    squad("Squad (2)", points, 10, { attacks: "2" }),
    squad("Squad (3)", 100),
  ];
  expect(said(await ran(loadouts(250), horde), "Loadouts")[1]).toBe(
    "Squad is a better buy than Squad (2), by 25%: Squad · 100 pts: 33.3% ROI by wounds\nSquad (2) · 250 pts: 26.7% ROI by wounds",
  );
  expect(said(await ran(loadouts(null), horde), "Loadouts")[0]).toBe(
    "Squad (2) hits harder than Squad, by 100%",
  );
  expect(said(await ran(loadouts(200), horde), "Loadouts")[0]).toMatch(/ come out level$/);
});

test("without points, only the hard targets are told", async () => {
  const run = await ran(squad("A", null), squad("B", null), makeDefender());
  expect(findingsOf(run).map(({ headline }) => headline)).toEqual(["They struggle with Horde"]);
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

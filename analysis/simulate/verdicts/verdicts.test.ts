// Each verdict of a run, against figures worked out on paper. A rifle removes a third of
// a wound from T4 with no save.
import { findingsOf } from ".";
import { copyPick } from "../../../state/simulationPicks";
import { selectPicks } from "../../../state/simulationSelectors";
import { makeAttacker, makeDefender } from "../../../testing/profiles";
import { choosing, runAfter } from "../../../testing/simulation";
import { costOf } from "./hardTargets";
import { toughnessOf } from "./toughness";

const squad = (name, points, models = 10, weapon = {}) =>
  makeAttacker([weapon], { name, points, models });
const ran = async (...profiles) => runAfter(await choosing(...profiles));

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

const inArmy = (profile, fields) => ({ ...profile, army: "Host", ...fields });

/** Runs with a copy of the first attacker. */
async function withCopy(...profiles) {
  const store = await choosing(...profiles);
  store.dispatch(copyPick(selectPicks(store.getState(), "attacker")[0]));
  return runAfter(store);
}

describe("toughness", () => {
  test("is the list's points that it takes, for each of its own", async () => {
    // The better 125 points slay 10/3 + 5/18 of the horde, or deal 25/18 of the tank's four cannon wounds.
    const attackers = [squad("Cannons", 150, 3, CANNON), squad("Rifles", 100), squad("Free", null)];
    expect(said(await ran(attackers, horde, tank("Tank")), "Toughness")).toEqual([
      "The toughest for its points is Horde: it soaks up 3.5× its cost",
      "Horde soaks up 3.5× its cost: 3,460 pts of well-suited attacks, for its 1,000 pts",
      "Tank soaks up 1.2× its cost: 360 pts of well-suited attacks, for its 300 pts",
    ]);
  });

  test("is the same for twice the models at the same points each", async () => {
    const chaff = (models) =>
      makeDefender({ name: `${models}`, models, woundsPerModel: 2, fnp: 6, points: 11 * models });
    const run = await ran(
      squad("Many", 200, 60, { damage: "D3" }),
      squad("Cannons", 150, 3, CANNON),
      chaff(5),
      chaff(10),
    );
    const [first, second] = toughnessOf(run);
    expect(first.perPoint).toBeCloseTo(second.perPoint, 9);
  });
});

describe("hard targets", () => {
  const cannons = (name, models, fields) =>
    inArmy(squad(name, 100 * models, models, CANNON), fields);
  const rifles = inArmy(squad("Rifles", 1_000, 100));
  const targets = [tank("Tank"), tank("Truck", { woundsPerModel: 9, points: 80 })];
  const costs = (run) => run.columns.map((column) => costOf(run, column).points);

  test("are judged by the points of the best answers", async () => {
    // A cannon wounds 5 times in 9. The tank takes four such wounds, and the truck one.
    expect(said(await ran(cannons("Cannons", 8), rifles, targets), "Hard targets")).toEqual([
      "Tank is the hardest target for Host: a wipe takes about 720 pts. Too little anti-tank for 1 of 2 vehicles",
      "Tank is hard: a wipe takes about 720 pts: Best answers: Cannons · it costs 300 pts",
      "Truck: a wipe takes about 180 pts: Best answers: Cannons · it costs 80 pts",
    ]);
  });

  test("stay as they are when weapons regroup, an idle leader joins or a copy is made", async () => {
    const usual = costs(await ran(cannons("Cannons", 6), rifles, targets));
    const idle = inArmy(squad("Leader", 90, 1, { enabled: false }), { leads: "Cannons" });
    for (const run of [
      await ran(cannons("A", 2), cannons("B", 4), rifles, targets),
      await ran(
        cannons("Cannons", 6, { leads: "Rifles" }),
        cannons("Spare", 1, { weapons: idle.weapons }),
        rifles,
        targets,
      ),
      await ran(cannons("Cannons", 6), idle, rifles, targets),
      await withCopy(cannons("Cannons", 6), rifles, targets),
    ]) {
      expect(costs(run)).toEqual(usual.map((points) => expect.closeTo(points, 6)));
    }
  });

  test("say when one turn is too little", async () => {
    expect(said(await ran(squad("A", 100), squad("B", 50, 5), horde), "Hard targets")[0]).toBe(
      "Horde is hard for your list: a wipe takes about 3,000 pts, over more than one turn",
    );
  });

  test("are not told of one attacker, its copy, or without points", async () => {
    expect(said(await withCopy(cannons("Cannons", 8), targets), "Hard targets")).toBeUndefined();
    expect(findingsOf(await ran(squad("A", null), squad("B", null), makeDefender()))).toEqual([]);
  });
});

describe("loadouts", () => {
  const heavy = { name: "Heavy gun", attacks: "2" };
  const gun = { name: "Gun" };

  test("name what differs, and go by wounds where points are missing", async () => {
    const loadouts = (points) => [
      squad("Squad", 100, 10, gun),
      squad("Squad (2)", points, 10, heavy),
      squad("Squad (3)", 100, 10, gun),
    ];
    expect(said(await ran(loadouts(250), horde), "Loadouts").slice(1)).toEqual([
      "Squad (2) with 10× Heavy gun returns 20% less per point than Squad with 10× Gun: Squad (2) · 250 pts · 10× Heavy gun: 26.7% ROI by wounds\nSquad · 100 pts · 10× Gun: 33.3% ROI by wounds",
    ]);
    expect(said(await ran(loadouts(null), horde), "Loadouts")[0]).toMatch(
      /deals 100% more wounds than Squad with/,
    );
    expect(said(await ran(loadouts(200), horde), "Loadouts")[0]).toMatch(/ comes out level with /);
  });

  test("leave out another size and a leader", async () => {
    const leader = inArmy(squad("Leader", 90, 1, CANNON), { leads: "Squad" });
    const squads = [
      squad("Squad", 100, 10, gun),
      squad("Squad (2)", 100, 10, gun),
      squad("Squad (3)", 50, 5, gun),
    ].map((each) => inArmy(each));
    expect(said(await ran(squads, leader, horde), "Loadouts")).toBeUndefined();
    const other = inArmy(squad("Squad (2)", 100, 10, heavy));
    expect(said(await ran(squads[0], other, leader, horde), "Loadouts")[0]).toBe(
      "Squad (2) with 10× Heavy gun returns 100% more per point than Squad with 10× Gun",
    );
  });

  test("put the player's copy first", async () => {
    const run = await withCopy(
      squad("Squad", 100, 10, gun),
      squad("Squad (2)", 100, 10, heavy),
      horde,
    );
    expect(said(run, "Loadouts")[0]).toBe(
      "Squad (copy) comes out level with Squad. 1 more comparison",
    );
    expect(said(run, "Best buys")[1]).toMatch(/next Squad, 33%$/);
  });
});

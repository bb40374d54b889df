import { solve } from "../engine";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { samplingMargin, toBins, toThresholds } from "./distribution";

test("one outcome gives one bar and no thresholds", () => {
  expect(toBins([1], 32)).toEqual([{ from: 0, to: 0, chance: 1 }]);
  expect(toThresholds([1], 10)).toEqual([]);
});

test("3,000 outcomes fit in a few bars that keep their weight", () => {
  const chances = new Array(3_001).fill(1 / 3_001);
  const bins = toBins(chances, 32);
  expect(bins).toHaveLength(32);
  expect(bins.reduce((sum, bin) => sum + bin.chance, 0)).toBeCloseTo(1, 2);
  expect(toThresholds(chances, 50)).toHaveLength(50);
});

test("thresholds are the chances of at least each amount", () => {
  expect(toThresholds([0.25, 0.5, 0.25], 10)).toEqual([
    { amount: 1, chance: 0.75 },
    { amount: 2, chance: 0.25 },
  ]);
});

test("a fair coin's margin over 10,000 throws is 0.98%", () => {
  expect(samplingMargin([0.5, 0.5], 10_000)).toBeCloseTo(0.0098, 9);
});

describe("wide histograms", () => {
  const binsOf = (damage, woundsPerModel, models, attacks) => {
    const attacker = makeAttacker([{ damage, attacks }], { models });
    return toBins(solve({}, attacker, makeDefender({ woundsPerModel })).damageChances, 32);
  };
  const widthOf = ([{ from, to }]) => to - from + 1;

  test.each([
    ["3", 3, 40, "3"],
    ["3", 3, 50, "4"],
    ["3", 12, 100, "10"],
    ["3", 4, 50, "6"],
    ["2", 2, 50, "6"],
    ["5", 12, 100, "10"],
    ["12", 12, 20, "4"],
  ])("damage %s against %i wounds a model rises and falls once (%i × %s)", (...attack) => {
    const bins = binsOf(...attack);
    const heights = bins.map(({ chance }) => chance);
    const peak = heights.indexOf(Math.max(...heights));
    const [rising, falling] = [heights.slice(0, peak + 1), heights.slice(peak)];
    expect(widthOf(bins)).toBeGreaterThan(1);
    expect(rising).toEqual([...rising].sort((a, b) => a - b));
    expect(falling).toEqual([...falling].sort((a, b) => b - a));
    expect(heights.reduce((sum, height) => sum + height)).toBeGreaterThan(0.998);
  });

  test("damage that has no steps keeps the narrowest bars", () => {
    expect(binsOf("1", 30, 100, "10").length).toBeGreaterThan(24);
  });

  test("a narrow one shows the true gaps between threes", () => {
    const bins = binsOf("3", 3, 5, "1");
    expect(bins.slice(0, 4).map(({ chance }) => chance > 0)).toEqual([true, false, false, true]);
  });
});

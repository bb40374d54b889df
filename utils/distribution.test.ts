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

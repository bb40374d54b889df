import { freeName, nameKey } from "./names";

test.each([
  ["Squad", [], "Squad"],
  ["Squad", ["squad", "squad (2)"], "Squad (3)"],
  ["Squad (3)", ["squad (3)"], "Squad (4)"],
  ["Squad (3)", ["squad (3)", "squad (4)"], "Squad (5)"],
  ["Squad (elite)", ["squad (elite)"], "Squad (elite) (2)"],
  [`${"x".repeat(56)} (9)`, [`${"x".repeat(56)} (9)`], `${"x".repeat(55)} (10)`],
])("a copy of %j among %j is %j", (name, taken, copy) => {
  expect(freeName(name, new Set(taken))).toBe(copy);
});

test("only a name beyond ASCII is normalized", () => {
  const normalize = jest.spyOn(String.prototype, "normalize");
  expect(nameKey(" VEHICLE ")).toBe("vehicle");
  expect(normalize).not.toHaveBeenCalled();
  expect(nameKey("E\u0301lite")).toBe(nameKey("élite"));
  normalize.mockRestore();
});

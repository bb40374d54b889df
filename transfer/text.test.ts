import { parseJson } from "./text";

test("JSON in a code fence is refused with its cause", () => {
  expect(() => parseJson('```json\n{"version": 1}\n```')).toThrow("wrapped in ``` lines");
});

test("a syntax error is reported on one line", () => {
  expect(() => parseJson('{\n  "models": NaN\n}')).toThrow(/^[^\n]*not valid JSON[^\n]*$/);
});

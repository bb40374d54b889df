import { finish } from "../../engine";
import { kept } from "./keptTask";

test("two who wait for one answer share the work", () => {
  let steps = 0;
  const ask = kept(function* () {
    while (++steps < 4) yield 0;
    return "answer";
  });
  const key = {};
  const first = ask(key);
  first.next();
  expect([finish(ask(key)), finish(first), steps]).toEqual(["answer", "answer", 4]);
});

test("a failure reaches all who wait", () => {
  const ask = kept(function* () {
    yield 0;
    throw new Error("Too large");
  });
  const key = {};
  const first = ask(key);
  first.next();
  expect(() => finish(ask(key))).toThrow("Too large");
  expect(() => finish(first)).toThrow("Too large");
});

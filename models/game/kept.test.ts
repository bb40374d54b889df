import { keeper, serialOf } from "./kept";

test("equal keys share an answer, and the one asked longest ago is forgotten", () => {
  const kept = keeper(2);
  const ask = (id) => kept([{ id }], () => ({}));
  const [first, second] = [ask(1), ask(2)];
  expect(ask(1)).toBe(first);
  ask(3);
  expect(ask(1)).toBe(first);
  expect(ask(2)).not.toBe(second);
});

test("objects that look alike have serials of their own", () => {
  const [one, other] = [{}, {}];
  expect(serialOf(one)).toBe(serialOf(one));
  expect(serialOf(one)).not.toBe(serialOf(other));
});

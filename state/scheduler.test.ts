import { runInSlices } from "./scheduler";

test("a task that never ends starves no later one, and stops when cancelled", async () => {
  let now = 0;
  const clock = jest.spyOn(performance, "now").mockImplementation(() => now);
  const steps = { endless: 0, short: 0 };
  function* work(name, count) {
    for (; steps[name] < count; steps[name]++, now += 5) yield 0;
  }
  const cancel = runInSlices(work("endless", Infinity), {});
  await new Promise((onDone) => runInSlices(work("short", 40), { onDone }));
  cancel();
  const taken = steps.endless;
  expect(taken).toBeLessThan(60);
  await new Promise((onDone) => runInSlices(work("short", 80), { onDone }));
  expect(steps.endless).toBe(taken);
  clock.mockRestore();
});

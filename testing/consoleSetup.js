// An error or warning on the console fails the test, unless the test spies on it as expected.
const { format } = require("node:util");

const logged = [];

for (const level of ["error", "warn"]) {
  const print = console[level];
  console[level] = (...args) => {
    logged.push(`console.${level}: ${format(...args)}`);
    print(...args);
  };
}

function expectSilence() {
  if (logged.length > 0) throw new Error(logged.splice(0).join("\n\n"));
}

afterEach(expectSilence);
afterAll(expectSilence);

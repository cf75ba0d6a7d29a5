import vm from "node:vm";

// Jest gives each test file a copy of process.env, and only the real TZ affects Date.
const realEnvironment = vm.runInThisContext("process.env");
const defaultTimeZone = realEnvironment.TZ;

afterEach(() => {
  realEnvironment.TZ = defaultTimeZone;
});

/** Returns the canonical name of `timeZone`, or of the local zone if it is undefined. */
const resolveTimeZone = (timeZone) =>
  new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;

/** Sets the local time zone until the end of the test. */
export const setTimeZone = (timeZone) => {
  realEnvironment.TZ = timeZone;
  expect(resolveTimeZone()).toBe(resolveTimeZone(timeZone));
};

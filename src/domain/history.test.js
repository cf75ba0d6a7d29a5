import { NOW } from "@test/support/builders";
import { buildState, parseClockTime } from "@test/support/domainBuilders";
import { appendSample, createSample } from "./history";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";

/** Returns the sample times that remain after a sample at NOW is appended. */
const getRetainedTimes = (times) =>
  appendSample(
    times.map((fetchedAt) => ({ fetchedAt })),
    { fetchedAt: NOW },
  ).map(({ fetchedAt }) => fetchedAt);

test("a sample holds both windows, with null for a missing one", () => {
  const { snapshots } = buildState([
    { fiveLeft: null, weekLeft: 40, weekResetsAt: NOW + DAY_MS },
  ]);

  expect(createSample(snapshots)).toEqual({
    fetchedAt: NOW,
    five_hour: null,
    weekly: { leftPercent: 40, resetsAt: NOW + DAY_MS },
  });
});

test("a sample exactly 90 days old is kept", () => {
  expect(getRetainedTimes([NOW - 90 * DAY_MS])).toEqual([
    NOW - 90 * DAY_MS,
    NOW,
  ]);
});

test("a sample older than 90 days is dropped", () => {
  expect(getRetainedTimes([NOW - 90 * DAY_MS - SECOND_MS])).toEqual([NOW]);
});

test("samples 5 minutes apart are kept for a week", () => {
  const times = [NOW - 7 * DAY_MS, NOW - 7 * DAY_MS + 5 * MINUTE_MS];

  expect(getRetainedTimes(times)).toEqual([...times, NOW]);
});

test("after a week, the last sample of each hour is kept", () => {
  const times = ["07:00", "07:30", "07:59", "08:00", "08:20"].map((clockTime) =>
    parseClockTime(clockTime, -7),
  );

  expect(getRetainedTimes(times)).toEqual([
    parseClockTime("07:59", -7),
    parseClockTime("08:20", -7),
    NOW,
  ]);
});

test("repeated syncs within 5 minutes keep the latest sample", () => {
  expect(getRetainedTimes([NOW - MINUTE_MS])).toEqual([NOW]);
});

test("appending the same sample again adds nothing", () => {
  expect(getRetainedTimes([NOW])).toEqual([NOW]);
});

test("samples stay ascending after the clock was set back", () => {
  expect(getRetainedTimes([NOW + HOUR_MS])).toEqual([NOW, NOW + HOUR_MS]);
});

import { NOW } from "@test/support/builders";
import { buildAccountUsage } from "@test/support/domainBuilders";
import { getExpectedLeftPercent, getForecast, listForecasts } from "./forecast";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";

const getWeeklyForecast = (weekLeft, elapsedMs) =>
  getForecast(
    buildAccountUsage({ weekLeft, weekResetsAt: NOW + 7 * DAY_MS - elapsedMs }),
    "weekly",
  );

const getFiveHourForecast = (fiveLeft, elapsedMs) =>
  getForecast(
    buildAccountUsage({
      fiveLeft,
      fiveResetsAt: NOW + 5 * HOUR_MS - elapsedMs,
    }),
    "five_hour",
  );

test("40 percent after 3 days runs out 2 days early, and 10 percent a day lasts", () => {
  expect(getWeeklyForecast(40, 3 * DAY_MS)).toEqual({
    kind: "runs_out",
    window: "weekly",
    runsOutAt: NOW + 2 * DAY_MS,
    earlyByMs: 2 * DAY_MS,
    budget: { percent: 10, period: "day" },
  });
});

test("a forecast is computed at fetchedAt and does not move with the clock", () => {
  const usage = buildAccountUsage(
    { weekLeft: 40, weekResetsAt: NOW + 4 * DAY_MS },
    NOW + 6 * HOUR_MS,
  );

  expect(getForecast(usage, "weekly").runsOutAt).toBe(NOW + 2 * DAY_MS);
});

test.each([
  [100, "on_pace"],
  [45, "on_pace"],
  [44, "runs_out"],
])("%d percent left after half of a window is %s", (left, expectedKind) => {
  expect(getWeeklyForecast(left, 3.5 * DAY_MS).kind).toBe(expectedKind);
  expect(getFiveHourForecast(left, 2.5 * HOUR_MS).kind).toBe(expectedKind);
});

test("a 5-hour forecast starts after 30 minutes", () => {
  expect(getFiveHourForecast(50, 30 * MINUTE_MS - SECOND_MS)).toBeNull();
  expect(getFiveHourForecast(50, 30 * MINUTE_MS).kind).toBe("runs_out");
});

test("a weekly forecast starts after 3 percent of the week", () => {
  const thresholdMs = 5 * HOUR_MS + 2 * MINUTE_MS + 24 * SECOND_MS;

  expect(getWeeklyForecast(50, thresholdMs - SECOND_MS)).toBeNull();
  expect(getWeeklyForecast(50, thresholdMs).kind).toBe("runs_out");
});

describe("the budget", () => {
  test("is per day until under a day remains", () => {
    expect(getWeeklyForecast(6, 6 * DAY_MS).budget.period).toBe("day");
    expect(getWeeklyForecast(6, 6 * DAY_MS + SECOND_MS).budget.period).toBe(
      "hour",
    );
  });

  test("of 30 percent over 3 hours is 10 percent an hour", () => {
    expect(getFiveHourForecast(30, 2 * HOUR_MS).budget).toEqual({
      percent: 10,
      period: "hour",
    });
  });

  test("is null when under an hour remains", () => {
    expect(getFiveHourForecast(5, 4 * HOUR_MS + SECOND_MS).budget).toBeNull();
  });
});

describe.each([
  ["a stale value", { fetchedAt: NOW - 6 * HOUR_MS - SECOND_MS }],
  [
    "an old value with status error",
    { fetchedAt: NOW - DAY_MS, status: "error" },
  ],
  ["an expired login", { status: "expired" }],
  ["a refilled value", { fetchedAt: NOW - HOUR_MS, weekResetsAt: NOW }],
  ["a window without a reset time", { weekResetsAt: null }],
  ["a missing window", { weekLeft: null }],
])("%s", (_description, options) => {
  const usage = buildAccountUsage({ weekLeft: 20, ...options });

  test("has no forecast", () => {
    expect(getForecast(usage, "weekly")).toBeNull();
  });

  test("has no expectedLeftPercent", () => {
    expect(getExpectedLeftPercent(usage, "weekly")).toBeNull();
  });
});

test("an exhausted limit has no forecast", () => {
  expect(getFiveHourForecast(0, 2 * HOUR_MS)).toBeNull();
});

test("an exhausted week also removes the 5-hour forecast", () => {
  expect(listForecasts(buildAccountUsage({ weekLeft: 0 }))).toEqual([]);
});

test("the weekly forecast is listed first", () => {
  expect(listForecasts(buildAccountUsage())).toMatchObject([
    { window: "weekly" },
    { window: "five_hour" },
  ]);
});

test.each([
  [1.75, 25],
  [7, 100],
  [8, 100],
])(
  "with the reset %d days away, expectedLeftPercent is %d",
  (dayCount, expectedPercent) => {
    const usage = buildAccountUsage({ weekResetsAt: NOW + dayCount * DAY_MS });

    expect(getExpectedLeftPercent(usage, "weekly")).toBe(expectedPercent);
  },
);

import { NOW } from "@test/support/builders";
import { buildAccountUsage } from "@test/support/domainBuilders";
import { hasUnusedAllowance, listResets } from "./resets";
import { DAY_MS, HOUR_MS, SECOND_MS } from "./time";

const listResetKeys = (...accountOptions) =>
  listResets(accountOptions.map((options) => buildAccountUsage(options))).map(
    ({ usage, limit }) => `${usage.id} ${limit.window}`,
  );

test("resets of all accounts and windows are in ascending order", () => {
  const resetKeys = listResetKeys(
    { id: "a1", fiveResetsAt: NOW + 3 * HOUR_MS, weekResetsAt: NOW + HOUR_MS },
    { id: "a2", fiveResetsAt: NOW + SECOND_MS, weekResetsAt: NOW + DAY_MS },
  );

  expect(resetKeys).toEqual([
    "a2 five_hour",
    "a1 weekly",
    "a1 five_hour",
    "a2 weekly",
  ]);
});

test.each([
  ["a reset exactly now", { fiveResetsAt: NOW }],
  ["a window without a reset time", { fiveResetsAt: null }],
  ["a missing window", { fiveLeft: null }],
])("%s is not listed", (_description, options) => {
  expect(listResetKeys({ id: "a1", ...options })).toEqual(["a1 weekly"]);
});

describe("the unused allowance hint", () => {
  const hasHint = (options, window = "weekly") => {
    const usage = buildAccountUsage({
      weekLeft: 51,
      weekResetsAt: NOW + DAY_MS,
      ...options,
    });
    return hasUnusedAllowance({ usage, limit: usage.limits[window] }, NOW);
  };

  test("applies to 51 percent of a week that resets in 24 hours", () => {
    expect(hasHint({})).toBe(true);
  });

  test.each([
    ["exactly half", { weekLeft: 50 }],
    [
      "a reset in 24 hours and 1 second",
      { weekResetsAt: NOW + DAY_MS + SECOND_MS },
    ],
    ["stale data", { fetchedAt: NOW - 7 * HOUR_MS }],
    ["an expired login", { status: "expired" }],
  ])("does not apply to %s", (_description, options) => {
    expect(hasHint(options)).toBe(false);
  });

  test("does not apply to a 5-hour limit", () => {
    expect(hasHint({ fiveLeft: 90 }, "five_hour")).toBe(false);
  });
});

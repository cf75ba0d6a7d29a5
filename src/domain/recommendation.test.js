import { NOW } from "@test/support/builders";
import {
  buildAccountUsage,
  parseClockTime,
} from "@test/support/domainBuilders";
import { getRecommendation } from "./recommendation";
import { HOUR_MS, SECOND_MS } from "./time";
import { describeLowLimit } from "./usageText";

const TODAY_RESET = parseClockTime("15:00");
const TUESDAY_RESET = parseClockTime("09:00", 4);
const STALE_FETCH_TIME = NOW - 6 * HOUR_MS - SECOND_MS;

/** The accounts get the ids A, B and C, in display order. */
const recommendAccount = (...accountOptions) =>
  getRecommendation(
    accountOptions.map((options, index) =>
      buildAccountUsage({ id: "ABC"[index], ...options }),
    ),
  );

describe("the candidates", () => {
  test.each([
    ["an exhausted weekly limit (99/0)", { fiveLeft: 99, weekLeft: 0 }],
    [
      "an expired login (90/90)",
      { fiveLeft: 90, weekLeft: 90, status: "expired" },
    ],
    ["data older than 6 hours", { fiveLeft: 90, fetchedAt: STALE_FETCH_TIME }],
    ["no limits", { fiveLeft: null, weekLeft: null, status: "unavailable" }],
  ])(
    "exclude an account with %s in favor of 30/50",
    (_description, options) => {
      const { usage } = recommendAccount(options, {
        fiveLeft: 30,
        weekLeft: 50,
      });

      expect(usage.id).toBe("B");
    },
  );

  test.each([
    ["1 percent of its week left", { weekLeft: 1 }],
    ["data exactly 6 hours old", { fetchedAt: NOW - 6 * HOUR_MS }],
    ["recent data and a failed sync", { status: "error" }],
    [
      "an exhausted extra limit",
      {
        extraLimits: [
          { label: "Monthly", scope: "plan", leftPercent: 0, resetsAt: null },
        ],
      },
    ],
  ])("include an account with %s", (_description, options) => {
    const { usage } = recommendAccount(
      { fiveLeft: 30 },
      { fiveLeft: 90, ...options },
    );

    expect(usage.id).toBe("B");
  });

  test("exclude old data whose status is error instead of stale", () => {
    const { usage } = recommendAccount(
      { fiveLeft: 90, status: "error", fetchedAt: STALE_FETCH_TIME },
      { fiveLeft: 30 },
    );

    expect(usage.id).toBe("B");
  });

  test("include old data when the only newer account is exhausted", () => {
    const recommendation = recommendAccount(
      { fiveLeft: 0 },
      { fetchedAt: STALE_FETCH_TIME },
    );

    expect(recommendation).toMatchObject({
      kind: "available",
      usage: { id: "B" },
    });
  });
});

describe("the ranking", () => {
  test.each([
    [
      "the highest 5-hour value over a favorite with a higher week",
      { fiveLeft: 60, weekLeft: 99, favorite: true },
      { fiveLeft: 61, weekLeft: 40 },
    ],
    [
      "a favorite over an earlier reset on a tie",
      { fiveResetsAt: NOW + HOUR_MS },
      { fiveResetsAt: TODAY_RESET, favorite: true },
    ],
    [
      "the earlier reset on a tie",
      { fiveResetsAt: TODAY_RESET },
      { fiveResetsAt: NOW + HOUR_MS },
    ],
    [
      "any reset time over a null one on a tie",
      { fiveResetsAt: null },
      { fiveResetsAt: TODAY_RESET },
    ],
    [
      "any 5-hour value over a weekly-only account",
      { fiveLeft: null, weekLeft: 100, favorite: true },
      { fiveLeft: 1 },
    ],
    [
      "the higher of two weekly-only accounts",
      { fiveLeft: null, weekLeft: 60 },
      { fiveLeft: null, weekLeft: 61 },
    ],
    [
      "weekly-only 90 over 0/50",
      { fiveLeft: 0, weekLeft: 50 },
      { fiveLeft: null, weekLeft: 90 },
    ],
  ])("prefers %s", (_description, otherOptions, preferredOptions) => {
    expect(recommendAccount(otherOptions, preferredOptions).usage.id).toBe("B");
    expect(recommendAccount(preferredOptions, otherOptions).usage.id).toBe("A");
  });

  test("falls back to display order", () => {
    expect(
      recommendAccount({ fiveLeft: 50 }, { fiveLeft: 80 }, { fiveLeft: 80 })
        .usage.id,
    ).toBe("B");
  });
});

describe("the winner's lower window", () => {
  test("of 100/2 is reported, with 80/90 as the alternative", () => {
    const { usage, lowLimit, alternative } = recommendAccount(
      { fiveLeft: 100, weekLeft: 2 },
      { fiveLeft: 80, weekLeft: 90 },
    );

    expect(usage.id).toBe("A");
    expect(describeLowLimit(lowLimit)).toBe("Only 2% left this week");
    expect(alternative.id).toBe("B");
  });

  test("of 20/80 is reported, with weekly-only 90 as the alternative", () => {
    const recommendation = recommendAccount(
      { fiveLeft: 20, weekLeft: 80 },
      { fiveLeft: null, weekLeft: 90 },
    );

    expect(recommendation).toMatchObject({
      usage: { id: "A" },
      lowLimit: { window: "five_hour", left: 20 },
      alternative: { id: "B" },
    });
  });

  test("is reported at 35", () => {
    expect(recommendAccount({ weekLeft: 35 }).lowLimit.left).toBe(35);
  });

  test("is not reported at 36", () => {
    const recommendation = recommendAccount(
      { fiveLeft: 90, weekLeft: 36 },
      { fiveLeft: 80 },
    );

    expect(recommendation).toMatchObject({ lowLimit: null, alternative: null });
  });
});

describe("the alternative to 100/20", () => {
  const WINNER = { fiveLeft: 100, weekLeft: 20 };

  test("is the candidate whose lower window is highest", () => {
    const { alternative } = recommendAccount(
      WINNER,
      { fiveLeft: 95, weekLeft: 30 },
      { fiveLeft: 40, weekLeft: 50 },
    );

    expect(alternative.id).toBe("C");
  });

  test.each([
    ["an equal lower window", { weekLeft: 20 }],
    ["an expired login", { status: "expired" }],
    ["stale data", { fetchedAt: STALE_FETCH_TIME }],
  ])("is not an account with %s", (_description, options) => {
    expect(recommendAccount(WINNER, options).alternative).toBeNull();
  });
});

describe("with no candidate", () => {
  test("0/50 until 15:00 is usable before 80/0 until Tuesday", () => {
    const recommendation = recommendAccount(
      { fiveLeft: 0, weekLeft: 50, fiveResetsAt: TODAY_RESET },
      { fiveLeft: 80, weekLeft: 0, weekResetsAt: TUESDAY_RESET },
    );

    expect(recommendation).toMatchObject({
      kind: "exhausted",
      usage: { id: "A" },
      availableAt: TODAY_RESET,
    });
  });

  test("an account at 0/0 is usable at its later reset", () => {
    const { availableAt } = recommendAccount({
      fiveLeft: 0,
      fiveResetsAt: TODAY_RESET,
      weekLeft: 0,
      weekResetsAt: TUESDAY_RESET,
    });

    expect(availableAt).toBe(TUESDAY_RESET);
  });

  test.each([
    ["an expired login", { fiveResetsAt: TODAY_RESET, status: "expired" }],
    ["no reset time", { fiveResetsAt: null }],
  ])(
    "an account with %s is not the first usable one",
    (_description, options) => {
      const { usage } = recommendAccount(
        { fiveLeft: 0, ...options },
        { weekLeft: 0, weekResetsAt: TUESDAY_RESET },
      );

      expect(usage.id).toBe("B");
    },
  );

  test.each([
    ["no accounts", []],
    ["only an expired account", [{ status: "expired" }]],
    ["only null values", [{ fiveLeft: null, weekLeft: null }]],
    ["only an account that never synced", [{ fetchedAt: null }]],
  ])("and %s, the result is no_data", (_description, accountOptions) => {
    expect(recommendAccount(...accountOptions)).toEqual({ kind: "no_data" });
  });
});

import { buildUsageResult, NOW } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { createSnapshots, normalizeExtraLimits } from "./normalizeUsage";
import { DAY_MS, HOUR_MS, SECOND_MS } from "./time";
import { WINDOW_DURATIONS_MS } from "./windows";

const normalizeFiveHourLimit = (options) =>
  createSnapshots("a1", buildUsageResult(options), NOW)[0];

test.each([
  [0.29, 71],
  [0.57, 43],
  [0.996, 1],
])("a used fraction of %d leaves %d percent", (usedFraction, expectedLeft) => {
  const fiveLeft = (1 - usedFraction) * 100;

  expect(normalizeFiveHourLimit({ fiveLeft }).leftPercent).toBe(expectedLeft);
});

test.each([
  [35.49, 35],
  [35.5, 36],
  [0.001, 1],
  [0, 0],
  [-3, 0],
  [104, 100],
])("a value of %d is normalized to %d", (fiveLeft, expectedLeft) => {
  expect(normalizeFiveHourLimit({ fiveLeft }).leftPercent).toBe(expectedLeft);
});

test("resetsAt is truncated to seconds", () => {
  const fiveResetsAt = parseClockTime("14:59:59.900");

  expect(normalizeFiveHourLimit({ fiveResetsAt }).resetsAt).toBe(
    parseClockTime("14:59:59"),
  );
});

test("a missing window gives a snapshot with null values", () => {
  expect(normalizeFiveHourLimit({ fiveLeft: null })).toEqual({
    accountId: "a1",
    window: "five_hour",
    leftPercent: null,
    resetsAt: null,
    fetchedAt: NOW,
  });
});

describe("an idle window", () => {
  test.each([-120, 0, 120])(
    "has 99 left and a resetsAt %d seconds from a full window away",
    (offsetSeconds) => {
      const fiveResetsAt = NOW + 5 * HOUR_MS + offsetSeconds * SECOND_MS;

      const snapshot = normalizeFiveHourLimit({ fiveLeft: 99, fiveResetsAt });

      expect(snapshot.resetsAt).toBeNull();
    },
  );

  test.each([
    [99, -121],
    [99, 121],
    [98, 0],
  ])(
    "is not one with %d left and a resetsAt %d seconds from a full window away",
    (fiveLeft, offsetSeconds) => {
      const fiveResetsAt = NOW + 5 * HOUR_MS + offsetSeconds * SECOND_MS;

      const snapshot = normalizeFiveHourLimit({ fiveLeft, fiveResetsAt });

      expect(snapshot.resetsAt).toBe(fiveResetsAt);
    },
  );

  test("of a weekly limit has its resetsAt seven days away", () => {
    const result = buildUsageResult({
      weekLeft: 100,
      weekResetsAt: NOW + 7 * DAY_MS,
    });

    const [, weeklySnapshot] = createSnapshots("a1", result, NOW);

    expect(weeklySnapshot.resetsAt).toBeNull();
  });
});

describe("an extra limit", () => {
  const OPUS_LIMIT = {
    label: "Opus",
    scope: "model",
    durationMs: null,
    left: 0.2,
    resetsAt: "2027-01-08T15:00:00.700Z",
  };

  test("is normalized like a window", () => {
    expect(normalizeExtraLimits([OPUS_LIMIT], NOW)).toEqual([
      {
        label: "Opus",
        scope: "model",
        leftPercent: 1,
        resetsAt: parseClockTime("15:00"),
      },
    ]);
  });

  test("that shares its label is named by its window", () => {
    const limits = Object.values(WINDOW_DURATIONS_MS).map((durationMs) => ({
      ...OPUS_LIMIT,
      durationMs,
    }));

    const labels = normalizeExtraLimits(limits, NOW).map(({ label }) => label);

    expect(labels).toEqual(["Opus (5-hour)", "Opus (weekly)"]);
  });

  test("without a value is dropped", () => {
    expect(normalizeExtraLimits([{ ...OPUS_LIMIT, left: null }], NOW)).toEqual(
      [],
    );
  });
});

import { NOW } from "@test/support/builders";
import {
  buildAccountUsage,
  parseClockTime,
} from "@test/support/domainBuilders";
import { getCurrentSeries, getPastSeries } from "./historySeries";
import { DAY_MS, HOUR_MS, SECOND_MS } from "./time";

/** Builds a sample that has the same limit in both windows. */
const buildSample = (fetchedAt, leftPercent, resetsAt = null) => ({
  fetchedAt,
  five_hour: { leftPercent, resetsAt },
  weekly: { leftPercent, resetsAt },
});

const listValues = (points) => points.map(({ left }) => left);

const getLineValues = (samples, window = "five_hour") => {
  const { segments, gaps } = getPastSeries(samples, window, 7, NOW);
  return { segments: segments.map(listValues), gaps: gaps.map(listValues) };
};

test.each([7, 30, 90])(
  "the %d-day series has only the samples in its range",
  (dayCount) => {
    const startTime = NOW - dayCount * DAY_MS;
    const samples = [
      buildSample(startTime - SECOND_MS, 90),
      buildSample(startTime, 80),
      buildSample(NOW, 70),
      buildSample(NOW + SECOND_MS, 60),
    ];

    const { points } = getPastSeries(samples, "weekly", dayCount, NOW);

    expect(listValues(points)).toEqual([80, 70]);
  },
);

describe("the line", () => {
  const RESET_TIME = parseClockTime("09:00");

  test("omits samples that lack the window", () => {
    const samples = [{ ...buildSample(NOW, 80), five_hour: null }];

    expect(getLineValues(samples)).toEqual({ segments: [], gaps: [] });
  });

  test("breaks at a reset, even when the next value is lower", () => {
    const samples = [
      buildSample(parseClockTime("08:50"), 80, RESET_TIME),
      buildSample(parseClockTime("09:30"), 70),
    ];

    expect(getLineValues(samples)).toEqual({
      segments: [[80], [70]],
      gaps: [],
    });
  });

  test("omits the old value that a sync reports just after a reset", () => {
    const samples = [
      buildSample(parseClockTime("08:50"), 4, RESET_TIME),
      buildSample(parseClockTime("09:00:10"), 4, RESET_TIME),
      buildSample(parseClockTime("09:10"), 97),
    ];

    expect(getLineValues(samples).segments).toEqual([[4], [97]]);
  });

  test("breaks at a refill before the reported reset", () => {
    const samples = [
      buildSample(NOW - HOUR_MS, 10, NOW + HOUR_MS),
      buildSample(NOW, 90),
    ];

    expect(getLineValues(samples).segments).toEqual([[10], [90]]);
  });

  test("continues over a small upward correction", () => {
    const samples = [buildSample(NOW - HOUR_MS, 40), buildSample(NOW, 45)];

    expect(getLineValues(samples).segments).toEqual([[40, 45]]);
  });
});

describe.each([
  ["five_hour", 2],
  ["weekly", 6],
])("two %s samples", (window, maxGapHours) => {
  const getValuesAcrossGap = (gapMs) =>
    getLineValues([buildSample(NOW - gapMs, 80), buildSample(NOW, 60)], window);

  test(`are one segment when ${maxGapHours} hours apart`, () => {
    expect(getValuesAcrossGap(maxGapHours * HOUR_MS)).toEqual({
      segments: [[80, 60]],
      gaps: [],
    });
  });

  test("have a gap between them when further apart", () => {
    expect(getValuesAcrossGap(maxGapHours * HOUR_MS + SECOND_MS)).toEqual({
      segments: [[80], [60]],
      gaps: [[80, 60]],
    });
  });
});

describe("the current series of a week with 3 days elapsed", () => {
  const START_TIME = NOW - 3 * DAY_MS;
  const END_TIME = NOW + 4 * DAY_MS;

  const getSeries = (options, samples = []) =>
    getCurrentSeries(
      samples,
      buildAccountUsage({ weekResetsAt: END_TIME, ...options }),
      "weekly",
    );

  test("omits the previous window's samples", () => {
    const samples = [
      buildSample(START_TIME - SECOND_MS, 5, START_TIME),
      buildSample(NOW, 40, END_TIME),
    ];

    expect(listValues(getSeries({ weekLeft: 40 }, samples).points)).toEqual([
      40,
    ]);
  });

  test("has an even pace from 100 at the start to 0 at the reset", () => {
    expect(getSeries({}).evenPace).toEqual([
      { time: START_TIME, left: 100 },
      { time: END_TIME, left: 0 },
    ]);
  });

  test("projects 40 percent to 0 in 2 days", () => {
    expect(getSeries({ weekLeft: 40 }).projection).toEqual({
      kind: "runs_out",
      points: [
        { time: NOW, left: 40 },
        { time: NOW + 2 * DAY_MS, left: 0 },
      ],
    });
  });

  test.each([
    [100, 100],
    [70, 30],
    [55, 0],
  ])(
    "projects %d percent, which is on pace, to %d at the reset",
    (weekLeft, expectedLeft) => {
      expect(getSeries({ weekLeft }).projection).toEqual({
        kind: "on_pace",
        points: [
          { time: NOW, left: weekLeft },
          { time: END_TIME, left: expectedLeft },
        ],
      });
    },
  );

  test("has no projection for stale data", () => {
    expect(getSeries({ fetchedAt: NOW - 7 * HOUR_MS }).projection).toBeNull();
  });
});

test("an idle window has no current series", () => {
  const usage = buildAccountUsage({ weekLeft: 100, weekResetsAt: null });

  expect(getCurrentSeries([], usage, "weekly")).toBeNull();
});

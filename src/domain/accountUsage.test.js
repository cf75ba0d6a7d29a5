import { NOW } from "@test/support/builders";
import {
  buildAccountUsage,
  parseClockTime,
} from "@test/support/domainBuilders";
import { getMeter, getPrimaryLimit } from "./accountUsage";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";
import { WINDOW_METER_LABELS } from "./windows";

describe("the primary window", () => {
  test("is the 5-hour one, even when the weekly one is lower", () => {
    const usage = buildAccountUsage({ fiveLeft: 70, weekLeft: 5 });

    expect(getPrimaryLimit(usage)).toMatchObject({
      window: "five_hour",
      left: 70,
    });
  });

  test("of a plan with only a weekly limit at 90 shows 90, labelled Week", () => {
    const usage = buildAccountUsage({ fiveLeft: null, weekLeft: 90 });

    expect(getPrimaryLimit(usage).left).toBe(90);
    expect(WINDOW_METER_LABELS[usage.primaryWindow]).toBe("Week");
  });
});

describe("the 5-hour meter", () => {
  test.each([
    [0, true],
    [1, false],
  ])("with the weekly limit at %d has isDimmed %s", (weekLeft, isDimmed) => {
    const usage = buildAccountUsage({ fiveLeft: 99, weekLeft });

    expect(getMeter(usage, "five_hour")).toEqual({
      left: 99,
      level: "normal",
      isDimmed,
    });
  });

  test("is no longer dimmed after an exhausted week resets", () => {
    const weekResetsAt = NOW + HOUR_MS;

    const usage = buildAccountUsage(
      { weekLeft: 0, weekResetsAt },
      weekResetsAt,
    );

    expect(getMeter(usage, "five_hour").isDimmed).toBe(false);
  });

  test.each(["error", "expired"])(
    "keeps its value, dimmed, with status %s",
    (status) => {
      const usage = buildAccountUsage({ fiveLeft: 28, status });

      expect(getMeter(usage, "five_hour")).toEqual({
        left: 28,
        level: "low",
        isDimmed: true,
      });
    },
  );

  test("has no value before the first sync", () => {
    const usage = buildAccountUsage({ fetchedAt: null });

    expect(getMeter(usage, "five_hour").left).toBeNull();
  });
});

describe("a window with 4 left and a reset at 15:00", () => {
  const getLimit = ({ fetchedAt, now }) =>
    buildAccountUsage(
      {
        fiveLeft: 4,
        fiveResetsAt: parseClockTime("15:00"),
        fetchedAt: parseClockTime(fetchedAt),
      },
      parseClockTime(now),
    ).limits.five_hour;

  test("keeps its value and countdown until the reset", () => {
    expect(getLimit({ fetchedAt: "14:00", now: "14:59:59" })).toMatchObject({
      left: 4,
      level: "critical",
      resetsAt: parseClockTime("15:00"),
      isRefilled: false,
    });
  });

  test.each(["15:00", "15:01"])(
    "is refilled at %s without a sync, with no countdown",
    (now) => {
      expect(getLimit({ fetchedAt: "14:00", now })).toMatchObject({
        left: 100,
        level: "normal",
        resetsAt: null,
        isRefilled: true,
        isIdle: false,
      });
    },
  );

  test.each(["15:00:10", "15:01:59"])(
    "is still refilled when a sync at %s reports 4",
    (fetchedAt) => {
      expect(getLimit({ fetchedAt, now: "15:05" })).toMatchObject({
        left: 100,
        isRefilled: true,
      });
    },
  );

  test("shows a value fetched at 15:02 as reported, with no countdown", () => {
    expect(getLimit({ fetchedAt: "15:02", now: "15:05" })).toMatchObject({
      left: 4,
      resetsAt: null,
      isRefilled: false,
    });
  });
});

test("an extra limit is refilled at its reset", () => {
  const resetsAt = NOW + HOUR_MS;
  const extraLimits = [
    { label: "Opus", scope: "model", leftPercent: 0, resetsAt },
  ];

  const usage = buildAccountUsage({ extraLimits }, resetsAt);

  expect(usage.extraLimits).toMatchObject([
    { label: "Opus", left: 100, isRefilled: true },
  ]);
});

test.each([
  [100, true],
  [99, true],
  [98, false],
])(
  "a window with %d left and no reset time has isIdle %s",
  (fiveLeft, isIdle) => {
    const usage = buildAccountUsage({ fiveLeft, fiveResetsAt: null });

    expect(usage.limits.five_hour.isIdle).toBe(isIdle);
  },
);

describe("the status", () => {
  test("is ok exactly 6 hours after the last sync", () => {
    expect(buildAccountUsage({}, NOW + 6 * HOUR_MS).status).toBe("ok");
  });

  test("is stale 6 hours and 1 second after the last sync", () => {
    expect(buildAccountUsage({}, NOW + 6 * HOUR_MS + SECOND_MS).status).toBe(
      "stale",
    );
  });

  test.each(["expired", "unavailable", "error"])(
    "%s takes precedence over stale",
    (status) => {
      expect(buildAccountUsage({ status }, NOW + 7 * HOUR_MS).status).toBe(
        status,
      );
    },
  );
});

test("the age is shown from 30 minutes after the last sync", () => {
  const thresholdTime = NOW + 30 * MINUTE_MS;

  expect(buildAccountUsage({}, thresholdTime - SECOND_MS).showsAge).toBe(false);
  expect(buildAccountUsage({}, thresholdTime).showsAge).toBe(true);
});

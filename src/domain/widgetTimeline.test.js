import fc from "fast-check";
import { NOW } from "@test/support/builders";
import { buildState } from "@test/support/domainBuilders";
import { getPropertyParameters } from "@test/support/propertyParameters";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  truncateToSecond,
} from "./time";
import { buildWidgetSnapshot } from "./widgetSnapshot";
import { getTimelineEntry, getWidgetLimit } from "./widgetTimeline";

const createTimeArbitrary = (min, max) => fc.noBias(fc.integer({ min, max }));

const createResetArbitrary = (durationMs) =>
  fc.option(
    createTimeArbitrary(NOW - HOUR_MS, NOW + durationMs).map(truncateToSecond),
  );

const leftArbitrary = fc.oneof(fc.nat(100), fc.constantFrom(null, 0, 50, 100));

const accountArbitrary = fc.record({
  provider: fc.constantFrom("claude", "chatgpt", "gemini"),
  favorite: fc.boolean(),
  status: fc.constantFrom("ok", "ok", "error", "expired"),
  fetchedAt: fc.option(createTimeArbitrary(NOW - 8 * HOUR_MS, NOW)),
  fiveLeft: leftArbitrary,
  fiveResetsAt: createResetArbitrary(5 * HOUR_MS),
  weekLeft: leftArbitrary,
  weekResetsAt: createResetArbitrary(7 * DAY_MS),
});

/** Returns the whole seconds from NOW on that are next to a reset or an age threshold. */
const listBoundaryTimes = ({ snapshots }) =>
  snapshots
    .flatMap(({ fetchedAt, resetsAt }) => [
      resetsAt ?? NOW,
      fetchedAt + 30 * MINUTE_MS,
      fetchedAt + 6 * HOUR_MS,
    ])
    .map(truncateToSecond)
    .flatMap((time) => [time - SECOND_MS, time, time + SECOND_MS])
    .filter((time) => time >= NOW);

test("the entry for any whole second equals a snapshot built at that second", () => {
  fc.assert(
    fc.property(
      fc.array(accountArbitrary, { maxLength: 5 }),
      createTimeArbitrary(NOW, NOW + 8 * DAY_MS).map(truncateToSecond),
      (accountOptions, randomTime) => {
        const state = buildState(accountOptions);
        const snapshot = buildWidgetSnapshot(state, NOW);

        for (const time of new Set([randomTime, ...listBoundaryTimes(state)])) {
          const {
            schemaVersion,
            generatedAt,
            timelineUpdates,
            ...expectedEntry
          } = buildWidgetSnapshot(state, time);

          expect(getTimelineEntry(snapshot, time)).toEqual(expectedEntry);
        }
      },
    ),
    getPropertyParameters(100),
  );
});

test("getWidgetLimit returns the primary window by default", () => {
  const state = buildState([
    { fiveLeft: null, weekLeft: 30, weekResetsAt: NOW + DAY_MS },
  ]);
  const [account] = buildWidgetSnapshot(state, NOW).accounts;

  expect(getWidgetLimit(account)).toMatchObject({
    window: "weekly",
    left: 30,
    level: "low",
    resetsAt: NOW + DAY_MS,
  });
});

test("getWidgetLimit dims only the 5-hour limit of an exhausted week", () => {
  const [account] = buildWidgetSnapshot(
    buildState([{ weekLeft: 0 }]),
    NOW,
  ).accounts;

  expect(getWidgetLimit(account, "five_hour").isDimmed).toBe(true);
  expect(getWidgetLimit(account, "weekly").isDimmed).toBe(false);
});

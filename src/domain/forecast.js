import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";
import { WINDOW_DURATIONS_MS } from "./windows";

const PACE_TOLERANCE_POINTS = 5;

// Earlier than this, a single message would project a run-out.
const MIN_ELAPSED_MS = {
  five_hour: 30 * MINUTE_MS,
  weekly: (3 * WINDOW_DURATIONS_MS.weekly) / 100,
};

const getRemainingTime = (usage, limit) => limit.resetsAt - usage.fetchedAt;

/**
 * Returns the share that even use would have left at fetchedAt, or null for
 * stale or expired data and for a limit without a future reset.
 */
export const getExpectedLeftPercent = (usage, window) => {
  const limit = usage.limits[window];
  if (!limit?.resetsAt || usage.isStale || usage.status === "expired") {
    return null;
  }
  return Math.min(
    100,
    (100 * getRemainingTime(usage, limit)) / WINDOW_DURATIONS_MS[window],
  );
};

/** Returns the rate that lasts until the reset, or null when under an hour remains. */
const getBudget = (left, remainingMs) => {
  if (remainingMs >= DAY_MS) {
    return { percent: (left * DAY_MS) / remainingMs, period: "day" };
  }
  return remainingMs >= HOUR_MS
    ? { percent: (left * HOUR_MS) / remainingMs, period: "hour" }
    : null;
};

/**
 * Projects a window's average rate of use from fetchedAt. Returns null,
 * { kind: "on_pace", window } or { kind: "runs_out", window, runsOutAt, earlyByMs, budget }.
 */
export const getForecast = (usage, window) => {
  const limit = usage.limits[window];
  const expectedLeftPercent = getExpectedLeftPercent(usage, window);
  if (
    expectedLeftPercent === null ||
    limit.left === 0 ||
    usage.isWeekExhausted
  ) {
    return null;
  }
  const remainingMs = getRemainingTime(usage, limit);
  const elapsedMs = WINDOW_DURATIONS_MS[window] - remainingMs;
  if (elapsedMs < MIN_ELAPSED_MS[window]) {
    return null;
  }
  if (expectedLeftPercent - limit.left <= PACE_TOLERANCE_POINTS) {
    return { kind: "on_pace", window };
  }
  const runsOutAt =
    usage.fetchedAt + (limit.left * elapsedMs) / (100 - limit.left);
  return {
    kind: "runs_out",
    window,
    runsOutAt,
    earlyByMs: limit.resetsAt - runsOutAt,
    budget: getBudget(limit.left, remainingMs),
  };
};

/** Returns the account's forecasts, weekly first, because an exhausted week takes longer to refill. */
export const listForecasts = (usage) =>
  [getForecast(usage, "weekly"), getForecast(usage, "five_hour")].filter(
    Boolean,
  );

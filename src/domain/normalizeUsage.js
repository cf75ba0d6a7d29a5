import { IDLE_PERCENT } from "./levels";
import { MINUTE_MS, parseIsoTime } from "./time";
import { WINDOW_ADJECTIVES, WINDOW_DURATIONS_MS, WINDOWS } from "./windows";

const IDLE_RESET_TOLERANCE_MS = 2 * MINUTE_MS;

/** A value above 0 is at least 1, because 0 means that the limit is used up. */
const roundPercent = (left) =>
  left > 0 ? Math.min(100, Math.max(1, Math.round(left))) : 0;

const normalizeLimit = (limit, durationMs, now) => {
  if (!Number.isFinite(limit?.left)) {
    return { leftPercent: null, resetsAt: null };
  }
  const leftPercent = roundPercent(limit.left);
  const resetsAt = parseIsoTime(limit.resetsAt);
  // An idle window's reset is always one full duration away, so it moves with each sync.
  const isIdle =
    leftPercent >= IDLE_PERCENT &&
    resetsAt !== null &&
    Math.abs(resetsAt - now - durationMs) <= IDLE_RESET_TOLERANCE_MS;
  return { leftPercent, resetsAt: isIdle ? null : resetsAt };
};

/** Converts a fetchUsage result to one UsageSnapshot per window. */
export const createSnapshots = (accountId, result, now) => {
  const createSnapshot = (window, limit) => ({
    accountId,
    window,
    ...normalizeLimit(limit, WINDOW_DURATIONS_MS[window], now),
    fetchedAt: now,
  });
  return [
    createSnapshot("five_hour", result.five),
    createSnapshot("weekly", result.week),
  ];
};

/** One model can have a limit for each window, so a shared label gains the window's name. */
const getDistinctLabel = ({ label, durationMs }, extraLimits) => {
  const isShared =
    extraLimits.filter((limit) => limit.label === label).length > 1;
  const window = WINDOWS.find(
    (name) => WINDOW_DURATIONS_MS[name] === durationMs,
  );
  return isShared && window ? `${label} (${WINDOW_ADJECTIVES[window]})` : label;
};

export const normalizeExtraLimits = (extraLimits, now) =>
  extraLimits
    .map((limit) => ({
      label: getDistinctLabel(limit, extraLimits),
      scope: limit.scope ?? "model",
      ...normalizeLimit(limit, limit.durationMs ?? Infinity, now),
    }))
    .filter((limit) => limit.leftPercent !== null);

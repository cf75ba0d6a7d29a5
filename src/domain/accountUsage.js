import { sortAccounts } from "./accounts";
import { getLevel, IDLE_PERCENT } from "./levels";
import { hasPassed, HOUR_MS, MINUTE_MS } from "./time";
import { findWindowRecord, WINDOWS } from "./windows";

export const STALE_AFTER_MS = 6 * HOUR_MS;
export const SHOW_AGE_FROM_MS = 30 * MINUTE_MS;

// A provider can report the old value for a short time after a reset.
const RESET_GRACE_PERIOD_MS = 2 * MINUTE_MS;

/** True when a value from `fetchedAt` belongs to a window that has reset by `now`. */
export const hasRefilled = (resetsAt, fetchedAt, now) =>
  hasPassed(resetsAt, now) && fetchedAt < resetsAt + RESET_GRACE_PERIOD_MS;

const getDisplayedLimit = ({ leftPercent, resetsAt }, fetchedAt, now) => {
  const isRefilled = hasRefilled(resetsAt, fetchedAt, now);
  const left = isRefilled ? 100 : leftPercent;
  return {
    left,
    level: getLevel(left),
    resetsAt: hasPassed(resetsAt, now) ? null : resetsAt,
    isRefilled,
    isIdle: resetsAt === null && left >= IDLE_PERCENT,
  };
};

/**
 * Decides what screens, widgets and notifications display for an account at `now`.
 * An entry of `limits` is null when the plan has no such window.
 */
export const getAccountUsage = (account, snapshots, now) => {
  const getLimit = (window) => {
    const snapshot = findWindowRecord(snapshots, {
      accountId: account.id,
      window,
    });
    return snapshot && snapshot.leftPercent !== null
      ? { window, ...getDisplayedLimit(snapshot, snapshot.fetchedAt, now) }
      : null;
  };
  const limits = {
    five_hour: getLimit("five_hour"),
    weekly: getLimit("weekly"),
  };
  const ageMs = account.lastSyncAt === null ? 0 : now - account.lastSyncAt;
  const isStale = ageMs > STALE_AFTER_MS;
  const status = account.status === "ok" && isStale ? "stale" : account.status;

  return {
    id: account.id,
    provider: account.provider,
    name: account.name,
    favorite: account.favorite,
    status,
    fetchedAt: account.lastSyncAt,
    limits,
    primaryWindow: limits.weekly && !limits.five_hour ? "weekly" : "five_hour",
    extraLimits: account.extraLimits.map((limit) => ({
      label: limit.label,
      scope: limit.scope,
      ...getDisplayedLimit(limit, account.lastSyncAt, now),
    })),
    isStale,
    isDimmed: status !== "ok",
    isWeekExhausted: limits.weekly?.left === 0,
    showsAge: ageMs >= SHOW_AGE_FROM_MS,
  };
};

/** Returns the usage of every account, in display order. */
export const getAccountUsages = ({ accounts, snapshots }, now) =>
  sortAccounts(accounts).map((account) =>
    getAccountUsage(account, snapshots, now),
  );

export const listLimits = (usage) =>
  WINDOWS.map((window) => usage.limits[window]).filter(Boolean);

export const isSignedInWithLimits = (usage) =>
  usage.status !== "expired" && listLimits(usage).length > 0;

export const getPrimaryLimit = (usage) => usage.limits[usage.primaryWindow];

/** A meter is grey when its value is not current, or cannot be used before the weekly reset. */
export const isMeterDimmed = ({ isDimmed, isWeekExhausted }, window) =>
  isDimmed || (window === "five_hour" && isWeekExhausted);

/** Returns what a gauge or bar shows for `window`. `left` is null without such a limit. */
export const getMeter = (usage, window) => ({
  left: usage.limits[window]?.left ?? null,
  level: usage.limits[window]?.level ?? null,
  isDimmed: isMeterDimmed(usage, window),
});

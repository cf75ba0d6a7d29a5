import { NO_SYNC_FAILURE } from "./accounts";
import { getLoginExpiry } from "./loginExpiry";
import { createSnapshots, normalizeExtraLimits } from "./normalizeUsage";
import { createPendingNotification } from "./notifications/pendingNotification";
import { updateRefillWatch } from "./notifications/refillWatch";
import { MAX_RETRY_AFTER_MS } from "./syncPolicy";
import { findWindowRecord } from "./windows";

const getFailureStatus = (account, failure) => {
  if (failure === "auth") {
    return "expired";
  }
  // `expired` and `unavailable` take precedence over `error`.
  return account.status === "ok" ? "error" : account.status;
};

const getFailureChanges = (account, result, now) => {
  const status = getFailureStatus(account, result.failure);
  const hasJustExpired = status === "expired" && account.status !== "expired";
  return {
    accountChanges: {
      status,
      lastError: result.errorCode ?? result.failure,
      failureCount: account.failureCount + 1,
      retryAt:
        result.retryAfterMs > 0
          ? now + Math.min(result.retryAfterMs, MAX_RETRY_AFTER_MS)
          : null,
    },
    notifications: hasJustExpired
      ? [
          createPendingNotification({
            kind: "expired",
            accountId: account.id,
            dueAt: now,
          }),
        ]
      : [],
  };
};

const getUsageChanges = ({ refillWatches, settings }, account, result, now) => {
  const snapshots = createSnapshots(account.id, result, now);
  const updates = snapshots.map((snapshot) => {
    const watch = findWindowRecord(refillWatches, snapshot);
    return updateRefillWatch(watch, snapshot, settings);
  });
  return {
    accountChanges: {
      ...NO_SYNC_FAILURE,
      status: snapshots.some(({ leftPercent }) => leftPercent !== null)
        ? "ok"
        : "unavailable",
      lastSyncAt: now,
      extraLimits: normalizeExtraLimits(result.extraLimits ?? [], now),
      credits: result.credits ?? null,
    },
    snapshots,
    refillWatches: updates.map(({ watch }) => watch),
    notifications: updates.flatMap(({ notifications }) => notifications),
  };
};

/**
 * Returns the records that a fetchUsage result changes. `snapshots` and
 * `refillWatches` are absent after a failure, which keeps the last values.
 */
export const getSyncChanges = (state, account, result, now) => {
  const changes =
    result.failure === "auth" || result.failure === "network"
      ? getFailureChanges(account, result, now)
      : getUsageChanges(state, account, result, now);
  return {
    ...changes,
    accountId: account.id,
    accountChanges: {
      ...changes.accountChanges,
      lastAttemptAt: now,
      planName: result.planName ?? account.planName,
      loginExpiresAt: result.loginExpiresAt
        ? getLoginExpiry(account.provider, result.loginExpiresAt, now)
        : account.loginExpiresAt,
    },
  };
};

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";

export const SYNC_TIMEOUT_MS = 20 * SECOND_MS;
export const FOREGROUND_SYNC_INTERVAL_MS = 5 * MINUTE_MS;
export const MAX_RETRY_AFTER_MS = HOUR_MS;

const MIN_SYNC_INTERVAL_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;

const getAutomaticInterval = (failureCount) =>
  Math.min(
    MAX_BACKOFF_MS,
    MIN_SYNC_INTERVAL_MS * 2 ** Math.max(0, failureCount - 1),
  );

export const isSyncDue = (account, { isUserRequested }, now) => {
  // A lastAttemptAt in the future means that the clock was set back.
  if (account.lastAttemptAt === null || account.lastAttemptAt > now) {
    return true;
  }
  if (account.retryAt !== null && now < account.retryAt) {
    return false;
  }
  return (
    isUserRequested ||
    (account.status !== "expired" &&
      now - account.lastAttemptAt >= getAutomaticInterval(account.failureCount))
  );
};

/** True if a sync from `startedAt` on was answered, or was skipped after a recent answer. */
export const hasFreshUsage = ({ lastError, lastSyncAt }, startedAt) =>
  lastError === null &&
  lastSyncAt !== null &&
  startedAt - lastSyncAt < MIN_SYNC_INTERVAL_MS;

import { findWindowRecord, WINDOWS } from "@domain/windows";

// src/domain assumes that these references between records are valid.

export const hasValidAccountIds = ({
  accounts,
  snapshots,
  refillWatches,
  pendingNotifications,
}) => {
  const accountIds = new Set(accounts.map(({ id }) => id));
  return (
    accountIds.size === accounts.length &&
    [...snapshots, ...refillWatches, ...pendingNotifications].every(
      ({ accountId }) => accountIds.has(accountId),
    )
  );
};

export const hasRequiredWindowRecords = ({
  accounts,
  snapshots,
  refillWatches,
  pendingNotifications,
}) => {
  const syncedWindows = accounts
    .filter(({ lastSyncAt }) => lastSyncAt !== null)
    .flatMap(({ id }) => WINDOWS.map((window) => ({ accountId: id, window })));
  const limitNotifications = pendingNotifications.filter(
    ({ kind }) => kind === "refill" || kind === "low_quota",
  );
  const lowWatches = refillWatches.filter(({ isLowNotified }) => isLowNotified);

  return (
    [...syncedWindows, ...limitNotifications].every(
      (reference) =>
        findWindowRecord(snapshots, reference) &&
        findWindowRecord(refillWatches, reference),
    ) &&
    lowWatches.every((watch) =>
      Number.isInteger(findWindowRecord(snapshots, watch)?.leftPercent),
    )
  );
};

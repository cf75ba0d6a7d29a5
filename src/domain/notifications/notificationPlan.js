import { getAccountUsage } from "../accountUsage";
import { LOGIN_WARNING_OFFSETS_MS } from "../loginExpiry";
import { hasPassed } from "../time";
import { findWindowRecord } from "../windows";
import { createPendingNotification, isDelivered } from "./pendingNotification";
import { applyQuietHold } from "./quietHold";

export const SETTING_BY_KIND = {
  refill: "refillNotify",
  low_quota: "lowQuotaNotify",
  login_warn5: "loginNotify",
  login_warn1: "loginNotify",
  expired: "loginNotify",
};

const listRefills = (refillWatches) =>
  refillWatches
    .filter(({ armed, resetsAt }) => armed && resetsAt !== null)
    .map(({ accountId, window, resetsAt }) => ({
      kind: "refill",
      accountId,
      window,
      dueAt: resetsAt,
    }));

const listLoginWarnings = ({ id, status, loginExpiresAt }) =>
  status === "expired" || loginExpiresAt === null
    ? []
    : Object.entries(LOGIN_WARNING_OFFSETS_MS).map(([kind, offsetMs]) => ({
        kind,
        accountId: id,
        dueAt: loginExpiresAt - offsetMs,
      }));

/** False when the event was superseded while the notification was held, so its text would be wrong. */
const isStillValid = ({ kind, accountId, window, dueAt, fireAt }, state) => {
  const account = state.accounts.find(({ id }) => id === accountId);
  const watch = findWindowRecord(state.refillWatches, { accountId, window });
  const limit = getAccountUsage(account, state.snapshots, fireAt).limits[
    window
  ];

  switch (kind) {
    case "refill":
      return watch.armed ? watch.resetsAt === dueAt : limit !== null;
    case "low_quota":
      return (
        watch.isLowNotified &&
        !hasPassed(watch.resetsAt, fireAt) &&
        limit?.level === "critical"
      );
    case "expired":
      return account.status === "expired";
    default:
      return listLoginWarnings(account).some(
        (warning) => warning.kind === kind && warning.dueAt === dueAt,
      );
  }
};

/**
 * Returns the intended PendingNotification records. Future ones derive from the
 * RefillWatch and Account records. Due ones carry over, and delivered ones stay,
 * so that an alarm that the system fires late is not cancelled.
 */
export const planNotifications = (state, { isPermitted }, now) => {
  const { accounts, refillWatches, pendingNotifications, settings } = state;
  const futureNotifications = [
    ...listRefills(refillWatches),
    ...accounts.flatMap(listLoginWarnings),
  ]
    .filter(({ dueAt }) => dueAt > now)
    .map(createPendingNotification);
  const dueNotifications = pendingNotifications.filter(
    ({ id, dueAt }) =>
      dueAt <= now && !futureNotifications.some((future) => future.id === id),
  );

  const updateFireTime = (notification) => {
    const earliestTime = Math.max(notification.dueAt, now);
    const fireAt = settings.quietHold
      ? applyQuietHold(earliestTime)
      : earliestTime;
    const isSubmitted = pendingNotifications.some(
      (previous) =>
        previous.id === notification.id &&
        previous.fireAt === fireAt &&
        previous.isSubmitted,
    );
    return { ...notification, fireAt, isSubmitted };
  };

  const undeliveredNotifications = [...dueNotifications, ...futureNotifications]
    .filter((notification) => !isDelivered(notification, now))
    .filter(({ kind }) => isPermitted && settings[SETTING_BY_KIND[kind]])
    .map(updateFireTime)
    .filter((notification) => isStillValid(notification, state));
  return [
    ...dueNotifications.filter((notification) =>
      isDelivered(notification, now),
    ),
    ...undeliveredNotifications,
  ];
};

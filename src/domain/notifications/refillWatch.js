import { CRITICAL_PERCENT, LOW_PERCENT } from "../levels";
import { hasPassed, MINUTE_MS } from "../time";
import { createPendingNotification } from "./pendingNotification";

const REFILLED_PERCENT = 95;

// Smaller differences between reset times are jitter.
const RESET_TOLERANCE_MS = MINUTE_MS;

const DISARMED = {
  armed: false,
  lowestLeft: 100,
  resetsAt: null,
  isLowNotified: false,
};

const indicatesRefill = (watch, { leftPercent, resetsAt, fetchedAt }) => {
  const hasLaterReset =
    watch.resetsAt !== null &&
    resetsAt !== null &&
    resetsAt - watch.resetsAt > RESET_TOLERANCE_MS;
  return (
    hasPassed(watch.resetsAt, fetchedAt) ||
    hasPassed(resetsAt, fetchedAt) ||
    leftPercent >= REFILLED_PERCENT ||
    (leftPercent > LOW_PERCENT && hasLaterReset)
  );
};

const canArm = ({ leftPercent, resetsAt, fetchedAt }) =>
  leftPercent <= LOW_PERCENT &&
  (resetsAt === null || resetsAt - fetchedAt > RESET_TOLERANCE_MS);

const mergeResetTime = (storedTime, reportedTime) => {
  if (storedTime === null || reportedTime === null) {
    return reportedTime ?? storedTime;
  }
  return Math.abs(reportedTime - storedTime) > RESET_TOLERANCE_MS
    ? reportedTime
    : storedTime;
};

/**
 * Advances one window's RefillWatch by a new snapshot. Returns the watch and the
 * new PendingNotification records; planNotifications applies the toggles and the hold.
 */
export const updateRefillWatch = (previousWatch, snapshot, settings) => {
  const { accountId, window, leftPercent, fetchedAt } = snapshot;
  const disarmedWatch = { accountId, window, ...DISARMED };
  if (leftPercent === null) {
    return { watch: disarmedWatch, notifications: [] };
  }

  let watch = previousWatch ?? disarmedWatch;
  const notifications = [];
  const addNotification = (kind, dueAt) =>
    notifications.push(
      createPendingNotification({ kind, accountId, window, dueAt }),
    );

  if (watch.armed && indicatesRefill(watch, snapshot)) {
    // After the stored resetsAt, the scheduled notification has announced this refill.
    if (!hasPassed(watch.resetsAt, fetchedAt)) {
      addNotification("refill", fetchedAt);
    }
    watch = disarmedWatch;
  }
  if (watch.armed || canArm(snapshot)) {
    const isLowDue =
      settings.lowQuotaNotify &&
      leftPercent <= CRITICAL_PERCENT &&
      !watch.isLowNotified;
    if (isLowDue) {
      addNotification("low_quota", fetchedAt);
    }
    if (watch.resetsAt === null && snapshot.resetsAt !== null) {
      // Stored with the watch, so it still fires if the app terminates before scheduling it.
      addNotification("refill", snapshot.resetsAt);
    }
    watch = {
      ...watch,
      armed: true,
      lowestLeft: Math.min(watch.lowestLeft, leftPercent),
      resetsAt: mergeResetTime(watch.resetsAt, snapshot.resetsAt),
      isLowNotified: watch.isLowNotified || isLowDue,
    };
  }
  return { watch, notifications };
};

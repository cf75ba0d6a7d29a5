import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/time";

// The provider keeps reporting a window's last value for this long after its reset.
const PROVIDER_LAG_MS = 30 * SECOND_MS;

/** Returns 07:00 on the day of `time`. Tests run in UTC. */
export const getHoldEndTime = (time) => time - (time % DAY_MS) + 7 * HOUR_MS;

/**
 * Simulates one limit at a provider, and is the oracle for its refill notifications.
 * Each window is an object, so the oracle knows a refill by identity, while the
 * app must infer it from values and reset times.
 */
export const createSimulatedLimit = (durationMs) => {
  let currentWindow = null;
  let expectedRefill = null;

  const closeElapsedWindow = (now) => {
    if (currentWindow && now >= currentWindow.resetsAt + PROVIDER_LAG_MS) {
      currentWindow = null;
    }
  };

  const updateExpectedRefill = ({ left, resetsAt }, now) => {
    const isTracked = expectedRefill?.window === currentWindow;
    if (!isTracked && left <= 35 && resetsAt - now > MINUTE_MS) {
      expectedRefill = { window: currentWindow, dueAt: resetsAt };
    } else if (expectedRefill && (!isTracked || resetsAt <= now)) {
      expectedRefill.dueAt = Math.min(expectedRefill.dueAt, now);
    }
  };

  return {
    consumeQuota: (percent, now) => {
      closeElapsedWindow(now);
      currentWindow ??= { left: 100, resetsAt: now + durationMs };
      currentWindow.left = Math.max(0, currentWindow.left - percent);
    },
    resetWindow: () => {
      currentWindow = null;
    },
    /** Returns the { left, resetsAt } that the app receives. */
    reportLimit: (now, jitterMs) => {
      closeElapsedWindow(now);
      const report = currentWindow
        ? {
            left: currentWindow.left,
            resetsAt: currentWindow.resetsAt + jitterMs,
          }
        : { left: 100, resetsAt: null };
      updateExpectedRefill(report, now);
      return report;
    },
    getResetTime: () => currentWindow?.resetsAt ?? null,
    /** Returns when a refill must be delivered within a period of constant settings, or null. */
    takeDeliveryTime: (startTime, endTime, { refillNotify, quietHold }) => {
      if (!expectedRefill) {
        return null;
      }
      const dueAt = Math.max(expectedRefill.dueAt, startTime);
      const fireAt =
        refillNotify && quietHold
          ? Math.max(dueAt, getHoldEndTime(dueAt))
          : dueAt;
      if (fireAt > endTime) {
        return null;
      }
      expectedRefill = null;
      return refillNotify ? fireAt : null;
    },
  };
};

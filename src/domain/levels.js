export const LOW_PERCENT = 35;
export const CRITICAL_PERCENT = 10;

/** Providers report up to 1% used for a window that has not started. */
export const IDLE_PERCENT = 99;

export const getLevel = (leftPercent) => {
  if (leftPercent <= CRITICAL_PERCENT) {
    return "critical";
  }
  return leftPercent <= LOW_PERCENT ? "low" : "normal";
};

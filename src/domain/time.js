export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const hasPassed = (time, now) => time !== null && time <= now;

export const truncateToSecond = (time) =>
  Math.floor(time / SECOND_MS) * SECOND_MS;

/** Returns epoch milliseconds, truncated to seconds, or null if isoTime is absent or invalid. */
export const parseIsoTime = (isoTime) => {
  const time = Date.parse(isoTime);
  return Number.isNaN(time) ? null : truncateToSecond(time);
};

/** Formats a time without fractional seconds, which Swift's ISO 8601 decoder rejects. */
export const formatIsoTime = (time) =>
  Number.isFinite(time)
    ? new Date(time).toISOString().replace(/\.\d+Z$/, "Z")
    : null;

import { buildFailure } from "./failures";

const ABSENT_WINDOW = { left: null, resetsAt: null };

/** Returns null if time is null or outside the range of Date. */
export const serializeTime = (time) =>
  time === null ? null : new Date(time).toJSON();

export const buildWindow = (usedPercent, resetsAt) => ({
  left: Math.min(100, Math.max(0, 100 - usedPercent)),
  resetsAt: serializeTime(resetsAt),
});

/** A plan with neither window is unavailable, and still reports its details. */
export const buildUsageResult = ({
  five,
  week,
  planName,
  extraLimits = [],
  credits,
}) => ({
  ...(five || week
    ? { five: five ?? ABSENT_WINDOW, week: week ?? ABSENT_WINDOW }
    : buildFailure({ errorCode: "no_limits" })),
  ...(planName && { planName }),
  extraLimits,
  ...(credits && { credits }),
});

import { DAY_MS } from "@domain/time";
import { formatClockTime, formatDate, formatWeekday } from "@domain/timeText";

export const SHORT_WINDOW_LABELS = { five_hour: "5h", weekly: "Wk" };

// A widget is a static image, in which a countdown or an age would become wrong.

export const formatResetTime = (resetsAt, { now, uses24HourClock }) =>
  resetsAt - now < DAY_MS
    ? formatClockTime(resetsAt, uses24HourClock)
    : formatWeekday(resetsAt);

export const formatFetchTime = (fetchedAt, { now, uses24HourClock }) =>
  now - fetchedAt < DAY_MS
    ? `As of ${formatClockTime(fetchedAt, uses24HourClock)}`
    : `As of ${formatDate(fetchedAt)}`;

import moment from "moment";
import { DAY_MS, HOUR_MS, MINUTE_MS, parseIsoTime } from "./time";

// Providers' reset times vary by under a second, also across a minute boundary.
const roundToMinute = (time) =>
  moment(Math.round(time / MINUTE_MS) * MINUTE_MS);

/** Formats a countdown, rounded up to a minute: "26m", "1h 12m", "2d 6h". */
export const formatDuration = (durationMs) => {
  const roundedMs = Math.max(1, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (days > 0) {
    return hours > 0 ? `${days}d ${hours}h` : `${days}d`;
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours}h ${minutes}m` : `${hours}h`;
  }
  return `${minutes}m`;
};

/** Formats an elapsed time in its largest unit, rounded down: "41m", "7h", "3d". */
export const formatElapsedTime = (elapsedMs) => {
  if (elapsedMs >= DAY_MS) {
    return `${Math.floor(elapsedMs / DAY_MS)}d`;
  }
  return elapsedMs >= HOUR_MS
    ? `${Math.floor(elapsedMs / HOUR_MS)}h`
    : `${Math.floor(elapsedMs / MINUTE_MS)}m`;
};

export const formatAge = (ageMs) =>
  ageMs < MINUTE_MS ? "just now" : `${formatElapsedTime(ageMs)} ago`;

/** Formats an estimate in words: "40 minutes", "a day", "2 days". */
export const formatApproximateDuration = (durationMs) =>
  moment.duration(durationMs).humanize();

export const formatClockTime = (time, uses24HourClock) =>
  roundToMinute(time).format(uses24HourClock ? "HH:mm" : "h:mm A");

export const formatWeekday = (time) => roundToMinute(time).format("ddd");

export const formatLongWeekday = (time) => roundToMinute(time).format("dddd");

export const formatDate = (time) => roundToMinute(time).format("MMM D");

/**
 * Returns the number of local calendar days from `now` to `time`. It rounds, because
 * a day starts at 01:00 where daylight saving skips midnight.
 */
export const getDayOffset = (time, now) =>
  Math.round(
    roundToMinute(time).startOf("day").diff(moment(now).startOf("day")) /
      DAY_MS,
  );

// Seven days away, the weekday would be today's.
const isWeekdayUnambiguous = (time, now) =>
  Math.abs(getDayOffset(time, now)) < 7;

export const formatWeekdayOrDate = (time, now) =>
  isWeekdayUnambiguous(time, now) ? formatWeekday(time) : formatDate(time);

const formatDay = (time, now) => {
  const dayOffset = getDayOffset(time, now);
  if (Math.abs(dayOffset) <= 1) {
    return ["Yesterday", "Today", "Tomorrow"][dayOffset + 1];
  }
  return isWeekdayUnambiguous(time, now)
    ? formatWeekday(time)
    : `${formatDate(time)},`;
};

/** "Today 10:53 AM", "Tue 9:41 AM", "Jan 15, 16:00". */
export const formatDayAndTime = (time, { now, uses24HourClock }) =>
  `${formatDay(time, now)} ${formatClockTime(time, uses24HourClock)}`;

const UNIT_NAMES = { d: "day", h: "hour", m: "minute" };

/** Turns "1h 12m" into "1 hour 12 minutes", because screen readers say "12 meters". */
export const spellOutUnits = (text) =>
  text.replace(
    /\b(\d+)([dhm])\b/g,
    (_match, count, unit) =>
      `${count} ${UNIT_NAMES[unit]}${count === "1" ? "" : "s"}`,
  );

/** Formats a future time for the end of a sentence: "at 15:00", "Tue at 9:41 AM". */
export const formatUpcomingTime = (time, { now, uses24HourClock }) => {
  const clockText = `at ${formatClockTime(time, uses24HourClock)}`;
  return getDayOffset(time, now) === 0
    ? clockText
    : `${formatWeekdayOrDate(time, now)} ${clockText}`;
};

/** For a widget that cannot count down: "10:53 AM" within 24 hours, otherwise "Tue". */
export const formatResetTime = (resetsAt, { now, uses24HourClock }) =>
  resetsAt - now < DAY_MS
    ? formatClockTime(resetsAt, uses24HourClock)
    : formatWeekdayOrDate(resetsAt, now);

/** Formats a widget snapshot's fetchedAt: "9:39 AM" within 24 hours, otherwise "Jan 7". */
export const formatFetchTime = (isoTime, { now, uses24HourClock }) => {
  const fetchedAt = parseIsoTime(isoTime);
  return now - fetchedAt < DAY_MS
    ? formatClockTime(fetchedAt, uses24HourClock)
    : formatDate(fetchedAt);
};

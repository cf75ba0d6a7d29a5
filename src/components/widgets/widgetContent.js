import moment from "moment";
import { HOUR_MS, parseIsoTime } from "@domain/time";
import {
  formatAge,
  formatClockTime,
  formatDuration,
  formatWeekdayOrDate,
  getDayOffset,
  formatResetTime,
} from "@domain/timeText";
import { formatPercent, NO_VALUE } from "@domain/usageText";
import { getWeeklyTag } from "@domain/widgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";

// The text follows ios/LeewayKit and, with `isAndroid`, src/platform/android/widgets.

export const findAccount = (entry, accountId) =>
  entry.accounts.find(({ id }) => id === accountId);

export const getGaugeAccount = (entry) =>
  findAccount(entry, entry.gaugeDefaultAccountId) ?? entry.accounts[0];

/** `account` is undefined when the recommendation's kind is "no_data". */
export const getRecommendationContent = (entry) => {
  const { kind, accountId, note } = entry.recommendation;
  const account = findAccount(entry, accountId);
  const isExhausted = kind === "exhausted";
  return {
    account,
    isExhausted,
    title: isExhausted ? "All used up" : "Most room now",
    note: note ?? account?.note,
  };
};

/** Returns the note that replaces the countdown. A weekly-only account at 0 keeps its countdown. */
export const getCaptionNote = ({
  status,
  isWeekExhausted,
  primaryWindow,
  note,
}) =>
  status === "ok" && isWeekExhausted && primaryWindow === "weekly"
    ? null
    : note;

export const formatTaggedPercent = (account) =>
  `${getWeeklyTag(account) ?? ""} ${formatPercent(getWidgetLimit(account).left)}`.trim();

export const showsOldestAge = ({ accounts, oldestFetchedAt }) =>
  accounts.some(
    ({ showsAge, fetchedAt }) => showsAge && fetchedAt === oldestFetchedAt,
  );

export const formatFetchAge = (fetchedAt, { now }) =>
  formatAge(now - parseIsoTime(fetchedAt));

/** "1:12:00" or "26:00" for the 5-hour window, "2d 6h" for the weekly one. */
export const formatCountdown = ({ window, resetsAt }, { now }) => {
  const durationMs = resetsAt - now;
  return window === "weekly"
    ? formatDuration(durationMs)
    : moment.utc(durationMs).format(durationMs < HOUR_MS ? "m:ss" : "H:mm:ss");
};

/** Returns the text beside a limit: the account's note, a countdown, "Refilled" or "". */
export const formatLimitCaption = (
  account,
  limit,
  clock,
  countdownPrefix = "",
) => {
  const note =
    limit.window === account.primaryWindow && getCaptionNote(account);
  if (note) {
    return note;
  }
  if (limit.resetsAt) {
    return countdownPrefix + formatCountdown(limit, clock);
  }
  return limit.isRefilled ? "Refilled" : "";
};

/** Returns a clock time, a day, "Refilled" or "". */
export const formatReset = (
  { window, resetsAt, isRefilled },
  clock,
  isAndroid,
) => {
  if (!resetsAt) {
    return isRefilled ? "Refilled" : "";
  }
  if (isAndroid) {
    return formatResetTime(resetsAt, clock);
  }
  return window === "five_hour" || getDayOffset(resetsAt, clock.now) === 0
    ? formatClockTime(resetsAt, clock.uses24HourClock)
    : formatWeekdayOrDate(resetsAt, clock.now);
};

/** When an exhausted account is usable again: "10:53 AM" today, otherwise "Tue 10:53 AM". */
export const formatAvailability = (
  { recommendation },
  { now, uses24HourClock },
  isAndroid,
) => {
  const time = parseIsoTime(recommendation.availableAt);
  if (time === null) {
    return NO_VALUE;
  }
  if (isAndroid) {
    return formatResetTime(time, { now, uses24HourClock });
  }
  const clockText = formatClockTime(time, uses24HourClock);
  return getDayOffset(time, now) === 0
    ? clockText
    : `${formatWeekdayOrDate(time, now)} ${clockText}`;
};

/** The current time as the Lock Screen and the watch show it, with no AM or PM. */
export const formatSystemTime = ({ now, uses24HourClock }) =>
  moment(now).format(uses24HourClock ? "HH:mm" : "h:mm");

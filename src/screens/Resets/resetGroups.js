import { getAccountTitle, METERED_PRODUCTS } from "@domain/providers";
import { hasUnusedAllowance, listResets } from "@domain/resets";
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatLongWeekday,
  getDayOffset,
  spellOutUnits,
} from "@domain/timeText";
import { STATUS_LABELS } from "@domain/usageText";
import { WINDOW_ADJECTIVES, WINDOW_TITLES } from "@domain/windows";

const getGroupTitle = (resetsAt, now) =>
  ["Today", "Tomorrow"][getDayOffset(resetsAt, now)] ??
  `${formatLongWeekday(resetsAt)}, ${formatDate(resetsAt)}`;

const hasScheduledRefill = ({ usage, limit }, pendingNotifications, now) =>
  pendingNotifications.some(
    ({ kind, accountId, window, dueAt, isSubmitted }) =>
      kind === "refill" &&
      accountId === usage.id &&
      window === limit.window &&
      dueAt > now &&
      isSubmitted,
  );

const getAccessibilityLabel = (row) =>
  [
    getAccountTitle(row),
    `${row.limitTitle} limit, ${row.left}% left`,
    `refills in ${spellOutUnits(row.countdown)}, at ${row.clockTime}`,
    row.hasNotification && "notification scheduled",
    row.hint?.text,
  ]
    .filter(Boolean)
    .join(", ");

const getHint = (reset, now) => {
  if (hasUnusedAllowance(reset, now)) {
    return {
      text: `${reset.limit.left}% may go unused at this refill`,
      color: "normal",
    };
  }
  if (reset.limit.window === "five_hour" && reset.usage.isWeekExhausted) {
    return { text: "Week used up", color: "lowText" };
  }
  return reset.usage.isDimmed
    ? { text: STATUS_LABELS[reset.usage.status], color: "lowText" }
    : null;
};

const createRow = (reset, pendingNotifications, { now, uses24HourClock }) => {
  const { usage, limit } = reset;
  const product = METERED_PRODUCTS[usage.provider];
  const row = {
    accountId: usage.id,
    provider: usage.provider,
    name: usage.name,
    limitTitle: product
      ? `${product} ${WINDOW_ADJECTIVES[limit.window]}`
      : WINDOW_TITLES[limit.window],
    left: limit.left,
    level: limit.level,
    countdown: formatDuration(limit.resetsAt - now),
    clockTime: formatClockTime(limit.resetsAt, uses24HourClock),
    hasNotification: hasScheduledRefill(reset, pendingNotifications, now),
    hint: getHint(reset, now),
  };
  return { ...row, accessibilityLabel: getAccessibilityLabel(row) };
};

/** Returns { title, rows } for each local day that has a future reset, in order. */
export const listResetGroups = (usages, pendingNotifications, clock) => {
  const groups = [];
  for (const reset of listResets(usages)) {
    const title = getGroupTitle(reset.limit.resetsAt, clock.now);
    if (groups.at(-1)?.title !== title) {
      groups.push({ title, rows: [] });
    }
    groups.at(-1).rows.push(createRow(reset, pendingNotifications, clock));
  }
  return groups;
};

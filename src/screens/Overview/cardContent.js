import { getMeter, getPrimaryLimit } from "@domain/accountUsage";
import { getExpectedLeftPercent, getForecast } from "@domain/forecast";
import { getAccountTitle, METERED_PRODUCTS } from "@domain/providers";
import {
  formatAge,
  formatDuration,
  formatElapsedTime,
  formatWeekday,
  getDayOffset,
  spellOutUnits,
} from "@domain/timeText";
import { joinParts, STATUS_LABELS, summarizeUsage } from "@domain/usageText";
import { WINDOW_METER_LABELS } from "@domain/windows";

const formatCountdown = (limit, now) =>
  limit?.resetsAt ? formatDuration(limit.resetsAt - now) : null;

const getBadge = ({ status, fetchedAt }, now) => {
  const label = STATUS_LABELS[status];
  switch (status) {
    case "expired":
      return { text: label, tone: "critical" };
    case "unavailable":
      return { text: label, tone: "neutral" };
    case "stale":
      return {
        text: joinParts(label, formatElapsedTime(now - fetchedAt)),
        tone: "warning",
      };
    default:
      return null;
  }
};

const getLimitLine = (usage, limit, now) => {
  if (usage.isWeekExhausted) {
    const countdown = formatCountdown(usage.limits.weekly, now);
    return {
      text: countdown ? "Week used up · back in" : "Week used up",
      countdown,
    };
  }
  if (limit.isRefilled) {
    return { text: "Refilled since the last sync" };
  }
  if (limit.resetsAt === null) {
    return {
      text: limit.isIdle
        ? "Starts with your next message"
        : "No refill time reported",
    };
  }
  const product = METERED_PRODUCTS[usage.provider];
  return {
    text:
      product && usage.status !== "error"
        ? `${product} refills in`
        : "Refills in",
    countdown: formatCountdown(limit, now),
  };
};

const getStatusLine = (usage, age, isSyncing, now) => {
  const limit = getPrimaryLimit(usage);
  if (usage.status === "expired") {
    return { text: age ? `Last synced ${age}` : "Not synced yet" };
  }
  if (usage.status === "unavailable") {
    return { text: joinParts("No 5-hour or weekly limit", age) };
  }
  if (!limit) {
    return { text: isSyncing ? "Reading your usage…" : "Not synced yet" };
  }
  return getLimitLine(usage, limit, now);
};

const describeRunOut = ({ runsOutAt }, now) => {
  if (runsOutAt <= now) {
    return "May have run out";
  }
  return `May run out ${getDayOffset(runsOutAt, now) === 0 ? "today" : formatWeekday(runsOutAt)}`;
};

const getNote = (usage, now) => {
  if (usage.status === "expired") {
    return null;
  }
  const planLimit = usage.extraLimits.find(({ scope }) => scope === "plan");
  if (planLimit && usage.status === "unavailable") {
    return {
      text: `${planLimit.label}: ${planLimit.left}% left`,
      level: planLimit.level,
    };
  }
  const exhaustedLimit = usage.extraLimits.find(({ left }) => left === 0);
  if (exhaustedLimit && !usage.isWeekExhausted) {
    return { text: `${exhaustedLimit.label} used up`, level: "low" };
  }
  const forecast = getForecast(usage, "weekly");
  return forecast?.kind === "runs_out"
    ? { text: describeRunOut(forecast, now), level: "low" }
    : null;
};

const getWeekRow = (usage, now) => ({
  ...getMeter(usage, "weekly"),
  expectedLeftPercent: usage.isDimmed
    ? null
    : getExpectedLeftPercent(usage, "weekly"),
  countdown: formatCountdown(usage.limits.weekly, now),
});

const getAccessibilityLabel = (usage, { statusLine, weekRow, note, age }) => {
  const details = [
    summarizeUsage(usage),
    usage.status !== "expired" &&
      usage.status !== "unavailable" &&
      `${statusLine.text} ${statusLine.countdown ?? ""}`.trim(),
    weekRow?.countdown &&
      !usage.isWeekExhausted &&
      `Week refills in ${weekRow.countdown}`,
    note?.text,
    age && `Synced ${age}`,
    usage.favorite && "Favorite",
  ];
  return `${getAccountTitle(usage)}, ${spellOutUnits(details.filter(Boolean).join(". "))}`;
};

/** Returns everything that an account's card shows, so that it renders only when that changes. */
export const getCardContent = (usage, isSyncing, now) => {
  const age =
    usage.fetchedAt === null ? null : formatAge(now - usage.fetchedAt);
  const note = getNote(usage, now);
  const isWeeklyOnly = usage.primaryWindow === "weekly";
  const hasWeekRow = !isWeeklyOnly && !(usage.status === "unavailable" && note);
  const content = {
    provider: usage.provider,
    name: usage.name,
    favorite: usage.favorite,
    status: usage.status,
    age,
    badge: getBadge(usage, now),
    gauge: {
      ...getMeter(usage, usage.primaryWindow),
      label: WINDOW_METER_LABELS[usage.primaryWindow],
    },
    statusLine: getStatusLine(usage, age, isSyncing, now),
    note,
    isWeeklyOnly,
    weekRow: hasWeekRow ? getWeekRow(usage, now) : null,
  };
  return {
    ...content,
    accessibilityLabel: getAccessibilityLabel(usage, content),
  };
};

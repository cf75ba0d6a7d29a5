import { getAccountUsages, getPrimaryLimit } from "../accountUsage";
import {
  getAccountTitle,
  METERED_PRODUCTS,
  PROVIDER_NAMES,
} from "../providers";
import { getRecommendation } from "../recommendation";
import { formatClockTime, formatWeekdayOrDate } from "../timeText";
import { WINDOW_ADJECTIVES, WINDOW_TITLES } from "../windows";

const getLimitTitle = ({ provider }, window) =>
  [WINDOW_TITLES[window], METERED_PRODUCTS[provider], "limit"]
    .filter(Boolean)
    .join(" ");

const describeRefill = (usage, window, { now, uses24HourClock }) => {
  const refillText = `${getAccountTitle(usage)} has its ${WINDOW_ADJECTIVES[window]} limit back`;
  if (window === "weekly" || !usage.isWeekExhausted) {
    return `${refillText}.`;
  }
  const { resetsAt } = usage.limits.weekly;
  const resetText =
    resetsAt === null
      ? ""
      : ` until ${formatWeekdayOrDate(resetsAt, now)} ${formatClockTime(resetsAt, uses24HourClock)}`;
  return `${refillText}, but the weekly limit is used up${resetText}.`;
};

const describeLowQuota = (usage, window, usages) => {
  const { left } = usage.limits[window];
  const lowText = `${getAccountTitle(usage)} is at ${left}%.`;
  const recommendation = getRecommendation(
    usages.filter(({ id }) => id !== usage.id),
  );
  if (recommendation.kind !== "available") {
    return lowText;
  }
  const { alternative, lowLimit } = recommendation;
  const otherUsage = alternative ?? recommendation.usage;
  // A full 5-hour limit is of little use when the week is almost used up.
  const valueText =
    !alternative && lowLimit?.window === "weekly"
      ? `${lowLimit.left}% left this week`
      : `${getPrimaryLimit(otherUsage).left}% left`;
  return `${lowText} ${getAccountTitle(otherUsage)} has ${valueText}.`;
};

const getLoginText = (usage, expiryPhrase) => ({
  title: `${PROVIDER_NAMES[usage.provider]} login ${expiryPhrase}`,
  body: `Sign in to ${getAccountTitle(usage)} again to keep seeing its limits.`,
});

/** Returns { title, body }, for the values that will hold at the notification's fireAt. */
export const getNotificationText = (
  { kind, accountId, window, fireAt },
  state,
  uses24HourClock,
) => {
  const usages = getAccountUsages(state, fireAt);
  const usage = usages.find(({ id }) => id === accountId);
  switch (kind) {
    case "refill":
      return {
        title: `${getLimitTitle(usage, window)} refilled`,
        body: describeRefill(usage, window, { now: fireAt, uses24HourClock }),
      };
    case "low_quota":
      return {
        title: `${getLimitTitle(usage, window)} running low`,
        body: describeLowQuota(usage, window, usages),
      };
    case "login_warn5":
      return getLoginText(usage, "expires in about 5 days");
    case "login_warn1":
      return getLoginText(usage, "expires in about 1 day");
    default:
      return getLoginText(usage, "expired");
  }
};

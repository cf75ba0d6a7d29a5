import { getPrimaryLimit } from "@domain/accountUsage";
import { getAccountTitle, METERED_PRODUCTS } from "@domain/providers";
import { getRecommendation } from "@domain/recommendation";
import {
  formatAge,
  formatDuration,
  formatUpcomingTime,
  spellOutUnits,
} from "@domain/timeText";
import { describeLowLimit, joinParts } from "@domain/usageText";
import { WINDOW_TITLES } from "@domain/windows";

const describeWeek = ({ primaryWindow, limits }) =>
  primaryWindow === "five_hour" && limits.weekly
    ? `${limits.weekly.left}% left this week`
    : null;

const getAvailableContent = ({ usage, lowLimit, alternative }, now) => ({
  accountId: usage.id,
  title: getAccountTitle(usage, " · "),
  detail: joinParts(
    METERED_PRODUCTS[usage.provider],
    lowLimit && describeLowLimit(lowLimit),
    !lowLimit && !usage.showsAge && describeWeek(usage),
    usage.showsAge && `As of ${formatAge(now - usage.fetchedAt)}`,
  ),
  left: getPrimaryLimit(usage).left,
  valueLabel: `${WINDOW_TITLES[usage.primaryWindow]} left`,
  alternative: alternative && {
    accountId: alternative.id,
    text: `Or use ${getAccountTitle(alternative)}, with ${getPrimaryLimit(alternative).left}% left`,
  },
});

const getExhaustedContent = ({ usage, availableAt }, clock) => {
  const content = { accountId: usage.id, title: "All used up" };
  if (availableAt === null) {
    return { ...content, detail: "No refill time was reported" };
  }
  return {
    ...content,
    detail: `${getAccountTitle(usage)} is back ${formatUpcomingTime(availableAt, clock)}`,
    countdown: formatDuration(availableAt - clock.now),
    valueLabel: "to wait",
  };
};

/** Returns the text of the "Most room now" banner. */
export const getBannerContent = (usages, clock) => {
  const recommendation = getRecommendation(usages);
  switch (recommendation.kind) {
    case "available":
      return getAvailableContent(recommendation, clock.now);
    case "exhausted":
      return getExhaustedContent(recommendation, clock);
    default:
      return {
        title: "No data",
        detail: usages.some(({ status }) => status === "expired")
          ? "Renew an expired login to see which AI to use"
          : "No account has reported a limit yet",
      };
  }
};

/** Returns the banner's content as one phrase for screen readers. */
export const getBannerLabel = ({
  title,
  detail,
  left,
  countdown,
  valueLabel,
}) => {
  const valueText = valueLabel && `${countdown ?? `${left}%`} ${valueLabel}`;
  return `Most room now, ${title}, ${spellOutUnits([valueText, detail].filter(Boolean).join(", "))}`;
};

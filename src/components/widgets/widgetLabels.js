import { getAccountTitle } from "@domain/providers";
import { formatUpcomingTime, spellOutUnits } from "@domain/timeText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import { WINDOW_ADJECTIVES } from "@domain/windows";
import {
  formatAvailability,
  formatFetchAge,
  getRecommendationContent,
} from "./widgetContent";

const joinSentences = (...sentences) => sentences.filter(Boolean).join(". ");

const describeRefill = ({ window, resetsAt }, clock) =>
  resetsAt &&
  `The ${WINDOW_ADJECTIVES[window]} limit refills ${formatUpcomingTime(resetsAt, clock)}`;

export const describeAccount = (account, clock) =>
  joinSentences(
    `${getAccountTitle(account)}: ${account.summary}`,
    describeRefill(getWidgetLimit(account), clock),
    account.showsAge &&
      `Updated ${spellOutUnits(formatFetchAge(account.fetchedAt, clock))}`,
  );

export const describeReset = ({ account, limit }, clock) =>
  joinSentences(
    `${getAccountTitle(account)}: ${limit.left}% left`,
    describeRefill(limit, clock),
  );

/** Describes the first `capacity` items, and counts the others. */
export const describeList = (items, capacity, describeItem) =>
  joinSentences(
    ...items.slice(0, capacity).map(describeItem),
    items.length > capacity && `${items.length - capacity} more in Leeway`,
  );

export const describeRecommendation = (entry, clock) => {
  const { account, title, isExhausted } = getRecommendationContent(entry);
  const { availableAt, note } = entry.recommendation;
  if (!account) {
    return "No data";
  }
  return isExhausted
    ? joinSentences(
        title,
        availableAt &&
          `${getAccountTitle(account)} is back ${formatAvailability(entry, clock)}`,
      )
    : joinSentences(title, describeAccount(account, clock), note);
};

import isDeepEqual from "fast-deep-equal";
import {
  getAccountUsages,
  isSignedInWithLimits,
  listLimits,
  SHOW_AGE_FROM_MS,
  STALE_AFTER_MS,
} from "./accountUsage";
import { getRecommendation } from "./recommendation";
import { listResets } from "./resets";
import { formatIsoTime, SECOND_MS, truncateToSecond } from "./time";
import { describeLowLimit } from "./usageText";
import { createWidgetAccount, getNameFields } from "./widgetAccount";

const SCHEMA_VERSION = 1;

const createWidgetRecommendation = (usages) => {
  const { kind, usage, availableAt, lowLimit } = getRecommendation(usages);
  const isLowLimitHidden = lowLimit && lowLimit.window !== usage.primaryWindow;
  return {
    kind,
    accountId: usage?.id ?? null,
    availableAt: formatIsoTime(availableAt),
    note: isLowLimitHidden ? describeLowLimit(lowLimit) : null,
  };
};

/** Returns each future whole second at which getAccountUsage can change, ascending. */
const listChangeTimes = (usages, now) => {
  const times = usages
    .filter(({ fetchedAt }) => fetchedAt !== null)
    .flatMap((usage) => [
      Math.ceil((usage.fetchedAt + SHOW_AGE_FROM_MS) / SECOND_MS) * SECOND_MS,
      truncateToSecond(usage.fetchedAt + STALE_AFTER_MS) + SECOND_MS,
      ...listLimits(usage).map(({ resetsAt }) => resetsAt),
    ])
    .filter((time) => time !== null && time > now);
  return [...new Set(times)].sort((first, second) => first - second);
};

/** Expired and unavailable accounts show their status instead of an age. */
const getOldestFetchTime = (usages) => {
  const times = usages
    .filter(isSignedInWithLimits)
    .map(({ fetchedAt }) => fetchedAt);
  return times.length > 0 ? Math.min(...times) : null;
};

/** Builds what widgets and the watch display at `now`, and each later change to it. */
export const buildWidgetSnapshot = (state, now) => {
  const usages = getAccountUsages(state, now);
  const nameFields = usages.map((usage) => getNameFields(usage, usages));
  const createDisplay = (displayedUsages) => ({
    accounts: displayedUsages.map((usage, index) =>
      createWidgetAccount(usage, nameFields[index]),
    ),
    recommendation: createWidgetRecommendation(displayedUsages),
  });

  const currentDisplay = createDisplay(usages);
  const timelineUpdates = [];
  let previousDisplay = currentDisplay;
  for (const time of listChangeTimes(usages, now)) {
    const display = createDisplay(getAccountUsages(state, time));
    if (!isDeepEqual(display, previousDisplay)) {
      timelineUpdates.push({
        effectiveAt: formatIsoTime(time),
        accounts: display.accounts.filter(
          (account, index) =>
            !isDeepEqual(account, previousDisplay.accounts[index]),
        ),
        recommendation: display.recommendation,
      });
    }
    previousDisplay = display;
  }

  return {
    schemaVersion: SCHEMA_VERSION,
    generatedAt: formatIsoTime(now),
    gaugeDefaultAccountId: state.settings.gaugeDefaultAccountId,
    ...currentDisplay,
    oldestFetchedAt: formatIsoTime(getOldestFetchTime(usages)),
    resets: listResets(usages).map(({ usage, limit }) => ({
      accountId: usage.id,
      window: limit.window,
      resetsAt: formatIsoTime(limit.resetsAt),
    })),
    timelineUpdates,
  };
};

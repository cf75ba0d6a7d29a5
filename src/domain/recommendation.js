import {
  getPrimaryLimit,
  isSignedInWithLimits,
  listLimits,
} from "./accountUsage";

const NULL_TIME_SORT_KEY = Number.MAX_SAFE_INTEGER;

const compareTimes = (first, second) =>
  (first ?? NULL_TIME_SORT_KEY) - (second ?? NULL_TIME_SORT_KEY);

/** Returns the item that sorts first, the earliest one on a tie, or null for no items. */
const findMinimum = (items, compareItems) =>
  items.reduce(
    (minimum, item) => (compareItems(item, minimum) < 0 ? item : minimum),
    items[0] ?? null,
  );

const getLowestLimit = (usage) =>
  findMinimum(listLimits(usage), (first, second) => first.left - second.left);

const compareCandidates = (first, second) =>
  Number(first.primaryWindow === "weekly") -
    Number(second.primaryWindow === "weekly") ||
  getPrimaryLimit(second).left - getPrimaryLimit(first).left ||
  Number(second.favorite) - Number(first.favorite) ||
  compareTimes(
    getPrimaryLimit(first).resetsAt,
    getPrimaryLimit(second).resetsAt,
  );

const findAlternative = (candidates, lowLimit) =>
  findMinimum(
    candidates.filter((usage) => getLowestLimit(usage).left > lowLimit.left),
    (first, second) => getLowestLimit(second).left - getLowestLimit(first).left,
  );

/** Returns when every exhausted limit has reset, or null if one has no reset time. */
const getAvailableTime = (usage) => {
  const resetTimes = listLimits(usage)
    .filter((limit) => limit.left === 0)
    .map((limit) => limit.resetsAt);
  return resetTimes.includes(null) ? null : Math.max(...resetTimes);
};

/**
 * Chooses the account to use from `usages`, which are in display order. Returns one of
 * { kind: "available", usage, lowLimit, alternative },
 * { kind: "exhausted", usage, availableAt } and { kind: "no_data" }.
 */
export const getRecommendation = (usages) => {
  const signedInUsages = usages.filter(isSignedInWithLimits);
  if (signedInUsages.length === 0) {
    return { kind: "no_data" };
  }

  const availableUsages = signedInUsages.filter(
    (usage) => getLowestLimit(usage).left > 0,
  );
  if (availableUsages.length === 0) {
    const usage = findMinimum(signedInUsages, (first, second) =>
      compareTimes(getAvailableTime(first), getAvailableTime(second)),
    );
    return { kind: "exhausted", usage, availableAt: getAvailableTime(usage) };
  }

  const freshUsages = availableUsages.filter((usage) => !usage.isStale);
  const candidates = freshUsages.length > 0 ? freshUsages : availableUsages;
  const usage = findMinimum(candidates, compareCandidates);
  const lowestLimit = getLowestLimit(usage);
  const lowLimit = lowestLimit.level === "normal" ? null : lowestLimit;
  const alternative = lowLimit && findAlternative(candidates, lowLimit);
  return { kind: "available", usage, lowLimit, alternative };
};

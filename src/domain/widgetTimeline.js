import { isMeterDimmed } from "./accountUsage";
import { parseIsoTime } from "./time";

/** Returns what a widget shows at `now`: the snapshot with its due updates applied. */
export const getTimelineEntry = (snapshot, now) => {
  const dueUpdates = snapshot.timelineUpdates.filter(
    ({ effectiveAt }) => parseIsoTime(effectiveAt) <= now,
  );
  const updatedAccounts = new Map(
    dueUpdates
      .flatMap(({ accounts }) => accounts)
      .map((account) => [account.id, account]),
  );
  return {
    accounts: snapshot.accounts.map(
      (account) => updatedAccounts.get(account.id) ?? account,
    ),
    recommendation: (dueUpdates.at(-1) ?? snapshot).recommendation,
    resets: snapshot.resets.filter(
      ({ resetsAt }) => parseIsoTime(resetsAt) > now,
    ),
    gaugeDefaultAccountId: snapshot.gaugeDefaultAccountId,
    oldestFetchedAt: snapshot.oldestFetchedAt,
  };
};

/** Returns one window of a snapshot account, by default its primary one. `left` can be null. */
export const getWidgetLimit = (account, window = account.primaryWindow) => {
  const isWeekly = window === "weekly";
  return {
    window,
    left: isWeekly ? account.weekLeft : account.fiveLeft,
    level: isWeekly ? account.weekLevel : account.fiveLevel,
    resetsAt: parseIsoTime(isWeekly ? account.weekReset : account.fiveReset),
    isRefilled: isWeekly ? account.weekRefilled : account.fiveRefilled,
    isDimmed: isMeterDimmed(account, window),
  };
};

import { updateSettings } from "@redux/thunks/settingsThunks";
import { buildUsageResult } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { startTestApp } from "@test/support/startTestApp";

export const START_TIME = parseClockTime("12:00");
export const RESET_TIME = parseClockTime("15:00");

export const LOW_USAGE = buildUsageResult({
  fiveLeft: 20,
  fiveResetsAt: RESET_TIME,
});
export const REFILLED_USAGE = buildUsageResult({
  fiveLeft: 100,
  fiveResetsAt: null,
});

/**
 * Starts the app with an account named "Work" whose first sync, at `now`, returned `usage`.
 * Refill and login notifications are on unless `settings` overrides them.
 */
export const startNotificationApp = async ({
  now = START_TIME,
  usage = REFILLED_USAGE,
  settings,
  otherAccounts = [],
  provider = "claude",
  loginExpiresAt,
} = {}) => {
  const app = await startTestApp({
    now,
    settings: { refillNotify: true, loginNotify: true, ...settings },
    accounts: [
      ...otherAccounts,
      { provider, name: "Work", usage, loginExpiresAt },
    ],
  });
  const { notifier, usageSources } = app.services;
  const filterByKind = (notifications, kind) =>
    notifications.filter((notification) => notification.kind === kind);
  const getScheduled = (kind) => filterByKind(notifier.getScheduled(), kind);
  const getDelivered = (kind) => filterByKind(notifier.getDelivered(), kind);

  return Object.assign(app, {
    accountId: app.getAccount("Work").id,
    getScheduled,
    getDelivered,
    /** Returns the fireAt of each delivered and each scheduled notification of `kind`. */
    listFireTimes: (kind) =>
      [...getDelivered(kind), ...getScheduled(kind)].map(
        ({ fireAt }) => fireAt,
      ),
    updateSettings: (changes) => app.dispatch(updateSettings(changes)),
    /** Without `result`, the source repeats its previous one. */
    syncAtTime: (time, result) => {
      if (result) {
        usageSources[provider].setUsage("Work", result);
      }
      app.setTime(time);
      return app.requestSync();
    },
  });
};

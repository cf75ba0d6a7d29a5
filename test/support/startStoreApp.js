import { PROVIDERS } from "@domain/providers";
import { selectAccountUsages } from "@redux/selectors";
import { loadHistory } from "@redux/thunks/historyThunks";
import { createDeferred, drainMicrotasks } from "./asyncControl";
import { buildUsageResult } from "./builders";
import { startTestApp } from "./startTestApp";

// Literals, not the app's constants: a changed key would lose the data on users' phones.
export const STATE_KEY = "leeway.state";
export const getHistoryKey = (accountId) => `leeway.history.${accountId}`;

export const WORK = {
  provider: "claude",
  name: "Work",
  usage: buildUsageResult(),
};
export const HOME = {
  provider: "gemini",
  name: "Home",
  usage: buildUsageResult(),
};
export const NOTIFICATIONS_ON = { refillNotify: true, loginNotify: true };

export const SAME_USER_LOGIN = {
  sessionData: "new-session",
  // The identity that applyScenario gives to WORK.
  identity: "scenario:Work",
  loginExpiresAt: null,
};
export const OTHER_USER_LOGIN = { ...SAME_USER_LOGIN, identity: "other-user" };

/** Adds queries and controls by account name to startTestApp. The default account is WORK. */
export const startStoreApp = async (scenario, customServices) => {
  const app = await startTestApp(
    { accounts: [WORK], ...scenario },
    customServices,
  );
  const { services } = app;
  const getAccountId = (name) => app.getAccount(name).id;

  const setUsage = (name, usage) =>
    services.usageSources[app.getAccount(name).provider].setUsage(name, usage);

  const readStoredItems = async () => {
    const { getAllKeys, getItem } = services.keyValueStore;
    const readEntry = async (key) => [key, await getItem(key)];
    return Object.fromEntries(
      await Promise.all((await getAllKeys()).map(readEntry)),
    );
  };

  const getFetchCount = () =>
    PROVIDERS.flatMap((provider) =>
      services.usageSources[provider].getFetchLog(),
    ).length;

  return Object.assign(app, {
    getAccountId,
    setUsage,
    readStoredItems,
    getState: () => app.store.getState(),
    getUsage: (name) =>
      selectAccountUsages(app.getState()).find((usage) => usage.name === name),
    getFiveLeft: (name) => app.getUsage(name).limits.five_hour?.left ?? null,
    getWidgetAccounts: () => services.widgetBridge.getSnapshot().accounts,
    readStoredState: async () =>
      JSON.parse(await services.keyValueStore.getItem(STATE_KEY)),
    readSamples: (name) => app.dispatch(loadHistory(getAccountId(name))),
    readSessionData: async (name) =>
      (await services.credentialStore.getCredential(getAccountId(name)))
        ?.sessionData,
    requestAutomaticSync: () =>
      services.syncRequestEmitter.requestSync("background"),

    /** Resolves to the number of fetchUsage calls during runOperation. */
    countFetches: async (runOperation) => {
      const initialCount = getFetchCount();
      await runOperation();
      return getFetchCount() - initialCount;
    },

    /** Starts a sync that waits for `name`. Resolves to the function that answers and awaits it. */
    startSlowSync: async (name) => {
      const response = createDeferred();
      setUsage(name, response.promise);
      const sync = app.requestSync();
      await drainMicrotasks();
      return (result) => {
        response.resolve(result);
        return sync;
      };
    },

    /** Restarts over storage that holds only `storedItems`. */
    restartWithStoredItems: async (storedItems) => {
      const { getAllKeys, removeItem, setItem } = services.keyValueStore;
      await Promise.all((await getAllKeys()).map((key) => removeItem(key)));
      await Promise.all(
        Object.entries(storedItems).map(([key, text]) => setItem(key, text)),
      );
      await app.restartApp();
    },

    restartInBackground: async () => {
      await services.appLifecycle.setForeground(false);
      await app.restartApp();
    },
  });
};

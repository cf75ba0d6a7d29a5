import { DAY_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import { AUTH_FAILURE, buildUsageResult } from "@test/support/builders";
import {
  delayNextCall,
  failEveryCall,
  failNextCall,
} from "@test/support/serviceFaults";
import {
  HOME,
  NOTIFICATIONS_ON,
  OTHER_USER_LOGIN,
  startStoreApp,
  STATE_KEY,
  WORK,
} from "@test/support/startStoreApp";
import { addAccount } from "./accountThunks";
import { resetAllData } from "./lifecycleThunks";
import { updateSettings } from "./settingsThunks";

const WRITE_METHODS = {
  keyValueStore: ["setItem", "removeItem"],
  credentialStore: ["setCredential", "removeCredential", "clearCredentials"],
  notifier: ["schedule", "fireNow", "cancel"],
  widgetBridge: ["publishSnapshot"],
};

const getLoadStatus = (app) => app.getState().session.loadStatus;

/** Restarts, tries each kind of change, and resolves to the write methods that were called. */
const listWritesAfterRestart = async (app) => {
  const spies = Object.entries(WRITE_METHODS).flatMap(
    ([serviceName, methodNames]) =>
      methodNames.map((name) =>
        jest.spyOn(app.services[serviceName], name).mockName(name),
      ),
  );
  await app.restartApp();
  await Promise.allSettled([
    app.requestSync(),
    app.dispatch(updateSettings({ quietHold: true })),
    app.dispatch(
      addAccount({ provider: "claude", name: "New", login: OTHER_USER_LOGIN }),
    ),
  ]);
  return spies
    .filter((spy) => spy.mock.calls.length > 0)
    .map((spy) => spy.getMockName());
};

test("a restart restores every field of every record", async () => {
  const usage = buildUsageResult({
    fiveLeft: 5,
    planName: "Max 20x",
    extraLimits: [
      {
        label: "Opus",
        scope: "model",
        durationMs: 7 * DAY_MS,
        left: 40,
        resetsAt: null,
      },
    ],
    credits: { label: "Extra usage", balance: 12.5, currency: "USD" },
  });
  const app = await startStoreApp({
    accounts: [
      { ...WORK, usage, favorite: true },
      { ...HOME, latestUsage: AUTH_FAILURE },
    ],
    settings: { ...NOTIFICATIONS_ON, lowQuotaNotify: true, quietHold: true },
  });
  const { session, ...records } = app.getState();

  await app.restartInBackground();

  expect(app.getState()).toMatchObject(records);
});

describe("after a reinstall", () => {
  test("old keychain entries are deleted", async () => {
    const app = await startStoreApp();

    await app.restartWithStoredItems({});

    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });

  test("a deletion that a locked keychain prevented is repeated at the next launch", async () => {
    const app = await startStoreApp();
    app.services.credentialStore.setLocked(true);
    await app.restartWithStoredItems({});
    app.services.credentialStore.setLocked(false);

    await app.restartApp();

    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });
});

describe("when reading AsyncStorage fails", () => {
  test("nothing is written, published or cancelled", async () => {
    const app = await startStoreApp({ settings: NOTIFICATIONS_ON });
    failEveryCall(app.services.keyValueStore, "getItem");

    expect(await listWritesAfterRestart(app)).toEqual([]);
  });

  test("a native sync request completes as failed", async () => {
    const app = await startStoreApp();
    failEveryCall(app.services.keyValueStore, "getItem");
    await app.restartInBackground();

    expect(await app.requestAutomaticSync()).toBe(false);
  });

  test.each([
    ["foreground", (app) => app.services.appLifecycle.setForeground(true)],
    ["sync request", (app) => app.requestAutomaticSync()],
  ])("the next %s retries", async (_trigger, triggerRetry) => {
    const app = await startStoreApp();
    failNextCall(app.services.keyValueStore, "getItem");
    await app.restartInBackground();
    expect(getLoadStatus(app)).toBe("unreadable");

    await triggerRetry(app);

    expect(getLoadStatus(app)).toBe("loaded");
    expect(app.getFiveLeft("Work")).toBe(80);
  });
});

describe.each([
  ["is empty", "", "invalid"],
  ["is truncated", '{"schemaVersion":1,"accounts":[', "invalid"],
  ["lacks its records", '{"schemaVersion":1}', "invalid"],
  ["is from a newer version", '{"schemaVersion":2}', "newer_version"],
])("when the stored document %s", (_description, text, expectedStatus) => {
  let app;

  beforeEach(async () => {
    app = await startStoreApp({ settings: NOTIFICATIONS_ON });
    await app.services.keyValueStore.setItem(STATE_KEY, text);
  });

  test(`loadStatus is ${expectedStatus}`, async () => {
    await app.restartApp();

    expect(getLoadStatus(app)).toBe(expectedStatus);
  });

  test("nothing is written, published or cancelled", async () => {
    expect(await listWritesAfterRestart(app)).toEqual([]);
  });
});

describe("starting over", () => {
  let app;

  beforeEach(async () => {
    app = await startStoreApp({ settings: NOTIFICATIONS_ON });
    await app.services.keyValueStore.setItem(STATE_KEY, "damaged");
    await app.restartApp();
  });

  test("deletes the credentials, history, notifications and widget data", async () => {
    await app.dispatch(resetAllData());

    const { credentialStore, keyValueStore, notifier } = app.services;
    expect(credentialStore.listAccountIds()).toEqual([]);
    expect(await keyValueStore.getAllKeys()).toEqual([STATE_KEY]);
    expect(await notifier.listNotifications()).toEqual([]);
    expect(app.getWidgetAccounts()).toEqual([]);
  });

  test("keeps the document when the credentials cannot be deleted", async () => {
    app.services.credentialStore.setLocked(true);

    await expect(app.dispatch(resetAllData())).rejects.toThrow("locked");

    expect(await app.services.keyValueStore.getItem(STATE_KEY)).toBe("damaged");
  });

  test("is not undone by a slow read of the old document", async () => {
    const resumeRead = delayNextCall(app.services.keyValueStore, "getItem");
    const sync = app.requestSync();
    await drainMicrotasks();

    const reset = app.dispatch(resetAllData());
    await drainMicrotasks();
    resumeRead();
    await Promise.all([sync, reset]);

    expect(getLoadStatus(app)).toBe("loaded");
  });
});

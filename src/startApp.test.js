import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import { buildUsageResult, NOW } from "@test/support/builders";
import { delayNextCall, failNextCall } from "@test/support/serviceFaults";
import { startStoreApp } from "@test/support/startStoreApp";

let app;

// The stored 5-hour value is 80, and the next fetch returns 30.
beforeEach(async () => {
  jest.useFakeTimers();
  app = await startStoreApp();
  app.setUsage("Work", buildUsageResult({ fiveLeft: 30 }));
});

const advanceTime = (durationMs) => {
  const { clock } = app.services;
  clock.setTime(clock.getTime() + durationMs);
  return jest.advanceTimersByTimeAsync(durationMs);
};

const countFetchesWithin = (durationMs) =>
  app.countFetches(() => advanceTime(durationMs));

const reopenApp = async () => {
  await app.services.appLifecycle.setForeground(false);
  await app.services.appLifecycle.setForeground(true);
};

const reconnectNetwork = async () => {
  await app.services.networkMonitor.setOnline(false);
  await app.services.networkMonitor.setOnline(true);
};

describe.each([
  ["a foreground launch", () => app.restartApp()],
  ["a return to the foreground", reopenApp],
  ["a reconnect", reconnectNetwork],
])("%s", (_description, triggerSync) => {
  test("syncs and publishes the new values", async () => {
    app.setTime(NOW + MINUTE_MS);

    await triggerSync();

    expect(app.getWidgetAccounts()).toMatchObject([{ fiveLeft: 30 }]);
  });

  test("skips an account that was tried within 60 seconds", async () => {
    app.setTime(NOW + 59 * SECOND_MS);

    expect(await app.countFetches(triggerSync)).toBe(0);
  });
});

describe("in the foreground", () => {
  test("a sync runs every 5 minutes", async () => {
    expect(await countFetchesWithin(5 * MINUTE_MS - 1)).toBe(0);
    expect(await countFetchesWithin(1)).toBe(1);
    expect(await countFetchesWithin(5 * MINUTE_MS)).toBe(1);
  });

  test("the store's clock keeps running offline", async () => {
    await app.services.networkMonitor.setOnline(false);

    await advanceTime(MINUTE_MS);

    expect(app.getState().session.clock.now).toBe(NOW + MINUTE_MS);
  });

  test("the stored values are available before the first fetch is answered", async () => {
    app.setTime(NOW + HOUR_MS);
    const resumeFetch = delayNextCall(
      app.services.usageSources.claude,
      "fetchUsage",
    );

    const restart = app.restartApp();
    await drainMicrotasks();

    expect(app.getFiveLeft("Work")).toBe(80);
    resumeFetch();
    await restart;
  });

  test("web data is cleared once per launch, so a login survives a visit to another app", async () => {
    await reopenApp();

    expect(app.services.webData.getClearCount()).toBe(1);
  });

  test("a failure to clear web data does not prevent the first sync", async () => {
    app.setTime(NOW + HOUR_MS);
    failNextCall(app.services.webData, "clearWebData");

    await app.restartApp();

    expect(app.getFiveLeft("Work")).toBe(30);
  });
});

test("entering the background stops every timer", async () => {
  expect(jest.getTimerCount()).toBeGreaterThan(0);

  await app.services.appLifecycle.setForeground(false);

  expect(jest.getTimerCount()).toBe(0);
});

test("a sync holds background time until its snapshot is published", async () => {
  let widgetAccountsAtRelease;
  jest
    .spyOn(app.services.syncRequestEmitter, "runWithBackgroundTime")
    .mockImplementation(async (runTask) => {
      await runTask();
      widgetAccountsAtRelease = app.getWidgetAccounts();
    });

  await app.requestSync();

  expect(widgetAccountsAtRelease).toMatchObject([{ fiveLeft: 30 }]);
});

describe("a background launch", () => {
  beforeEach(() => app.setTime(NOW + HOUR_MS));

  test("fetches nothing without a request, also on a reconnect", async () => {
    expect(await app.countFetches(app.restartInBackground)).toBe(0);
    expect(await app.countFetches(reconnectNetwork)).toBe(0);
  });

  test("leaves no timer running after a sync", async () => {
    await app.restartInBackground();

    await app.requestAutomaticSync();

    expect(jest.getTimerCount()).toBe(0);
  });

  test("does not access the web view's data", async () => {
    const clearWebData = jest.spyOn(app.services.webData, "clearWebData");

    await app.restartInBackground();
    await app.requestAutomaticSync();

    expect(clearWebData).not.toHaveBeenCalled();
  });

  test("serves a request that arrives before the state has loaded", async () => {
    const resumeRead = delayNextCall(app.services.keyValueStore, "getItem");
    const restart = app.restartInBackground();
    await drainMicrotasks();

    const sync = app.requestAutomaticSync();
    await drainMicrotasks();
    resumeRead();
    await Promise.all([restart, sync]);

    expect(app.getWidgetAccounts()).toMatchObject([{ fiveLeft: 30 }]);
  });

  test("fetches as soon as a locked keychain is readable again", async () => {
    app.services.credentialStore.setLocked(true);
    await app.restartInBackground();
    await app.requestAutomaticSync();
    app.services.credentialStore.setLocked(false);

    expect(await app.countFetches(app.requestAutomaticSync)).toBe(1);
  });

  test.each([
    { condition: "online", isOnline: true, isLocked: false, fiveLeft: 30 },
    { condition: "offline", isOnline: false, isLocked: false, fiveLeft: 80 },
    { condition: "locked", isOnline: true, isLocked: true, fiveLeft: 80 },
  ])(
    "completes a request only after the snapshot is published, when $condition",
    async ({ isOnline, isLocked, fiveLeft }) => {
      const { credentialStore, networkMonitor, widgetBridge } = app.services;
      await networkMonitor.setOnline(isOnline);
      credentialStore.setLocked(isLocked);
      await app.restartInBackground();
      const resumePublish = delayNextCall(widgetBridge, "publishSnapshot");
      const onComplete = jest.fn();

      const sync = app.requestAutomaticSync().then(onComplete);
      await drainMicrotasks();
      expect(onComplete).not.toHaveBeenCalled();

      resumePublish();
      await sync;
      expect(onComplete).toHaveBeenCalledWith(isOnline && !isLocked);
      expect(widgetBridge.getSnapshot()).toMatchObject({
        generatedAt: "2027-01-08T10:41:00Z",
        accounts: [{ status: "ok", fiveLeft }],
      });
    },
  );
});

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import { AUTH_FAILURE, NETWORK_FAILURE, NOW } from "@test/support/builders";
import { delayNextCall } from "@test/support/serviceFaults";
import { HOME, startStoreApp, WORK } from "@test/support/startStoreApp";
import { syncAccount } from "./syncThunks";

const startAfterResult = (latestUsage) =>
  startStoreApp({ accounts: [{ ...WORK, latestUsage }] });

const buildRateLimit = (retryAfterMs) => ({
  failure: "network",
  errorCode: "rate_limited",
  retryAfterMs,
});

/** Expects requestSync to skip the account one second before dueAt, and to fetch it at dueAt. */
const expectFirstFetchAt = async (app, requestSync, dueAt) => {
  app.setTime(dueAt - SECOND_MS);
  expect(await app.countFetches(requestSync)).toBe(0);
  app.setTime(dueAt);
  expect(await app.countFetches(requestSync)).toBe(1);
};

describe("an automatic sync", () => {
  test.each(["background", "watch"])(
    "from the %s skips an account that was tried within 60 seconds",
    async (source) => {
      const app = await startStoreApp();
      const requestSync = () =>
        app.services.syncRequestEmitter.requestSync(source);

      await expectFirstFetchAt(app, requestSync, NOW + MINUTE_MS);
    },
  );

  test("skips an expired account", async () => {
    const app = await startAfterResult(AUTH_FAILURE);
    app.setTime(NOW + DAY_MS);

    expect(await app.countFetches(app.requestAutomaticSync)).toBe(0);
  });

  test("backs off from 1 to 30 minutes after consecutive failures", async () => {
    const app = await startAfterResult(NETWORK_FAILURE);

    for (const delayMinutes of [1, 2, 4, 8, 16, 30, 30]) {
      const dueAt = app.services.clock.getTime() + delayMinutes * MINUTE_MS;
      await expectFirstFetchAt(app, app.requestAutomaticSync, dueAt);
    }
  });

  test("stops backing off after a success", async () => {
    const app = await startAfterResult(NETWORK_FAILURE);
    await app.requestSync();
    app.setUsage("Work", WORK.usage);
    await app.requestSync();

    await expectFirstFetchAt(app, app.requestAutomaticSync, NOW + MINUTE_MS);
  });

  test("waits for Retry-After, also after a restart", async () => {
    const app = await startAfterResult(buildRateLimit(10 * MINUTE_MS));
    await app.restartApp();

    await expectFirstFetchAt(
      app,
      app.requestAutomaticSync,
      NOW + 10 * MINUTE_MS,
    );
  });

  test("fetches after the clock was set back", async () => {
    const app = await startStoreApp();
    app.setTime(NOW - DAY_MS);

    expect(await app.countFetches(app.requestAutomaticSync)).toBe(1);
  });
});

describe("a sync that the user requests", () => {
  test.each([
    ["was just synced", WORK.usage],
    ["is expired", AUTH_FAILURE],
    ["is backing off", NETWORK_FAILURE],
    ["got a Retry-After of 0", buildRateLimit(0)],
  ])("fetches an account that %s", async (_description, result) => {
    const app = await startAfterResult(result);

    expect(await app.countFetches(app.requestSync)).toBe(1);
  });

  test("skips an account inside a positive Retry-After", async () => {
    const app = await startAfterResult(buildRateLimit(10 * MINUTE_MS));

    await expectFirstFetchAt(app, app.requestSync, NOW + 10 * MINUTE_MS);
  });

  test("waits at most an hour for Retry-After", async () => {
    const app = await startAfterResult(buildRateLimit(DAY_MS));

    await expectFirstFetchAt(app, app.requestSync, NOW + HOUR_MS);
  });

  test("for one account leaves the others alone", async () => {
    const app = await startStoreApp({ accounts: [WORK, HOME] });
    app.setTime(NOW + HOUR_MS);

    await app.dispatch(syncAccount(app.getAccountId("Home")));

    expect(app.getState().accounts).toMatchObject([
      { name: "Work", lastSyncAt: NOW },
      { name: "Home", lastSyncAt: NOW + HOUR_MS },
    ]);
  });
});

describe("offline", () => {
  test("no request is sent and no account changes", async () => {
    const app = await startStoreApp();
    const { accounts, snapshots } = app.getState();
    await app.services.networkMonitor.setOnline(false);
    app.setTime(NOW + HOUR_MS);

    expect(await app.countFetches(app.requestSync)).toBe(0);
    expect(app.getState()).toMatchObject({ accounts, snapshots });
  });

  test("a connection that is lost while the state loads is noticed", async () => {
    const app = await startStoreApp();
    const resumeRead = delayNextCall(app.services.keyValueStore, "getItem");
    const restart = app.restartApp();
    await drainMicrotasks();

    await app.services.networkMonitor.setOnline(false);
    resumeRead();
    await restart;

    expect(app.getState().session.isOnline).toBe(false);
  });
});

describe("a native sync request", () => {
  const FAILING_ACCOUNT = { ...WORK, latestUsage: NETWORK_FAILURE };

  test("succeeds when one of two accounts answers", async () => {
    const app = await startStoreApp({ accounts: [FAILING_ACCOUNT, HOME] });
    app.setTime(NOW + HOUR_MS);

    expect(await app.requestSync()).toBe(true);
  });

  test("succeeds when the watch asks just after another sync", async () => {
    const app = await startStoreApp();

    expect(await app.services.syncRequestEmitter.requestSync("watch")).toBe(
      true,
    );
  });

  test("fails when no account answers", async () => {
    const app = await startStoreApp({ accounts: [FAILING_ACCOUNT] });

    expect(await app.requestSync()).toBe(false);
  });

  test("fails offline", async () => {
    const app = await startStoreApp();
    app.setTime(NOW + HOUR_MS);
    await app.services.networkMonitor.setOnline(false);

    expect(await app.requestSync()).toBe(false);
  });
});

import { HOUR_MS, SECOND_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import {
  AUTH_FAILURE,
  buildUsageResult,
  NETWORK_FAILURE,
  NO_LIMITS_FAILURE,
  NOW,
} from "@test/support/builders";
import { failEveryCall, failNextCall } from "@test/support/serviceFaults";
import {
  HOME,
  NOTIFICATIONS_ON,
  startStoreApp,
  WORK,
} from "@test/support/startStoreApp";

const ROTATED_RESULT = buildUsageResult({ sessionData: "rotated" });

beforeEach(() => jest.useFakeTimers());

describe("parallel fetches", () => {
  test("an account updates while another one's fetch is in flight", async () => {
    const app = await startStoreApp({ accounts: [WORK, HOME] });
    app.setUsage("Home", buildUsageResult({ fiveLeft: 55 }));

    await app.startSlowSync("Work");

    expect(app.getFiveLeft("Home")).toBe(55);
    expect(app.getState().session.syncingAccountIds).toEqual([
      app.getAccountId("Work"),
    ]);
  });

  test("three overlapping requests fetch each account once", async () => {
    const app = await startStoreApp({ accounts: [WORK, HOME] });

    const fetchCount = await app.countFetches(() =>
      Promise.all([app.requestSync(), app.requestSync(), app.requestSync()]),
    );

    expect(fetchCount).toBe(2);
  });

  test("an automatic request waits for a fetch in flight, although the account is not due", async () => {
    const app = await startStoreApp();
    const finishSync = await app.startSlowSync("Work");

    const widgetAccountsAtCompletion = app
      .requestAutomaticSync()
      .then(app.getWidgetAccounts);
    await drainMicrotasks();
    await finishSync(buildUsageResult({ fiveLeft: 55 }));

    expect(await widgetAccountsAtCompletion).toMatchObject([{ fiveLeft: 55 }]);
  });

  test("a fetch without an answer ends as a timeout after 20 seconds", async () => {
    const app = await startStoreApp();
    await app.startSlowSync("Work");

    await jest.advanceTimersByTimeAsync(20 * SECOND_MS - 1);
    expect(app.getAccount("Work").status).toBe("ok");

    await jest.advanceTimersByTimeAsync(1);
    expect(app.getAccount("Work")).toMatchObject({
      status: "error",
      lastError: "timeout",
    });
    expect(app.getWidgetAccounts()).toMatchObject([{ status: "error" }]);
  });
});

describe("the status", () => {
  test("is error after a network failure, which keeps the last values and their age", async () => {
    const app = await startStoreApp();
    app.setTime(NOW + HOUR_MS);
    app.setUsage("Work", { failure: "network", errorCode: "challenge" });

    await app.requestSync();

    expect(app.getAccount("Work")).toMatchObject({
      status: "error",
      lastError: "challenge",
      lastSyncAt: NOW,
    });
    expect(app.getFiveLeft("Work")).toBe(80);
  });

  test("is unavailable, without values, when the plan has no limits", async () => {
    const app = await startStoreApp();
    app.setUsage("Work", NO_LIMITS_FAILURE);

    await app.requestSync();

    expect(app.getUsage("Work")).toMatchObject({
      status: "unavailable",
      limits: { five_hour: null, weekly: null },
    });
  });

  test.each([
    ["ok", "a successful sync", WORK.usage],
    ["expired", "a network failure", NETWORK_FAILURE],
  ])(
    "of an expired account is %s after %s",
    async (expectedStatus, _description, result) => {
      const app = await startStoreApp({
        accounts: [{ ...WORK, latestUsage: AUTH_FAILURE }],
      });
      app.setUsage("Work", result);

      await app.requestSync();

      expect(app.getAccount("Work").status).toBe(expectedStatus);
    },
  );

  test("is expired, without a request, when a readable keychain lacks the credential", async () => {
    const app = await startStoreApp();
    await app.services.credentialStore.clearCredentials();

    expect(await app.countFetches(app.requestSync)).toBe(0);
    expect(app.getAccount("Work").status).toBe("expired");
  });

  test("is not expired when the keychain is locked", async () => {
    const app = await startStoreApp({ settings: NOTIFICATIONS_ON });
    app.services.credentialStore.setLocked(true);

    await app.requestSync();

    expect(app.getAccount("Work").status).toBe("ok");
    expect(app.services.notifier.getDelivered()).toEqual([]);
  });
});

describe("a rotated credential", () => {
  test("is saved before the other fetches finish", async () => {
    const app = await startStoreApp({ accounts: [WORK, HOME] });
    app.setUsage("Home", ROTATED_RESULT);

    await app.startSlowSync("Work");

    expect(await app.readSessionData("Home")).toBe("rotated");
  });

  test("is saved next to a failure", async () => {
    const app = await startStoreApp();
    app.setUsage("Work", { ...NETWORK_FAILURE, sessionData: "rotated" });

    await app.requestSync();

    expect(await app.readSessionData("Work")).toBe("rotated");
  });

  test("keeps its identity and capturedAt", async () => {
    const app = await startStoreApp();
    app.setTime(NOW + HOUR_MS);
    app.setUsage("Work", ROTATED_RESULT);

    await app.requestSync();

    expect(
      await app.services.credentialStore.getCredential(
        app.getAccountId("Work"),
      ),
    ).toMatchObject({
      identity: "scenario:Work",
      capturedAt: NOW,
    });
  });

  test("is written again in the same sync after one failed write", async () => {
    const app = await startStoreApp();
    app.setUsage("Work", ROTATED_RESULT);
    failNextCall(app.services.credentialStore, "setCredential");

    await app.requestSync();

    expect(await app.readSessionData("Work")).toBe("rotated");
  });
});

describe("a rotated credential that a whole sync could not write", () => {
  let app;

  beforeEach(async () => {
    app = await startStoreApp();
    app.setUsage("Work", ROTATED_RESULT);
    const failingWrite = failEveryCall(
      app.services.credentialStore,
      "setCredential",
    );
    await app.requestSync();
    failingWrite.mockRestore();
    app.setUsage("Work", WORK.usage);
  });

  test("is used for the next fetch", async () => {
    await app.requestSync();

    expect(
      app.services.usageSources.claude.getFetchLog().at(-1).sessionData,
    ).toBe("rotated");
  });

  test("is written by the next sync, also one that fetches nothing", async () => {
    await app.services.networkMonitor.setOnline(false);

    await app.requestSync();

    expect(await app.readSessionData("Work")).toBe("rotated");
  });
});

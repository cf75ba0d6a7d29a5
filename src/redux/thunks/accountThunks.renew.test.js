import { DAY_MS, HOUR_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import {
  AUTH_FAILURE,
  buildUsageResult,
  NETWORK_FAILURE,
  NOW,
} from "@test/support/builders";
import {
  delayNextCall,
  failEveryCall,
  failNextCall,
  INJECTED_ERROR,
} from "@test/support/serviceFaults";
import {
  HOME,
  NOTIFICATIONS_ON,
  OTHER_USER_LOGIN,
  SAME_USER_LOGIN,
  startStoreApp,
  WORK,
} from "@test/support/startStoreApp";
import { removeAccount, renewLogin } from "./accountThunks";

const LOW_WORK = { ...WORK, usage: buildUsageResult({ fiveLeft: 20 }) };

const renewWorkLogin = (app, login = SAME_USER_LOGIN) =>
  app.dispatch(renewLogin({ accountId: app.getAccountId("Work"), login }));

describe("signing in again as the same user", () => {
  test("syncs with the new credential", async () => {
    const app = await startStoreApp();

    await renewWorkLogin(app);

    expect(
      app.services.usageSources.claude.getFetchLog().at(-1).sessionData,
    ).toBe("new-session");
  });

  test("clears the expired status, also offline", async () => {
    const app = await startStoreApp({
      accounts: [{ ...WORK, latestUsage: AUTH_FAILURE }],
    });
    await app.services.networkMonitor.setOnline(false);

    await renewWorkLogin(app);

    expect(app.getWidgetAccounts()).toMatchObject([{ status: "ok" }]);
  });

  test("restarts Claude's 30-day estimate", async () => {
    const app = await startStoreApp();
    app.setTime(NOW + 10 * DAY_MS);

    await renewWorkLogin(app);

    expect(app.getAccount("Work").loginExpiresAt).toBe(NOW + 40 * DAY_MS);
  });

  test("keeps the history", async () => {
    const app = await startStoreApp();
    app.setTime(NOW + HOUR_MS);

    await renewWorkLogin(app);

    expect(await app.readSamples("Work")).toMatchObject([
      { fetchedAt: NOW },
      { fetchedAt: NOW + HOUR_MS },
    ]);
  });

  test("keeps the old credential and status when the keychain write fails", async () => {
    const app = await startStoreApp({
      accounts: [{ ...WORK, latestUsage: AUTH_FAILURE }],
    });
    const sessionData = await app.readSessionData("Work");
    failNextCall(app.services.credentialStore, "setCredential");

    await expect(renewWorkLogin(app)).rejects.toBe(INJECTED_ERROR);

    expect(await app.readSessionData("Work")).toBe(sessionData);
    expect(app.getAccount("Work").status).toBe("expired");
  });
});

describe("signing in again as a different user", () => {
  test("clears only that account's snapshots, history and RefillWatch records", async () => {
    const app = await startStoreApp({ accounts: [LOW_WORK, HOME] });
    app.setUsage("Work", NETWORK_FAILURE);

    await renewWorkLogin(app, OTHER_USER_LOGIN);

    const { snapshots, refillWatches } = await app.readStoredState();
    const accountIds = [...snapshots, ...refillWatches].map(
      ({ accountId }) => accountId,
    );
    expect(new Set(accountIds)).toEqual(new Set([app.getAccountId("Home")]));
    expect(await app.readSamples("Work")).toEqual([]);
    expect(await app.readSamples("Home")).toHaveLength(1);
  });

  test("announces no refill of the previous user's limit", async () => {
    const app = await startStoreApp({
      accounts: [LOW_WORK],
      settings: NOTIFICATIONS_ON,
    });
    app.setUsage("Work", buildUsageResult({ fiveLeft: 100 }));

    await renewWorkLogin(app, OTHER_USER_LOGIN);
    app.setTime(NOW + DAY_MS);

    expect(app.services.notifier.getDelivered()).toEqual([]);
  });

  test("starts the history with the new user's values", async () => {
    const app = await startStoreApp();
    app.setUsage("Work", buildUsageResult({ fiveLeft: 55 }));

    await renewWorkLogin(app, OTHER_USER_LOGIN);

    expect(await app.readSamples("Work")).toMatchObject([
      { five_hour: { leftPercent: 55 } },
    ]);
  });

  test("keeps the old credential while the previous user's usage is still stored", async () => {
    const app = await startStoreApp();
    const sessionData = await app.readSessionData("Work");
    failEveryCall(app.services.keyValueStore, "setItem");

    await expect(renewWorkLogin(app, OTHER_USER_LOGIN)).rejects.toBe(
      INJECTED_ERROR,
    );

    expect(await app.readSessionData("Work")).toBe(sessionData);
  });
});

describe("signing in again during another operation", () => {
  test("discards the late result of a slow fetch, and its sessionData", async () => {
    const app = await startStoreApp();
    const finishSync = await app.startSlowSync("Work");
    app.setUsage("Work", buildUsageResult({ fiveLeft: 55 }));
    const resumeWrite = delayNextCall(
      app.services.credentialStore,
      "setCredential",
    );

    const renewal = renewWorkLogin(app);
    const sync = finishSync(
      buildUsageResult({ fiveLeft: 5, sessionData: "late" }),
    );
    await drainMicrotasks();
    resumeWrite();
    await Promise.all([renewal, sync]);

    expect(app.getFiveLeft("Work")).toBe(55);
    expect(await app.readSessionData("Work")).toBe("new-session");
  });

  test("discards a rotated credential that could not be written earlier", async () => {
    const app = await startStoreApp();
    app.setUsage("Work", buildUsageResult({ sessionData: "rotated" }));
    const failingWrite = failEveryCall(
      app.services.credentialStore,
      "setCredential",
    );
    await app.requestSync();
    failingWrite.mockRestore();
    app.setUsage("Work", buildUsageResult());

    await renewWorkLogin(app);

    expect(await app.readSessionData("Work")).toBe("new-session");
  });

  test("leaves no credential when a removal starts before it finishes", async () => {
    const app = await startStoreApp();
    const resumeWrite = delayNextCall(
      app.services.credentialStore,
      "setCredential",
    );
    const renewal = renewWorkLogin(app);

    const removal = app.dispatch(removeAccount(app.getAccountId("Work")));
    await drainMicrotasks();
    resumeWrite();
    await Promise.all([renewal, removal]);

    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });

  test("is refused when a removal started first", async () => {
    const app = await startStoreApp();

    const removal = app.dispatch(removeAccount(app.getAccountId("Work")));
    await expect(renewWorkLogin(app)).rejects.toThrow("Unknown accountId");
    await removal;

    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });
});

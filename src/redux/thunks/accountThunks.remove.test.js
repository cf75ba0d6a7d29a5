import { HOUR_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import { buildUsageResult, NOW } from "@test/support/builders";
import {
  delayNextCall,
  failNextCall,
  INJECTED_ERROR,
} from "@test/support/serviceFaults";
import {
  HOME,
  NOTIFICATIONS_ON,
  startStoreApp,
  WORK,
} from "@test/support/startStoreApp";
import { removeAccount } from "./accountThunks";
import { updateSettings } from "./settingsThunks";

const LOW_WORK = { ...WORK, usage: buildUsageResult({ fiveLeft: 20 }) };

const removeWork = (app) =>
  app.dispatch(removeAccount(app.getAccountId("Work")));

test("deletes every stored record that names the account", async () => {
  const app = await startStoreApp({
    accounts: [LOW_WORK],
    settings: NOTIFICATIONS_ON,
  });
  const accountId = app.getAccountId("Work");
  await app.dispatch(updateSettings({ gaugeDefaultAccountId: accountId }));

  await removeWork(app);

  expect(JSON.stringify(await app.readStoredItems())).not.toContain(accountId);
});

test("leaves only the other account in the keychain and the widgets", async () => {
  const app = await startStoreApp({ accounts: [WORK, HOME] });

  await removeWork(app);

  expect(app.services.credentialStore.listAccountIds()).toEqual([
    app.getAccountId("Home"),
  ]);
  expect(app.getWidgetAccounts()).toMatchObject([
    { name: "Home", fiveLeft: 80 },
  ]);
});

test("cancels the account's scheduled and displayed notifications", async () => {
  const app = await startStoreApp({
    accounts: [LOW_WORK],
    settings: NOTIFICATIONS_ON,
  });
  const { notifier } = app.services;
  app.setTime(NOW + 3 * HOUR_MS);
  expect(await notifier.listNotifications()).toMatchObject([
    { isScheduled: true },
    { isScheduled: true },
    { isScheduled: false },
  ]);

  await removeWork(app);

  expect(await notifier.listNotifications()).toEqual([]);
});

describe("when the keychain delete fails", () => {
  const failRemoval = (app) => {
    failNextCall(app.services.credentialStore, "removeCredential");
    return expect(removeWork(app)).rejects.toBe(INJECTED_ERROR);
  };

  test("the account stays", async () => {
    const app = await startStoreApp();

    await failRemoval(app);

    expect(app.getFiveLeft("Work")).toBe(80);
  });

  test("the removal can be repeated", async () => {
    const app = await startStoreApp();
    await failRemoval(app);

    await removeWork(app);

    expect(app.getState().accounts).toEqual([]);
  });

  test("a fetch in flight still saves its rotated credential", async () => {
    const app = await startStoreApp();
    const finishSync = await app.startSlowSync("Work");
    await failRemoval(app);

    await finishSync(buildUsageResult({ sessionData: "rotated" }));

    expect(await app.readSessionData("Work")).toBe("rotated");
  });
});

describe("during a slow fetch", () => {
  test("the request is aborted", async () => {
    const app = await startStoreApp();
    const fetchUsage = jest.spyOn(
      app.services.usageSources.claude,
      "fetchUsage",
    );
    await app.startSlowSync("Work");

    await removeWork(app);

    const [, , { signal }] = fetchUsage.mock.lastCall;
    expect(signal.aborted).toBe(true);
    expect(app.getState().session.syncingAccountIds).toEqual([]);
  });

  test("the late result is discarded, its sessionData too", async () => {
    const app = await startStoreApp();
    const finishSync = await app.startSlowSync("Work");

    await Promise.all([
      removeWork(app),
      finishSync(buildUsageResult({ sessionData: "late" })),
    ]);

    expect(app.getState().snapshots).toEqual([]);
    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });

  test("a slow write of the rotated credential does not outlive the removal", async () => {
    const app = await startStoreApp();
    app.setUsage("Work", buildUsageResult({ sessionData: "rotated" }));
    const resumeWrite = delayNextCall(
      app.services.credentialStore,
      "setCredential",
    );
    const sync = app.requestSync();
    await drainMicrotasks();

    const removal = removeWork(app);
    await drainMicrotasks();
    resumeWrite();
    await Promise.all([sync, removal]);

    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });
});

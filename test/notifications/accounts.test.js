import { buildTestLogin } from "@dev/standIns/testLogins";
import { removeAccount, renewLogin } from "@redux/thunks/accountThunks";
import { parseClockTime } from "@test/support/domainBuilders";
import {
  LOW_USAGE,
  REFILLED_USAGE,
  RESET_TIME,
  startNotificationApp,
} from "./startNotificationApp";

const listAccountIds = (records) => [
  ...new Set(records.map(({ accountId }) => accountId)),
];

describe("removing one of two accounts", () => {
  let app;

  beforeEach(async () => {
    app = await startNotificationApp({
      usage: LOW_USAGE,
      otherAccounts: [{ provider: "claude", name: "Home", usage: LOW_USAGE }],
    });
  });

  test("cancels its scheduled and displayed notifications only", async () => {
    app.setTime(parseClockTime("15:10"));

    await app.dispatch(removeAccount(app.accountId));

    const notifications = await app.services.notifier.listNotifications();
    expect(listAccountIds(notifications)).toEqual([app.getAccount("Home").id]);
  });

  test.each(["refillWatches", "pendingNotifications"])(
    "deletes its %s only",
    async (sliceName) => {
      await app.dispatch(removeAccount(app.accountId));

      const records = app.store.getState()[sliceName];
      expect(listAccountIds(records)).toEqual([app.getAccount("Home").id]);
    },
  );
});

test("signing in as a different user with a full limit gives no refill", async () => {
  const app = await startNotificationApp({ usage: LOW_USAGE });
  app.services.usageSources.claude.setUsage("Work", REFILLED_USAGE);

  await app.dispatch(
    renewLogin({
      accountId: app.accountId,
      login: buildTestLogin("other-user"),
    }),
  );

  expect(app.listFireTimes("refill")).toEqual([]);
});

test("signing in as the same user keeps the refill, even without a sync", async () => {
  const app = await startNotificationApp({ usage: LOW_USAGE });
  await app.services.networkMonitor.setOnline(false);

  await app.dispatch(
    renewLogin({
      accountId: app.accountId,
      login: buildTestLogin("scenario:Work"),
    }),
  );

  expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
});

test("pressing a notification opens the link to its account", async () => {
  const { accountId, services, store } = await startNotificationApp();

  await services.notifier.pressNotification(accountId);

  expect(store.getState().session.pendingUrl).toBe(
    `leeway://account/${accountId}`,
  );
});

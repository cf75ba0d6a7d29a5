import { HOUR_MS } from "@domain/time";
import { installNativeModuleMocks } from "@test/native/nativeModuleMocks";
import { NOW } from "@test/support/builders";

const CONTENT = { id: "a1:refill", title: "Claude Work", body: "Refilled" };

const setUpNotifier = (platformName) => {
  jest.useFakeTimers({ now: NOW });
  const nativeModule = installNativeModuleMocks(platformName).NotifeeApiModule;
  const notifier = require("./notifier").createNotifier({
    clock: { getTime: () => NOW },
  });
  return { nativeModule, notifier };
};

const buildListItem = (id, accountId) => ({
  notification: { id, data: { accountId } },
});

describe.each(["ios", "android"])("on %s", (platformName) => {
  test("schedules the content for its account at fireAt", async () => {
    const { nativeModule, notifier } = setUpNotifier(platformName);

    await notifier.schedule("refill", "a1", NOW + 5000, CONTENT);

    expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
      [{ ...CONTENT, data: { accountId: "a1" } }, { timestamp: NOW + 5000 }],
    ]);
  });

  test.each([4999, -HOUR_MS])(
    "displays a notification that is due in %i ms at once",
    async (delayMs) => {
      const { nativeModule, notifier } = setUpNotifier(platformName);

      await notifier.schedule("refill", "a1", NOW + delayMs, CONTENT);

      expect(nativeModule.displayNotification.mock.calls).toMatchObject([
        [CONTENT],
      ]);
    },
  );
});

test("fireNow cancels the scheduled notification with the same id", async () => {
  const { nativeModule, notifier } = setUpNotifier("ios");

  await notifier.fireNow("refill", "a1", CONTENT);

  expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith(
    CONTENT.id,
  );
});

test("cancelling by id keeps a displayed notification", async () => {
  const { nativeModule, notifier } = setUpNotifier("ios");

  await notifier.cancel("a1", { id: "n1" });

  expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith("n1");
  expect(nativeModule.cancelNotification).not.toHaveBeenCalled();
});

test("cancelling an account removes its scheduled and displayed notifications only", async () => {
  const { nativeModule, notifier } = setUpNotifier("ios");
  nativeModule.getTriggerNotifications.mockResolvedValue([
    buildListItem("n1", "a1"),
    buildListItem("n2", "a2"),
  ]);
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    buildListItem("n3", "a1"),
  ]);

  await notifier.cancel("a1");

  expect(nativeModule.cancelNotification.mock.calls).toEqual([["n1"], ["n3"]]);
});

test("lists scheduled and displayed notifications that belong to an account", async () => {
  const { nativeModule, notifier } = setUpNotifier("android");
  nativeModule.getTriggerNotifications.mockResolvedValue([
    buildListItem("n1", "a1"),
  ]);
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    buildListItem("n2", "a2"),
    { notification: { id: "group_summary" } },
  ]);

  expect(await notifier.listNotifications()).toEqual([
    { id: "n1", accountId: "a1", isScheduled: true },
    { id: "n2", accountId: "a2", isScheduled: false },
  ]);
});

test("Android uses an inexact alarm, which needs no permission", async () => {
  const { nativeModule, notifier } = setUpNotifier("android");
  const { AlarmType } = require("@notifee/react-native");

  await notifier.schedule("refill", "a1", NOW + HOUR_MS, CONTENT);

  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test.each([
  ["refill", "refill"],
  ["low_quota", "low_quota"],
  ["login_warn5", "login"],
  ["login_warn1", "login"],
  ["expired", "login"],
])(
  "Android posts %s to the channel %s, which it creates",
  async (kind, channelId) => {
    const { nativeModule, notifier } = setUpNotifier("android");

    await notifier.fireNow(kind, "a1", CONTENT);

    expect(nativeModule.createChannel.mock.lastCall[0].id).toBe(channelId);
    expect(
      nativeModule.displayNotification.mock.lastCall[0].android.channelId,
    ).toBe(channelId);
  },
);

test("an Android notification has the app's icon and opens the app", async () => {
  const { nativeModule, notifier } = setUpNotifier("android");

  await notifier.fireNow("refill", "a1", CONTENT);

  expect(
    nativeModule.displayNotification.mock.lastCall[0].android,
  ).toMatchObject({
    smallIcon: "ic_notification",
    pressAction: { launchActivity: "default" },
  });
});

test.each([
  ["android", "R&amp;D &lt;b>"],
  ["ios", "R&D <b>"],
])(
  "%s receives markup in an account name as %s",
  async (platformName, expected) => {
    const { nativeModule, notifier } = setUpNotifier(platformName);

    await notifier.fireNow("refill", "a1", {
      id: "n1",
      title: "R&D <b>",
      body: "R&D <b>",
    });

    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      title: expected,
      body: expected,
    });
  },
);

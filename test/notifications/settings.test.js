import { selectIsPermissionDenied } from "@redux/selectors";
import { enableNotifications } from "@redux/thunks/settingsThunks";
import { parseClockTime } from "@test/support/domainBuilders";
import {
  LOW_USAGE,
  REFILLED_USAGE,
  RESET_TIME,
  startNotificationApp,
} from "./startNotificationApp";

const listScheduledKinds = ({ services }) =>
  services.notifier.getScheduled().map(({ kind }) => kind);

const changeSystemPermission = async ({ services }, permission) => {
  await services.appLifecycle.setForeground(false);
  services.notifier.setPermission(permission);
  await services.appLifecycle.setForeground(true);
};

test.each([
  ["refillNotify", ["login_warn5", "login_warn1"]],
  ["loginNotify", ["refill"]],
])(
  "turning %s off leaves only %j scheduled",
  async (settingName, expectedKinds) => {
    const app = await startNotificationApp({ usage: LOW_USAGE });

    await app.updateSettings({ [settingName]: false });

    expect(listScheduledKinds(app)).toEqual(expectedKinds);
  },
);

describe("with an armed watch and all toggles off", () => {
  let app;

  beforeEach(async () => {
    app = await startNotificationApp({
      usage: LOW_USAGE,
      settings: { refillNotify: false, loginNotify: false },
    });
    app.services.notifier.setPermission("undetermined");
  });

  test("a sync does not request the permission", async () => {
    await app.requestSync();

    expect(await app.services.notifier.getPermission()).toBe("undetermined");
  });

  test("the first toggle-on requests the permission", async () => {
    await app.dispatch(enableNotifications(["refillNotify"]));

    expect(await app.services.notifier.getPermission()).toBe("granted");
  });

  test.each([
    ["refillNotify", ["refill"]],
    ["loginNotify", ["login_warn5", "login_warn1"]],
  ])(
    "turning %s on schedules %j without a sync",
    async (settingName, expectedKinds) => {
      await app.dispatch(enableNotifications([settingName]));

      expect(listScheduledKinds(app)).toEqual(expectedKinds);
    },
  );

  test("turning refillNotify on after the reset sends no late refill", async () => {
    app.setTime(parseClockTime("15:05"));

    await app.dispatch(enableNotifications(["refillNotify"]));
    await app.syncAtTime(parseClockTime("15:10"), REFILLED_USAGE);

    expect(app.listFireTimes("refill")).toEqual([]);
  });

  test("a denied permission request schedules nothing", async () => {
    app.services.notifier.setPermissionAnswer("denied");

    await app.dispatch(enableNotifications(["refillNotify", "loginNotify"]));

    expect(listScheduledKinds(app)).toEqual([]);
  });
});

test("a permission revoked in system settings is detected on return", async () => {
  const app = await startNotificationApp();

  await changeSystemPermission(app, "denied");

  expect(selectIsPermissionDenied(app.store.getState())).toBe(true);
});

test("a permission restored in system settings schedules the refill again", async () => {
  const app = await startNotificationApp({ usage: LOW_USAGE });
  await changeSystemPermission(app, "denied");

  await changeSystemPermission(app, "granted");

  expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
});

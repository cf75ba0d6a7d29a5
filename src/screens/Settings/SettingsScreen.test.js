import { screen } from "@testing-library/react-native";
import { buildScenarioAccount } from "@test/support/builders";
import { launchApp, relaunchApp } from "@test/support/launchApp";
import { queryButton } from "@test/support/screenQueries";
import { startTestApp } from "@test/support/startTestApp";
import { setNotificationPermission } from "@test/support/systemEvents";
import {
  openAccount,
  openTab,
  pressButton,
  pressControl,
} from "@test/support/userActions";
import { version } from "../../../app.json";

const getSwitch = (name) => screen.getByRole("switch", { name });

const openSettings = async (scenario) => {
  const app = await launchApp(scenario);
  await openTab("Settings");
  return app;
};

describe("the notification switches", () => {
  test("all start off", async () => {
    await openSettings();

    expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(4);
  });

  describe.each([
    ["Refills", "refillNotify"],
    ["Running low", "lowQuotaNotify"],
    ["Login warnings", "loginNotify"],
    ["Hold midnight–7 AM", "quietHold"],
  ])("%s", (title, settingName) => {
    test.each([true, false])(`sets ${settingName} to %p`, async (isOn) => {
      const { store } = await openSettings({
        settings: { [settingName]: !isOn },
      });

      await pressControl("switch", title);

      expect(
        screen.getByRole("switch", { name: title, checked: isOn }),
      ).toBeOnTheScreen();
      expect(store.getState().settings[settingName]).toBe(isOn);
    });
  });

  test("have a footnote about the last sync", async () => {
    await openSettings();

    expect(screen.getByText(/depend on the last sync/)).toBeOnTheScreen();
  });
});

describe("the notification permission", () => {
  const openBeforePrompt = async (permissionAnswer) => {
    const app = await startTestApp();
    const { notifier } = app.services;
    notifier.setPermission("undetermined");
    notifier.setPermissionAnswer(permissionAnswer);
    jest.spyOn(notifier, "requestPermission");
    await relaunchApp(app);
    await openTab("Settings");
    return app;
  };

  const denyPermission = async () => {
    const app = await openBeforePrompt("denied");
    await pressControl("switch", "Refills");
    return app;
  };

  test("is requested on the first toggle-on, not at launch", async () => {
    const { services } = await openBeforePrompt("granted");
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();

    await pressControl("switch", "Refills");

    expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
    expect(getSwitch("Refills")).toBeChecked();
  });

  test("shows Off in system settings after a denial", async () => {
    await denyPermission();

    expect(getSwitch("Refills")).not.toBeChecked();
    expect(getSwitch("Refills")).toHaveTextContent(/Off in system settings/);
  });

  test("links to system settings after a denial", async () => {
    const { services } = await denyPermission();

    await pressButton("Open system settings");

    expect(services.systemSettings.getOpenSettingsCount()).toBe(1);
  });

  test("turns on the requested switch once it is granted in system settings", async () => {
    const app = await denyPermission();

    await setNotificationPermission(app, "granted");

    expect(screen.getByRole("switch", { checked: true })).toHaveTextContent(
      /Refills/,
    );
  });

  test("shows Off in system settings on return after it was revoked", async () => {
    const app = await openSettings({ settings: { refillNotify: true } });

    await setNotificationPermission(app, "denied");

    expect(getSwitch("Refills")).not.toBeChecked();
    expect(getSwitch("Refills")).toHaveTextContent(/Off in system settings/);
  });
});

describe("the gauge account", () => {
  const chooseHomeAccount = async () => {
    const app = await openSettings({
      accounts: [
        buildScenarioAccount("claude", "Work"),
        buildScenarioAccount("gemini", "Home"),
      ],
    });
    await pressButton("Gauge account");
    await pressControl("radio", "Home");
    return app;
  };

  const getPublishedId = ({ services }) =>
    services.widgetBridge.getSnapshot().gaugeDefaultAccountId;

  test("is published to the widgets", async () => {
    const app = await chooseHomeAccount();

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /Home/,
    );
    expect(getPublishedId(app)).toBe(app.getAccount("Home").id);
  });

  test("is named in Settings", async () => {
    await chooseHomeAccount();

    await pressButton("Back");

    expect(queryButton("Gauge account")).toHaveTextContent(/Home/);
  });

  test("can be set back to Automatic", async () => {
    const app = await chooseHomeAccount();

    await pressControl("radio", "Automatic");

    expect(getPublishedId(app)).toBeNull();
  });

  test("is Automatic after that account is removed", async () => {
    await chooseHomeAccount();
    await pressButton("Back");
    await openTab("Overview");
    await openAccount("Gemini Home");
    await pressButton("Remove account");
    await pressButton("Remove");

    await openTab("Settings");
    await pressButton("Gauge account");

    expect(screen.getByRole("radio", { name: "Automatic" })).toBeChecked();
  });
});

describe("About", () => {
  test("shows the version", async () => {
    await openSettings();

    expect(screen.getByText(`Leeway ${version}`)).toBeOnTheScreen();
  });

  test.each([
    [
      "Privacy",
      [
        /No server/,
        /never asks for a password.*keychain/,
        /never sends a message/,
        /No ads, analytics or tracking/,
      ],
    ],
    [
      "Unofficial integrations",
      [
        /is not affiliated/,
        /change on their side can break it/,
        /terms may restrict/,
      ],
    ],
  ])("has the %s statement", async (title, expectedTexts) => {
    await openSettings();

    await pressButton(title);

    expectedTexts.forEach((text) =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
  });
});

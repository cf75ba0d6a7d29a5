import { screen } from "@testing-library/react-native";
import { buildScenarioAccount, buildUsageResult } from "@test/support/builders";
import {
  createAndroidServices,
  launchAccountDetail,
  launchApp,
  pressSystemBack,
} from "@test/support/launchApp";
import {
  getTextField,
  listCardTitles,
  queryButton,
  queryHeading,
} from "@test/support/screenQueries";
import {
  createPendingResult,
  runInBackground,
} from "@test/support/systemEvents";
import {
  enterText,
  openAccount,
  pressButton,
  pressControl,
  pullToRefresh,
  sendEvent,
} from "@test/support/userActions";

const launchWithTwoAccounts = async () => {
  const app = await launchApp({
    accounts: [
      buildScenarioAccount("claude", "Home"),
      buildScenarioAccount("claude", "Work"),
    ],
  });
  await openAccount("Claude Work");
  return app;
};

describe("syncing", () => {
  test.each([
    ["Sync now", () => pressButton("Sync now")],
    ["pull to refresh", pullToRefresh],
  ])("with %s requests only this account", async (_description, startSync) => {
    const { services } = await launchWithTwoAccounts();
    const fetchUsage = jest.spyOn(services.usageSources.claude, "fetchUsage");

    await startSync();

    expect(fetchUsage.mock.calls.map(([{ name }]) => name)).toEqual(["Work"]);
  });

  test("is shown until the result arrives", async () => {
    const { services } = await launchAccountDetail();
    const pendingUsage = createPendingResult();
    services.usageSources.claude.setUsage("Work", pendingUsage.promise);

    await pressButton("Sync now");
    expect(queryButton("Syncing…")).toBeOnTheScreen();

    await pendingUsage.resolve(buildUsageResult({ fiveLeft: 30 }));
    expect(queryButton("Sync now")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^5-hour limit: 30% left/)).toBeOnTheScreen();
  });
});

test("the star moves the account to the top of the Overview", async () => {
  await launchWithTwoAccounts();

  await pressButton("Add to favorites");
  await pressButton("Back");

  expect(listCardTitles()).toEqual(["Claude Work", "Claude Home"]);
});

describe("Rename", () => {
  const submitName = async (name) => {
    await pressButton("Rename");
    await enterText("Name", name);
    await pressButton("Save");
  };

  test.each([
    ["  Studio ", "Studio"],
    ["WORK", "WORK"],
  ])("saves %p as %p", async (name, expectedName) => {
    await launchWithTwoAccounts();

    await submitName(name);

    expect(queryHeading(expectedName)).toBeOnTheScreen();
  });

  test("refuses the name of another account", async () => {
    const app = await launchWithTwoAccounts();

    await submitName("home");

    expect(screen.getByRole("alert")).toHaveTextContent(/already have.*“Home”/);
    expect(app.getAccount("Work")).toBeDefined();
  });

  test("saves with the keyboard's return key", async () => {
    await launchAccountDetail();
    await pressButton("Rename");
    await enterText("Name", "Studio");

    await sendEvent(getTextField("Name"), "submitEditing");

    expect(queryHeading("Studio")).toBeOnTheScreen();
  });

  test("closes on system back, before the screen does", async () => {
    await launchAccountDetail();
    await pressButton("Rename");

    await pressSystemBack();
    expect(queryHeading("Work")).toBeOnTheScreen();

    await pressSystemBack();
    expect(queryHeading("Usage left")).toBeOnTheScreen();
  });

  test("closes on VoiceOver's escape gesture", async () => {
    await launchAccountDetail();
    await pressButton("Rename");

    await sendEvent(getTextField("Name"), "accessibilityEscape");

    expect(queryHeading("Work")).toBeOnTheScreen();
  });
});

describe("Remove account", () => {
  const removeWithLockedKeychain = async () => {
    const app = await launchAccountDetail();
    app.services.credentialStore.setLocked(true);
    await pressButton("Remove account");
    await pressButton("Remove");
    return app;
  };

  test("keeps the account when the confirmation is cancelled", async () => {
    const { services } = await launchAccountDetail();
    await pressButton("Remove account");

    await pressButton("Cancel");

    expect(queryHeading("Work")).toBeOnTheScreen();
    expect(services.credentialStore.listAccountIds()).toHaveLength(1);
  });

  test("says how to end a Gemini login at Google", async () => {
    await launchApp({ accounts: [buildScenarioAccount("gemini", "Home")] });
    await openAccount("Gemini Home");

    await pressButton("Remove account");

    expect(screen.getByText(/Google Account.*Your devices/)).toBeOnTheScreen();
  });

  test("keeps the account, with an error, when the keychain delete fails", async () => {
    const app = await removeWithLockedKeychain();

    expect(screen.getByRole("alert")).toHaveTextContent(
      /account is still here/,
    );
    expect(app.getAccount("Work")).toBeDefined();
  });

  test("can be repeated after a failure", async () => {
    const { services } = await removeWithLockedKeychain();
    services.credentialStore.setLocked(false);

    await pressButton("Remove");

    expect(queryHeading("No accounts connected")).toBeOnTheScreen();
  });
});

describe("the Live Activity switch", () => {
  const SWITCH_NAME = "Lock Screen countdown";
  const querySwitch = () => screen.queryByRole("switch", { name: SWITCH_NAME });
  const pressSwitch = () => pressControl("switch", SWITCH_NAME);
  const listCountdownIds = async ({ services }) =>
    (await services.liveActivities.getStatus()).accountIds;

  test("starts the account's countdown", async () => {
    const app = await launchAccountDetail();

    await pressSwitch();

    expect(querySwitch()).toBeChecked();
    expect(await listCountdownIds(app)).toEqual([app.getAccount("Work").id]);
  });

  test("stops a running countdown", async () => {
    const app = await launchAccountDetail();
    await pressSwitch();

    await pressSwitch();

    expect(await listCountdownIds(app)).toEqual([]);
  });

  test("is off after the user dismissed the activity outside the app", async () => {
    const app = await launchAccountDetail();
    await pressSwitch();

    await runInBackground(app, () =>
      app.services.liveActivities.stopCountdown(app.getAccount("Work").id),
    );

    expect(querySwitch()).not.toBeChecked();
  });

  test("stays off, with an error, when the system refuses", async () => {
    const { services } = await launchAccountDetail();
    jest
      .spyOn(services.liveActivities, "startCountdown")
      .mockRejectedValue(new Error("Activity request denied"));

    await pressSwitch();

    expect(querySwitch()).not.toBeChecked();
    expect(querySwitch()).toHaveTextContent(/Couldn't/);
  });

  test("is absent without a 5-hour reset", async () => {
    await launchAccountDetail({ fiveLeft: 100, fiveResetsAt: null });

    expect(querySwitch()).not.toBeOnTheScreen();
  });

  test("is absent on Android", async () => {
    await launchApp(
      { accounts: [buildScenarioAccount("claude", "Work")] },
      createAndroidServices(),
    );

    await openAccount("Claude Work");

    expect(querySwitch()).not.toBeOnTheScreen();
  });
});

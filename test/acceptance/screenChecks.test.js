import { screen, within } from "@testing-library/react-native";
import { buildScenario } from "@dev/scenarios/buildScenario";
import {
  AUTH_FAILURE,
  buildScenarioAccount,
  buildUsageResult,
  NOW,
} from "@test/support/builders";
import { launchApp, launchWithAccount } from "@test/support/launchApp";
import { advanceTimers } from "@test/support/renderApp";
import {
  getBanner,
  getCard,
  getRefreshControl,
  listCardTitles,
  queryButton,
  queryHeading,
} from "@test/support/screenQueries";
import { startTestApp } from "@test/support/startTestApp";
import { createPendingResult, setOnline } from "@test/support/systemEvents";
import {
  openAccount,
  pressButton,
  pullToRefresh,
  startLogin,
} from "@test/support/userActions";

const launchAcceptanceScenario = () =>
  launchApp(buildScenario("acceptance", NOW));

test("acceptance check 1: a fresh install shows the empty state and Add account", async () => {
  await launchApp();

  expect(queryHeading("No accounts connected")).toBeOnTheScreen();
  expect(queryButton("Add account")).toBeEnabled();
});

test("acceptance check 2: a completed Claude login adds a synced card", async () => {
  const app = await launchApp();
  app.services.usageSources.claude.setUsage(
    "Work",
    buildUsageResult({ fiveLeft: 40, weekLeft: 60 }),
  );

  await startLogin("Claude", "Work");
  await pressButton("Sign in as test user");
  await pressButton("Back");

  expect(within(getCard("Claude Work")).getByText("40%")).toBeOnTheScreen();
  expect(within(getCard("Claude Work")).getByText("60%")).toBeOnTheScreen();
  expect(app.getAccount("Work").lastSyncAt).toBe(NOW);
});

test("acceptance check 3: a provider with three accounts is disabled with a 3 of 3 note", async () => {
  await launchApp({
    accounts: ["One", "Two", "Three"].map((name) =>
      buildScenarioAccount("chatgpt", name),
    ),
  });

  await pressButton("Add account");

  const option = screen.getByRole("radio", { name: "ChatGPT" });
  expect(option).toBeDisabled();
  expect(option).toHaveTextContent(/3 of 3/);
  expect(screen.getByRole("radio", { name: "Claude" })).toBeEnabled();
});

test("acceptance check 4: a duplicate name shows an error and saves nothing", async () => {
  const app = await launchApp({
    accounts: [buildScenarioAccount("gemini", "Home")],
  });

  await startLogin("Gemini", "Home");

  expect(screen.getByRole("alert")).toHaveTextContent(
    /already have a Gemini account named “Home”/,
  );
  expect(queryHeading("Sign in to Gemini")).not.toBeOnTheScreen();
  expect(app.store.getState().accounts).toHaveLength(1);
  expect(app.services.credentialStore.listAccountIds()).toHaveLength(1);
});

test("acceptance check 5: the widget snapshot recommends ChatGPT for 40, 80 and null", async () => {
  const app = await launchAcceptanceScenario();

  expect(app.services.widgetBridge.getSnapshot().recommendation).toMatchObject({
    kind: "available",
    accountId: app.getAccount("Personal").id,
  });
});

test("acceptance check 5: the banner recommends ChatGPT for 40, 80 and null", async () => {
  await launchAcceptanceScenario();

  expect(getBanner()).toHaveTextContent(/Most room now.*ChatGPT.*80%/);
});

describe("after an auth failure", () => {
  const expireClaudeLogin = async () => {
    const app = await launchAcceptanceScenario();
    app.services.usageSources.claude.setUsage("Work", AUTH_FAILURE);
    await pullToRefresh();
    return app;
  };

  test("acceptance check 8: the status is expired and the card shows Sign in again", async () => {
    const app = await expireClaudeLogin();

    expect(app.getAccount("Work").status).toBe("expired");
    expect(getCard("Claude Work")).toHaveTextContent(/Login expired/);
    expect(queryButton("Sign in again")).toBeOnTheScreen();
  });

  test("acceptance check 8: a notification appears immediately", async () => {
    const app = await expireClaudeLogin();

    expect(app.services.notifier.getDelivered()).toMatchObject([
      { kind: "expired", accountId: app.getAccount("Work").id, fireAt: NOW },
    ]);
  });
});

test("acceptance check 10: offline, pull to refresh keeps the cached values, labelled Offline", async () => {
  const app = await launchWithAccount({ fiveLeft: 40 });
  const fetchUsage = jest.spyOn(app.services.usageSources.claude, "fetchUsage");
  await setOnline(app, false);

  await pullToRefresh();

  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(getCard("Claude Work")).toHaveTextContent(/40%/);
  expect(getRefreshControl().props.refreshing).toBe(false);
  expect(fetchUsage).not.toHaveBeenCalled();
});

describe("after a confirmed removal", () => {
  const removeClaudeAccount = async () => {
    const app = await launchAcceptanceScenario();
    await openAccount("Claude Work");
    await pressButton("Remove account");
    await pressButton("Remove");
    return app;
  };

  test("acceptance check 11: the account is gone from the Overview", async () => {
    await removeClaudeAccount();

    expect(listCardTitles()).toEqual(["ChatGPT Personal", "Gemini Home"]);
  });

  test("acceptance check 11: the account is gone from the widgets", async () => {
    const app = await removeClaudeAccount();

    const { accounts, resets } = app.services.widgetBridge.getSnapshot();
    const accountId = app.getAccount("Personal").id;
    expect(accounts).toMatchObject([{ name: "Personal" }, { name: "Home" }]);
    expect(resets).toMatchObject([{ accountId }, { accountId }]);
  });

  test("acceptance check 11: only its keychain entry is deleted", async () => {
    const app = await removeClaudeAccount();

    expect(app.services.credentialStore.listAccountIds()).toEqual([
      app.getAccount("Personal").id,
      app.getAccount("Home").id,
    ]);
  });
});

describe("the Lock Screen sync button, with no screen mounted", () => {
  const startWithChangedUsage = async () => {
    const app = await startTestApp({
      accounts: [buildScenarioAccount("claude", "Work", { fiveLeft: 50 })],
    });
    await app.services.appLifecycle.setForeground(false);
    await app.restartApp();
    app.services.usageSources.claude.setUsage(
      "Work",
      buildUsageResult({ fiveLeft: 30 }),
    );
    return app;
  };

  test("acceptance check 12: the widget changes from 50% to 30%", async () => {
    const app = await startWithChangedUsage();
    const getWidgetValue = () =>
      app.services.widgetBridge.getSnapshot().accounts[0].fiveLeft;
    expect(getWidgetValue()).toBe(50);

    await app.requestSync();

    expect(getWidgetValue()).toBe(30);
  });

  test("acceptance check 12: the request completes only after the snapshot is written", async () => {
    const app = await startWithChangedUsage();
    const pendingWrite = createPendingResult();
    const publishSnapshot = jest
      .spyOn(app.services.widgetBridge, "publishSnapshot")
      .mockReturnValue(pendingWrite.promise);
    const onCompleted = jest.fn();

    app.requestSync().then(onCompleted);
    await advanceTimers();
    expect(publishSnapshot.mock.lastCall[0].accounts[0].fiveLeft).toBe(30);
    expect(onCompleted).not.toHaveBeenCalled();

    await pendingWrite.resolve();
    expect(onCompleted).toHaveBeenCalledWith(true);
  });
});

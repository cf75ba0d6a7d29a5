import { screen } from "@testing-library/react-native";
import { buildScenarioAccount } from "@test/support/builders";
import { launchApp, relaunchApp } from "@test/support/launchApp";
import { renderApp } from "@test/support/renderApp";
import { queryHeading } from "@test/support/screenQueries";
import { startTestApp } from "@test/support/startTestApp";
import { runSystemEvent } from "@test/support/systemEvents";
import {
  openAccount,
  openTab,
  pressButton,
  startLogin,
} from "@test/support/userActions";

const SCENARIO = {
  accounts: [
    buildScenarioAccount("claude", "Work"),
    buildScenarioAccount("claude", "Studio", {}, { favorite: true }),
    buildScenarioAccount("chatgpt", "Personal"),
  ],
};

const openUrl = ({ services }, url) =>
  runSystemEvent(() => services.deepLinks.openUrl(url));

describe.each([
  {
    source: "a widget link",
    sendAtLaunch: ({ deepLinks }, accountId) =>
      deepLinks.setInitialUrl(`leeway://account/${accountId}`),
    sendWhileMounted: ({ deepLinks }, accountId) =>
      deepLinks.openUrl(`leeway://account/${accountId}`),
  },
  {
    source: "a notification press",
    sendAtLaunch: ({ notifier }, accountId) =>
      notifier.pressNotification(accountId),
    sendWhileMounted: ({ notifier }, accountId) =>
      notifier.pressNotification(accountId),
  },
])("$source", ({ sendAtLaunch, sendWhileMounted }) => {
  const openPersonalAccount = (app) =>
    runSystemEvent(() =>
      sendWhileMounted(app.services, app.getAccount("Personal").id),
    );

  test("opens its account from a cold start", async () => {
    const app = await startTestApp(SCENARIO);
    app.stopApp();
    await sendAtLaunch(app.services, app.getAccount("Personal").id);

    await relaunchApp(app);

    expect(queryHeading("Personal")).toBeOnTheScreen();
  });

  test("opens its account after a background launch", async () => {
    const app = await startTestApp(SCENARIO);
    await app.services.appLifecycle.setForeground(false);
    await app.restartApp();
    await app.services.syncRequestEmitter.requestSync("background");

    await sendAtLaunch(app.services, app.getAccount("Personal").id);
    await app.services.appLifecycle.setForeground(true);
    await renderApp(app);

    expect(queryHeading("Personal")).toBeOnTheScreen();
  });

  test.each([
    { origin: "the Overview", openOrigin: () => openTab("Overview") },
    { origin: "Settings", openOrigin: () => openTab("Settings") },
    { origin: "another account", openOrigin: () => openAccount("Claude Work") },
    {
      origin: "the same account",
      openOrigin: () => openAccount("ChatGPT Personal"),
    },
    {
      origin: "another account's sheet",
      openOrigin: async () => {
        await openAccount("Claude Work");
        await pressButton("Remove account");
      },
    },
    {
      origin: "the same account's sheet",
      openOrigin: async () => {
        await openAccount("ChatGPT Personal");
        await pressButton("Rename");
      },
    },
    { origin: "a login", openOrigin: () => startLogin("Gemini", "Home") },
    {
      origin: "a login's sheet",
      openOrigin: async () => {
        await startLogin("Gemini", "Home");
        await pressButton("Help");
      },
    },
  ])(
    "opens its account from $origin, with the Overview behind it",
    async ({ openOrigin }) => {
      const app = await launchApp(SCENARIO);
      await openOrigin();

      await openPersonalAccount(app);
      expect(queryHeading("Personal")).toBeOnTheScreen();

      await pressButton("Back");
      expect(queryHeading("Usage left")).toBeOnTheScreen();
    },
  );

  test("opens the same account a second time", async () => {
    const app = await launchApp(SCENARIO);
    await openPersonalAccount(app);
    await pressButton("Back");

    await openPersonalAccount(app);

    expect(queryHeading("Personal")).toBeOnTheScreen();
  });

  test("opens the Overview for a removed account", async () => {
    const app = await launchApp(SCENARIO);
    await openAccount("Claude Work");

    await runSystemEvent(() =>
      sendWhileMounted(app.services, "removed-account-id"),
    );

    expect(queryHeading("Usage left")).toBeOnTheScreen();
  });
});

test.each([
  ["leeway://provider/claude", "Studio"],
  ["leeway://resets", "Resets"],
  ["leeway://overview", "Usage left"],
  ["leeway://account/%", "Usage left"],
])(
  "%s opens the screen titled %s from a warm start",
  async (url, expectedTitle) => {
    const app = await launchApp(SCENARIO);
    await openTab("Settings");

    await openUrl(app, url);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  },
);

test("a Resets link opens that tab from a cold start", async () => {
  const app = await startTestApp(SCENARIO);
  app.services.deepLinks.setInitialUrl("leeway://resets");

  await relaunchApp(app);

  expect(
    screen.getByRole("button", { name: "Resets, tab, 2 of 4" }),
  ).toBeSelected();
});

test("a Resets link works again after the user has changed tabs", async () => {
  const app = await launchApp(SCENARIO);
  await openUrl(app, "leeway://resets");
  await openTab("Settings");

  await openUrl(app, "leeway://resets");

  expect(
    screen.getByRole("button", { name: "Resets, tab, 2 of 4" }),
  ).toBeSelected();
});

test("a link to a provider without accounts selects it on Add account", async () => {
  const app = await launchApp(SCENARIO);

  await openUrl(app, "leeway://provider/gemini");

  expect(screen.getByRole("radio", { name: "Gemini" })).toBeChecked();
});

test("a provider link changes the selection of an open Add account", async () => {
  const app = await launchApp();
  await openUrl(app, "leeway://provider/gemini");

  await openUrl(app, "leeway://provider/claude");

  expect(screen.getByRole("radio", { name: "Claude" })).toBeChecked();
});

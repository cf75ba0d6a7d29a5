import { screen, within } from "@testing-library/react-native";
import { buildScenario } from "@dev/scenarios/buildScenario";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/time";
import {
  AUTH_FAILURE,
  buildScenarioAccount,
  buildUsageResult,
  NETWORK_FAILURE,
  NO_LIMITS_FAILURE,
  NOW,
} from "@test/support/builders";
import { launchApp, launchWithAccount } from "@test/support/launchApp";
import { advanceTimers } from "@test/support/renderApp";
import {
  getCard,
  listCardTitles,
  queryButton,
  queryHeading,
} from "@test/support/screenQueries";
import { createPendingResult, setOnline } from "@test/support/systemEvents";
import {
  openAccount,
  pressButton,
  pullToRefresh,
  runAccessibilityAction,
} from "@test/support/userActions";

const startSlowSync = async () => {
  const app = await launchWithAccount({ fiveLeft: 40 });
  const pendingUsage = createPendingResult();
  app.services.usageSources.claude.setUsage("Work", pendingUsage.promise);
  await pressButton("Sync all accounts");
  return pendingUsage;
};

describe("the list", () => {
  test("puts favorites first, then orders by provider", async () => {
    await launchApp({
      accounts: [
        buildScenarioAccount("gemini", "Study"),
        buildScenarioAccount("chatgpt", "Team"),
        buildScenarioAccount("gemini", "Home", {}, { favorite: true }),
        buildScenarioAccount("claude", "Work"),
        buildScenarioAccount("claude", "Studio"),
      ],
    });

    expect(listCardTitles()).toEqual([
      "Gemini Home",
      "Claude Work",
      "Claude Studio",
      "ChatGPT Team",
      "Gemini Study",
    ]);
  });

  test("shows a card for each of nine accounts", async () => {
    await launchApp(buildScenario("max_accounts", NOW));

    expect(listCardTitles()).toHaveLength(9);
  });

  test("removes the Offline label after a reconnect", async () => {
    const app = await launchWithAccount();
    await setOnline(app, false);
    expect(screen.getByText("Offline")).toBeOnTheScreen();

    await setOnline(app, true);

    expect(screen.queryByText("Offline")).not.toBeOnTheScreen();
  });
});

describe("a card", () => {
  test.each([
    {
      state: "current values",
      usageOptions: { fiveLeft: 28, weekLeft: 71 },
      expectedTexts: ["28%", "5-hour", "2h", "71%", "4d", "just now"],
    },
    {
      state: "stale values",
      scenarioFields: { syncAgeMs: 7 * HOUR_MS },
      expectedTexts: ["Stale · 7h"],
    },
    {
      state: "the last values after a failed sync",
      usageOptions: { fiveLeft: 28 },
      scenarioFields: {
        syncAgeMs: 41 * MINUTE_MS,
        latestUsage: NETWORK_FAILURE,
      },
      expectedTexts: ["28%", "Couldn't update", "41m ago"],
    },
    {
      state: "an expired login",
      scenarioFields: { syncAgeMs: HOUR_MS, latestUsage: AUTH_FAILURE },
      expectedTexts: ["Login expired", "Last synced 1h ago"],
    },
    {
      state: "a weekly-only plan",
      usageOptions: { fiveLeft: null, weekLeft: 90 },
      expectedTexts: ["90%", "Week", /No 5-hour limit/],
    },
    {
      state: "an exhausted week",
      usageOptions: { weekLeft: 0 },
      expectedTexts: ["0%", /Week used up/],
    },
    {
      state: "a refill since the last sync",
      usageOptions: { fiveLeft: 4, fiveResetsAt: NOW - MINUTE_MS },
      scenarioFields: { syncAgeMs: HOUR_MS },
      expectedTexts: ["100%", "Refilled since the last sync"],
    },
    {
      state: "an idle window",
      usageOptions: { fiveLeft: 100, fiveResetsAt: null },
      expectedTexts: ["100%", "Starts with your next message"],
    },
    {
      state: "a forecast note",
      usageOptions: { weekLeft: 40 },
      expectedTexts: ["May run out Sun"],
    },
  ])(
    "shows $state",
    async ({ usageOptions, scenarioFields, expectedTexts }) => {
      await launchWithAccount(usageOptions, scenarioFields);

      const card = within(getCard("Claude Work"));
      expectedTexts.forEach((text) =>
        expect(card.getByText(text)).toBeOnTheScreen(),
      );
    },
  );

  test("shows dashes for a plan without limits", async () => {
    await launchWithAccount({}, { usage: NO_LIMITS_FAILURE });

    const card = within(getCard("Claude Work"));
    expect(card.getByText("Unavailable")).toBeOnTheScreen();
    expect(card.getAllByText("—")).toHaveLength(2);
  });

  test("marks even pace on the weekly bar", async () => {
    await launchWithAccount({ weekResetsAt: NOW + 3.5 * DAY_MS });

    expect(screen.getByTestId("even-pace-tick")).toHaveStyle({ left: "50%" });
  });

  test("opens Account detail", async () => {
    await launchWithAccount();

    await openAccount("Claude Work");

    expect(queryHeading("Work")).toBeOnTheScreen();
  });

  test("opens the login from Sign in again", async () => {
    await launchWithAccount({}, { latestUsage: AUTH_FAILURE });

    await pressButton("Sign in again");

    expect(queryHeading("Sign in to Claude")).toBeOnTheScreen();
  });

  test("syncs through its VoiceOver action", async () => {
    const app = await launchWithAccount();
    app.services.usageSources.claude.setUsage(
      "Work",
      buildUsageResult({ fiveLeft: 30 }),
    );

    await runAccessibilityAction(getCard("Claude Work"), "Sync now");

    expect(getCard("Claude Work")).toHaveTextContent(/30%/);
  });

  test("becomes a favorite through its VoiceOver action", async () => {
    await launchWithAccount();

    await runAccessibilityAction(getCard("Claude Work"), "Add to favorites");

    expect(getCard("Claude Work")).toContainElement(
      screen.getByLabelText(/Favorite$/),
    );
  });
});

describe("a sync", () => {
  test("updates every account on pull to refresh", async () => {
    const { services } = await launchApp({
      accounts: [
        buildScenarioAccount("claude", "Work"),
        buildScenarioAccount("gemini", "Home"),
      ],
    });
    services.usageSources.claude.setUsage(
      "Work",
      buildUsageResult({ fiveLeft: 31 }),
    );
    services.usageSources.gemini.setUsage(
      "Home",
      buildUsageResult({ fiveLeft: 62 }),
    );

    await pullToRefresh();

    expect(getCard("Claude Work")).toHaveTextContent(/31%/);
    expect(getCard("Gemini Home")).toHaveTextContent(/62%/);
  });

  test("leaves the cached values visible while it runs", async () => {
    await startSlowSync();

    expect(queryButton("Sync all accounts")).toBeBusy();
    expect(getCard("Claude Work")).toHaveTextContent(/40%/);
  });

  test("shows the new values when it ends", async () => {
    const pendingUsage = await startSlowSync();

    await pendingUsage.resolve(buildUsageResult({ fiveLeft: 30 }));

    expect(queryButton("Sync all accounts")).not.toBeBusy();
    expect(getCard("Claude Work")).toHaveTextContent(/30%/);
  });

  test("ends with Couldn't update after 20 seconds without an answer", async () => {
    await startSlowSync();

    await advanceTimers(20 * SECOND_MS);

    expect(queryButton("Sync all accounts")).not.toBeBusy();
    expect(getCard("Claude Work")).toHaveTextContent(/Couldn't update/);
  });

  test("says that it is reading an account that has no values yet", async () => {
    const app = await launchWithAccount({}, { usage: NETWORK_FAILURE });
    app.services.usageSources.claude.setUsage(
      "Work",
      createPendingResult().promise,
    );

    await pullToRefresh();

    expect(getCard("Claude Work")).toHaveTextContent(/Reading your usage/);
  });
});

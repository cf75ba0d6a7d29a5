import { screen } from "@testing-library/react-native";
import { StatusBar, useColorScheme } from "react-native";
import { darkColors, lightColors } from "@assets/colors";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { buildUsageResult, NOW } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import {
  createAndroidServices,
  launchApp,
  launchWithAccount,
  pressSystemBack,
} from "@test/support/launchApp";
import { getCard, queryHeading } from "@test/support/screenQueries";
import {
  advanceClock,
  createPendingResult,
  runInBackground,
  setOnline,
} from "@test/support/systemEvents";
import {
  openAccount,
  openTab,
  pressButton,
  pressControl,
  startLogin,
} from "@test/support/userActions";

describe("a countdown", () => {
  test("ticks on the Overview, also offline", async () => {
    const app = await launchWithAccount();
    await setOnline(app, false);

    await advanceClock(app, MINUTE_MS);

    expect(getCard("Claude Work")).toHaveTextContent(/1m ago.*1h 59m/);
  });

  test.each([
    ["Resets", () => openTab("Resets")],
    ["Account detail", () => openAccount("Claude Work")],
  ])("ticks on %s", async (_screenName, openScreen) => {
    const app = await launchWithAccount();
    await openScreen();

    await advanceClock(app, MINUTE_MS);

    expect(screen.getByText(/1h 59m/)).toBeOnTheScreen();
  });

  test("ends in a refill without a sync", async () => {
    const app = await launchWithAccount({
      fiveLeft: 4,
      fiveResetsAt: NOW + MINUTE_MS,
    });

    await advanceClock(app, 2 * MINUTE_MS);

    expect(getCard("Claude Work")).toHaveTextContent(
      /100%.*Refilled since the last sync/,
    );
  });

  test("is current on return from the background", async () => {
    const app = await launchWithAccount();
    await setOnline(app, false);

    await runInBackground(app, () =>
      app.services.clock.setTime(NOW + 95 * MINUTE_MS),
    );

    expect(getCard("Claude Work")).toHaveTextContent(/in 25m/);
  });
});

describe("after a change to the 24-hour clock", () => {
  const TWELVE_HOUR_PATTERN = /\d\s?[AP]M\b/;

  test.each([
    ["the Overview", /16:00/, () => openTab("Overview")],
    ["Resets", /16:00/, () => openTab("Resets")],
    ["Widgets", /16:00/, () => openTab("Widgets")],
    ["Settings", /07:00/, () => openTab("Settings")],
    ["Account detail", /16:00/, () => openAccount("Claude Work")],
  ])(
    "%s shows %p and no AM or PM",
    async (_screenName, expectedTime, openScreen) => {
      const latestUsage = buildUsageResult({
        fiveLeft: 0,
        fiveResetsAt: parseClockTime("16:00"),
        weekLeft: 10,
      });
      const app = await launchWithAccount(
        {},
        { syncAgeMs: HOUR_MS, latestUsage },
      );
      await openScreen();

      await runInBackground(app, () =>
        app.services.systemSettings.set24HourClock(true),
      );

      expect(screen.getAllByText(expectedTime)).not.toHaveLength(0);
      expect(
        screen.queryAllByText(TWELVE_HOUR_PATTERN, {
          includeHiddenElements: true,
        }),
      ).toHaveLength(0);
      expect(screen.queryAllByLabelText(TWELVE_HOUR_PATTERN)).toHaveLength(0);
    },
  );
});

describe("on Android", () => {
  const APPLE_TERM_PATTERN = /iPhone|keychain|Apple|Siri|your watch/i;

  const openSettingsPage = async (title) => {
    await openTab("Settings");
    await pressButton(title);
  };

  const openFirstSync = async ({ usageSources }) => {
    usageSources.claude.setUsage("Work", createPendingResult().promise);
    await startLogin("Claude", "Work");
    await pressButton("Sign in as test user");
  };

  test.each([
    ["No accounts connected", () => openTab("Overview")],
    ["Widgets", () => openTab("Widgets")],
    ["Privacy", () => openSettingsPage("Privacy")],
    ["Favorites", () => openSettingsPage("Favorites")],
    ["Reading your usage", openFirstSync],
  ])(
    "the screen titled %p names nothing of Apple's",
    async (title, openScreen) => {
      const { services } = await launchApp({}, createAndroidServices());

      await openScreen(services);

      expect(queryHeading(title)).toBeOnTheScreen();
      expect(screen.root).not.toHaveTextContent(APPLE_TERM_PATTERN);
    },
  );

  test("system back leads from another tab to the Overview", async () => {
    await launchApp({}, createAndroidServices());
    await openTab("Settings");

    await pressSystemBack();

    expect(screen.getByRole("tab", { name: "Overview" })).toBeSelected();
  });
});

describe("the color scheme", () => {
  afterEach(() => {
    useColorScheme.mockReturnValue("light");
  });

  test.each([
    ["light", "dark-content", lightColors],
    ["dark", "light-content", darkColors],
  ])(
    "%s has a %s status bar and matching text",
    async (colorScheme, barStyle, colors) => {
      useColorScheme.mockReturnValue(colorScheme);

      await launchApp();

      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
      expect(queryHeading("Usage left")).toHaveStyle({ color: colors.text });
    },
  );
});

describe("haptic feedback", () => {
  test.each([
    {
      action: "a sync",
      expectedType: "selection",
      openScreen: () => openTab("Overview"),
      runAction: () => pressButton("Sync all accounts"),
    },
    {
      action: "a switch",
      expectedType: "selection",
      openScreen: () => openTab("Settings"),
      runAction: () => pressControl("switch", "Refills"),
    },
    {
      action: "the star",
      expectedType: "selection",
      openScreen: () => openAccount("Claude Work"),
      runAction: () => pressButton("Add to favorites"),
    },
    {
      action: "a completed login",
      expectedType: "success",
      openScreen: () => startLogin("Gemini", "Home"),
      runAction: () => pressButton("Sign in as test user"),
    },
    {
      action: "an invalid name",
      expectedType: "warning",
      openScreen: () => startLogin("Gemini", ""),
      runAction: () => pressButton("Continue to Gemini"),
    },
    {
      action: "a removal",
      expectedType: "warning",
      openScreen: async () => {
        await openAccount("Claude Work");
        await pressButton("Remove account");
      },
      runAction: () => pressButton("Remove"),
    },
  ])(
    "for $action is $expectedType",
    async ({ expectedType, openScreen, runAction }) => {
      const { services } = await launchWithAccount();
      await openScreen();
      const trigger = jest.spyOn(services.haptics, "trigger");

      await runAction();

      expect(trigger.mock.calls).toEqual([[expectedType]]);
    },
  );

  test("is absent for an automatic sync", async () => {
    const app = await launchWithAccount();

    await advanceClock(app, 5 * MINUTE_MS);

    expect(app.getAccount("Work").lastSyncAt).toBe(NOW + 5 * MINUTE_MS);
    expect(app.services.haptics.getTriggeredTypes()).toEqual([]);
  });
});

import { screen } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { buildUsageResult, NOW } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { launchWithAccount } from "@test/support/launchApp";
import { getCard } from "@test/support/screenQueries";
import {
  advanceClock,
  runInBackground,
  setOnline,
} from "@test/support/systemEvents";
import { openAccount, openTab } from "@test/support/userActions";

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

import { Profiler } from "react";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/time";
import { selectNow } from "@redux/selectors";
import AccountCard from "@screens/Overview/AccountCard";
import {
  buildScenarioAccount,
  buildUsageResult,
  NOW,
} from "@test/support/builders";
import { relaunchApp } from "@test/support/launchApp";
import { renderApp } from "@test/support/renderApp";
import { getCard } from "@test/support/screenQueries";
import { startTestApp } from "@test/support/startTestApp";
import {
  advanceClock,
  createPendingResult,
  setForeground,
} from "@test/support/systemEvents";
import {
  openAccount,
  openTab,
  runAccessibilityAction,
} from "@test/support/userActions";

// The mock only puts a Profiler around the real card.
jest.mock("@screens/Overview/AccountCard", () => jest.fn());

const RealAccountCard = jest.requireActual(
  "@screens/Overview/AccountCard",
).default;

const SCENARIO = {
  accounts: [
    buildScenarioAccount(
      "claude",
      "Work",
      { fiveLeft: 40 },
      {
        syncAgeMs: HOUR_MS,
        latestUsage: buildUsageResult({ fiveLeft: 40, weekLeft: 40 }),
      },
    ),
    buildScenarioAccount("chatgpt", "Personal"),
    buildScenarioAccount("gemini", "Home"),
  ],
};

const onAppRender = jest.fn();
const onCardRender = jest.fn();

AccountCard.mockImplementation((props) => (
  <Profiler id={props.accountId} onRender={onCardRender}>
    <RealAccountCard {...props} />
  </Profiler>
));

const AppProfiler = ({ children }) => (
  <Profiler id="app" onRender={onAppRender}>
    {children}
  </Profiler>
);

const launchProfiledApp = async () => {
  const app = await startTestApp(SCENARIO);
  await renderApp(app, { wrapper: AppProfiler });
  return app;
};

const getRenderedCardIds = () =>
  new Set(onCardRender.mock.calls.map(([accountId]) => accountId));

describe("a clock tick", () => {
  test.each([
    ["the Overview", () => openTab("Overview")],
    ["Resets", () => openTab("Resets")],
    ["Settings", () => openTab("Settings")],
    ["Account detail", () => openAccount("Claude Work")],
  ])(
    "that changes no text renders nothing on %s",
    async (_screenName, openScreen) => {
      const app = await launchProfiledApp();
      await openScreen();
      onAppRender.mockClear();

      await advanceClock(app, 30 * SECOND_MS);

      expect(selectNow(app.store.getState())).toBe(NOW + 30 * SECOND_MS);
      expect(onAppRender).not.toHaveBeenCalled();
    },
  );

  test("that changes every countdown renders each card once", async () => {
    const app = await launchProfiledApp();
    onCardRender.mockClear();

    await advanceClock(app, MINUTE_MS);

    expect(getRenderedCardIds().size).toBe(3);
    expect(onCardRender).toHaveBeenCalledTimes(3);
  });
});

test("one account's sync renders no other card", async () => {
  const app = await launchProfiledApp();
  app.services.usageSources.claude.setUsage(
    "Work",
    buildUsageResult({ fiveLeft: 95 }),
  );
  onCardRender.mockClear();

  await runAccessibilityAction(getCard("Claude Work"), "Sync now");

  expect(getRenderedCardIds()).toEqual(new Set([app.getAccount("Work").id]));
});

test("no timer runs while the app is in the background", async () => {
  const app = await launchProfiledApp();
  await openTab("Resets");
  await openTab("Widgets");
  expect(jest.getTimerCount()).toBeGreaterThan(0);

  await setForeground(app, false);

  expect(jest.getTimerCount()).toBe(0);
});

describe("after a cold start", () => {
  const startWithCachedValues = async () => {
    const app = await startTestApp(SCENARIO);
    app.services.clock.setTime(NOW + 10 * MINUTE_MS);
    return app;
  };

  test("cached values are on screen before any request answers", async () => {
    const app = await startWithCachedValues();
    const fetchUsage = jest.fn(() => createPendingResult().promise);
    Object.values(app.services.usageSources).forEach((source) =>
      Object.assign(source, { fetchUsage }),
    );

    await relaunchApp(app);

    expect(fetchUsage).toHaveBeenCalledTimes(3);
    expect(getCard("Claude Work")).toHaveTextContent(/40%.*10m ago/);
  });

  test("cached values are on screen before the connectivity check answers", async () => {
    const app = await startWithCachedValues();
    jest
      .spyOn(app.services.networkMonitor, "checkOnline")
      .mockReturnValue(createPendingResult().promise);

    await relaunchApp(app);

    expect(getCard("Claude Work")).toHaveTextContent(/40%/);
  });

  test("one account's result does not wait for a slower account", async () => {
    const app = await startWithCachedValues();
    const { claude, gemini } = app.services.usageSources;
    claude.setUsage("Work", createPendingResult().promise);
    gemini.setUsage("Home", buildUsageResult({ fiveLeft: 12 }));

    await relaunchApp(app);

    expect(getCard("Gemini Home")).toHaveTextContent(/12%/);
  });
});

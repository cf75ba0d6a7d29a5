import { screen } from "@testing-library/react-native";
import { buildLimit } from "@dev/standIns/usageScripts";
import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from "@domain/time";
import {
  AUTH_FAILURE,
  buildScenarioAccount,
  NETWORK_FAILURE,
  NO_LIMITS_FAILURE,
  NOW,
} from "@test/support/builders";
import { launchAccountDetail, launchApp } from "@test/support/launchApp";
import { queryButton, queryHeading } from "@test/support/screenQueries";
import {
  setNotificationPermission,
  setOnline,
} from "@test/support/systemEvents";
import { openAccount, pressButton } from "@test/support/userActions";

const getLimitGroup = (title) =>
  screen.getByLabelText(new RegExp(`^${title} limit: `));

describe("the limits", () => {
  test("each show the share left, a countdown and the reset time", async () => {
    await launchAccountDetail({ fiveLeft: 28, weekLeft: 71 });

    expect(getLimitGroup("5-hour")).toHaveTextContent(
      /28%.*2h.*Today 11:41 AM/,
    );
    expect(getLimitGroup("Weekly")).toHaveTextContent(/71%.*4d.*Tue 9:41 AM/);
  });

  test.each([
    ["a missing limit", { fiveLeft: null }, /—.*No 5-hour limit/],
    ["an exhausted week", { weekLeft: 0 }, /Week used up/],
    [
      "an idle window",
      { fiveLeft: 100, fiveResetsAt: null },
      /Starts with your next message/,
    ],
    [
      "a passed reset",
      { fiveLeft: 4, fiveResetsAt: NOW },
      /100%.*Refilled.*since the last sync/,
    ],
  ])("explain %s", async (_description, usageOptions, expectedText) => {
    await launchAccountDetail(usageOptions);

    expect(getLimitGroup("5-hour")).toHaveTextContent(expectedText);
  });

  test("are named as Codex limits for ChatGPT", async () => {
    await launchApp({ accounts: [buildScenarioAccount("chatgpt", "Team")] });

    await openAccount("ChatGPT Team");

    expect(screen.getByText(/Codex limits/)).toBeOnTheScreen();
  });
});

describe("the status", () => {
  test("names the plan and the age of the last sync", async () => {
    await launchAccountDetail(
      { planName: "Max 20x" },
      { syncAgeMs: 2 * MINUTE_MS },
    );

    expect(screen.getByText(/Claude Max 20x.*synced 2m ago/)).toBeOnTheScreen();
  });

  test.each([
    ["expired", { latestUsage: AUTH_FAILURE }, /Claude signed you out/],
    ["error", { latestUsage: NETWORK_FAILURE }, /took too long to answer/],
    ["stale", { syncAgeMs: 7 * HOUR_MS }, /values are from 7h ago/],
    [
      "unavailable",
      { latestUsage: NO_LIMITS_FAILURE },
      /no 5-hour or weekly limit for this plan/,
    ],
  ])("%s has an explanation", async (_status, scenarioFields, expectedText) => {
    await launchAccountDetail({}, scenarioFields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("is Offline, with the cached values, after a sync without a connection", async () => {
    const app = await launchAccountDetail({ fiveLeft: 28 });
    await setOnline(app, false);

    await pressButton("Sync now");

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(getLimitGroup("5-hour")).toHaveTextContent(/28%/);
  });

  test("estimates that a Claude login expires 30 days after its capture", async () => {
    await launchAccountDetail();

    expect(screen.getByText(/Expires.* Feb 7/)).toBeOnTheScreen();
  });

  test("leads to the login when that is about to expire", async () => {
    await launchAccountDetail(
      {},
      { loginExpiresAt: formatIsoTime(NOW + 3 * DAY_MS) },
    );
    expect(screen.getByText("Login expires in about 3 days")).toBeOnTheScreen();

    await pressButton("Sign in now");

    expect(queryHeading("Sign in to Claude")).toBeOnTheScreen();
  });
});

describe("the forecast", () => {
  test("warns for a week with 40% left after 3 days", async () => {
    await launchAccountDetail({ weekLeft: 40, weekResetsAt: NOW + 4 * DAY_MS });

    expect(
      screen.getByText("May run out Sunday, 2 days early"),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/^About 10% a day lasts until the refill/),
    ).toBeOnTheScreen();
  });

  test("says when the limits are on pace", async () => {
    await launchAccountDetail();

    expect(screen.getByText("Both limits are on pace")).toBeOnTheScreen();
  });
});

describe("the extra limits", () => {
  test("include a model's limit and its reset", async () => {
    await launchAccountDetail({
      extraLimits: [
        { label: "Opus", scope: "model", ...buildLimit(22, NOW + 3 * DAY_MS) },
      ],
    });

    expect(screen.getByText("Opus")).toBeOnTheScreen();
    expect(screen.getByText("22% left")).toBeOnTheScreen();
    expect(screen.getByText("Refills in 3d")).toBeOnTheScreen();
  });

  test.each([
    [37.6, "USD", /37\.60/],
    [420, null, "420 left"],
    [0, null, "0 left"],
    [null, null, "Unlimited"],
  ])(
    "show a balance of %p in currency %p",
    async (balance, currency, expectedText) => {
      await launchAccountDetail({
        credits: { label: "Credits", balance, currency },
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe("the notification offer", () => {
  const launchBeforePrompt = async (permissionAnswer) => {
    const app = await launchAccountDetail();
    app.services.notifier.setPermissionAnswer(permissionAnswer);
    await setNotificationPermission(app, "undetermined");
    return app;
  };

  test("requests the permission", async () => {
    const { services } = await launchBeforePrompt("granted");

    await pressButton("Turn on");

    expect(await services.notifier.getPermission()).toBe("granted");
  });

  test("turns on refill and login notifications", async () => {
    const { store } = await launchBeforePrompt("granted");

    await pressButton("Turn on");

    expect(store.getState().settings).toMatchObject({
      refillNotify: true,
      loginNotify: true,
      lowQuotaNotify: false,
    });
  });

  test("disappears after Turn on", async () => {
    await launchBeforePrompt("granted");

    await pressButton("Turn on");

    expect(queryButton("Turn on")).not.toBeOnTheScreen();
  });

  test("links to system settings after a denial", async () => {
    await launchBeforePrompt("denied");

    await pressButton("Turn on");

    expect(queryButton("Open system settings")).toBeOnTheScreen();
  });

  test("does not return after Not now", async () => {
    const { store } = await launchAccountDetail();

    await pressButton("Not now");
    await pressButton("Back");
    await openAccount("Claude Work");

    expect(queryButton("Turn on")).not.toBeOnTheScreen();
    expect(store.getState().settings.refillNotify).toBe(false);
  });
});

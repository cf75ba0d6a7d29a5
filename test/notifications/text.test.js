import { renameAccount } from "@redux/thunks/accountThunks";
import { AUTH_FAILURE, buildUsageResult } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { setTimeZone } from "@test/support/timeZone";
import {
  LOW_USAGE,
  RESET_TIME,
  startNotificationApp,
} from "./startNotificationApp";

describe.each([
  ["claude", "Claude Work"],
  ["chatgpt", "ChatGPT Work"],
  ["gemini", "Gemini Work"],
])("for a %s account", (provider, accountTitle) => {
  test.each([
    ["refill", "5-hour", { fiveLeft: 20, fiveResetsAt: RESET_TIME }],
    ["refill", "Weekly", { weekLeft: 20 }],
    ["low_quota", "5-hour", { fiveLeft: 8, fiveResetsAt: RESET_TIME }],
    ["low_quota", "Weekly", { weekLeft: 8 }],
  ])(
    "%s names the provider, the account and the %s limit",
    async (kind, limitName, options) => {
      const app = await startNotificationApp({
        provider,
        settings: { lowQuotaNotify: true },
        usage: buildUsageResult(options),
      });

      app.setTime(parseClockTime("12:00", 7));

      const [{ title, body }] = app.getDelivered(kind);
      expect(title).toContain(limitName);
      expect(body).toContain(accountTitle);
    },
  );

  test("expired names the provider and the account", async () => {
    const app = await startNotificationApp({ provider });

    await app.syncAtTime(parseClockTime("13:00"), AUTH_FAILURE);

    const [{ title, body }] = app.getDelivered("expired");
    expect(title).toContain("login expired");
    expect(body).toContain(accountTitle);
  });
});

test("a ChatGPT refill says that the limit is the Codex one", async () => {
  const app = await startNotificationApp({
    provider: "chatgpt",
    usage: LOW_USAGE,
  });

  expect(app.getScheduled("refill")[0].title).toContain("Codex");
});

test.each([
  ["login_warn5", "5 days"],
  ["login_warn1", "1 day"],
])("%s names the provider, the account and %s", async (kind, durationText) => {
  const app = await startNotificationApp();

  const [{ title, body }] = app.getScheduled(kind);
  expect(title).toContain(durationText);
  expect(body).toContain("Claude Work");
});

test("a rename changes only the name in each scheduled notification", async () => {
  const { accountId, dispatch, services } = await startNotificationApp({
    usage: LOW_USAGE,
  });
  const expectedNotifications = services.notifier
    .getScheduled()
    .map((notification) => ({
      ...notification,
      body: expect.stringContaining("Claude Studio"),
    }));

  await dispatch(renameAccount({ accountId, name: "Studio" }));

  expect(expectedNotifications).toHaveLength(3);
  expect(services.notifier.getScheduled()).toEqual(expectedNotifications);
});

describe("a 5-hour refill", () => {
  const startExhaustedApp = (options) =>
    startNotificationApp({
      usage: buildUsageResult({
        fiveLeft: 20,
        fiveResetsAt: RESET_TIME,
        weekLeft: 0,
        weekResetsAt: parseClockTime("16:00", 4),
        ...options,
      }),
    });

  const getFiveHourBody = (app) =>
    app.getScheduled("refill").find(({ title }) => title.includes("5-hour"))
      .body;

  test("names the weekly reset when the week will still be used up", async () => {
    const app = await startExhaustedApp();

    expect(getFiveHourBody(app)).toContain(
      "weekly limit is used up until Tue 4:00 PM",
    );
  });

  test("follows the 24-hour setting", async () => {
    const app = await startExhaustedApp();
    app.services.systemSettings.set24HourClock(true);

    await app.requestSync();

    expect(getFiveHourBody(app)).toContain("Tue 16:00");
  });

  test("follows a change of time zone", async () => {
    const app = await startExhaustedApp();
    setTimeZone("Asia/Kolkata");

    await app.requestSync();

    expect(getFiveHourBody(app)).toContain("Tue 9:30 PM");
  });

  test("names no time for an exhausted week without a reset time", async () => {
    const app = await startExhaustedApp({ weekResetsAt: null });

    expect(getFiveHourBody(app)).toMatch(/weekly limit is used up\.$/);
  });

  test.each([
    ["has 1 left", { weekLeft: 1 }],
    ["resets at the same time", { weekResetsAt: RESET_TIME }],
  ])("does not mention a week that %s", async (_description, options) => {
    const app = await startExhaustedApp(options);

    expect(getFiveHourBody(app)).not.toContain("weekly");
  });

  test("does not mention a week that resets during the hold", async () => {
    const app = await startExhaustedApp({
      fiveResetsAt: parseClockTime("02:30", 1),
      weekResetsAt: parseClockTime("05:00", 1),
    });

    await app.updateSettings({ quietHold: true });

    expect(getFiveHourBody(app)).not.toContain("weekly");
  });
});

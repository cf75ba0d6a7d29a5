import { buildUsageResult } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import {
  REFILLED_USAGE,
  RESET_TIME,
  START_TIME,
  startNotificationApp,
} from "./startNotificationApp";

const SYNC_TIME = parseClockTime("13:00");

const buildUsage = (fiveLeft, fiveResetsAt = RESET_TIME) =>
  buildUsageResult({ fiveLeft, fiveResetsAt });

const startLowQuotaApp = (usage, otherAccounts) =>
  startNotificationApp({
    settings: { lowQuotaNotify: true },
    usage,
    otherAccounts,
  });

test("low_quota is off unless its own toggle is on", async () => {
  const app = await startNotificationApp({ usage: buildUsage(8) });

  expect(app.listFireTimes("low_quota")).toEqual([]);
});

test("low_quota fires at 10 left and not at 11", async () => {
  const app = await startLowQuotaApp(buildUsage(11));

  await app.syncAtTime(SYNC_TIME, buildUsage(10));

  expect(app.listFireTimes("low_quota")).toEqual([SYNC_TIME]);
});

test("low_quota does not need the refill toggle", async () => {
  const app = await startNotificationApp({
    settings: { lowQuotaNotify: true, refillNotify: false },
    usage: buildUsage(8),
  });

  expect(app.listFireTimes("low_quota")).toEqual([START_TIME]);
});

test("low_quota fires once per window, across a correction and a restart", async () => {
  const app = await startLowQuotaApp(buildUsage(10));

  await app.syncAtTime(SYNC_TIME, buildUsage(12));
  await app.restartApp();
  await app.syncAtTime(parseClockTime("14:00"), buildUsage(0));
  await app.syncAtTime(parseClockTime("15:00:10"), buildUsage(0));

  expect(app.listFireTimes("low_quota")).toEqual([START_TIME]);
});

test("low_quota fires again in the next window", async () => {
  const app = await startLowQuotaApp(buildUsage(8));
  const syncTime = parseClockTime("18:00");

  await app.syncAtTime(syncTime, buildUsage(8, parseClockTime("20:00")));

  expect(app.listFireTimes("low_quota")).toEqual([START_TIME, syncTime]);
});

test("each window has its own low_quota, which names the limit", async () => {
  const app = await startLowQuotaApp(
    buildUsageResult({ fiveLeft: 8, fiveResetsAt: RESET_TIME, weekLeft: 3 }),
  );

  expect(app.getDelivered("low_quota")).toMatchObject([
    { title: "5-hour limit running low", body: "Claude Work is at 8%." },
    { title: "Weekly limit running low", body: "Claude Work is at 3%." },
  ]);
});

test("low_quota names the recommended other account", async () => {
  const app = await startLowQuotaApp(buildUsage(8), [
    { provider: "claude", name: "Home", usage: buildUsage(50) },
    { provider: "chatgpt", name: "Personal", usage: buildUsage(82) },
  ]);

  expect(app.getDelivered("low_quota")).toMatchObject([
    { body: "Claude Work is at 8%. ChatGPT Personal has 82% left." },
  ]);
});

test("low_quota does not name an exhausted account", async () => {
  const app = await startLowQuotaApp(buildUsage(8), [
    {
      provider: "chatgpt",
      name: "Personal",
      usage: buildUsageResult({ weekLeft: 0 }),
    },
  ]);

  expect(app.getDelivered("low_quota").at(-1).body).toBe(
    "Claude Work is at 8%.",
  );
});

describe("low_quota at 04:00 with the hold on", () => {
  const LATE_RESET_TIME = parseClockTime("08:00");

  const startHoldApp = (fiveResetsAt) =>
    startNotificationApp({
      now: parseClockTime("04:00"),
      settings: { lowQuotaNotify: true, quietHold: true },
      usage: buildUsage(8, fiveResetsAt),
    });

  test("is held until 07:00 and has the latest value", async () => {
    const app = await startHoldApp(LATE_RESET_TIME);

    await app.syncAtTime(
      parseClockTime("05:00"),
      buildUsage(2, LATE_RESET_TIME),
    );

    expect(app.getScheduled("low_quota")).toMatchObject([
      { fireAt: parseClockTime("07:00"), body: "Claude Work is at 2%." },
    ]);
  });

  test("is dropped when the limit resets by 07:00", async () => {
    const app = await startHoldApp(parseClockTime("07:00"));

    expect(app.listFireTimes("low_quota")).toEqual([]);
  });

  test("is dropped when only an earlier sync reported a reset before 07:00", async () => {
    const app = await startNotificationApp({
      now: parseClockTime("03:00"),
      settings: { lowQuotaNotify: true, quietHold: true },
      usage: buildUsage(20, parseClockTime("06:00")),
    });

    await app.syncAtTime(parseClockTime("04:00"), buildUsage(8, null));

    expect(app.listFireTimes("low_quota")).toEqual([]);
  });

  test.each([
    ["refills early", REFILLED_USAGE],
    ["rises to 80 within its window", buildUsage(80, LATE_RESET_TIME)],
    ["disappears", buildUsage(null)],
  ])("is cancelled when the limit %s", async (_description, result) => {
    const app = await startHoldApp(LATE_RESET_TIME);

    await app.syncAtTime(parseClockTime("05:00"), result);

    expect(app.listFireTimes("low_quota")).toEqual([]);
  });
});

describe("when the recommended account's week is low, low_quota", () => {
  const lowWeekAccount = {
    provider: "chatgpt",
    name: "Team",
    usage: buildUsageResult({
      fiveLeft: 98,
      fiveResetsAt: RESET_TIME,
      weekLeft: 12,
    }),
  };

  test("gives the weekly value", async () => {
    const app = await startLowQuotaApp(buildUsage(8), [lowWeekAccount]);

    expect(app.getDelivered("low_quota")).toMatchObject([
      { body: "Claude Work is at 8%. ChatGPT Team has 12% left this week." },
    ]);
  });

  test("names the alternative if there is one", async () => {
    const app = await startLowQuotaApp(buildUsage(8), [
      lowWeekAccount,
      { provider: "gemini", name: "Study", usage: buildUsage(60) },
    ]);

    expect(app.getDelivered("low_quota")).toMatchObject([
      { body: "Claude Work is at 8%. Gemini Study has 60% left." },
    ]);
  });
});

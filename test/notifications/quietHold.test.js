import { buildTestLogin } from "@dev/standIns/testLogins";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { renewLogin } from "@redux/thunks/accountThunks";
import { AUTH_FAILURE, buildUsageResult } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { setTimeZone } from "@test/support/timeZone";
import { REFILLED_USAGE, startNotificationApp } from "./startNotificationApp";

const REFILL_TIME = parseClockTime("02:30");
const SYNC_TIME = parseClockTime("03:00");
const HOLD_END_TIME = parseClockTime("07:00");

/** Starts the app with the hold on and 20 left, three hours before `fiveResetsAt`. */
const startHoldApp = (fiveResetsAt = REFILL_TIME) =>
  startNotificationApp({
    now: fiveResetsAt - 3 * HOUR_MS,
    settings: { quietHold: true },
    usage: buildUsageResult({ fiveLeft: 20, fiveResetsAt }),
  });

test("acceptance check 7: with the hold on, a refill at 02:30 is delivered at 07:00", async () => {
  const app = await startHoldApp();

  app.setTime(parseClockTime("06:59:59"));
  expect(app.getDelivered("refill")).toEqual([]);

  app.setTime(HOLD_END_TIME);
  expect(app.getDelivered("refill")).toMatchObject([{ fireAt: HOLD_END_TIME }]);
});

// The clocks change on the dates after January. New York has no 02:30 on 2027-03-14.
test.each([
  ["UTC", "2027-01-08T02:30Z", "2027-01-08T07:00Z"],
  ["Asia/Kolkata", "2027-01-08T02:30+05:30", "2027-01-08T07:00+05:30"],
  ["America/New_York", "2027-01-08T02:30-05:00", "2027-01-08T07:00-05:00"],
  ["America/New_York", "2027-03-14T01:30-05:00", "2027-03-14T07:00-04:00"],
  ["America/New_York", "2027-11-07T01:30-04:00", "2027-11-07T07:00-05:00"],
  ["America/New_York", "2027-11-07T02:30-05:00", "2027-11-07T07:00-05:00"],
  ["America/Santiago", "2027-04-04T02:30-04:00", "2027-04-04T07:00-04:00"],
  ["America/Santiago", "2027-09-05T02:30-03:00", "2027-09-05T07:00-03:00"],
])(
  "in %s, a refill at %s and a sync 30 minutes later give one notification at %s",
  async (timeZone, refillIsoTime, expectedIsoTime) => {
    setTimeZone(timeZone);
    const refillTime = Date.parse(refillIsoTime);
    const app = await startHoldApp(refillTime);

    await app.syncAtTime(refillTime + 30 * MINUTE_MS, REFILLED_USAGE);

    expect(app.listFireTimes("refill")).toEqual([Date.parse(expectedIsoTime)]);
  },
);

describe("a refill at 02:30 that is held", () => {
  let app;

  beforeEach(async () => {
    app = await startHoldApp();
  });

  test("fires at 03:00 when the hold is turned off then", async () => {
    await app.syncAtTime(SYNC_TIME, REFILLED_USAGE);

    await app.updateSettings({ quietHold: false });

    expect(app.listFireTimes("refill")).toEqual([SYNC_TIME]);
  });

  test("returns to 02:30 when the hold is turned off before it", async () => {
    await app.updateSettings({ quietHold: false });

    expect(app.listFireTimes("refill")).toEqual([REFILL_TIME]);
  });

  test("is not repeated when the hold is turned off and on again", async () => {
    app.setTime(SYNC_TIME);

    await app.updateSettings({ quietHold: false });
    await app.updateSettings({ quietHold: true });

    expect(app.listFireTimes("refill")).toEqual([SYNC_TIME]);
  });

  test("survives a restart", async () => {
    await app.syncAtTime(SYNC_TIME, REFILLED_USAGE);

    await app.restartApp();

    expect(app.listFireTimes("refill")).toEqual([HOLD_END_TIME]);
  });

  test("is replaced when its window arms again", async () => {
    const fiveResetsAt = parseClockTime("07:30");

    await app.syncAtTime(
      SYNC_TIME,
      buildUsageResult({ fiveLeft: 30, fiveResetsAt }),
    );

    expect(app.listFireTimes("refill")).toEqual([fiveResetsAt]);
  });

  test.each([
    ["arms again without a reset time", { fiveLeft: 30, fiveResetsAt: null }],
    ["disappears", { fiveLeft: null }],
  ])("is cancelled when its window %s", async (_description, options) => {
    await app.syncAtTime(SYNC_TIME, buildUsageResult(options));

    expect(app.listFireTimes("refill")).toEqual([]);
  });

  test("fires at the next sync after a move to a zone where the hold has ended", async () => {
    setTimeZone("Asia/Kolkata");

    await app.syncAtTime(SYNC_TIME, REFILLED_USAGE);

    expect(app.listFireTimes("refill")).toEqual([SYNC_TIME]);
  });

  test("returns to its dueAt after a move to a zone where that is in the evening", async () => {
    await app.services.appLifecycle.setForeground(false);
    await app.services.networkMonitor.setOnline(false);
    setTimeZone("America/New_York");

    await app.services.appLifecycle.setForeground(true);

    expect(app.listFireTimes("refill")).toEqual([REFILL_TIME]);
  });
});

test("a daytime refill is held after a move to a zone where it is at night", async () => {
  const app = await startHoldApp(parseClockTime("09:00"));
  setTimeZone("America/Santiago");

  await app.requestSync();

  expect(app.listFireTimes("refill")).toEqual([
    Date.parse("2027-01-08T07:00-03:00"),
  ]);
});

test("login warnings are held", async () => {
  const app = await startNotificationApp({
    settings: { quietHold: true },
    loginExpiresAt: "2027-01-20T02:30:00Z",
  });

  expect(app.services.notifier.getScheduled()).toMatchObject([
    { kind: "login_warn5", fireAt: Date.parse("2027-01-15T07:00Z") },
    { kind: "login_warn1", fireAt: Date.parse("2027-01-19T07:00Z") },
  ]);
});

describe("a login warning at 02:30 that is held", () => {
  let app;

  beforeEach(async () => {
    app = await startNotificationApp({
      now: parseClockTime("01:00"),
      settings: { quietHold: true },
      loginExpiresAt: "2027-01-13T02:30:00Z",
    });
  });

  test("survives a sync at 03:00", async () => {
    await app.syncAtTime(SYNC_TIME);

    expect(app.listFireTimes("login_warn5")).toEqual([HOLD_END_TIME]);
  });

  test("is cancelled by an auth failure at 03:00", async () => {
    await app.syncAtTime(SYNC_TIME, AUTH_FAILURE);

    expect(app.listFireTimes("login_warn5")).toEqual([]);
  });
});

describe("the notification for an auth failure at 03:00", () => {
  let app;

  beforeEach(async () => {
    app = await startHoldApp();
    await app.syncAtTime(SYNC_TIME, AUTH_FAILURE);
  });

  test("is held until 07:00", () => {
    expect(app.listFireTimes("expired")).toEqual([HOLD_END_TIME]);
  });

  test("is cancelled by a successful sync", async () => {
    await app.syncAtTime(parseClockTime("04:00"), REFILLED_USAGE);

    expect(app.listFireTimes("expired")).toEqual([]);
  });

  test("is cancelled by signing in again, even without a sync", async () => {
    await app.services.networkMonitor.setOnline(false);

    await app.dispatch(
      renewLogin({
        accountId: app.accountId,
        login: buildTestLogin("scenario:Work"),
      }),
    );

    expect(app.listFireTimes("expired")).toEqual([]);
  });
});

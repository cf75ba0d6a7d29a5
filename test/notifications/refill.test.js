import { DAY_MS, SECOND_MS } from "@domain/time";
import { fetchAccountUsage } from "@redux/thunks/fetchThunks";
import { flushChanges } from "@redux/thunks/flushChanges";
import { buildUsageResult, NETWORK_FAILURE } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import {
  LOW_USAGE,
  REFILLED_USAGE,
  RESET_TIME,
  startNotificationApp,
} from "./startNotificationApp";

const SYNC_TIME = parseClockTime("13:00");

const buildLowUsage = (fiveResetsAt) =>
  buildUsageResult({ fiveLeft: 20, fiveResetsAt });

test.each([
  ["before", "14:00"],
  ["after", "15:10"],
])(
  "acceptance check 6: a past reset with 100 left, %s the stored reset, delivers exactly one refill",
  async (_description, clockTime) => {
    const app = await startNotificationApp({ usage: LOW_USAGE });
    const syncTime = parseClockTime(clockTime);

    await app.syncAtTime(
      syncTime,
      buildUsageResult({ fiveLeft: 100, fiveResetsAt: syncTime - SECOND_MS }),
    );
    expect(app.getDelivered("refill")).toHaveLength(1);

    await app.syncAtTime(parseClockTime("16:00"));
    expect(app.services.notifier.getDelivered()).toMatchObject([
      { kind: "refill", accountId: app.accountId },
    ]);
  },
);

describe("with 20 left and a reset at 15:00", () => {
  let app;

  beforeEach(async () => {
    app = await startNotificationApp({ usage: LOW_USAGE });
  });

  test("one refill is delivered at 15:00 although the app never runs again", () => {
    app.stopApp();

    app.services.clock.setTime(RESET_TIME + DAY_MS);

    expect(app.getDelivered("refill")).toMatchObject([{ fireAt: RESET_TIME }]);
  });

  test.each([
    ["the refill", REFILLED_USAGE],
    ["the old value", LOW_USAGE],
  ])(
    "a restart and syncs at 15:10 and 15:20 that report %s add no refill",
    async (_description, result) => {
      app.setTime(parseClockTime("15:05"));

      await app.restartApp();
      await app.syncAtTime(parseClockTime("15:10"), result);
      await app.syncAtTime(parseClockTime("15:20"), result);

      expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
    },
  );

  test("three overlapping sync requests send one request and one refill", async () => {
    const source = app.services.usageSources.claude;
    const fetchUsage = jest.spyOn(source, "fetchUsage");
    source.setUsage("Work", REFILLED_USAGE);
    app.setTime(SYNC_TIME);

    await Promise.all([
      app.requestSync(),
      app.requestSync(),
      app.requestSync(),
    ]);

    expect(fetchUsage).toHaveBeenCalledTimes(1);
    expect(app.listFireTimes("refill")).toEqual([SYNC_TIME]);
  });

  test("syncs in the last seconds before the reset do not repeat the refill", async () => {
    await app.syncAtTime(parseClockTime("14:59:57"));
    await app.syncAtTime(parseClockTime("14:59:59"));

    expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
  });

  test("a refill that is fetched before 15:00 and flushed after it is not repeated", async () => {
    app.services.usageSources.claude.setUsage("Work", REFILLED_USAGE);
    app.setTime(parseClockTime("14:59:55"));
    await app.dispatch(fetchAccountUsage(app.accountId));

    // A sync flushes only after its slowest account has answered.
    app.setTime(parseClockTime("15:00:10"));
    await app.dispatch(flushChanges());

    expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
  });

  test.each(["14:58:59", "15:01:01"])(
    "a reset that moves to %s moves the refill",
    async (clockTime) => {
      await app.syncAtTime(SYNC_TIME, buildLowUsage(parseClockTime(clockTime)));

      expect(app.listFireTimes("refill")).toEqual([parseClockTime(clockTime)]);
    },
  );

  test("a low value in the next window schedules a second refill", async () => {
    const nextResetTime = parseClockTime("20:00");

    await app.syncAtTime(parseClockTime("17:00"), buildLowUsage(nextResetTime));

    expect(app.listFireTimes("refill")).toEqual([RESET_TIME, nextResetTime]);
  });

  test("a window that disappears cancels the refill", async () => {
    await app.syncAtTime(SYNC_TIME, buildUsageResult({ fiveLeft: null }));

    expect(app.listFireTimes("refill")).toEqual([]);
  });

  test("a network failure keeps the refill", async () => {
    await app.syncAtTime(SYNC_TIME, NETWORK_FAILURE);

    expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
  });
});

test("a limit that stayed above 35 gets no refill", async () => {
  const app = await startNotificationApp({
    usage: buildUsageResult({ fiveLeft: 36, fiveResetsAt: RESET_TIME }),
  });

  await app.syncAtTime(parseClockTime("15:10"), REFILLED_USAGE);

  expect(app.listFireTimes("refill")).toEqual([]);
});

test("each account and window has its own refill", async () => {
  const weekResetsAt = RESET_TIME + DAY_MS;

  const app = await startNotificationApp({
    usage: buildUsageResult({
      fiveLeft: 35,
      fiveResetsAt: RESET_TIME,
      weekLeft: 35,
      weekResetsAt,
    }),
    otherAccounts: [{ provider: "claude", name: "Home", usage: LOW_USAGE }],
  });

  expect(app.listFireTimes("refill")).toEqual([
    RESET_TIME,
    RESET_TIME,
    weekResetsAt,
  ]);
});

test("a reset that moves from 14:59:59.4 to 15:00:00.7 keeps the same notification", async () => {
  const app = await startNotificationApp({
    usage: buildLowUsage(parseClockTime("14:59:59.400")),
  });
  const [{ id }] = app.getScheduled("refill");

  await app.syncAtTime(
    SYNC_TIME,
    buildLowUsage(parseClockTime("15:00:00.700")),
  );

  expect(app.getScheduled("refill")).toMatchObject([
    { id, fireAt: parseClockTime("14:59:59") },
  ]);
});

test.each([
  ["100", { weekLeft: 100, weekResetsAt: SYNC_TIME + 3 * DAY_MS }],
  [
    "90 with a later reset",
    { weekLeft: 90, weekResetsAt: SYNC_TIME + 7 * DAY_MS },
  ],
])(
  "weekly 10 that becomes %s three days early fires now and not at the old reset",
  async (_description, options) => {
    const app = await startNotificationApp({
      usage: buildUsageResult({
        weekLeft: 10,
        weekResetsAt: SYNC_TIME + 3 * DAY_MS,
      }),
    });

    await app.syncAtTime(SYNC_TIME, buildUsageResult(options));

    expect(app.listFireTimes("refill")).toEqual([SYNC_TIME]);
  },
);

describe("with 20 left and no reset time", () => {
  let app;

  beforeEach(async () => {
    app = await startNotificationApp({ usage: buildLowUsage(null) });
  });

  test("nothing is scheduled", () => {
    expect(app.listFireTimes("refill")).toEqual([]);
  });

  test("a reset time that appears schedules the refill", async () => {
    await app.syncAtTime(SYNC_TIME, LOW_USAGE);

    expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
  });

  test("the sync that shows the refill fires it", async () => {
    await app.syncAtTime(SYNC_TIME, REFILLED_USAGE);

    expect(app.listFireTimes("refill")).toEqual([SYNC_TIME]);
  });
});

describe.each(["schedule", "listNotifications"])(
  "when notifier.%s fails as the watch arms",
  (methodName) => {
    let app;

    beforeEach(async () => {
      app = await startNotificationApp();
      const failingMethod = jest
        .spyOn(app.services.notifier, methodName)
        .mockRejectedValue(new Error(`${methodName} failed`));
      await app.syncAtTime(SYNC_TIME, LOW_USAGE);
      failingMethod.mockRestore();
    });

    test("a sync before the reset schedules the refill", async () => {
      await app.syncAtTime(parseClockTime("14:00"));

      expect(app.listFireTimes("refill")).toEqual([RESET_TIME]);
    });

    test("a restart after the reset delivers the refill", async () => {
      app.setTime(parseClockTime("15:10"));

      await app.restartApp();

      expect(app.listFireTimes("refill")).toEqual([parseClockTime("15:10")]);
    });
  },
);

import { getTimelineEntry } from "@domain/widgetTimeline";
import { selectAccountUsages } from "@redux/selectors";
import { renameAccount, toggleFavorite } from "@redux/thunks/accountThunks";
import { updateSettings } from "@redux/thunks/settingsThunks";
import { buildUsageResult, NETWORK_FAILURE } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { startTestApp } from "@test/support/startTestApp";

let app;
let workId;
let homeId;

beforeEach(async () => {
  app = await startTestApp({
    now: parseClockTime("12:00"),
    accounts: [
      {
        provider: "claude",
        name: "Work",
        usage: buildUsageResult({
          fiveLeft: 4,
          fiveResetsAt: parseClockTime("15:00"),
        }),
      },
      {
        provider: "chatgpt",
        name: "Home",
        usage: buildUsageResult({
          fiveLeft: 60,
          fiveResetsAt: parseClockTime("16:00"),
        }),
      },
    ],
  });
  workId = app.getAccount("Work").id;
  homeId = app.getAccount("Home").id;
});

const getEntry = (clockTime) =>
  getTimelineEntry(
    app.services.widgetBridge.getSnapshot(),
    parseClockTime(clockTime),
  );

const getWorkAccount = (clockTime) =>
  getEntry(clockTime).accounts.find(({ id }) => id === workId);

describe("without a sync after 12:00", () => {
  test("widgets show 4 left until the reset at 15:00", () => {
    expect(getWorkAccount("14:59:59")).toMatchObject({
      fiveLeft: 4,
      fiveLevel: "critical",
      fiveReset: "2027-01-08T15:00:00Z",
    });
  });

  test.each(["15:00", "15:01"])(
    "widgets show the refill at %s",
    (clockTime) => {
      expect(getWorkAccount(clockTime)).toMatchObject({
        fiveLeft: 100,
        fiveLevel: "normal",
        fiveReset: null,
        fiveRefilled: true,
        note: "Refilled",
      });
    },
  );

  test("the app shows the refill at 15:01", () => {
    app.setTime(parseClockTime("15:01"));

    const [usage] = selectAccountUsages(app.store.getState());
    expect(usage.limits.five_hour).toMatchObject({
      left: 100,
      isRefilled: true,
    });
  });

  test("the recommendation changes at the refill", () => {
    expect(getEntry("14:59:59").recommendation.accountId).toBe(homeId);
    expect(getEntry("15:00").recommendation.accountId).toBe(workId);
  });

  test("a reset leaves the countdown list when it passes", () => {
    expect(getEntry("14:59:59").resets[0].accountId).toBe(workId);
    expect(getEntry("15:00").resets[0].accountId).toBe(homeId);
  });

  test("the age appears after 30 minutes", () => {
    expect(getWorkAccount("12:29:59").showsAge).toBe(false);
    expect(getWorkAccount("12:30").showsAge).toBe(true);
  });

  test("data becomes stale after 6 hours and 1 second", () => {
    expect(getWorkAccount("18:00")).toMatchObject({
      status: "ok",
      isDimmed: false,
    });
    expect(getWorkAccount("18:00:01")).toMatchObject({
      status: "stale",
      isDimmed: true,
    });
  });
});

describe("a sync", () => {
  test("at 15:00:10 that still reports 4 keeps the refill", async () => {
    app.setTime(parseClockTime("15:00:10"));

    await app.requestSync();

    expect(getWorkAccount("15:01")).toMatchObject({
      fetchedAt: "2027-01-08T15:00:10Z",
      fiveLeft: 100,
      fiveRefilled: true,
    });
  });

  test("without the 5-hour window drops the old 5-hour value", async () => {
    app.services.usageSources.claude.setUsage(
      "Work",
      buildUsageResult({ fiveLeft: null, weekLeft: 90 }),
    );

    await app.requestSync();

    expect(getWorkAccount("12:00")).toMatchObject({
      status: "ok",
      primaryWindow: "weekly",
      fiveLeft: null,
      fiveReset: null,
      weekLeft: 90,
    });
  });

  test("that fails keeps the last value, dimmed", async () => {
    app.services.usageSources.claude.setUsage("Work", NETWORK_FAILURE);

    await app.requestSync();

    expect(getWorkAccount("12:00")).toMatchObject({
      status: "error",
      fiveLeft: 4,
      isDimmed: true,
    });
  });
});

describe("the snapshot is published after", () => {
  test("a rename", async () => {
    await app.dispatch(renameAccount({ accountId: workId, name: "Studio" }));

    expect(getWorkAccount("15:00").name).toBe("Studio");
  });

  test("a change of favorites", async () => {
    await app.dispatch(toggleFavorite(homeId));

    expect(getEntry("12:00").accounts.map(({ id }) => id)).toEqual([
      homeId,
      workId,
    ]);
  });

  test("a change of the default gauge account", async () => {
    await app.dispatch(updateSettings({ gaugeDefaultAccountId: homeId }));

    expect(getEntry("12:00").gaugeDefaultAccountId).toBe(homeId);
  });
});

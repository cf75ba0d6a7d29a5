import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import { buildAccountUsage } from "@test/support/domainBuilders";
import { setTimeZone } from "@test/support/timeZone";
import { listResetGroups } from "./resetGroups";

const CLOCK = { now: NOW, uses24HourClock: false };

const listGroups = (usageOptions, pendingNotifications = []) =>
  listResetGroups(
    [buildAccountUsage({ id: "work", fiveLeft: null, ...usageOptions })],
    pendingNotifications,
    CLOCK,
  );

const getWeeklyRow = (usageOptions, pendingNotifications) =>
  listGroups(usageOptions, pendingNotifications)[0].rows[0];

test.each([
  ["2027-01-08T23:59:00Z", "Today", "11:59 PM"],
  ["2027-01-08T23:59:59Z", "Tomorrow", "12:00 AM"],
  ["2027-01-10T00:00:00Z", "Sunday, Jan 10", "12:00 AM"],
])("lists a reset at %s under %s as %s", (isoTime, title, clockTime) => {
  expect(listGroups({ weekResetsAt: Date.parse(isoTime) })).toMatchObject([
    { title, rows: [{ clockTime }] },
  ]);
});

test.each([
  ["America/Los_Angeles", "8:00 PM"],
  ["America/New_York", "11:00 PM"],
])("groups by the local day in %s", (timeZone, clockTime) => {
  setTimeZone(timeZone);

  expect(
    listGroups({ weekResetsAt: Date.parse("2027-01-09T04:00Z") }),
  ).toMatchObject([{ title: "Today", rows: [{ clockTime }] }]);
});

test.each([NOW, null])("omits a limit whose resetsAt is %p", (weekResetsAt) => {
  expect(listGroups({ weekResetsAt })).toEqual([]);
});

test("names Codex in a ChatGPT row", () => {
  expect(getWeeklyRow({ provider: "chatgpt" }).limitTitle).toBe("Codex weekly");
});

describe("the hint", () => {
  test("appears when over half of a week lapses within 24 hours", () => {
    expect(
      getWeeklyRow({ weekLeft: 51, weekResetsAt: NOW + DAY_MS }).hint.text,
    ).toMatch(/^51% may go unused/);
  });

  test.each([
    ["exactly half left", { weekLeft: 50, weekResetsAt: NOW + DAY_MS }],
    [
      "over 24 hours to go",
      { weekLeft: 90, weekResetsAt: NOW + DAY_MS + MINUTE_MS },
    ],
  ])("is absent with %s", (_description, usageOptions) => {
    expect(getWeeklyRow(usageOptions).hint).toBeNull();
  });

  test("gives the status of values that are not current", () => {
    expect(
      getWeeklyRow({ status: "expired", weekResetsAt: NOW + HOUR_MS }).hint
        .text,
    ).toBe("Login expired");
  });
});

describe("the bell", () => {
  const REFILL = {
    kind: "refill",
    accountId: "work",
    window: "weekly",
    dueAt: NOW + 4 * DAY_MS,
    isSubmitted: true,
  };

  test("marks a scheduled refill notification", () => {
    expect(getWeeklyRow({}, [REFILL]).hasNotification).toBe(true);
  });

  test.each([
    { kind: "low_quota" },
    { accountId: "home" },
    { window: "five_hour" },
    { dueAt: NOW },
    { isSubmitted: false },
  ])("ignores a notification with %j", (changes) => {
    expect(getWeeklyRow({}, [{ ...REFILL, ...changes }]).hasNotification).toBe(
      false,
    );
  });
});

test("marks a 5-hour reset while the week is used up", () => {
  const [fiveHourRow] = listGroups({ fiveLeft: 60, weekLeft: 0 })[0].rows;

  expect(fiveHourRow.hint.text).toBe("Week used up");
});

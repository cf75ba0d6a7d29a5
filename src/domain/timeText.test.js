import { NOW } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { setTimeZone } from "@test/support/timeZone";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";
import {
  formatAge,
  formatClockTime,
  formatDayAndTime,
  formatDuration,
  formatUpcomingTime,
  getDayOffset,
  spellOutUnits,
} from "./timeText";

const CLOCK = { now: NOW, uses24HourClock: true };

test.each([
  [1, "1m"],
  [MINUTE_MS, "1m"],
  [MINUTE_MS + 1, "2m"],
  [HOUR_MS - SECOND_MS, "1h"],
  [72 * MINUTE_MS, "1h 12m"],
  [DAY_MS - MINUTE_MS, "23h 59m"],
  [DAY_MS - SECOND_MS, "1d"],
  [54 * HOUR_MS + 59 * MINUTE_MS, "2d 6h"],
])("a countdown of %d ms is %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [-HOUR_MS, "just now"],
  [MINUTE_MS - 1, "just now"],
  [MINUTE_MS, "1m ago"],
  [HOUR_MS - 1, "59m ago"],
  [HOUR_MS, "1h ago"],
  [DAY_MS - 1, "23h ago"],
  [DAY_MS, "1d ago"],
])("an age of %d ms is %s", (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});

test.each([
  ["16:00", true, "16:00"],
  ["16:00", false, "4:00 PM"],
  ["00:05", true, "00:05"],
  ["00:05", false, "12:05 AM"],
  ["14:59:59.400", true, "15:00"],
  ["15:00:00.700", true, "15:00"],
  ["15:00:29", true, "15:00"],
])(
  "%s with uses24HourClock %s is displayed as %s",
  (clockTime, uses24HourClock, expectedText) => {
    expect(formatClockTime(parseClockTime(clockTime), uses24HourClock)).toBe(
      expectedText,
    );
  },
);

test.each([
  ["16:00", -1, "Yesterday 16:00"],
  ["23:59", 0, "Today 23:59"],
  ["23:59:59", 0, "Tomorrow 00:00"],
  ["16:00", 2, "Sun 16:00"],
  ["16:00", 6, "Thu 16:00"],
  ["08:00", 7, "Jan 15, 08:00"],
])(
  "%s at day offset %d from a Friday is %s",
  (clockTime, dayOffset, expectedText) => {
    expect(formatDayAndTime(parseClockTime(clockTime, dayOffset), CLOCK)).toBe(
      expectedText,
    );
  },
);

test.each([
  [0, "at 16:00"],
  [4, "Tue at 16:00"],
])("an upcoming time at day offset %d is %j", (dayOffset, expectedText) => {
  expect(formatUpcomingTime(parseClockTime("16:00", dayOffset), CLOCK)).toBe(
    expectedText,
  );
});

test.each([
  ["Refills in 1h 12m", "Refills in 1 hour 12 minutes"],
  ["2d 1h", "2 days 1 hour"],
  ["5-hour limit of Max 20x", "5-hour limit of Max 20x"],
])("a screen reader gets %j as %j", (text, expectedText) => {
  expect(spellOutUnits(text)).toBe(expectedText);
});

test("a reset time follows a move from Los Angeles to New York", () => {
  const resetsAt = Date.parse("2027-01-09T04:00Z");
  const clock = { now: NOW - 3 * DAY_MS, uses24HourClock: false };

  setTimeZone("America/Los_Angeles");
  expect(formatDayAndTime(resetsAt, clock)).toBe("Fri 8:00 PM");

  setTimeZone("America/New_York");
  expect(formatDayAndTime(resetsAt, clock)).toBe("Fri 11:00 PM");
});

test.each([
  ["Asia/Kolkata", "2027-01-08T18:29:59Z", "00:00"],
  ["America/New_York", "2027-03-14T06:59:59Z", "03:00"],
  ["America/New_York", "2027-11-07T05:59:59Z", "01:00"],
  ["America/Santiago", "2027-09-05T03:59:59Z", "01:00"],
  ["America/Santiago", "2027-04-04T02:59:59Z", "23:00"],
])("in %s, %s rounds to %s", (timeZone, isoTime, expectedText) => {
  setTimeZone(timeZone);

  expect(formatClockTime(Date.parse(isoTime), true)).toBe(expectedText);
});

// Except in Kolkata, the clocks change on these dates. Santiago has no 00:00 on 2027-09-05.
describe.each([
  ["Asia/Kolkata", "2027-01-08"],
  ["America/New_York", "2027-03-14"],
  ["America/New_York", "2027-11-07"],
  ["America/Santiago", "2027-04-03"],
  ["America/Santiago", "2027-09-05"],
])("in %s on %s", (timeZone, date) => {
  test.each([-1, 1, 2, 7])(
    "a day offset of %d counts calendar days in both directions",
    (dayOffset) => {
      setTimeZone(timeZone);
      const localNoon = Date.parse(`${date}T12:00`);
      const otherTime = localNoon + dayOffset * DAY_MS;

      expect(getDayOffset(otherTime, localNoon)).toBe(dayOffset);
      expect(getDayOffset(localNoon, otherTime)).toBe(-dayOffset);
    },
  );

  test("01:00 and 23:59 are on the same day", () => {
    setTimeZone(timeZone);

    expect(
      getDayOffset(Date.parse(`${date}T23:59`), Date.parse(`${date}T01:00`)),
    ).toBe(0);
  });
});

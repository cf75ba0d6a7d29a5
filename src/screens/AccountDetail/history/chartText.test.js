import { DAY_MS, HOUR_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import { setTimeZone } from "@test/support/timeZone";
import { describePoint, listTimeTicks, summarizeSeries } from "./chartText";

const CLOCK = { now: NOW, uses24HourClock: false };

const listTickLabels = (spanMs, uses24HourClock = false) =>
  listTimeTicks({ startTime: NOW, endTime: NOW + spanMs }, uses24HourClock).map(
    ({ label }) => label,
  );

test("labels a 5-hour window with whole hours", () => {
  expect(listTickLabels(5 * HOUR_MS)).toEqual([
    "10:00 AM",
    "12:00 PM",
    "2:00 PM",
  ]);
});

test("labels hours in the 24-hour format when the system uses it", () => {
  expect(listTickLabels(5 * HOUR_MS, true)).toEqual([
    "10:00",
    "12:00",
    "14:00",
  ]);
});

test("labels whole local hours in a zone with a half-hour offset", () => {
  setTimeZone("Asia/Kolkata");

  expect(listTickLabels(5 * HOUR_MS, true)).toEqual([
    "16:00",
    "18:00",
    "20:00",
  ]);
});

test("labels a week with weekdays", () => {
  expect(listTickLabels(7 * DAY_MS).join(" ")).toBe(
    "Sat Sun Mon Tue Wed Thu Fri",
  );
});

test.each([30, 90])("labels %i days with four dates", (dayCount) => {
  expect(listTickLabels(dayCount * DAY_MS)).toEqual(
    Array(4).fill(expect.stringMatching(/^[A-Z][a-z]{2} \d+$/)),
  );
});

test("describes a point from a week ago by its date", () => {
  expect(describePoint({ time: NOW - 7 * DAY_MS, left: 12 }, CLOCK)).toBe(
    "12% left, Jan 1, 9:41 AM",
  );
});

test("summarizes a series by its first, lowest and latest values", () => {
  const points = [
    { time: NOW - 2 * DAY_MS, left: 60 },
    { time: NOW - DAY_MS, left: 5 },
    { time: NOW, left: 95 },
  ];

  expect(summarizeSeries({ points }, "weekly", CLOCK)).toBe(
    "Weekly usage chart. First: 60% left, Wed 9:41 AM. Lowest: 5% left, Yesterday 9:41 AM. Latest: 95% left, Today 9:41 AM",
  );
});

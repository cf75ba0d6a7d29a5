import { reduceToDailyRanges } from "./dailyRanges";

const buildPoint = (isoTime, left) => ({ time: Date.parse(isoTime), left });

test("a day's range runs from its highest to its lowest value, at noon", () => {
  const points = [
    buildPoint("2027-01-07T08:00Z", 60),
    buildPoint("2027-01-07T10:00Z", 15),
    buildPoint("2027-01-07T23:59Z", 90),
  ];

  const { ranges } = reduceToDailyRanges({ points });

  expect(ranges).toEqual([
    [buildPoint("2027-01-07T12:00Z", 90), buildPoint("2027-01-07T12:00Z", 15)],
  ]);
});

test("midnight starts a new range", () => {
  const points = [
    buildPoint("2027-01-07T23:59Z", 60),
    buildPoint("2027-01-08T00:00Z", 50),
  ];

  expect(reduceToDailyRanges({ points }).ranges).toHaveLength(2);
});

test("a day without a sync has no range", () => {
  const points = [
    buildPoint("2027-01-05T09:00Z", 60),
    buildPoint("2027-01-08T09:00Z", 50),
  ];

  expect(reduceToDailyRanges({ points }).ranges).toHaveLength(2);
});

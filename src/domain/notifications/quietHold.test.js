import { setTimeZone } from "@test/support/timeZone";
import { applyQuietHold } from "./quietHold";

describe.each([
  ["UTC", "Z"],
  ["America/New_York", "-05:00"],
  ["Asia/Kolkata", "+05:30"],
  ["America/Santiago", "-03:00"],
])("in %s", (timeZone, utcOffset) => {
  const parseLocalTime = (clockTime) =>
    Date.parse(`2027-01-08T${clockTime}${utcOffset}`);

  beforeEach(() => setTimeZone(timeZone));

  test.each(["00:00", "02:30", "06:59:59.999"])(
    "%s moves to 07:00 on the same day",
    (clockTime) => {
      expect(applyQuietHold(parseLocalTime(clockTime))).toBe(
        parseLocalTime("07:00"),
      );
    },
  );

  test.each(["07:00", "07:00:01", "23:59:59.999"])(
    "%s is not held",
    (clockTime) => {
      const fireAt = parseLocalTime(clockTime);

      expect(applyQuietHold(fireAt)).toBe(fireAt);
    },
  );
});

describe("around a daylight-saving change", () => {
  test.each([
    ["America/New_York", "2027-03-14T01:59-05:00", "2027-03-14T07:00-04:00"],
    ["America/New_York", "2027-03-14T03:00-04:00", "2027-03-14T07:00-04:00"],
    ["America/New_York", "2027-11-07T01:30-04:00", "2027-11-07T07:00-05:00"],
    ["America/New_York", "2027-11-07T01:30-05:00", "2027-11-07T07:00-05:00"],
    ["America/Santiago", "2027-09-05T01:00-03:00", "2027-09-05T07:00-03:00"],
    ["America/Santiago", "2027-04-04T00:00-04:00", "2027-04-04T07:00-04:00"],
  ])("in %s, %s moves to %s", (timeZone, isoTime, expectedIsoTime) => {
    setTimeZone(timeZone);

    expect(applyQuietHold(Date.parse(isoTime))).toBe(
      Date.parse(expectedIsoTime),
    );
  });

  test.each([
    "2027-09-04T23:59:59-04:00",
    "2027-04-03T23:59:59-03:00",
    "2027-04-03T23:00:00-04:00",
  ])("in America/Santiago, %s is not held", (isoTime) => {
    setTimeZone("America/Santiago");

    expect(applyQuietHold(Date.parse(isoTime))).toBe(Date.parse(isoTime));
  });
});

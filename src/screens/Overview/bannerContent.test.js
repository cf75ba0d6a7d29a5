import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import {
  buildAccountUsage,
  parseClockTime,
} from "@test/support/domainBuilders";
import { getBannerContent } from "./bannerContent";

/** Takes the options of account A, and optionally those of account B. */
const getContent = (...accountOptions) =>
  getBannerContent(
    accountOptions.map((options, index) =>
      buildAccountUsage({ id: "AB"[index], name: "AB"[index], ...options }),
    ),
    { now: NOW, uses24HourClock: true },
  );

test("shows the account with the highest 5-hour value, and its week", () => {
  expect(
    getContent({ fiveLeft: 40 }, { fiveLeft: 82, weekLeft: 71 }),
  ).toMatchObject({
    accountId: "B",
    title: "Claude · B",
    left: 82,
    valueLabel: "5-hour left",
    detail: "71% left this week",
    alternative: null,
  });
});

test("names Codex for ChatGPT", () => {
  expect(getContent({ provider: "chatgpt" }).detail).toMatch(/Codex/);
});

test("names the window of a weekly-only account", () => {
  expect(
    getContent({ fiveLeft: 0 }, { fiveLeft: null, weekLeft: 90 }),
  ).toMatchObject({ accountId: "B", left: 90, valueLabel: "Weekly left" });
});

test("warns about a low week and offers the account with more room", () => {
  expect(
    getContent({ fiveLeft: 100, weekLeft: 2 }, { fiveLeft: 80, weekLeft: 90 }),
  ).toMatchObject({
    accountId: "A",
    detail: "Only 2% left this week",
    alternative: { accountId: "B", text: "Or use Claude B, with 80% left" },
  });
});

test("offers a weekly-only account when the 5-hour value is low", () => {
  expect(
    getContent({ fiveLeft: 20 }, { fiveLeft: null, weekLeft: 90 }),
  ).toMatchObject({
    accountId: "A",
    detail: expect.stringMatching(/^Only 20% left/),
    alternative: { accountId: "B" },
  });
});

test("shows the age of data from 30 minutes on", () => {
  expect(getContent({ fetchedAt: NOW - 29 * MINUTE_MS }).detail).not.toMatch(
    /ago/,
  );
  expect(getContent({ fetchedAt: NOW - 30 * MINUTE_MS }).detail).toMatch(
    /30m ago/,
  );
});

test("keeps the low-week warning next to the age", () => {
  expect(getContent({ weekLeft: 2, fetchedAt: NOW - HOUR_MS }).detail).toMatch(
    /Only 2% left this week.*1h ago/,
  );
});

test("names the exhausted account that is usable first", () => {
  expect(
    getContent(
      { fiveLeft: 0, fiveResetsAt: parseClockTime("15:00") },
      { weekLeft: 0 },
    ),
  ).toMatchObject({
    title: "All used up",
    detail: "Claude A is back at 15:00",
    countdown: "5h 19m",
  });
});

test("adds the weekday when the refill is not today", () => {
  expect(getContent({ weekLeft: 0 }).detail).toBe(
    "Claude A is back Tue at 09:41",
  );
});

test("gives the date when the refill is on today's weekday next week", () => {
  expect(
    getContent({ weekLeft: 0, weekResetsAt: parseClockTime("01:00", 7) })
      .detail,
  ).toMatch(/Jan 15/);
});

test("has no countdown for an exhausted account without a reset time", () => {
  const content = getContent({ fiveLeft: 0, fiveResetsAt: null });

  expect(content.title).toBe("All used up");
  expect(content.countdown).toBeUndefined();
});

test("points to the login when the only account has expired", () => {
  expect(getContent({ status: "expired" })).toMatchObject({
    title: "No data",
    detail: expect.stringMatching(/expired login/),
  });
});

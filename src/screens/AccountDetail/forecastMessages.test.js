import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import { buildAccountUsage } from "@test/support/domainBuilders";
import { listForecastMessages } from "./forecastMessages";

const listMessages = (usageOptions, now = NOW) =>
  listForecastMessages(buildAccountUsage(usageOptions, now), {
    now,
    uses24HourClock: true,
  });

test("gives the day and a daily budget for a week with 40% left after 3 days", () => {
  expect(listMessages({ weekLeft: 40 })).toMatchObject([
    {
      tone: "warning",
      title: "May run out Sunday, 2 days early",
      body: "About 10% a day lasts until the refill.",
    },
  ]);
});

test("gives the time and an hourly budget for a 5-hour limit with 25% left after 3 hours", () => {
  expect(listMessages({ fiveLeft: 25 })).toMatchObject([
    {
      title: "5-hour limit may run out at 10:41, an hour early",
      body: "About 13% an hour lasts until the refill.",
    },
  ]);
});

test("gives the time for a week that may run out today", () => {
  expect(listMessages({ weekLeft: 10 })[0].title).toBe(
    "May run out at 17:41, 4 days early",
  );
});

test("warns about each limit that may run out", () => {
  expect(listMessages({ fiveLeft: 25, weekLeft: 40 })).toMatchObject([
    { tone: "warning" },
    { tone: "warning" },
  ]);
});

test("does not round a small budget to 0%", () => {
  expect(listMessages({ weekLeft: 1 })[0].body).toMatch(/^Under 1% a day/);
});

test("gives no hourly budget when under an hour remains", () => {
  const [message] = listMessages({
    fiveLeft: 2,
    fiveResetsAt: NOW + 50 * MINUTE_MS,
  });

  expect(message.body).toMatch(/^Slow down/);
});

test("does not predict a time that has passed", () => {
  const [message] = listMessages({ fiveLeft: 25 }, NOW + 90 * MINUTE_MS);

  expect(message.title).toBe("5-hour limit may have run out");
});

test("names the only limit that is on pace", () => {
  expect(listMessages({ fiveLeft: null })).toMatchObject([
    { tone: "success", title: "Weekly limit is on pace" },
  ]);
});

test.each([
  ["stale", { weekLeft: 40, fetchedAt: NOW - 7 * HOUR_MS }],
  ["expired", { weekLeft: 40, status: "expired" }],
  ["refilled", { fiveLeft: 4, fiveResetsAt: NOW, weekLeft: null }],
])("has no message for %s values", (_description, usageOptions) => {
  expect(listMessages(usageOptions)).toEqual([]);
});

test("does not call the week on pace while the 5-hour limit is used up", () => {
  expect(listMessages({ fiveLeft: 0, weekLeft: 80 })).toEqual([]);
});

import { NOW } from "@test/support/builders";
import { buildAccount } from "@test/support/domainBuilders";
import { isSyncDue } from "./syncPolicy";
import { DAY_MS, MINUTE_MS } from "./time";

const AUTOMATIC = { isUserRequested: false };
const USER_REQUESTED = { isUserRequested: true };

describe("an automatic sync", () => {
  test("includes an account that was never tried", () => {
    expect(isSyncDue(buildAccount(), AUTOMATIC, NOW)).toBe(true);
  });

  test("skips an expired account", () => {
    const account = buildAccount({ status: "expired", lastAttemptAt: NOW });

    expect(isSyncDue(account, AUTOMATIC, NOW + DAY_MS)).toBe(false);
  });

  test.each([
    [0, 1],
    [1, 1],
    [2, 2],
    [5, 16],
    [6, 30],
    [2000, 30],
  ])(
    "with failureCount %d waits %d min after the last attempt",
    (failureCount, minuteCount) => {
      const account = buildAccount({ failureCount, lastAttemptAt: NOW });
      const dueAt = NOW + minuteCount * MINUTE_MS;

      expect(isSyncDue(account, AUTOMATIC, dueAt - 1)).toBe(false);
      expect(isSyncDue(account, AUTOMATIC, dueAt)).toBe(true);
    },
  );

  test("includes an account after the clock was set back", () => {
    const account = buildAccount({
      lastAttemptAt: NOW,
      retryAt: NOW + MINUTE_MS,
    });

    expect(isSyncDue(account, AUTOMATIC, NOW - DAY_MS)).toBe(true);
  });
});

test.each([
  ["was just tried", {}],
  ["is expired", { status: "expired" }],
  ["is backing off", { status: "error", failureCount: 6 }],
])("a requested sync includes an account that %s", (_description, fields) => {
  const account = buildAccount({ lastAttemptAt: NOW, ...fields });

  expect(isSyncDue(account, USER_REQUESTED, NOW)).toBe(true);
});

test.each([
  ["an automatic", AUTOMATIC],
  ["a requested", USER_REQUESTED],
])(
  "%s sync skips an account until its Retry-After ends",
  (_description, request) => {
    const retryAt = NOW + 10 * MINUTE_MS;
    const account = buildAccount({
      lastAttemptAt: NOW,
      failureCount: 1,
      retryAt,
    });

    expect(isSyncDue(account, request, retryAt - 1)).toBe(false);
    expect(isSyncDue(account, request, retryAt)).toBe(true);
  },
);

import {
  AUTH_FAILURE,
  buildUsageResult,
  NETWORK_FAILURE,
  NO_LIMITS_FAILURE,
  NOW,
} from "@test/support/builders";
import { buildAccount } from "@test/support/domainBuilders";
import { DEFAULT_SETTINGS } from "./settings";
import { getSyncChanges } from "./syncResult";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";

const STATE = { refillWatches: [], settings: DEFAULT_SETTINGS };

const RESULTS = {
  success: buildUsageResult(),
  auth: AUTH_FAILURE,
  network: NETWORK_FAILURE,
  unavailable: NO_LIMITS_FAILURE,
};

/** Returns the account after a sync at NOW. */
const applyResult = (accountFields, result) => {
  const account = buildAccount(accountFields);
  return {
    ...account,
    ...getSyncChanges(STATE, account, result, NOW).accountChanges,
  };
};

const getSnapshots = (result) =>
  getSyncChanges(STATE, buildAccount(), result, NOW).snapshots;

test.each([
  ["ok", "auth", "expired"],
  ["ok", "network", "error"],
  ["ok", "unavailable", "unavailable"],
  ["error", "success", "ok"],
  ["error", "auth", "expired"],
  ["error", "unavailable", "unavailable"],
  ["unavailable", "success", "ok"],
  ["unavailable", "auth", "expired"],
  ["unavailable", "network", "unavailable"],
  ["expired", "success", "ok"],
  ["expired", "network", "expired"],
  ["expired", "unavailable", "unavailable"],
])(
  "status %s with the result %s gives status %s",
  (status, resultName, expectedStatus) => {
    expect(applyResult({ status }, RESULTS[resultName]).status).toBe(
      expectedStatus,
    );
  },
);

test.each(["fiveLeft", "weekLeft"])(
  "a result with only %s missing gives status ok",
  (field) => {
    expect(applyResult({}, buildUsageResult({ [field]: null })).status).toBe(
      "ok",
    );
  },
);

test("a result with both windows missing gives status unavailable", () => {
  const result = buildUsageResult({ fiveLeft: null, weekLeft: null });

  expect(applyResult({}, result).status).toBe("unavailable");
});

test.each(["success", "unavailable"])(
  "the result %s sets lastSyncAt",
  (resultName) => {
    expect(applyResult({}, RESULTS[resultName]).lastSyncAt).toBe(NOW);
  },
);

describe.each(["auth", "network"])("the failure %s", (resultName) => {
  test("keeps lastSyncAt", () => {
    const lastSyncAt = NOW - HOUR_MS;

    expect(applyResult({ lastSyncAt }, RESULTS[resultName]).lastSyncAt).toBe(
      lastSyncAt,
    );
  });

  test("replaces no snapshot", () => {
    expect(getSnapshots(RESULTS[resultName])).toBeUndefined();
  });
});

test("the failure unavailable replaces both values with null", () => {
  expect(getSnapshots(RESULTS.unavailable)).toMatchObject([
    { leftPercent: null },
    { leftPercent: null },
  ]);
});

test("a failure is recorded on the account", () => {
  expect(applyResult({ failureCount: 2 }, NETWORK_FAILURE)).toMatchObject({
    failureCount: 3,
    lastError: "timeout",
    lastAttemptAt: NOW,
  });
});

test("a success clears the recorded failures", () => {
  const failureFields = {
    failureCount: 3,
    lastError: "rate_limited",
    retryAt: NOW,
  };

  expect(applyResult(failureFields, RESULTS.success)).toMatchObject({
    failureCount: 0,
    lastError: null,
    retryAt: null,
  });
});

test.each([
  ["is ignored at 0", 0, null],
  ["sets retryAt", 10 * MINUTE_MS, NOW + 10 * MINUTE_MS],
  ["is capped at an hour", DAY_MS, NOW + HOUR_MS],
])("retryAfterMs %s", (_description, retryAfterMs, expectedRetryAt) => {
  expect(applyResult({}, { ...NETWORK_FAILURE, retryAfterMs }).retryAt).toBe(
    expectedRetryAt,
  );
});

test("a result without planName or loginExpiresAt keeps the stored ones", () => {
  const storedFields = { planName: "Max 20x", loginExpiresAt: NOW + DAY_MS };

  expect(applyResult(storedFields, RESULTS.success)).toMatchObject(
    storedFields,
  );
});

test("a loginExpiresAt next to a failure is stored", () => {
  const result = { ...NETWORK_FAILURE, loginExpiresAt: "2027-01-18T09:41:00Z" };

  expect(applyResult({}, result).loginExpiresAt).toBe(NOW + 10 * DAY_MS);
});

test("a monthly-only plan stores its name, limit and credits", () => {
  const credits = { label: "Credits", balance: 12, currency: null };
  const extraLimits = [
    {
      label: "Monthly",
      scope: "plan",
      durationMs: null,
      left: 64,
      resetsAt: null,
    },
  ];

  const account = applyResult(
    {},
    { ...RESULTS.unavailable, planName: "Free", extraLimits, credits },
  );

  expect(account).toMatchObject({
    planName: "Free",
    extraLimits: [{ label: "Monthly", leftPercent: 64 }],
    credits,
  });
});

import fc from "fast-check";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/time";
import { AUTH_FAILURE, NETWORK_FAILURE } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import { getPropertyParameters } from "@test/support/propertyParameters";
import { runRefillSimulation } from "./runRefillSimulation";
import { getHoldEndTime } from "./simulatedLimit";

// All times are multiples of this, because the notifier displays a fireAt under 5 s away at once.
const TIME_STEP_MS = 5 * SECOND_MS;

const createMultipleArbitrary = (unit, min, max) =>
  fc.integer({ min, max }).map((count) => count * unit);

const defineCommand = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

// Repeated values are weights: most commands act on the same limit, so that they interact.
const LIMIT_FIELDS = {
  accountIndex: fc.constantFrom(0, 0, 1),
  window: fc.constantFrom("five_hour", "five_hour", "five_hour", "weekly"),
};

const commandArbitrary = fc.oneof(
  defineCommand("consumeQuota", 24, {
    ...LIMIT_FIELDS,
    percent: fc.constantFrom(1, 5, 30, 64, 65, 80, 90, 100),
  }),
  defineCommand("syncAccounts", 30, {
    failure: fc.constant(null),
    jitterMs: createMultipleArbitrary(TIME_STEP_MS, -4, 4),
  }),
  defineCommand("syncAccounts", 3, {
    failure: fc.constantFrom(AUTH_FAILURE, NETWORK_FAILURE),
  }),
  defineCommand("resetWindow", 5, LIMIT_FIELDS),
  defineCommand("advanceClock", 10, {
    durationMs: createMultipleArbitrary(10 * MINUTE_MS, 1, 24),
  }),
  defineCommand("advanceToReset", 10, {
    ...LIMIT_FIELDS,
    offsetMs: createMultipleArbitrary(TIME_STEP_MS, -14, 14),
  }),
  defineCommand("restartApp", 6),
  defineCommand("changeSetting", 10, {
    name: fc.constantFrom("refillNotify", "quietHold"),
    isOn: fc.constantFrom(true, true, false),
  }),
  defineCommand("removeAccount", 1, { accountIndex: fc.nat(1) }),
);

const scenarioArbitrary = fc.noBias(
  fc.record({
    startTime: fc
      .nat(23)
      .map((hour) => parseClockTime("00:00") + hour * HOUR_MS),
    quietHold: fc.boolean(),
    commands: fc.array(commandArbitrary, { maxLength: 100, size: "max" }),
  }),
);

const assertProperty = (runCount, assertResult) =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      assertResult(await runRefillSimulation(scenario));
    }),
    getPropertyParameters(runCount),
  );

const formatRefills = (refills) =>
  refills
    .map(
      ({ accountId, window, fireAt }) =>
        `${new Date(fireAt).toISOString()} ${accountId} ${window}`,
    )
    .sort();

test("no refill is delivered twice, and none is missed or late while the toggle is on", () =>
  assertProperty(40, ({ deliveries, expectedRefills }) => {
    const refills = deliveries.filter(({ kind }) => kind === "refill");

    expect(formatRefills(refills)).toEqual(formatRefills(expectedRefills));
  }));

test("no notification is delivered inside the hold", () =>
  assertProperty(15, ({ deliveries }) => {
    expect(
      deliveries.filter(
        ({ isHoldOn, fireAt }) => isHoldOn && fireAt < getHoldEndTime(fireAt),
      ),
    ).toEqual([]);
  }));

test("no notification is delivered for a removed account", () =>
  assertProperty(15, ({ deliveries }) => {
    expect(
      deliveries.filter(({ isAccountRemoved }) => isAccountRemoved),
    ).toEqual([]);
  }));

import { buildLimit } from "@dev/standIns/usageScripts";
import { DAY_MS, HOUR_MS } from "@domain/time";

/** A Friday. */
export const NOW = Date.parse("2027-01-08T09:41:00Z");

export const AUTH_FAILURE = { failure: "auth", errorCode: "signed_out" };
export const NETWORK_FAILURE = { failure: "network", errorCode: "timeout" };
export const NO_LIMITS_FAILURE = {
  failure: "unavailable",
  errorCode: "no_limits",
};

/** Builds a successful fetchUsage result. A null `fiveLeft` or `weekLeft` omits that window. */
export const buildUsageResult = ({
  fiveLeft = 80,
  fiveResetsAt = NOW + 2 * HOUR_MS,
  weekLeft = 80,
  weekResetsAt = NOW + 4 * DAY_MS,
  ...optionalFields
} = {}) => ({
  five: buildLimit(fiveLeft, fiveLeft === null ? null : fiveResetsAt),
  week: buildLimit(weekLeft, weekLeft === null ? null : weekResetsAt),
  ...optionalFields,
});

/** Builds a scenario account. `usageOptions` are those of buildUsageResult. */
export const buildScenarioAccount = (
  provider,
  name,
  usageOptions,
  scenarioFields,
) => ({
  provider,
  name,
  usage: buildUsageResult(usageOptions),
  ...scenarioFields,
});

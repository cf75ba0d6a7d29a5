import { DAY_MS, HOUR_MS } from "@domain/time";

const DURATION_TOLERANCE = 0.05;

const PLAN_NAMES = new Map([
  ["prolite", "Pro 100"],
  ["pro", "Pro 200"],
  ["promax", "Pro 500"],
  ["self_serve_business_prolite", "Business Premium"],
  ["self_serve_business_usage_based", "Business"],
  ["enterprise_cbp_usage_based", "Enterprise"],
]);

const NAMED_DURATIONS = [
  { label: "Daily", nominalMs: DAY_MS },
  { label: "Monthly", nominalMs: 30 * DAY_MS },
  { label: "Annual", nominalMs: 365 * DAY_MS },
];

/** planType is an open set, so an unlisted value is shown capitalized. */
export const getPlanName = (planType) =>
  PLAN_NAMES.get(planType) ??
  planType[0].toUpperCase() + planType.slice(1).replace(/_/g, " ");

export const matchesDuration = (durationMs, nominalMs) =>
  Math.abs(durationMs - nominalMs) <= nominalMs * DURATION_TOLERANCE;

export const getDurationLabel = (durationMs) => {
  const namedDuration = NAMED_DURATIONS.find(({ nominalMs }) =>
    matchesDuration(durationMs, nominalMs),
  );
  if (namedDuration) {
    return namedDuration.label;
  }
  return durationMs < 2 * DAY_MS
    ? `${Math.ceil(durationMs / HOUR_MS)}-hour`
    : `${Math.round(durationMs / DAY_MS)}-day`;
};

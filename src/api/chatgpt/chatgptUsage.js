import * as v from "valibot";
import {
  LabelSchema,
  NumberSchema,
  PositiveSecondsSchema,
  SecondsSchema,
  createListSchema,
  fallBackToNull,
  parseJson,
} from "@api/schemas";
import { buildUsageResult, buildWindow } from "@api/usageResult";
import { SECOND_MS } from "@domain/time";
import { WINDOWS, WINDOW_DURATIONS_MS } from "@domain/windows";
import { assertUsageSuccess } from "./chatgptFailures";
import {
  getDurationLabel,
  getPlanName,
  matchesDuration,
} from "./chatgptLabels";

const DEFAULT_WINDOWS_BY_SLOT = {
  primary_window: "five_hour",
  secondary_window: "weekly",
};

const SlotSchema = fallBackToNull(
  v.object({
    used_percent: NumberSchema,
    limit_window_seconds: v.nullish(PositiveSecondsSchema, null),
    reset_at: fallBackToNull(PositiveSecondsSchema),
    reset_after_seconds: fallBackToNull(SecondsSchema),
  }),
);

const RateLimitSchema = fallBackToNull(
  v.object({ primary_window: SlotSchema, secondary_window: SlotSchema }),
);

const BalanceSchema = v.pipe(
  v.union([v.number(), LabelSchema]),
  v.transform(Number),
  NumberSchema,
  v.toMinValue(0),
);

const UsageSchema = v.object({
  plan_type: fallBackToNull(LabelSchema),
  rate_limit: RateLimitSchema,
  code_review_rate_limit: RateLimitSchema,
  additional_rate_limits: v.fallback(
    createListSchema(
      v.object({ limit_name: LabelSchema, rate_limit: RateLimitSchema }),
    ),
    [],
  ),
  credits: fallBackToNull(
    v.union([
      v.object({ unlimited: v.literal(true) }),
      v.object({ has_credits: v.literal(true), balance: BalanceSchema }),
    ]),
  ),
});

// A plan without limits reports null or absent windows. Any other body without
// a readable window is a changed format, which must not erase the last values.
const NoLimitsSchema = v.pipe(
  v.object({
    plan_type: v.optional(v.string()),
    rate_limit: v.nullish(
      v.object({
        primary_window: v.optional(v.null()),
        secondary_window: v.optional(v.null()),
      }),
    ),
  }),
  v.minEntries(1),
);

const getResetTime = (slot, now) => {
  if (slot.reset_at !== null) {
    return slot.reset_at * SECOND_MS;
  }
  return slot.reset_after_seconds === null
    ? null
    : now + slot.reset_after_seconds * SECOND_MS;
};

const findWindowByDuration = (durationMs) =>
  WINDOWS.find((window) =>
    matchesDuration(durationMs, WINDOW_DURATIONS_MS[window]),
  );

/** Either slot can hold any window, so the duration decides when there is one. */
const listLimits = (rateLimit, now) =>
  Object.entries(rateLimit ?? {})
    .filter(([, slot]) => slot)
    .map(([slotName, slot]) => {
      const durationMs =
        slot.limit_window_seconds && slot.limit_window_seconds * SECOND_MS;
      return {
        window: durationMs
          ? findWindowByDuration(durationMs)
          : DEFAULT_WINDOWS_BY_SLOT[slotName],
        durationMs,
        values: buildWindow(slot.used_percent, getResetTime(slot, now)),
      };
    });

const buildExtraLimit = ({ durationMs, values }, label, scope) => ({
  label,
  scope,
  durationMs,
  ...values,
});

const getModelLimits = (usage, now) =>
  [
    ...usage.additional_rate_limits,
    { limit_name: "Code review", rate_limit: usage.code_review_rate_limit },
  ].flatMap((model) =>
    listLimits(model.rate_limit, now).map((limit) =>
      buildExtraLimit(limit, model.limit_name, "model"),
    ),
  );

export const parseChatgptUsage = (response) => {
  assertUsageSuccess(response);
  const body = parseJson(v.unknown(), response.body);
  const usage = v.parse(UsageSchema, body);
  const limits = listLimits(usage.rate_limit, response.receivedAt);
  if (limits.length === 0) {
    v.assert(NoLimitsSchema, body);
  }
  const planLimits = limits
    .filter(({ window }) => !window)
    .map((limit) =>
      buildExtraLimit(limit, getDurationLabel(limit.durationMs), "plan"),
    );

  return buildUsageResult({
    five: limits.find(({ window }) => window === "five_hour")?.values,
    week: limits.find(({ window }) => window === "weekly")?.values,
    planName: usage.plan_type && getPlanName(usage.plan_type),
    extraLimits: [...planLimits, ...getModelLimits(usage, response.receivedAt)],
    credits: usage.credits && {
      label: "Credits",
      balance: usage.credits.unlimited ? null : usage.credits.balance,
      currency: null,
    },
  });
};

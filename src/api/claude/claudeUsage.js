import * as v from "valibot";
import {
  LabelSchema,
  NumberSchema,
  TimestampSchema,
  createBoundedArraySchema,
  createListSchema,
  fallBackToNull,
  parseJson,
} from "@api/schemas";
import { buildUsageResult, buildWindow } from "@api/usageResult";
import { WINDOW_DURATIONS_MS } from "@domain/windows";
import { assertClaudeSuccess } from "./claudeFailures";

const CENTS_PER_DOLLAR = 100;

const TopLevelWindowSchema = fallBackToNull(
  v.pipe(
    v.object({
      utilization: NumberSchema,
      resets_at: fallBackToNull(TimestampSchema),
    }),
    v.transform((field) => buildWindow(field.utilization, field.resets_at)),
  ),
);

const LimitSchema = v.object({
  kind: v.string(),
  percent: NumberSchema,
  resets_at: fallBackToNull(TimestampSchema),
  scope: fallBackToNull(
    v.object({ model: v.object({ display_name: LabelSchema }) }),
  ),
});

const CentsSchema = v.pipe(NumberSchema, v.minValue(0));

const AmountSchema = v.pipe(
  v.object({ amount_minor: CentsSchema }),
  v.transform((amount) => amount.amount_minor),
);

const UsageSchema = v.object({
  five_hour: TopLevelWindowSchema,
  seven_day: TopLevelWindowSchema,
  seven_day_opus: TopLevelWindowSchema,
  seven_day_sonnet: TopLevelWindowSchema,
  limits: v.fallback(createListSchema(LimitSchema), []),
  spend: fallBackToNull(
    v.object({
      enabled: v.literal(true),
      limit: v.nullable(AmountSchema),
      used: AmountSchema,
    }),
  ),
  extra_usage: fallBackToNull(
    v.object({
      is_enabled: v.literal(true),
      monthly_limit: v.nullable(CentsSchema),
      used_credits: CentsSchema,
    }),
  ),
});

// A plan without limits reports explicit nulls. Any other body without a
// readable window is a changed format, which must not erase the last values.
const NullWindowSchema = v.nullish(v.object({ utilization: v.null() }));
const NoLimitsSchema = v.pipe(
  v.object({
    five_hour: NullWindowSchema,
    seven_day: NullWindowSchema,
    limits: v.nullish(
      createBoundedArraySchema(
        v.union([
          v.null(),
          v.object({ percent: v.null() }),
          v.object({
            kind: v.pipe(v.string(), v.notValues(["session", "weekly_all"])),
          }),
        ]),
      ),
    ),
  }),
  v.minEntries(1),
);

const findWindow = ({ limits }, kind) => {
  const limit = limits.find((entry) => entry.kind === kind);
  return limit && buildWindow(limit.percent, limit.resets_at);
};

const getModelLimits = (usage) => {
  const windowsByModel = new Map([
    ["Opus", usage.seven_day_opus],
    ["Sonnet", usage.seven_day_sonnet],
    ...usage.limits
      .filter(({ kind, scope }) => kind === "weekly_scoped" && scope)
      .map((limit) => [
        limit.scope.model.display_name,
        buildWindow(limit.percent, limit.resets_at),
      ]),
  ]);
  return [...windowsByModel]
    .filter(([, window]) => window)
    .map(([label, window]) => ({
      label,
      scope: "model",
      durationMs: WINDOW_DURATIONS_MS.weekly,
      ...window,
    }));
};

const buildExtraUsage = (limitCents, usedCents) => ({
  label: "Extra usage",
  balance:
    limitCents === null
      ? null
      : Math.max(0, limitCents - usedCents) / CENTS_PER_DOLLAR,
  currency: "USD",
});

const getCredits = ({ spend, extra_usage: extraUsage }) =>
  spend
    ? buildExtraUsage(spend.limit, spend.used)
    : extraUsage &&
      buildExtraUsage(extraUsage.monthly_limit, extraUsage.used_credits);

export const parseClaudeUsage = (response, planName) => {
  assertClaudeSuccess(response);
  const body = parseJson(v.unknown(), response.body);
  const usage = v.parse(UsageSchema, body);
  const five = findWindow(usage, "session") ?? usage.five_hour;
  const week = findWindow(usage, "weekly_all") ?? usage.seven_day;
  if (!five && !week) {
    v.assert(NoLimitsSchema, body);
  }
  return buildUsageResult({
    five,
    week,
    planName,
    extraLimits: getModelLimits(usage),
    credits: getCredits(usage),
  });
};

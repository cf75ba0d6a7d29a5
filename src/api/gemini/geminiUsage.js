import * as v from "valibot";
import { GEMINI } from "@api/endpoints";
import { ProviderError } from "@api/failures";
import {
  PositiveSecondsSchema,
  createBoundedArraySchema,
  createListSchema,
  fallBackToNull,
  parseJson,
} from "@api/schemas";
import { buildUsageResult, buildWindow } from "@api/usageResult";
import { SECOND_MS } from "@domain/time";
import { assertGeminiSuccess } from "./geminiFailures";

const PLAN_NAMES = { 1: "Free", 2: "Pro", 3: "Ultra", 4: "Plus", 6: "Ultra" };
const FIVE_HOUR_BUCKET_TYPE = 1;
const WEEKLY_BUCKET_TYPE = 2;
const PERMISSION_DENIED_CODE = 7;
const UNAUTHENTICATED_CODE = 16;
const WORKSPACE_WITHOUT_LIMITS_CODE = 1007;
const NANOSECONDS_PER_MS = 1e6;

/** Converts a fraction to percent. Usage can overshoot 1; above 1.5 the unit has changed. */
export const UsedFractionSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(1.5),
  v.transform((fraction) => fraction * 100),
);

const UsageRowsSchema = createListSchema(
  v.looseTuple([v.literal("wrb.fr"), v.literal(GEMINI.usageRpcId)]),
);

const NoLimitsErrorSchema = v.tuple([
  v.literal(PERMISSION_DENIED_CODE),
  v.unknown(),
  v.pipe(
    createListSchema(
      v.tuple([
        v.pipe(v.string(), v.endsWith("BardErrorInfo")),
        v.tuple([v.literal(WORKSPACE_WITHOUT_LIMITS_CODE)]),
      ]),
    ),
    v.nonEmpty(),
  ),
]);

const SignedOutErrorSchema = v.tuple([
  v.picklist([PERMISSION_DENIED_CODE, UNAUTHENTICATED_CODE]),
]);

const PayloadSchema = v.tuple([
  fallBackToNull(v.number()),
  createBoundedArraySchema(v.unknown()),
]);

const NanosecondsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1e9));

const ResetSchema = v.pipe(
  v.tuple([v.tuple([PositiveSecondsSchema, v.fallback(NanosecondsSchema, 0)])]),
  v.transform(
    ([[seconds, nanoseconds]]) =>
      seconds * SECOND_MS + Math.floor(nanoseconds / NANOSECONDS_PER_MS),
  ),
);

// The first element is the number of remaining compute units.
const BucketSchema = v.pipe(
  v.tuple([
    v.unknown(),
    fallBackToNull(UsedFractionSchema),
    v.pipe(v.number(), v.integer()),
    fallBackToNull(ResetSchema),
  ]),
  v.transform(([, usedPercent, type, resetsAt]) => ({
    type,
    values: usedPercent === null ? null : buildWindow(usedPercent, resetsAt),
  })),
);

/** The body alternates between length lines and lines with a JSON array of rows. */
const findUsageRow = (body) => {
  const rowsLine = body
    .split("\n")
    .find(
      (line) =>
        line.startsWith("[") &&
        line.includes("wrb.fr") &&
        line.includes(GEMINI.usageRpcId),
    );
  const [row = []] = parseJson(UsageRowsSchema, rowsLine);
  return { payload: row[2], error: row[5] };
};

const parsePayload = (payload) => {
  const [plan, items] = parseJson(PayloadSchema, payload);
  const buckets = v.parse(createListSchema(BucketSchema), items);
  const fiveBucket = buckets.find(({ type }) => type === FIVE_HOUR_BUCKET_TYPE);
  const weekBucket = buckets.find(({ type }) => type === WEEKLY_BUCKET_TYPE);
  const five = fiveBucket?.values;
  const week = weekBucket?.values;

  const isPlanWithoutLimits =
    !fiveBucket && !weekBucket && buckets.length === items.length;
  if (!five && !week && !isPlanWithoutLimits) {
    throw new ProviderError("unexpected_response");
  }
  return buildUsageResult({ five, week, planName: PLAN_NAMES[plan] });
};

export const parseGeminiUsage = (response) => {
  assertGeminiSuccess(response);
  const { payload, error } = findUsageRow(response.body);
  if (v.is(NoLimitsErrorSchema, error)) {
    return buildUsageResult({ five: null, week: null });
  }
  if (v.is(SignedOutErrorSchema, error)) {
    throw new ProviderError("signed_out");
  }
  if (error?.[0]) {
    throw new ProviderError("server_error");
  }
  return parsePayload(payload);
};

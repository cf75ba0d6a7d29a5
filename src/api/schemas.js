import * as v from "valibot";

export const MAX_LIST_LENGTH = 100;
const MAX_LABEL_LENGTH = 100;

/** Reads an absent or invalid value as null, so its valid siblings are kept. */
export const fallBackToNull = (schema) => v.fallback(v.nullable(schema), null);

export const parseOrNull = (schema, input) =>
  v.parse(fallBackToNull(schema), input, { abortEarly: true });

export const createJsonSchema = (schema) =>
  v.pipe(v.string(), v.parseJson(), schema);

/** Throws if text is not JSON that matches schema. */
export const parseJson = (schema, text) =>
  v.parse(createJsonSchema(schema), text, { abortEarly: true });

/** Checks the length before any item: a 5 MB body can hold millions of them. */
export const createBoundedArraySchema = (itemSchema) =>
  v.pipe(
    v.custom(Array.isArray),
    v.maxLength(MAX_LIST_LENGTH),
    v.array(itemSchema),
  );

/** A list of bounded length whose invalid items are dropped. */
export const createListSchema = (itemSchema) =>
  v.pipe(
    createBoundedArraySchema(fallBackToNull(itemSchema)),
    v.filterItems((item) => item !== null),
  );

export const NumberSchema = v.pipe(v.number(), v.finite());

// The maximum is the year 2286 as a Unix time; a larger value has another unit.
export const SecondsSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(1e10),
);

export const PositiveSecondsSchema = v.pipe(SecondsSchema, v.minValue(1));

export const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

export const LabelSchema = v.pipe(TextSchema, v.maxLength(MAX_LABEL_LENGTH));

/** Converts an ISO 8601 timestamp to epoch milliseconds. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
);

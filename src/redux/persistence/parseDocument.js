import * as v from "valibot";

const VersionedDocument = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({
    schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
);

/** Returns { records }, or { failure } with "invalid" or "newer_version". */
export const parseDocument = (text, schemaVersion, recordsSchema) => {
  const document = v.safeParse(VersionedDocument, text);
  if (!document.success) {
    return { failure: "invalid" };
  }
  if (document.output.schemaVersion > schemaVersion) {
    return { failure: "newer_version" };
  }
  const records = v.safeParse(recordsSchema, document.output);
  return records.success ? { records: records.output } : { failure: "invalid" };
};

import * as v from "valibot";
import { DEFAULT_SETTINGS } from "@domain/settings";
import { StoredRecords } from "./stateSchema";

const SCHEMA_VERSION = 1;

const VersionedDocument = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({
    schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
);

export const EMPTY_RECORDS = {
  accounts: [],
  snapshots: [],
  refillWatches: [],
  settings: DEFAULT_SETTINGS,
  pendingNotifications: [],
};

export const serializeState = ({
  accounts,
  snapshots,
  refillWatches,
  settings,
  pendingNotifications,
}) =>
  JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    accounts,
    snapshots,
    refillWatches,
    settings,
    pendingNotifications,
  });

/** Returns { records }, or { failure } with "invalid" or "newer_version". */
export const parseState = (text) => {
  const document = v.safeParse(VersionedDocument, text);
  if (!document.success) {
    return { failure: "invalid" };
  }
  if (document.output.schemaVersion > SCHEMA_VERSION) {
    return { failure: "newer_version" };
  }
  const records = v.safeParse(StoredRecords, document.output);
  return records.success ? { records: records.output } : { failure: "invalid" };
};

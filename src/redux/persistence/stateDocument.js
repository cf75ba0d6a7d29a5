import { DEFAULT_SETTINGS } from "@domain/settings";
import { parseDocument } from "./parseDocument";
import { StoredRecords } from "./stateSchema";

const SCHEMA_VERSION = 1;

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

export const parseState = (text) =>
  parseDocument(text, SCHEMA_VERSION, StoredRecords);

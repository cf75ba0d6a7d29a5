import * as v from "valibot";
import { HISTORY_KEY_PREFIX } from "./recordKeys";

const SCHEMA_VERSION = 1;

const HistoryDocument = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    schemaVersion: v.number(),
    // isValidRow checks the rows, so that one damaged row does not discard the others.
    rows: v.optional(v.custom(Array.isArray), []),
  }),
);

// A row is [fetchedAt, fiveLeft, fiveResetsAt, weekLeft, weekResetsAt].
const ROW_LENGTH = 5;

const isValidRow = (row) =>
  Array.isArray(row) &&
  row.length === ROW_LENGTH &&
  row[0] !== null &&
  row.every((value) => value === null || Number.isFinite(value));

const encodeRow = ({ fetchedAt, five_hour: five, weekly: week }) => [
  fetchedAt,
  five?.leftPercent ?? null,
  five?.resetsAt ?? null,
  week?.leftPercent ?? null,
  week?.resetsAt ?? null,
];

const decodeLimit = (leftPercent, resetsAt) =>
  leftPercent === null ? null : { leftPercent, resetsAt };

const decodeRow = ([
  fetchedAt,
  fiveLeft,
  fiveResetsAt,
  weekLeft,
  weekResetsAt,
]) => ({
  fetchedAt,
  five_hour: decodeLimit(fiveLeft, fiveResetsAt),
  weekly: decodeLimit(weekLeft, weekResetsAt),
});

/** Resolves to the account's samples. Rejects for a newer format, so that it is not overwritten. */
export const readHistory = async (keyValueStore, accountId) => {
  const text = await keyValueStore.getItem(HISTORY_KEY_PREFIX + accountId);
  const { success, output: document } = v.safeParse(HistoryDocument, text);
  if (!success) {
    return [];
  }
  if (document.schemaVersion > SCHEMA_VERSION) {
    throw new Error(
      `Unsupported history schemaVersion: expected ${SCHEMA_VERSION}, received ${document.schemaVersion}`,
    );
  }
  return document.rows.filter(isValidRow).map(decodeRow);
};

export const writeHistory = (keyValueStore, accountId, samples) =>
  keyValueStore.setItem(
    HISTORY_KEY_PREFIX + accountId,
    JSON.stringify({
      schemaVersion: SCHEMA_VERSION,
      rows: samples.map(encodeRow),
    }),
  );

export const removeHistory = (keyValueStore, accountId) =>
  keyValueStore.removeItem(HISTORY_KEY_PREFIX + accountId);

export const listHistoryAccountIds = async (keyValueStore) =>
  (await keyValueStore.getAllKeys())
    .filter((key) => key.startsWith(HISTORY_KEY_PREFIX))
    .map((key) => key.slice(HISTORY_KEY_PREFIX.length));

import * as v from "valibot";
import { appendSample } from "@domain/history";
import { parseDocument } from "./parseDocument";
import { HISTORY_KEY_PREFIX } from "./recordKeys";

const SCHEMA_VERSION = 1;

// isValidRow checks the rows, so that one damaged row does not discard the others.
const HistoryRecords = v.object({ rows: v.custom(Array.isArray) });

const isValidLimit = (leftPercent, resetsAt) =>
  leftPercent === null ||
  (Number.isFinite(leftPercent) &&
    leftPercent >= 0 &&
    leftPercent <= 100 &&
    (resetsAt === null || Number.isFinite(resetsAt)));

// A row is [fetchedAt, fiveLeft, fiveResetsAt, weekLeft, weekResetsAt].
const isValidRow = (row) =>
  Array.isArray(row) &&
  Number.isFinite(row[0]) &&
  isValidLimit(row[1], row[2]) &&
  isValidLimit(row[3], row[4]);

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

/** Resolves to { samples }, or to { failure } with "invalid" or "newer_version". */
const readDocument = async (keyValueStore, accountId) => {
  const text = await keyValueStore.getItem(HISTORY_KEY_PREFIX + accountId);
  if (text === null) {
    return { samples: [] };
  }
  const { records, failure } = parseDocument(
    text,
    SCHEMA_VERSION,
    HistoryRecords,
  );
  return failure
    ? { failure }
    : { samples: records.rows.filter(isValidRow).map(decodeRow) };
};

/** Resolves to the account's samples. Rejects for an invalid or newer document. */
export const readHistory = async (keyValueStore, accountId) => {
  const { samples, failure } = await readDocument(keyValueStore, accountId);
  if (failure) {
    throw new Error(
      `Unreadable history for accountId ${accountId}: ${failure}`,
    );
  }
  return samples;
};

export const writeHistory = (keyValueStore, accountId, samples) =>
  keyValueStore.setItem(
    HISTORY_KEY_PREFIX + accountId,
    JSON.stringify({
      schemaVersion: SCHEMA_VERSION,
      rows: samples.map(encodeRow),
    }),
  );

/** Leaves an invalid or newer document unchanged; readHistory reports it. */
export const appendToHistory = async (keyValueStore, accountId, sample) => {
  const { samples } = await readDocument(keyValueStore, accountId);
  if (samples) {
    await writeHistory(keyValueStore, accountId, appendSample(samples, sample));
  }
};

export const removeHistory = (keyValueStore, accountId) =>
  keyValueStore.removeItem(HISTORY_KEY_PREFIX + accountId);

export const listHistoryAccountIds = async (keyValueStore) =>
  (await keyValueStore.getAllKeys())
    .filter((key) => key.startsWith(HISTORY_KEY_PREFIX))
    .map((key) => key.slice(HISTORY_KEY_PREFIX.length));

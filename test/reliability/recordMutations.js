import fc from "fast-check";

const LIST_NAMES = [
  "accounts",
  "snapshots",
  "refillWatches",
  "pendingNotifications",
];

// The epoch, and both ends of the range of Date.
const BOUNDARY_TIMES = [0, -8.64e15, 8.64e15];

const listFieldValues = (records, field) => [
  ...new Set(records.map((record) => record[field])),
  ...(field.endsWith("At") ? BOUNDARY_TIMES : []),
];

/** Generates records with one of them deleted, repeated or changed in one field. */
const mutateList = (records) =>
  fc.nat(records.length - 1).chain((index) => {
    const record = records[index];
    const changedRecords = Object.keys(record).flatMap((field) =>
      listFieldValues(records, field)
        .filter((value) => value !== record[field])
        .map((value) => ({ ...record, [field]: value })),
    );
    return fc.oneof(
      {
        weight: 1,
        arbitrary: fc.constantFrom(records.toSpliced(index, 1), [
          ...records,
          record,
        ]),
      },
      {
        weight: 3,
        arbitrary: fc
          .constantFrom(...changedRecords)
          .map((changed) => records.with(index, changed)),
      },
    );
  });

/** Generates state documents whose values keep their types, but whose records can disagree. */
export const mutateRecords = (document) =>
  fc.constantFrom(...LIST_NAMES).chain((listName) =>
    mutateList(document[listName]).map((records) => ({
      ...document,
      [listName]: records,
    })),
  );

import { isAnyOf } from "@reduxjs/toolkit";
import { accountRemoved, accountUsageCleared } from "../actions";

// Reducer parts for the slices whose state is a list of records with an accountId.

export const deletesAccountRecords = isAnyOf(
  accountRemoved,
  accountUsageCleared,
);

export const omitAccountRecords = (records, accountId) =>
  records.filter((record) => record.accountId !== accountId);

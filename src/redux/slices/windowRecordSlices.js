import { createSlice } from "@reduxjs/toolkit";
import { stateLoaded, syncResultReceived } from "../actions";
import { deletesAccountRecords, omitAccountRecords } from "./accountRecords";

/** Creates a slice with one record per account and window, which each answered sync replaces. */
const createWindowRecordSlice = (name) =>
  createSlice({
    name,
    initialState: [],
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addCase(stateLoaded, (_records, { payload }) => payload[name])
        .addCase(syncResultReceived, (records, { payload }) =>
          payload[name]
            ? [
                ...omitAccountRecords(records, payload.accountId),
                ...payload[name],
              ]
            : records,
        )
        .addMatcher(deletesAccountRecords, (records, { payload: accountId }) =>
          omitAccountRecords(records, accountId),
        ),
  });

export const snapshotsSlice = createWindowRecordSlice("snapshots");
export const refillWatchesSlice = createWindowRecordSlice("refillWatches");

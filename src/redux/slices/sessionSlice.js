import { createSlice } from "@reduxjs/toolkit";
import { stateLoaded, syncResultReceived } from "../actions";

/** State that lasts for one launch and is never stored. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: {
    // "loading", "loaded", "unreadable", "invalid" or "newer_version"
    loadStatus: "loading",
    clock: { now: 0, uses24HourClock: false },
    isOnline: true,
    syncingAccountIds: [],
    notificationPermission: "undetermined",
    pendingUrl: null,
    failedFlushSteps: [],
    historyRevision: 0,
  },
  reducers: {
    stateLoadFailed: (session, { payload: loadStatus }) => {
      session.loadStatus = loadStatus;
    },
    clockRead: (session, { payload: clock }) => {
      Object.assign(session.clock, clock);
    },
    connectivityChanged: (session, { payload: isOnline }) => {
      session.isOnline = isOnline;
    },
    activeFetchesChanged: (session, { payload: accountIds }) => {
      session.syncingAccountIds = accountIds;
    },
    permissionRead: (session, { payload: permission }) => {
      session.notificationPermission = permission;
    },
    linkOpened: (session, { payload: url }) => {
      session.pendingUrl = url;
    },
    linkHandled: (session) => {
      session.pendingUrl = null;
    },
    flushFinished: (session, { payload: stepNames }) => {
      session.failedFlushSteps = stepNames;
    },
    historyChanged: (session) => {
      session.historyRevision += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(stateLoaded, (session) => {
        session.loadStatus = "loaded";
      })
      .addCase(syncResultReceived, (session, { payload }) => {
        session.clock.now = payload.accountChanges.lastAttemptAt;
      }),
});

export const {
  stateLoadFailed,
  clockRead,
  connectivityChanged,
  activeFetchesChanged,
  permissionRead,
  linkOpened,
  linkHandled,
  flushFinished,
  historyChanged,
} = sessionSlice.actions;

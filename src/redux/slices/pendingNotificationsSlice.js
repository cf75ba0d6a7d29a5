import { createSlice } from "@reduxjs/toolkit";
import { stateLoaded, syncResultReceived } from "../actions";
import { deletesAccountRecords, omitAccountRecords } from "./accountRecords";

/**
 * When an early refill replaces a scheduled one, the system keeps that schedule until
 * the flush. The record keeps it too, so a delivery in between is not repeated.
 */
const keepSubmittedTime = (added, notifications) => {
  const scheduled = notifications.find(
    ({ id, fireAt, isSubmitted }) =>
      id === added.id && isSubmitted && fireAt > added.dueAt,
  );
  return scheduled ? { ...scheduled, dueAt: added.dueAt } : added;
};

export const pendingNotificationsSlice = createSlice({
  name: "pendingNotifications",
  initialState: [],
  reducers: {
    notificationsPlanned: (_notifications, { payload }) => payload,
    notificationSubmitted: (notifications, { payload: { id, fireAt } }) => {
      // A sync result can replace the record while the notifier call is in flight.
      const notification = notifications.find(
        (candidate) => candidate.id === id && candidate.fireAt === fireAt,
      );
      if (notification) {
        notification.isSubmitted = true;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        stateLoaded,
        (_notifications, { payload }) => payload.pendingNotifications,
      )
      .addCase(syncResultReceived, (notifications, { payload }) => [
        ...notifications.filter(
          ({ id }) => !payload.notifications.some((added) => added.id === id),
        ),
        ...payload.notifications.map((added) =>
          keepSubmittedTime(added, notifications),
        ),
      ])
      .addMatcher(
        deletesAccountRecords,
        (notifications, { payload: accountId }) =>
          omitAccountRecords(notifications, accountId),
      ),
});

export const { notificationsPlanned, notificationSubmitted } =
  pendingNotificationsSlice.actions;

import { SECOND_MS } from "@domain/time";
import { createAsyncEmitter } from "./asyncEmitter";

const MIN_SCHEDULE_DELAY_MS = 5 * SECOND_MS;

const excludeId = (notifications, id) =>
  notifications.filter((notification) => notification.id !== id);

const excludeAccount = (notifications, accountId) =>
  notifications.filter((notification) => notification.accountId !== accountId);

/**
 * Models the system's notification center. `displayed` is what the system still
 * holds, one per id; `delivered` is an append-only log, so a repeat shows up in it.
 */
export const createFakeNotifier = ({ notifications: state }, clock) => {
  const pressEmitter = createAsyncEmitter();
  let launchAccountId = null;

  const displayNotification = (notification) => {
    state.scheduled = excludeId(state.scheduled, notification.id);
    state.displayed = [
      ...excludeId(state.displayed, notification.id),
      notification,
    ];
    state.delivered = [...state.delivered, notification];
  };

  // Every access calls this first, so delivery needs no timer and no running app.
  const deliverDueNotifications = () =>
    state.scheduled
      .filter(({ fireAt }) => fireAt <= clock.getTime())
      .forEach(displayNotification);

  const scheduleNotification = async (
    kind,
    accountId,
    fireAt,
    { id, title, body },
  ) => {
    deliverDueNotifications();
    const now = clock.getTime();
    const notification = { id, kind, accountId, fireAt, title, body };
    if (fireAt - now < MIN_SCHEDULE_DELAY_MS) {
      displayNotification({ ...notification, fireAt: now });
    } else {
      state.scheduled = [...excludeId(state.scheduled, id), notification].sort(
        (first, second) => first.fireAt - second.fireAt,
      );
    }
  };

  return {
    schedule: scheduleNotification,
    fireNow: (kind, accountId, content) =>
      scheduleNotification(kind, accountId, clock.getTime(), content),
    cancel: async (accountId, { id } = {}) => {
      deliverDueNotifications();
      if (id) {
        state.scheduled = excludeId(state.scheduled, id);
      } else {
        state.scheduled = excludeAccount(state.scheduled, accountId);
        state.displayed = excludeAccount(state.displayed, accountId);
      }
    },
    listNotifications: async () => {
      deliverDueNotifications();
      return [...state.scheduled, ...state.displayed].map((notification) => ({
        id: notification.id,
        accountId: notification.accountId,
        isScheduled: state.scheduled.includes(notification),
      }));
    },
    getPermission: async () => state.permission,
    requestPermission: async () => {
      // The system prompts only once.
      if (state.permission === "undetermined") {
        state.permission = state.permissionAnswer;
      }
      return state.permission;
    },
    subscribeToPresses: (listener) => {
      if (launchAccountId !== null) {
        // The phone also reports the launching press asynchronously.
        Promise.resolve(launchAccountId).then(listener);
        launchAccountId = null;
      }
      return pressEmitter.subscribe(listener);
    },

    deliverDueNotifications,
    getScheduled: () => {
      deliverDueNotifications();
      return state.scheduled;
    },
    getDelivered: () => {
      deliverDueNotifications();
      return state.delivered;
    },
    setPermission: (permission) => {
      state.permission = permission;
    },
    setPermissionAnswer: (permissionAnswer) => {
      state.permissionAnswer = permissionAnswer;
    },
    /** With no subscriber, the press counts as a launch and goes to the next one. */
    pressNotification: async (accountId) => {
      if (pressEmitter.hasListeners()) {
        await pressEmitter.emit(accountId);
      } else {
        launchAccountId = accountId;
      }
    },
  };
};

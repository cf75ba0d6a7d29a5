import { planNotifications } from "@domain/notifications/notificationPlan";
import { getNotificationText } from "@domain/notifications/notificationText";
import { SECOND_MS } from "@domain/time";
import { waitForAll } from "@utils/waitForAll";
import { selectAccount } from "../selectors";
import {
  notificationsPlanned,
  notificationSubmitted,
} from "../slices/pendingNotificationsSlice";
import { permissionRead } from "../slices/sessionSlice";

// Closer to fireAt, the system could deliver both a notification and its replacement.
const RESUBMIT_MARGIN_MS = 10 * SECOND_MS;

/** Resolves to the notification permission, which the user can change in system settings. */
export const refreshPermission =
  () =>
  async (dispatch, _getState, { notifier }) => {
    const permission = await notifier.getPermission();
    dispatch(permissionRead(permission));
    return permission;
  };

const submitNotification =
  (notification, now) =>
  async (dispatch, getState, { notifier, systemSettings }) => {
    const { id, kind, accountId, fireAt } = notification;
    const content = {
      id,
      ...getNotificationText(
        notification,
        getState(),
        systemSettings.uses24HourClock(),
      ),
    };
    if (fireAt > now) {
      await notifier.schedule(kind, accountId, fireAt, content);
    } else {
      await notifier.fireNow(kind, accountId, content);
    }
    dispatch(notificationSubmitted({ id, fireAt }));
  };

const cancelIfUnplanned =
  ({ id, accountId, isScheduled }) =>
  async (_dispatch, getState, { notifier }) => {
    const state = getState();
    if (!selectAccount(state, accountId)) {
      await notifier.cancel(accountId);
    } else if (
      isScheduled &&
      !state.pendingNotifications.some((planned) => planned.id === id)
    ) {
      await notifier.cancel(accountId, { id });
    }
  };

/**
 * Makes the system's notifications match the plan. It submits each undelivered one
 * again, which updates its text and follows a change of time zone.
 */
export const reconcileNotifications =
  () =>
  async (dispatch, getState, { notifier, clock }) => {
    const [permission, systemNotifications] = await Promise.all([
      dispatch(refreshPermission()),
      notifier.listNotifications(),
    ]);
    const now = clock.getTime();
    const plan = planNotifications(
      getState(),
      { isPermitted: permission === "granted" },
      now,
    );
    dispatch(notificationsPlanned(plan));

    await waitForAll([
      ...systemNotifications.map((notification) =>
        dispatch(cancelIfUnplanned(notification)),
      ),
      ...plan
        .filter(
          ({ isSubmitted, fireAt }) =>
            !isSubmitted || fireAt - now > RESUBMIT_MARGIN_MS,
        )
        .map((notification) => dispatch(submitNotification(notification, now))),
    ]);
  };

import notifee, { EventType } from "@notifee/react-native";
import { Platform } from "react-native";

/**
 * Notifee drops an event that has no handler, so the handlers are registered at launch,
 * and the last press is buffered until there is a subscriber.
 */
export const createPressEmitter = () => {
  const listeners = new Set();
  let pendingAccountId = null;

  const emitPendingPress = () => {
    if (pendingAccountId && listeners.size > 0) {
      const accountId = pendingAccountId;
      pendingAccountId = null;
      listeners.forEach((listener) => listener(accountId));
    }
  };

  const handlePress = ({ notification }) => {
    pendingAccountId = notification.data?.accountId;
    emitPendingPress();
  };

  // Android runs the background handler as a headless task, which must return a promise.
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // Only iOS replays the press that launched the app as an event.
  if (Platform.OS === "android") {
    notifee
      .getInitialNotification()
      .then((press) => press && handlePress(press));
  }

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      emitPendingPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

import { NativeEventEmitter } from "react-native";
import { deepLinks } from "./deepLinks";
import { leewayModule } from "./nativeModule";

const widgetBridge = {
  publishSnapshot: (snapshot) =>
    leewayModule.publishSnapshot(JSON.stringify(snapshot)),
};

const liveActivities = {
  getStatus: () => leewayModule.getCountdownStatus(),
  startCountdown: (accountId) => leewayModule.startCountdown(accountId),
  stopCountdown: (accountId) => leewayModule.stopCountdown(accountId),
};

const syncRequestEmitter = {
  subscribe: (listener) => {
    const subscription = new NativeEventEmitter(leewayModule).addListener(
      "syncRequested",
      async ({ requestId, source }) => {
        const succeeded = await listener({ source }).catch(() => false);
        await leewayModule.completeSync(requestId, succeeded);
      },
    );
    return () => subscription.remove();
  },

  /** Keeps the process running if the user leaves the app before `operation` settles. */
  runWithBackgroundTime: async (operation) => {
    const taskId = await leewayModule.beginBackgroundTask();
    try {
      return await operation();
    } finally {
      await leewayModule.endBackgroundTask(taskId);
    }
  },
};

export const createPlatformServices = () => ({
  widgetBridge,
  liveActivities,
  syncRequestEmitter,
  deepLinks,
});

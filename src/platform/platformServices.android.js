import { AppRegistry } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";
import {
  requestSync,
  syncRequestEmitter,
  waitForPendingOperations,
} from "./android/syncRequests";
import { TASK_KEYS } from "./android/taskKeys";
import {
  handleWidgetTask,
  updateWidgets,
  widgetBridge,
} from "./android/widgetUpdates";
import { deepLinks } from "./deepLinks";

const HEADLESS_TASKS = {
  [TASK_KEYS.periodicSync]: () => requestSync("background"),
  [TASK_KEYS.backgroundTime]: waitForPendingOperations,
  [TASK_KEYS.widgetUpdate]: updateWidgets,
};

// React Native keeps a rejected task running until its timeout. The next task is the retry.
const ignoreRejection = (runTask) => (taskData) =>
  runTask(taskData).catch(() => {});

const rejectCountdown = async () => {
  throw new Error("Live Activities are unavailable on Android");
};

const liveActivities = {
  getStatus: async () => ({ isAvailable: false, accountIds: [] }),
  startCountdown: rejectCountdown,
  stopCountdown: rejectCountdown,
};

export const createPlatformServices = () => {
  for (const [taskKey, runTask] of Object.entries(HEADLESS_TASKS)) {
    AppRegistry.registerHeadlessTask(taskKey, () => ignoreRejection(runTask));
  }
  registerWidgetTaskHandler(ignoreRejection(handleWidgetTask));

  return { widgetBridge, liveActivities, syncRequestEmitter, deepLinks };
};

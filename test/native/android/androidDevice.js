import { createFakeKeyValueStore } from "@test/fakes/fakeKeyValueStore";
import { NOW } from "@test/support/builders";
import { installNativeModuleMocks } from "../nativeModuleMocks";

// The task that react-native-android-widget registers.
const WIDGET_TASK_KEY = "RNWidgetBackgroundTask";

/** Starts the Android services in a new module registry, over mocks of their native side. */
export const createAndroidDevice = ({
  storedItems = {},
  fontScale = 1,
  uses24HourClock = false,
} = {}) => {
  const widgetInfos = [];
  const treesByWidgetId = new Map();
  const storage = createFakeKeyValueStore({ storedItems });

  const nativeModules = installNativeModuleMocks("android");
  nativeModules.LeewayModule.scheduleHeadlessTask = jest.fn(async () => {});
  nativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) =>
      widgetInfos.filter((info) => info.widgetName === widgetName),
    drawWidgetById: (trees, widgetName, widgetId) =>
      treesByWidgetId.set(widgetId, trees),
  };
  jest.doMock("@react-native-async-storage/async-storage", () => storage);
  jest.doMock("react-native-localize", () => ({
    uses24HourClock: () => uses24HourClock,
  }));

  const { AppRegistry, PixelRatio } = require("react-native");
  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation((taskKey, provider) =>
      taskProviders.set(taskKey, provider),
    );
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
  const setTime = (time) => jest.spyOn(Date, "now").mockReturnValue(time);
  setTime(NOW);

  const {
    createPlatformServices,
  } = require("@platform/platformServices.android");
  const runTask = (taskKey, taskData = {}) =>
    taskProviders.get(taskKey)()(taskData);

  const addWidget = async (widgetName, { width = 340, height = 220 } = {}) => {
    const widgetId = widgetInfos.length + 1;
    const info = { widgetName, widgetId, width, height };
    widgetInfos.push(info);
    const sendEvent = (widgetAction, eventData) =>
      runTask(WIDGET_TASK_KEY, { ...info, widgetAction, ...eventData });

    await sendEvent("WIDGET_ADDED");
    return {
      sendEvent,
      getTree: (colorScheme = "light") =>
        treesByWidgetId.get(widgetId)[colorScheme],
    };
  };

  return {
    services: createPlatformServices(),
    leewayModule: nativeModules.LeewayModule,
    storage,
    addWidget,
    runTask,
    setTime,
  };
};

// Mocks of the native side only, so that each library's own JavaScript still runs.

const mockResolved = (value) => jest.fn().mockResolvedValue(value);

const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

const createNativeModuleMocks = () => ({
  LeewayModule: {
    ...createEmitterMethods(),
    clearWebData: mockResolved(),
    getWebViewUserAgent: mockResolved("DefaultAgent/1.0"),
    consumePendingUrl: mockResolved(),
    publishSnapshot: mockResolved(),
    completeSync: mockResolved(),
    beginBackgroundTask: mockResolved(7),
    endBackgroundTask: mockResolved(),
    getCountdownStatus: mockResolved({ isAvailable: true, accountIds: [] }),
  },
  NotifeeApiModule: {
    ...createEmitterMethods(),
    ANDROID_API_LEVEL: 36,
    createChannel: mockResolved(),
    displayNotification: mockResolved(),
    createTriggerNotification: mockResolved(),
    cancelNotification: mockResolved(),
    cancelTriggerNotification: mockResolved(),
    cancelAllNotificationsWithIds: mockResolved(),
    getTriggerNotifications: mockResolved([]),
    getDisplayedNotifications: mockResolved([]),
    getInitialNotification: mockResolved(null),
    getNotificationSettings: mockResolved({ authorizationStatus: -1 }),
    requestPermission: mockResolved({ authorizationStatus: 1 }),
  },
  RNCNetInfo: {
    ...createEmitterMethods(),
    configure: jest.fn(),
    getCurrentState: mockResolved({ isConnected: true }),
  },
  RNEncryptedStorage: {
    getItem: mockResolved(),
    setItem: jest.fn(async (key, value) => value),
    removeItem: mockResolved(),
    clear: mockResolved(),
  },
  RNHapticFeedback: { trigger: jest.fn() },
});

/**
 * Resets the module registry and installs new mocks, like a new process. Require the
 * module under test afterwards.
 */
export const installNativeModuleMocks = (platformName = "ios") => {
  jest.resetModules();
  const { NativeModules, Platform } = require("react-native");
  Platform.OS = platformName;
  return Object.assign(NativeModules, createNativeModuleMocks());
};

export const emitNativeEvent = (eventName, body) =>
  require("react-native").DeviceEventEmitter.emit(eventName, body);

export const emitAppState = (appState) => {
  const { AppState } = require("react-native");
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(appState),
  );
};

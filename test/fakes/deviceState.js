/**
 * Creates everything that a phone keeps while the app is not running. The fakes
 * mutate it in place. It is plain data, so the preview can store it as JSON.
 */
export const createDeviceState = () => ({
  fixedTime: null,
  isOnline: true,
  uses24HourClock: false,
  storedItems: {},
  credentials: {},
  widgetSnapshot: null,
  countdownAccountIds: [],
  notifications: {
    permission: "undetermined",
    permissionAnswer: "granted",
    scheduled: [],
    displayed: [],
    delivered: [],
  },
  usageScripts: {
    claude: { scripts: [], namesByAccountId: {} },
    chatgpt: { scripts: [], namesByAccountId: {} },
    gemini: { scripts: [], namesByAccountId: {} },
  },
});

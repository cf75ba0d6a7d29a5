/** Restarts the app over storage that returns `text`, or that never answers without it. */
const restartWithStoredText = (driver, text) =>
  driver.page.evaluate((storedText) => {
    window.devControls.getServices().keyValueStore.getItem = () =>
      storedText ? Promise.resolve(storedText) : new Promise(() => {});
    window.devControls.restartApp();
  }, text);

module.exports = {
  "app-launch": { runSteps: (driver) => restartWithStoredText(driver) },
  "app-invalid-data": {
    runSteps: (driver) => restartWithStoredText(driver, "{"),
  },
  "app-newer-data": {
    runSteps: (driver) => restartWithStoredText(driver, '{"schemaVersion":3}'),
  },
  "app-start-over": {
    runSteps: async (driver) => {
      await restartWithStoredText(driver, "{");
      await driver.pressControl("Start over");
    },
  },
  "app-unreadable-storage": {
    runSteps: async (driver) => {
      await driver.failServiceMethod("keyValueStore", "getItem");
      await driver.callControl("restartApp");
    },
  },
  "app-save-failure": {
    runSteps: async (driver) => {
      await driver.failServiceMethod("keyValueStore", "setItem");
      await driver.callControl("requestSync");
    },
  },
  "app-render-error": {
    logsErrors: true,
    runSteps: (driver) =>
      driver.page.evaluate(() =>
        window.devControls.getStore().dispatch({
          type: "accounts/accountAdded",
          payload: { id: "incomplete", provider: "claude" },
        }),
      ),
  },
};

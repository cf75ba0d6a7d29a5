/** Restarts the app over storage that returns `text`, or that never answers without it. */
const restartWithStoredText = (app, text) =>
  app.page.evaluate((storedText) => {
    window.devControls.getServices().keyValueStore.getItem = () =>
      storedText ? Promise.resolve(storedText) : new Promise(() => {});
    window.devControls.restartApp();
  }, text);

module.exports = {
  "app-launch": { runSteps: (app) => restartWithStoredText(app) },
  "app-invalid-data": { runSteps: (app) => restartWithStoredText(app, "{") },
  "app-newer-data": {
    runSteps: (app) => restartWithStoredText(app, '{"schemaVersion":3}'),
  },
  "app-start-over": {
    runSteps: async (app) => {
      await restartWithStoredText(app, "{");
      await app.pressControl("Start over");
    },
  },
  "app-unreadable-storage": {
    runSteps: async (app) => {
      await app.failServiceMethod("keyValueStore", "getItem");
      await app.callControl("restartApp");
    },
  },
  "app-save-failure": {
    runSteps: async (app) => {
      await app.failServiceMethod("keyValueStore", "setItem");
      await app.callControl("requestSync");
    },
  },
  "app-render-error": {
    logsErrors: true,
    runSteps: (app) =>
      app.page.evaluate(() =>
        window.devControls.getStore().dispatch({
          type: "accounts/accountAdded",
          payload: { id: "incomplete", provider: "claude" },
        }),
      ),
  },
};

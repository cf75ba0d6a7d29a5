export const createFakeWidgetBridge = (deviceState) => ({
  publishSnapshot: async (snapshot) => {
    // The extensions receive JSON, which drops undefined values.
    deviceState.widgetSnapshot = JSON.parse(JSON.stringify(snapshot));
  },

  getSnapshot: () => deviceState.widgetSnapshot,
});

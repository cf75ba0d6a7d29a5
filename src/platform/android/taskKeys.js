/** The headless tasks that HeadlessTaskWorker.kt starts. */
export const TASK_KEYS = {
  periodicSync: "PeriodicSync",
  backgroundTime: "BackgroundTime",
  widgetUpdate: "WidgetUpdate",
};

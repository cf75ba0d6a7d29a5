import AsyncStorage from "@react-native-async-storage/async-storage";
import { requestWidgetUpdate } from "react-native-android-widget";
import { parseIsoTime } from "@domain/time";
import { leewayModule } from "../nativeModule";
import { requestSync } from "./syncRequests";
import { TASK_KEYS } from "./taskKeys";
import { SYNC_ACTION } from "./widgets/clickActions";
import { createWidget, WIDGET_NAMES } from "./widgets/createWidget";

const SNAPSHOT_KEY = "leeway.widgetSnapshot";

/** Resolves to null before the first publishSnapshot. */
const readSnapshot = async () =>
  JSON.parse(await AsyncStorage.getItem(SNAPSHOT_KEY));

/** A widget is a static image, so each of the snapshot's timelineUpdates needs a redraw. */
const scheduleNextUpdate = async (snapshot, now) => {
  const nextUpdateAt = snapshot?.timelineUpdates
    .map(({ effectiveAt }) => parseIsoTime(effectiveAt))
    .find((effectiveAt) => effectiveAt > now);
  if (nextUpdateAt) {
    await leewayModule.scheduleHeadlessTask(
      TASK_KEYS.widgetUpdate,
      nextUpdateAt - now,
    );
  }
};

/** Redraws every widget on the Home screen from the stored snapshot. */
export const updateWidgets = async () => {
  const snapshot = await readSnapshot();
  const now = Date.now();
  let hasWidgets = false;
  const renderWidget = (widgetInfo) => {
    hasWidgets = true;
    return createWidget(widgetInfo, { snapshot, now, isSyncing: false });
  };

  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({ widgetName, renderWidget });
  }
  if (hasWidgets) {
    await scheduleNextUpdate(snapshot, now);
  }
};

/** Handles a system event or a click for one widget. Links are opened natively. */
export const handleWidgetTask = async ({
  widgetInfo,
  widgetAction,
  clickAction,
  renderWidget,
}) => {
  const drawWidget = async ({ isSyncing }) => {
    const snapshot = await readSnapshot();
    const now = Date.now();
    renderWidget(createWidget(widgetInfo, { snapshot, now, isSyncing }));
    await scheduleNextUpdate(snapshot, now);
  };

  if (clickAction === SYNC_ACTION) {
    try {
      await drawWidget({ isSyncing: true });
      await requestSync("widget");
    } finally {
      // Removes "Syncing…" also when the sync published no snapshot.
      await drawWidget({ isSyncing: false });
    }
  } else if (widgetAction !== "WIDGET_DELETED") {
    await drawWidget({ isSyncing: false });
  }
};

export const widgetBridge = {
  publishSnapshot: async (snapshot) => {
    await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    await updateWidgets();
  },
};

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { createAndroidDevice } from "@test/native/android/androidDevice";
import { buildAccount, buildSnapshot } from "@test/native/android/snapshots";
import { listTexts } from "@test/native/android/widgetTrees";
import { NOW } from "@test/support/builders";
import { TASK_KEYS } from "./taskKeys";

let snapshot;

beforeAll(async () => {
  snapshot = await buildSnapshot([buildAccount()]);
});

const setUpWidget = async () => {
  const device = createAndroidDevice();
  const widget = await device.addWidget("ComparisonWidget");
  await device.services.widgetBridge.publishSnapshot(snapshot);
  return { device, widget };
};

const pressSyncButton = (widget) =>
  widget.sendEvent("WIDGET_CLICK", { clickAction: "SYNC" });

test("a widget added before the first snapshot asks for an account", async () => {
  const widget = await createAndroidDevice().addWidget("DetailsWidget");

  expect(listTexts(widget.getTree())).toContain("No accounts");
});

test("publishSnapshot redraws every widget before it resolves", async () => {
  const device = createAndroidDevice();
  const comparisonWidget = await device.addWidget("ComparisonWidget");
  const detailsWidget = await device.addWidget("DetailsWidget");

  await device.services.widgetBridge.publishSnapshot(snapshot);

  expect(listTexts(comparisonWidget.getTree())).toContain("50%");
  expect(listTexts(detailsWidget.getTree())).toContain("50%");
});

test("publishSnapshot rejects when the snapshot cannot be stored", async () => {
  const { services, storage } = createAndroidDevice();
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));

  await expect(services.widgetBridge.publishSnapshot(snapshot)).rejects.toThrow(
    "Disk full",
  );
});

test("a new process draws from the stored snapshot", async () => {
  const storedItems = {};
  const { services } = createAndroidDevice({ storedItems });
  await services.widgetBridge.publishSnapshot(snapshot);

  const restartedDevice = createAndroidDevice({ storedItems });
  const widget = await restartedDevice.addWidget("ComparisonWidget");

  expect(listTexts(widget.getTree())).toContain("50%");
});

test("a resized widget is drawn for its new size", async () => {
  const { device } = await setUpWidget();
  const widget = await device.addWidget("DetailsWidget", { width: 340 });

  await widget.sendEvent("WIDGET_RESIZED", { width: 250 });

  expect(listTexts(widget.getTree())).toContain("5h");
});

test("a widget keeps its content when the snapshot is unreadable", async () => {
  const { device, widget } = await setUpWidget();
  jest.spyOn(device.storage, "getItem").mockRejectedValue(new Error("I/O"));

  await widget.sendEvent("WIDGET_UPDATE");

  expect(listTexts(widget.getTree())).toContain("50%");
});

test("publishSnapshot schedules a redraw for the first timeline update", async () => {
  const { device } = await setUpWidget();

  expect(device.leewayModule.scheduleHeadlessTask).toHaveBeenLastCalledWith(
    TASK_KEYS.widgetUpdate,
    30 * MINUTE_MS,
  );
});

test("no redraw is scheduled without a widget on the Home screen", async () => {
  const { services, leewayModule } = createAndroidDevice();

  await services.widgetBridge.publishSnapshot(snapshot);

  expect(leewayModule.scheduleHeadlessTask).not.toHaveBeenCalled();
});

test("a scheduled redraw shows a refill without a sync", async () => {
  const { device, widget } = await setUpWidget();
  device.setTime(NOW + HOUR_MS);

  await device.runTask(TASK_KEYS.widgetUpdate);

  expect(listTexts(widget.getTree())).toEqual(
    expect.arrayContaining(["Refilled", "100%"]),
  );
});

test("a scheduled redraw schedules the next one", async () => {
  const { device } = await setUpWidget();
  device.setTime(NOW + 40 * MINUTE_MS);

  await device.runTask(TASK_KEYS.widgetUpdate);

  expect(device.leewayModule.scheduleHeadlessTask).toHaveBeenLastCalledWith(
    TASK_KEYS.widgetUpdate,
    20 * MINUTE_MS,
  );
});

test("no redraw is scheduled after the last timeline update", async () => {
  const { device } = await setUpWidget();
  device.setTime(NOW + 5 * DAY_MS);
  device.leewayModule.scheduleHeadlessTask.mockClear();

  await device.runTask(TASK_KEYS.widgetUpdate);

  expect(device.leewayModule.scheduleHeadlessTask).not.toHaveBeenCalled();
});

test("the sync button shows progress during the sync", async () => {
  const { device, widget } = await setUpWidget();
  let textsDuringSync;
  device.services.syncRequestEmitter.subscribe(async () => {
    textsDuringSync = listTexts(widget.getTree());
  });

  await pressSyncButton(widget);

  expect(textsDuringSync).toContain("Syncing…");
});

test("the sync button stops showing progress after a rejected sync", async () => {
  const { device, widget } = await setUpWidget();
  device.services.syncRequestEmitter.subscribe(() =>
    Promise.reject(new Error("Sync failed")),
  );

  await pressSyncButton(widget);

  expect(listTexts(widget.getTree())).toContain("As of 9:41 AM");
});

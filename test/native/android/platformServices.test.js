import { MINUTE_MS } from "@domain/time";
import { TASK_KEYS } from "@platform/android/taskKeys";
import { removeAccount } from "@redux/thunks/accountThunks";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { NOW } from "@test/support/builders";
import { startTestApp } from "@test/support/startTestApp";
import { createAndroidDevice } from "./androidDevice";
import { buildAccount, buildUsage } from "./snapshots";
import { findByLabel, listTexts } from "./widgetTrees";

let app;
let device;
let services;
let widget;

beforeEach(async () => {
  device = createAndroidDevice();
  services = {
    ...createFakeServices({ now: NOW, platformName: "android" }),
    ...device.services,
  };
  app = await startTestApp(
    { accounts: [buildAccount({ usage: buildUsage(50, 60) })] },
    services,
  );
  await services.appLifecycle.setForeground(false);
  widget = await device.addWidget("ComparisonWidget");
  services.usageSources.claude.setUsage("Work", buildUsage(30, 60));
});

const pressSyncButton = () => {
  const { clickAction } = findByLabel(widget.getTree(), "Sync now");
  return widget.sendEvent("WIDGET_CLICK", { clickAction });
};

test("the sync button fetches and draws the new value", async () => {
  await pressSyncButton();

  expect(listTexts(widget.getTree())).toContain("30%");
});

test("the sync button keeps the cached value while offline", async () => {
  await services.networkMonitor.setOnline(false);

  await pressSyncButton();

  expect(listTexts(widget.getTree())).toContain("50%");
});

test("the periodic task fetches and draws the new value", async () => {
  services.clock.setTime(NOW + 15 * MINUTE_MS);

  await device.runTask(TASK_KEYS.periodicSync);

  expect(listTexts(widget.getTree())).toContain("30%");
});

test("a removed account disappears from the widget", async () => {
  await app.dispatch(removeAccount(app.getAccount("Work").id));

  expect(listTexts(widget.getTree())).toContain("No accounts");
});

test("Live Activities are unavailable", async () => {
  expect(await services.liveActivities.getStatus()).toEqual({
    isAvailable: false,
    accountIds: [],
  });
});

import { buildAllStatusesScenario } from "@dev/scenarios/allStatuses";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@domain/time";
import { getTimelineEntry } from "@domain/widgetTimeline";
import { NOW } from "@test/support/builders";
import { startTestApp } from "@test/support/startTestApp";
import { selectGalleryEntry } from "./galleryEntry";

const getEntry = (app) => selectGalleryEntry(app.store.getState());

test.each([0, 3, 7, 100])(
  "equals the published snapshot's entry after %d hours",
  async (hourCount) => {
    const app = await startTestApp(buildAllStatusesScenario(NOW));
    const time = NOW + hourCount * HOUR_MS;

    app.setTime(time);

    expect(getEntry(app)).toEqual({
      ...getTimelineEntry(app.services.widgetBridge.getSnapshot(), time),
      isSample: false,
    });
  },
);

test("a clock tick does not rebuild the snapshot", async () => {
  const app = await startTestApp(buildAllStatusesScenario(NOW));
  const [initialAccount] = getEntry(app).accounts;

  app.setTime(NOW + 5 * SECOND_MS);

  expect(getEntry(app).accounts[0]).toBe(initialAccount);
});

test("the sample data does not age", async () => {
  const app = await startTestApp();
  const { fiveLeft } = getEntry(app).accounts[0];

  app.setTime(NOW + DAY_MS);

  expect(getEntry(app).accounts[0]).toMatchObject({
    fiveLeft,
    showsAge: false,
  });
});

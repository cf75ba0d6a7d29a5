import { screen } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { writeHistory } from "@redux/persistence/historyStorage";
import { buildUsageResult, NOW } from "@test/support/builders";
import {
  launchAccountDetail,
  launchWithAccount,
} from "@test/support/launchApp";
import {
  openAccount,
  pressButton,
  pressControl,
  sendEvent,
} from "@test/support/userActions";

const PLOT_WIDTH = 300;

const buildWeeklySample = (
  ageDays,
  leftPercent,
  resetsAt = NOW + 4 * DAY_MS,
) => ({
  fetchedAt: NOW - ageDays * DAY_MS,
  five_hour: null,
  weekly: { leftPercent, resetsAt },
});

const getChart = () => screen.getByRole("img", { name: /usage chart/ });

const sendPlotEvent = (eventName, nativeEvent) =>
  sendEvent(screen.getByTestId("history-plot"), eventName, { nativeEvent });

const openChart = async () => {
  const app = await launchWithAccount({ weekLeft: 40 });
  await writeHistory(app.services.keyValueStore, app.getAccount("Work").id, [
    buildWeeklySample(60, 3, NOW - 59 * DAY_MS),
    buildWeeklySample(20, 12, NOW - 17 * DAY_MS),
    buildWeeklySample(5, 25, NOW - 3 * DAY_MS),
    buildWeeklySample(2, 90),
    buildWeeklySample(1, 65),
    buildWeeklySample(0, 40),
  ]);
  await openAccount("Claude Work");
  await sendPlotEvent("layout", { layout: { width: PLOT_WIDTH } });
};

test("summarizes the current window for VoiceOver", async () => {
  await openChart();

  expect(getChart()).toHaveAccessibleName(
    /^Weekly.*First: 90% left, Wed 9:41 AM.*Latest: 40% left, Today 9:41 AM$/,
  );
});

test("has a legend for the values, the gaps, the projection and even pace", async () => {
  await openChart();

  expect(getChart()).toHaveTextContent(/Left.*No sync.*Projection.*Even pace/);
});

test.each([
  ["7 days", /First: 25% left/],
  ["30 days", /First: 12% left/],
  ["90 days", /First: 3% left/],
])("includes the samples of the last %s", async (period, expectedSummary) => {
  await openChart();

  await pressControl("radio", period);

  expect(getChart()).toHaveAccessibleName(expectedSummary);
});

test("shows the value nearest to a moving touch", async () => {
  await openChart();

  await sendPlotEvent("responderGrant", { locationX: 0 });
  expect(screen.getByText("90% left, Wed 9:41 AM")).toBeOnTheScreen();

  await sendPlotEvent("responderMove", { locationX: (PLOT_WIDTH * 2) / 7 });
  expect(screen.getByText("65% left, Yesterday 9:41 AM")).toBeOnTheScreen();
});

test.each(["responderRelease", "responderTerminate"])(
  "hides the touched value on %s",
  async (eventName) => {
    await openChart();
    await sendPlotEvent("responderGrant", { locationX: 0 });

    await sendPlotEvent(eventName);

    expect(screen.queryByText("90% left, Wed 9:41 AM")).not.toBeOnTheScreen();
  },
);

test("has no history after one sync, and a chart after the second", async () => {
  const app = await launchAccountDetail();
  expect(screen.getByText("No history yet")).toBeOnTheScreen();

  app.services.clock.setTime(NOW + 10 * MINUTE_MS);
  await pressButton("Sync now");

  expect(getChart()).toHaveAccessibleName(/Latest: 80% left, Today 9:51 AM/);
});

test("switches to the 5-hour limit", async () => {
  await launchAccountDetail(
    { fiveLeft: 70 },
    { syncAgeMs: HOUR_MS, latestUsage: buildUsageResult({ fiveLeft: 45 }) },
  );

  await pressControl("radio", "5-hour");

  expect(getChart()).toHaveAccessibleName(/^5-hour.*First: 70%.*Latest: 45%/);
});

test("points to the longer periods while no window is running", async () => {
  await launchAccountDetail({ weekLeft: 100, weekResetsAt: null });

  expect(screen.getByText("No refill to count down to")).toBeOnTheScreen();
});

test("reports a history that cannot be read", async () => {
  const { services } = await launchWithAccount();
  jest
    .spyOn(services.keyValueStore, "getItem")
    .mockRejectedValue(new Error("Read failed"));

  await openAccount("Claude Work");

  expect(screen.getByText("Couldn't open the history")).toBeOnTheScreen();
});

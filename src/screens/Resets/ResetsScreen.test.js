import { screen } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { buildScenarioAccount, NOW } from "@test/support/builders";
import { launchApp, launchWithAccount } from "@test/support/launchApp";
import { listAccountLabels, queryHeading } from "@test/support/screenQueries";
import {
  runSystemEvent,
  setNotificationPermission,
} from "@test/support/systemEvents";
import { openTab, pressButton } from "@test/support/userActions";

const openResets = async (settings) => {
  const app = await launchApp({
    settings,
    accounts: [
      buildScenarioAccount("claude", "Work", { fiveLeft: 20 }),
      buildScenarioAccount("gemini", "Home", {
        fiveResetsAt: NOW + 26 * MINUTE_MS,
        weekLeft: 93,
        weekResetsAt: NOW + 21 * HOUR_MS,
      }),
    ],
  });
  await openTab("Resets");
  return app;
};

test("offers to add an account when there is none", async () => {
  await launchApp();
  await openTab("Resets");

  await pressButton("Add account");

  expect(queryHeading("Add account")).toBeOnTheScreen();
});

test("is empty when no limit has a reset time", async () => {
  await launchWithAccount({ fiveResetsAt: null, weekResetsAt: null });

  await openTab("Resets");

  expect(queryHeading("No refills coming up")).toBeOnTheScreen();
});

test("lists every future reset, earliest first", async () => {
  await openResets();

  expect(listAccountLabels()).toEqual([
    "Gemini Home, 5-hour limit, 80% left, refills in 26 minutes, at 10:07 AM",
    expect.stringMatching(/^Claude Work, 5-hour/),
    expect.stringMatching(/^Gemini Home, Weekly/),
    expect.stringMatching(/^Claude Work, Weekly/),
  ]);
});

test("groups the resets by day", async () => {
  await openResets();

  expect(
    screen.getAllByRole("heading").map(({ props }) => props.children),
  ).toEqual(["Resets", "Today", "Tomorrow", "Tuesday, Jan 12"]);
});

test("marks only the reset that has a scheduled notification", async () => {
  await openResets({ refillNotify: true });

  expect(screen.getByLabelText(/notification scheduled/)).toHaveAccessibleName(
    /^Claude Work, 5-hour/,
  );
});

test("marks no reset while refill notifications are off", async () => {
  await openResets({ refillNotify: false });

  expect(
    screen.queryByLabelText(/notification scheduled/),
  ).not.toBeOnTheScreen();
});

test("marks no reset after the permission is revoked", async () => {
  const app = await openResets({ refillNotify: true });

  await setNotificationPermission(app, "denied");

  expect(
    screen.queryByLabelText(/notification scheduled/),
  ).not.toBeOnTheScreen();
});

test("points out a weekly allowance that will go unused", async () => {
  await openResets();

  expect(screen.getByText(/93% may go unused/)).toBeOnTheScreen();
});

test("drops a reset once it has passed", async () => {
  const app = await openResets();

  await runSystemEvent(() => app.setTime(NOW + 26 * MINUTE_MS));

  expect(listAccountLabels()).toHaveLength(3);
});

test("opens the account of a row", async () => {
  await openResets();

  await pressButton(/^Gemini Home, Weekly/);

  expect(queryHeading("Home")).toBeOnTheScreen();
});

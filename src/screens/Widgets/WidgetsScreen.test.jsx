import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { buildAllStatusesScenario } from "@dev/scenarios/allStatuses";
import { HOUR_MS, SECOND_MS } from "@domain/time";
import { updateSettings } from "@redux/thunks/settingsThunks";
import { createFakeServices } from "@test/fakes/createFakeServices";
import {
  buildScenarioAccount,
  NETWORK_FAILURE,
  NOW,
} from "@test/support/builders";
import { launchApp } from "@test/support/launchApp";
import { openTab } from "@test/support/userActions";

const TWO_ACCOUNTS = {
  accounts: [
    buildScenarioAccount("claude", "Work", { fiveLeft: 40 }),
    buildScenarioAccount("chatgpt", "Team", { fiveLeft: 75 }),
  ],
};
const ALL_STATUSES = buildAllStatusesScenario(NOW);

const openGallery = async (scenario, platformName = "ios") => {
  const app = await launchApp(
    scenario,
    createFakeServices({ now: NOW, platformName }),
  );
  await openTab("Widgets");
  return app;
};

const selectSection = (name) =>
  fireEvent.press(screen.getByRole("radio", { name }));

const getWidget = (name) => screen.getByLabelText(new RegExp(`^${name}\\. `));

const getWidgetText = (name, text) => within(getWidget(name)).getByText(text);

const listWidgetNames = () =>
  screen
    .getAllByRole("img")
    .map((widget) => widget.props["aria-label"].split(".")[0]);

test.each([
  [
    "Home Screen",
    [
      "Recommended",
      "Gauge",
      "Comparison",
      "Dashboard",
      "Reset Countdown",
      "Details",
    ],
  ],
  ["Lock Screen", ["5-Hour and Week", "Circular Gauge", "Sync"]],
  ["Watch", ["Watch app", "Account", "Most Room Now", "Usage Left"]],
])("the %s section shows its widgets", async (section, expectedNames) => {
  await openGallery(TWO_ACCOUNTS);

  selectSection(section);

  expect(listWidgetNames()).toEqual(expectedNames);
});

test("shows the steps for the selected section on request", async () => {
  await openGallery(TWO_ACCOUNTS);
  selectSection("Lock Screen");

  fireEvent.press(screen.getByRole("button", { name: "How to add a widget" }));

  expect(screen.getByText(/Touch and hold the Lock Screen/)).toBeVisible();
});

test("labels the sample data when there is no account", async () => {
  await openGallery({});

  expect(screen.getByText("Sample data")).toBeVisible();
});

test("a widget's label has its values and refill time", async () => {
  await openGallery(TWO_ACCOUNTS);

  expect(getWidget("Recommended")).toHaveAccessibleName(
    "Recommended. Most room now. ChatGPT Team: 75% of the 5-hour limit and 80% of the weekly limit left. The 5-hour limit refills at 11:41 AM",
  );
});

test("Gauge shows the account chosen in Settings", async () => {
  const app = await openGallery(TWO_ACCOUNTS);
  const gaugeDefaultAccountId = app.getAccount("Team").id;

  await act(() => app.dispatch(updateSettings({ gaugeDefaultAccountId })));

  expect(getWidgetText("Gauge", "Team")).toBeVisible();
});

test("a countdown follows the clock", async () => {
  const app = await openGallery(TWO_ACCOUNTS);

  await act(async () => app.setTime(NOW + 5 * SECOND_MS));

  expect(getWidgetText("Gauge", "Refills in 1:59:55")).toBeVisible();
});

test("shows a refill without a sync", async () => {
  const app = await openGallery(TWO_ACCOUNTS);

  await act(async () => app.setTime(NOW + 2 * HOUR_MS));

  expect(getWidget("Gauge")).toHaveTextContent(/100%.*Refilled/);
});

test.each([
  ["an expired login", "Sign in again"],
  ["an exhausted week", "Week used up"],
  ["a weekly-only account", "Wk"],
  ["a shared name", "Home · Claude"],
  ["the overflow count", "+4"],
  ["the oldest data's age", "7h ago"],
])("Comparison shows %s as '%s'", async (_state, expectedText) => {
  await openGallery(ALL_STATUSES);

  expect(getWidgetText("Comparison", expectedText)).toBeVisible();
});

test("Recommended shows when an exhausted account is available", async () => {
  await openGallery({
    accounts: [buildScenarioAccount("claude", "Work", { weekLeft: 0 })],
  });

  expect(getWidget("Recommended")).toHaveTextContent(
    /All used up.*Tue 9:41 AM/,
  );
});

test.each([
  ["Recommended", "No data", "Home Screen"],
  ["Reset Countdown", "No refills due", "Home Screen"],
  ["Most Room Now", "No data", "Watch"],
])(
  "%s shows '%s' before a successful sync",
  async (name, expectedText, section) => {
    await openGallery({
      accounts: [{ provider: "claude", name: "Work", usage: NETWORK_FAILURE }],
    });

    selectSection(section);

    expect(getWidgetText(name, expectedText)).toBeVisible();
  },
);

test("Android shows only its three widgets", async () => {
  await openGallery(TWO_ACCOUNTS, "android");

  expect(listWidgetNames()).toEqual(["Recommended", "Comparison", "Details"]);
});

test("Android mentions no iOS feature", async () => {
  await openGallery(TWO_ACCOUNTS, "android");

  expect(screen.queryByText(/iPhone|Siri|Lock Screen|Watch/)).toBeNull();
});

test("Android shows a clock time instead of an age", async () => {
  await openGallery(ALL_STATUSES, "android");

  expect(getWidgetText("Details", "As of 2:41 AM")).toBeVisible();
});

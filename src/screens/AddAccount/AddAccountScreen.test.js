import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, KeyboardAvoidingView } from "react-native";
import { buildScenario } from "@dev/scenarios/buildScenario";
import { buildScenarioAccount, NOW } from "@test/support/builders";
import { launchApp } from "@test/support/launchApp";
import { IPHONE_METRICS } from "@test/support/renderApp";
import {
  getTextField,
  queryButton,
  queryHeading,
} from "@test/support/screenQueries";
import { showKeyboard } from "@test/support/systemEvents";
import {
  enterText,
  pressButton,
  pressControl,
  sendEvent,
  startLogin,
} from "@test/support/userActions";

const launchWithGeminiHome = () =>
  launchApp({ accounts: [buildScenarioAccount("gemini", "Home")] });

test("cannot continue until a provider is selected", async () => {
  await launchApp();

  await pressButton("Add account");

  expect(screen.getAllByRole("radio", { checked: false })).toHaveLength(3);
  expect(queryButton(/continue/i)).toBeDisabled();
});

test.each([
  ["Claude", /with your email/],
  ["ChatGPT", /Codex limits; chat messages aren't counted/],
  ["Gemini", /Try another way.*whole Google account/],
])(
  "says what to expect before the %s login",
  async (providerName, expectedText) => {
    await launchApp();
    await pressButton("Add account");

    await pressControl("radio", providerName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("explains the limit when every provider is full", async () => {
  await launchApp(buildScenario("max_accounts", NOW));

  await pressButton("Add account");

  expect(screen.getByText(/3 of 3 accounts. Remove one/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();
});

test.each([
  ["an empty name", "", /Enter a name/],
  ["a name of spaces", "   ", /Enter a name/],
  ["31 characters", "x".repeat(31), /30 characters or fewer/],
  ["a duplicate in another case", " home ", /already have.*“Home”/],
])("refuses %s", async (_description, name, expectedError) => {
  await launchWithGeminiHome();

  await startLogin("Gemini", name);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  expect(queryHeading("Add account")).toBeOnTheScreen();
});

test.each([
  ["30 emoji", "🚀".repeat(30)],
  ["the name of another provider's account", "Home"],
])("accepts %s", async (_description, name) => {
  await launchWithGeminiHome();

  await startLogin("Claude", name);

  expect(queryHeading("Sign in to Claude")).toBeOnTheScreen();
});

test("announces a name error to VoiceOver", async () => {
  await launchApp();

  await startLogin("Claude", "");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Enter a name for this account.",
  );
});

test("removes the error once the name is valid", async () => {
  await launchWithGeminiHome();
  await startLogin("Gemini", "Home");

  await enterText("Name", "Home 2");

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("ends at the top edge of an open keyboard", async () => {
  const { frame, insets } = IPHONE_METRICS;
  const keyboardHeight = 336;
  await launchApp();
  await pressButton("Add account");
  const rootView = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)
    .findByType("View");
  await sendEvent(rootView, "layout", {
    nativeEvent: { layout: frame },
    persist: () => {},
  });

  await showKeyboard(frame.height - keyboardHeight);

  // The footer's own margin is the bottom inset.
  expect(rootView).toHaveStyle({
    paddingBottom: keyboardHeight - insets.bottom,
  });
});

test("continues with the keyboard's return key", async () => {
  await launchApp();
  await pressButton("Add account");
  await pressControl("radio", "Claude");
  await enterText("Name", "Work");

  await sendEvent(getTextField("Name"), "submitEditing");

  expect(queryHeading("Sign in to Claude")).toBeOnTheScreen();
});

test("keeps the provider and the name after a cancelled login", async () => {
  await launchApp();
  await startLogin("Claude", "Work");

  await pressButton("Cancel");

  expect(screen.getByRole("radio", { name: "Claude" })).toBeChecked();
  expect(getTextField("Name")).toHaveDisplayValue("Work");
});

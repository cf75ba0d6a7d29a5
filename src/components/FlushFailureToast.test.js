import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { launchAccountDetail } from "@test/support/launchApp";
import { pressButton } from "@test/support/userActions";

const SAVE_FAILURE_TEXT = "Couldn't save your changes";

const makeChangeWithFailure = async (serviceName, methodName) => {
  const { services } = await launchAccountDetail();
  jest
    .spyOn(services[serviceName], methodName)
    .mockRejectedValue(new Error(`${methodName} failed`));
  await pressButton("Add to favorites");
};

test.each([
  ["keyValueStore", "setItem", SAVE_FAILURE_TEXT],
  ["widgetBridge", "publishSnapshot", "Couldn't update your widgets"],
  ["notifier", "listNotifications", "Couldn't schedule notifications"],
])(
  "reports a failure of %s.%s",
  async (serviceName, methodName, expectedText) => {
    await makeChangeWithFailure(serviceName, methodName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("announces a failed save to VoiceOver", async () => {
  await makeChangeWithFailure("keyValueStore", "setItem");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    SAVE_FAILURE_TEXT,
  );
});

test("reports nothing after a successful save", async () => {
  await launchAccountDetail();

  await pressButton("Add to favorites");

  expect(screen.queryByText(/^Couldn't/)).not.toBeOnTheScreen();
});

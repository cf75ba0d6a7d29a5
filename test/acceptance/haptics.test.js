import { MINUTE_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import { launchWithAccount } from "@test/support/launchApp";
import { advanceClock } from "@test/support/systemEvents";
import {
  openAccount,
  openTab,
  pressButton,
  pressControl,
  startLogin,
} from "@test/support/userActions";

describe("haptic feedback", () => {
  test.each([
    {
      action: "a sync",
      expectedType: "selection",
      openScreen: () => openTab("Overview"),
      runAction: () => pressButton("Sync all accounts"),
    },
    {
      action: "a switch",
      expectedType: "selection",
      openScreen: () => openTab("Settings"),
      runAction: () => pressControl("switch", "Refills"),
    },
    {
      action: "the star",
      expectedType: "selection",
      openScreen: () => openAccount("Claude Work"),
      runAction: () => pressButton("Add to favorites"),
    },
    {
      action: "a completed login",
      expectedType: "success",
      openScreen: () => startLogin("Gemini", "Home"),
      runAction: () => pressButton("Sign in as test user"),
    },
    {
      action: "an invalid name",
      expectedType: "warning",
      openScreen: () => startLogin("Gemini", ""),
      runAction: () => pressButton("Continue to Gemini"),
    },
    {
      action: "a removal",
      expectedType: "warning",
      openScreen: async () => {
        await openAccount("Claude Work");
        await pressButton("Remove account");
      },
      runAction: () => pressButton("Remove"),
    },
  ])(
    "for $action is $expectedType",
    async ({ expectedType, openScreen, runAction }) => {
      const { services } = await launchWithAccount();
      await openScreen();
      const trigger = jest.spyOn(services.haptics, "trigger");

      await runAction();

      expect(trigger.mock.calls).toEqual([[expectedType]]);
    },
  );

  test("is absent for an automatic sync", async () => {
    const app = await launchWithAccount();

    await advanceClock(app, 5 * MINUTE_MS);

    expect(app.getAccount("Work").lastSyncAt).toBe(NOW + 5 * MINUTE_MS);
    expect(app.services.haptics.getTriggeredTypes()).toEqual([]);
  });
});

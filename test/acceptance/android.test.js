import { screen } from "@testing-library/react-native";
import {
  createAndroidServices,
  launchApp,
  pressSystemBack,
} from "@test/support/launchApp";
import { queryHeading } from "@test/support/screenQueries";
import { createPendingResult } from "@test/support/systemEvents";
import { openTab, pressButton, startLogin } from "@test/support/userActions";

describe("on Android", () => {
  const APPLE_TERM_PATTERN = /iPhone|keychain|Apple|Siri|your watch/i;

  const openSettingsPage = async (title) => {
    await openTab("Settings");
    await pressButton(title);
  };

  const openFirstSync = async ({ usageSources }) => {
    usageSources.claude.setUsage("Work", createPendingResult().promise);
    await startLogin("Claude", "Work");
    await pressButton("Sign in as test user");
  };

  test.each([
    ["No accounts connected", () => openTab("Overview")],
    ["Widgets", () => openTab("Widgets")],
    ["Privacy", () => openSettingsPage("Privacy")],
    ["Favorites", () => openSettingsPage("Favorites")],
    ["Reading your usage", openFirstSync],
  ])(
    "the screen titled %p names nothing of Apple's",
    async (title, openScreen) => {
      const { services } = await launchApp({}, createAndroidServices());

      await openScreen(services);

      expect(queryHeading(title)).toBeOnTheScreen();
      expect(screen.root).not.toHaveTextContent(APPLE_TERM_PATTERN);
    },
  );

  test("system back leads from another tab to the Overview", async () => {
    await launchApp({}, createAndroidServices());
    await openTab("Settings");

    await pressSystemBack();

    expect(screen.getByLabelText(/^Overview, tab/)).toBeSelected();
  });
});

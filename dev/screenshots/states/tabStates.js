/** Opens a tab, and presses the control named `controlName` if there is one. */
const buildTabState = (scenario, tabName, controlName, role) => ({
  scenario,
  runSteps: async (driver) => {
    await driver.openTab(tabName);
    if (controlName) {
      await driver.pressControl(controlName, role);
    }
  },
});

module.exports = {
  "resets-empty": buildTabState("empty", "Resets"),
  "resets-typical": buildTabState("typical", "Resets"),
  "resets-all-statuses": buildTabState("all_statuses", "Resets"),
  "resets-nine-accounts": buildTabState("max_accounts", "Resets"),
  "widgets-home-screen": buildTabState("typical", "Widgets"),
  "widgets-lock-screen": buildTabState(
    "typical",
    "Widgets",
    "Lock Screen",
    "radio",
  ),
  "widgets-watch": buildTabState("typical", "Widgets", "Watch", "radio"),
  "widgets-how-to-add": buildTabState("typical", "Widgets", "How to add"),
  "widgets-sample-data": buildTabState("empty", "Widgets"),
  "widgets-all-statuses": buildTabState("all_statuses", "Widgets"),
  "widgets-nine-accounts": buildTabState("max_accounts", "Widgets"),
  "widgets-android": {
    ...buildTabState("typical", "Widgets"),
    platform: "android",
  },
  "settings-toggles": buildTabState("typical", "Settings"),
  "settings-permission-denied": {
    runSteps: async (driver) => {
      await driver.callControl("setNotificationPermission", "denied");
      await driver.openTab("Settings");
    },
  },
  "settings-favorites-no-accounts": buildTabState(
    "empty",
    "Settings",
    "Favorites",
  ),
  "settings-favorites-none-starred": buildTabState(
    "acceptance",
    "Settings",
    "Favorites",
  ),
  "settings-favorites-starred": buildTabState(
    "max_accounts",
    "Settings",
    "Favorites",
  ),
  "settings-favorites-dragging": {
    runSteps: async ({ page, openTab, pressControl }) => {
      await openTab("Settings");
      await pressControl("Favorites");
      const { x, y } = await page
        .getByLabel("Reorder Claude Work")
        .boundingBox();
      await page.mouse.move(x + 20, y + 20);
      await page.mouse.down();
      await page.mouse.move(x + 20, y + 70, { steps: 10 });
    },
  },
  "settings-gauge-account": buildTabState(
    "typical",
    "Settings",
    "Gauge account",
  ),
  "settings-privacy": buildTabState("typical", "Settings", "Privacy"),
  "settings-integrations": buildTabState(
    "typical",
    "Settings",
    "Unofficial integrations",
  ),
};

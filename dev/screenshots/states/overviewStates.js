const { addHours, buildAccount } = require("../sampleAccounts");
const { openLogin } = require("./loginSteps");

module.exports = {
  "overview-empty": { scenario: "empty" },
  "overview-one-account": {
    accounts: [buildAccount("claude", "Work", 72, 64)],
  },
  "overview-typical": {},
  "overview-nine-accounts": { scenario: "max_accounts" },
  "overview-all-statuses": { scenario: "all_statuses" },
  "overview-first-sync": {
    scenario: "empty",
    runSteps: async (driver) => {
      await driver.suspendFetch("claude", "Side project");
      await openLogin(driver, "Claude");
      await driver.pressControl("Sign in as test user");
      await driver.waitForText("Reading your usage");
      await driver.callControl("openUrl", "leeway://overview");
    },
  },
  "overview-syncing": {
    runSteps: async (driver) => {
      await driver.suspendFetch("claude", "Work");
      await driver.pressControl("Sync all accounts");
    },
  },
  "overview-offline": {
    runSteps: (driver) => driver.callControl("setOnline", false),
  },
  "overview-old-data": {
    runSteps: (driver) => driver.callControl("setCurrentTime", addHours(24)),
  },
  "overview-low-week": {
    accounts: [buildAccount("chatgpt", "Personal", 90, 12)],
  },
  "overview-alternative": {
    accounts: [
      buildAccount("claude", "Work", 98, 2),
      buildAccount("chatgpt", "Personal", 80, 90),
    ],
  },
  "overview-all-used-up": {
    accounts: [
      buildAccount("claude", "Work", 0, 50),
      buildAccount("chatgpt", "Personal", 80, 0),
    ],
  },
  "overview-no-data": {
    accounts: [
      { provider: "claude", name: "Work", usage: { failure: "network" } },
      { provider: "gemini", name: "Study", usage: { failure: "unavailable" } },
    ],
  },
};

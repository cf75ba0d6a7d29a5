const { fillAddAccount, submitAddAccount } = require("./loginSteps");

module.exports = {
  "add-nothing-selected": {
    runSteps: (driver) => driver.pressControl("Add account"),
  },
  "add-provider-full": {
    accounts: ["Work", "Home", "Team"].map((name) => ({
      provider: "chatgpt",
      name,
    })),
    runSteps: (driver) => fillAddAccount(driver, "Claude", "Work"),
  },
  "add-all-providers-full": {
    scenario: "max_accounts",
    runSteps: (driver) => driver.pressControl("Add account"),
  },
  "add-name-empty": {
    runSteps: (driver) => submitAddAccount(driver, "Gemini", ""),
  },
  "add-name-duplicate": {
    runSteps: (driver) => submitAddAccount(driver, "Claude", " home "),
  },
  "add-name-too-long": {
    runSteps: (driver) =>
      submitAddAccount(
        driver,
        "ChatGPT",
        "Platform Engineering Workspace Europe",
      ),
  },
  "add-keyboard-open": {
    hasKeyboard: true,
    runSteps: (driver) => fillAddAccount(driver, "Claude", "Side"),
  },
};

const { fillAddAccount, submitAddAccount } = require("./loginSteps");

module.exports = {
  "add-nothing-selected": {
    runSteps: (app) => app.pressControl("Add account"),
  },
  "add-provider-full": {
    accounts: ["Work", "Home", "Team"].map((name) => ({
      provider: "chatgpt",
      name,
    })),
    runSteps: (app) => fillAddAccount(app, "Claude", "Work"),
  },
  "add-all-providers-full": {
    scenario: "max_accounts",
    runSteps: (app) => app.pressControl("Add account"),
  },
  "add-name-empty": { runSteps: (app) => submitAddAccount(app, "Gemini", "") },
  "add-name-duplicate": {
    runSteps: (app) => submitAddAccount(app, "Claude", " home "),
  },
  "add-name-too-long": {
    runSteps: (app) =>
      submitAddAccount(app, "ChatGPT", "Platform Engineering Workspace Europe"),
  },
  "add-keyboard-open": {
    hasKeyboard: true,
    runSteps: (app) => fillAddAccount(app, "Claude", "Side"),
  },
};

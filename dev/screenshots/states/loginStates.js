const { openLogin } = require("./loginSteps");

/** Opens a provider's login and presses each of `controlNames`. */
const buildLoginState = (providerName, ...controlNames) => ({
  runSteps: async (driver) => {
    await openLogin(driver, providerName);
    for (const controlName of controlNames) {
      await driver.pressControl(controlName);
    }
  },
});

module.exports = {
  "login-page-claude": buildLoginState("Claude"),
  "login-page-gemini": buildLoginState("Gemini"),
  "login-loading": buildLoginState("ChatGPT", "Slow page"),
  "login-load-failure": buildLoginState("ChatGPT", "Page load failure"),
  "login-help-claude": buildLoginState("Claude", "Help"),
  "login-help-chatgpt": buildLoginState("ChatGPT", "Help"),
  "login-help-gemini": buildLoginState("Gemini", "Help"),
  "login-verifying": buildLoginState("Claude", "Slow verification"),
  "login-verification-failure": buildLoginState(
    "Claude",
    "Verification failure",
  ),
  "login-organizations": buildLoginState("Claude", "Several organizations"),
  "login-offline": {
    runSteps: async (driver) => {
      await driver.callControl("setOnline", false);
      await openLogin(driver, "Claude");
    },
  },
  "login-pasted-link": {
    runSteps: async (driver) => {
      await openLogin(driver, "Claude");
      await driver.pressControl("Paste link");
      await driver.fillField("Sign-in link", "https://example.com/x@claude.ai");
      await driver.pressControl("Open link");
    },
  },
  "login-duplicate": {
    accounts: [{ provider: "claude", name: "Work" }],
    runSteps: async (driver) => {
      await openLogin(driver, "Claude");
      await driver.pressControl("Test user A");
      await driver.pressControl("Back");
      await driver.openAccount("Claude Work");
      await driver.pressControl("Sign in again");
      await driver.pressControl("Test user A");
      await driver.waitForText("Already connected");
    },
  },
  "login-different-user": {
    runSteps: async (driver) => {
      await driver.openAccount("Claude Work");
      await driver.pressControl("Sign in again");
      await driver.pressControl("Test user A");
      await driver.waitForText("This is a different user");
    },
  },
};

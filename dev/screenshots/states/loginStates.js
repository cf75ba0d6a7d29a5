const { openLogin } = require("./loginSteps");

/** Opens a provider's login and presses each of `controlNames`. */
const buildLoginState = (providerName, ...controlNames) => ({
  runSteps: async (app) => {
    await openLogin(app, providerName);
    for (const controlName of controlNames) {
      await app.pressControl(controlName);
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
    runSteps: async (app) => {
      await app.callControl("setOnline", false);
      await openLogin(app, "Claude");
    },
  },
  "login-pasted-link": {
    runSteps: async (app) => {
      await openLogin(app, "Claude");
      await app.pressControl("Paste link");
      await app.fillField("Sign-in link", "https://example.com/x@claude.ai");
      await app.pressControl("Open link");
    },
  },
  "login-duplicate": {
    accounts: [{ provider: "claude", name: "Work" }],
    runSteps: async (app) => {
      await openLogin(app, "Claude");
      await app.pressControl("Test user A");
      await app.pressControl("Back");
      await app.openAccount("Claude Work");
      await app.pressControl("Sign in again");
      await app.pressControl("Test user A");
      await app.waitForText("Already connected");
    },
  },
  "login-different-user": {
    runSteps: async (app) => {
      await app.openAccount("Claude Work");
      await app.pressControl("Sign in again");
      await app.pressControl("Test user A");
      await app.waitForText("This is a different user");
    },
  },
};

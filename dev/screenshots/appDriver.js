const { callDevControl } = require("../../test/browser/support/previewPage");
const { NOW } = require("./sampleAccounts");

/** The steps that the state list is written in, for one preview page. */
const createAppDriver = (page) => {
  const callControl = (...parameters) => callDevControl(page, ...parameters);
  const pressControl = (name, role = "button") =>
    page.getByRole(role, { name }).first().click();

  return {
    page,
    callControl,
    pressControl,
    openTab: (name) => pressControl(name, "tab"),
    openAccount: (title) => pressControl(new RegExp(`^${title}`)),
    fillField: (name, text) => page.getByRole("textbox", { name }).fill(text),
    waitForText: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Makes the account's next fetch wait until the sync deadline. */
    suspendFetch: (provider, name) =>
      page.evaluate(
        (account) =>
          window.devControls
            .getServices()
            .usageSources[account.provider].setUsage(
              account.name,
              new Promise(() => {}),
            ),
        { provider, name },
      ),
    /** Makes a service method reject from now on. */
    failServiceMethod: (serviceName, methodName) =>
      page.evaluate(
        (names) => {
          window.devControls.getServices()[names.serviceName][
            names.methodName
          ] = () => Promise.reject(new Error("Injected failure"));
        },
        { serviceName, methodName },
      ),
  };
};

/** Loads a state's `scenario` (a name) or `accounts`, then calls `runSteps`. */
const openState = async (
  page,
  { scenario = "typical", accounts, settings, runSteps },
) => {
  const driver = createAppDriver(page);
  // The previous state can end with the pointer pressed.
  await page.mouse.up();
  if (accounts) {
    await driver.callControl("loadScenario", {
      now: NOW,
      accounts,
      settings: { isNotificationOfferDismissed: true, ...settings },
    });
  } else {
    await driver.callControl("loadNamedScenario", scenario, { now: NOW });
  }
  await runSteps?.(driver);
};

module.exports = { openState };

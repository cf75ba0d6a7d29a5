const fillAddAccount = async (driver, providerName, accountName) => {
  await driver.pressControl("Add account");
  await driver.pressControl(providerName, "radio");
  await driver.fillField("Name", accountName);
};

const submitAddAccount = async (driver, providerName, accountName) => {
  await fillAddAccount(driver, providerName, accountName);
  await driver.pressControl(`Continue to ${providerName}`);
};

const openLogin = (driver, providerName) =>
  submitAddAccount(driver, providerName, "Side project");

module.exports = { fillAddAccount, openLogin, submitAddAccount };

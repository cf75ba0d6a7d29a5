const fillAddAccount = async (app, providerName, accountName) => {
  await app.pressControl("Add account");
  await app.pressControl(providerName, "radio");
  await app.fillField("Name", accountName);
};

const submitAddAccount = async (app, providerName, accountName) => {
  await fillAddAccount(app, providerName, accountName);
  await app.pressControl(`Continue to ${providerName}`);
};

const openLogin = (app, providerName) =>
  submitAddAccount(app, providerName, "Side project");

module.exports = { fillAddAccount, openLogin, submitAddAccount };

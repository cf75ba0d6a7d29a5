/**
 * Every state of the app, by name, for the screenshots and the accessibility tests.
 * See openState for the fields; `hasKeyboard`, `logsErrors` and `platform` are optional.
 */
module.exports = {
  ...require("./states/overviewStates"),
  ...require("./states/addAccountStates"),
  ...require("./states/loginStates"),
  ...require("./states/detailStates"),
  ...require("./states/tabStates"),
  ...require("./states/launchStates"),
};

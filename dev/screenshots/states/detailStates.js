const { buildAccount } = require("../sampleAccounts");

/** Opens an account and presses each control, given as [name, role]. */
const buildDetailState = (scenario, accountTitle, ...controls) => ({
  scenario,
  runSteps: async (driver) => {
    await driver.openAccount(accountTitle);
    for (const [name, role] of controls) {
      await driver.pressControl(name, role);
    }
  },
});

module.exports = {
  "detail-weekly-warning": buildDetailState("typical", "Claude Work"),
  "detail-five-hour-warning": buildDetailState("typical", "Claude Home", [
    "5-hour",
    "radio",
  ]),
  "detail-on-pace": buildDetailState("typical", "ChatGPT Personal"),
  "detail-history-7-days": buildDetailState(
    "typical",
    "Claude Work",
    ["5-hour", "radio"],
    ["7 days", "radio"],
  ),
  "detail-history-30-days": buildDetailState("typical", "Claude Work", [
    "30 days",
    "radio",
  ]),
  "detail-history-90-days": buildDetailState("typical", "Claude Work", [
    "90 days",
    "radio",
  ]),
  "detail-history-daily-ranges": buildDetailState(
    "typical",
    "Claude Work",
    ["5-hour", "radio"],
    ["30 days", "radio"],
  ),
  "detail-expired": buildDetailState("all_statuses", "Claude Work"),
  "detail-error": buildDetailState("all_statuses", "ChatGPT Personal"),
  "detail-stale": buildDetailState("all_statuses", "Gemini Research"),
  "detail-unavailable": buildDetailState("all_statuses", "Gemini Study"),
  "detail-monthly-only": buildDetailState(
    "all_statuses",
    "ChatGPT Side project",
  ),
  "detail-weekly-only": buildDetailState("all_statuses", "ChatGPT Team"),
  "detail-idle": buildDetailState("all_statuses", "Gemini Home"),
  "detail-login-expiring": buildDetailState("all_statuses", "Claude Home"),
  "detail-long-name": buildDetailState("max_accounts", "Claude 東京"),
  "detail-rename": {
    ...buildDetailState("typical", "Claude Work", ["Rename"]),
    hasKeyboard: true,
  },
  "detail-remove": buildDetailState("max_accounts", "Gemini Université", [
    "Remove account",
  ]),
  "detail-notification-offer": {
    accounts: [buildAccount("claude", "Work", 72, 64)],
    settings: { isNotificationOfferDismissed: false },
    runSteps: (driver) => driver.openAccount("Claude Work"),
  },
  "detail-syncing": {
    runSteps: async (driver) => {
      await driver.suspendFetch("gemini", "Study");
      await driver.openAccount("Gemini Study");
      await driver.pressControl("Sync now");
    },
  },
  "detail-offline": {
    runSteps: async (driver) => {
      await driver.callControl("setOnline", false);
      await driver.openAccount("Claude Work");
    },
  },
  "detail-chart-touch": {
    runSteps: async (driver) => {
      await driver.openAccount("Claude Work");
      await driver.page
        .getByTestId("history-plot")
        .hover({ position: { x: 60, y: 40 } });
      await driver.page.mouse.down();
    },
  },
};

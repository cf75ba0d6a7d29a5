const assert = require("node:assert/strict");
const { test } = require("node:test");
const {
  VIEWPORTS,
  callDevControl,
  waitForApp,
} = require("./support/previewPage");
const { setUpPreview } = require("./support/setUpPreview");

const NOW = "2027-01-08T09:41:00.000Z";
const FIVE_HOUR_RESET = "2027-01-08T11:00:00.000Z";

const openPage = setUpPreview();

const buildUsage = (fiveLeft) => ({
  five: { left: fiveLeft, resetsAt: FIVE_HOUR_RESET },
  week: { left: 70, resetsAt: "2027-01-12T09:00:00.000Z" },
});

const openPageWithAccount = async (
  testContext,
  { fiveLeft = 50, ...options } = {},
) => {
  const page = await openPage(testContext, options);
  await callDevControl(page, "loadScenario", {
    now: NOW,
    settings: { refillNotify: true },
    accounts: [
      { provider: "claude", name: "Office", usage: buildUsage(fiveLeft) },
    ],
  });
  return page;
};

const getWidgetValues = async (page, fieldName) => {
  const { accounts } = await callDevControl(page, "getWidgetSnapshot");
  return accounts.map((account) => account[fieldName]);
};

test("opens the typical scenario by default", async (testContext) => {
  const page = await openPage(testContext);

  assert.deepEqual(
    await getWidgetValues(page, "fiveLeft"),
    [28, 82, 64, 6, 55],
  );
});

test("opens the scenario that the URL names", async (testContext) => {
  const page = await openPage(testContext, { scenario: "acceptance" });

  assert.deepEqual(await getWidgetValues(page, "fiveLeft"), [40, 80, null]);
});

test("loadScenario resolves with only its own accounts on screen", async (testContext) => {
  const page = await openPageWithAccount(testContext);

  const screenText = await page.getByTestId("phone-screen").innerText();
  assert.match(screenText, /Office/);
  assert.doesNotMatch(screenText, /Personal/);
});

test("requestSync publishes the result that setUsage set", async (testContext) => {
  const page = await openPageWithAccount(testContext);

  await callDevControl(page, "setUsage", "claude", "Office", buildUsage(30));
  await callDevControl(page, "requestSync");

  assert.deepEqual(await getWidgetValues(page, "fiveLeft"), [30]);
});

test("requestSync fetches nothing after setOnline(false)", async (testContext) => {
  const page = await openPageWithAccount(testContext);

  await callDevControl(page, "setUsage", "claude", "Office", buildUsage(30));
  await callDevControl(page, "setOnline", false);
  await callDevControl(page, "requestSync");

  assert.deepEqual(await getWidgetValues(page, "fiveLeft"), [50]);
});

test("setCurrentTime delivers a due notification", async (testContext) => {
  const page = await openPageWithAccount(testContext, { fiveLeft: 20 });

  await callDevControl(page, "setCurrentTime", FIVE_HOUR_RESET);

  const { scheduled, delivered } = await callDevControl(
    page,
    "getNotifications",
  );
  assert.deepEqual(scheduled, []);
  assert.deepEqual(
    delivered.map(({ kind, fireAt }) => ({ kind, fireAt })),
    [{ kind: "refill", fireAt: FIVE_HOUR_RESET }],
  );
});

test("setCurrentTime starts no sync", async (testContext) => {
  const page = await openPageWithAccount(testContext);

  await callDevControl(page, "setUsage", "claude", "Office", buildUsage(30));
  await callDevControl(page, "setCurrentTime", "2027-01-08T10:30:00Z");

  assert.deepEqual(await getWidgetValues(page, "fiveLeft"), [50]);
});

test("restartApp runs a startup sync over the stored accounts", async (testContext) => {
  const page = await openPageWithAccount(testContext);

  await callDevControl(page, "setCurrentTime", "2027-01-08T10:30:00Z");
  await callDevControl(page, "restartApp");

  assert.deepEqual(await getWidgetValues(page, "fetchedAt"), [
    "2027-01-08T10:30:00Z",
  ]);
});

test("a reload keeps accounts, credentials and scripted results", async (testContext) => {
  const page = await openPageWithAccount(testContext);
  await callDevControl(page, "setUsage", "claude", "Office", buildUsage(30));

  await page.reload();
  await waitForApp(page);
  await callDevControl(page, "requestSync");

  assert.deepEqual(await getWidgetValues(page, "fiveLeft"), [30]);
});

test("the control panel moves a due notification from scheduled to delivered", async (testContext) => {
  const page = await openPageWithAccount(testContext, {
    fiveLeft: 20,
    viewport: VIEWPORTS.desktop,
  });
  const getNotification = (name) =>
    page.getByRole("region", { name }).getByText("Claude Office");
  await getNotification("Scheduled notifications").waitFor();

  await page.getByRole("button", { name: "+6h" }).click();

  await getNotification("Delivered notifications").waitFor();
  assert.equal(await getNotification("Scheduled notifications").count(), 0);
});

test("a phone-sized window has no control panel", async (testContext) => {
  const page = await openPage(testContext, { scenario: "empty" });

  assert.equal(await page.getByLabel("Control panel").count(), 0);
});

for (const viewportName of ["phone", "desktop"]) {
  test(`the title is below the status bar in the ${viewportName} viewport`, async (testContext) => {
    const page = await openPage(testContext, {
      scenario: "empty",
      viewport: VIEWPORTS[viewportName],
    });

    const screenBox = await page.getByTestId("phone-screen").boundingBox();
    const titleBox = await page
      .getByRole("heading", { name: "Usage left" })
      .boundingBox();

    assert.ok(titleBox.y - screenBox.y >= 59);
  });
}

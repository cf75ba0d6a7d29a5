const assert = require("node:assert/strict");
const { test } = require("node:test");
const { VIEWPORTS, callDevControl } = require("./support/previewPage");
const { setUpPreview } = require("./support/setUpPreview");

const openPage = setUpPreview();

const buildUsage = (fiveLeft) => ({
  five: { left: fiveLeft, resetsAt: "2027-01-08T11:00:00Z" },
  week: { left: 70, resetsAt: "2027-01-12T09:00:00Z" },
});

test("the Lock Screen's sync button updates its widgets from 50% to 30%", async (testContext) => {
  const page = await openPage(testContext, { viewport: VIEWPORTS.desktop });
  await callDevControl(page, "loadScenario", {
    now: "2027-01-08T09:41:00Z",
    accounts: [{ provider: "claude", name: "Office", usage: buildUsage(50) }],
  });
  await callDevControl(page, "setUsage", "claude", "Office", buildUsage(30));
  const lockScreen = page.getByRole("region", { name: "Lock Screen" });
  const syncButton = lockScreen.getByRole("button", { name: /^Sync/ });
  const twoLineWidget = lockScreen.getByRole("button", {
    name: /^5-Hour and Week/,
  });
  assert.match(await twoLineWidget.innerText(), /50%/);

  await syncButton.click();
  await syncButton.getByText("30%").waitFor();

  assert.match(await twoLineWidget.innerText(), /30%/);
});

const assert = require("node:assert/strict");
const { test } = require("node:test");
const { callDevControl, VIEWPORTS } = require("./support/previewPage");
const { setUpPreview } = require("./support/setUpPreview");

const KEYBOARD_HEIGHT = 253;

const openPage = setUpPreview();

test("the focused name field stays above the button in the space that a keyboard leaves", async (testContext) => {
  const { width, height } = VIEWPORTS.smallPhone;
  const page = await openPage(testContext, {
    scenario: "empty",
    viewport: { width, height },
  });
  await page.getByRole("button", { name: "Add account" }).click();
  const field = page.getByRole("textbox", { name: "Name" });
  await field.click();

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  // One render reports the new layout, and the next one shows the scroll.
  await callDevControl(page, "waitForRender");
  await callDevControl(page, "waitForRender");

  const fieldBox = await field.boundingBox();
  const buttonBox = await page
    .getByRole("button", { name: "continue" })
    .boundingBox();
  assert.ok(fieldBox.y > 0 && fieldBox.y + fieldBox.height <= buttonBox.y);
});

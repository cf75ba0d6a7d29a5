const assert = require("node:assert/strict");
const { test } = require("node:test");
const { openState } = require("../../dev/screenshots/appDriver");
const appStates = require("../../dev/screenshots/appStates");
const {
  findAxeViolations,
  findOverflowingText,
  findSmallControls,
} = require("./support/pageAudits");
const { callDevControl, VIEWPORTS } = require("./support/previewPage");
const { setUpPreview } = require("./support/setUpPreview");

const openPage = setUpPreview();

const auditedStates = Object.entries(appStates).filter(
  ([, state]) => !state.logsErrors,
);

for (const [name, state] of auditedStates) {
  test(name, async (testContext) => {
    const page = await openPage(testContext, {
      scenario: "empty",
      platform: state.platform,
      reducedMotion: "reduce",
    });
    await openState(page, state);

    for (const colorScheme of ["light", "dark"]) {
      await testContext.test(
        `has no serious axe violation in ${colorScheme} mode`,
        async () => {
          await page.emulateMedia({ colorScheme });
          await callDevControl(page, "waitForRender");
          assert.deepEqual(await findAxeViolations(page), []);
        },
      );
    }

    await page.setViewportSize(VIEWPORTS.smallPhone);
    await callDevControl(page, "waitForRender");

    await testContext.test(
      "has 44-point controls on a small phone",
      async () => {
        assert.deepEqual(await findSmallControls(page), []);
      },
    );

    await testContext.test(
      "keeps text of twice the size on a small phone's screen",
      async () => {
        await callDevControl(page, "applyFontScale", 2);
        assert.deepEqual(await findOverflowingText(page), []);
      },
    );
  });
}

const MIN_TOUCH_SIZE = 44;

const CONTROL_SELECTOR =
  "button, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";

/** Lists axe-core's serious and critical violations. */
const findAxeViolations = async (page) => {
  await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  const { violations } = await page.evaluate(() =>
    window.axe.run("#root", { resultTypes: ["violations"] }),
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`,
      ),
    );
};

const findSmallControls = (page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );

/** Lists the text that extends past the left or right edge of the screen. */
const findOverflowingText = (page) =>
  page
    .locator("#root [dir=auto]")
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > window.innerWidth;
        })
        .map((element) => element.textContent),
    );

module.exports = { findAxeViolations, findOverflowingText, findSmallControls };

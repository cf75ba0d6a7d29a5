// Usage: npm run screenshots [-- NAME_PREFIX...]
const path = require("node:path");
const { startPreview } = require("../../test/browser/support/preview");
const { callDevControl } = require("../../test/browser/support/previewPage");
const { openState } = require("./appDriver");
const appStates = require("./appStates");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../build/screenshots");

const SIZES = [
  { directoryName: "393x852", width: 393, height: 852, keyboardHeight: 302 },
  { directoryName: "440x956", width: 440, height: 956, keyboardHeight: 312 },
  { directoryName: "320x568", width: 320, height: 568, keyboardHeight: 253 },
  {
    directoryName: "393x1500-full-length",
    width: 393,
    height: 1500,
    keyboardHeight: 0,
  },
  // Last, because the font scale stays applied.
  {
    directoryName: "393x852-large-text",
    width: 393,
    height: 852,
    keyboardHeight: 302,
    fontScale: 2,
  },
];

const ANIMATION_DURATION_MS = 550;

const captureState = async (page, name, state) => {
  await page.setViewportSize({
    width: SIZES[0].width,
    height: SIZES[0].height,
  });
  await openState(page, state);
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  for (const {
    directoryName,
    width,
    height,
    keyboardHeight,
    fontScale,
  } of SIZES) {
    // A browser has no keyboard, so the viewport shrinks to the area above it.
    await page.setViewportSize({
      width,
      height: state.hasKeyboard ? height - keyboardHeight : height,
    });
    if (fontScale) {
      await callDevControl(page, "applyFontScale", fontScale);
    }
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await callDevControl(page, "waitForRender");
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          directoryName,
          `${name}-${colorScheme}.png`,
        ),
      });
    }
  }
};

const captureScreenshots = async (namePrefixes) => {
  const entries = Object.entries(appStates).filter(([name]) =>
    namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (entries.length === 0) {
    throw new Error(`No state name starts with ${namePrefixes.join(" or ")}`);
  }
  const { openPage, stopPreview } = await startPreview();
  try {
    for (const [name, state] of entries) {
      const { page, closePage } = await openPage({
        scenario: "empty",
        platform: state.platform,
        deviceScaleFactor: 2,
      });
      await captureState(page, name, state);
      await (state.logsErrors ? page.context().close() : closePage());
      console.log(name);
    }
  } finally {
    await stopPreview();
  }
  console.log(`Wrote ${entries.length} states to ${OUTPUT_DIRECTORY}`);
};

const namePrefixArguments = process.argv.slice(2);
captureScreenshots(namePrefixArguments.length > 0 ? namePrefixArguments : [""]);

const assert = require("node:assert/strict");

const VIEWPORTS = {
  phone: { width: 393, height: 852 },
  smallPhone: { width: 320, height: 568 },
  desktop: { width: 1440, height: 900 },
};

// With an empty Metro cache, the first page load also transforms every module.
const NAVIGATION_TIMEOUT_MS = 300_000;

const isExternalUrl = (url) => url.hostname !== "127.0.0.1";

/** Returns a list that collects console errors, exceptions and non-loopback requests, which are blocked. */
const collectPageErrors = async (context) => {
  const errors = [];
  context.on("console", (message) => {
    if (message.type() === "error") {
      errors.push(`Console error: ${message.text()}`);
    }
  });
  context.on("weberror", (webError) => {
    errors.push(`Uncaught exception: ${webError.error().stack}`);
  });
  await context.route(isExternalUrl, (route) => {
    errors.push(`Non-loopback request: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isExternalUrl, (socket) => {
    errors.push(`Non-loopback WebSocket: ${socket.url()}`);
  });
  return errors;
};

/** Resolves when the app has rendered. Call it after `page.reload()`. */
const waitForApp = async (page) => {
  await page.getByTestId("phone-screen").waitFor();
  await page.evaluate(async () => {
    await document.fonts.ready;
    await window.devControls.waitForRender();
  });
};

/**
 * Opens the preview in a new browser context. `scenario`, `platform` and `now` (ISO) become
 * query parameters; other options, such as `viewport` and `colorScheme`, go to Playwright.
 * `closePage` rejects if the page had any error.
 */
const openPreviewPage = async (
  browser,
  baseUrl,
  { scenario, platform, now, ...contextOptions } = {},
) => {
  const context = await browser.newContext({
    viewport: VIEWPORTS.phone,
    locale: "en-US",
    timezoneId: "UTC",
    ...contextOptions,
  });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const errors = await collectPageErrors(context);
  // Without live reload, saving a source file cannot interrupt a run.
  await context.route("**/liveReload.js", (route) =>
    route.fulfill({ body: "" }),
  );
  const closePage = async () => {
    await context.close();
    assert.deepEqual(errors, []);
  };

  const query = new URLSearchParams(
    Object.entries({ scenario, platform, now }).filter(([, value]) => value),
  );
  const page = await context.newPage();
  await page.goto(`${baseUrl}?${query}`);
  const hasBundleRun = await page.evaluate(() => "devControls" in window);
  assert.ok(hasBundleRun, `The bundle did not run: ${errors.join("\n")}`);
  await waitForApp(page);
  return { page, closePage };
};

/** Calls a method of `window.devControls` and resolves to its result. */
const callDevControl = (page, methodName, ...parameters) =>
  page.evaluate(
    ([name, values]) => window.devControls[name](...values),
    [methodName, parameters],
  );

module.exports = { VIEWPORTS, callDevControl, openPreviewPage, waitForApp };

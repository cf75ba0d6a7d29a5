const { after, before } = require("node:test");
const { startPreview } = require("./preview");

/**
 * Runs one preview for the calling test file, and returns `openPage(testContext, options)`.
 * The page closes after the test, which fails if the page had any error.
 */
const setUpPreview = () => {
  let preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview?.stopPreview());

  return async (testContext, options) => {
    const { page, closePage } = await preview.openPage(options);
    testContext.after(closePage);
    return page;
  };
};

module.exports = { setUpPreview };

const { findBundleViolations } = require("./releaseBundleChecks");

const checkBundle = ({
  platform = "ios",
  modulePath = "App.js",
  bytecodeSize = 1,
}) =>
  findBundleViolations({
    platform,
    modulePaths: ["index.js", modulePath],
    bytecodeSize,
  });

test.each([
  ["ios", "dev/index.js"],
  ["ios", "test/fakes/fakeClock.js"],
  ["ios", "src/platform/android/widgetBridge.js"],
  ["ios", "node_modules/react-native-android-widget/src/index.ts"],
  ["android", "dev/index.js"],
  ["android", "test/fakes/fakeClock.js"],
])("rejects an %s bundle that contains %s", (platform, modulePath) => {
  expect(checkBundle({ platform, modulePath })).toEqual([
    `The ${platform} bundle contains ${modulePath}`,
  ]);
});

test("accepts Android widget code in the Android bundle", () => {
  const modulePath = "src/platform/android/widgetBridge.js";

  expect(checkBundle({ platform: "android", modulePath })).toEqual([]);
});

test("accepts a dev directory inside a library", () => {
  expect(
    checkBundle({ modulePath: "node_modules/library/dev/index.js" }),
  ).toEqual([]);
});

test("rejects module paths that do not include the entry file", () => {
  const violations = findBundleViolations({
    platform: "ios",
    modulePaths: ["/project/index.js"],
    bytecodeSize: 1,
  });

  expect(violations).toEqual(["The ios source map does not list index.js"]);
});

test("accepts iOS bytecode one byte under the limit", () => {
  expect(checkBundle({ bytecodeSize: 2_849_999 })).toEqual([]);
});

test("rejects iOS bytecode at the limit", () => {
  expect(checkBundle({ bytecodeSize: 2_850_000 })).toEqual([
    expect.stringContaining("too large"),
  ]);
});

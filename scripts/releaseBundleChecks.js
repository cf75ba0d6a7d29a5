const IOS_BYTECODE_LIMIT_BYTES = 2_850_000;

const DEVELOPMENT_PREFIXES = ["dev/", "test/"];
const ANDROID_PREFIXES = [
  "node_modules/react-native-android-widget/",
  "src/platform/android/",
];

const FORBIDDEN_PREFIXES = {
  ios: [...DEVELOPMENT_PREFIXES, ...ANDROID_PREFIXES],
  android: DEVELOPMENT_PREFIXES,
};

/** Returns one message per violation. `modulePaths` are relative to the project root, with "/" separators. */
const findBundleViolations = ({ platform, modulePaths, bytecodeSize }) => {
  const violations = modulePaths
    .filter((modulePath) =>
      FORBIDDEN_PREFIXES[platform].some((prefix) =>
        modulePath.startsWith(prefix),
      ),
    )
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}`);

  // Paths in another format would match no prefix, and pass unnoticed.
  if (!modulePaths.includes("index.js")) {
    violations.push(`The ${platform} source map does not list index.js`);
  }
  if (platform === "ios" && bytecodeSize >= IOS_BYTECODE_LIMIT_BYTES) {
    violations.push(
      `The ios bytecode is too large: expected under ${IOS_BYTECODE_LIMIT_BYTES} bytes, received ${bytecodeSize}`,
    );
  }
  return violations;
};

module.exports = { findBundleViolations };

// Builds the JavaScript of both release apps, and checks the result.
const { buildReleaseBundle } = require("./releaseBundle");
const { findBundleViolations } = require("./releaseBundleChecks");

const bundles = ["ios", "android"].map(buildReleaseBundle);
for (const { platform, modulePaths, bundleSize, bytecodeSize } of bundles) {
  console.log(
    `${platform}: ${bytecodeSize} bytes of bytecode, from ${bundleSize} bytes of JavaScript in ${modulePaths.length} modules`,
  );
}
for (const violation of bundles.flatMap(findBundleViolations)) {
  console.error(violation);
  process.exitCode = 1;
}

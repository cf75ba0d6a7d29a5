// Builds the JavaScript of both release apps into build/<platform>, with the bundler
// and compiler options of React Native's Xcode and Gradle steps, and checks the result.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { findBundleViolations } = require("./releaseBundleChecks");

const PROJECT_ROOT = path.resolve(__dirname, "..");
const MODULES_DIRECTORY = path.join(PROJECT_ROOT, "node_modules");
const CLI_PATH = path.join(MODULES_DIRECTORY, "react-native/cli.js");
const HERMESC_FILES = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  "hermes-compiler/hermesc",
  HERMESC_FILES[process.platform],
);

const runCommand = (executablePath, commandArguments) =>
  execFileSync(executablePath, commandArguments.flat(), {
    cwd: PROJECT_ROOT,
    stdio: "inherit",
  });

const readModulePaths = (sourceMapPath) =>
  JSON.parse(fs.readFileSync(sourceMapPath, "utf8")).sources.map((source) =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, "/"),
  );

const buildBundle = (platform) => {
  const outputDirectory = path.join(PROJECT_ROOT, "build", platform);
  const bundlePath = path.join(outputDirectory, "main.jsbundle");
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, "main.hbc");
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    [CLI_PATH, "bundle"],
    ["--entry-file", "index.js"],
    ["--platform", platform],
    ["--dev", "false"],
    ["--minify", "false"],
    ["--bundle-output", bundlePath],
    ["--sourcemap-output", sourceMapPath],
    ["--assets-dest", outputDirectory],
  ]);
  runCommand(HERMESC_PATH, [
    ["-w", "-emit-binary", "-O", "-output-source-map"],
    ["-out", bytecodePath],
    bundlePath,
  ]);

  return {
    platform,
    modulePaths: readModulePaths(sourceMapPath),
    bundleSize: fs.statSync(bundlePath).size,
    bytecodeSize: fs.statSync(bytecodePath).size,
  };
};

const bundles = ["ios", "android"].map(buildBundle);
for (const { platform, modulePaths, bundleSize, bytecodeSize } of bundles) {
  console.log(
    `${platform}: ${bytecodeSize} bytes of bytecode, from ${bundleSize} bytes of JavaScript in ${modulePaths.length} modules`,
  );
}
for (const violation of bundles.flatMap(findBundleViolations)) {
  console.error(violation);
  process.exitCode = 1;
}

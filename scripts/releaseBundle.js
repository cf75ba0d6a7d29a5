const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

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

/** Writes `<scriptPath>.hbc` and returns its size in bytes. */
const compileBytecode = (scriptPath) => {
  const bytecodePath = `${scriptPath}.hbc`;
  runCommand(HERMESC_PATH, [
    // Xcode passes -output-source-map because ios/.xcode.env sets SOURCEMAP_FILE.
    ["-w", "-emit-binary", "-O", "-output-source-map"],
    ["-out", bytecodePath],
    scriptPath,
  ]);
  return fs.statSync(bytecodePath).size;
};

/** Builds into build/<platform>, with the options of React Native's Xcode and Gradle steps. */
const buildReleaseBundle = (platform) => {
  const outputDirectory = path.join(PROJECT_ROOT, "build", platform);
  const bundlePath = path.join(outputDirectory, "main.jsbundle");
  const sourceMapPath = `${bundlePath}.map`;
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    [CLI_PATH, "bundle"],
    ["--entry-file", "index.js"],
    ["--platform", platform],
    ["--dev", "false"],
    ["--minify", "false"],
    // Metro's cache key does not cover babel.config.js.
    "--reset-cache",
    ["--bundle-output", bundlePath],
    ["--sourcemap-output", sourceMapPath],
    ["--assets-dest", outputDirectory],
  ]);

  return {
    platform,
    bundlePath,
    modulePaths: readModulePaths(sourceMapPath),
    bundleSize: fs.statSync(bundlePath).size,
    bytecodeSize: compileBytecode(bundlePath),
  };
};

module.exports = { buildReleaseBundle, compileBytecode };

const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Chromium otherwise contacts Google's update and sync services at startup.
const LAUNCH_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

const findChromium = () => {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `Chromium not found: expected one of ${EXECUTABLE_NAMES.join(", ")} on PATH, or CHROMIUM_PATH`,
    );
  }
  return executablePath;
};

const launchChromium = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: LAUNCH_ARGUMENTS,
  });

module.exports = { launchChromium };

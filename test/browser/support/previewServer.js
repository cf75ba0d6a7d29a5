const { spawn } = require("node:child_process");
const { once } = require("node:events");

const SERVER_SCRIPT_PATH = require.resolve("../../../dev/server");
const BASE_URL_PATTERN = /Leeway preview: (\S+)\n/;

/** Starts the server of `npm run dev` on a free loopback port. */
const startPreviewServer = async () => {
  const serverProcess = spawn(process.execPath, [SERVER_SCRIPT_PATH], {
    env: { ...process.env, PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitEvent = once(serverProcess, "exit");
  process.once("exit", () => serverProcess.kill());
  // Metro reports bundling errors on stdout, between its progress lines.
  serverProcess.stdout.on("data", (chunk) => {
    if (chunk.includes(" ERROR ")) {
      process.stderr.write(chunk);
    }
  });

  let output = "";
  const baseUrl = await new Promise((resolve, reject) => {
    serverProcess.stdout.on("data", (chunk) => {
      output += chunk;
      const match = output.match(BASE_URL_PATTERN);
      if (match) {
        resolve(match[1]);
      }
    });
    exitEvent.then(([exitCode]) =>
      reject(
        new Error(
          `The preview server exited with code ${exitCode}:\n${output}`,
        ),
      ),
    );
  });

  return {
    baseUrl,
    stopServer: async () => {
      serverProcess.kill();
      await exitEvent;
    },
  };
};

module.exports = { startPreviewServer };

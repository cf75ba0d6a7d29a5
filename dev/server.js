const fs = require("node:fs");
const Metro = require("metro");
const metroWebConfig = require("./metroWebConfig");

const HOST = "127.0.0.1";
const DEFAULT_PORT = 5180;

const STATIC_FILES = {
  "/": {
    filePath: require.resolve("./index.html"),
    contentType: "text/html; charset=utf-8",
  },
  "/liveReload.js": {
    filePath: require.resolve("./liveReload.js"),
    contentType: "text/javascript",
  },
  "/inter.woff2": {
    filePath:
      require.resolve("@fontsource-variable/inter/files/inter-latin-wght-normal.woff2"),
    contentType: "font/woff2",
  },
};

const serveStaticFile = (request, response, next) => {
  const [pathname] = request.url.split("?");
  const file = STATIC_FILES[pathname];
  if (!file) {
    next();
    return;
  }
  response.setHeader("Content-Type", file.contentType);
  response.end(fs.readFileSync(file.filePath));
};

const startServer = async () => {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const { httpServer } = await Metro.runServer(
    Metro.mergeConfig(metroWebConfig, { server: { port } }),
    {
      host: HOST,
      unstable_extraMiddleware: [serveStaticFile],
      waitForBundler: true,
    },
  );
  console.log(`Leeway preview: http://${HOST}:${httpServer.address().port}/`);
};

startServer().catch((error) => {
  console.error(`The preview server failed to start: ${error.message}`);
  process.exit(1);
});

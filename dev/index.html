<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Leeway preview</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='7' fill='%23BBDEF0'/%3E%3Cpath d='M16 7a9 9 0 1 1-9 9' fill='none' stroke='%23121212' stroke-width='4' stroke-linecap='round'/%3E%3C/svg%3E"
    />
    <link rel="preload" href="/inter.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        src: url("/inter.woff2") format("woff2");
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      /* Inter resembles the iOS system font. React Navigation sets a font stack of its own. */
      #root * {
        font-family:
          -apple-system, BlinkMacSystemFont, Inter, sans-serif !important;
        scrollbar-width: none;
      }
      #bundle-status {
        margin: auto;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="bundle-status">Building the preview…</p></div>
    <script
      id="bundle"
      src="/dev/index.bundle?platform=web&dev=true"
      onerror="
        document.getElementById('bundle-status').textContent =
          'The build failed. The terminal shows the error.'
      "
    ></script>
    <script src="/liveReload.js"></script>
  </body>
</html>

const reactNativeConfig = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const globals = require("globals");

// For each directory of src/, the other directories that it may import.
const ALLOWED_IMPORTS = {
  navigation: [
    "screens",
    "components",
    "hooks",
    "redux",
    "domain",
    "utils",
    "assets",
  ],
  screens: [
    "navigation/routeNames.js",
    "components",
    "hooks",
    "redux",
    "domain",
    "utils",
    "assets",
  ],
  components: ["hooks", "redux", "domain", "utils", "assets"],
  hooks: ["redux", "domain", "utils", "assets"],
  redux: ["domain", "utils"],
  platform: ["api", "domain", "utils", "assets"],
  api: ["domain", "utils"],
  utils: [],
  assets: [],
  domain: [],
};

const ALIAS_NAMES = [...Object.keys(ALLOWED_IMPORTS), "dev", "test"];
const TEST_FILES = ["**/*.test.{js,jsx}"];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(
  ([layer, allowedPaths]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [layer, ...allowedPaths].map((allowedPath) => `./${allowedPath}`),
  }),
);

module.exports = [
  { ignores: ["build/", "coverage/", "ios/", "android/"] },
  ...reactNativeConfig,
  {
    files: ["**/*.{js,jsx}"],
    plugins: { import: importPlugin },
    settings: {
      "import/resolver": {
        "babel-module": {
          extensions: [".js", ".jsx", ".ios.js", ".android.js"],
        },
      },
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
      "import/internal-regex": `^@(${ALIAS_NAMES.join("|")})/`,
    },
    rules: {
      curly: "error",
      "import/default": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/order": [
        "error",
        { groups: ["builtin", "external", "internal", "parent", "sibling"] },
      ],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**/*.{js,jsx}", "index.js", "App.js"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: "./src/startApp.js",
              from: "./src",
              except: ["./redux", "./domain"],
            },
            {
              target: ["./src", "./index.js", "./App.js"],
              from: ["./dev", "./test"],
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/{api,domain}/**/*.js"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        "react",
        "react-native",
        "react-redux",
        "@reduxjs/toolkit",
      ],
    },
  },
  {
    files: ["dev/**", "test/**", "scripts/**", "*.config.js", ...TEST_FILES],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest },
    },
  },
];

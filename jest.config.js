process.env.TZ = "UTC";

// Prefixes of the packages that ship ES modules, Flow or JSX.
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@notifee",
  "@preeternal",
  "lucide-react-native",
  "@reduxjs",
  "react-redux",
  "react-error-boundary",
  "immer",
  "uuid",
  "set-cookie-parser",
  "plist",
];

module.exports = {
  preset: "@react-native/jest-preset",
  transform: { "\\.(js|jsx|mjs|ts|tsx)$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  testMatch: ["**/*.test.{js,jsx}"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/browser/"],
  // With an empty cache, the first render in a file also transforms React Native.
  testTimeout: 90_000,
};

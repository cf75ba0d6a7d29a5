const { version: runtimeVersion } = require("@babel/runtime/package.json");

module.exports = {
  // With the runtime's version, Babel imports its helpers instead of copying them into each module.
  presets: [
    [
      "module:@react-native/babel-preset",
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: [
    [
      "module-resolver",
      {
        // Xcode and Gradle start the bundler from their own directories.
        cwd: __dirname,
        alias: {
          "@api": "./src/api",
          "@assets": "./src/assets",
          "@components": "./src/components",
          "@domain": "./src/domain",
          "@hooks": "./src/hooks",
          "@navigation": "./src/navigation",
          "@platform": "./src/platform",
          "@redux": "./src/redux",
          "@screens": "./src/screens",
          "@utils": "./src/utils",
          "@dev": "./dev",
          "@test": "./test",
        },
      },
    ],
  ],
};

module.exports = {
  presets: ["module:@react-native/babel-preset"],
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

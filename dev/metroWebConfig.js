const { mergeConfig } = require("@react-native/metro-config");
const phoneConfig = require("../metro.config");

/** The phone's Metro configuration, retargeted at the browser. */
module.exports = mergeConfig(phoneConfig, {
  watchFolders: [phoneConfig.projectRoot],
  resolver: {
    platforms: ["web"],
    resolverMainFields: ["browser", "module", "main"],
    unstable_conditionNames: ["browser"],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === "react-native" ? "react-native-web" : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: "react-native-web/dist/modules/AssetRegistry",
  },
});

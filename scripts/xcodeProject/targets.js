// Describes the Xcode project. After a change, run `node scripts/xcodeProject`.

const PROJECT_SETTINGS = {
  ALWAYS_SEARCH_USER_PATHS: "NO",
  CLANG_CXX_LANGUAGE_STANDARD: "c++20",
  CLANG_ENABLE_MODULES: "YES",
  CLANG_ENABLE_OBJC_ARC: "YES",
  CODE_SIGN_STYLE: "Automatic",
  COPY_PHASE_STRIP: "NO",
  // React Native's script phases read and write outside their declared files.
  ENABLE_USER_SCRIPT_SANDBOXING: "NO",
  IPHONEOS_DEPLOYMENT_TARGET: "17.0",
  SDKROOT: "iphoneos",
  SWIFT_VERSION: "5.0",
  WATCHOS_DEPLOYMENT_TARGET: "10.0",
};

const PROJECT_CONFIGURATIONS = {
  Debug: {
    ...PROJECT_SETTINGS,
    DEBUG_INFORMATION_FORMAT: "dwarf",
    ENABLE_TESTABILITY: "YES",
    GCC_OPTIMIZATION_LEVEL: "0",
    GCC_PREPROCESSOR_DEFINITIONS: ["$(inherited)", "DEBUG=1"],
    ONLY_ACTIVE_ARCH: "YES",
    SWIFT_ACTIVE_COMPILATION_CONDITIONS: "$(inherited) DEBUG",
    SWIFT_OPTIMIZATION_LEVEL: "-Onone",
  },
  Release: {
    ...PROJECT_SETTINGS,
    DEBUG_INFORMATION_FORMAT: "dwarf-with-dsym",
    ENABLE_NS_ASSERTIONS: "NO",
    SWIFT_COMPILATION_MODE: "wholemodule",
    VALIDATE_PRODUCT: "YES",
  },
};

const IPHONE_SETTINGS = {
  SDKROOT: "iphoneos",
  SUPPORTED_PLATFORMS: "iphoneos iphonesimulator",
  TARGETED_DEVICE_FAMILY: "1",
};

const WATCH_SETTINGS = {
  SDKROOT: "watchos",
  SUPPORTED_PLATFORMS: "watchos watchsimulator",
  TARGETED_DEVICE_FAMILY: "4",
};

const APPLICATION = {
  type: "com.apple.product-type.application",
  fileType: "wrapper.application",
  fileExtension: "app",
  settings: {
    ASSETCATALOG_COMPILER_APPICON_NAME: "AppIcon",
    LD_RUNPATH_SEARCH_PATHS: ["$(inherited)", "@executable_path/Frameworks"],
  },
  embedPhase: {
    name: "Embed Watch Content",
    dstPath: "$(CONTENTS_FOLDER_PATH)/Watch",
    dstSubfolderSpec: 16, // The products directory.
  },
};

const EXTENSION = {
  type: "com.apple.product-type.app-extension",
  fileType: "wrapper.app-extension",
  fileExtension: "appex",
  settings: {
    LD_RUNPATH_SEARCH_PATHS: [
      "$(inherited)",
      "@executable_path/Frameworks",
      "@executable_path/../../Frameworks",
    ],
  },
  embedPhase: {
    name: "Embed Foundation Extensions",
    dstPath: "",
    dstSubfolderSpec: 13, // The PlugIns directory.
  },
};

const COMMON_DIRECTORIES = ["LeewayKit/Sources/LeewayKit", "Shared/AppGroup"];

// A target contains the files of ios/<name> and of its sharedDirectories.
const TARGETS = [
  {
    name: "Leeway",
    product: APPLICATION,
    sharedDirectories: [
      ...COMMON_DIRECTORIES,
      "Shared/Intents",
      "Shared/Phone",
      "Shared/Shortcuts",
    ],
    embeddedTargetNames: ["LeewayWidgets", "LeewayWatch"],
    scriptPhases: [
      {
        name: "Bundle React Native code and images",
        inputPaths: ["$(SRCROOT)/.xcode.env.local", "$(SRCROOT)/.xcode.env"],
        outputPaths: [],
        shellPath: "/bin/sh",
        shellScript:
          '"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"\n',
      },
    ],
    settings: {
      ...IPHONE_SETTINGS,
      // The prebuilt React framework includes non-modular headers.
      CLANG_ALLOW_NON_MODULAR_INCLUDES_IN_FRAMEWORK_MODULES: "YES",
      OTHER_LDFLAGS: ["$(inherited)", "-ObjC", "-lc++"],
      PRODUCT_BUNDLE_IDENTIFIER: "$(LEEWAY_BUNDLE_ID)",
      SWIFT_ACTIVE_COMPILATION_CONDITIONS: "$(inherited) LEEWAY_APP",
      SWIFT_OBJC_BRIDGING_HEADER: "Leeway/Leeway-Bridging-Header.h",
    },
  },
  {
    name: "LeewayWidgets",
    product: EXTENSION,
    sharedDirectories: [
      ...COMMON_DIRECTORIES,
      "Shared/Intents",
      "Shared/Phone",
      "Shared/Views",
      "Shared/Widgets",
    ],
    settings: {
      ...IPHONE_SETTINGS,
      PRODUCT_BUNDLE_IDENTIFIER: "$(LEEWAY_BUNDLE_ID).widgets",
      SKIP_INSTALL: "YES",
    },
  },
  {
    name: "LeewayWatch",
    product: APPLICATION,
    sharedDirectories: [...COMMON_DIRECTORIES, "Shared/Views"],
    embeddedTargetNames: ["LeewayWatchWidgets"],
    settings: {
      ...WATCH_SETTINGS,
      PRODUCT_BUNDLE_IDENTIFIER: "$(LEEWAY_BUNDLE_ID).watchkitapp",
      SKIP_INSTALL: "YES",
    },
  },
  {
    name: "LeewayWatchWidgets",
    product: EXTENSION,
    sharedDirectories: [
      ...COMMON_DIRECTORIES,
      "Shared/Intents",
      "Shared/Views",
      "Shared/Widgets",
    ],
    settings: {
      ...WATCH_SETTINGS,
      PRODUCT_BUNDLE_IDENTIFIER: "$(LEEWAY_BUNDLE_ID).watchkitapp.widgets",
      SKIP_INSTALL: "YES",
    },
  },
];

module.exports = { PROJECT_CONFIGURATIONS, TARGETS };

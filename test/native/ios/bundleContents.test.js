import { readFileSync } from "node:fs";
import { darkColors, lightColors } from "@assets/colors";
import {
  listPhaseFiles,
  readIosFile,
  readPlist,
  resolveIosPath,
  targets,
} from "./readProject";

const PNG_COLOR_TYPE_RGB = 2;

const appInfo = readPlist("Leeway/Info.plist");

const readAsset = (directory) =>
  JSON.parse(readIosFile(`${directory}/Contents.json`));

const readPngHeader = (filePath) => {
  const bytes = readFileSync(resolveIosPath(filePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes[25],
  };
};

test("the app uses the scene life cycle", () => {
  const { UISceneConfigurations } = appInfo.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: "$(PRODUCT_MODULE_NAME).SceneDelegate" },
  ]);
});

test("the app may start Live Activities", () => {
  expect(appInfo.NSSupportsLiveActivities).toBe(true);
});

test("the launch screen has the screens' background color in both themes", () => {
  const { colors } = readAsset(
    `Leeway/Assets.xcassets/${appInfo.UILaunchScreen.UIColorName}.colorset`,
  );

  const hexColors = colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll("0x", "");
  });

  expect(hexColors).toEqual([lightColors.background, darkColors.background]);
});

test.each(["Leeway", "LeewayWatch"])(
  "%s has a 1024-pixel icon without an alpha channel",
  (name) => {
    const directory = `${name}/Assets.xcassets/AppIcon.appiconset`;
    const [{ filename }] = readAsset(directory).images;

    expect(readPngHeader(`${directory}/${filename}`)).toEqual({
      width: 1024,
      height: 1024,
      colorType: PNG_COLOR_TYPE_RGB,
    });
  },
);

test.each(["LeewayWidgets", "LeewayWatchWidgets"])(
  "%s is a WidgetKit extension",
  (name) => {
    expect(readPlist(`${name}/Info.plist`).NSExtension).toEqual({
      NSExtensionPointIdentifier: "com.apple.widgetkit-extension",
    });
  },
);

test.each(targets)(
  "$name bundles a privacy manifest that declares no data collection",
  (target) => {
    const manifestPath = listPhaseFiles(target, "PBXResourcesBuildPhase").find(
      (filePath) => filePath.endsWith("PrivacyInfo.xcprivacy"),
    );

    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  },
);

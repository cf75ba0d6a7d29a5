import { createAccountLink } from "@domain/deepLinks";
import { name as appName, version } from "../../../app.json";
import {
  getTarget,
  listSourceFiles,
  readBuildSettings,
  readIosFile,
  readPlist,
} from "./readProject";

// What a teammate enters in Config/Leeway.xcconfig.
const XCCONFIG_EDITS = {
  DEVELOPMENT_TEAM: "ABCDE12345",
  LEEWAY_BUNDLE_PREFIX: "com.example",
};
const APP_GROUP = "group.com.example.Leeway";

const readTargetFiles = (name) => {
  const settings = readBuildSettings(getTarget(name), XCCONFIG_EDITS);
  return {
    settings,
    info: readPlist(settings.INFOPLIST_FILE, settings),
    entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS, settings),
  };
};

describe.each([
  ["Leeway", "com.example.Leeway"],
  ["LeewayWidgets", "com.example.Leeway.widgets"],
  ["LeewayWatch", "com.example.Leeway.watchkitapp"],
  ["LeewayWatchWidgets", "com.example.Leeway.watchkitapp.widgets"],
])("%s", (name, expectedBundleId) => {
  const { settings, info, entitlements } = readTargetFiles(name);

  test("is signed by the team in the xcconfig file", () => {
    expect(settings.DEVELOPMENT_TEAM).toBe("ABCDE12345");
  });

  test("derives its bundle id from the prefix", () => {
    expect(info.CFBundleIdentifier).toBe(expectedBundleId);
  });

  test("names the app group that it is entitled to", () => {
    expect(info.LeewayAppGroup).toBe(APP_GROUP);
    expect(entitlements).toEqual({
      "com.apple.security.application-groups": [APP_GROUP],
    });
  });

  test("has the version of app.json", () => {
    expect(info.CFBundleShortVersionString).toBe(version);
  });
});

test("Swift reads the app group from Info.plist", () => {
  const sources = listSourceFiles("Shared/AppGroup").map(readIosFile);

  expect(sources.join("\n")).toContain(
    'forInfoDictionaryKey: "LeewayAppGroup"',
  );
});

test("the watch app names the phone app as its companion", () => {
  expect(readTargetFiles("LeewayWatch").info).toMatchObject({
    WKApplication: true,
    WKCompanionAppBundleIdentifier: "com.example.Leeway",
  });
});

test("the app permits exactly one background refresh task", () => {
  expect(readTargetFiles("Leeway").info).toMatchObject({
    BGTaskSchedulerPermittedIdentifiers: ["com.example.Leeway.refresh"],
    UIBackgroundModes: ["fetch"],
  });
});

test("Swift reads the task id from Info.plist", () => {
  expect(readIosFile("Leeway/BackgroundRefresh.swift")).toContain(
    '"BGTaskSchedulerPermittedIdentifiers"',
  );
});

test("Swift and JavaScript links use the app's URL scheme", () => {
  const [urlType] = readTargetFiles("Leeway").info.CFBundleURLTypes;
  const [scheme] = urlType.CFBundleURLSchemes;

  expect(createAccountLink("a1")).toBe(`${scheme}://account/a1`);
  expect(readIosFile("LeewayKit/Sources/LeewayKit/DeepLink.swift")).toContain(
    `scheme = "${scheme}"`,
  );
});

test("Swift starts the component that index.js registers", () => {
  expect(readIosFile("Leeway/ReactNativeHost.swift")).toContain(
    `withModuleName: "${appName}"`,
  );
});

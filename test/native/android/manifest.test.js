import fs from "node:fs";
import path from "node:path";
import { createAccountLink } from "@domain/deepLinks";
import { WIDGET_NAMES } from "@platform/android/widgets/createWidget";
import { dependencies } from "../../../package.json";
import {
  listFiles,
  listMatches,
  PROJECT_ROOT,
  readKotlin,
  readText,
  readXml,
} from "./readProject";

jest.mock("react-native-localize", () => ({}));

const [manifest] = readXml("AndroidManifest.xml").manifest;
const [application] = manifest.application;
const [activity] = application.activity;

const readXmlResource = (reference) => readXml(`res/${reference.slice(1)}.xml`);

test("every component is a Kotlin class in the Gradle namespace", () => {
  const [namespace] = listMatches(
    readText("../../build.gradle"),
    /namespace "(.+)"/g,
  );
  const classNames = listFiles("java", /\.kt$/)
    .map(readText)
    .flatMap((source) => {
      const [packageName] = listMatches(source, /^package (.+)/gm);
      return listMatches(source, /^class (\w+)/gm).map(
        (name) => `${packageName}.${name}`,
      );
    });

  const componentNames = [application, activity, ...application.receiver].map(
    ({ name }) => namespace + name,
  );

  expect(classNames).toEqual(expect.arrayContaining(componentNames));
});

test("the receivers, Kotlin providers and JavaScript widgets have the same names", () => {
  const receiverNames = application.receiver.map(({ name }) => name.slice(1));
  const providerNames = listMatches(
    readKotlin("WidgetProviders.kt"),
    /class (\w+) : RNWidgetProvider\(\)/g,
  );

  expect(receiverNames).toEqual(WIDGET_NAMES);
  expect(providerNames).toEqual(WIDGET_NAMES.toSorted());
});

test.each(application.receiver)(
  "$name has its own picker description and preview",
  (receiver) => {
    const [{ resource }] = receiver["meta-data"];
    const resourceName = `widget_${receiver.name.replace(/^\.|Widget$/g, "").toLowerCase()}`;

    const [providerInfo] = readXmlResource(resource)["appwidget-provider"];

    expect(providerInfo).toMatchObject({
      description: `@string/${resourceName}_description`,
      previewImage: `@drawable/${resourceName}_preview`,
    });
  },
);

test.each(application.receiver)("$name is not exported", ({ exported }) => {
  expect(exported).toBe("false");
});

test("the activity handles the scheme of the app's links", () => {
  const [scheme] = createAccountLink("id").split(":");

  expect(activity["intent-filter"]).toContainEqual(
    expect.objectContaining({
      action: [{ name: "android.intent.action.VIEW" }],
      data: [{ scheme }],
    }),
  );
});

test("the manifest keeps or removes each permission in a library's source manifest", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map((name) =>
      path.join(
        PROJECT_ROOT,
        "node_modules",
        name,
        "android/src/main/AndroidManifest.xml",
      ),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        readXml(manifestPath).manifest[0]["uses-permission"] ?? [],
    )
    .map(({ name }) => name);

  expect(libraryPermissions).not.toEqual([]);
  expect(manifest["uses-permission"].map(({ name }) => name)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test("backup is off", () => {
  expect(application.allowBackup).toBe("false");
});

test.each(["cloud-backup", "device-transfer"])(
  "%s excludes all app data",
  (section) => {
    const [rules] = readXmlResource(application.dataExtractionRules)[
      "data-extraction-rules"
    ];

    const excludedDomains = rules[section][0].exclude.map(
      ({ domain }) => domain,
    );

    expect(excludedDomains).toEqual([
      "root",
      "file",
      "database",
      "sharedpref",
      "external",
    ]);
  },
);

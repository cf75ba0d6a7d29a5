import path from "node:path";
import { darkColors, lightColors } from "@assets/colors";
import {
  listFiles,
  listMatches,
  PROJECT_ROOT,
  readText,
  readXml,
} from "./readProject";

const APPCOMPAT_PREFIX = "/abc_";
const XML_PATHS = listFiles(".", /\.xml$/);

/** Returns the references that a resource file defines, such as "@color/accent". */
const listDefinitions = (filePath) => {
  const { dir: directory, name: fileName } = path.parse(filePath);
  const [directoryType] = path.basename(directory).split("-");
  if (directoryType !== "values") {
    return [`@${directoryType}/${fileName}`];
  }
  return Object.entries(readXml(filePath).resources[0]).flatMap(
    ([type, values]) => values.map(({ name }) => `@${type}/${name}`),
  );
};

const definitions = listFiles("res", /\.(xml|png)$/).flatMap(listDefinitions);

const convertToCamelCase = (name) =>
  name.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());

test("every XML file is well formed", () => {
  expect(() => XML_PATHS.forEach(readXml)).not.toThrow();
});

test("every resource reference has a definition", () => {
  const references = listMatches(
    XML_PATHS.map(readText).join("\n"),
    /(@\w+\/\w+)/g,
  ).filter((reference) => !reference.includes(APPCOMPAT_PREFIX));

  expect(references).toContain("@mipmap/ic_launcher");
  expect(definitions).toEqual(expect.arrayContaining(references));
});

test("the notifier's smallIcon is a drawable", () => {
  const source = readText(
    path.join(
      PROJECT_ROOT,
      "src/platform/notifications/prepareNotification.js",
    ),
  );

  const [iconName] = listMatches(source, /smallIcon: "(\w+)"/g);

  expect(definitions).toContain(`@drawable/${iconName}`);
});

test.each([
  ["values", lightColors],
  ["values-night", darkColors],
])("the colors in %s equal the app's", (directory, expectedColors) => {
  const [resources] = readXml(`res/${directory}/colors.xml`).resources;

  const colors = Object.fromEntries(
    resources.color.map((color) => [
      convertToCamelCase(color.name),
      color["#text"],
    ]),
  );

  expect(expectedColors).toMatchObject(colors);
});

import fs from "node:fs";
import path from "node:path";
import { XMLParser } from "fast-xml-parser";

export const PROJECT_ROOT = path.resolve(__dirname, "../../..");
const MAIN_DIRECTORY = path.join(PROJECT_ROOT, "android/app/src/main");

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  isArray: (name, nodePath, isLeaf, isAttribute) => !isAttribute,
});

/** A relative `filePath` starts at MAIN_DIRECTORY. */
export const readText = (filePath) =>
  fs.readFileSync(path.resolve(MAIN_DIRECTORY, filePath), "utf8");

/** Elements are arrays, and attributes have no namespace prefix. Throws for malformed XML. */
export const readXml = (filePath) => xmlParser.parse(readText(filePath), true);

export const readKotlin = (fileName) => readText(`java/app/leeway/${fileName}`);

export const listFiles = (directory, pattern) => {
  const absoluteDirectory = path.resolve(MAIN_DIRECTORY, directory);
  return fs
    .readdirSync(absoluteDirectory, { recursive: true })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(absoluteDirectory, filePath));
};

/** Returns the distinct values of the first group of `pattern`, sorted. */
export const listMatches = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(([, value]) => value))].sort();

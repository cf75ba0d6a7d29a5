import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { parse as parseProject } from "@bacons/xcode/json";
import { parse as parseXcconfig } from "@bacons/xcode/xcconfig";
import { parse as parsePlist } from "plist";

// Every file path in this module is relative to ios/.
export const resolveIosPath = (filePath) =>
  path.join(__dirname, "../../../ios", filePath);

export const readIosFile = (filePath) =>
  readFileSync(resolveIosPath(filePath), "utf8");

export const listSourceFiles = (directory) =>
  readdirSync(resolveIosPath(directory), { recursive: true })
    .filter((filePath) => /\.(swift|m)$/.test(filePath))
    .map((filePath) => path.join(directory, filePath));

export const projectText = readIosFile("Leeway.xcodeproj/project.pbxproj");
const { objects, rootObject } = parseProject(projectText);
const project = objects[rootObject];

export const getObject = (id) => objects[id];

const listFileEntries = (id, directory) => {
  const object = getObject(id);
  if (object.sourceTree !== "<group>") {
    return [];
  }
  const objectPath = path.join(directory, object.path ?? "");
  return object.children
    ? object.children.flatMap((childId) => listFileEntries(childId, objectPath))
    : [[id, objectPath]];
};

export const filePathsById = Object.fromEntries(
  listFileEntries(project.mainGroup, ""),
);

export const targets = project.targets.map(getObject);

export const getTarget = (name) =>
  targets.find((target) => target.name === name);

export const listPhaseFiles = (target, isa) =>
  target.buildPhases
    .map(getObject)
    .find((phase) => phase.isa === isa)
    .files.map((id) => filePathsById[getObject(id).fileRef]);

const getReleaseConfiguration = (owner) =>
  getObject(owner.buildConfigurationList)
    .buildConfigurations.map(getObject)
    .find(({ name }) => name === "Release");

const expandVariables = (text, settings) =>
  String(text).replace(/\$\((\w+)\)/g, (reference, name) =>
    name in settings ? expandVariables(settings[name], settings) : reference,
  );

/** Resolves the Release settings, as if the project's xcconfig file also had `xcconfigEdits`. */
export const readBuildSettings = (target, xcconfigEdits) => {
  const projectConfiguration = getReleaseConfiguration(project);
  const xcconfig = parseXcconfig(
    readIosFile(filePathsById[projectConfiguration.baseConfigurationReference]),
  );
  const settings = {
    ...Object.fromEntries(
      xcconfig.buildSettings.map(({ key, value }) => [key, value]),
    ),
    ...xcconfigEdits,
    ...projectConfiguration.buildSettings,
    ...getReleaseConfiguration(target).buildSettings,
  };
  return Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [
      name,
      expandVariables(value, settings),
    ]),
  );
};

export const readPlist = (filePath, settings = {}) =>
  parsePlist(expandVariables(readIosFile(filePath), settings));

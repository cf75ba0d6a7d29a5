const { readdirSync } = require("node:fs");
const path = require("node:path");
const { addObject } = require("./objects");

const IOS_DIRECTORY = path.join(__dirname, "../../ios");

const FILE_TYPES = {
  ".entitlements": "text.plist.entitlements",
  ".h": "sourcecode.c.h",
  ".m": "sourcecode.c.objc",
  ".plist": "text.plist.xml",
  ".swift": "sourcecode.swift",
  ".xcassets": "folder.assetcatalog",
  ".xcconfig": "text.xcconfig",
  ".xcprivacy": "text.xml",
};

/** Lists the files of known types under `directory`. All paths are relative to ios/. */
const listFiles = (directory) =>
  readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true })
    .filter((filePath) => path.extname(filePath) in FILE_TYPES)
    .map((filePath) => path.join(directory, filePath))
    .sort();

const addGroup = (key, properties) =>
  addObject("PBXGroup", key, { ...properties, sourceTree: "<group>" });

/** Adds the groups and file references for the `filePaths` under `prefix`. Returns the top ids. */
const addFileTree = (filePaths, prefix = "") => {
  const childNames = filePaths
    .filter((filePath) => filePath.startsWith(prefix))
    .map((filePath) => filePath.slice(prefix.length).split("/")[0]);

  return [...new Set(childNames)].sort().map((name) => {
    const childPath = prefix + name;
    if (filePaths.includes(childPath)) {
      return addObject("PBXFileReference", childPath, {
        lastKnownFileType: FILE_TYPES[path.extname(name)],
        path: name,
        sourceTree: "<group>",
      });
    }
    return addGroup(childPath, {
      children: addFileTree(filePaths, `${childPath}/`),
      path: name,
    });
  });
};

const listTargetFiles = (target) =>
  [target.name, ...target.sharedDirectories].flatMap(listFiles);

module.exports = { IOS_DIRECTORY, addFileTree, addGroup, listTargetFiles };

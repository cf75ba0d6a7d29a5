// Generates ios/Leeway.xcodeproj from targets.js and the files under ios/.
// Run `pod install` afterwards: it adds CocoaPods' build phases to the project.

const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { XCScheme, XcodeProject } = require("@bacons/xcode");
const { build } = require("@bacons/xcode/json");
const { addConfigurationList, addTarget } = require("./addTarget");
const {
  IOS_DIRECTORY,
  addFileTree,
  addGroup,
  listTargetFiles,
} = require("./files");
const { addObject, getObjectId, objects } = require("./objects");
const { PROJECT_CONFIGURATIONS, TARGETS } = require("./targets");

const PROJECT_NAME = "Leeway.xcodeproj";
const PROJECT_FILE = path.join(IOS_DIRECTORY, PROJECT_NAME, "project.pbxproj");
const SCHEME_DIRECTORY = path.join(
  IOS_DIRECTORY,
  PROJECT_NAME,
  "xcshareddata/xcschemes",
);
const SCHEME_NAMES = ["Leeway", "LeewayWatch"];
const XCCONFIG_PATH = "Config/Leeway.xcconfig";

const addProject = () => {
  const projectId = getObjectId("PBXProject", PROJECT_NAME);
  const targetIds = TARGETS.map((target) => addTarget(projectId, target));
  const productGroupId = addGroup("Products", {
    children: targetIds.map((id) => objects[id].productReference),
    name: "Products",
  });
  const filePaths = [XCCONFIG_PATH, ...TARGETS.flatMap(listTargetFiles)];

  return addObject("PBXProject", PROJECT_NAME, {
    attributes: { LastUpgradeCheck: 1600 },
    buildConfigurationList: addConfigurationList(
      PROJECT_NAME,
      PROJECT_CONFIGURATIONS,
      {
        baseConfigurationReference: getObjectId(
          "PBXFileReference",
          XCCONFIG_PATH,
        ),
      },
    ),
    compatibilityVersion: "Xcode 12.0",
    developmentRegion: "en",
    hasScannedForEncodings: 0,
    knownRegions: ["en", "Base"],
    mainGroup: addGroup(PROJECT_NAME, {
      children: [...addFileTree(filePaths), productGroupId],
    }),
    productRefGroup: productGroupId,
    projectDirPath: "",
    projectRoot: "",
    targets: targetIds,
  });
};

const writeProject = () => {
  const rootObject = addProject();
  // The xcodeproj version that the Gemfile allows cannot read Xcode 16's objectVersion.
  const project = {
    archiveVersion: 1,
    classes: {},
    objectVersion: 54,
    objects,
    rootObject,
  };
  writeFileSync(PROJECT_FILE, build(project));
};

const writeScheme = (name) => {
  const target = XcodeProject.open(PROJECT_FILE).getObject(
    getObjectId("PBXNativeTarget", name),
  );
  XCScheme.createForTarget(target, name, PROJECT_NAME).save(
    path.join(SCHEME_DIRECTORY, `${name}.xcscheme`),
  );
};

mkdirSync(SCHEME_DIRECTORY, { recursive: true });
writeProject();
SCHEME_NAMES.forEach(writeScheme);

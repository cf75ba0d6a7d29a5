const path = require("node:path");
const { listTargetFiles } = require("./files");
const { addObject, getObjectId } = require("./objects");
const { TARGETS } = require("./targets");

// The value that Xcode writes for a phase that runs in every build action.
const ALL_BUILD_ACTIONS = 2147483647;

const getProductPath = (target) =>
  `${target.name}.${target.product.fileExtension}`;

const addConfigurationList = (key, settingsByName, commonProperties) =>
  addObject("XCConfigurationList", key, {
    buildConfigurations: Object.entries(settingsByName).map(
      ([name, buildSettings]) =>
        addObject("XCBuildConfiguration", `${key} ${name}`, {
          ...commonProperties,
          buildSettings,
          name,
        }),
    ),
    defaultConfigurationIsVisible: 0,
    defaultConfigurationName: "Release",
  });

const addPhase = (isa, key, properties) =>
  addObject(isa, key, {
    buildActionMask: ALL_BUILD_ACTIONS,
    files: [],
    runOnlyForDeploymentPostprocessing: 0,
    ...properties,
  });

const addBuildFile = (target, filePath, properties) =>
  addObject("PBXBuildFile", `${target.name} ${filePath}`, {
    fileRef: getObjectId("PBXFileReference", filePath),
    ...properties,
  });

const addBuildFiles = (target, extensions) =>
  listTargetFiles(target)
    .filter((filePath) => extensions.includes(path.extname(filePath)))
    .map((filePath) => addBuildFile(target, filePath));

const addEmbedPhase = (target, embeddedTarget) =>
  addPhase("PBXCopyFilesBuildPhase", embeddedTarget.name, {
    ...embeddedTarget.product.embedPhase,
    files: [
      addBuildFile(target, getProductPath(embeddedTarget), {
        settings: { ATTRIBUTES: ["RemoveHeadersOnCopy"] },
      }),
    ],
  });

const addDependency = (projectId, { name }) =>
  addObject("PBXTargetDependency", name, {
    target: getObjectId("PBXNativeTarget", name),
    targetProxy: addObject("PBXContainerItemProxy", name, {
      containerPortal: projectId,
      proxyType: 1,
      remoteGlobalIDString: getObjectId("PBXNativeTarget", name),
      remoteInfo: name,
    }),
  });

const addTarget = (projectId, target) => {
  const { name, product, embeddedTargetNames = [], scriptPhases = [] } = target;
  const embeddedTargets = TARGETS.filter((candidate) =>
    embeddedTargetNames.includes(candidate.name),
  );
  const settings = {
    CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
    INFOPLIST_FILE: `${name}/Info.plist`,
    PRODUCT_NAME: name,
    ...product.settings,
    ...target.settings,
  };

  return addObject("PBXNativeTarget", name, {
    buildConfigurationList: addConfigurationList(name, {
      Debug: settings,
      Release: settings,
    }),
    buildPhases: [
      addPhase("PBXSourcesBuildPhase", name, {
        files: addBuildFiles(target, [".swift", ".m"]),
      }),
      addPhase("PBXFrameworksBuildPhase", name),
      addPhase("PBXResourcesBuildPhase", name, {
        files: addBuildFiles(target, [".xcassets", ".xcprivacy"]),
      }),
      // An embed phase after a script phase can cause a dependency cycle.
      ...embeddedTargets.map((embedded) => addEmbedPhase(target, embedded)),
      ...scriptPhases.map((phase) =>
        addPhase("PBXShellScriptBuildPhase", phase.name, phase),
      ),
    ],
    buildRules: [],
    dependencies: embeddedTargets.map((embedded) =>
      addDependency(projectId, embedded),
    ),
    name,
    productName: name,
    productReference: addObject("PBXFileReference", getProductPath(target), {
      explicitFileType: product.fileType,
      includeInIndex: 0,
      path: getProductPath(target),
      sourceTree: "BUILT_PRODUCTS_DIR",
    }),
    productType: product.type,
  });
};

module.exports = { addConfigurationList, addTarget };

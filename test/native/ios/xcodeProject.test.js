import { existsSync } from "node:fs";
import path from "node:path";
import { TARGETS } from "../../../scripts/xcodeProject/targets";
import {
  filePathsById,
  getObject,
  getTarget,
  listPhaseFiles,
  listSourceFiles,
  projectText,
  readBuildSettings,
  readIosFile,
  resolveIosPath,
  targets,
} from "./readProject";

const TARGET_NAMES = [
  "Leeway",
  "LeewayWidgets",
  "LeewayWatch",
  "LeewayWatchWidgets",
];

const allSourceFiles = [...TARGET_NAMES, "Shared", "LeewayKit/Sources"].flatMap(
  listSourceFiles,
);

const listCompiledFiles = (target) =>
  listPhaseFiles(target, "PBXSourcesBuildPhase");

/** Returns the source without string literals and comments. */
const readCode = (filePath) =>
  readIosFile(filePath).replace(/"(\\.|[^"\\\n])*"|\/\/.*/g, "");

const listDeclaredTypes = (filePath) =>
  readCode(filePath).match(
    /(?<=^(?:final )?(?:class|enum|protocol|struct) )\w+/gm,
  ) ?? [];

test("the project has the four targets", () => {
  expect(targets.map(({ name }) => name)).toEqual(TARGET_NAMES);
});

test("every id refers to an object", () => {
  const ids = projectText.match(/\b[0-9A-F]{24}\b/g);

  expect(ids.filter((id) => !getObject(id))).toEqual([]);
});

test("every referenced file exists", () => {
  const missingFiles = Object.values(filePathsById)
    .filter((filePath) => !filePath.startsWith("Pods/"))
    .filter((filePath) => !existsSync(resolveIosPath(filePath)));

  expect(missingFiles).toEqual([]);
});

test("every source file belongs to a target", () => {
  expect(new Set(targets.flatMap(listCompiledFiles))).toEqual(
    new Set(allSourceFiles),
  );
});

test.each(["Leeway", "LeewayWatch"])(
  "the %s scheme refers to its target",
  (name) => {
    const scheme = readIosFile(
      `Leeway.xcodeproj/xcshareddata/xcschemes/${name}.xcscheme`,
    );
    const [, targetId] = scheme.match(/BlueprintIdentifier = "(\w+)"/);

    expect(getObject(targetId)).toBe(getTarget(name));
  },
);

test("only the app compiles the code under LEEWAY_APP", () => {
  const matchingTargets = targets.filter((target) =>
    readBuildSettings(target).SWIFT_ACTIVE_COMPILATION_CONDITIONS?.includes(
      "LEEWAY_APP",
    ),
  );

  expect(matchingTargets.map(({ name }) => name)).toEqual(["Leeway"]);
});

test.each([
  ["Leeway", "iphoneos"],
  ["LeewayWidgets", "iphoneos"],
  ["LeewayWatch", "watchos"],
  ["LeewayWatchWidgets", "watchos"],
])("%s builds with the %s SDK", (name, sdk) => {
  expect(readBuildSettings(getTarget(name)).SDKROOT).toBe(sdk);
});

describe.each(TARGETS)("$name", ({ name, sharedDirectories }) => {
  const compiledFiles = listCompiledFiles(getTarget(name));
  const code = compiledFiles.map(readCode).join("\n");

  // After adding or removing a file, run `node scripts/xcodeProject`.
  test("compiles its own and its shared directories", () => {
    const expectedFiles = [name, ...sharedDirectories].flatMap(listSourceFiles);

    expect(new Set(compiledFiles)).toEqual(new Set(expectedFiles));
  });

  test("uses no type that only other targets compile", () => {
    const ownTypes = compiledFiles.flatMap(listDeclaredTypes);
    const identifiers = new Set(code.match(/\w+/g));

    const unresolvedTypes = allSourceFiles
      .flatMap(listDeclaredTypes)
      .filter((type) => identifiers.has(type) && !ownTypes.includes(type));

    expect(unresolvedTypes).toEqual([]);
  });

  test("declares each type once", () => {
    const types = compiledFiles.flatMap(listDeclaredTypes);

    expect(types).toEqual([...new Set(types)]);
  });

  test("has unique file names, which the Swift compiler requires", () => {
    const fileNames = compiledFiles.map((filePath) => path.basename(filePath));

    expect(fileNames).toEqual([...new Set(fileNames)]);
  });

  test("has one entry point", () => {
    expect(code.match(/@main\b/g)).toHaveLength(1);
  });
});

describe.each([
  ["Leeway", "LeewayWidgets", { dstSubfolderSpec: 13, dstPath: "" }],
  [
    "Leeway",
    "LeewayWatch",
    { dstSubfolderSpec: 16, dstPath: "$(CONTENTS_FOLDER_PATH)/Watch" },
  ],
  ["LeewayWatch", "LeewayWatchWidgets", { dstSubfolderSpec: 13, dstPath: "" }],
])("%s embeds %s", (hostName, embeddedName, destination) => {
  const host = getTarget(hostName);
  const embedded = getTarget(embeddedName);
  const phases = host.buildPhases.map(getObject);
  const embedPhaseIndex = phases.findIndex(({ files }) =>
    files.some((id) => getObject(id).fileRef === embedded.productReference),
  );

  test("in the directory where the system looks for it", () => {
    expect(phases[embedPhaseIndex]).toMatchObject(destination);
  });

  test("as a build dependency", () => {
    const dependencies = host.dependencies.map((id) =>
      getObject(getObject(id).target),
    );

    expect(dependencies).toContain(embedded);
  });
});

test("the app bundles JavaScript after its embed phases, which avoids a dependency cycle", () => {
  const phases = getTarget("Leeway").buildPhases.map(getObject);

  const bundlePhaseIndex = phases.findIndex(({ shellScript }) =>
    shellScript?.includes("react-native-xcode.sh"),
  );

  expect(bundlePhaseIndex).toBeGreaterThan(
    phases.findLastIndex(({ isa }) => isa === "PBXCopyFilesBuildPhase"),
  );
});

import path from "node:path";
import { SYNC_TIMEOUT_MS } from "@domain/syncPolicy";
import { TASK_KEYS } from "@platform/android/taskKeys";
import { name as appName } from "../../../app.json";
import {
  listFiles,
  listMatches,
  PROJECT_ROOT,
  readKotlin,
  readText,
} from "./readProject";

const moduleSource = readKotlin("LeewayModule.kt");

const javaScriptSource = listFiles(
  path.join(PROJECT_ROOT, "src/platform"),
  /(?<!\.test|\.ios)\.jsx?$/,
)
  .map(readText)
  .join("\n");

/** Converts "name(first, second)" to "name/2". A Kotlin promise is no JavaScript argument. */
const formatSignature = (text) => {
  const [name, ...parameters] = text.split(/[(),]/).map((part) => part.trim());
  const argumentCount = parameters.filter(
    (parameter) => parameter && parameter !== "promise: Promise",
  ).length;
  return `${name}/${argumentCount}`;
};

test("the module's promise methods match the JavaScript calls by name and argument count", () => {
  const methods = listMatches(
    moduleSource,
    /@ReactMethod\s+fun (\w+\([^)]*promise: Promise\)) \{/g,
  );
  const calls = listMatches(
    javaScriptSource,
    /leewayModule\s*\.(\w+\([^)]*\))/g,
  );

  expect(methods.map(formatSignature)).toContain("scheduleHeadlessTask/2");
  expect(new Set(calls.map(formatSignature))).toEqual(
    new Set(methods.map(formatSignature)),
  );
});

test("JavaScript reads the module under its Kotlin name", () => {
  const [moduleName] = listMatches(moduleSource, /const val NAME = "(\w+)"/g);

  expect(javaScriptSource).toContain(`NativeModules.${moduleName};`);
});

test("the activity mounts the registered component", () => {
  expect(readKotlin("MainActivity.kt")).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test("the periodic work starts the registered sync task", () => {
  expect(readKotlin("HeadlessTaskScheduler.kt")).toContain(
    `PERIODIC_SYNC_TASK_KEY = "${TASK_KEYS.periodicSync}"`,
  );
});

test("the worker's timeout exceeds the sync timeout", () => {
  const [timeoutText] = listMatches(
    readKotlin("HeadlessTaskWorker.kt"),
    /TASK_TIMEOUT_MS = ([\d_]+)L/g,
  );

  expect(Number(timeoutText.replaceAll("_", ""))).toBeGreaterThan(
    SYNC_TIMEOUT_MS,
  );
});

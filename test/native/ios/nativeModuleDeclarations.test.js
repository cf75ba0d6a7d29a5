// No compiler compares these three declarations: a mismatch fails only at run time.

import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { parseSync, traverse } from "@babel/core";
import { readIosFile } from "./readProject";

const PLATFORM_DIRECTORY = path.join(__dirname, "../../../src/platform");

const OBJC_TYPES_BY_SWIFT_TYPE = {
  Bool: "BOOL",
  Int: "NSInteger",
  String: "NSString *",
  "@escaping RCTPromiseResolveBlock": "RCTPromiseResolveBlock",
  "@escaping RCTPromiseRejectBlock": "RCTPromiseRejectBlock",
};

const PROMISE_TYPES = ["RCTPromiseResolveBlock", "RCTPromiseRejectBlock"];

const swiftSource = readIosFile("Leeway/LeewayModule.swift");
const objcSource = readIosFile("Leeway/LeewayModule.m");
const javaScriptSources = readdirSync(PLATFORM_DIRECTORY, { recursive: true })
  .filter(
    (filePath) =>
      /\.jsx?$/.test(filePath) && !/android|\.test\./.test(filePath),
  )
  .map((filePath) =>
    readFileSync(path.join(PLATFORM_DIRECTORY, filePath), "utf8"),
  );

const listCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match.slice(1));

const swiftMethods = listCaptures(
  swiftSource,
  /@objc func (\w+)\(([^)]*)\)/g,
).map(([name, parameterList]) =>
  listCaptures(parameterList, /(\w+)(?: \w+)?: ([^,\n]+)/g).map(
    ([label, type]) => ({
      label: label === "_" ? name : label,
      type: OBJC_TYPES_BY_SWIFT_TYPE[type],
    }),
  ),
);

const objcMethods = listCaptures(
  objcSource,
  /RCT_EXTERN_METHOD\((.*?)\)$/gms,
).map(([declaration]) =>
  listCaptures(declaration, /(\w+):\(([^)]+)\)/g).map(([label, type]) => ({
    label,
    type,
  })),
);

/** Lists the calls on `leewayModule` as "name/argumentCount". */
const listNativeCalls = (source) => {
  const calls = [];
  traverse(parseSync(source, { filename: "source.js" }), {
    CallExpression: ({ node }) => {
      if (node.callee.object?.name === "leewayModule") {
        calls.push(`${node.callee.property.name}/${node.arguments.length}`);
      }
    },
  });
  return calls;
};

test("all three languages use the same module name", () => {
  const [, moduleName] = objcSource.match(/RCT_EXTERN_MODULE\((\w+),/);

  expect(swiftSource).toContain(`@objc(${moduleName})`);
  expect(javaScriptSources.join("\n")).toContain(
    `NativeModules.${moduleName};`,
  );
});

test("Objective-C exports the selectors and types that Swift implements", () => {
  expect(new Set(objcMethods)).toEqual(new Set(swiftMethods));
});

test("every exported method returns a promise", () => {
  const trailingTypes = objcMethods.map((parameters) =>
    parameters.slice(-PROMISE_TYPES.length).map(({ type }) => type),
  );

  expect(trailingTypes).toEqual(objcMethods.map(() => PROMISE_TYPES));
});

test("JavaScript calls exactly the exported methods, with their argument counts", () => {
  const expectedCalls = objcMethods.map(
    (parameters) =>
      `${parameters[0].label}/${parameters.length - PROMISE_TYPES.length}`,
  );

  expect(new Set(javaScriptSources.flatMap(listNativeCalls))).toEqual(
    new Set(expectedCalls),
  );
});

test("JavaScript listens for the event and the fields that Swift sends", () => {
  const [, eventName] = swiftSource.match(/syncRequestedEvent = ("\w+")/);
  const [, body] = swiftSource.match(/body: \[(.*)\]/);
  const fieldNames = listCaptures(body, /"(\w+)":/g).flat();

  expect(javaScriptSources.join(" ").replace(/\s+/g, " ")).toContain(
    `${eventName}, async ({ ${fieldNames.join(", ")} })`,
  );
});

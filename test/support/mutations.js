import fc from "fast-check";

const replacementArbitrary = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    "",
    "12",
    -1,
    0,
    1e308,
    -1e308,
    true,
    [],
    {},
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const listPaths = (value) =>
  value && typeof value === "object"
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map((path) => [key, ...path]),
      ])
    : [];

const replaceAtPath = (value, [key, ...remainingPath], replacement) => {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(copy[key], remainingPath, replacement);
  return copy;
};

/** Generates value with one to three of its nested values replaced or removed. */
export const mutateJson = (value) =>
  fc
    .array(
      fc.tuple(fc.constantFrom(...listPaths(value)), replacementArbitrary),
      { minLength: 1, maxLength: 3 },
    )
    .map((edits) =>
      edits.reduce(
        (result, [path, replacement]) =>
          replaceAtPath(result, path, replacement),
        value,
      ),
    );

/** Generates text with one range replaced, which includes truncation. */
export const mutateText = (text) =>
  fc
    .tuple(
      fc.nat(text.length),
      fc.oneof(fc.nat(3), fc.nat(text.length)),
      fc.string({ unit: "binary", maxLength: 4 }),
    )
    .map(
      ([start, length, insertion]) =>
        text.slice(0, start) + insertion + text.slice(start + length),
    );

const { createHash } = require("node:crypto");

/** The objects of project.pbxproj, by id. */
const objects = {};

/** Ids are hashes, so that regenerating the project changes only the affected lines. */
const getObjectId = (isa, key) =>
  createHash("sha1")
    .update(`${isa} ${key}`)
    .digest("hex")
    .slice(0, 24)
    .toUpperCase();

/** `key` identifies the object among those of the class `isa`. Returns the id. */
const addObject = (isa, key, properties) => {
  const id = getObjectId(isa, key);
  objects[id] = { isa, ...properties };
  return id;
};

module.exports = { addObject, getObjectId, objects };

const STORAGE_KEY = "leeway-preview-device";

const isSerializableScript = ({ usage }) =>
  typeof usage !== "function" && !(usage instanceof Promise);

export const readDeviceState = () =>
  JSON.parse(window.localStorage.getItem(STORAGE_KEY));

export const writeDeviceState = (deviceState) =>
  window.localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(deviceState, (key, value) =>
      key === "scripts" ? value.filter(isSerializableScript) : value,
    ),
  );

import { createAndroidDevice } from "./androidDevice";
import { buildSnapshot } from "./snapshots";

/** Draws a widget for `accounts`, and returns the trees that the native side receives. */
export const drawWidget = async (
  widgetName,
  accounts,
  { size, ...deviceOptions } = {},
) => {
  const snapshot = await buildSnapshot(accounts);
  const device = createAndroidDevice(deviceOptions);
  await device.services.widgetBridge.publishSnapshot(snapshot);
  const widget = await device.addWidget(widgetName, size);
  return { snapshot, tree: widget.getTree(), darkTree: widget.getTree("dark") };
};

export const listProps = (tree) => [
  tree.props,
  ...tree.children.flatMap(listProps),
];

export const listTexts = (tree) =>
  listProps(tree)
    .map(({ text }) => text)
    .filter(Boolean);

export const listBackgroundColors = (tree) =>
  listProps(tree).map(({ backgroundColor }) => backgroundColor);

export const findByLabel = (tree, labelPrefix) =>
  listProps(tree).find(({ accessibilityLabel }) =>
    accessibilityLabel?.startsWith(labelPrefix),
  );

import path from "node:path";
import { PROJECT_ROOT, readText } from "@test/native/android/readProject";

const SOURCE_DIRECTORY = path.join(
  PROJECT_ROOT,
  "node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget",
);

const readInstalledSource = (filePath) =>
  readText(path.join(SOURCE_DIRECTORY, filePath));

test("each tap area has its own request code", () => {
  expect(readInstalledSource("RNWidget.java")).toContain(
    '(id + ":" + clickableView.getId()).hashCode()',
  );
});

test("an image's file name contains the random token", () => {
  expect(readInstalledSource("RNWidget.java")).toMatch(
    /String fileName = .*getImageToken\(appContext\)/,
  );
});

test("a widget task waits for an active React instance", () => {
  expect(readInstalledSource("oss/HeadlessJsTaskWorker.java")).toContain(
    "reactContext == null || !reactContext.hasActiveReactInstance()",
  );
});

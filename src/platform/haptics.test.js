import { installNativeModuleMocks } from "@test/native/nativeModuleMocks";

test.each(["selection", "success", "warning"])(
  "%s maps to a feedback type that the library defines",
  (kind) => {
    const { RNHapticFeedback } = installNativeModuleMocks();
    const { HapticFeedbackTypes } = require("react-native-haptic-feedback");

    require("./haptics").haptics.trigger(kind);

    const [feedbackType] = RNHapticFeedback.trigger.mock.lastCall;
    expect(HapticFeedbackTypes[feedbackType]).toMatch(new RegExp(kind, "i"));
  },
);

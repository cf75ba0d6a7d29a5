import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useSelector } from "react-redux";
import { radii, spacing } from "@assets/layout";
import Notice from "./Notice";

const FAILURE_TITLES = {
  state: "Couldn't save your changes",
  notifications: "Couldn't schedule notifications",
  widgets: "Couldn't update your widgets",
  history: "Couldn't save usage history",
};

const renderFailure = ({ text1 }) => (
  <View style={styles.toast}>
    <Notice
      icon={TriangleAlert}
      tone="critical"
      title={text1}
      body="Leeway will try again with the next sync."
    />
  </View>
);

// The library mounts its `success` toast off screen until the first one is shown.
const TOAST_CONFIG = { error: renderFailure, success: () => null };

/** Reports the first failed step of each flush. */
const FlushFailureToast = () => {
  const insets = useSafeAreaInsets();
  const failedSteps = useSelector((state) => state.session.failedFlushSteps);

  useEffect(() => {
    if (failedSteps.length > 0) {
      const title = FAILURE_TITLES[failedSteps[0]];
      Toast.show({ type: "error", text1: title });
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [failedSteps]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.2)",
  },
});

export default FlushFailureToast;

import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@assets/layout";

/** Stays at the bottom of a screen, and scrolls only if large text makes it too tall. */
const ScreenFooter = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, { marginBottom: insets.bottom }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: "60%" },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default ScreenFooter;

import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@assets/layout";

/** A screen's scrolling body. With `hasBottomBar`, a tab bar or footer covers the bottom inset. */
const ScrollContent = ({ hasBottomBar, ...scrollViewProps }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasBottomBar ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default ScrollContent;

import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@assets/layout";

const ScreenFooter = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { marginBottom: insets.bottom }]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default ScreenFooter;

import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import {
  AccessibilityInfo,
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { radii, spacing } from "@assets/layout";
import { useAnimatedTarget } from "@hooks/useAnimatedTarget";
import { useColors } from "@hooks/useColors";
import AppText from "./AppText";
import RoundButton from "./RoundButton";

const SLIDE_DISTANCE = 120;

/** A bottom sheet; pass it to Screen as `sheet`. */
const Sheet = ({ title, body, onClose, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedTarget(1, { initialValue: 0 });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      style={[
        styles.scrim,
        {
          opacity: progress,
          backgroundColor: colors.scrim,
          paddingTop: insets.top + spacing.sm,
        },
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="banner"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <RoundButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {body && (
            <AppText color="secondaryText" style={styles.body}>
              {body}
            </AppText>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  body: { marginBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: 20 },
});

export default Sheet;

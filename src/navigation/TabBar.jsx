import { Platform, StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { spacing } from "@assets/layout";
import AppIcon from "@components/AppIcon";
import AppPressable from "@components/AppPressable";
import AppText from "@components/AppText";
import { useColors } from "@hooks/useColors";

// iOS has no trait for the tab role, so the label carries it.
const getRoleProps = (title, index, tabCount) =>
  Platform.OS === "ios"
    ? {
        role: "button",
        "aria-label": `${title}, tab, ${index + 1} of ${tabCount}`,
      }
    : { role: "tab" };

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const colors = useColors();
  const barStyle = {
    paddingBottom: Math.max(insets.bottom, spacing.xs),
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };

  const openTab = (route) => {
    // useScrollToTop listens for this event.
    navigation.emit({ type: "tabPress", target: route.key });
    navigation.navigate(route.name);
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = state.index === index;
        return (
          <AppPressable
            key={route.key}
            {...getRoleProps(title, index, state.routes.length)}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                {
                  backgroundColor: isSelected ? colors.accent : colors.surface,
                },
              ]}
            >
              <AppIcon
                icon={icon}
                color={isSelected ? "accentText" : "secondaryText"}
              />
            </View>
            <AppText
              variant="badge"
              color={isSelected ? "text" : "secondaryText"}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {title}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 6 },
  pill: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
  },
});

export default TabBar;

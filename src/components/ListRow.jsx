import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppIcon from "./AppIcon";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  value,
  color = "text",
  hasChevron,
  trailing,
  ...pressableProps
}) => (
  <AppPressable style={styles.row} {...pressableProps}>
    {icon ? <AppIcon icon={icon} color={color} /> : leading}
    <View style={styles.content}>
      <View style={styles.titleLine}>
        <AppText color={color} style={styles.shrinking}>
          {title}
        </AppText>
        {Boolean(value) && (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={styles.shrinking}
          >
            {value}
          </AppText>
        )}
      </View>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
    {hasChevron ? (
      <AppIcon icon={ChevronRight} size={18} color="secondaryText" />
    ) : (
      trailing
    )}
  </AppPressable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});

export default ListRow;

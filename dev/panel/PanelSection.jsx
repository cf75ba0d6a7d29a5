import { StyleSheet, Text, View } from "react-native";
import { usePreviewColors } from "../usePreviewColors";

const PanelSection = ({ title, detail, children }) => {
  const colors = usePreviewColors();
  return (
    <View
      role="region"
      aria-label={title}
      style={[
        styles.section,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.header}>
        <Text style={[styles.title, { color: colors.text }]}>{title}</Text>
        <Text style={[styles.detail, { color: colors.secondaryText }]}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { padding: 16, gap: 12, borderRadius: 18, borderWidth: 1 },
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
  title: { fontSize: 15, fontWeight: "600" },
  detail: { fontSize: 12 },
});

export default PanelSection;

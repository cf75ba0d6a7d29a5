import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

/** One point of an explanation. */
const InfoItem = ({ icon, title, body, style }) => (
  <View accessible style={[styles.item, style]}>
    <AppIcon icon={icon} color="normal" />
    <View style={styles.text}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {body}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

export default InfoItem;

import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppIcon from "@components/AppIcon";
import AppPressable from "@components/AppPressable";
import AppText from "@components/AppText";
import ListCard from "@components/ListCard";

/** A row that expands to numbered steps. */
const StepsCard = ({ steps }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, styles.header]}
      >
        <AppIcon icon={Plus} color="normal" />
        <AppText variant="bodyStrong" style={styles.text}>
          How to add a widget
        </AppText>
        <View
          style={{ transform: [{ rotate: isExpanded ? "-90deg" : "90deg" }] }}
        >
          <AppIcon icon={ChevronRight} size={18} color="secondaryText" />
        </View>
      </AppPressable>
      {isExpanded &&
        steps.map((step, index) => (
          <View key={step} accessible style={styles.row}>
            <AppText variant="bodyStrong" color="normal" style={styles.number}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  header: { alignItems: "center" },
  number: { minWidth: 20, textAlign: "center" },
  text: { flex: 1 },
});

export default StepsCard;

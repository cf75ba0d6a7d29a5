import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/layout";
import AppText from "@components/AppText";
import InfoItem from "@components/InfoItem";
import ListCard from "@components/ListCard";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import StackHeader from "@components/StackHeader";
import { useColors } from "@hooks/useColors";

const StatementPage = ({ title, summary, items }) => {
  const colors = useColors();
  return (
    <Screen>
      <StackHeader title={title} />
      {/* The content has no focusable child, so keyboard scrolling needs tabIndex. */}
      <ScrollContent tabIndex={0}>
        <View style={[styles.summary, { backgroundColor: colors.accent }]}>
          <AppText variant="banner" color="accentText">
            {summary}
          </AppText>
        </View>
        <ListCard>
          {items.map((item) => (
            <InfoItem key={item.title} style={styles.item} {...item} />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { padding: 20, borderRadius: radii.banner },
  item: { paddingVertical: spacing.lg },
});

export default StatementPage;

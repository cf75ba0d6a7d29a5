import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppText from "@components/AppText";
import Card from "@components/Card";
import { METERED_PRODUCTS } from "@domain/providers";
import { WINDOWS } from "@domain/windows";
import LimitColumn from "./LimitColumn";

const LimitsCard = ({ usage }) => {
  const product = METERED_PRODUCTS[usage.provider];
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {WINDOWS.map((window) => (
          <LimitColumn key={window} usage={usage} window={window} />
        ))}
      </View>
      {product && (
        <AppText
          variant="footnote"
          color="secondaryText"
          style={styles.footnote}
        >
          {`${product} limits. Chat messages aren't counted.`}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.lg,
  },
  footnote: { textAlign: "center" },
});

export default LimitsCard;

import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppText from "./AppText";

const Section = ({ title, footnote, children }) => (
  <View style={styles.section}>
    <AppText
      role="heading"
      variant="captionStrong"
      color="secondaryText"
      style={styles.text}
    >
      {title}
    </AppText>
    {children}
    {footnote && (
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {footnote}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  text: { marginHorizontal: spacing.xs },
});

export default Section;

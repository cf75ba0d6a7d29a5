import { StyleSheet, View } from "react-native";
import { LEVEL_TEXT_COLORS } from "@assets/colors";
import { spacing } from "@assets/layout";
import AppText from "@components/AppText";
import { STATUS_LABELS } from "@domain/usageText";

const CardStatusLine = ({ content: { status, statusLine, note } }) => (
  <View style={styles.line}>
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {status === "error" && (
        <>
          <AppText variant="captionStrong" color="lowText">
            {STATUS_LABELS.error}
          </AppText>
          {" · "}
        </>
      )}
      {statusLine.text}
      {statusLine.countdown && (
        <AppText
          variant="captionStrong"
          color={status === "ok" ? "text" : "secondaryText"}
        >
          {` ${statusLine.countdown}`}
        </AppText>
      )}
    </AppText>
    {note && (
      <AppText
        variant="caption"
        color={LEVEL_TEXT_COLORS[note.level]}
        style={styles.text}
      >
        {note.text}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});

export default CardStatusLine;

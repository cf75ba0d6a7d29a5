import { useNavigation } from "@react-navigation/native";
import isDeepEqual from "fast-deep-equal";
import Bell from "lucide-react-native/icons/bell";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { LEVEL_TEXT_COLORS } from "@assets/colors";
import { FILL_WRAPPING_ROW, spacing } from "@assets/layout";
import AccountName from "@components/AccountName";
import AppIcon from "@components/AppIcon";
import AppText from "@components/AppText";
import ProviderTile from "@components/ProviderTile";
import SummaryButton from "@components/SummaryButton";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { ROUTES } from "@navigation/routeNames";

const ResetRow = ({ row }) => {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <SummaryButton
      summary={row.accessibilityLabel}
      onPress={() =>
        navigation.navigate(ROUTES.accountDetail, { accountId: row.accountId })
      }
      style={styles.row}
    >
      <ProviderTile provider={row.provider} size={isNarrow ? 22 : 34} />
      <View style={styles.content}>
        <View style={styles.line}>
          <View style={styles.name}>
            <AccountName name={row.name} provider={row.provider} />
          </View>
          <AppText variant="bodyStrong">{row.countdown}</AppText>
        </View>
        <View style={styles.line}>
          <View style={styles.limit}>
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.limitText}
            >
              {`${row.limitTitle} · `}
              <AppText
                variant="caption"
                color={LEVEL_TEXT_COLORS[row.level]}
              >{`${row.left}% left`}</AppText>
            </AppText>
            {row.hasNotification && (
              <AppIcon icon={Bell} size={13} color="secondaryText" />
            )}
          </View>
          <AppText variant="caption" color="secondaryText">
            {row.clockTime}
          </AppText>
        </View>
        {row.hint && (
          <AppText variant="captionStrong" color={row.hint.color}>
            {row.hint.text}
          </AppText>
        )}
      </View>
    </SummaryButton>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
  },
  name: { ...FILL_WRAPPING_ROW, flexBasis: 130 },
  limit: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    ...FILL_WRAPPING_ROW,
  },
  limitText: { flexShrink: 1 },
});

export default memo(ResetRow, isDeepEqual);

import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Star from "lucide-react-native/icons/star";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { FILL_WRAPPING_ROW, spacing } from "@assets/layout";
import AccountName from "@components/AccountName";
import AppIcon from "@components/AppIcon";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import ProviderTile from "@components/ProviderTile";
import { selectIsSyncing } from "@redux/selectors";

// Below this width the status wraps to its own line, instead of truncating the name further.
const MIN_IDENTITY_WIDTH = 140;

const CardHeader = ({
  accountId,
  content: { provider, name, favorite, status, age, badge },
}) => {
  const { fontScale } = useWindowDimensions();
  const isSyncing = useSelector((state) => selectIsSyncing(state, accountId));
  return (
    <View style={styles.header}>
      <View
        style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}
      >
        <ProviderTile provider={provider} size={22} />
        <AccountName name={name} provider={provider} variant="heading" />
        {favorite && (
          <AppIcon icon={Star} size={12} color="secondaryText" isFilled />
        )}
      </View>
      {badge ? (
        <Badge {...badge} />
      ) : (
        <View style={styles.age}>
          {isSyncing && <AppIcon icon={RefreshCw} size={13} color="normal" />}
          {!isSyncing && status === "ok" && age && (
            <AppIcon icon={CircleCheck} size={13} color="success" />
          )}
          <AppText variant="footnote" color="secondaryText">
            {age}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: spacing.xs,
  },
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    ...FILL_WRAPPING_ROW,
  },
  age: { flexDirection: "row", alignItems: "center", gap: 3 },
});

export default CardHeader;

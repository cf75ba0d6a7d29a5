import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { spacing } from "@assets/layout";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Gauge from "@components/Gauge";
import PillButton from "@components/PillButton";
import SummaryButton from "@components/SummaryButton";
import { getAccountTitle } from "@domain/providers";
import { useDeepSelector } from "@hooks/useDeepSelector";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { useScaledSize } from "@hooks/useScaledSize";
import { ROUTES } from "@navigation/routeNames";
import {
  selectAccountUsage,
  selectIsSyncing,
  selectNow,
} from "@redux/selectors";
import { toggleFavorite } from "@redux/thunks/accountThunks";
import { syncAccount } from "@redux/thunks/syncThunks";
import { getCardContent } from "./cardContent";
import CardHeader from "./CardHeader";
import CardStatusLine from "./CardStatusLine";
import WeekRow from "./WeekRow";

const THUNK_BY_ACTION_NAME = { sync: syncAccount, favorite: toggleFavorite };

const AccountCard = ({ accountId }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isNarrow = useIsNarrowLayout();
  const gaugeSize = useScaledSize(72);
  const content = useDeepSelector((state) =>
    getCardContent(
      selectAccountUsage(state, accountId),
      selectIsSyncing(state, accountId),
      selectNow(state),
    ),
  );
  const header = <CardHeader accountId={accountId} content={content} />;

  return (
    <Card>
      <SummaryButton
        summary={content.accessibilityLabel}
        accessibilityActions={[
          { name: "sync", label: "Sync now" },
          {
            name: "favorite",
            label: content.favorite
              ? "Remove from favorites"
              : "Add to favorites",
          },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          dispatch(THUNK_BY_ACTION_NAME[nativeEvent.actionName](accountId))
        }
        onPress={() => navigation.navigate(ROUTES.accountDetail, { accountId })}
        style={styles.summary}
      >
        {isNarrow && header}
        <View style={styles.meters}>
          <Gauge size={gaugeSize} {...content.gauge} />
          <View style={styles.details}>
            {!isNarrow && header}
            <CardStatusLine content={content} />
            {content.weekRow && <WeekRow {...content.weekRow} />}
            {content.isWeeklyOnly && (
              <AppText variant="caption" color="secondaryText">
                No 5-hour limit on this plan
              </AppText>
            )}
          </View>
        </View>
      </SummaryButton>
      {content.status === "expired" && (
        <PillButton
          title="Sign in again"
          accessibilityHint={getAccountTitle(content)}
          isCompact
          onPress={() =>
            navigation.navigate(ROUTES.login, {
              provider: content.provider,
              accountId,
            })
          }
          style={styles.signInButton}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: 13,
    paddingVertical: spacing.md,
  },
  meters: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1, gap: 6 },
  signInButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});

export default memo(AccountCard);

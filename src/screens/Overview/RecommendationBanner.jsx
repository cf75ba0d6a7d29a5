import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { FILL_WRAPPING_ROW, radii, spacing } from "@assets/layout";
import AppIcon from "@components/AppIcon";
import AppPressable from "@components/AppPressable";
import AppText from "@components/AppText";
import PercentText from "@components/PercentText";
import SummaryButton from "@components/SummaryButton";
import { useColors } from "@hooks/useColors";
import { useDeepSelector } from "@hooks/useDeepSelector";
import { ROUTES } from "@navigation/routeNames";
import { selectAccountUsages, selectClock } from "@redux/selectors";
import { getBannerContent, getBannerLabel } from "./bannerContent";

// Below this width the value wraps under the description.
const MIN_DESCRIPTION_WIDTH = 130;

const RecommendationBanner = () => {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const content = useDeepSelector((state) =>
    getBannerContent(selectAccountUsages(state), selectClock(state)),
  );
  const { accountId, title, detail, left, countdown, valueLabel, alternative } =
    content;
  const openAccount = (id) =>
    navigation.navigate(ROUTES.accountDetail, { accountId: id });

  return (
    <View
      testID="recommendation-banner"
      style={[styles.banner, { backgroundColor: colors.accent }]}
    >
      <SummaryButton
        summary={getBannerLabel(content)}
        disabled={!accountId}
        onPress={() => openAccount(accountId)}
        style={styles.recommendation}
      >
        <View
          style={[
            styles.description,
            { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale },
          ]}
        >
          <AppText variant="captionStrong" color="accentSecondaryText">
            Most room now
          </AppText>
          <AppText variant="banner" color="accentText" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="caption" color="accentSecondaryText">
              {detail}
            </AppText>
          )}
        </View>
        {valueLabel && (
          <View
            style={
              fontScale > MAX_CHROME_FONT_SCALE
                ? styles.valueLine
                : styles.value
            }
          >
            {countdown ? (
              <AppText
                variant="title"
                color="accentText"
                allowFontScaling={false}
              >
                {countdown}
              </AppText>
            ) : (
              <PercentText
                left={left}
                size={44}
                color="accentText"
                signColor="accentSecondaryText"
              />
            )}
            <AppText variant="footnote" color="accentSecondaryText">
              {valueLabel}
            </AppText>
          </View>
        )}
      </SummaryButton>
      {alternative && (
        <AppPressable
          onPress={() => openAccount(alternative.accountId)}
          style={[styles.alternative, { borderColor: colors.accentBorder }]}
        >
          <AppText
            variant="captionStrong"
            color="accentText"
            style={styles.alternativeText}
          >
            {alternative.text}
          </AppText>
          <AppIcon icon={ChevronRight} size={18} color="accentSecondaryText" />
        </AppPressable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 18, borderRadius: radii.banner },
  recommendation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: 13,
  },
  description: { ...FILL_WRAPPING_ROW, gap: 2 },
  valueLine: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  value: { alignItems: "flex-end" },
  alternative: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  alternativeText: { flex: 1 },
});

export default memo(RecommendationBanner);

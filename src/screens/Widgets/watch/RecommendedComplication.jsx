import { StyleSheet, View } from "react-native";
import UsageBar from "@components/UsageBar";
import AccountLabel from "@components/widgets/AccountLabel";
import AgeText from "@components/widgets/AgeText";
import LiveText from "@components/widgets/LiveText";
import Placeholder from "@components/widgets/Placeholder";
import {
  formatAvailability,
  formatTaggedPercent,
  getRecommendationContent,
} from "@components/widgets/widgetContent";
import WidgetFrame from "@components/widgets/WidgetFrame";
import { describeRecommendation } from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";

const Footer = ({ entry, account, isExhausted }) => {
  if (isExhausted) {
    return (
      <LiveText
        formatText={(clock) => `Back ${formatAvailability(entry, clock)}`}
      />
    );
  }
  if (entry.recommendation.note) {
    return <WidgetText>{entry.recommendation.note}</WidgetText>;
  }
  return account.showsAge ? (
    <AgeText account={account} />
  ) : (
    <UsageBar {...getWidgetLimit(account)} />
  );
};

const RecommendedComplication = ({ name, entry }) => {
  const { account, isExhausted, title } = getRecommendationContent(entry);
  return (
    <WidgetFrame
      name={name}
      getLabel={(clock) => describeRecommendation(entry, clock)}
      color="background"
      style={styles.frame}
    >
      {account ? (
        <>
          <WidgetText variant="label" color="accent">
            {title}
          </WidgetText>
          <View style={widgetStyles.row}>
            <AccountLabel account={account} style={widgetStyles.fill} />
            {!isExhausted && (
              <WidgetText variant="title">
                {formatTaggedPercent(account)}
              </WidgetText>
            )}
          </View>
          <Footer entry={entry} account={account} isExhausted={isExhausted} />
        </>
      ) : (
        <Placeholder icon={null} />
      )}
    </WidgetFrame>
  );
};

const styles = StyleSheet.create({
  frame: { height: 82, justifyContent: "center", gap: 5 },
});

export default RecommendedComplication;

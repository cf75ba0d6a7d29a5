import { View } from "react-native";
import { getWeeklyTag } from "@domain/widgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import Ring from "../Ring";
import StatusIcon from "./StatusIcon";
import { widgetStyles } from "./widgetStyles";
import WidgetText from "./WidgetText";

/** The primary limit as a ring around `children`, the status icon and the weekly tag. */
const AccountRing = ({ account, size, children }) => {
  const tag = getWeeklyTag(account);
  return (
    <Ring size={size} {...getWidgetLimit(account)}>
      {children}
      <View style={widgetStyles.tightRow}>
        <StatusIcon account={account} size={9} />
        {tag && <WidgetText size={9}>{tag}</WidgetText>}
      </View>
    </Ring>
  );
};

export default AccountRing;

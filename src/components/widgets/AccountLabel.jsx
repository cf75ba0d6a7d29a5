import { View } from "react-native";
import { getDisplayName } from "@domain/widgetText";
import ProviderTile from "../ProviderTile";
import StatusIcon from "./StatusIcon";
import { widgetStyles } from "./widgetStyles";
import WidgetText from "./WidgetText";

/** Android widgets show neither `tag` nor a status icon beside the name. */
const AccountLabel = ({ account, tag, isAndroid, style }) => (
  <View style={[widgetStyles.row, style]}>
    <ProviderTile provider={account.provider} size={17} />
    <WidgetText variant="label" style={widgetStyles.shrink}>
      {getDisplayName(account)}
    </WidgetText>
    {!isAndroid && tag && <WidgetText>{tag}</WidgetText>}
    {!isAndroid && <StatusIcon account={account} />}
  </View>
);

export default AccountLabel;

import { FlexWidget } from "react-native-android-widget";
import { getDisplayName } from "@domain/widgetText";
import Icon from "./Icon";
import Label from "./Label";
import { FILL_WIDTH_STYLE, ROW_STYLE } from "./widgetLayout";

const AccountName = ({ context, account, style }) => {
  const { colors } = context;
  const { provider } = account;
  return (
    <FlexWidget style={{ ...ROW_STYLE, ...style }}>
      <FlexWidget
        style={{ ...styles.tile, backgroundColor: colors[`${provider}Tint`] }}
      >
        <Icon name={provider} color={colors[provider]} size={12} />
      </FlexWidget>
      <FlexWidget style={styles.name}>
        <Label
          context={context}
          variant="name"
          text={getDisplayName(account)}
        />
      </FlexWidget>
    </FlexWidget>
  );
};

const styles = {
  tile: {
    width: 20,
    height: 20,
    borderRadius: 6,
    alignItems: "center",
    justifyContent: "center",
  },
  name: { ...FILL_WIDTH_STYLE, marginHorizontal: 7 },
};

export default AccountName;

import { StyleSheet, View } from "react-native";
import { PROVIDER_ICONS } from "@assets/providerIcons";
import { useColors } from "@hooks/useColors";
import AppIcon from "./AppIcon";

const ProviderTile = ({ provider, size }) => {
  const colors = useColors();
  const sizeStyle = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View
      style={[
        styles.tile,
        sizeStyle,
        { backgroundColor: colors[`${provider}Tint`] },
      ]}
    >
      <AppIcon
        icon={PROVIDER_ICONS[provider]}
        // The asterisk fills less of its view box than the other symbols.
        size={size * (provider === "claude" ? 0.8 : 0.56)}
        color={provider}
        strokeWidth={2.5}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

export default ProviderTile;

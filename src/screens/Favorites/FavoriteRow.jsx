import Star from "lucide-react-native/icons/star";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { spacing } from "@assets/layout";
import AccountName from "@components/AccountName";
import AppIcon from "@components/AppIcon";
import AppPressable from "@components/AppPressable";
import ProviderTile from "@components/ProviderTile";
import { getAccountTitle } from "@domain/providers";
import { useServices } from "@hooks/useServices";
import { toggleFavorite } from "@redux/thunks/accountThunks";

export const ROW_HEIGHT = 56;

/** An account that a press stars or unstars. */
const FavoriteRow = ({ account }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  const handlePress = () => {
    haptics.trigger("selection");
    dispatch(toggleFavorite(account.id));
  };

  return (
    <AppPressable
      role="checkbox"
      aria-checked={account.favorite}
      aria-label={`Favorite ${getAccountTitle(account)}`}
      onPress={handlePress}
      style={styles.row}
    >
      <AppIcon
        icon={Star}
        color={account.favorite ? "text" : "secondaryText"}
        isFilled={account.favorite}
      />
      <ProviderTile provider={account.provider} size={32} />
      <View style={styles.name}>
        <AccountName name={account.name} provider={account.provider} />
      </View>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
  },
  name: { flex: 1 },
});

export default FavoriteRow;

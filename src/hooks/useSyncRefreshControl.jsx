import { useState } from "react";
import { RefreshControl } from "react-native";
import { useDispatch } from "react-redux";
import { syncAccounts } from "@redux/thunks/syncThunks";
import { useColors } from "./useColors";

/** Returns a ScrollView's `refreshControl`, which syncs `accountIds`, or all accounts. */
export const useSyncRefreshControl = (accountIds) => {
  const colors = useColors();
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(syncAccounts({ isUserRequested: true, accountIds })).finally(
      () => setIsRefreshing(false),
    );
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.normal]}
      progressBackgroundColor={colors.surface}
    />
  );
};

import Plus from "lucide-react-native/icons/plus";
import { useDispatch } from "react-redux";
import OfflineNotice from "@components/OfflineNotice";
import RoundButton from "@components/RoundButton";
import Screen from "@components/Screen";
import TabContent from "@components/TabContent";
import TabHeader from "@components/TabHeader";
import { useDeepSelector } from "@hooks/useDeepSelector";
import { useServices } from "@hooks/useServices";
import { useSyncRefreshControl } from "@hooks/useSyncRefreshControl";
import { ROUTES } from "@navigation/routeNames";
import { selectAccounts } from "@redux/selectors";
import { syncAccounts } from "@redux/thunks/syncThunks";
import AccountCard from "./AccountCard";
import EmptyOverview from "./EmptyOverview";
import RecommendationBanner from "./RecommendationBanner";
import SyncAllButton from "./SyncAllButton";

const OverviewScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const refreshControl = useSyncRefreshControl();
  const accountIds = useDeepSelector((state) =>
    selectAccounts(state).map(({ id }) => id),
  );

  const openAddAccount = () => navigation.navigate(ROUTES.addAccount);
  const handleSyncPress = () => {
    haptics.trigger("selection");
    dispatch(syncAccounts({ isUserRequested: true }));
  };

  if (accountIds.length === 0) {
    return (
      <Screen>
        <TabHeader title="Usage left" />
        <TabContent>
          <EmptyOverview onAddAccount={openAddAccount} />
        </TabContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title="Usage left">
        <SyncAllButton onPress={handleSyncPress} />
        <RoundButton
          icon={Plus}
          label="Add account"
          isPrimary
          onPress={openAddAccount}
        />
      </TabHeader>
      <TabContent testID="overview-list" refreshControl={refreshControl}>
        <OfflineNotice />
        <RecommendationBanner />
        {accountIds.map((accountId) => (
          <AccountCard key={accountId} accountId={accountId} />
        ))}
      </TabContent>
    </Screen>
  );
};

export default OverviewScreen;

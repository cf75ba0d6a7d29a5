import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import { useSelector } from "react-redux";
import EmptyState from "@components/EmptyState";
import ListCard from "@components/ListCard";
import OfflineNotice from "@components/OfflineNotice";
import PillButton from "@components/PillButton";
import Screen from "@components/Screen";
import Section from "@components/Section";
import TabContent from "@components/TabContent";
import TabHeader from "@components/TabHeader";
import { useDeepSelector } from "@hooks/useDeepSelector";
import { useSyncRefreshControl } from "@hooks/useSyncRefreshControl";
import { ROUTES } from "@navigation/routeNames";
import { selectAccountUsages, selectClock } from "@redux/selectors";
import { listResetGroups } from "./resetGroups";
import ResetRow from "./ResetRow";

const ResetsScreen = ({ navigation }) => {
  const refreshControl = useSyncRefreshControl();
  const hasAccounts = useSelector((state) => state.accounts.length > 0);
  const groups = useDeepSelector((state) =>
    listResetGroups(
      selectAccountUsages(state),
      state.pendingNotifications,
      selectClock(state),
    ),
  );

  return (
    <Screen>
      <TabHeader title="Resets" />
      <TabContent refreshControl={refreshControl}>
        {hasAccounts && <OfflineNotice />}
        {groups.map(({ title, rows }) => (
          <Section key={title} title={title}>
            <ListCard>
              {rows.map((row) => (
                <ResetRow
                  key={`${row.accountId} ${row.limitTitle}`}
                  row={row}
                />
              ))}
            </ListCard>
          </Section>
        ))}
        {groups.length === 0 && (
          <EmptyState
            icon={Clock}
            title="No refills coming up"
            body={
              hasAccounts
                ? "A limit appears here once you start using it."
                : "Add an account to see when each of its limits refills."
            }
          >
            {!hasAccounts && (
              <PillButton
                title="Add account"
                icon={Plus}
                onPress={() => navigation.navigate(ROUTES.addAccount)}
              />
            )}
          </EmptyState>
        )}
      </TabContent>
    </Screen>
  );
};

export default ResetsScreen;

import Gauge from "lucide-react-native/icons/gauge";
import Info from "lucide-react-native/icons/info";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Star from "lucide-react-native/icons/star";
import { useSelector } from "react-redux";
import ListCard from "@components/ListCard";
import ListRow from "@components/ListRow";
import Screen from "@components/Screen";
import Section from "@components/Section";
import TabContent from "@components/TabContent";
import TabHeader from "@components/TabHeader";
import { useServices } from "@hooks/useServices";
import { ROUTES } from "@navigation/routeNames";
import {
  selectAccount,
  selectFavoriteIds,
  selectSettings,
} from "@redux/selectors";
import { version } from "../../../app.json";
import NotificationSettings from "./NotificationSettings";

const SettingsScreen = ({ navigation }) => {
  const { platformName } = useServices();
  const favoriteCount = useSelector((state) => selectFavoriteIds(state).length);
  const gaugeAccountName = useSelector(
    (state) =>
      selectAccount(state, selectSettings(state).gaugeDefaultAccountId)?.name,
  );
  const getLinkProps = (routeName) => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen>
      <TabHeader title="Settings" />
      <TabContent>
        <NotificationSettings />
        <Section title="Widgets">
          <ListCard>
            <ListRow
              icon={Star}
              title="Favorites"
              value={favoriteCount || "None"}
              {...getLinkProps(ROUTES.favorites)}
            />
            {platformName === "ios" && (
              <ListRow
                icon={Gauge}
                title="Gauge account"
                value={gaugeAccountName ?? "Automatic"}
                {...getLinkProps(ROUTES.gaugeAccount)}
              />
            )}
          </ListCard>
        </Section>
        <Section title="About" footnote={`Leeway ${version}`}>
          <ListCard>
            <ListRow
              icon={ShieldCheck}
              title="Privacy"
              {...getLinkProps(ROUTES.privacy)}
            />
            <ListRow
              icon={Info}
              title="Unofficial integrations"
              {...getLinkProps(ROUTES.integrations)}
            />
          </ListCard>
        </Section>
      </TabContent>
    </Screen>
  );
};

export default SettingsScreen;

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import Clock from "lucide-react-native/icons/clock";
import Gauge from "lucide-react-native/icons/gauge";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Settings from "lucide-react-native/icons/settings";
import OverviewScreen from "@screens/Overview/OverviewScreen";
import ResetsScreen from "@screens/Resets/ResetsScreen";
import SettingsScreen from "@screens/Settings/SettingsScreen";
import WidgetsScreen from "@screens/Widgets/WidgetsScreen";
import { ROUTES } from "./routeNames";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen
      name={ROUTES.overview}
      component={OverviewScreen}
      options={{ title: "Overview", icon: Gauge }}
    />
    <Tab.Screen
      name={ROUTES.resets}
      component={ResetsScreen}
      options={{ title: "Resets", icon: Clock }}
    />
    <Tab.Screen
      name={ROUTES.widgets}
      component={WidgetsScreen}
      options={{ title: "Widgets", icon: LayoutGrid }}
    />
    <Tab.Screen
      name={ROUTES.settings}
      component={SettingsScreen}
      options={{ title: "Settings", icon: Settings }}
    />
  </Tab.Navigator>
);

export default TabNavigator;

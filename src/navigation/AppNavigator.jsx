import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, useState } from "react";
import { useColors } from "@hooks/useColors";
import IntegrationsScreen from "@screens/About/IntegrationsScreen";
import PrivacyScreen from "@screens/About/PrivacyScreen";
import AccountDetailScreen from "@screens/AccountDetail/AccountDetailScreen";
import AddAccountScreen from "@screens/AddAccount/AddAccountScreen";
import FavoritesScreen from "@screens/Favorites/FavoritesScreen";
import GaugeAccountScreen from "@screens/GaugeAccount/GaugeAccountScreen";
import LoginScreen from "@screens/Login/LoginScreen";
import { ROUTES } from "./routeNames";
import TabNavigator from "./TabNavigator";
import { useLinkNavigation } from "./useLinkNavigation";

const Stack = createNativeStackNavigator();

const AppNavigator = () => {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useLinkNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        {/* From iOS 26, a drag across the chart would otherwise start the back gesture. */}
        <Stack.Screen
          name={ROUTES.accountDetail}
          component={AccountDetailScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name={ROUTES.addAccount} component={AddAccountScreen} />
        {/* An accidental back swipe would discard a login in progress. */}
        <Stack.Screen
          name={ROUTES.login}
          component={LoginScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name={ROUTES.favorites} component={FavoritesScreen} />
        <Stack.Screen
          name={ROUTES.gaugeAccount}
          component={GaugeAccountScreen}
        />
        <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
        <Stack.Screen
          name={ROUTES.integrations}
          component={IntegrationsScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;

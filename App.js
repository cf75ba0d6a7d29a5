import { ErrorBoundary } from "react-error-boundary";
import { StatusBar, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { darkColors, lightColors } from "@assets/colors";
import FlushFailureToast from "@components/FlushFailureToast";
import { ColorsContext } from "@hooks/useColors";
import { ServicesContext } from "@hooks/useServices";
import AppRoot from "@navigation/AppRoot";
import RenderErrorScreen from "@screens/Recovery/RenderErrorScreen";

const App = ({ store, services, initialMetrics }) => {
  const isDark = useColorScheme() === "dark";
  const colors = isDark ? darkColors : lightColors;

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <Provider store={store}>
        <ServicesContext value={services}>
          <ColorsContext value={colors}>
            <SafeAreaProvider initialMetrics={initialMetrics}>
              <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                <AppRoot />
                <FlushFailureToast />
              </ErrorBoundary>
            </SafeAreaProvider>
          </ColorsContext>
        </ServicesContext>
      </Provider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;

import { useSelector } from "react-redux";
import LaunchScreen from "@screens/Launch/LaunchScreen";
import UnreadableDataScreen from "@screens/Recovery/UnreadableDataScreen";
import AppNavigator from "./AppNavigator";

/** Mounts the navigator only over loaded state. */
const AppRoot = () => {
  const loadStatus = useSelector((state) => state.session.loadStatus);
  if (loadStatus === "loading") {
    return <LaunchScreen />;
  }
  return loadStatus === "loaded" ? (
    <AppNavigator />
  ) : (
    <UnreadableDataScreen loadStatus={loadStatus} />
  );
};

export default AppRoot;

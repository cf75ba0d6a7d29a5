import notifee, { AuthorizationStatus } from "@notifee/react-native";
import { Platform } from "react-native";

const HAS_REQUESTED_KEY = "leeway.hasRequestedNotificationPermission";

const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: "undetermined",
  [AuthorizationStatus.DENIED]: "denied",
  [AuthorizationStatus.AUTHORIZED]: "granted",
  [AuthorizationStatus.PROVISIONAL]: "granted",
};

export const getPermission = async (keyValueStore) => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const permission = PERMISSIONS_BY_STATUS[authorizationStatus];
  // Android also reports DENIED before the first request.
  if (permission === "denied" && Platform.OS === "android") {
    const hasRequested = await keyValueStore.getItem(HAS_REQUESTED_KEY);
    return hasRequested ? "denied" : "undetermined";
  }
  return permission;
};

export const requestPermission = async (keyValueStore) => {
  const { authorizationStatus } = await notifee.requestPermission();
  await keyValueStore.setItem(HAS_REQUESTED_KEY, "true");
  return PERMISSIONS_BY_STATUS[authorizationStatus];
};

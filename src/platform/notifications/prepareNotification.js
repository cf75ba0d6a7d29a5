import notifee, {
  AndroidImportance,
  AndroidStyle,
} from "@notifee/react-native";
import { Platform } from "react-native";

const LOGIN_CHANNEL = { id: "login", name: "Login warnings" };

// One Android channel for each toggle in Settings.
const CHANNELS_BY_KIND = {
  refill: { id: "refill", name: "Refills" },
  low_quota: { id: "low_quota", name: "Running low" },
  login_warn5: LOGIN_CHANNEL,
  login_warn1: LOGIN_CHANNEL,
  expired: LOGIN_CHANNEL,
};

// On Android, Notifee parses text as HTML, and an account name can contain "<" or "&".
const escapeText = (text) =>
  Platform.OS === "android"
    ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;")
    : text;

/** Creates the Android channel for `kind`, and returns the notification in Notifee's format. */
export const prepareNotification = async (kind, accountId, content) => {
  const channel = CHANNELS_BY_KIND[kind];
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: "default",
  });

  const body = escapeText(content.body);
  return {
    id: content.id,
    title: escapeText(content.title),
    body,
    data: { accountId },
    ios: { sound: "default", threadId: accountId },
    android: {
      channelId: channel.id,
      smallIcon: "ic_notification",
      pressAction: { id: "default" },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  };
};

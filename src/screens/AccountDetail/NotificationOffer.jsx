import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import ButtonPair from "@components/ButtonPair";
import Notice from "@components/Notice";
import PermissionNotice from "@components/PermissionNotice";
import { shouldOfferNotifications } from "@domain/settings";
import { selectIsPermissionDenied, selectSettings } from "@redux/selectors";
import {
  enableNotifications,
  updateSettings,
} from "@redux/thunks/settingsThunks";

const NotificationOffer = () => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const isPermissionDenied = useSelector(selectIsPermissionDenied);
  const [hasAccepted, setHasAccepted] = useState(false);

  const acceptOffer = () => {
    setHasAccepted(true);
    dispatch(enableNotifications(["refillNotify", "loginNotify"]));
  };
  const dismissOffer = () =>
    dispatch(updateSettings({ isNotificationOfferDismissed: true }));

  if (!shouldOfferNotifications(settings)) {
    return hasAccepted && isPermissionDenied ? <PermissionNotice /> : null;
  }
  return (
    <Notice
      icon={Bell}
      title="Know when it's back"
      body="Get notified when a low limit refills, and before a login expires."
    >
      <ButtonPair
        primary={{ title: "Turn on", onPress: acceptOffer }}
        secondary={{ title: "Not now", onPress: dismissOffer }}
      />
    </Notice>
  );
};

export default NotificationOffer;

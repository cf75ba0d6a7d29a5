import WifiOff from "lucide-react-native/icons/wifi-off";
import { useSelector } from "react-redux";
import { selectIsOnline } from "@redux/selectors";
import Notice from "./Notice";

const OfflineNotice = () => {
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Notice
      icon={WifiOff}
      title="Offline"
      body="Showing values from the last sync."
    />
  );
};

export default OfflineNotice;

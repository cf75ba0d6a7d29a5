import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useSelector } from "react-redux";
import RoundButton from "@components/RoundButton";

const SyncAllButton = ({ onPress }) => {
  const isSyncing = useSelector(
    (state) => state.session.syncingAccountIds.length > 0,
  );
  return (
    <RoundButton
      icon={RefreshCw}
      label="Sync all accounts"
      isBusy={isSyncing}
      onPress={onPress}
    />
  );
};

export default SyncAllButton;

import BellOff from "lucide-react-native/icons/bell-off";
import { useServices } from "@hooks/useServices";
import Notice from "./Notice";
import PillButton from "./PillButton";

const PermissionNotice = () => {
  const { systemSettings } = useServices();
  return (
    <Notice
      icon={BellOff}
      tone="warning"
      title="Leeway can't notify you"
      body="Allow its notifications in system settings."
    >
      <PillButton
        title="Open system settings"
        variant="onTint"
        isCompact
        onPress={() => systemSettings.openSettings()}
      />
    </Notice>
  );
};

export default PermissionNotice;

import Ban from "lucide-react-native/icons/ban";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import AppIcon from "../AppIcon";

const STATUS_ICONS = {
  expired: TriangleAlert,
  error: CircleAlert,
  stale: Clock,
};

/** Shows an account's status without color, where its note does not fit. */
const StatusIcon = ({ account: { status, isWeekExhausted }, size = 11 }) => {
  const icon = STATUS_ICONS[status] ?? (isWeekExhausted && Ban);
  return (
    icon && (
      <AppIcon
        icon={icon}
        size={size}
        color="secondaryText"
        strokeWidth={2.5}
      />
    )
  );
};

export default StatusIcon;

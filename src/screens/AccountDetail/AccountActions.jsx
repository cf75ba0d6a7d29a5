import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import { ActivityIndicator } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import ListCard from "@components/ListCard";
import ListRow from "@components/ListRow";
import SwitchRow from "@components/SwitchRow";
import { formatDate } from "@domain/timeText";
import { useClockSelector } from "@hooks/useClockSelector";
import { useColors } from "@hooks/useColors";
import { ROUTES } from "@navigation/routeNames";
import { selectIsSyncing } from "@redux/selectors";
import { syncAccount } from "@redux/thunks/syncThunks";
import { useLiveCountdown } from "./useLiveCountdown";

const AccountActions = ({
  account: { id, provider, status, loginExpiresAt },
  usage,
  onRename,
  onRemove,
}) => {
  const colors = useColors();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSyncing = useSelector((state) => selectIsSyncing(state, id));
  const countdown = useLiveCountdown(id);
  const hasFiveHourRefill =
    Boolean(usage.limits.five_hour?.resetsAt) && !usage.isWeekExhausted;
  const expiryText = useClockSelector(({ now }) =>
    status !== "expired" && loginExpiresAt > now
      ? `Expires about ${formatDate(loginExpiresAt)}`
      : null,
  );

  return (
    <ListCard>
      <ListRow
        icon={RefreshCw}
        title={isSyncing ? "Syncing…" : "Sync now"}
        trailing={
          isSyncing && (
            <ActivityIndicator aria-hidden color={colors.secondaryText} />
          )
        }
        onPress={() => dispatch(syncAccount(id))}
      />
      {countdown.isAvailable && hasFiveHourRefill && (
        <SwitchRow
          icon={Timer}
          title="Lock Screen countdown"
          subtitle={
            countdown.hasFailed
              ? "Couldn't change it. Try again."
              : "Until the 5-hour refill"
          }
          isOn={countdown.isRunning}
          onChange={countdown.setIsRunning}
        />
      )}
      <ListRow icon={Pencil} title="Rename" hasChevron onPress={onRename} />
      <ListRow
        icon={KeyRound}
        title="Sign in again"
        value={expiryText}
        hasChevron
        onPress={() =>
          navigation.navigate(ROUTES.login, { provider, accountId: id })
        }
      />
      <ListRow
        icon={Trash}
        title="Remove account"
        color="critical"
        onPress={onRemove}
      />
    </ListCard>
  );
};

export default AccountActions;

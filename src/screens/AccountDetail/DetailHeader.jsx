import Star from "lucide-react-native/icons/star";
import { useDispatch } from "react-redux";
import RoundButton from "@components/RoundButton";
import StackHeader from "@components/StackHeader";
import { PROVIDER_NAMES } from "@domain/providers";
import { formatAge } from "@domain/timeText";
import { joinParts } from "@domain/usageText";
import { useClockSelector } from "@hooks/useClockSelector";
import { useServices } from "@hooks/useServices";
import { toggleFavorite } from "@redux/thunks/accountThunks";

const DetailHeader = ({
  account: { id, provider, name, planName, favorite, lastSyncAt },
}) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const syncText = useClockSelector(({ now }) =>
    lastSyncAt === null
      ? "not synced yet"
      : `synced ${formatAge(now - lastSyncAt)}`,
  );
  const planText = planName
    ? `${PROVIDER_NAMES[provider]} ${planName}`
    : PROVIDER_NAMES[provider];

  const handleFavoritePress = () => {
    haptics.trigger("selection");
    dispatch(toggleFavorite(id));
  };

  return (
    <StackHeader
      title={name}
      subtitle={joinParts(planText, syncText)}
      action={
        <RoundButton
          icon={Star}
          label={favorite ? "Remove from favorites" : "Add to favorites"}
          isFilled={favorite}
          onPress={handleFavoritePress}
        />
      }
    />
  );
};

export default DetailHeader;

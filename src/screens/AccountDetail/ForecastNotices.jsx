import CircleCheck from "lucide-react-native/icons/circle-check";
import TrendingDown from "lucide-react-native/icons/trending-down";
import Notice from "@components/Notice";
import { useClockSelector } from "@hooks/useClockSelector";
import { listForecastMessages } from "./forecastMessages";

const TONE_ICONS = { success: CircleCheck, warning: TrendingDown };

const ForecastNotices = ({ usage }) => {
  const messages = useClockSelector((clock) =>
    listForecastMessages(usage, clock),
  );
  return messages.map((message) => (
    <Notice key={message.title} icon={TONE_ICONS[message.tone]} {...message} />
  ));
};

export default ForecastNotices;

import { useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import { useClockSelector } from "@hooks/useClockSelector";
import { ROUTES } from "@navigation/routeNames";
import { listStatusMessages } from "./statusMessages";

const StatusNotices = ({ account, status }) => {
  const navigation = useNavigation();
  const messages = useClockSelector((clock) =>
    listStatusMessages(account, status, clock),
  );
  const openLogin = () =>
    navigation.navigate(ROUTES.login, {
      provider: account.provider,
      accountId: account.id,
    });

  return messages.map(({ needsLogin, ...message }) => (
    <Notice
      key={message.title}
      icon={needsLogin ? KeyRound : Info}
      {...message}
    >
      {needsLogin && (
        <PillButton title="Sign in now" isCompact onPress={openLogin} />
      )}
    </Notice>
  ));
};

export default StatusNotices;

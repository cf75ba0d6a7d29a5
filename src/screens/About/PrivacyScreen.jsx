import Eye from "lucide-react-native/icons/eye";
import KeyRound from "lucide-react-native/icons/key-round";
import ServerOff from "lucide-react-native/icons/server-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { useDeviceTerms } from "@hooks/useDeviceTerms";
import StatementPage from "./StatementPage";

const PrivacyScreen = () => {
  const { credentialStore } = useDeviceTerms();
  const items = [
    {
      icon: ServerOff,
      title: "No server",
      body: "Your usage comes straight from Claude, ChatGPT and Gemini to this phone. Leeway's makers never receive anything.",
    },
    {
      icon: KeyRound,
      title: "Your logins stay here",
      body: `You sign in on each service's own page, so Leeway never asks for a password. Logins are kept only in ${credentialStore} and never move to another device.`,
    },
    {
      icon: Eye,
      title: "It only reads",
      body: "A login is used only to read your limits. Leeway never sends a message, opens a chat or spends your usage.",
    },
    {
      icon: ShieldCheck,
      title: "No ads, analytics or tracking",
      body: "Notifications, history and forecasts are all made on this phone.",
    },
    {
      icon: Trash,
      title: "Easy to delete",
      body: "Removing an account deletes its login, usage and history.",
    },
  ];
  return (
    <StatementPage
      title="Privacy"
      summary="Leeway collects nothing."
      items={items}
    />
  );
};

export default PrivacyScreen;

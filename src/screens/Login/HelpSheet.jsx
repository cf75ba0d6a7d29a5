import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import InfoItem from "@components/InfoItem";
import PillButton from "@components/PillButton";
import Sheet from "@components/Sheet";

const HELP_ITEMS = {
  claude: [
    {
      icon: Mail,
      title: "Use your email",
      body: "Google's sign-in button doesn't work inside apps. Enter the same address as your email instead.",
    },
    {
      icon: Link,
      title: "Got a link, not a code?",
      body: "Touch and hold the link in the email, copy it, then choose “Paste link” here. Or open it in your browser and type the code it shows.",
    },
  ],
  chatgpt: [
    {
      icon: Mail,
      title: "Created your account with Google?",
      body: "Google's sign-in button doesn't work inside apps. Enter your email and try an emailed code, or first add a password in ChatGPT's settings.",
    },
    {
      icon: Info,
      title: "These are Codex limits",
      body: "ChatGPT reports limits for its coding agent only. Chat messages aren't counted.",
    },
  ],
  gemini: [
    {
      icon: KeyRound,
      title: "Asked for a passkey?",
      body: "Passkeys don't work here. Choose “Try another way” and use your password.",
    },
    {
      icon: ShieldCheck,
      title: "This login covers your Google account",
      body: "Leeway uses it only to read Gemini's limits. You can end it in your Google Account, under Security > Your devices.",
    },
  ],
};

const HelpSheet = ({ provider, onRestart, onClose }) => (
  <Sheet title="Help signing in" onClose={onClose}>
    {HELP_ITEMS[provider].map((item) => (
      <InfoItem key={item.title} {...item} />
    ))}
    <PillButton
      title="Page stuck? Start over"
      variant="secondary"
      onPress={onRestart}
    />
  </Sheet>
);

export default HelpSheet;

import Gauge from "lucide-react-native/icons/gauge";
import Info from "lucide-react-native/icons/info";
import Scale from "lucide-react-native/icons/scale";
import Unplug from "lucide-react-native/icons/unplug";
import StatementPage from "./StatementPage";

const ITEMS = [
  {
    icon: Info,
    title: "Not affiliated",
    body: "Leeway is not affiliated with or endorsed by Anthropic, OpenAI or Google. Claude, ChatGPT, Codex and Gemini are their trademarks.",
  },
  {
    icon: Unplug,
    title: "It can break",
    body: "Leeway reads the same usage data as each service's website. A change on their side can break it until Leeway is updated.",
  },
  {
    icon: Scale,
    title: "Their terms apply",
    body: "A service's terms may restrict access by third-party apps. Check them before you connect an account.",
  },
  {
    icon: Gauge,
    title: "What is counted",
    body: "Claude's plan limits, ChatGPT's Codex limits and the Gemini app's limits. A plan without such limits shows no value.",
  },
];

const IntegrationsScreen = () => (
  <StatementPage
    title="Unofficial integrations"
    summary="Leeway is an independent app."
    items={ITEMS}
  />
);

export default IntegrationsScreen;

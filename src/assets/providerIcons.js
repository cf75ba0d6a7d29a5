import Asterisk from "lucide-react-native/icons/asterisk";
import Hexagon from "lucide-react-native/icons/hexagon";
import Sparkle from "lucide-react-native/icons/sparkle";

// Generic symbols, not logos. The widgets use the SF Symbols with the same names.
export const PROVIDER_ICONS = {
  claude: Asterisk,
  chatgpt: Hexagon,
  gemini: Sparkle,
};

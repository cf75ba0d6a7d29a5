import Gauge from "lucide-react-native/icons/gauge";
import Mic from "lucide-react-native/icons/mic";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Rows2 from "lucide-react-native/icons/rows-2";
import Timer from "lucide-react-native/icons/timer";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import ComparisonWidget from "./homeScreen/ComparisonWidget";
import DashboardWidget from "./homeScreen/DashboardWidget";
import DetailsWidget from "./homeScreen/DetailsWidget";
import GaugeWidget from "./homeScreen/GaugeWidget";
import RecommendedWidget from "./homeScreen/RecommendedWidget";
import ResetCountdownWidget from "./homeScreen/ResetCountdownWidget";
import AccountComplication from "./watch/AccountComplication";
import RecommendedComplication from "./watch/RecommendedComplication";
import SmartStackWidget from "./watch/SmartStackWidget";
import WatchApp from "./watch/WatchApp";

// A widget's `name` is the one in the system's widget picker.
const RECOMMENDED = {
  Widget: RecommendedWidget,
  name: "Recommended",
  description: "The AI to use next.",
};
const COMPARISON = {
  Widget: ComparisonWidget,
  name: "Comparison",
  description: "5-hour usage left, side by side.",
};
const DETAILS = {
  Widget: DetailsWidget,
  name: "Details",
  description: "Both limits, with their reset times.",
};

const HOME_SCREEN = {
  value: "homeScreen",
  title: "Home Screen",
  steps: [
    "Touch and hold an empty area of the Home Screen.",
    "Tap Edit, then Add Widget. On iOS 17, tap the + button.",
    "Search for Leeway, then pick a widget and a size.",
    "To change a Gauge's account, touch and hold it and tap Edit Widget.",
  ],
  rows: [
    [
      RECOMMENDED,
      {
        Widget: GaugeWidget,
        name: "Gauge",
        description: "One AI, shown large.",
      },
    ],
    [COMPARISON],
    [
      {
        Widget: DashboardWidget,
        name: "Dashboard",
        description: "A gauge for every AI.",
      },
    ],
    [
      {
        Widget: ResetCountdownWidget,
        name: "Reset Countdown",
        description: "Your limits in the order they refill.",
      },
    ],
    [DETAILS],
  ],
  relatedFeatures: [
    {
      icon: Mic,
      title: "Siri and Shortcuts",
      body: "Say “Ask Leeway which AI to use”, “Check my usage in Leeway” or “Sync Leeway”.",
    },
  ],
};

const LOCK_SCREEN = {
  value: "lockScreen",
  title: "Lock Screen",
  steps: [
    "Touch and hold the Lock Screen, then tap Customize.",
    "Tap the widget area and choose Leeway.",
    "Tap a widget to add it, then tap it again to choose its account.",
  ],
  legend: [
    {
      icon: Rows2,
      title: "5-Hour and Week",
      body: "Both limits, and when each refills.",
    },
    {
      icon: Gauge,
      title: "Circular Gauge",
      body: "Usage left for one account.",
    },
    { icon: RefreshCw, title: "Sync", body: "Update without opening Leeway." },
  ],
  relatedFeatures: [
    {
      icon: Timer,
      title: "Live Activity",
      body: "Open an account and turn on “Lock Screen countdown” to follow its 5-hour refill.",
    },
    {
      icon: ToggleRight,
      title: "Control Center",
      body: "From iOS 18, add “Sync Usage” to Control Center or the Action button.",
    },
  ],
};

const WATCH = {
  value: "watch",
  title: "Watch",
  steps: [
    "Install Leeway from the Watch app on your iPhone.",
    "Touch and hold the watch face, tap Edit and swipe to Complications.",
    "Tap a slot and choose Leeway.",
    "For the Smart Stack, turn the Digital Crown, touch and hold a widget, then tap the + button.",
  ],
  rows: [
    [
      {
        Widget: WatchApp,
        name: "Watch app",
        description: "Every account, favorites first.",
      },
    ],
    [
      {
        Widget: AccountComplication,
        name: "Account",
        description: "On a watch face.",
        flex: 2,
      },
      {
        Widget: RecommendedComplication,
        name: "Most Room Now",
        description: "The AI to use next.",
        flex: 3,
      },
    ],
    [
      {
        Widget: SmartStackWidget,
        name: "Usage Left",
        description: "Your top accounts in the Smart Stack.",
      },
    ],
  ],
};

const ANDROID_HOME_SCREEN = {
  value: "homeScreen",
  steps: [
    "Touch and hold an empty area of the Home screen.",
    "Tap Widgets, then Leeway.",
    "Touch and hold a widget and drag it into place.",
    "To fit more accounts, touch and hold the widget and drag its edge.",
  ],
  rows: [[RECOMMENDED], [COMPARISON], [DETAILS]],
};

export const GALLERY_SECTIONS = {
  ios: [HOME_SCREEN, LOCK_SCREEN, WATCH],
  android: [ANDROID_HOME_SCREEN],
};

import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import EmptyState from "@components/EmptyState";
import IconNote from "@components/IconNote";
import PillButton from "@components/PillButton";
import ProviderTile from "@components/ProviderTile";
import Ring from "@components/Ring";
import { useDeviceTerms } from "@hooks/useDeviceTerms";

const ILLUSTRATION_RINGS = [
  { provider: "claude", size: 76, left: 45 },
  { provider: "chatgpt", size: 112, left: 80 },
  { provider: "gemini", size: 76, left: 62 },
];

const EmptyOverview = ({ onAddAccount }) => {
  const { credentialStore } = useDeviceTerms();
  return (
    <EmptyState
      illustration={
        <View style={styles.illustration}>
          {ILLUSTRATION_RINGS.map(({ provider, size, left }) => (
            <Ring key={provider} size={size} left={left} level="normal">
              <ProviderTile provider={provider} size={size * 0.45} />
            </Ring>
          ))}
        </View>
      }
      title="No accounts connected"
      body="See what's left on Claude, ChatGPT and Gemini, and when each limit refills."
    >
      <PillButton title="Add account" icon={Plus} onPress={onAddAccount} />
      <IconNote
        icon={Lock}
        text={`Logins stay in ${credentialStore}`}
        style={styles.note}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  illustration: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  note: { justifyContent: "center", marginTop: spacing.xs },
});

export default EmptyOverview;

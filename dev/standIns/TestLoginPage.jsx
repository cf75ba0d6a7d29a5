import {
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  useColorScheme,
  View,
} from "react-native";

// Not the app's colors: this page imitates a provider's site.
const PALETTES = {
  light: {
    page: "#FAF9F6",
    text: "#1F1E1B",
    secondaryText: "#66635B",
    border: "#D9D6CD",
  },
  dark: {
    page: "#1C1B19",
    text: "#F5F3EE",
    secondaryText: "#ABA79D",
    border: "#45423C",
  },
};

const SECONDARY_LOGINS = [
  { label: "Test user A", loginKind: "user_a" },
  { label: "Test user B", loginKind: "user_b" },
  { label: "Several organizations", loginKind: "organizations" },
  { label: "Slow verification", loginKind: "slow_verification" },
  { label: "Verification failure", loginKind: "verification_failure" },
];

const usePalette = () =>
  useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;

const PageButton = ({ label, isPrimary = false, onPress }) => {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isPrimary
          ? [styles.primaryButton, { backgroundColor: palette.text }]
          : [styles.secondaryButton, { borderColor: palette.border }],
        pressed && styles.pressed,
      ]}
    >
      <Text
        style={
          isPrimary
            ? [styles.primaryLabel, { color: palette.page }]
            : [styles.secondaryLabel, { color: palette.text }]
        }
      >
        {label}
      </Text>
    </Pressable>
  );
};

const TestLoginPage = ({ isLoading, onSignIn, onLoadSlowly, onFailLoad }) => {
  const palette = usePalette();
  return (
    <ScrollView
      style={{ backgroundColor: palette.page }}
      contentContainerStyle={styles.content}
    >
      {!isLoading && (
        <>
          <Text role="heading" style={[styles.title, { color: palette.text }]}>
            Test login
          </Text>
          <Text style={[styles.body, { color: palette.secondaryText }]}>
            On a phone, the provider's own page appears here. This one needs no
            password.
          </Text>
          <PageButton
            isPrimary
            label="Sign in as test user"
            onPress={() => onSignIn("anonymous")}
          />
          <Text style={[styles.caption, { color: palette.secondaryText }]}>
            Or try another outcome
          </Text>
          <View style={styles.secondaryButtons}>
            {SECONDARY_LOGINS.map(({ label, loginKind }) => (
              <PageButton
                key={loginKind}
                label={label}
                onPress={() => onSignIn(loginKind)}
              />
            ))}
            <PageButton label="Page load failure" onPress={onFailLoad} />
            <PageButton label="Slow page" onPress={onLoadSlowly} />
          </View>
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: 24, gap: 12 },
  title: { fontSize: 26, fontWeight: "700", textAlign: "center" },
  body: { fontSize: 15, lineHeight: 21, textAlign: "center" },
  caption: { marginTop: 20, fontSize: 13, textAlign: "center" },
  button: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: 12,
  },
  primaryButton: { minHeight: 52, marginTop: 12 },
  primaryLabel: { fontSize: 16, fontWeight: "600" },
  secondaryButtons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  secondaryButton: {
    flexGrow: 1,
    flexBasis: "45%",
    minHeight: 44,
    borderWidth: 1,
  },
  secondaryLabel: { fontSize: 13, fontWeight: "500", textAlign: "center" },
  pressed: { opacity: 0.6 },
});

export default TestLoginPage;

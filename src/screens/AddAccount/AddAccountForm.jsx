import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";
import { useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import IconNote from "@components/IconNote";
import NameField from "@components/NameField";
import PillButton from "@components/PillButton";
import ScreenFooter from "@components/ScreenFooter";
import ScrollContent from "@components/ScrollContent";
import Section from "@components/Section";
import { getNameError } from "@domain/accountName";
import { isProviderFull } from "@domain/accounts";
import { LOGIN_HINTS, PROVIDER_NAMES, PROVIDERS } from "@domain/providers";
import { useServices } from "@hooks/useServices";
import ProviderOption from "./ProviderOption";

const AddAccountForm = ({ accounts, initialProvider, onSubmit }) => {
  const { haptics } = useServices();
  const [provider, setProvider] = useState(initialProvider);
  const [name, setName] = useState("");
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const scrollViewRef = useRef(null);
  const nameInputRef = useRef(null);
  const nameOffsetRef = useRef(0);
  const nameError = getNameError({ provider, name }, accounts);
  const providerName = PROVIDER_NAMES[provider];

  const scrollToName = () =>
    scrollViewRef.current.scrollTo({
      y: nameOffsetRef.current,
      animated: false,
    });

  // The keyboard shrinks the scroll view, which can leave the focused field under its edge.
  const handleLayout = () => {
    if (nameInputRef.current?.isFocused()) {
      scrollToName();
    }
  };

  const selectProvider = (selectedProvider) => {
    haptics.trigger("selection");
    setProvider(selectedProvider);
  };

  const handleSubmit = () => {
    setHasFailedValidation(nameError !== null);
    if (nameError) {
      haptics.trigger("warning");
      scrollToName();
    } else {
      Keyboard.dismiss();
      onSubmit({ provider, name });
    }
  };

  return (
    <>
      <ScrollContent ref={scrollViewRef} hasBottomBar onLayout={handleLayout}>
        <Section title="Which AI?">
          {PROVIDERS.map((option) => (
            <ProviderOption
              key={option}
              provider={option}
              isSelected={option === provider}
              isFull={isProviderFull(accounts, option)}
              onPress={() => selectProvider(option)}
            />
          ))}
        </Section>
        <View
          onLayout={({ nativeEvent }) => {
            nameOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <NameField
            ref={nameInputRef}
            value={name}
            error={hasFailedValidation ? nameError : null}
            returnKeyType={provider ? "go" : "done"}
            onChangeText={setName}
            onSubmitEditing={provider ? handleSubmit : undefined}
          />
        </View>
        <View style={styles.notes}>
          {provider && <IconNote icon={Info} text={LOGIN_HINTS[provider]} />}
          <IconNote
            icon={Lock}
            text={`You sign in on ${providerName ?? "the service"}'s own page. Leeway never asks for your password and only reads your usage.`}
          />
        </View>
      </ScrollContent>
      <ScreenFooter>
        <PillButton
          title={
            provider
              ? `Continue to ${providerName}`
              : "Choose an AI to continue"
          }
          disabled={!provider}
          onPress={handleSubmit}
        />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  notes: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: spacing.md,
    marginTop: spacing.lg,
  },
});

export default AddAccountForm;

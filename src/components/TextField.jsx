import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { spacing } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import Card from "./Card";
import ErrorText from "./ErrorText";
import Section from "./Section";

const TextField = ({ label, error, trailing, ...inputProps }) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.normal : colors.border;

  return (
    <Section title={label}>
      <Card
        style={[
          styles.field,
          { borderColor: error ? colors.critical : focusColor },
        ]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </Card>
      {error && <ErrorText message={error} style={styles.error} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  error: { marginHorizontal: spacing.xs },
});

export default TextField;

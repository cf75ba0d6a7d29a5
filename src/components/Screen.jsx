import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@hooks/useColors";

/** The root of every screen. An open `sheet` covers it and hides it from screen readers. */
const Screen = ({ sheet, children }) => {
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already leaves free.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={styles.fill}>
        <View
          aria-hidden={Boolean(sheet)}
          collapsable={false}
          style={[
            styles.fill,
            { paddingTop: top, paddingLeft: left, paddingRight: right },
          ]}
        >
          {children}
        </View>
        {sheet}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Screen;

import { StyleSheet } from "react-native";

export const CIRCULAR_SIZE = 64;

export const widgetStyles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 5 },
  tightRow: { flexDirection: "row", alignItems: "center", gap: 1 },
  centered: { alignItems: "center", justifyContent: "center", gap: 3 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: "center" },
  trailingText: { flex: 1, textAlign: "right" },
});

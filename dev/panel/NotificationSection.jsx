import { Pressable, StyleSheet, Text, View } from "react-native";
import { formatDateTime } from "../systemTimeText";
import { usePreviewColors } from "../usePreviewColors";
import PanelSection from "./PanelSection";

const NotificationRow = ({
  notification: { kind, fireAt, title, body },
  uses24HourClock,
}) => {
  const colors = usePreviewColors();
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Text style={[styles.title, { color: colors.text }]}>{title}</Text>
      <Text style={[styles.body, { color: colors.text }]}>{body}</Text>
      <Text style={[styles.caption, { color: colors.secondaryText }]}>
        {formatDateTime(fireAt, uses24HourClock)} · {kind}
      </Text>
    </View>
  );
};

/** With `onPress`, each row is a button that passes its account id. */
const NotificationSection = ({
  title,
  notifications,
  uses24HourClock,
  onPress,
}) => (
  <PanelSection title={title} detail={notifications.length || "None"}>
    {notifications.map((notification, index) => {
      // Ids recur in the delivery log.
      const key = `${notification.id}:${index}`;
      const row = (
        <NotificationRow
          key={key}
          notification={notification}
          uses24HourClock={uses24HourClock}
        />
      );
      return onPress ? (
        <Pressable
          key={key}
          role="button"
          onPress={() => onPress(notification.accountId)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          {row}
        </Pressable>
      ) : (
        row
      );
    })}
  </PanelSection>
);

const styles = StyleSheet.create({
  row: { paddingTop: 12, gap: 3, borderTopWidth: 1 },
  title: { fontSize: 13, fontWeight: "600" },
  body: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12 },
  pressed: { opacity: 0.6 },
});

export default NotificationSection;

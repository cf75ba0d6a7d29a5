import { StyleSheet, View } from "react-native";
import { radii } from "@assets/layout";
import WidgetText from "@components/widgets/WidgetText";
import { useColors } from "@hooks/useColors";

const OverflowBadge = ({ count }) => {
  const colors = useColors();
  return (
    count > 0 && (
      <View style={[styles.badge, { backgroundColor: colors.track }]}>
        <WidgetText variant="label" size={11}>{`+${count}`}</WidgetText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, borderRadius: radii.pill },
});

export default OverflowBadge;

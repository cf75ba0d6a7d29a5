import GripHorizontal from "lucide-react-native/icons/grip-horizontal";
import { Animated, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { radii, spacing } from "@assets/layout";
import AppIcon from "@components/AppIcon";
import { getAccountTitle } from "@domain/providers";
import { animateValue, useAnimatedTarget } from "@hooks/useAnimatedTarget";
import { useColors } from "@hooks/useColors";
import FavoriteRow from "./FavoriteRow";

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];
const INDEX_OFFSET_BY_ACTION = { moveUp: -1, moveDown: 1 };

const clampValue = (value, maximum) => Math.min(Math.max(value, 0), maximum);

/** `displayIndex` differs from `index` while a dragged row displaces this one. */
const DraggableRow = ({
  account,
  index,
  displayIndex,
  rowCount,
  rowHeight,
  isDragging,
  onDragOver,
  onMove,
}) => {
  const colors = useColors();
  const translateY = useAnimatedTarget(
    (isDragging ? index : displayIndex) * rowHeight,
  );
  const lastIndex = rowCount - 1;
  const getOffset = ({ translationY }) =>
    clampValue(index * rowHeight + translationY, lastIndex * rowHeight);
  const getTargetIndex = (event) => Math.round(getOffset(event) / rowHeight);

  const panGesture = usePanGesture({
    testID: `drag-${account.id}`,
    // Below the scroll view's threshold of about 10 points, so this gesture activates first.
    minDistance: 2,
    onActivate: () => onDragOver(index),
    onUpdate: (event) => {
      translateY.setValue(getOffset(event));
      onDragOver(getTargetIndex(event));
    },
    onDeactivate: (event) => {
      const targetIndex = event.canceled ? index : getTargetIndex(event);
      animateValue(translateY, targetIndex * rowHeight);
      onMove(targetIndex);
    },
  });

  const handleAccessibilityAction = ({ nativeEvent }) =>
    onMove(
      clampValue(
        index + INDEX_OFFSET_BY_ACTION[nativeEvent.actionName],
        lastIndex,
      ),
    );

  return (
    <Animated.View
      style={[
        styles.row,
        { height: rowHeight, transform: [{ translateY }] },
        isDragging && [
          styles.dragging,
          { backgroundColor: colors.surface, outlineColor: colors.normal },
        ],
      ]}
    >
      {displayIndex > 0 && !isDragging && (
        <View style={[styles.separator, { backgroundColor: colors.border }]} />
      )}
      <FavoriteRow account={account} />
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${getAccountTitle(account)}, ${index + 1} of ${rowCount}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.handle, { height: rowHeight }]}
        >
          <AppIcon icon={GripHorizontal} color="secondaryText" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  dragging: {
    zIndex: 1,
    outlineStyle: "solid",
    outlineWidth: 1.5,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.2)",
  },
  separator: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
  },
  handle: { width: 52, alignItems: "center", justifyContent: "center" },
});

export default DraggableRow;

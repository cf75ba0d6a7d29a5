import { useEffect, useState } from "react";
import { View } from "react-native";
import Card from "@components/Card";
import { useScaledSize } from "@hooks/useScaledSize";
import { useServices } from "@hooks/useServices";
import DraggableRow from "./DraggableRow";
import { ROW_HEIGHT } from "./FavoriteRow";

const moveId = (ids, movedId, targetIndex) => {
  const otherIds = ids.filter((id) => id !== movedId);
  return [
    ...otherIds.slice(0, targetIndex),
    movedId,
    ...otherIds.slice(targetIndex),
  ];
};

const ReorderableList = ({ accounts, onReorder }) => {
  const { haptics } = useServices();
  const rowHeight = useScaledSize(ROW_HEIGHT);
  const [draggedId, setDraggedId] = useState(null);
  const [dragIndex, setDragIndex] = useState(0);
  const ids = accounts.map(({ id }) => id);
  const displayedIds = draggedId ? moveId(ids, draggedId, dragIndex) : ids;

  useEffect(() => {
    if (draggedId) {
      haptics.trigger("selection");
    }
  }, [haptics, draggedId, dragIndex]);

  const handleDragOver = (id, targetIndex) => {
    setDraggedId(id);
    setDragIndex(targetIndex);
  };

  const handleMove = (id, targetIndex) => {
    setDraggedId(null);
    if (ids[targetIndex] !== id) {
      onReorder(moveId(ids, id, targetIndex));
    }
  };

  return (
    <Card>
      <View style={{ height: accounts.length * rowHeight }}>
        {accounts.map((account, index) => (
          <DraggableRow
            key={account.id}
            account={account}
            index={index}
            displayIndex={displayedIds.indexOf(account.id)}
            rowCount={accounts.length}
            rowHeight={rowHeight}
            isDragging={account.id === draggedId}
            onDragOver={(targetIndex) =>
              handleDragOver(account.id, targetIndex)
            }
            onMove={(targetIndex) => handleMove(account.id, targetIndex)}
          />
        ))}
      </View>
    </Card>
  );
};

export default ReorderableList;

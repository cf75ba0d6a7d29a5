import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import AppIcon from "./AppIcon";

const RadioMark = ({ isSelected }) => (
  <AppIcon
    icon={isSelected ? CircleCheck : Circle}
    color={isSelected ? "normal" : "dimmed"}
    size={24}
    strokeWidth={isSelected ? 2 : 1.5}
  />
);

export default RadioMark;

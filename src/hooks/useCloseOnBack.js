import { useNavigation, usePreventRemove } from "@react-navigation/native";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** While a sheet is open, the back button and the back gesture close it instead of the screen. */
export const useCloseOnBack = (isOpen, onClose) => {
  const navigation = useNavigation();
  usePreventRemove(isOpen, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onClose();
    } else {
      navigation.dispatch(action);
    }
  });
};

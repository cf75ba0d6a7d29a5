import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import NameField from "@components/NameField";
import PillButton from "@components/PillButton";
import Sheet from "@components/Sheet";
import { getNameError } from "@domain/accountName";
import { selectAccounts } from "@redux/selectors";
import { renameAccount } from "@redux/thunks/accountThunks";

const RenameSheet = ({ account, onClose }) => {
  const dispatch = useDispatch();
  const accounts = useSelector(selectAccounts);
  const [name, setName] = useState(account.name);
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const nameError = getNameError({ ...account, name }, accounts);

  const handleSubmit = () => {
    if (nameError) {
      setHasFailedValidation(true);
    } else {
      dispatch(renameAccount({ accountId: account.id, name }));
      onClose();
    }
  };

  return (
    <Sheet title="Rename account" onClose={onClose}>
      <NameField
        value={name}
        error={hasFailedValidation ? nameError : null}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
      <PillButton title="Save" onPress={handleSubmit} />
    </Sheet>
  );
};

export default RenameSheet;

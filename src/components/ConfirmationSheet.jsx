import { useState } from "react";
import { useServices } from "@hooks/useServices";
import ErrorText from "./ErrorText";
import PillButton from "./PillButton";
import Sheet from "./Sheet";

/** Asks before a destructive action. If `onConfirm` rejects, it stays open with `failureMessage`. */
const ConfirmationSheet = ({
  title,
  body,
  confirmTitle,
  failureMessage,
  onConfirm,
  onClose,
}) => {
  const { haptics } = useServices();
  const [status, setStatus] = useState("idle");

  const handleConfirm = async () => {
    haptics.trigger("warning");
    setStatus("pending");
    try {
      await onConfirm();
    } catch {
      setStatus("failed");
    }
  };

  return (
    <Sheet title={title} body={body} onClose={onClose}>
      {status === "failed" && <ErrorText message={failureMessage} />}
      <PillButton
        title={confirmTitle}
        variant="destructive"
        isBusy={status === "pending"}
        onPress={handleConfirm}
      />
      <PillButton title="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmationSheet;

import { useState } from "react";
import PillButton from "@components/PillButton";
import Sheet from "@components/Sheet";
import TextField from "@components/TextField";

const PasteLinkSheet = ({ parseLink, onOpenLink, onClose }) => {
  const [text, setText] = useState("");
  const [rejectedText, setRejectedText] = useState(null);

  const handleSubmit = () => {
    const url = parseLink(text);
    if (url) {
      onOpenLink(url);
    } else {
      setRejectedText(text);
    }
  };

  return (
    <Sheet
      title="Paste the emailed link"
      body="Touch and hold the sign-in button in Claude's email, and copy its link."
      onClose={onClose}
    >
      <TextField
        label="Sign-in link"
        placeholder="https://claude.ai/magic-link…"
        value={text}
        error={
          text === rejectedText
            ? "That isn't Claude's sign-in link, which starts with https://claude.ai/magic-link."
            : null
        }
        autoFocus
        autoCapitalize="none"
        inputMode="url"
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <PillButton title="Open link" onPress={handleSubmit} />
    </Sheet>
  );
};

export default PasteLinkSheet;

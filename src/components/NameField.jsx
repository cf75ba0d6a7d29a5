import { getNameLength, MAX_NAME_LENGTH } from "@domain/accountName";
import AppText from "./AppText";
import TextField from "./TextField";

/** The account name input. It has no maxLength, so pasted text is never cut silently. */
const NameField = ({ value, ...fieldProps }) => {
  const nameLength = getNameLength(value);
  return (
    <TextField
      label="Name"
      placeholder="Work, Personal…"
      autoCapitalize="words"
      value={value}
      trailing={
        <AppText
          variant="caption"
          color={nameLength > MAX_NAME_LENGTH ? "critical" : "secondaryText"}
        >
          {`${nameLength}/${MAX_NAME_LENGTH}`}
        </AppText>
      }
      {...fieldProps}
    />
  );
};

export default NameField;

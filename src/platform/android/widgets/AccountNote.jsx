import Label from "./Label";

const AccountNote = ({ context, account, text }) => (
  <Label
    context={context}
    variant="footnote"
    text={text}
    color={account.status === "expired" ? "critical" : "secondaryText"}
  />
);

export default AccountNote;

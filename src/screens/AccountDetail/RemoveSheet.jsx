import { useDispatch } from "react-redux";
import ConfirmationSheet from "@components/ConfirmationSheet";
import { PROVIDER_NAMES } from "@domain/providers";
import { removeAccount } from "@redux/thunks/accountThunks";

const GOOGLE_SIGN_OUT_STEPS =
  "To end the login at Google too, open your Google Account, then Security > Your devices, and sign it out.";

const RemoveSheet = ({ account: { id, provider, name }, onClose }) => {
  const dispatch = useDispatch();
  const effectText = `This deletes its login and history from this phone. Your ${PROVIDER_NAMES[provider]} subscription doesn't change.`;
  return (
    <ConfirmationSheet
      title={`Remove “${name}”?`}
      body={
        provider === "gemini"
          ? `${effectText}\n\n${GOOGLE_SIGN_OUT_STEPS}`
          : effectText
      }
      confirmTitle="Remove"
      failureMessage="Couldn't delete the login, so the account is still here. Try again."
      onConfirm={() => dispatch(removeAccount(id))}
      onClose={onClose}
    />
  );
};

export default RemoveSheet;

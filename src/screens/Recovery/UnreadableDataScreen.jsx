import Database from "lucide-react-native/icons/database";
import { useEffect, useState } from "react";
import { BackHandler } from "react-native";
import { useDispatch } from "react-redux";
import ConfirmationSheet from "@components/ConfirmationSheet";
import EmptyState from "@components/EmptyState";
import PillButton from "@components/PillButton";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import { useServices } from "@hooks/useServices";
import { resetAllData } from "@redux/thunks/lifecycleThunks";
import { syncAccounts } from "@redux/thunks/syncThunks";

const MESSAGES = {
  unreadable: {
    title: "Couldn't open your data",
    body: "This phone's storage didn't respond. Nothing was changed. If it keeps happening, quit Leeway and open it again.",
  },
  invalid: {
    title: "Your saved data is damaged",
    body: "Leeway can't read its saved accounts and has left them untouched. You can start over and sign in again.",
  },
  newer_version: {
    title: "Update Leeway",
    body: "This data was saved by a newer version of Leeway. Update the app to open it.",
  },
};

const UnreadableDataScreen = ({ loadStatus }) => {
  const dispatch = useDispatch();
  const { platformName } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  // This screen is outside the navigator, so useCloseOnBack cannot handle Android's back button.
  useEffect(() => {
    if (platformName !== "android" || !isConfirming) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        setIsConfirming(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [platformName, isConfirming]);

  const sheet = isConfirming && (
    <ConfirmationSheet
      title="Start over?"
      body="This deletes Leeway's accounts, logins, history and settings from this phone. Your subscriptions don't change."
      confirmTitle="Delete and start over"
      failureMessage="Couldn't delete the saved logins. Try again."
      onConfirm={() => dispatch(resetAllData())}
      onClose={() => setIsConfirming(false)}
    />
  );

  return (
    <Screen sheet={sheet}>
      <ScrollContent>
        <EmptyState icon={Database} {...MESSAGES[loadStatus]}>
          {loadStatus === "unreadable" ? (
            <PillButton
              title="Try again"
              onPress={() => dispatch(syncAccounts({ isUserRequested: false }))}
            />
          ) : (
            <PillButton
              title="Start over"
              variant="secondary"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};

export default UnreadableDataScreen;

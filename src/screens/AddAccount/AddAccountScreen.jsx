import Users from "lucide-react-native/icons/users";
import { useSelector } from "react-redux";
import EmptyState from "@components/EmptyState";
import PillButton from "@components/PillButton";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import StackHeader from "@components/StackHeader";
import { isProviderFull, MAX_ACCOUNTS_PER_PROVIDER } from "@domain/accounts";
import { PROVIDERS } from "@domain/providers";
import { ROUTES } from "@navigation/routeNames";
import { selectAccounts } from "@redux/selectors";
import AddAccountForm from "./AddAccountForm";

const AddAccountScreen = ({ navigation, route }) => {
  const accounts = useSelector(selectAccounts);
  const isEveryProviderFull = PROVIDERS.every((provider) =>
    isProviderFull(accounts, provider),
  );

  return (
    <Screen>
      <StackHeader title="Add account" isModal />
      {isEveryProviderFull ? (
        <ScrollContent>
          <EmptyState
            icon={Users}
            title="No room for another account"
            body={`Claude, ChatGPT and Gemini each have ${MAX_ACCOUNTS_PER_PROVIDER} of ${MAX_ACCOUNTS_PER_PROVIDER} accounts. Remove one to add another.`}
          >
            <PillButton
              title="Back to my accounts"
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <AddAccountForm
          accounts={accounts}
          initialProvider={route.params?.provider}
          onSubmit={(params) => navigation.navigate(ROUTES.login, params)}
        />
      )}
    </Screen>
  );
};

export default AddAccountScreen;

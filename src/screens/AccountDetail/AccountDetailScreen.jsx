import { useEffect } from "react";
import { useSelector } from "react-redux";
import Screen from "@components/Screen";
import { selectAccount } from "@redux/selectors";
import AccountDetail from "./AccountDetail";

/** Shows an account, and closes when it is removed. */
const AccountDetailScreen = ({ navigation, route }) => {
  const account = useSelector((state) =>
    selectAccount(state, route.params.accountId),
  );
  const isRemoved = !account;

  useEffect(() => {
    if (isRemoved) {
      navigation.popToTop();
    }
  }, [isRemoved, navigation]);

  return isRemoved ? (
    <Screen />
  ) : (
    <AccountDetail key={account.id} account={account} />
  );
};

export default AccountDetailScreen;

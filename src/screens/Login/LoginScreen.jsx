import { useState } from "react";
import { useServices } from "@hooks/useServices";
import { ROUTES } from "@navigation/routeNames";
import LoginAttempt from "./LoginAttempt";

/** Route params: `provider`, and `name` for a new account or `accountId` to sign in again. */
const LoginScreen = ({ navigation, route }) => {
  const { haptics } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);

  const handleSaved = (accountId) => {
    haptics.trigger("success");
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        tabsRoute,
        { name: ROUTES.accountDetail, params: { accountId } },
      ],
    });
  };

  // A new key mounts a new LoginView, which starts with empty web data.
  return (
    <LoginAttempt
      key={attemptCount}
      target={route.params}
      onSaved={handleSaved}
      onRestart={() => setAttemptCount(attemptCount + 1)}
    />
  );
};

export default LoginScreen;

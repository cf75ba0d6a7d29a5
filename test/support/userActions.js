import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTimers } from "./renderApp";
import { getCard, getRefreshControl, getTextField } from "./screenQueries";

/** Fires `eventName`, then runs the promises and animations that it starts. */
export const sendEvent = async (element, eventName, payload) => {
  fireEvent(element, eventName, payload);
  await advanceTimers();
};

export const pressControl = (role, name) =>
  sendEvent(screen.getByRole(role, { name }), "press");

export const pressButton = (name) => pressControl("button", name);

export const openTab = (name) => pressButton(new RegExp(`^${name}, tab`));

export const openAccount = (title) => sendEvent(getCard(title), "press");

export const enterText = (label, text) =>
  sendEvent(getTextField(label), "changeText", text);

export const runAccessibilityAction = (element, label) => {
  const { name } = element.props.accessibilityActions.find(
    (action) => action.label === label,
  );
  return sendEvent(element, "accessibilityAction", {
    nativeEvent: { actionName: name },
  });
};

export const pullToRefresh = () => sendEvent(getRefreshControl(), "refresh");

/** Goes from the Overview through Add account to the login page. */
export const startLogin = async (providerName, accountName) => {
  await pressButton("Add account");
  await pressControl("radio", providerName);
  await enterText("Name", accountName);
  await pressButton(`Continue to ${providerName}`);
};

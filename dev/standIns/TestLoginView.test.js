import { fireEvent, render, screen } from "@testing-library/react-native";
import { createFakeServices } from "@test/fakes/createFakeServices";

/** Presses a button of the test login, and returns a function that captures its cookies. */
const pressLoginButton = (name) => {
  const { LoginView, usageSources } = createFakeServices();
  const onCookiesRead = jest.fn();
  render(
    <LoginView
      url={usageSources.claude.loginUrl}
      onUrlChange={jest.fn()}
      onLoadingChange={jest.fn()}
      onCookiesRead={onCookiesRead}
    />,
  );
  fireEvent.press(screen.getByRole("button", { name }));
  const [{ cookies }] = onCookiesRead.mock.lastCall;
  return (organizationId) =>
    usageSources.claude.captureCredential({ cookies, organizationId });
};

test("the default test user has no identity", async () => {
  const captureCredential = pressLoginButton("Sign in as test user");

  expect(await captureCredential()).toMatchObject({ identity: null });
});

test("a login with several organizations completes after a choice", async () => {
  const captureCredential = pressLoginButton("Several organizations");

  const { organizations } = await captureCredential();

  expect(await captureCredential(organizations[1].id)).toHaveProperty(
    "sessionData",
  );
});

test("a verification failure succeeds on the retry", async () => {
  const captureCredential = pressLoginButton("Verification failure");

  expect(await captureCredential()).toMatchObject({ failure: "network" });
  expect(await captureCredential()).toHaveProperty("sessionData");
});

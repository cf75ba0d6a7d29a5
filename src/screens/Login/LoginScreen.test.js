import { screen } from "@testing-library/react-native";
import { buildTestLogin } from "@dev/standIns/testLogins";
import { SECOND_MS } from "@domain/time";
import {
  AUTH_FAILURE,
  NETWORK_FAILURE,
  NO_LIMITS_FAILURE,
} from "@test/support/builders";
import {
  launchApp,
  launchWithAccount,
  pressSystemBack,
} from "@test/support/launchApp";
import { advanceTimers } from "@test/support/renderApp";
import { listCardTitles, queryHeading } from "@test/support/screenQueries";
import { createPendingResult } from "@test/support/systemEvents";
import { pressButton, startLogin } from "@test/support/userActions";

const openLogin = async () => {
  const app = await launchApp();
  await startLogin("Claude", "Work");
  return app;
};

const signIn = () => pressButton("Sign in as test user");

/** `captureResult` is a result, a promise or a function. */
const signInWithCapture = async (captureResult) => {
  const app = await openLogin();
  app.services.usageSources.claude.setCaptureResult(captureResult);
  await signIn();
  return app;
};

const listSavedIds = ({ store, services }) => [
  ...store.getState().accounts.map(({ id }) => id),
  ...services.credentialStore.listAccountIds(),
];

describe("a new login", () => {
  test("shows that it is being verified", async () => {
    await signInWithCapture(createPendingResult().promise);

    expect(queryHeading("Checking your login")).toBeOnTheScreen();
  });

  test("is captured once, although the cookies are read every second", async () => {
    const captureCredential = jest.fn(() => createPendingResult().promise);
    await signInWithCapture(captureCredential);

    await advanceTimers(5 * SECOND_MS);

    expect(captureCredential).toHaveBeenCalledTimes(1);
  });

  test("lands on Account detail, with the Overview behind it", async () => {
    await openLogin();

    await signIn();
    expect(queryHeading("Work")).toBeOnTheScreen();

    await pressButton("Back");
    expect(listCardTitles()).toEqual(["Claude Work"]);
  });

  test("lands on Account detail while the help sheet is open", async () => {
    const pendingCapture = createPendingResult();
    await signInWithCapture(pendingCapture.promise);
    await pressButton("Help");

    await pendingCapture.resolve(buildTestLogin());

    expect(queryHeading("Work")).toBeOnTheScreen();
  });

  test.each([
    [NETWORK_FAILURE, "Couldn't update"],
    [NO_LIMITS_FAILURE, "Unavailable"],
  ])("is kept when its first sync gives %j", async (usage, expectedText) => {
    const app = await openLogin();
    app.services.usageSources.claude.setUsage("Work", usage);

    await signIn();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(app.services.credentialStore.listAccountIds()).toHaveLength(1);
  });

  test("ignores system back during its first sync", async () => {
    const app = await openLogin();
    app.services.usageSources.claude.setUsage(
      "Work",
      createPendingResult().promise,
    );
    await signIn();

    await pressSystemBack();

    expect(queryHeading("Reading your usage")).toBeOnTheScreen();
  });
});

describe("a failed capture", () => {
  test("stays open and succeeds on retry after a network failure", async () => {
    await openLogin();
    await pressButton("Verification failure");
    expect(screen.getByText("Couldn't check your login")).toBeOnTheScreen();

    await pressButton("Try again");

    expect(queryHeading("Work")).toBeOnTheScreen();
  });

  test("is repeated after a delay when the provider first refuses the login", async () => {
    const captureCredential = jest
      .fn()
      .mockReturnValueOnce(AUTH_FAILURE)
      .mockReturnValue(buildTestLogin());
    await signInWithCapture(captureCredential);
    expect(captureCredential).toHaveBeenCalledTimes(1);

    await advanceTimers(5 * SECOND_MS);

    expect(queryHeading("Work")).toBeOnTheScreen();
  });

  test("returns to the page when the provider keeps refusing the login", async () => {
    await signInWithCapture(AUTH_FAILURE);

    await advanceTimers(30 * SECOND_MS);

    expect(screen.getByText("You're not signed in yet")).toBeOnTheScreen();
    expect(queryHeading("Test login")).toBeOnTheScreen();
  });

  test("explains a login without a plan", async () => {
    await signInWithCapture(NO_LIMITS_FAILURE);

    expect(screen.getByText("This login has no chat plan")).toBeOnTheScreen();
  });

  test("reports a keychain failure and saves nothing", async () => {
    const app = await openLogin();
    app.services.credentialStore.setLocked(true);

    await signIn();

    expect(screen.getByText("Couldn't save your login")).toBeOnTheScreen();
    expect(listSavedIds(app)).toEqual([]);
  });
});

describe("Cancel", () => {
  test("saves nothing during the capture", async () => {
    const pendingCapture = createPendingResult();
    const app = await signInWithCapture(pendingCapture.promise);

    await pressButton("Cancel");
    await pendingCapture.resolve(buildTestLogin());

    expect(listSavedIds(app)).toEqual([]);
    expect(queryHeading("Add account")).toBeOnTheScreen();
  });

  test("stops a delayed retry", async () => {
    const captureCredential = jest.fn(() => AUTH_FAILURE);
    await signInWithCapture(captureCredential);

    await pressButton("Cancel");
    await advanceTimers(30 * SECOND_MS);

    expect(captureCredential).toHaveBeenCalledTimes(1);
  });

  test("saves nothing during the duplicate check", async () => {
    const app = await launchWithAccount();
    await startLogin("Claude", "Second");
    const pendingRead = createPendingResult();
    jest
      .spyOn(app.services.credentialStore, "getCredential")
      .mockReturnValueOnce(pendingRead.promise);
    await pressButton("Test user A");

    await pressButton("Cancel");
    await pendingRead.resolve(buildTestLogin("another_user"));

    expect(app.getAccount("Second")).toBeUndefined();
  });

  test("is not offered during the first sync, when the login is already saved", async () => {
    const app = await openLogin();
    app.services.usageSources.claude.setUsage(
      "Work",
      createPendingResult().promise,
    );

    await signIn();

    expect(app.services.credentialStore.listAccountIds()).toHaveLength(1);
    expect(
      screen.queryByRole("button", { name: "Cancel", disabled: false }),
    ).not.toBeOnTheScreen();
  });
});

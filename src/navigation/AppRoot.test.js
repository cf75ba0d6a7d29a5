import { screen } from "@testing-library/react-native";
import { STATE_KEY } from "@redux/persistence/recordKeys";
import { buildScenarioAccount } from "@test/support/builders";
import {
  createAndroidServices,
  launchApp,
  pressSystemBack,
  relaunchApp,
} from "@test/support/launchApp";
import { createLoginStubServices } from "@test/support/loginViewStub";
import { listCardTitles, queryHeading } from "@test/support/screenQueries";
import { startTestApp } from "@test/support/startTestApp";
import { createPendingResult } from "@test/support/systemEvents";
import { pressButton, startLogin } from "@test/support/userActions";

const INVALID_DOCUMENT = '{"schemaVersion":1,"accounts":';
const NEWER_DOCUMENT = '{"schemaVersion":99}';

const startWithAccount = (services) =>
  startTestApp(
    { accounts: [buildScenarioAccount("claude", "Work")] },
    services,
  );

const launchWithDocument = async (text, services) => {
  const app = await startWithAccount(services);
  await app.services.keyValueStore.setItem(STATE_KEY, text);
  await relaunchApp(app);
  return app;
};

test("shows the launch screen, not the empty state, until the stored state is read", async () => {
  const app = await startWithAccount();
  const { keyValueStore } = app.services;
  const storedText = await keyValueStore.getItem(STATE_KEY);
  const pendingRead = createPendingResult();
  jest.spyOn(keyValueStore, "getItem").mockReturnValueOnce(pendingRead.promise);

  await relaunchApp(app);
  expect(screen.getByLabelText("Opening Leeway")).toBeOnTheScreen();

  await pendingRead.resolve(storedText);
  expect(listCardTitles()).toEqual(["Claude Work"]);
});

describe("unreadable data", () => {
  test("opens with Try again once the storage responds", async () => {
    const app = await startWithAccount();
    const getItem = jest
      .spyOn(app.services.keyValueStore, "getItem")
      .mockRejectedValue(new Error("Read failed"));
    await relaunchApp(app);
    expect(queryHeading("Couldn't open your data")).toBeOnTheScreen();

    getItem.mockRestore();
    await pressButton("Try again");

    expect(listCardTitles()).toEqual(["Claude Work"]);
  });

  test.each([
    [INVALID_DOCUMENT, /saved data is damaged/],
    [NEWER_DOCUMENT, /saved by a newer version/],
  ])("%s is explained", async (text, expectedText) => {
    await launchWithDocument(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([INVALID_DOCUMENT, NEWER_DOCUMENT])(
    "%s is left unchanged",
    async (text) => {
      const { services } = await launchWithDocument(text);

      expect(await services.keyValueStore.getItem(STATE_KEY)).toBe(text);
    },
  );

  test("is deleted, with the logins, after Start over is confirmed", async () => {
    const { services } = await launchWithDocument(INVALID_DOCUMENT);

    await pressButton("Start over");
    await pressButton("Delete and start over");

    expect(queryHeading("No accounts connected")).toBeOnTheScreen();
    expect(services.credentialStore.listAccountIds()).toEqual([]);
  });

  test.each([
    ["Cancel", () => pressButton("Cancel")],
    ["system back", pressSystemBack],
  ])(
    "is kept when %s closes the confirmation",
    async (_description, closeSheet) => {
      const { services } = await launchWithDocument(
        INVALID_DOCUMENT,
        createAndroidServices(),
      );
      await pressButton("Start over");

      await closeSheet();

      expect(queryHeading("Your saved data is damaged")).toBeOnTheScreen();
      expect(services.credentialStore.listAccountIds()).toHaveLength(1);
    },
  );
});

test("a render error shows a screen that leads back to the Overview", async () => {
  const services = createLoginStubServices();
  const renderError = new Error("LoginView failed to render");
  services.LoginView.mockImplementation(() => {
    throw renderError;
  });
  await launchApp(
    { accounts: [buildScenarioAccount("claude", "Work")] },
    services,
  );

  // React logs each error that a boundary catches.
  await console.error.withImplementation(
    () => {},
    () => startLogin("Gemini", "Home"),
  );
  expect(console.error.mock.calls).toEqual([
    expect.arrayContaining([renderError]),
  ]);
  console.error.mockClear();
  expect(queryHeading("Something went wrong")).toBeOnTheScreen();

  await pressButton("Back to Overview");
  expect(listCardTitles()).toEqual(["Claude Work"]);
});

import { screen } from "@testing-library/react-native";
import { SECOND_MS } from "@domain/time";
import {
  AUTH_FAILURE,
  buildUsageResult,
  NETWORK_FAILURE,
} from "@test/support/builders";
import { launchApp, launchWithAccount } from "@test/support/launchApp";
import { advanceTimers } from "@test/support/renderApp";
import { queryHeading } from "@test/support/screenQueries";
import {
  pressButton,
  pressControl,
  startLogin,
} from "@test/support/userActions";

const readIdentity = async (app) => {
  const credential = await app.services.credentialStore.getCredential(
    app.getAccount("Work").id,
  );
  return credential.identity;
};

describe("a new login", () => {
  test("preselects the default organization", async () => {
    await launchApp();
    await startLogin("Claude", "Work");

    await pressButton("Several organizations");

    expect(screen.getByRole("radio", { name: "Personal" })).toBeChecked();
  });

  test("saves the organization that the user chooses", async () => {
    const app = await launchApp();
    await startLogin("Claude", "Work");
    await pressButton("Several organizations");

    await pressControl("radio", "Example Studio");
    await pressButton("Use this organization");

    expect(await readIdentity(app)).toBe("member:studio");
  });

  test("saves nothing when the organization sheet is closed", async () => {
    const app = await launchApp();
    await startLogin("Claude", "Work");
    await pressButton("Several organizations");

    await pressButton("Close");
    await advanceTimers(5 * SECOND_MS);

    expect(screen.getByText("This login isn't saved")).toBeOnTheScreen();
    expect(app.getAccount("Work")).toBeUndefined();
    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });

  test("is refused for a user who is already connected", async () => {
    const app = await launchApp();
    await startLogin("Claude", "Work");
    await pressButton("Test user A");
    await pressButton("Back");
    await startLogin("Claude", "Second");

    await pressButton("Test user A");

    expect(screen.getByText(/already in Leeway as “Work”/)).toBeOnTheScreen();
    expect(app.getAccount("Second")).toBeUndefined();
  });
});

describe("signing in again", () => {
  const openRenewal = async () => {
    const app = await launchWithAccount(
      { fiveLeft: 28 },
      { latestUsage: AUTH_FAILURE },
    );
    await pressButton("Sign in again");
    return app;
  };

  test("clears the expired status", async () => {
    const app = await openRenewal();
    app.services.usageSources.claude.setUsage(
      "Work",
      buildUsageResult({ fiveLeft: 55 }),
    );

    await pressButton("Sign in as test user");

    expect(screen.getByLabelText(/^5-hour limit: 55% left/)).toBeOnTheScreen();
    expect(screen.queryByText("Login expired")).not.toBeOnTheScreen();
  });

  test("asks before it saves a different user", async () => {
    const app = await openRenewal();

    await pressButton("Test user B");

    expect(queryHeading("This is a different user")).toBeOnTheScreen();
    expect(await readIdentity(app)).toBe("scenario:Work");
  });

  test("clears the previous user's values after the confirmation", async () => {
    const app = await openRenewal();
    app.services.usageSources.claude.setUsage("Work", NETWORK_FAILURE);
    await pressButton("Test user B");

    await pressButton("Switch user");

    expect(await readIdentity(app)).toBe("user_b");
    expect(screen.getByLabelText(/^5-hour limit: No data/)).toBeOnTheScreen();
  });

  test("starts with an empty page after Use another login", async () => {
    await openRenewal();
    await pressButton("Test user B");

    await pressButton("Use another login");
    await advanceTimers(5 * SECOND_MS);

    expect(queryHeading("Test login")).toBeOnTheScreen();
  });
});

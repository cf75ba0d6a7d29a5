import { startStoreApp, WORK } from "@test/support/startStoreApp";
import { findLoginConflict } from "./loginConflictThunks";

let app;

beforeEach(async () => {
  app = await startStoreApp({ accounts: [WORK, { ...WORK, name: "Team" }] });
});

describe("a new account", () => {
  const findConflict = (provider, identity) =>
    app.dispatch(findLoginConflict({ provider, identity }));

  test("is a duplicate of the account with the same user and organization", async () => {
    expect(await findConflict("claude", "scenario:Team")).toEqual({
      kind: "duplicate",
      accountName: "Team",
    });
  });

  test.each([
    ["a new identity", "claude", "other-user"],
    ["an unknown identity", "claude", null],
    [
      "an identity that another provider's account has",
      "gemini",
      "scenario:Team",
    ],
  ])("has no conflict with %s", async (_description, provider, identity) => {
    expect(await findConflict(provider, identity)).toBeNull();
  });

  test("cannot be checked while the keychain is locked", async () => {
    app.services.credentialStore.setLocked(true);

    await expect(findConflict("claude", "scenario:Team")).rejects.toThrow(
      "locked",
    );
  });
});

describe("signing in again", () => {
  const findConflict = (identity) =>
    app.dispatch(
      findLoginConflict({
        provider: "claude",
        accountId: app.getAccountId("Work"),
        identity,
      }),
    );

  test("as the same user has no conflict", async () => {
    expect(await findConflict("scenario:Work")).toBeNull();
  });

  test("as a different user needs a confirmation", async () => {
    expect(await findConflict("other-user")).toEqual({
      kind: "different_user",
    });
  });

  test("as the user of another account is a duplicate", async () => {
    expect(await findConflict("scenario:Team")).toEqual({
      kind: "duplicate",
      accountName: "Team",
    });
  });

  test("has no conflict when the old credential is missing", async () => {
    await app.services.credentialStore.clearCredentials();

    expect(await findConflict("other-user")).toBeNull();
  });
});

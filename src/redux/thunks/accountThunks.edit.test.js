import { buildUsageResult } from "@test/support/builders";
import { HOME, startStoreApp, WORK } from "@test/support/startStoreApp";
import {
  renameAccount,
  reorderFavorites,
  toggleFavorite,
} from "./accountThunks";

const TEAM = { ...WORK, name: "Team" };

const listWidgetNames = (app) =>
  app.getWidgetAccounts().map(({ name }) => name);

describe("renameAccount", () => {
  const renameWork = (app, name) =>
    app.dispatch(renameAccount({ accountId: app.getAccountId("Work"), name }));

  test("publishes the trimmed name", async () => {
    const app = await startStoreApp();

    await renameWork(app, " Office ");

    expect(listWidgetNames(app)).toEqual(["Office"]);
  });

  test("accepts the account's own name in another case", async () => {
    const app = await startStoreApp();

    await renameWork(app, "WORK");

    expect(listWidgetNames(app)).toEqual(["WORK"]);
  });

  test("refuses the name of another account of the provider", async () => {
    const app = await startStoreApp({ accounts: [WORK, TEAM] });

    await expect(renameWork(app, "team")).rejects.toThrow("Invalid name");
  });

  test("is not undone by the result of a fetch in flight", async () => {
    const app = await startStoreApp();
    const finishSync = await app.startSlowSync("Work");

    await renameWork(app, "Office");
    await finishSync(buildUsageResult({ fiveLeft: 55 }));

    expect(app.getWidgetAccounts()).toMatchObject([
      { name: "Office", fiveLeft: 55 },
    ]);
  });
});

describe("favorites", () => {
  const startWithFavoriteHome = () =>
    startStoreApp({ accounts: [WORK, TEAM, { ...HOME, favorite: true }] });

  test("a new favorite follows the earlier ones", async () => {
    const app = await startWithFavoriteHome();

    await app.dispatch(toggleFavorite(app.getAccountId("Team")));

    expect(listWidgetNames(app)).toEqual(["Home", "Team", "Work"]);
  });

  test("a former favorite returns to its provider's position", async () => {
    const app = await startWithFavoriteHome();

    await app.dispatch(toggleFavorite(app.getAccountId("Home")));

    expect(listWidgetNames(app)).toEqual(["Work", "Team", "Home"]);
  });

  test("a changed order survives a restart", async () => {
    const app = await startWithFavoriteHome();
    await app.dispatch(toggleFavorite(app.getAccountId("Team")));

    await app.dispatch(
      reorderFavorites(["Team", "Home"].map(app.getAccountId)),
    );
    await app.restartApp();

    expect(listWidgetNames(app)).toEqual(["Team", "Home", "Work"]);
  });
});

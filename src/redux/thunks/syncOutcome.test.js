import { HOUR_MS } from "@domain/time";
import { NETWORK_FAILURE, NOW } from "@test/support/builders";
import { HOME, startStoreApp, WORK } from "@test/support/startStoreApp";

const FAILING_ACCOUNT = { ...WORK, latestUsage: NETWORK_FAILURE };

describe("a native sync request", () => {
  test("succeeds when one of two accounts answers", async () => {
    const app = await startStoreApp({ accounts: [FAILING_ACCOUNT, HOME] });
    app.setTime(NOW + HOUR_MS);

    expect(await app.requestSync()).toBe(true);
  });

  test("succeeds when the watch asks just after another sync", async () => {
    const app = await startStoreApp();

    expect(await app.services.syncRequestEmitter.requestSync("watch")).toBe(
      true,
    );
  });

  test("fails when no account answers", async () => {
    const app = await startStoreApp({ accounts: [FAILING_ACCOUNT] });

    expect(await app.requestSync()).toBe(false);
  });

  test("fails offline", async () => {
    const app = await startStoreApp();
    app.setTime(NOW + HOUR_MS);
    await app.services.networkMonitor.setOnline(false);

    expect(await app.requestSync()).toBe(false);
  });
});

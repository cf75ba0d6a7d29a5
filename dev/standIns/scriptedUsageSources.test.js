import { DAY_MS } from "@domain/time";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { AUTH_FAILURE } from "@test/support/builders";

const NOW = Date.parse("2027-01-08T09:00:00Z");
const ACCOUNT = { id: "account-1", name: "Work" };
const CREDENTIAL = { sessionData: "test-session-data" };

let clock;
let source;

beforeEach(() => {
  const services = createFakeServices({ now: NOW });
  clock = services.clock;
  source = services.usageSources.claude;
});

test("keeps applying a script after the account is renamed", async () => {
  await source.fetchUsage(ACCOUNT, CREDENTIAL);
  source.setUsage("Work", AUTH_FAILURE);

  const result = await source.fetchUsage(
    { ...ACCOUNT, name: "Office" },
    CREDENTIAL,
  );

  expect(result).toEqual(AUTH_FAILURE);
});

test("does not apply a script to another account", async () => {
  source.setUsage("Home", AUTH_FAILURE);

  expect(await source.fetchUsage(ACCOUNT, CREDENTIAL)).not.toHaveProperty(
    "failure",
  );
});

test("advances the default result's reset by whole windows", async () => {
  await source.fetchUsage(ACCOUNT, CREDENTIAL);
  clock.setTime(NOW + DAY_MS);

  const { five } = await source.fetchUsage(ACCOUNT, CREDENTIAL);

  expect(five.resetsAt).toBe("2027-01-09T13:00:00.000Z");
});

test("resolves a pending fetch as a timeout when the signal aborts", async () => {
  const controller = new AbortController();
  source.setUsage("Work", new Promise(() => {}));

  const result = source.fetchUsage(ACCOUNT, CREDENTIAL, {
    signal: controller.signal,
  });
  controller.abort();

  expect(await result).toEqual({ failure: "network", errorCode: "timeout" });
});

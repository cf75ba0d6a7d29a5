import { getForecast } from "@domain/forecast";
import { hasUnusedAllowance, listResets } from "@domain/resets";
import { DAY_MS } from "@domain/time";
import { readHistory } from "@redux/persistence/historyStorage";
import { selectAccounts, selectAccountUsages } from "@redux/selectors";
import { NOW } from "@test/support/builders";
import { startTestApp } from "@test/support/startTestApp";
import { buildScenario } from "./buildScenario";

const loadScenario = async (name) => {
  const { services, store } = await startTestApp(buildScenario(name, NOW));
  return { services, state: store.getState() };
};

const loadTypicalHistory = async () => {
  const { services, state } = await loadScenario("typical");
  return readHistory(services.keyValueStore, selectAccounts(state)[0].id);
};

test("typical has 90 days of history", async () => {
  const samples = await loadTypicalHistory();

  expect(samples.at(-1).fetchedAt - samples[0].fetchedAt).toBe(90 * DAY_MS);
});

test("typical history ends at the current values", async () => {
  const samples = await loadTypicalHistory();

  expect(samples.at(-1)).toMatchObject({
    five_hour: { leftPercent: 28 },
    weekly: { leftPercent: 40 },
  });
});

test("typical has a weekly limit that may run out", async () => {
  const { state } = await loadScenario("typical");

  expect(getForecast(selectAccountUsages(state)[0], "weekly").kind).toBe(
    "runs_out",
  );
});

test("typical has an unused allowance", async () => {
  const { state } = await loadScenario("typical");

  const resets = listResets(selectAccountUsages(state));

  expect(resets.filter((reset) => hasUnusedAllowance(reset, NOW))).toHaveLength(
    1,
  );
});

test("all_statuses has every status", async () => {
  const { state } = await loadScenario("all_statuses");

  const statuses = selectAccountUsages(state).map(({ status }) => status);

  expect(new Set(statuses)).toEqual(
    new Set(["ok", "stale", "error", "unavailable", "expired"]),
  );
});

test("max_accounts has nine names of 30 code points", async () => {
  const { state } = await loadScenario("max_accounts");

  const nameLengths = selectAccounts(state).map(
    ({ name }) => Array.from(name).length,
  );

  expect(nameLengths).toEqual(Array(9).fill(30));
});

test("rejects an unknown scenario name", () => {
  expect(() => buildScenario("typo")).toThrow("received typo");
});

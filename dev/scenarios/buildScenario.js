import moment from "moment";
import { buildAcceptanceScenario } from "./acceptance";
import { buildAllStatusesScenario } from "./allStatuses";
import { buildMaxAccountsScenario } from "./maxAccounts";
import { buildTypicalScenario } from "./typical";

const SCENARIO_BUILDERS = {
  typical: buildTypicalScenario,
  empty: () => ({ accounts: [] }),
  acceptance: buildAcceptanceScenario,
  all_statuses: buildAllStatusesScenario,
  max_accounts: buildMaxAccountsScenario,
};

export const SCENARIO_NAMES = Object.keys(SCENARIO_BUILDERS);

/** Builds the input of applyScenario. With `now` (epoch milliseconds), the clock is fixed at that time. */
export const buildScenario = (name, now = null) => {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(
      `Unknown scenario: expected one of ${SCENARIO_NAMES.join(", ")}, received ${name}`,
    );
  }
  const baseTime = now ?? moment().startOf("minute").valueOf();
  return { ...SCENARIO_BUILDERS[name](baseTime), now };
};

import stateDocument from "./fixtures/state.v1.json";
import { parseState } from "./stateDocument";

test.each([
  ["a snapshot of an unknown account", "snapshots", 0, { accountId: "other" }],
  ["a percentage above 100", "snapshots", 0, { leftPercent: 101 }],
  ["a synced account without snapshots", "accounts", 2, { lastSyncAt: 0 }],
  ["a sync at the last valid date", "accounts", 0, { lastSyncAt: 8.64e15 }],
  ["a refill without a window", "pendingNotifications", 0, { window: null }],
  ["a low limit without a value", "snapshots", 0, { leftPercent: null }],
])(
  "a document with %s is invalid",
  (_description, listName, index, changes) => {
    const records = stateDocument[listName];
    const text = JSON.stringify({
      ...stateDocument,
      [listName]: records.with(index, { ...records[index], ...changes }),
    });

    expect(parseState(text)).toEqual({ failure: "invalid" });
  },
);

test("a document with a repeated account id is invalid", () => {
  const { accounts } = stateDocument;
  const text = JSON.stringify({
    ...stateDocument,
    accounts: [...accounts, accounts[0]],
  });

  expect(parseState(text)).toEqual({ failure: "invalid" });
});

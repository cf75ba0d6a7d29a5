import { buildAccount } from "@test/support/domainBuilders";
import { isProviderFull, sortAccounts } from "./accounts";

const sortIds = (accountFields) =>
  sortAccounts(accountFields.map(buildAccount)).map(({ id }) => id);

test("favorites come first, in favoriteOrder", () => {
  const sortedIds = sortIds([
    { id: "a1", provider: "claude" },
    { id: "a2", provider: "chatgpt", favorite: true, favoriteOrder: 1 },
    { id: "a3", provider: "gemini", favorite: true, favoriteOrder: 0 },
  ]);

  expect(sortedIds).toEqual(["a3", "a2", "a1"]);
});

test("other accounts are sorted by provider, then in the order of creation", () => {
  const sortedIds = sortIds([
    { id: "a1", provider: "gemini" },
    { id: "a2", provider: "claude", name: "Work" },
    { id: "a3", provider: "chatgpt" },
    { id: "a4", provider: "claude", name: "Home" },
  ]);

  expect(sortedIds).toEqual(["a2", "a4", "a3", "a1"]);
});

test("a provider is full at three accounts of its own", () => {
  const accounts = ["claude", "claude", "gemini", "gemini", "gemini"].map(
    (provider) => buildAccount({ provider }),
  );

  expect(isProviderFull(accounts, "claude")).toBe(false);
  expect(isProviderFull(accounts, "gemini")).toBe(true);
});

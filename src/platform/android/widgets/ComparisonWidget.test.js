import { lightColors } from "@assets/colors";
import { buildMaxAccountsScenario } from "@dev/scenarios/maxAccounts";
import { buildAccount, buildUsage } from "@test/native/android/snapshots";
import {
  drawWidget,
  listBackgroundColors,
  listProps,
  listTexts,
} from "@test/native/android/widgetTrees";
import { NETWORK_FAILURE, NOW } from "@test/support/builders";

const NINE_ACCOUNTS = buildMaxAccountsScenario(NOW).accounts;

const drawUsage = (usage) =>
  drawWidget("ComparisonWidget", [buildAccount({ usage })]);

test("shows each account's 5-hour value, favorites first", async () => {
  const { tree } = await drawWidget("ComparisonWidget", [
    buildAccount({ name: "Work", usage: buildUsage(28, 40) }),
    buildAccount({ name: "Home", usage: buildUsage(82, 71), favorite: true }),
  ]);

  expect(listTexts(tree).slice(2)).toEqual(["Home", "82%", "Work", "28%"]);
});

test("fills the meter to the value in the color of its level", async () => {
  const { tree } = await drawUsage(buildUsage(28, 40));

  expect(listProps(tree)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ weight: 28, backgroundColor: lightColors.low }),
      expect.objectContaining({ weight: 72 }),
    ]),
  );
});

test("tags the value of a weekly-only plan", async () => {
  const { tree } = await drawUsage(buildUsage(null, 90));

  expect(listTexts(tree).slice(2)).toEqual(["Work", "Wk", "90%"]);
});

test("greys the meter when the week is used up", async () => {
  const { tree } = await drawUsage(buildUsage(74, 0));

  expect(listTexts(tree)).toContain("Week used up");
  expect(listBackgroundColors(tree)).toContain(lightColors.dimmed);
});

test("shows a dash for an account that has never synced", async () => {
  const { tree } = await drawUsage(NETWORK_FAILURE);

  expect(listTexts(tree).slice(2)).toEqual(["Work", "No data", "—"]);
});

test.each([
  [110, "5-hour left · +7 more"],
  [204, "5-hour left · +4 more"],
  [300, "5-hour left"],
])(
  "counts the accounts that do not fit in %i dp",
  async (height, expectedHeader) => {
    const { tree } = await drawWidget("ComparisonWidget", NINE_ACCOUNTS, {
      size: { height },
    });

    expect(listTexts(tree)[0]).toBe(expectedHeader);
  },
);

test("shows fewer rows with large text", async () => {
  const { tree } = await drawWidget("ComparisonWidget", NINE_ACCOUNTS, {
    size: { height: 204 },
    fontScale: 2,
  });

  expect(listTexts(tree)[0]).toBe("5-hour left · +5 more");
});

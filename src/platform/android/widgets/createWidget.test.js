import { darkColors, lightColors } from "@assets/colors";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { buildAccount } from "@test/native/android/snapshots";
import {
  drawWidget,
  findByLabel,
  listProps,
  listTexts,
} from "@test/native/android/widgetTrees";
import {
  AUTH_FAILURE,
  NETWORK_FAILURE,
  NO_LIMITS_FAILURE,
} from "@test/support/builders";

describe.each(["RecommendedWidget", "ComparisonWidget", "DetailsWidget"])(
  "%s",
  (widgetName) => {
    test("asks for an account when there is none", async () => {
      const { tree } = await drawWidget(widgetName, []);

      expect(listTexts(tree)).toEqual(["No accounts", "Tap to add one"]);
    });

    test("links to the Overview when there is no account", async () => {
      const { tree } = await drawWidget(widgetName, []);

      expect(tree.props.clickActionData).toEqual({ uri: "leeway://overview" });
    });

    test("shows the time of the last sync instead of an age", async () => {
      const { tree } = await drawWidget(widgetName, [
        buildAccount({ syncAgeMs: 2 * HOUR_MS }),
      ]);

      expect(listTexts(tree)).toContain("As of 7:41 AM");
    });

    test("shows the date of a sync that is over a day old", async () => {
      const { tree } = await drawWidget(widgetName, [
        buildAccount({ syncAgeMs: 2 * DAY_MS }),
      ]);

      expect(listTexts(tree)).toContain("As of Jan 6");
    });

    test("follows the 24-hour setting", async () => {
      const { tree } = await drawWidget(widgetName, [buildAccount()], {
        uses24HourClock: true,
      });

      expect(listTexts(tree)).toContain("As of 09:41");
    });

    test("marks data older than six hours as stale", async () => {
      const { tree } = await drawWidget(widgetName, [
        buildAccount({ syncAgeMs: 7 * HOUR_MS }),
      ]);

      expect(listTexts(tree)).toContain("Stale");
    });

    test("has a labelled sync button 44 dp high", async () => {
      const { tree } = await drawWidget(widgetName, [buildAccount()]);

      expect(findByLabel(tree, "Sync now")).toMatchObject({
        clickAction: "SYNC",
        height: 44,
      });
    });

    test("gives a weight to every element of width 0", async () => {
      const { tree } = await drawWidget(widgetName, [buildAccount()]);

      const invisibleProps = listProps(tree).filter(
        ({ width, weight }) => width === 0 && !weight,
      );

      expect(invisibleProps).toEqual([]);
    });
  },
);

describe.each(["ComparisonWidget", "DetailsWidget"])("%s", (widgetName) => {
  const homeAccount = buildAccount({ provider: "gemini", name: "Home" });

  test("is drawn in light and dark colors", async () => {
    const { tree, darkTree } = await drawWidget(widgetName, [homeAccount]);

    expect(tree.props.backgroundColor).toBe(lightColors.surface);
    expect(darkTree.props.backgroundColor).toBe(darkColors.surface);
  });

  test("links each row to its account", async () => {
    const { tree, snapshot } = await drawWidget(widgetName, [
      buildAccount(),
      homeAccount,
    ]);

    expect(findByLabel(tree, "Gemini Home")).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: `leeway://account/${snapshot.accounts[1].id}` },
    });
  });

  test("describes each row to screen readers", async () => {
    const { tree } = await drawWidget(widgetName, [homeAccount]);

    expect(findByLabel(tree, "Gemini Home").accessibilityLabel).toBe(
      "Gemini Home, 50% of the 5-hour limit and 60% of the weekly limit left",
    );
  });

  test("adds the provider to equal names", async () => {
    const { tree } = await drawWidget(widgetName, [
      buildAccount({ name: "Home" }),
      homeAccount,
    ]);

    expect(listTexts(tree)).toEqual(
      expect.arrayContaining(["Home · Claude", "Home · Gemini"]),
    );
  });

  test("shows the oldest sync time of its accounts", async () => {
    const { tree } = await drawWidget(widgetName, [
      buildAccount(),
      { ...homeAccount, syncAgeMs: 3 * HOUR_MS },
    ]);

    expect(listTexts(tree)).toContain("As of 6:41 AM");
  });

  test.each([
    ["Sign in again", AUTH_FAILURE],
    ["Couldn't update", NETWORK_FAILURE],
    ["No limits", NO_LIMITS_FAILURE],
  ])("shows %j after %j", async (expectedNote, latestUsage) => {
    const { tree } = await drawWidget(widgetName, [
      buildAccount({ latestUsage }),
    ]);

    expect(listTexts(tree)).toContain(expectedNote);
  });
});

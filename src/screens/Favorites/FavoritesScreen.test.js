import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { buildScenarioAccount } from "@test/support/builders";
import { launchApp } from "@test/support/launchApp";
import { queryHeading } from "@test/support/screenQueries";
import { runSystemEvent } from "@test/support/systemEvents";
import {
  openTab,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from "@test/support/userActions";
import { ROW_HEIGHT } from "./FavoriteRow";

// Jest's default fontScale is 2, which makes the rows taller than ROW_HEIGHT.
beforeAll(() =>
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } }),
);

const buildAccounts = (favoriteNames) =>
  ["A", "B", "C"].map((name) =>
    buildScenarioAccount(
      "claude",
      name,
      {},
      { favorite: favoriteNames.includes(name) },
    ),
  );

const openFavorites = async (accounts = buildAccounts(["A", "B", "C"])) => {
  const app = await launchApp({ accounts });
  await openTab("Settings");
  await pressButton("Favorites");
  return app;
};

const listWidgetNames = ({ services }) =>
  services.widgetBridge.getSnapshot().accounts.map(({ name }) => name);

const getHandle = (name) =>
  screen.getByLabelText(new RegExp(`^Reorder Claude ${name},`));

const dragRow = (app, name, rowOffset, endState = State.END) => {
  const translationY = rowOffset * ROW_HEIGHT;
  return runSystemEvent(() =>
    fireGestureHandler(getByGestureTestId(`drag-${app.getAccount(name).id}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: endState, translationY },
    ]),
  );
};

test("offers to add an account when there is none", async () => {
  await openFavorites([]);

  await pressButton("Add account");

  expect(queryHeading("Add account")).toBeOnTheScreen();
});

test("says that no account is starred", async () => {
  await openFavorites(buildAccounts([]));

  expect(screen.getByText("No favorites yet")).toBeOnTheScreen();
});

test("adds a starred account after the other favorites", async () => {
  const app = await openFavorites(buildAccounts(["C"]));

  await pressControl("checkbox", "Favorite Claude B");

  expect(screen.getByLabelText("Favorite Claude B")).toBeChecked();
  expect(listWidgetNames(app)).toEqual(["C", "B", "A"]);
});

test("moves an unstarred account behind the favorites", async () => {
  const app = await openFavorites();

  await pressControl("checkbox", "Favorite Claude A");

  expect(screen.getByLabelText("Favorite Claude A")).not.toBeChecked();
  expect(listWidgetNames(app)).toEqual(["B", "C", "A"]);
});

test.each([
  ["A", 1, ["B", "A", "C"]],
  ["C", -2, ["C", "A", "B"]],
  ["A", 10, ["B", "C", "A"]],
  ["A", 0.4, ["A", "B", "C"]],
])(
  "dragging %s by %p rows gives the order %j",
  async (name, rowOffset, expectedNames) => {
    const app = await openFavorites();

    await dragRow(app, name, rowOffset);

    expect(listWidgetNames(app)).toEqual(expectedNames);
  },
);

test("gives haptic feedback when a dragged row lifts and when it passes another", async () => {
  const app = await openFavorites();
  // fireGestureHandler always ends the gesture, so no render would show it in progress.
  const { config } = getByGestureTestId(`drag-${app.getAccount("A").id}`);

  await runSystemEvent(() => config.onActivate());
  await runSystemEvent(() => config.onUpdate({ translationY: ROW_HEIGHT }));

  expect(app.services.haptics.getTriggeredTypes()).toEqual([
    "selection",
    "selection",
  ]);
});

test("keeps the order when the system cancels a drag", async () => {
  const app = await openFavorites();

  await dragRow(app, "A", 2, State.CANCELLED);

  expect(listWidgetNames(app)).toEqual(["A", "B", "C"]);
});

test.each([
  ["Move down", "A", ["B", "A", "C"]],
  ["Move up", "C", ["A", "C", "B"]],
  ["Move up", "A", ["A", "B", "C"]],
])(
  "the VoiceOver action %p on %s gives the order %j",
  async (label, name, expectedNames) => {
    const app = await openFavorites();

    await runAccessibilityAction(getHandle(name), label);

    expect(listWidgetNames(app)).toEqual(expectedNames);
  },
);

test("labels a moved row with its new position", async () => {
  await openFavorites();

  await runAccessibilityAction(getHandle("A"), "Move down");

  expect(getHandle("A")).toHaveAccessibleName(/2 of 3$/);
});

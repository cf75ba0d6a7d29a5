const assert = require("node:assert/strict");
const { test } = require("node:test");
const { callDevControl } = require("./support/previewPage");
const { setUpPreview } = require("./support/setUpPreview");

const openPage = setUpPreview();

const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

const readPublishedNames = async (page) => {
  await callDevControl(page, "waitForRender");
  const { accounts } = await callDevControl(page, "getWidgetSnapshot");
  return accounts.map(({ name }) => name);
};

/** Adds Claude "Work" through the screens, and resolves to the page on its Account detail. */
const addWorkAccount = async (testContext) => {
  const page = await openPage(testContext, { scenario: "empty" });

  await pressButton(page, "Add account");
  await page.getByRole("radio", { name: "Claude" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Work");
  await pressButton(page, "Continue to Claude");
  await pressButton(page, "Sign in as test user");
  await page.getByRole("button", { name: "Rename" }).waitFor();
  return page;
};

test("adds an account", async (testContext) => {
  const page = await addWorkAccount(testContext);

  assert.deepEqual(await readPublishedNames(page), ["Work"]);
});

test("renames an account", async (testContext) => {
  const page = await addWorkAccount(testContext);
  await pressButton(page, "Rename");

  await page.getByRole("textbox", { name: "Name" }).fill("Office");
  await pressButton(page, "Save");

  assert.deepEqual(await readPublishedNames(page), ["Office"]);
});

test("removes an account", async (testContext) => {
  const page = await addWorkAccount(testContext);

  await pressButton(page, "Remove account");
  await pressButton(page, "Remove");

  await page.getByRole("heading", { name: "No accounts connected" }).waitFor();
  assert.deepEqual(await readPublishedNames(page), []);
});

const FAVORITE_NAMES = ["First", "Second", "Third"];

const DRAG_CASES = [
  { name: "First", distance: 56, expected: ["Second", "First", "Third"] },
  { name: "First", distance: 400, expected: ["Second", "Third", "First"] },
  { name: "Third", distance: -200, expected: ["Third", "First", "Second"] },
  { name: "Second", distance: 20, expected: FAVORITE_NAMES },
];

for (const { name, distance, expected } of DRAG_CASES) {
  test(`dragging ${name} by ${distance} points orders favorites ${expected.join(", ")}`, async (testContext) => {
    const page = await openPage(testContext, {
      scenario: "empty",
      reducedMotion: "reduce",
    });
    await callDevControl(page, "loadScenario", {
      accounts: FAVORITE_NAMES.map((favoriteName) => ({
        provider: "claude",
        name: favoriteName,
        favorite: true,
      })),
    });
    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByRole("button", { name: "Favorites" }).click();
    const readHandleBox = (accountName) =>
      page.getByLabel(`Reorder Claude ${accountName}`).boundingBox();
    const rowBoxes = await Promise.all(FAVORITE_NAMES.map(readHandleBox));
    const { x, y } = await readHandleBox(name);

    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 20 + distance, { steps: 20 });
    await page.mouse.up();

    assert.deepEqual(await readPublishedNames(page), expected);
    assert.deepEqual(await Promise.all(expected.map(readHandleBox)), rowBoxes);
  });
}

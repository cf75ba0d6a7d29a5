import { MINUTE_MS } from "@domain/time";
import { buildScenarioAccount, NOW } from "@test/support/builders";
import { launchApp, launchWithAccount } from "@test/support/launchApp";
import {
  getBanner,
  queryButton,
  queryHeading,
} from "@test/support/screenQueries";
import { pressButton } from "@test/support/userActions";

const launchWithLowWeek = () =>
  launchApp({
    accounts: [
      buildScenarioAccount("claude", "Work", { fiveLeft: 100, weekLeft: 2 }),
      buildScenarioAccount("gemini", "Home", { fiveLeft: 80, weekLeft: 90 }),
    ],
  });

test("warns about a low week and names the alternative", async () => {
  await launchWithLowWeek();

  expect(getBanner()).toHaveTextContent(
    /Work.*Only 2% left this week.*Gemini Home/,
  );
});

test("opens the recommended account", async () => {
  await launchWithLowWeek();

  await pressButton(/Most room now/);

  expect(queryHeading("Work")).toBeOnTheScreen();
});

test("opens the alternative", async () => {
  await launchWithLowWeek();

  await pressButton(/Or use Gemini Home/);

  expect(queryHeading("Home")).toBeOnTheScreen();
});

test("counts down to the first refill when every account is exhausted", async () => {
  await launchWithAccount({ fiveLeft: 0 });

  expect(getBanner()).toHaveTextContent(/All used up.*2h/);
});

test("spells out its countdown for VoiceOver", async () => {
  await launchWithAccount({
    fiveLeft: 0,
    fiveResetsAt: NOW + 26 * MINUTE_MS,
  });

  expect(queryButton(/All used up, 26 minutes/)).toBeOnTheScreen();
});

test("shows No data when no account has a value", async () => {
  await launchWithAccount({ fiveLeft: null, weekLeft: null });

  expect(getBanner()).toHaveTextContent(/No data/);
});

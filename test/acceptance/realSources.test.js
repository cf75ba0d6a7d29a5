import { within } from "@testing-library/react-native";
import { PROVIDER_NAMES, PROVIDERS } from "@domain/providers";
import {
  buildLoginCookies,
  SIGNED_IN_URLS,
} from "@test/providers/loginCookies";
import { startProviderServer } from "@test/providers/providerServer";
import { launchApp } from "@test/support/launchApp";
import {
  createLoginStubServices,
  getLoginViewProps,
} from "@test/support/loginViewStub";
import { getCard } from "@test/support/screenQueries";
import { runSystemEvent } from "@test/support/systemEvents";
import { pressButton, startLogin } from "@test/support/userActions";

let server;

beforeEach(async () => {
  server = await startProviderServer();
});

afterEach(() => server.close());

// Loopback requests take real time, which advancing the fake timers does not cover.
const waitForSyncAttempt = (store) =>
  new Promise((resolve) => {
    store.subscribe(() => {
      if (store.getState().accounts[0]?.lastAttemptAt) {
        resolve();
      }
    });
  });

test.each(PROVIDERS)(
  "the real %s source captures a login, syncs and fills the Overview card",
  async (provider) => {
    const services = createLoginStubServices();
    services.usageSources = server.createUsageSources(services.clock);
    const { store } = await launchApp({}, services);
    await startLogin(PROVIDER_NAMES[provider], "Work");

    await runSystemEvent(() => {
      getLoginViewProps(services).onCookiesRead({
        url: SIGNED_IN_URLS[provider],
        cookies: buildLoginCookies(provider),
        userAgent: "TestWebView/1.0",
      });
      return waitForSyncAttempt(store);
    });
    await pressButton("Back");

    const card = within(getCard(`${PROVIDER_NAMES[provider]} Work`));
    expect(card.getByText("75%")).toBeOnTheScreen();
    expect(card.getByText("4h 19m")).toBeOnTheScreen();
    expect(card.getByText("50%")).toBeOnTheScreen();
    expect(card.getByText("3d 23h")).toBeOnTheScreen();
  },
);

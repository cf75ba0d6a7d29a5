import { screen } from "@testing-library/react-native";
import { createUsageSources } from "@api/usageSources";
import { buildLoginCookies } from "@test/providers/loginCookies";
import { launchApp, pressSystemBack } from "@test/support/launchApp";
import {
  createLoginStubServices,
  getLoginViewProps,
} from "@test/support/loginViewStub";
import { queryButton, queryHeading } from "@test/support/screenQueries";
import {
  runSystemEvent,
  setOnline,
  showKeyboard,
} from "@test/support/systemEvents";
import { enterText, pressButton, startLogin } from "@test/support/userActions";

const EMAILED_LINK = "https://claude.ai/magic-link#token:address";

const openLoginPage = async (providerName = "Claude") => {
  const app = await launchApp({}, createLoginStubServices());
  await startLogin(providerName, "Work");
  return app;
};

const sendPageEvent = ({ services }, propName, payload) =>
  runSystemEvent(() => getLoginViewProps(services)[propName](payload));

const getPageUrl = ({ services }) => getLoginViewProps(services).url;

const pasteLink = async (text) => {
  await pressButton("Paste link");
  await enterText("Sign-in link", text);
  await pressButton("Open link");
};

describe("the page", () => {
  test("has a loading indicator until it has loaded", async () => {
    const app = await openLoginPage();
    expect(screen.getByText("Loading…")).toBeOnTheScreen();

    await sendPageEvent(app, "onLoadingChange", false);

    expect(screen.queryByText("Loading…")).not.toBeOnTheScreen();
  });

  test.each([
    ["https://claude.ai/login", "claude.ai"],
    ["https://example.com/x@claude.ai", "example.com"],
    ["https://claude.ai@example.com/login", "example.com"],
  ])("at %s shows the host %s", async (url, expectedHost) => {
    const app = await openLoginPage();

    await sendPageEvent(app, "onUrlChange", url);

    expect(screen.getByText(expectedHost)).toBeOnTheScreen();
  });

  test("can be reloaded after a load failure", async () => {
    await launchApp();
    await startLogin("Claude", "Work");
    await pressButton("Page load failure");
    expect(queryHeading("Couldn't load the page")).toBeOnTheScreen();

    await pressButton("Reload page");

    expect(queryHeading("Test login")).toBeOnTheScreen();
  });

  test("is covered by a message only while offline", async () => {
    const app = await launchApp();
    await startLogin("Claude", "Work");

    await setOnline(app, false);
    expect(queryHeading("You're offline")).toBeOnTheScreen();

    await setOnline(app, true);
    expect(queryHeading("Test login")).toBeOnTheScreen();
  });

  test("takes the hint's space while the keyboard is open", async () => {
    await openLoginPage();
    expect(screen.getByText(/Continue with your email/)).toBeOnTheScreen();

    await showKeyboard(516);

    expect(
      screen.queryByText(/Continue with your email/),
    ).not.toBeOnTheScreen();
  });

  test("starts no capture before the user has signed in", async () => {
    const app = await openLoginPage();
    const captureCredential = jest.spyOn(
      app.services.usageSources.claude,
      "captureCredential",
    );

    await sendPageEvent(app, "onCookiesRead", {
      url: getPageUrl(app),
      cookies: [],
    });

    expect(captureCredential).not.toHaveBeenCalled();
  });

  test("redirects to Gemini when Google ends the login on its account page", async () => {
    const app = await openLoginPage("Gemini");
    app.services.usageSources.gemini.detectLogin = createUsageSources({
      clock: app.services.clock,
    }).gemini.detectLogin;

    await sendPageEvent(app, "onCookiesRead", {
      url: "https://myaccount.google.com/",
      cookies: buildLoginCookies("gemini"),
    });

    expect(getPageUrl(app)).toBe("https://gemini.google.com/usage");
  });
});

describe("a pasted link", () => {
  test("loads in the page and closes the sheet", async () => {
    const app = await openLoginPage();

    await pasteLink(EMAILED_LINK);

    expect(getPageUrl(app)).toBe(EMAILED_LINK);
    expect(queryHeading("Sign in to Claude")).toBeOnTheScreen();
  });

  test("is refused for https://example.com/x@claude.ai", async () => {
    const app = await openLoginPage();

    await pasteLink("https://example.com/x@claude.ai");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /isn't Claude's sign-in link/,
    );
    expect(getPageUrl(app)).toBe(app.services.usageSources.claude.loginUrl);
  });

  test("loads again when it is pasted twice", async () => {
    const app = await openLoginPage();
    await pasteLink(EMAILED_LINK);

    await pasteLink(EMAILED_LINK);

    expect(getLoginViewProps(app.services).reloadCount).toBe(1);
  });

  test("replaces the message of an earlier load failure", async () => {
    const app = await openLoginPage();
    await sendPageEvent(app, "onLoadError");

    await pasteLink(EMAILED_LINK);
    await sendPageEvent(app, "onLoadingChange", true);
    await sendPageEvent(app, "onLoadingChange", false);

    expect(queryHeading("Couldn't load the page")).not.toBeOnTheScreen();
  });

  test.each(["ChatGPT", "Gemini"])(
    "is not offered for %s",
    async (providerName) => {
      await openLoginPage(providerName);

      expect(queryHeading(`Sign in to ${providerName}`)).toBeOnTheScreen();
      expect(queryButton("Paste link")).not.toBeOnTheScreen();
    },
  );
});

describe("the help sheet", () => {
  test.each([
    ["Claude", /Use your email/],
    ["ChatGPT", /emailed code, or first add a password/],
    ["Gemini", /Try another way/],
  ])("has advice for %s", async (providerName, expectedText) => {
    await openLoginPage(providerName);

    await pressButton("Help");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("closes on system back, before the login does", async () => {
    await openLoginPage();
    await pressButton("Help");

    await pressSystemBack();
    expect(queryHeading("Sign in to Claude")).toBeOnTheScreen();

    await pressSystemBack();
    expect(queryHeading("Add account")).toBeOnTheScreen();
  });
});

import CookieManager from "@preeternal/react-native-cookie-manager";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, View } from "react-native";
import { createDeferred } from "@test/support/asyncControl";
import { leewayModule } from "../nativeModule";
import LoginView from "./LoginView";

const mockWebViewCommands = { goBack: jest.fn(), reload: jest.fn() };

jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View: HostView } = require("react-native");
  const WebView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => mockWebViewCommands);
    return <HostView testID="web-view" {...props} />;
  };
  return { WebView };
});
jest.mock("@preeternal/react-native-cookie-manager", () => ({
  getAsArray: jest.fn(),
}));
jest.mock("../nativeModule", () => ({
  leewayModule: {
    clearWebData: jest.fn(),
    getWebViewUserAgent: async () => "DefaultAgent/1.0",
  },
}));

const COOKIES = [{ name: "session", value: "secret" }];

const props = {
  url: "https://provider.test/login",
  cookieUrl: "https://provider.test",
  onUrlChange: jest.fn(),
  onLoadingChange: jest.fn(),
  onLoadError: jest.fn(),
  onCookiesRead: jest.fn(),
};

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const flushPromises = () => advanceTime(0);
const queryWebView = () => screen.queryByTestId("web-view");

const renderLogin = async () => {
  render(<LoginView {...props} />, { wrapper: View });
  await flushPromises();
};

/** Keeps the next native clearWebData call pending until the returned function is called. */
const deferClearWebData = () => {
  const { promise, resolve } = createDeferred();
  leewayModule.clearWebData.mockReturnValueOnce(promise);
  return () => act(async () => resolve());
};

const navigateTo = (url, canGoBack = false) =>
  fireEvent(queryWebView(), "navigationStateChange", { url, canGoBack });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(BackHandler, "addEventListener");
  CookieManager.getAsArray.mockResolvedValue(COOKIES);
});

describe("web data", () => {
  test("the page loads only after web data is cleared", async () => {
    const finishClearing = deferClearWebData();
    await renderLogin();
    expect(queryWebView()).toBeNull();

    await finishClearing();

    expect(queryWebView()).toHaveProp("source", { uri: props.url });
  });

  test("a failure to clear is a load error, and no page loads", async () => {
    leewayModule.clearWebData.mockRejectedValueOnce(new Error("No web view"));

    await renderLogin();

    expect(props.onLoadError).toHaveBeenCalledTimes(1);
    expect(queryWebView()).toBeNull();
  });

  test("is cleared again on unmount", async () => {
    await renderLogin();

    screen.unmount();
    await flushPromises();

    expect(leewayModule.clearWebData).toHaveBeenCalledTimes(2);
  });

  test("is kept when reloadCount mounts a new web view", async () => {
    await renderLogin();
    const previousWebView = queryWebView();

    screen.rerender(<LoginView {...props} reloadCount={1} />);

    expect(queryWebView()).not.toBe(previousWebView);
    expect(leewayModule.clearWebData).toHaveBeenCalledTimes(1);
  });

  test("is kept when the url prop changes", async () => {
    await renderLogin();

    screen.rerender(<LoginView {...props} url="https://provider.test/link" />);
    await flushPromises();

    expect(queryWebView()).toHaveProp("source", {
      uri: "https://provider.test/link",
    });
    expect(leewayModule.clearWebData).toHaveBeenCalledTimes(1);
  });

  test("a restarted login waits until the previous view has finished clearing", async () => {
    await renderLogin();
    const finishPreviousClearing = deferClearWebData();
    screen.rerender(<LoginView key="restarted" {...props} />);
    await flushPromises();
    expect(queryWebView()).toBeNull();

    await finishPreviousClearing();

    expect(queryWebView()).not.toBeNull();
  });
});

describe("two mounted logins", () => {
  const onOlderLoadError = jest.fn();
  const olderLogin = (
    <LoginView key="older" {...props} onLoadError={onOlderLoadError} />
  );
  const newerLogin = <LoginView key="newer" {...props} />;

  beforeEach(async () => {
    render([olderLogin], { wrapper: View });
    await flushPromises();
    screen.rerender([olderLogin, newerLogin]);
    await flushPromises();
  });

  test("the older one is aborted", () => {
    expect(onOlderLoadError).toHaveBeenCalledTimes(1);
    expect(screen.getAllByTestId("web-view")).toHaveLength(1);
  });

  test("unmounting the older one keeps the newer one's web data", async () => {
    leewayModule.clearWebData.mockClear();

    screen.rerender([newerLogin]);
    await flushPromises();

    expect(leewayModule.clearWebData).not.toHaveBeenCalled();
  });
});

describe("cookies", () => {
  beforeEach(renderLogin);

  test("are read from WebKit's store every second", async () => {
    await advanceTime(2000);

    const expectedCall = [props.cookieUrl, { iosCookieStore: "webKit" }];
    expect(CookieManager.getAsArray.mock.calls).toEqual([
      expectedCall,
      expectedCall,
    ]);
  });

  test("are reported with the current URL and the default User-Agent", async () => {
    navigateTo("https://provider.test/home");

    await advanceTime(1000);

    expect(props.onCookiesRead).toHaveBeenCalledWith({
      url: "https://provider.test/home",
      cookies: COOKIES,
      userAgent: "DefaultAgent/1.0",
    });
  });

  test("are read again after a failed read", async () => {
    CookieManager.getAsArray.mockRejectedValueOnce(new Error("Read failed"));

    await advanceTime(2000);

    expect(props.onCookiesRead).toHaveBeenCalledTimes(1);
  });

  test("are not reported when the read finishes after unmount", async () => {
    jest.advanceTimersByTime(1000);

    screen.unmount();
    await advanceTime(2000);

    expect(props.onCookiesRead).not.toHaveBeenCalled();
  });
});

describe("page", () => {
  beforeEach(renderLogin);

  test.each([
    "userAgent",
    "applicationNameForUserAgent",
    "injectedJavaScript",
    "injectedJavaScriptBeforeContentLoaded",
    "onMessage",
    "incognito",
    "sharedCookiesEnabled",
  ])("%s is not set", (propName) => {
    expect(queryWebView()).not.toHaveProp(propName);
  });

  test("a pop-up opens in the same view on Android", () => {
    expect(queryWebView()).toHaveProp("setSupportMultipleWindows", false);
  });

  test.each([
    ["https://identity.test/authorize", true],
    ["about:srcdoc", true],
    ["http://provider.test", false],
    ["leeway://overview", false],
    ["intent://open#Intent;end", false],
  ])("a request for %s is allowed: %s", (url, expected) => {
    expect(queryWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
      expected,
    );
  });

  test("reports a new URL", () => {
    navigateTo("https://identity.test/authorize");

    expect(props.onUrlChange).toHaveBeenCalledWith(
      "https://identity.test/authorize",
    );
  });

  test("is loading until its progress is complete", () => {
    fireEvent(queryWebView(), "loadProgress", {
      nativeEvent: { progress: 0.1 },
    });
    fireEvent(queryWebView(), "loadProgress", { nativeEvent: { progress: 1 } });

    expect(props.onLoadingChange.mock.calls).toEqual([[true], [false]]);
  });

  test("a load failure is reported instead of the library's error page", () => {
    const event = { preventDefault: jest.fn() };

    fireEvent(queryWebView(), "error", event);

    expect(props.onLoadError).toHaveBeenCalledTimes(1);
    expect(event.preventDefault).toHaveBeenCalled();
  });

  test("reloads after iOS terminates its process", () => {
    fireEvent(queryWebView(), "contentProcessDidTerminate");

    expect(mockWebViewCommands.reload).toHaveBeenCalledTimes(1);
  });

  test("Android's back button returns to the previous page", () => {
    navigateTo("https://identity.test/authorize", true);
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(mockWebViewCommands.goBack).toHaveBeenCalledTimes(1);
  });

  test("Android's back button is left to the navigator on the first page", () => {
    navigateTo(props.url, false);

    expect(BackHandler.addEventListener).not.toHaveBeenCalled();
  });
});

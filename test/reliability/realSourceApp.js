import { createHttpClient } from "@api/httpClient";
import { createUsageSources } from "@api/usageSources";
import { sendNodeRequest } from "@dev/probe/nodeAdapter";
import { addAccount } from "@redux/thunks/accountThunks";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { buildLoginCookies } from "@test/providers/loginCookies";
import { NOW } from "@test/support/builders";
import { NOTIFICATIONS_ON, startStoreApp } from "@test/support/startStoreApp";

/**
 * Starts the app with the real sources and HTTP client, connected to a provider server.
 * A request for any other origin is not sent, and is listed in `blockedUrls`.
 */
export const startRealSourceApp = async ({ baseUrls }) => {
  const blockedUrls = [];
  const sendAllowedRequest = async (config) => {
    if (!Object.values(baseUrls).includes(new URL(config.url).origin)) {
      blockedUrls.push(config.url);
      throw new Error(`Blocked request to ${config.url}`);
    }
    return sendNodeRequest(config);
  };
  const services = createFakeServices({ now: NOW });
  services.usageSources = createUsageSources({
    httpClient: createHttpClient({ adapter: sendAllowedRequest }),
    clock: services.clock,
    baseUrls,
  });
  const app = await startStoreApp(
    { accounts: [], settings: { ...NOTIFICATIONS_ON, lowQuotaNotify: true } },
    services,
  );

  const captureLogin = ({ provider, userId }) =>
    services.usageSources[provider].captureCredential({
      cookies: buildLoginCookies(provider, userId),
      userAgent: "Test browser",
    });

  /** Adds an account that is named after userId. */
  const signIn = async ({ provider, userId }) => {
    const login = await captureLogin({ provider, userId });
    return app.dispatch(addAccount({ provider, name: userId, login }));
  };

  return Object.assign(app, { blockedUrls, captureLogin, signIn });
};

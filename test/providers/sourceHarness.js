import { buildLoginCookies } from "./loginCookies";
import { startProviderServer } from "./providerServer";

const START_TIME = "2027-01-08T12:00:00Z";

/** Gives each test of the enclosing block a new server and the provider's real source. */
export const setUpSourceHarness = (provider) => {
  let server;
  let now;

  beforeEach(async () => {
    server = await startProviderServer();
    now = Date.parse(START_TIME);
  });

  afterEach(() => server.close());

  // A new source per call, as after a cold start: only sessionData carries state.
  const createSource = () =>
    server.createUsageSources({ getTime: () => now })[provider];

  const clearRequests = () => server.requests.splice(0);

  const captureCredential = (options) => {
    clearRequests();
    return createSource().captureCredential({
      cookies: buildLoginCookies(provider),
      ...options,
    });
  };

  const fetchUsage = (credential, options) => {
    clearRequests();
    return createSource().fetchUsage({ provider }, credential, options);
  };

  /** An array is served in order. Other requests get a valid response. */
  const setResponses = (responsesByEndpoint) =>
    server.setHandler(({ endpoint }) => {
      const response = responsesByEndpoint[endpoint];
      return Array.isArray(response) ? response.shift() : response;
    });

  return {
    createSource,
    captureCredential,
    fetchUsage,
    setResponses,
    /** Signs in with valid responses, then syncs with responsesByEndpoint. */
    fetchUsageWith: async (responsesByEndpoint) => {
      setResponses({});
      const credential = await captureCredential();
      setResponses(responsesByEndpoint);
      return fetchUsage(credential);
    },
    setHandler: (handler) => server.setHandler(handler),
    setCurrentTime: (isoTime) => {
      now = Date.parse(isoTime);
    },
    /** Returns the requests of the latest capture or sync. */
    getRequests: () => server.requests,
    getEndpoints: () => server.requests.map(({ endpoint }) => endpoint),
  };
};

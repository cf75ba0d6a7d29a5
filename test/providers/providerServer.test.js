import { createHttpClient } from "@api/httpClient";
import { sendNodeRequest } from "@dev/probe/nodeAdapter";
import { startProviderServer } from "./providerServer";
import { buildRedirectResponse } from "./responses";

const { sendRequest } = createHttpClient({ adapter: sendNodeRequest });

test.each([
  ["claude", "POST", "/api/organizations"],
  ["claude", "GET", "/backend-api/wham/usage"],
  ["chatgpt", "GET", "/backend-api/wham/rate-limit-reset-credits/consume"],
  ["gemini", "POST", "/RotateCookies"],
])("fails when %s receives %s %s", async (provider, method, path) => {
  const server = await startProviderServer();

  await sendRequest({ method, url: server.baseUrls[provider] + path });

  await expect(server.close()).rejects.toThrow(`${method} ${path}`);
});

test("the Node adapter reports a redirect without following it", async () => {
  const server = await startProviderServer({
    handleRequest: () => buildRedirectResponse("/app"),
  });

  const response = await sendRequest({
    url: `${server.baseUrls.gemini}/usage`,
  });
  await server.close();

  expect(response.finalUrl).toBe(`${server.baseUrls.gemini}/app`);
  expect(server.requests).toHaveLength(1);
});

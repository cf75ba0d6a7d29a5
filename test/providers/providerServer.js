import { once } from "node:events";
import http from "node:http";
import { text as readText } from "node:stream/consumers";
import { setTimeout as waitForTimeout } from "node:timers/promises";
import { createHttpClient } from "@api/httpClient";
import { createUsageSources } from "@api/usageSources";
import { parseCookieHeader } from "@dev/probe/cookieHeader";
import { sendNodeRequest } from "@dev/probe/nodeAdapter";
import { PROVIDERS } from "@domain/providers";
import { findEndpoint } from "./documentedReads";
import { parseLoginCookie } from "./loginCookies";
import { buildValidResponse, serializeBody } from "./responses";

const parseRequest = (provider, { method, url, headers }, body) => {
  const cookies = Object.fromEntries(
    parseCookieHeader(headers.cookie ?? "").map(({ name, value }) => [
      name,
      value,
    ]),
  );
  const request = { provider, method, url, headers, cookies, body };
  return {
    ...request,
    ...parseLoginCookie(provider, cookies),
    endpoint: findEndpoint(request),
  };
};

const writeResponse = (serverResponse, response) => {
  const { status, headers, body = "" } = response;
  if (response.isConnectionReset) {
    serverResponse.destroy();
  } else if (status !== 0) {
    serverResponse.writeHead(status, headers);
    serverResponse.write(serializeBody(body));
    if (!response.isBodyHanging) {
      serverResponse.end();
    }
  }
};

/**
 * Serves each provider on its own loopback port.
 *
 * handleRequest(request), which may be async, returns
 * { status, headers, body, isBodyHanging, isConnectionReset }, or undefined for
 * buildValidResponse(request). Status 0 sends no response. latencyMs passes in
 * real time, also under fake timers.
 */
export const startProviderServer = async ({
  handleRequest,
  latencyMs = 0,
} = {}) => {
  let handler = handleRequest;
  const requests = [];
  const undocumentedRequests = [];
  const baseUrls = {};

  const getResponse = async (request) => {
    requests.push(request);
    if (!request.endpoint) {
      undocumentedRequests.push(`${request.method} ${request.url}`);
      return { status: 404 };
    }
    if (latencyMs > 0) {
      await waitForTimeout(latencyMs);
    }
    return (await handler?.(request)) ?? buildValidResponse(request);
  };

  const startHttpServer = async (provider) => {
    const httpServer = http.createServer(async (message, serverResponse) => {
      // Reading rejects when the client aborts first.
      const body = await readText(message).catch(() => null);
      if (body !== null) {
        const request = parseRequest(provider, message, body);
        writeResponse(serverResponse, await getResponse(request));
      }
    });
    await once(httpServer.listen(0, "127.0.0.1"), "listening");
    baseUrls[provider] = `http://127.0.0.1:${httpServer.address().port}`;
    return httpServer;
  };

  const httpServers = await Promise.all(PROVIDERS.map(startHttpServer));

  return {
    baseUrls,
    requests,
    setHandler: (nextHandler) => {
      handler = nextHandler;
    },
    /** Returns the real sources and HTTP client, connected to this server. */
    createUsageSources: (clock) =>
      createUsageSources({
        httpClient: createHttpClient({ adapter: sendNodeRequest }),
        clock,
        baseUrls,
      }),
    /** Rejects if any request was not a documented read. */
    close: async () => {
      await Promise.all(
        httpServers.map((httpServer) => {
          httpServer.close();
          httpServer.closeAllConnections();
          return once(httpServer, "close");
        }),
      );
      if (undocumentedRequests.length > 0) {
        throw new Error(
          `Undocumented requests: ${undocumentedRequests.join(", ")}`,
        );
      }
    },
  };
};

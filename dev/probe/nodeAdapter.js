import { once } from "node:events";
import http from "node:http";
import https from "node:https";

// Node's default of 16 KB is too small for chunked login cookies.
const MAX_HEADER_SIZE = 256 * 1024;

/**
 * An axios adapter that presents responses as React Native's XHR does: joined
 * Set-Cookie values, and a redirect as status 200 with its target as
 * responseURL. It never requests that target, which can be a real host.
 */
export const sendNodeRequest = async (config) => {
  const transport = config.url.startsWith("https:") ? https : http;
  const request = transport.request(config.url, {
    method: config.method,
    headers: config.headers.toJSON(),
    signal: config.signal,
    maxHeaderSize: MAX_HEADER_SIZE,
    agent: false,
  });
  request.end(config.data);
  const [response] = await once(request, "response");
  request.on("error", (error) => response.destroy(error));

  const chunks = [];
  let loaded = 0;
  response.on("data", (chunk) => {
    chunks.push(chunk);
    loaded += chunk.length;
    config.onDownloadProgress({ loaded });
  });
  await once(response, "end");

  const { statusCode, headers } = response;
  const isRedirect = statusCode >= 300 && statusCode < 400 && headers.location;
  return {
    status: isRedirect ? 200 : statusCode,
    headers: {
      ...headers,
      "set-cookie": headers["set-cookie"] && [headers["set-cookie"].join(", ")],
    },
    data: Buffer.concat(chunks).toString(),
    config,
    request: {
      responseURL: isRedirect
        ? new URL(headers.location, config.url).href
        : config.url,
    },
  };
};

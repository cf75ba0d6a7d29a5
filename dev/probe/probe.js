import { text as readText } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { createHttpClient } from "@api/httpClient";
import { createUsageSources } from "@api/usageSources";
import { parseUrl } from "@utils/url";
import { parseCookieHeader } from "./cookieHeader";
import { sendNodeRequest } from "./nodeAdapter";

const USAGE =
  "Usage: npm run --silent probe -- <claude|chatgpt|gemini> [--base-url URL] < cookie-header.txt";
const USAGE_ERROR_EXIT_CODE = 2;

const parseOrigin = (baseUrl) => {
  const url = parseUrl(baseUrl);
  if (!["http:", "https:"].includes(url?.protocol)) {
    throw new Error(
      `Invalid --base-url: expected an HTTP or HTTPS URL, received "${baseUrl}"`,
    );
  }
  return url.origin;
};

const createSourceFromArguments = () => {
  const { positionals, values } = parseArgs({
    options: { "base-url": { type: "string" } },
    allowPositionals: true,
  });
  const [provider] = positionals;
  const baseUrl = values["base-url"];
  const sources = createUsageSources({
    httpClient: createHttpClient({ adapter: sendNodeRequest }),
    clock: { getTime: Date.now },
    baseUrls: baseUrl === undefined ? {} : { [provider]: parseOrigin(baseUrl) },
  });
  // The message omits the arguments, which can be a cookie passed by mistake.
  if (positionals.length !== 1 || !Object.hasOwn(sources, provider)) {
    throw new Error(
      `Invalid provider: expected one of ${Object.keys(sources).join(", ")}`,
    );
  }
  return sources[provider];
};

const readCookies = async () => {
  if (process.stdin.isTTY) {
    console.error("Paste the Cookie header, then press Enter and Ctrl-D.");
  }
  const input = await readText(process.stdin);
  const cookies = parseCookieHeader(input.trim().replace(/^cookie:/i, ""));
  if (cookies.length === 0) {
    throw new Error("Invalid standard input: expected a Cookie header");
  }
  return cookies;
};

const captureDefaultCredential = async (source, cookies) => {
  const login = await source.captureCredential({ cookies });
  const organization = login.organizations?.find(({ isDefault }) => isDefault);
  return organization
    ? source.captureCredential({ cookies, organizationId: organization.id })
    : login;
};

export const runProbe = async () => {
  let source;
  let cookies;
  try {
    source = createSourceFromArguments();
    cookies = await readCookies();
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = USAGE_ERROR_EXIT_CODE;
    return;
  }

  const login = await captureDefaultCredential(source, cookies);
  const { sessionData, ...result } = login.failure
    ? login
    : await source.fetchUsage({ id: "probe" }, login);
  console.log(JSON.stringify(result));
};

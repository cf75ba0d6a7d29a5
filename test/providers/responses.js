import { SECRET_MARKER } from "./loginCookies";

export const DEFAULT_USAGE = {
  five: { left: 75, resetsAt: "2027-01-08T14:00:00.000Z" },
  week: { left: 50, resetsAt: "2027-01-12T09:00:00.000Z" },
};

const convertToUnixSeconds = (isoTime) => isoTime && Date.parse(isoTime) / 1000;

/** A string body is raw text; any other body is JSON. */
export const serializeBody = (body) =>
  typeof body === "string" ? body : JSON.stringify(body);

export const buildJsonResponse = (body, status = 200) => ({
  status,
  headers: { "content-type": "application/json" },
  body,
});

export const buildHtmlResponse = (content, status = 200) => ({
  status,
  headers: { "content-type": "text/html" },
  body: `<!doctype html><html>${content}</html>`,
});

export const addHeaders = (response, headers) => ({
  ...response,
  headers: { ...response.headers, ...headers },
});

export const buildRedirectResponse = (location) =>
  addHeaders(buildHtmlResponse("", 302), { location });

export const buildChallengeResponse = (provider) =>
  provider === "gemini"
    ? buildRedirectResponse("https://www.google.com/sorry/index")
    : addHeaders(buildHtmlResponse("<title>Just a moment...</title>", 403), {
        "cf-mitigated": "challenge",
      });

export const buildAccessToken = ({
  userId = "user-1",
  workspaceId = `workspace-${userId}`,
  expiresAt = "2099-01-01T00:00:00Z",
} = {}) => {
  const claims = {
    exp: convertToUnixSeconds(expiresAt),
    "https://api.openai.com/auth": {
      chatgpt_user_id: userId,
      chatgpt_account_id: workspaceId,
    },
  };
  const encodePart = (part) =>
    Buffer.from(JSON.stringify(part)).toString("base64url");
  return `${encodePart({ alg: "none" })}.${encodePart(claims)}.${SECRET_MARKER}`;
};

export const buildGeminiRpcResponse = (payload, error = null) => {
  const row = ["wrb.fr", "jSf9Qc", JSON.stringify(payload), null, null, error];
  const line = JSON.stringify([row, ["di", 90]]);
  return buildJsonResponse(`)]}'\n\n${line.length}\n${line}\n`);
};

export const buildGeminiPageResponse = (globalData, content = "") =>
  buildHtmlResponse(
    `<script>window.WIZ_global_data = ${JSON.stringify(globalData)};</script>${content}`,
  );

const buildClaudeWindow = ({ left, resetsAt }) =>
  left === null ? null : { utilization: 100 - left, resets_at: resetsAt };

const buildChatgptWindow = ({ left, resetsAt }, durationSeconds) =>
  left === null
    ? null
    : {
        used_percent: 100 - left,
        limit_window_seconds: durationSeconds,
        reset_at: convertToUnixSeconds(resetsAt),
      };

const buildGeminiBuckets = ({ left, resetsAt }, type) =>
  left === null
    ? []
    : [[1000, (100 - left) / 100, type, [[convertToUnixSeconds(resetsAt), 0]]]];

/** Returns the usage response for which fetchUsage resolves to { five, week }. */
export const buildUsageResponse = (
  provider,
  { five, week } = DEFAULT_USAGE,
) => {
  if (provider === "claude") {
    return buildJsonResponse({
      five_hour: buildClaudeWindow(five),
      seven_day: buildClaudeWindow(week),
    });
  }
  if (provider === "chatgpt") {
    return buildJsonResponse({
      plan_type: "plus",
      rate_limit: {
        primary_window: buildChatgptWindow(five, 18000),
        secondary_window: buildChatgptWindow(week, 604800),
      },
    });
  }
  return buildGeminiRpcResponse([
    2,
    [...buildGeminiBuckets(five, 1), ...buildGeminiBuckets(week, 2)],
  ]);
};

/** Returns a signed-in user's response to any documented read. */
export const buildValidResponse = ({ provider, endpoint, userId }) => {
  switch (endpoint) {
    case "organizations":
      return buildJsonResponse([
        {
          uuid: `organization-${userId}`,
          name: "Personal",
          capabilities: ["chat", "claude_pro"],
        },
      ]);
    case "account":
      return buildJsonResponse({ uuid: userId });
    case "token":
      return buildJsonResponse({ accessToken: buildAccessToken({ userId }) });
    case "homePage":
      return buildHtmlResponse(
        '<script id="client-bootstrap">{"authStatus":"logged_in"}</script>',
      );
    case "usagePage":
    case "appPage":
      return buildGeminiPageResponse({
        FdrFJe: "-1",
        S06Grb: userId,
        SNlM0e: `${SECRET_MARKER}:${userId}`,
        cfb2h: "test-build",
      });
    default:
      return buildUsageResponse(provider);
  }
};

/** Returns a 200 response as the session client passes it to a parser. */
export const buildClientResponse = (body) => ({
  status: 200,
  headers: {},
  body: serializeBody(body),
  finalUrl: "http://127.0.0.1/",
  receivedAt: Date.parse("2027-01-08T12:00:00Z"),
});

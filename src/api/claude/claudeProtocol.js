import { CLAUDE } from "@api/endpoints";
import { ProviderError } from "@api/failures";
import { serializeTime } from "@api/usageResult";
import { parseLoginLink, parseOrganizations, parseUserId } from "./claudeLogin";
import { parseClaudeUsage } from "./claudeUsage";

const LOGIN_COOKIE_NAMES = ["sessionKey", "sessionKeyV2", "sessionKeyV3"];

const isLoginCookie = ({ name }) => LOGIN_COOKIE_NAMES.includes(name);

// The login page is a single-page app, so its URL says nothing about completion.
const detectLogin = (url, cookies) => ({
  state: cookies.some(isLoginCookie) ? "ready" : "pending",
});

const getLoginExpiry = ({ cookies }) => {
  const loginCookie = cookies.find(
    (cookie) => isLoginCookie(cookie) && cookie.expiresAt !== null,
  );
  return loginCookie ? serializeTime(loginCookie.expiresAt) : null;
};

const sendApiRequest = async (client, path) => {
  const response = await client.sendRequest(path);
  client.replaceLoginCookies(response);
  return response;
};

const captureLogin = async ({ client, session }, { organizationId }) => {
  const lastActiveId = session.cookies.find(
    ({ name }) => name === "lastActiveOrg",
  )?.value;
  const organizations = parseOrganizations(
    await sendApiRequest(client, CLAUDE.organizationsPath),
    lastActiveId,
  );
  if (organizations.length === 0) {
    throw new ProviderError("no_limits");
  }
  const organization =
    organizations.length === 1
      ? organizations[0]
      : organizations.find(({ id }) => id === organizationId);
  if (!organization) {
    return { organizations };
  }
  session.organizationId = organization.id;
  session.planName = organization.planName;

  // The identity only detects duplicates, so its absence does not block a login.
  const userId = await sendApiRequest(client, CLAUDE.accountPath)
    .then(parseUserId)
    .catch(() => null);
  return { identity: userId && `${userId}:${organization.id}` };
};

const fetchUsage = async ({ client, session }) =>
  parseClaudeUsage(
    await sendApiRequest(client, CLAUDE.getUsagePath(session.organizationId)),
    session.planName,
  );

export const claudeProtocol = {
  origin: CLAUDE.origin,
  loginUrl: CLAUDE.loginUrl,
  isLoginCookie,
  detectLogin,
  parseLoginLink,
  getLoginExpiry,
  captureLogin,
  fetchUsage,
};

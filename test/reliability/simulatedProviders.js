import { buildLimit } from "@dev/standIns/usageScripts";
import { PROVIDERS } from "@domain/providers";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { buildRotationCookie } from "@test/providers/loginCookies";
import {
  addHeaders,
  buildAccessToken,
  buildChallengeResponse,
  buildJsonResponse,
  buildUsageResponse,
  buildValidResponse,
} from "@test/providers/responses";

/** Nine users, each recognizable by its weekly value. */
export const USERS = PROVIDERS.flatMap((provider) =>
  [1, 2, 3].map((number) => ({
    provider,
    userId: `${provider}-user-${number}`,
  })),
).map((user, index) => ({ ...user, weekLeft: 10 * (index + 1) }));

const RESPONSE_BUILDERS_BY_FAULT = {
  timeout: () => ({ status: 0 }),
  endlessBody: () => ({ ...buildJsonResponse("{"), isBodyHanging: true }),
  rateLimit: () =>
    addHeaders(buildJsonResponse({}, 429), { "retry-after": "1800" }),
  challenge: buildChallengeResponse,
  serverError: () => buildJsonResponse({}, 503),
  connectionReset: () => ({ isConnectionReset: true }),
};

export const SERVER_FAULTS = Object.keys(RESPONSE_BUILDERS_BY_FAULT);

/** The 5-hour value falls from 100 to 0 in each window. */
const buildUsage = ({ weekLeft }, now) => {
  const windowMs = 5 * HOUR_MS;
  const remainingMs = windowMs - (now % windowMs);
  return {
    five: buildLimit(
      Math.round((100 * remainingMs) / windowMs),
      now + remainingMs,
    ),
    week: buildLimit(weekLeft, now - (now % (7 * DAY_MS)) + 7 * DAY_MS),
  };
};

/**
 * Creates a request handler for providers that rotate the login cookie whenever they can
 * and refuse every earlier version, so that one lost rotation expires the login.
 */
export const createSimulatedProviders = (clock, recordEvent) => {
  const cookieVersions = new Map(USERS.map(({ userId }) => [userId, 0]));
  const stalledUserIds = new Set();
  let faultsByUserId = {};

  const rotateCookie = (response, { provider, userId }) => {
    recordEvent(`${provider} rotation`);
    const version = cookieVersions.get(userId) + 1;
    cookieVersions.set(userId, version);
    return addHeaders(response, {
      "set-cookie": buildRotationCookie(provider, userId, version),
    });
  };

  const buildResponse = (request) => {
    const { provider, endpoint, userId } = request;
    const fault = faultsByUserId[userId];
    const now = clock.getTime();
    if (endpoint === "token") {
      const expiresAt = new Date(now + DAY_MS).toISOString();
      return buildJsonResponse({
        accessToken: buildAccessToken({ userId, expiresAt }),
      });
    }
    if (fault) {
      recordEvent(`${provider} ${fault}`);
      return RESPONSE_BUILDERS_BY_FAULT[fault](provider);
    }
    const user = USERS.find((candidate) => candidate.userId === userId);
    return endpoint === "usage"
      ? buildUsageResponse(provider, buildUsage(user, now))
      : buildValidResponse(request);
  };

  const handleRequest = (request) => {
    const { provider, endpoint, userId, cookieVersion } = request;
    if (cookieVersion !== cookieVersions.get(userId)) {
      return buildJsonResponse({}, 401);
    }
    const response = buildResponse(request);
    if (response.status === 0 || response.isBodyHanging) {
      stalledUserIds.add(userId);
    }
    // ChatGPT rotates with the token, so also just before a usage request that fails.
    const canRotate =
      provider === "chatgpt" ? endpoint === "token" : !faultsByUserId[userId];
    return canRotate ? rotateCookie(response, request) : response;
  };

  return {
    handleRequest,
    /** Whether the user has a request that will never complete. */
    isStalled: (userId) => stalledUserIds.has(userId),
    setFaults: (nextFaultsByUserId) => {
      faultsByUserId = nextFaultsByUserId;
      stalledUserIds.clear();
    },
  };
};

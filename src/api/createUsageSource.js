import * as v from "valibot";
import { importCookies } from "./cookies";
import { buildFailure } from "./failures";
import { createJsonSchema, parseOrNull } from "./schemas";
import { createSessionClient } from "./sessionClient";

const SessionDataSchema = createJsonSchema(
  v.looseObject({ cookies: v.array(v.looseObject({ name: v.string() })) }),
);

/**
 * Builds a UsageSource from a provider's protocol (see docs/providers.md).
 * The protocol may throw and may modify session, which is private to the call.
 */
export const createUsageSource = (protocol, dependencies) => {
  const createContext = (session, signal) => ({
    session,
    clock: dependencies.clock,
    client: createSessionClient(protocol, { ...dependencies, session, signal }),
  });

  const getLoginExpiry = (session) =>
    protocol.getLoginExpiry?.(session) ?? null;

  const detectLogin = ({ url, cookies }) =>
    protocol.detectLogin(url, importCookies(cookies, protocol.origin));

  const captureCredential = async ({ cookies, userAgent, ...options }) => {
    const session = {
      cookies: importCookies(cookies, protocol.origin),
      userAgent,
    };
    const result = await protocol
      .captureLogin(createContext(session), options)
      .catch(buildFailure);
    if (result.failure || result.organizations) {
      return result;
    }
    return {
      sessionData: JSON.stringify(session),
      identity: result.identity,
      loginExpiresAt: getLoginExpiry(session),
    };
  };

  const fetchUsage = async (account, credential, { signal } = {}) => {
    const session = parseOrNull(SessionDataSchema, credential?.sessionData);
    if (!session) {
      return buildFailure({ errorCode: "signed_out" });
    }
    const result = await protocol
      .fetchUsage(createContext(session, signal))
      .catch(buildFailure);

    const sessionData = JSON.stringify(session);
    const loginExpiresAt = getLoginExpiry(session);
    return {
      ...result,
      ...(sessionData !== credential.sessionData && { sessionData }),
      ...(loginExpiresAt && { loginExpiresAt }),
    };
  };

  return {
    loginUrl: protocol.loginUrl,
    cookieUrl: `${protocol.origin}/`,
    parseLoginLink: protocol.parseLoginLink,
    detectLogin,
    captureCredential,
    fetchUsage,
  };
};

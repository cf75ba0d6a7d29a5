import { jwtDecode } from "jwt-decode";
import * as v from "valibot";
import { CHATGPT } from "@api/endpoints";
import { ProviderError } from "@api/failures";
import { findScriptTexts } from "@api/html";
import {
  assertApiResponse,
  assertServiceAvailable,
  assertSuccessStatus,
} from "@api/responseChecks";
import {
  NumberSchema,
  TextSchema,
  fallBackToNull,
  parseJson,
  parseOrNull,
} from "@api/schemas";
import { SECOND_MS } from "@domain/time";

const AUTH_CLAIM = "https://api.openai.com/auth";
const MAX_HEADER_VALUE_LENGTH = 32 * 1024;

const HeaderValueSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_HEADER_VALUE_LENGTH),
  v.regex(/^[!-~]+$/),
);

const WebSessionSchema = v.object({
  accessToken: HeaderValueSchema,
  user: fallBackToNull(
    v.object({ email: v.pipe(TextSchema, v.toLowerCase()) }),
  ),
  account: fallBackToNull(v.object({ id: HeaderValueSchema })),
});

const SignedOutSchema = v.pipe(
  // valibot's object schemas accept arrays.
  v.custom((body) => !Array.isArray(body)),
  v.union([
    v.strictObject({ WARNING_BANNER: v.optional(v.unknown()) }),
    v.object({ error: v.literal("RefreshAccessTokenError") }),
  ]),
);

const BootstrapSchema = v.object({
  authStatus: fallBackToNull(v.string()),
  session: fallBackToNull(WebSessionSchema),
});

const ClaimsSchema = v.object({
  exp: fallBackToNull(NumberSchema),
  [AUTH_CLAIM]: fallBackToNull(
    v.object({
      chatgpt_account_id: fallBackToNull(HeaderValueSchema),
      chatgpt_user_id: fallBackToNull(TextSchema),
    }),
  ),
});

const decodeClaims = (accessToken) => {
  try {
    return v.parse(ClaimsSchema, jwtDecode(accessToken));
  } catch {
    // A token that is not a JWT is still usable until the server refuses it.
    return {};
  }
};

const buildToken = ({ accessToken, user, account }) => {
  const { exp, [AUTH_CLAIM]: auth } = decodeClaims(accessToken);
  return {
    value: accessToken,
    expiresAt: exp ? exp * SECOND_MS : null,
    userId: auth?.chatgpt_user_id ?? user?.email ?? null,
    workspaceId: auth?.chatgpt_account_id ?? account?.id ?? null,
  };
};

export const parseTokenResponse = (response) => {
  assertApiResponse(response);
  if (response.status === 401) {
    throw new ProviderError("signed_out");
  }
  assertSuccessStatus(response);

  const body = parseJson(v.unknown(), response.body);
  const webSession = parseOrNull(WebSessionSchema, body);
  if (webSession) {
    return buildToken(webSession);
  }
  throw new ProviderError(
    v.is(SignedOutSchema, body) ? "signed_out" : "unexpected_response",
  );
};

/** Returns the token that the home page embeds, or null if it has none. */
export const parseHomePageToken = (response) => {
  assertServiceAvailable(response);
  if (response.finalUrl.startsWith(CHATGPT.loginUrl)) {
    throw new ProviderError("signed_out");
  }
  if (response.isRedirected || response.status === 403) {
    throw new ProviderError("challenge");
  }

  const [script] = findScriptTexts(response.body, "client-bootstrap");
  if (script === undefined) {
    return null;
  }
  const { authStatus, session } = parseJson(BootstrapSchema, script);
  if (authStatus === "logged_out") {
    throw new ProviderError("signed_out");
  }
  return session && buildToken(session);
};

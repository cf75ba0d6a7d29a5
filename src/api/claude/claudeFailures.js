import * as v from "valibot";
import { ProviderError } from "@api/failures";
import { assertApiResponse, assertSuccessStatus } from "@api/responseChecks";
import { createJsonSchema, fallBackToNull, parseOrNull } from "@api/schemas";

const ErrorBodySchema = createJsonSchema(
  v.object({
    error: v.object({
      message: fallBackToNull(v.string()),
      details: fallBackToNull(v.object({ error_code: v.string() })),
    }),
  }),
);

const classifyForbiddenBody = (body) => {
  const error = parseOrNull(ErrorBodySchema, body)?.error;
  const code = error?.details?.error_code;
  if (code === "account_session_invalid") {
    return "signed_out";
  }
  if (code === "region_unavailable") {
    return "region_unavailable";
  }
  return error?.message?.includes("authorization for organization")
    ? "organization_denied"
    : "unexpected_response";
};

export const assertClaudeSuccess = (response) => {
  assertApiResponse(response);
  if (response.status === 401) {
    throw new ProviderError("signed_out");
  }
  if (response.status === 403) {
    throw new ProviderError(classifyForbiddenBody(response.body));
  }
  assertSuccessStatus(response);
};

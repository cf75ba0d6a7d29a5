import * as v from "valibot";
import { ProviderError } from "@api/failures";
import { assertApiResponse, assertSuccessStatus } from "@api/responseChecks";
import { createJsonSchema, fallBackToNull, parseOrNull } from "@api/schemas";

const ErrorSchema = fallBackToNull(v.object({ code: v.string() }));
const ErrorBodySchema = createJsonSchema(
  v.object({ error: ErrorSchema, detail: ErrorSchema }),
);

const hasErrorCode = ({ body }, code) => {
  const errorBody = parseOrNull(ErrorBodySchema, body);
  return errorBody?.error?.code === code || errorBody?.detail?.code === code;
};

export const assertUsageSuccess = (response) => {
  assertApiResponse(response);
  const { status } = response;
  if (
    status === 401 ||
    (status === 403 && hasErrorCode(response, "invalid_workspace_selected"))
  ) {
    throw new ProviderError("signed_out");
  }
  if (status === 402 && hasErrorCode(response, "deactivated_workspace")) {
    throw new ProviderError("no_limits");
  }
  assertSuccessStatus(response);
};

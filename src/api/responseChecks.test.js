import { buildClientResponse } from "@test/providers/responses";
import { assertApiResponse } from "./responseChecks";

test("refuses a 401 that follows a redirect, which may have dropped the cookies", () => {
  const response = {
    ...buildClientResponse({}),
    status: 401,
    isRedirected: true,
  };

  expect(() => assertApiResponse(response)).toThrow("unexpected_response");
});

test("reads the cf-mitigated header as a challenge, also with a JSON body", () => {
  const response = {
    ...buildClientResponse({}),
    status: 401,
    headers: { "cf-mitigated": "challenge" },
  };

  expect(() => assertApiResponse(response)).toThrow("challenge");
});

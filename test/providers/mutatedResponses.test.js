import fc from "fast-check";
import * as v from "valibot";
import { createUsageSources } from "@api/usageSources";
import { PROVIDERS } from "@domain/providers";
import { mutateJson, mutateText } from "@test/support/mutations";
import { getPropertyParameters } from "@test/support/propertyParameters";
import chatgptCases from "./chatgpt.cases.json";
import claudeCases from "./claude.cases.json";
import { findEndpoint } from "./documentedReads";
import geminiCases from "./gemini.cases.json";
import { buildLoginCookies, buildRotationCookie } from "./loginCookies";
import {
  DEFAULT_USAGE,
  buildGeminiRpcResponse,
  buildValidResponse,
  serializeBody,
} from "./responses";

const CASES = {
  claude: claudeCases,
  chatgpt: chatgptCases,
  gemini: geminiCases,
};
const GEMINI_PAYLOAD = [
  2,
  [
    [1440, 0.4, 1, [[1799416800, 0]]],
    [36288, 0.25, 2, [[1799755200, 0]]],
  ],
];

const PercentSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
const AmountSchema = v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0)));
const LabelSchema = v.pipe(v.string(), v.nonEmpty());
const TimeSchema = v.nullable(v.pipe(v.string(), v.isoTimestamp()));
const WindowSchema = v.union([
  v.strictObject({ left: PercentSchema, resetsAt: TimeSchema }),
  v.strictObject({ left: v.null(), resetsAt: v.null() }),
]);

const DETAIL_ENTRIES = {
  sessionData: v.optional(v.string()),
  loginExpiresAt: v.optional(TimeSchema),
  planName: v.optional(LabelSchema),
  extraLimits: v.optional(
    v.array(
      v.strictObject({
        label: LabelSchema,
        scope: v.picklist(["model", "plan"]),
        durationMs: AmountSchema,
        left: PercentSchema,
        resetsAt: TimeSchema,
      }),
    ),
  ),
  credits: v.optional(
    v.strictObject({
      label: LabelSchema,
      balance: AmountSchema,
      currency: v.nullable(v.string()),
    }),
  ),
};

const ResultSchema = v.union([
  v.strictObject({ five: WindowSchema, week: WindowSchema, ...DETAIL_ENTRIES }),
  v.strictObject({
    failure: v.picklist(["auth", "unavailable", "network"]),
    errorCode: v.picklist([
      "rate_limited",
      "challenge",
      "region_unavailable",
      "organization_denied",
      "server_error",
      "unexpected_response",
      "signed_out",
      "no_limits",
    ]),
    retryAfterMs: v.optional(AmountSchema),
    ...DETAIL_ENTRIES,
  }),
]);

const expectValidResult = (result) =>
  expect(v.safeParse(ResultSchema, result).issues).toBeUndefined();

const mutateBody = (body) =>
  typeof body === "string"
    ? mutateText(body)
    : fc.oneof(mutateJson(body), mutateText(JSON.stringify(body)));

describe.each(PROVIDERS)("%s", (provider) => {
  const successCases = CASES[provider].filter(
    ({ expected }) => !expected.failure,
  );

  // An in-memory HTTP client keeps thousands of runs quick.
  const createSource = (getOverrides = () => ({})) => {
    const sendRequest = async ({ method, url, headers, body = "" }) => {
      const { pathname, search } = new URL(url);
      const endpoint = findEndpoint({
        provider,
        method,
        url: pathname + search,
        headers,
        body,
      });
      const response = {
        ...buildValidResponse({ provider, endpoint, userId: "user-1" }),
        ...getOverrides(endpoint, headers),
      };
      return { ...response, body: serializeBody(response.body), finalUrl: url };
    };
    const clock = { getTime: () => Date.parse("2027-01-08T12:00:00Z") };
    return createUsageSources({ httpClient: { sendRequest }, clock })[provider];
  };

  const captureCredential = (source) =>
    source.captureCredential({ cookies: buildLoginCookies(provider) });

  const checkProperty = (arbitrary, predicate) =>
    fc.assert(
      fc.asyncProperty(arbitrary, predicate),
      getPropertyParameters(500),
    );

  test("a mutated usage body gives a valid result and never auth", async () => {
    const credential = await captureCredential(createSource());
    const bodyArbitrary = fc.oneof(
      fc.oneof(
        ...successCases.map(({ response }) => mutateBody(response.body)),
      ),
      ...(provider === "gemini"
        ? [
            mutateJson(GEMINI_PAYLOAD).map(
              (payload) => buildGeminiRpcResponse(payload).body,
            ),
          ]
        : []),
    );

    await checkProperty(bodyArbitrary, async (body) => {
      const source = createSource(
        (endpoint) => endpoint === "usage" && { body },
      );

      const result = await source.fetchUsage({}, credential);

      expectValidResult(result);
      expect(result.failure).not.toBe("auth");
    });
  });

  test("a mutated failure response gives a valid result", async () => {
    const credential = await captureCredential(createSource());
    const responseArbitrary = fc.oneof(
      ...CASES[provider]
        .filter(({ expected }) => expected.failure)
        .map(({ response }) =>
          mutateText(serializeBody(response.body)).map((body) => ({
            ...response,
            body,
          })),
        ),
    );

    await checkProperty(responseArbitrary, async (response) => {
      const source = createSource(
        (endpoint) => endpoint === "usage" && response,
      );

      expectValidResult(await source.fetchUsage({}, credential));
    });
  });

  test("a mutated login response gives a typed failure or a usable credential", async () => {
    const bodyArbitrary = fc.oneof(
      ...successCases
        .filter(({ bootstrap }) => bootstrap)
        .map(({ bootstrap, response }) =>
          fc.tuple(mutateBody(bootstrap.body), fc.constant(response)),
        ),
    );

    await checkProperty(bodyArbitrary, async ([body, usageResponse]) => {
      const source = createSource((endpoint) =>
        endpoint === "usage" ? usageResponse : { body },
      );

      const login = await captureCredential(source);
      fc.pre(!login.organizations);

      expectValidResult(
        login.failure ? login : await source.fetchUsage({}, login),
      );
    });
  });

  test("a mutated Set-Cookie header never breaks this sync or the next Cookie header", async () => {
    const setCookie = `routing=1; Max-Age=60, ${buildRotationCookie(provider, "user-1", 1)}; Expires=Fri, 05 Feb 2027 12:00:00 GMT`;

    await checkProperty(
      mutateText(setCookie).chain(mutateText),
      async (header) => {
        let cookieHeader;
        const source = createSource((endpoint, requestHeaders) => {
          cookieHeader = requestHeaders.Cookie;
          return { headers: { "set-cookie": [header] } };
        });

        const result = await source.fetchUsage(
          {},
          await captureCredential(source),
        );

        expectValidResult(result);
        expect(result).toMatchObject(DEFAULT_USAGE);
        expect(cookieHeader).toMatch(/^[ -~]+$/);
      },
    );
  });
});

import { execFile } from "node:child_process";
import { formatCookieHeader } from "@api/cookies";
import { PROVIDERS } from "@domain/providers";
import {
  SECRET_MARKER,
  buildLoginCookies,
  buildRotationCookie,
} from "@test/providers/loginCookies";
import { startProviderServer } from "@test/providers/providerServer";
import {
  DEFAULT_USAGE,
  addHeaders,
  buildJsonResponse,
  buildValidResponse,
} from "@test/providers/responses";

let server;

beforeEach(async () => {
  server = await startProviderServer();
});

afterEach(() => server.close());

const runCommand = (commandArguments, input) =>
  new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [require.resolve("./index"), ...commandArguments],
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });

const runProbe = (
  provider,
  input = formatCookieHeader(buildLoginCookies(provider)),
) => runCommand([provider, "--base-url", server.baseUrls[provider]], input);

test.each(PROVIDERS)(
  "prints the %s result as one JSON line",
  async (provider) => {
    const { exitCode, stdout } = await runProbe(provider);

    expect(exitCode).toBe(0);
    expect(stdout).toMatch(/^.+\n$/);
    expect(JSON.parse(stdout)).toMatchObject(DEFAULT_USAGE);
  },
);

test("accepts the header's name and a trailing newline", async () => {
  await runProbe("claude", "Cookie: sessionKey=a==; other=b\r\n");

  expect(server.requests[0].headers.cookie).toBe("sessionKey=a==; other=b");
});

test("prints no rotated cookie", async () => {
  server.setHandler((request) =>
    addHeaders(buildValidResponse(request), {
      "set-cookie": buildRotationCookie(
        "claude",
        request.userId,
        request.cookieVersion + 1,
      ),
    }),
  );

  const { stdout, stderr } = await runProbe("claude");

  expect(JSON.parse(stdout)).toMatchObject(DEFAULT_USAGE);
  expect(stdout + stderr).not.toContain(SECRET_MARKER);
});

test("uses the default of several organizations", async () => {
  const organizations = buildJsonResponse([
    { uuid: "a", capabilities: ["chat"] },
    { uuid: "b", capabilities: ["chat"] },
  ]);
  server.setHandler(({ endpoint }) =>
    endpoint === "organizations" ? organizations : undefined,
  );

  await runProbe("claude", "sessionKey=1; lastActiveOrg=b");

  expect(server.requests.at(-1).url).toBe("/api/organizations/b/usage");
});

test("prints the failure of the capture", async () => {
  server.setHandler(() => buildJsonResponse({}, 401));

  const { stdout } = await runProbe("chatgpt");

  expect(JSON.parse(stdout)).toEqual({
    failure: "auth",
    errorCode: "signed_out",
  });
});

describe("usage errors", () => {
  const buildUsageError = (message) => ({
    exitCode: 2,
    stdout: "",
    stderr: expect.stringContaining(message),
  });

  test("names the valid providers", async () => {
    const result = await runCommand([
      "other",
      "--base-url",
      server.baseUrls.claude,
    ]);

    expect(result).toEqual(
      buildUsageError("expected one of claude, chatgpt, gemini"),
    );
  });

  test("refuses a base URL without a scheme", async () => {
    const result = await runCommand(["claude", "--base-url", "127.0.0.1"]);

    expect(result).toEqual(buildUsageError("Invalid --base-url"));
  });

  test("refuses empty input", async () => {
    expect(await runProbe("claude", "\n")).toEqual(
      buildUsageError("expected a Cookie header"),
    );
  });
});

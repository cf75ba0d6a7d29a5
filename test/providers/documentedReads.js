const GEMINI_USAGE_CALL = '[[["jSf9Qc","[]",null,"generic"]]]';

// Independent of src/api/endpoints.js, so that a wrong path there fails a test.
const READ_PATTERNS = {
  claude: {
    organizations: /^GET \/api\/organizations$/,
    account: /^GET \/api\/account$/,
    usage: /^GET \/api\/organizations\/[\w-]+\/usage$/,
  },
  chatgpt: {
    token: /^GET \/api\/auth\/session$/,
    homePage: /^GET \/$/,
    usage: /^GET \/backend-api\/wham\/usage$/,
  },
  gemini: {
    usagePage: /^GET (\/u\/\d+)?\/usage$/,
    appPage: /^GET (\/u\/\d+)?\/app$/,
    usage:
      /^POST (\/u\/\d+)?\/_\/BardChatUi\/data\/batchexecute\?rpcids=jSf9Qc&/,
  },
};

/** Returns the name of the documented read that request is, or null. */
export const findEndpoint = ({ provider, method, url, headers, body }) => {
  const hasDocumentedBody =
    method === "POST"
      ? new URLSearchParams(body).get("f.req") === GEMINI_USAGE_CALL
      : body === "";
  if (!hasDocumentedBody || "x-openai-codex-luna-reserve" in headers) {
    return null;
  }
  const patterns = READ_PATTERNS[provider];
  return (
    Object.keys(patterns).find((endpoint) =>
      patterns[endpoint].test(`${method} ${url}`),
    ) ?? null
  );
};

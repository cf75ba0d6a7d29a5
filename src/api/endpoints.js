export const CLAUDE = {
  origin: "https://claude.ai",
  loginUrl: "https://claude.ai/login",
  loginLinkPath: "/magic-link",
  organizationsPath: "/api/organizations",
  accountPath: "/api/account",
  getUsagePath: (organizationId) =>
    `/api/organizations/${organizationId}/usage`,
};

export const CHATGPT = {
  origin: "https://chatgpt.com",
  loginUrl: "https://chatgpt.com/auth/login",
  tokenPath: "/api/auth/session",
  usagePath: "/backend-api/wham/usage",
  homePagePath: "/",
};

export const GEMINI = {
  origin: "https://gemini.google.com",
  loginUrl:
    "https://accounts.google.com/ServiceLogin?continue=https%3A%2F%2Fgemini.google.com%2Fusage",
  usagePagePath: "/usage",
  appPagePath: "/app",
  rpcPath: "/_/BardChatUi/data/batchexecute",
  usageRpcId: "jSf9Qc",
  signInHost: "accounts.google.com",
  accountPageHost: "myaccount.google.com",
  trafficCheckUrl: "https://www.google.com/sorry",
};

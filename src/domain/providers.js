export const PROVIDERS = ["claude", "chatgpt", "gemini"];

export const PROVIDER_NAMES = {
  claude: "Claude",
  chatgpt: "ChatGPT",
  gemini: "Gemini",
};

/** The product that the limits apply to, where it is not the whole subscription. */
export const METERED_PRODUCTS = { chatgpt: "Codex" };

/** "Claude Work", or only "Claude" for an account that is named after its provider. */
export const getAccountTitle = ({ provider, name }, separator = " ") =>
  name.toLowerCase() === provider
    ? PROVIDER_NAMES[provider]
    : PROVIDER_NAMES[provider] + separator + name;

/** What to expect on each provider's login page. */
export const LOGIN_HINTS = {
  claude: "Continue with your email. If you get a link, paste it in Leeway.",
  chatgpt:
    "Leeway shows Codex limits; chat messages aren't counted. Sign in with your email, not with Google.",
  gemini:
    "Passkeys don't work here: choose “Try another way”. This login covers your whole Google account.",
};

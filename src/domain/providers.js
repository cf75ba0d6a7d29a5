export const PROVIDERS = ["claude", "chatgpt", "gemini"];

export const PROVIDER_NAMES = {
  claude: "Claude",
  chatgpt: "ChatGPT",
  gemini: "Gemini",
};

/** The product that the limits apply to, where it is not the whole subscription. */
export const METERED_PRODUCTS = { chatgpt: "Codex" };

export const getAccountTitle = ({ provider, name }) =>
  `${PROVIDER_NAMES[provider]} ${name}`;

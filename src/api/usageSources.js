import { chatgptProtocol } from "./chatgpt/chatgptProtocol";
import { claudeProtocol } from "./claude/claudeProtocol";
import { createUsageSource } from "./createUsageSource";
import { geminiProtocol } from "./gemini/geminiProtocol";

/** baseUrls[provider], if set, replaces the origin that requests are sent to. */
export const createUsageSources = ({ httpClient, clock, baseUrls = {} }) => {
  const createSource = (protocol, baseUrl) =>
    createUsageSource(protocol, { httpClient, clock, baseUrl });

  return {
    claude: createSource(claudeProtocol, baseUrls.claude),
    chatgpt: createSource(chatgptProtocol, baseUrls.chatgpt),
    gemini: createSource(geminiProtocol, baseUrls.gemini),
  };
};

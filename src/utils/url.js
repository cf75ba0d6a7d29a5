// React Native's own URL reads "https://example.com/x@claude.ai" as host claude.ai.
import { URL } from "whatwg-url-minimum";

/** Returns a WHATWG URL, or null if text is not an absolute URL. */
export const parseUrl = (text) => URL.parse(text);

/** Returns the lowercase host without its port, or null if text has none. */
export const getUrlHost = (text) => parseUrl(text)?.hostname || null;

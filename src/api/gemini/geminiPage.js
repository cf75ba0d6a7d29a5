import * as v from "valibot";
import { ProviderError } from "@api/failures";
import { findScriptTexts } from "@api/html";
import {
  MAX_LIST_LENGTH,
  TextSchema,
  TimestampSchema,
  createJsonSchema,
  createListSchema,
  fallBackToNull,
  parseOrNull,
} from "@api/schemas";
import { buildUsageResult, buildWindow } from "@api/usageResult";
import { UsedFractionSchema } from "./geminiUsage";

const PreloadScriptSchema = createJsonSchema(
  v.object({
    events: createListSchema(v.object({ id: v.string(), chunk: v.string() })),
  }),
);

const PoolSchema = v.object({
  poolType: v.string(),
  percentageUsed: UsedFractionSchema,
  gxu: fallBackToNull(v.object({ windowRefreshesAt: TimestampSchema })),
});

/** Returns a non-empty string of the page's WIZ_global_data, or null. */
const readGlobalString = (html, key) => {
  const literal = html.match(new RegExp(`"${key}"\\s*:\\s*("[^"]*")`))?.[1];
  return parseOrNull(createJsonSchema(TextSchema), literal);
};

export const parsePageIdentity = (html) =>
  readGlobalString(html, "S06Grb") ??
  readGlobalString(html, "oPEP7c")?.toLowerCase() ??
  null;

export const parsePageTokens = (html) => {
  const xsrfToken = readGlobalString(html, "SNlM0e");
  const buildLabel = readGlobalString(html, "cfb2h");
  if (!xsrfToken) {
    const isAnonymousPage = buildLabel && !parsePageIdentity(html);
    throw new ProviderError(
      isAnonymousPage ? "signed_out" : "unexpected_response",
    );
  }
  return { xsrfToken, buildLabel, sessionId: readGlobalString(html, "FdrFJe") };
};

/**
 * The page streams each GraphQL response as chunks that share an id. Scripts and
 * responses are limited in number, because each invalid one costs a SyntaxError.
 */
const readPreloadedResponses = (html) => {
  const events = findScriptTexts(html, "data-bg3-relay-preload")
    .slice(0, MAX_LIST_LENGTH)
    .flatMap(
      (script) => parseOrNull(PreloadScriptSchema, script)?.events ?? [],
    );
  const textsById = new Map();
  for (const { id, chunk } of events) {
    textsById.set(id, (textsById.get(id) ?? "") + chunk);
  }
  return [...textsById.values()]
    .slice(0, MAX_LIST_LENGTH)
    .map((text) =>
      parseOrNull(createJsonSchema(v.unknown()), text.replace(/^\)]}'/, "")),
    );
};

/** Searches at any depth, because the path to the pools differs between releases. */
const findPools = (responses) => {
  const pools = [];
  const stack = [responses];
  while (stack.length > 0) {
    const node = stack.pop();
    if (node?.poolType) {
      pools.push(parseOrNull(PoolSchema, node));
    } else if (node && typeof node === "object") {
      Object.values(node).forEach((child) => stack.push(child));
    }
  }
  return pools.filter(Boolean);
};

/** Returns the usage that the page embeds, or null. Never returns a failure. */
export const parseEmbeddedUsage = (html) => {
  const pools = findPools(readPreloadedResponses(html));
  const findWindow = (type) => {
    const pool = pools.find(({ poolType }) => poolType === type);
    return (
      pool &&
      buildWindow(pool.percentageUsed, pool.gxu?.windowRefreshesAt ?? null)
    );
  };
  const five = findWindow("GXU_FIVE_HOURLY");
  const week = findWindow("GXU_WEEKLY");
  return five || week ? buildUsageResult({ five, week }) : null;
};

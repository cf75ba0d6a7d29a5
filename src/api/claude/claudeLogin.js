import * as v from "valibot";
import { CLAUDE } from "@api/endpoints";
import {
  LabelSchema,
  TextSchema,
  createBoundedArraySchema,
  fallBackToNull,
  parseJson,
} from "@api/schemas";
import { parseUrl } from "@utils/url";
import { assertClaudeSuccess } from "./claudeFailures";

const OrganizationsSchema = createBoundedArraySchema(
  v.object({
    // uuid becomes a segment of the usage path.
    uuid: v.pipe(LabelSchema, v.regex(/^[\w-]+$/)),
    name: v.fallback(LabelSchema, "Organization"),
    capabilities: v.nullish(v.array(v.string()), []),
    rate_limit_tier: fallBackToNull(LabelSchema),
    raven_type: fallBackToNull(TextSchema),
  }),
);

const AccountSchema = v.object({
  uuid: fallBackToNull(TextSchema),
  email_address: fallBackToNull(v.pipe(TextSchema, v.toLowerCase())),
});

const getPlanName = (organization) => {
  if (organization.raven_type) {
    return "Team";
  }
  if (organization.capabilities.includes("claude_max")) {
    const multiplier = organization.rate_limit_tier?.match(/_(\d+x)$/)?.[1];
    return multiplier ? `Max ${multiplier}` : "Max";
  }
  return organization.capabilities.includes("claude_pro") ? "Pro" : "Free";
};

const selectEligibleOrganizations = (organizations) => {
  const chatOrganizations = organizations.filter(({ capabilities }) =>
    capabilities.includes("chat"),
  );
  return chatOrganizations.length > 0
    ? chatOrganizations
    : organizations.filter(({ capabilities }) => !capabilities.includes("api"));
};

/** Returns the organizations that can have plan usage; one of them isDefault. */
export const parseOrganizations = (response, lastActiveId) => {
  assertClaudeSuccess(response);
  const organizations = selectEligibleOrganizations(
    parseJson(OrganizationsSchema, response.body),
  );
  const defaultOrganization =
    organizations.find(({ uuid }) => uuid === lastActiveId) ?? organizations[0];

  return organizations.map((organization) => ({
    id: organization.uuid,
    name: organization.name,
    planName: getPlanName(organization),
    isDefault: organization === defaultOrganization,
  }));
};

export const parseUserId = (response) => {
  assertClaudeSuccess(response);
  const account = parseJson(AccountSchema, response.body);
  return account.uuid ?? account.email_address;
};

/** Returns the URL of Claude's emailed link, or null for any other text. */
export const parseLoginLink = (text) => {
  // Mail clients wrap a copied link in whitespace or angle brackets.
  const words = text.split(/[\s<>]+/).filter(Boolean);
  const url = words.length === 1 ? parseUrl(words[0]) : null;
  const isLoginLink =
    url?.href.startsWith(`${CLAUDE.origin}/`) &&
    url.pathname === CLAUDE.loginLinkPath &&
    url.hash !== "";
  return isLoginLink ? url.href : null;
};

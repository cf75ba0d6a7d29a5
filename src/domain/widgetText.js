import { PROVIDER_NAMES } from "./providers";
import { joinParts } from "./usageText";
import { SHORT_WINDOW_LABELS } from "./windows";

export const getDisplayName = ({ name, provider, isNameShared }) =>
  joinParts(name, isNameShared && PROVIDER_NAMES[provider]);

export const getWeeklyTag = ({ primaryWindow }) =>
  primaryWindow === "weekly" ? SHORT_WINDOW_LABELS.weekly : null;

const MAX_BADGE_COUNT = 99;

/** Joins the non-empty `details` into one displayed line. */
export const joinDetails = (details) => details.filter(Boolean).join(' · ');

/** Joins the non-empty `parts` into one accessibility label. */
export const joinLabelParts = (parts) => parts.filter(Boolean).join(', ');

export const formatBadgeCount = (count) =>
  count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

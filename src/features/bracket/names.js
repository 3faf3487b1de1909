export const getMatchLabel = ({ label, round }, t) => t(`bracket.matchLabels.${label}`, { round });

/** Returns null for the implicit group of an event without groups. */
export const getGroupName = ({ kind, name }, t) =>
  kind === 'main' ? null : t(`bracket.groupKinds.${kind}`, { name });

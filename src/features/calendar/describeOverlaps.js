/** Names the first of `overlappingEvents` and counts the rest. */
export const describeOverlaps = ([firstEvent, ...otherEvents], t) =>
  otherEvents.length === 0
    ? t('calendar.overlapsWith', { title: firstEvent.title })
    : t('calendar.overlapsWithMore', { title: firstEvent.title, count: otherEvents.length });

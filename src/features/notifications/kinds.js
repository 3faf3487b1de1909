const getEventRoute = ({ event }) => ['EventDetail', { eventId: event.id }];

const getMatchRoute = ({ event, parameters: { groupId, matchId } }) => [
  'Bracket',
  { eventId: event.id, groupId, matchId },
];

const getThreadRoute = ({ event, parameters: { threadId, isRoom } }) =>
  isRoom ? ['Room', { eventId: event.id, threadId }] : ['Thread', { threadId }];

/** `getRoute` returns the `[name, params]` that a tap opens. `showsStart` adds the start time. */
const KINDS = {
  entry_approved: { icon: 'check-circle', tone: 'success', showsStart: true },
  entry_waitlisted: { icon: 'timer-sand', tone: 'warning' },
  entry_promoted: { icon: 'arrow-up-bold-circle', tone: 'success', showsStart: true },
  entry_reserve: { icon: 'seat', tone: 'warning' },
  entry_rejected: { icon: 'close-circle', tone: 'neutral' },
  entry_removed: { icon: 'account-remove', tone: 'neutral' },
  event_rescheduled: { icon: 'calendar-edit', tone: 'warning', showsStart: true },
  event_cancelled: { icon: 'calendar-remove', tone: 'error' },
  organizer_added: {
    icon: 'shield-account',
    getRoute: ({ event }) => ['Dashboard', { eventId: event.id }],
  },
  reminder: { icon: 'alarm', showsStart: true },
  match_live: { icon: 'bullhorn', getRoute: getMatchRoute },
  score_reported: { icon: 'scoreboard', getRoute: getMatchRoute },
  score_disputed: { icon: 'scale-balance', tone: 'error', getRoute: getMatchRoute },
  message_received: { icon: 'message-text', getRoute: getThreadRoute },
  report_received: {
    icon: 'flag',
    tone: 'error',
    getRoute: ({ event }) => ['Reports', { eventId: event.id }],
  },
  report_updated: { icon: 'flag-checkered', tone: 'neutral', getRoute: () => ['MyReports'] },
  achievement_earned: {
    icon: 'medal',
    getRoute: ({ parameters }) => ['Achievements', { badgeCode: parameters.code }],
  },
};

const DEFAULTS = { icon: 'bell', tone: 'brand', showsStart: false, getRoute: getEventRoute };

/** A newer server may send a kind that this version of the app does not know. */
export const isKnownKind = (kind) => kind in KINDS;

export const getKindOptions = (kind) => ({ ...DEFAULTS, ...KINDS[kind] });

/** Returns null when there is no screen to open. */
export const getNotificationRoute = (notification) => {
  const { getRoute } = getKindOptions(notification.kind);
  const isEventMissing = getRoute === getEventRoute && !notification.event;
  return notification.event?.isDeleted || isEventMissing ? null : getRoute(notification);
};

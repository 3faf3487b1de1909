/**
 * Cache tag types. A tag for data of one event has the event's ID as its `id`. `EventList` is
 * provided by every query that spans events, and invalidated by a change to any one of them.
 */
export const TAG_TYPES = [
  'Account',
  'Achievement',
  'Analytics',
  'Block',
  'Bracket',
  'Calendar',
  'Dashboard',
  'Entry',
  'Event',
  'EventList',
  'Group',
  'MatchList',
  'Message',
  'NextMatch',
  'Notification',
  'Report',
  'ScoreLog',
  'Stats',
  'Team',
  'Template',
  'Thread',
  'Ticket',
  'User',
];

/** Steps that the demo events share. */
const moment = require('moment-timezone');

const TIME_ZONE = 'Europe/London';
const DECISIVE_SCORES = [
  [2, 0],
  [2, 1],
  [1, 2],
  [2, 1],
  [0, 2],
];
const LEAGUE_SCORES = [
  [3, 1],
  [1, 1],
  [0, 2],
  [2, 1],
  [4, 2],
  [0, 0],
  [1, 3],
];

/** Returns the ISO 8601 time of `hour` o'clock, `dayOffset` days from today. */
const getLocalTime = (dayOffset, hour) =>
  moment.tz(TIME_ZONE).startOf('day').add(dayOffset, 'days').hour(hour).toISOString();

/** Returns the latest half hour that is at least 30 minutes ago. */
function getRecentStartTime() {
  const time = moment().subtract(30, 'minutes').startOf('minute');
  return time.subtract(time.minute() % 30, 'minutes').toISOString();
}

/** Returns `playMatches`'s `getScores`: varied, repeatable results that `winnerId` always wins. */
const createScoreSource =
  (winnerId) =>
  (match, { competitors }) => {
    const winnerEntryId = competitors.find(({ userIds }) => userIds.includes(winnerId))?.entryId;
    if (winnerEntryId === match.sideA || winnerEntryId === match.sideB) {
      return winnerEntryId === match.sideA ? [2, 1] : [0, 2];
    }
    const scores = match.allowsDraw ? LEAGUE_SCORES : DECISIVE_SCORES;
    return scores[match.number % scores.length];
  };

/** Publishes an event with approved `players` and `guests`, and pending `applicants`. */
async function createPopulatedEvent(factories, organizer, options) {
  const { players = [], guests = [], applicants = [], ...fields } = options;
  const event = await factories.createEvent(organizer, { timeZone: TIME_ZONE, ...fields });
  for (const player of players) {
    await factories.applyToEvent(player, event);
  }
  await organizer.api.patch(`/events/${event.id}/entries`, { status: 'approved' });
  if (guests.length > 0) {
    await factories.addGuests(organizer, event, guests);
  }
  for (const applicant of applicants) {
    await factories.applyToEvent(applicant, event);
  }
  await factories.backdateEntries(event, 9);
  return event;
}

async function checkInEntrants(organizer, event, count) {
  const { items } = await organizer.api.get(`/events/${event.id}/entries?status=approved`);
  for (const entry of items.slice(0, count)) {
    await organizer.api.post(`/events/${event.id}/check-ins`, { entryId: entry.id });
  }
}

module.exports = {
  checkInEntrants,
  createPopulatedEvent,
  createScoreSource,
  getLocalTime,
  getRecentStartTime,
};

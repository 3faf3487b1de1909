/** Creates data through the real API, for the end-to-end tests, screenshots and demo data. */
const { randomBytes } = require('node:crypto');
const { runQuery } = require('../stack/database');
const { signInByEmail } = require('./signIn');

const HOUR_MS = 3_600_000;

/** Returns the ISO 8601 time `hours` from now. */
const addHoursToNow = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

function buildEventFields(overrides = {}) {
  const startAt = overrides.startAt ?? addHoursToNow(48);
  return {
    title: 'Friday Night Fights',
    gameTitle: 'Street Fighter 6',
    description: 'A weekly tournament for every level.',
    rules: 'Best of three. The loser may change characters.',
    startAt,
    endAt: new Date(Date.parse(startAt) + 4 * HOUR_MS).toISOString(),
    timeZone: 'UTC',
    maxParticipants: 16,
    teamSize: 1,
    format: 'single_elim',
    visibility: 'public',
    ...overrides,
  };
}

const createDraft = (organizer, overrides) =>
  organizer.api.post('/events', buildEventFields(overrides));

async function createEvent(organizer, overrides) {
  const draft = await createDraft(organizer, overrides);
  return organizer.api.post(`/events/${draft.id}/publish`);
}

/** `guests` is a list of names, or a count of guests named "Guest 1" and so on. */
async function addGuests(organizer, event, guests) {
  const displayNames = Array.isArray(guests)
    ? guests
    : Array.from({ length: guests }, (_, index) => `Guest ${index + 1}`);
  return (await organizer.api.post(`/events/${event.id}/guests`, { displayNames })).items;
}

const applyToEvent = (player, event, body = {}) =>
  player.api.post(`/events/${event.id}/entries`, body);

async function addApprovedEntry(organizer, event, player, body) {
  const entry = await applyToEvent(player, event, body);
  if (entry.status === 'pending') {
    await organizer.api.patch(`/entries/${entry.id}`, { status: 'approved' });
  }
  return player.api.get(`/entries/${entry.id}`);
}

const splitGroups = async (organizer, event, groupCount) =>
  (
    await organizer.api.post(`/events/${event.id}/groups`, {
      groupCount,
      seedOrder: 'registration',
    })
  ).items;

const generateBracket = (organizer, event, options = {}) =>
  organizer.api.post(`/events/${event.id}/bracket`, options);

const getBracket = (user, event, groupId) =>
  user.api.get(`/events/${event.id}/bracket${groupId ? `?groupId=${groupId}` : ''}`);

const listReadyMatches = (bracket) =>
  bracket.matches
    .filter(({ sideA, sideB, status }) => sideA && sideB && ['scheduled', 'live'].includes(status))
    .sort((first, second) => first.number - second.number);

const saveScore = (organizer, match, scoreA, scoreB) =>
  organizer.api.put(`/matches/${match.id}`, {
    scoreA,
    scoreB,
    version: match.version,
    expectedSideA: match.sideA,
    expectedSideB: match.sideB,
  });

/** Scores up to `count` matches of one group in playing order. Returns the updated bracket. */
async function playMatches(organizer, event, options = {}) {
  const { count = Infinity, groupId, getScores = () => [2, 1] } = options;
  let playedCount = 0;
  for (;;) {
    const bracket = await getBracket(organizer, event, groupId);
    const matches = listReadyMatches(bracket).slice(0, count - playedCount);
    if (matches.length === 0) {
      return bracket;
    }
    for (const match of matches) {
      await saveScore(organizer, match, ...getScores(match, bracket));
    }
    playedCount += matches.length;
  }
}

function createFactories(stack) {
  /** Signs in a new user who has no profile yet. */
  const signInUser = (email = `user-${randomBytes(5).toString('hex')}@example.com`) =>
    signInByEmail(stack, email);

  async function createUser({ email, ...profile } = {}) {
    const user = await signInUser(email);
    const account = await user.api.patch('/account', {
      displayName: 'Alex',
      language: 'en',
      ...profile,
    });
    return { ...user, ...account };
  }

  /**
   * Shifts an event's schedule so that it starts at `startAt`. The API refuses a start in the past,
   * so this writes to the database.
   */
  const moveEventStart = (event, startAt) =>
    runQuery(
      stack.databaseUrl,
      `UPDATE events
       SET start_at = $2,
           end_at = end_at + ($2 - start_at),
           check_in_opens_at = check_in_opens_at + ($2 - start_at)
       WHERE id = $1`,
      [event.id, startAt],
    );

  /** Spreads an event's entries, in their order, over the `dayCount` days before now or its start. */
  const backdateEntries = (event, dayCount) =>
    runQuery(
      stack.databaseUrl,
      `UPDATE entries
       SET created_at = LEAST(now(), events.start_at) - make_interval(days => $2) * ranked.age ^ 2
       FROM events, (
         SELECT id, cume_dist() OVER (ORDER BY created_at DESC, id DESC) AS age
         FROM entries WHERE event_id = $1
       ) AS ranked
       WHERE entries.id = ranked.id AND events.id = $1`,
      [event.id, dayCount],
    );

  return {
    addApprovedEntry,
    addGuests,
    addHoursToNow,
    applyToEvent,
    backdateEntries,
    createDraft,
    createEvent,
    createUser,
    generateBracket,
    getBracket,
    listReadyMatches,
    moveEventStart,
    playMatches,
    saveScore,
    signInUser,
    splitGroups,
  };
}

module.exports = { buildEventFields, createFactories, listReadyMatches };

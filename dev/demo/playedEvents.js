const {
  checkInEntrants,
  createPopulatedEvent,
  createScoreSource,
  getLocalTime,
  getRecentStartTime,
} = require('./building');
const { GUEST_NAMES } = require('./users');

/** Creates an event whose check-in is open, and checks in `checkedInCount` entrants. */
async function createCheckedInEvent(factories, organizer, { checkedInCount, ...options }) {
  const event = await createPopulatedEvent(factories, organizer, {
    ...options,
    startAt: factories.addHoursToNow(0.5),
  });
  await checkInEntrants(organizer, event, checkedInCount);
  return event;
}

async function createLiveBracket(factories, { organizer, player, others }) {
  const event = await createCheckedInEvent(factories, organizer, {
    title: 'Harbour Street Fight Night',
    description: 'The weekly local. Friendly sets from six, then a bracket for everyone.',
    bestOf: 3,
    isOnsite: true,
    venue: 'Pixel Bar, 12 Harbour Street',
    rewards: ['£50 bar tab', 'Free entry next week'],
    streamUrls: ['https://stream.example.com/fight-night'],
    players: [...others.slice(0, 3), player, ...others.slice(3, 12)],
    guests: GUEST_NAMES.slice(4, 7),
    checkedInCount: 16,
  });
  await factories.generateBracket(organizer, event);
  await factories.moveEventStart(event, getRecentStartTime());
  const bracket = await factories.playMatches(organizer, event, {
    count: 9,
    getScores: createScoreSource(player.id),
  });
  for (const [index, match] of factories.listReadyMatches(bracket).slice(0, 2).entries()) {
    await organizer.api.post(`/matches/${match.id}/start`, { station: String(index + 1) });
  }
  return event;
}

async function createLeague(factories, { host, player, others }) {
  const event = await createCheckedInEvent(factories, host, {
    title: 'Harbour Premier League',
    gameTitle: 'EA Sports FC',
    description: 'Two groups of five. The top two of each reach the playoff.',
    rules: 'Six-minute halves, club teams only.',
    format: 'league',
    maxParticipants: 10,
    players: [player, ...others.slice(7)],
    checkedInCount: 10,
  });
  const groups = await factories.splitGroups(host, event, 2);
  await factories.generateBracket(host, event, { advanceCount: 2 });
  await factories.moveEventStart(event, getRecentStartTime());
  for (const { id: groupId } of groups) {
    await factories.playMatches(host, event, { groupId, count: 6, getScores: createScoreSource() });
  }
  return event;
}

async function createCompletedEvent(factories, organizer, { winner, startAt, ...options }) {
  const event = await createCheckedInEvent(factories, organizer, { ...options, checkedInCount: 7 });
  await factories.generateBracket(organizer, event);
  await factories.playMatches(organizer, event, { getScores: createScoreSource(winner.id) });
  await factories.moveEventStart(event, startAt);
  await factories.backdateEntries(event, 9);
  return event;
}

async function createPlayedEvents(factories, users) {
  const { organizer, player, others } = users;
  return {
    completedCup: await createCompletedEvent(factories, organizer, {
      title: 'Rainbow Road Cup',
      gameTitle: 'Mario Kart 8 Deluxe',
      description: 'Head-to-head races on the big screen.',
      rules: '150cc, first to two race wins.',
      maxParticipants: 8,
      startAt: getLocalTime(-7, 19),
      players: [...others.slice(0, 2), player, ...others.slice(2, 7)],
      winner: player,
    }),
    completedLeague: await createCompletedEvent(factories, organizer, {
      title: 'Trainer League Challenge',
      gameTitle: 'Pokémon TCG',
      description: 'Everyone plays everyone, in one afternoon.',
      rules: 'Standard format, 30-minute rounds.',
      format: 'league',
      maxParticipants: 8,
      startAt: getLocalTime(-20, 14),
      players: [player, ...others.slice(11)],
      winner: others[12],
    }),
    league: await createLeague(factories, users),
    liveBracket: await createLiveBracket(factories, users),
  };
}

module.exports = { createPlayedEvents };

const { joinAsTeam } = require('../client/community');
const { createPopulatedEvent, getLocalTime } = require('./building');
const { GUEST_NAMES } = require('./users');

const createOpenCup = (factories, { organizer, player, others }) =>
  createPopulatedEvent(factories, organizer, {
    title: 'Iron Fist Open',
    gameTitle: 'Tekken 8',
    description:
      'Our biggest Tekken night of the season, with eight stations and commentary from the top 8. Bring your own controller.',
    rules:
      'Double elimination, best of three.\nThe winner keeps their character.\nFive minutes late is a forfeit.',
    format: 'double_elim',
    bestOf: 3,
    startAt: getLocalTime(3, 18),
    maxParticipants: 32,
    isOnsite: true,
    venue: 'Pixel Bar, 12 Harbour Street',
    rewards: ['£150 and the trophy', '£75', 'Arcade stick'],
    streamUrls: ['https://stream.example.com/iron-fist'],
    chatServerUrl: 'https://chat.example.com/pixel-bar',
    players: [player, ...others.slice(0, 10)],
    guests: GUEST_NAMES.slice(0, 4),
    applicants: others.slice(10, 15),
  });

// It overlaps the open cup in the player's calendar, and is full.
const createFullEvent = (factories, { host, player, others }) =>
  createPopulatedEvent(factories, host, {
    title: 'Evening Blitz Ladder',
    gameTitle: 'Chess',
    description: 'Three quick rounds, open to every rating.',
    rules: '3 minutes plus 2 seconds a move. No engines.',
    format: 'swiss',
    startAt: getLocalTime(3, 20),
    maxParticipants: 8,
    players: [player, ...others.slice(6, 15)],
  });

const createRankedEvent = (factories, { host, others }) =>
  createPopulatedEvent(factories, host, {
    title: 'Platinum and Above Online Qualifier',
    description: 'The top two earn a seat at the regional final.',
    rules: 'Wired connection only. Best of three, and best of five in the final.',
    startAt: getLocalTime(6, 15),
    maxParticipants: 64,
    autoApprove: true,
    conditions: { minRank: 'Platinum', region: 'EU', platform: 'PC' },
    rewards: ['Regional final seat and travel', 'Regional final seat'],
    players: others.slice(2, 14),
  });

const createMeetup = (factories, { organizer, others }) =>
  createPopulatedEvent(factories, organizer, {
    title: 'Board Game Social',
    gameTitle: 'Catan',
    description: 'A relaxed afternoon with tables for newcomers. We teach the rules.',
    rules: 'No experience needed. Please stay for a whole game.',
    format: 'meetup',
    recurrence: 'monthly',
    startAt: getLocalTime(10, 13),
    maxParticipants: 24,
    autoApprove: true,
    isOnsite: true,
    venue: 'The Old Library Café',
    players: others.slice(8),
  });

async function createTeamCup(factories, { organizer, player, others }) {
  const event = await createPopulatedEvent(factories, organizer, {
    title: 'Boost Cup 3v3',
    gameTitle: 'Rocket League',
    description: 'Bring two friends, or join alone and we will find you a team.',
    rules: 'Standard arenas, best of three. The higher seed hosts the lobby.',
    startAt: getLocalTime(8, 19),
    teamSize: 3,
    maxParticipants: 24,
    autoApprove: true,
    rewards: ['£90 for the team'],
  });
  await joinAsTeam(event, 'Aerial Foxes', [player, ...others.slice(0, 2)]);
  await joinAsTeam(event, 'Demolition Club', others.slice(2, 5));
  await joinAsTeam(event, 'Late Rotators', others.slice(5, 8));
  await joinAsTeam(event, 'Zero Boost', others.slice(8, 10));
  await factories.backdateEntries(event, 6);
  return event;
}

const createDraft = ({ organizer }) =>
  organizer.api.post('/events', {
    title: 'Spring Smash Showdown',
    gameTitle: 'Super Smash Bros. Ultimate',
    description: 'Singles, with a side bracket for beginners.',
  });

async function createUpcomingEvents(factories, users) {
  return {
    openCup: await createOpenCup(factories, users),
    fullEvent: await createFullEvent(factories, users),
    rankedEvent: await createRankedEvent(factories, users),
    meetup: await createMeetup(factories, users),
    teamCup: await createTeamCup(factories, users),
    draft: await createDraft(users),
  };
}

module.exports = { createUpcomingEvents };

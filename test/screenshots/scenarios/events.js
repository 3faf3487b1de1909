import {
  ALL_STATES,
  defineScenarios,
  fillField,
  pressButtons,
  runSteps,
  scrollToText,
  selectRadio,
  selectTab,
} from '../support';

const PLAYER_NAMES = ['Renji', 'Ada', 'Tomo', 'Lu'];
const LISTED_EVENTS = [
  {
    title: 'Winter 5v5 Cup',
    gameTitle: 'Valorant',
    format: 'league',
    maxParticipants: 80,
    teamSize: 5,
  },
  { title: 'Board Game Sunday', gameTitle: 'Catan', format: 'meetup', maxParticipants: 24 },
  {
    title: 'Harbour City Winter Championship: Open Qualifier, Second Leg',
    gameTitle: 'Magic: The Gathering',
    format: 'double_elim',
    maxParticipants: 512,
  },
];

const getEvening = (dayCount) =>
  new Date(new Date(Date.now() + dayCount * 86_400_000).setUTCHours(19, 0, 0, 0)).toISOString();

async function seedEvents(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const visitor = await factories.createUser({ displayName: 'Noor' });
  const event = await factories.createEvent(organizer, {
    title: 'Friday Night Fights #42',
    startAt: getEvening(2),
    maxParticipants: 32,
    isOnsite: true,
    venue: 'Pixel Hall, 12 Harbour Street',
    recurrence: 'weekly',
    bestOf: 3,
    finalBestOf: 5,
    conditions: { platform: 'PlayStation' },
    rewards: ['Arcade stick', 'Season pass', 'Free entry'],
    streamUrls: ['https://stream.example.com/main', 'https://stream.example.com/side'],
    chatServerUrl: 'https://chat.example.com/fights',
  });
  const players = [];
  for (const displayName of PLAYER_NAMES) {
    players.push(await factories.createUser({ displayName, platforms: ['PlayStation'] }));
    await factories.addApprovedEntry(organizer, event, players.at(-1));
  }
  await factories.addGuests(organizer, event, 23);
  const listedEvents = [];
  for (const [index, fields] of LISTED_EVENTS.entries()) {
    listedEvents.push(
      await factories.createEvent(organizer, { ...fields, startAt: getEvening(3 + index) }),
    );
  }
  const [, meetup, fullEvent] = listedEvents;
  await factories.applyToEvent(players[0], meetup);
  await factories.addGuests(organizer, meetup, 9);
  await factories.addGuests(organizer, fullEvent, 512);
  const pastEvent = await factories.createEvent(organizer, {
    title: 'Blitz Open',
    gameTitle: 'Chess',
  });
  await organizer.api.post(`/events/${pastEvent.id}/complete`);
  const inviteOnlyEvent = await factories.createEvent(organizer, {
    title: 'Office League',
    gameTitle: 'Rocket League',
    startAt: getEvening(9),
    timeZone: 'Asia/Tokyo',
    visibility: 'invite',
    password: 'sesame',
  });
  const cancelledEvent = await factories.createEvent(organizer, { title: 'Midweek Ladder' });
  await organizer.api.post(`/events/${cancelledEvent.id}/cancel`);
  const weekendEvent = await factories.createEvent(organizer, {
    title: 'Weekend LAN',
    gameTitle: 'Counter-Strike 2',
    startAt: getEvening(12),
    endAt: getEvening(14),
  });
  const draft = await factories.createDraft(organizer, {
    title: 'Spring Kart Cup',
    gameTitle: 'Mario Kart 8 Deluxe',
  });
  await organizer.api.post('/events', {});
  await organizer.api.post('/templates', { ...event, name: 'Friday weekly' });
  await organizer.api.post('/templates', { ...meetup, name: 'Sunday meetup' });
  await organizer.api.post(`/events/${event.id}/organizers`, { userId: players[1].id });
  return {
    organizer,
    visitor,
    player: players[0],
    coOrganizer: players[1],
    event,
    fullEvent,
    inviteOnlyEvent,
    pastEvent,
    cancelledEvent,
    weekendEvent,
    draft,
  };
}

const getOrganizer = (data) => data.organizer;
const getPlayer = (data) => data.player;
const getVisitor = (data) => data.visitor;
const getEventPath = (data) => `/e/${data.event.id}`;
const getOrganizersPath = (data) => `${getEventPath(data)}/organizers`;

const createDetailScenario = (name, user, prepare) => ({ name, user, path: getEventPath, prepare });

const createEventScenario = (name, user, eventName) => ({
  name,
  user,
  path: (data) => `/e/${data[eventName].id}`,
  states: ['content'],
});

const createActionScenario = (name, ...steps) =>
  createDetailScenario(name, getOrganizer, runSteps(pressButtons('common.actions.more'), ...steps));

const createOrganizersScenario = (name, prepare) => ({
  name,
  user: getOrganizer,
  path: getOrganizersPath,
  prepare,
});

const createSearchScenario = (name, prepare) => ({
  name,
  user: getVisitor,
  path: '/search',
  prepare,
});

const selectFilters = runSteps(
  pressButtons('search.datePresets.week', 'search.filters.title'),
  selectRadio('events.solo'),
  selectRadio('PlayStation'),
);

defineScenarios('events', {
  seed: seedEvents,
  scenarios: [
    { name: 'home', user: getPlayer, path: '/', states: ALL_STATES },
    {
      name: 'home-nothing-ongoing',
      user: getPlayer,
      path: '/',
      prepare: selectTab('events.home.tabs.ongoing'),
    },
    { name: 'hosting', user: getOrganizer, path: '/my-events', states: ALL_STATES },
    {
      name: 'joined',
      user: getPlayer,
      path: '/my-events?relation=joined',
      states: ['content', 'empty'],
    },
    {
      name: 'drafts',
      user: getOrganizer,
      path: '/my-events?relation=drafts',
      states: ['content', 'empty'],
    },
    {
      name: 'accept-invitation',
      user: getVisitor,
      path: '/my-events',
      prepare: pressButtons('events.invitation.title'),
    },
    createDetailScenario('detail', getVisitor),
    createDetailScenario(
      'detail-entrant',
      getPlayer,
      scrollToText('events.organizers.coOrganizer'),
    ),
    createDetailScenario('detail-rules', getVisitor, selectTab('events.detail.tabs.rules')),
    createDetailScenario('detail-share', getVisitor, pressButtons('common.actions.share')),
    createDetailScenario('detail-streams', getVisitor, pressButtons('events.detail.watchLive')),
    createDetailScenario(
      'stream',
      getVisitor,
      pressButtons('events.detail.watchLive', /stream\.example\.com/),
    ),
    createEventScenario('detail-full', getOrganizer, 'fullEvent'),
    createEventScenario('detail-invite-only', getVisitor, 'inviteOnlyEvent'),
    createEventScenario('detail-several-days', getVisitor, 'weekendEvent'),
    createEventScenario('detail-draft', getOrganizer, 'draft'),
    createEventScenario('detail-completed', getVisitor, 'pastEvent'),
    createEventScenario('detail-cancelled', getVisitor, 'cancelledEvent'),
    createEventScenario('detail-not-found', getVisitor, 'draft'),
    createActionScenario('actions'),
    createActionScenario('cancel', pressButtons('events.confirmations.cancel.action')),
    createActionScenario('complete', pressButtons('events.confirmations.complete.action')),
    createActionScenario('delete', pressButtons('events.confirmations.delete.action')),
    createActionScenario('stop-series', pressButtons('events.confirmations.stopSeries.action')),
    createActionScenario('save-template', pressButtons('events.actions.saveTemplate')),
    createActionScenario(
      'save-template-name-taken',
      pressButtons('events.actions.saveTemplate'),
      fillField('events.templates.name', 'Friday weekly'),
      pressButtons('common.actions.save'),
    ),
    { name: 'templates', user: getOrganizer, path: '/templates', states: ALL_STATES },
    {
      name: 'templates-delete',
      user: getOrganizer,
      path: '/templates',
      prepare: pressButtons(['events.templates.delete', { name: 'Friday weekly' }]),
    },
    createOrganizersScenario('organizers'),
    createOrganizersScenario('organizers-code', pressButtons('events.organizers.invite')),
    createOrganizersScenario('organizers-pick', pressButtons('events.organizers.pick')),
    createOrganizersScenario(
      'organizers-add',
      runSteps(pressButtons('events.organizers.pick'), selectRadio('Renji')),
    ),
    createOrganizersScenario(
      'organizers-remove',
      pressButtons(['events.organizers.remove', { name: 'Ada' }]),
    ),
    {
      ...createOrganizersScenario('organizers-leave', pressButtons('events.organizers.leave')),
      user: (data) => data.coOrganizer,
    },
    { ...createSearchScenario('search'), states: ALL_STATES },
    createSearchScenario(
      'search-filters',
      pressButtons('search.datePresets.week', 'search.filters.title'),
    ),
    createSearchScenario(
      'search-filtered',
      runSteps(selectFilters, pressButtons('search.filters.show')),
    ),
    createSearchScenario('search-no-results', async ({ page, t }) => {
      await page.getByRole('searchbox').fill('Quidditch');
      await page.getByText(t('search.noResults.title')).waitFor();
    }),
  ],
});

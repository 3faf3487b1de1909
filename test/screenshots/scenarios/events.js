import { defineScenarios } from '../support';

const ALL_STATES = ['content', 'loading', 'empty', 'error', 'offline'];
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
  const draft = await factories.createDraft(organizer, {
    title: 'Spring Kart Cup',
    gameTitle: 'Mario Kart 8 Deluxe',
  });
  await organizer.api.post('/events', {});
  await organizer.api.post('/templates', { ...event, name: 'Friday weekly' });
  await organizer.api.post('/templates', { ...meetup, name: 'Sunday meetup' });
  await organizer.api.post(`/events/${event.id}/organizers`, { userId: players[1].id });
  return { organizer, visitor, player: players[0], event, fullEvent, inviteOnlyEvent, draft };
}

const getOrganizer = (data) => data.organizer;
const getPlayer = (data) => data.player;
const getVisitor = (data) => data.visitor;
const getEventPath = (data) => `/e/${data.event.id}`;
const getOrganizersPath = (data) => `${getEventPath(data)}/organizers`;

/** Returns a `prepare` step that presses the buttons with the translation `keys` in turn. */
const pressButtons =
  (...keys) =>
  async ({ page, t }) => {
    for (const key of keys) {
      await page.getByRole('button', { name: t(key) }).click();
    }
  };

const selectTab =
  (key) =>
  ({ page, t }) =>
    page.getByRole('tab', { name: t(key) }).click();

const createDetailScenario = (name, user, prepare) => ({ name, user, path: getEventPath, prepare });

defineScenarios('events', {
  seed: seedEvents,
  scenarios: [
    { name: 'home', user: getPlayer, path: '/', states: ALL_STATES },
    { name: 'hosting', user: getOrganizer, path: '/my-events', states: ALL_STATES },
    { name: 'joined', user: getPlayer, path: '/my-events?relation=joined', states: ALL_STATES },
    { name: 'drafts', user: getOrganizer, path: '/my-events?relation=drafts', states: ALL_STATES },
    {
      name: 'accept-invitation',
      user: getVisitor,
      path: '/my-events',
      prepare: pressButtons('events.invitation.title'),
    },
    createDetailScenario('detail', getVisitor),
    createDetailScenario('detail-entrant', getPlayer, ({ page, t }) =>
      page.getByText(t('events.organizers.coOrganizer')).scrollIntoViewIfNeeded(),
    ),
    createDetailScenario('detail-rules', getVisitor, selectTab('events.detail.tabs.rules')),
    createDetailScenario('detail-share', getVisitor, pressButtons('common.actions.share')),
    createDetailScenario('detail-streams', getVisitor, pressButtons('events.detail.watchLive')),
    createDetailScenario('stream', getVisitor, async (context) => {
      await pressButtons('events.detail.watchLive')(context);
      await context.page.getByRole('dialog').getByText('stream.example.com').first().click();
      await context.page.getByTestId('web-view').waitFor();
    }),
    createDetailScenario('actions', getOrganizer, pressButtons('common.actions.more')),
    createDetailScenario(
      'cancel',
      getOrganizer,
      pressButtons('common.actions.more', 'events.confirmations.cancel.action'),
    ),
    createDetailScenario(
      'save-template',
      getOrganizer,
      pressButtons('common.actions.more', 'events.actions.saveTemplate'),
    ),
    {
      name: 'detail-full',
      user: getOrganizer,
      path: (data) => `/e/${data.fullEvent.id}`,
      states: ['content'],
    },
    {
      name: 'detail-invite-only',
      user: getVisitor,
      path: (data) => `/e/${data.inviteOnlyEvent.id}`,
      states: ['content'],
    },
    {
      name: 'detail-not-found',
      user: getVisitor,
      path: (data) => `/e/${data.draft.id}`,
      states: ['content'],
    },
    { name: 'templates', user: getOrganizer, path: '/templates', states: ALL_STATES },
    {
      name: 'templates-delete',
      user: getOrganizer,
      path: '/templates',
      prepare: ({ page, t }) =>
        page
          .getByRole('button', { name: t('events.templates.delete', { name: 'Friday weekly' }) })
          .click(),
    },
    {
      name: 'organizers-pick',
      user: getOrganizer,
      path: getOrganizersPath,
      prepare: pressButtons('events.organizers.pick'),
    },
    { name: 'organizers', user: getOrganizer, path: getOrganizersPath },
    {
      name: 'organizers-code',
      user: getOrganizer,
      path: getOrganizersPath,
      prepare: pressButtons('events.organizers.invite'),
    },
    { name: 'search', user: getVisitor, path: '/search', states: ALL_STATES },
    {
      name: 'search-filters',
      user: getVisitor,
      path: '/search',
      prepare: pressButtons('search.datePresets.week', 'search.filters.title'),
    },
    {
      name: 'search-no-results',
      user: getVisitor,
      path: '/search',
      prepare: async ({ page, t }) => {
        await page.getByRole('searchbox').fill('Quidditch');
        await page.getByText(t('search.noResults.title')).waitFor();
      },
    },
  ],
});

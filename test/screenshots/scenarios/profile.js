import { defineScenarios } from '../support';

const PAST_EVENTS = [
  { title: 'Autumn Open', guestCount: 2, hoursAgo: 1500, format: 'league' },
  { title: 'Friday Night Fights #40', guestCount: 5, hoursAgo: 650, format: 'single_elim' },
  { title: 'Friday Night Fights #41', guestCount: 6, hoursAgo: 482, format: 'single_elim' },
  {
    title: 'The International Winter Invitational Championship Finals 27',
    guestCount: 10,
    hoursAgo: 100,
    format: 'single_elim',
  },
];
const GUEST_NAMES = ['Ada', 'Noor', 'Tomo', 'Lu', 'Kai', 'Sol', 'Jun', 'Priya', 'Otto', 'Wren'];

async function seedCareer(factories) {
  const organizer = await factories.createUser({ displayName: 'Harbour Club' });
  const player = await factories.createUser({
    displayName: 'Mika',
    games: ['Street Fighter 6', 'Tekken 8', 'Catan'],
    region: 'EU',
    platforms: ['PC', 'Switch'],
    ranks: { 'Street Fighter 6': 'Diamond' },
  });
  const opponent = await factories.createUser({ displayName: 'Maximiliana Kowalski' });
  for (const { guestCount, hoursAgo, ...fields } of PAST_EVENTS) {
    const event = await factories.createEvent(organizer, fields);
    await factories.addApprovedEntry(organizer, event, player);
    await factories.addApprovedEntry(organizer, event, opponent);
    const guests = await factories.addGuests(organizer, event, GUEST_NAMES.slice(0, guestCount));
    await factories.moveEventStart(event, factories.addHoursToNow(0.1));
    for (const { id } of guests) {
      await organizer.api.post(`/events/${event.id}/check-ins`, { entryId: id });
    }
    await factories.generateBracket(organizer, event);
    await factories.playMatches(organizer, event, {
      getScores: (match) => (match.round === 2 && guestCount < 6 ? [0, 2] : [2, 1]),
    });
    await factories.moveEventStart(event, factories.addHoursToNow(-hoursAgo));
  }
  await player.api.put('/account/title', { titleCode: 'championships_1' });
  await factories.createEvent(player, { title: 'Board Game Sunday' });
  await factories.addApprovedEntry(organizer, await factories.createEvent(organizer), player);
  return { organizer, player, opponent, newUser: await factories.createUser() };
}

const getPlayer = (data) => data.player;
const getNewUser = (data) => data.newUser;
const getPlayerPath = (data) => `/users/${data.player.id}`;
const pressButton =
  (key) =>
  ({ page, t }) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();

const CONTENT_ONLY = ['content'];
const WITHOUT_QUERY = ['content', 'offline'];

defineScenarios('profile', {
  seed: seedCareer,
  scenarios: [
    { name: 'profile', user: getPlayer, path: '/profile' },
    { name: 'profile-new', user: getNewUser, path: '/profile', states: CONTENT_ONLY },
    { name: 'edit', user: getPlayer, path: '/edit-profile', states: WITHOUT_QUERY },
    { name: 'other-user', user: (data) => data.opponent, path: getPlayerPath },
    { name: 'other-user-private', user: getNewUser, path: getPlayerPath, states: CONTENT_ONLY },
    { name: 'stats', user: getPlayer, path: '/stats' },
    { name: 'stats-empty', user: getNewUser, path: '/stats', states: CONTENT_ONLY },
    { name: 'achievements', user: getPlayer, path: '/achievements' },
    {
      name: 'badge',
      user: getPlayer,
      path: '/achievements',
      prepare: pressButton('stats.badges.matches_won_1'),
    },
    { name: 'analytics', user: (data) => data.organizer, path: '/analytics' },
    { name: 'analytics-empty', user: getNewUser, path: '/analytics', states: CONTENT_ONLY },
    { name: 'settings', user: getPlayer, path: '/settings', states: WITHOUT_QUERY },
    {
      name: 'settings-visibility',
      user: getPlayer,
      path: '/settings',
      prepare: pressButton('settings.visibilityFields.stats'),
    },
    {
      name: 'settings-sign-out',
      user: getPlayer,
      path: '/settings',
      prepare: pressButton('settings.signOut.action'),
    },
    {
      name: 'notification-settings',
      user: getPlayer,
      path: '/settings/notifications',
      states: WITHOUT_QUERY,
    },
    {
      name: 'player-details',
      user: getPlayer,
      path: '/settings/player-details',
      states: WITHOUT_QUERY,
    },
    { name: 'delete-account', user: getPlayer, path: '/settings/delete-account' },
    {
      name: 'delete-account-confirmation',
      user: getPlayer,
      path: '/settings/delete-account',
      prepare: pressButton('settings.deletion.action'),
    },
  ],
});

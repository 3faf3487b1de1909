import { defineScenarios, pressButtons, runSteps } from '../support';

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
  const deletedUser = await factories.createUser();
  await deletedUser.api.delete('/account');
  return { organizer, player, opponent, deletedUser, newUser: await factories.createUser() };
}

const getPlayer = (data) => data.player;
const getNewUser = (data) => data.newUser;
const getPlayerPath = (data) => `/users/${data.player.id}`;

const closeEditedProfile = runSteps(
  pressButtons('profile.edit.title'),
  ({ page }) => page.getByRole('textbox').first().fill('Mika K.'),
  pressButtons('common.actions.back'),
);

const achievementsScreen = { user: getPlayer, path: '/achievements' };
const settingsScreen = { user: getPlayer, path: '/settings' };

const CONTENT_ONLY = ['content'];
const WITHOUT_QUERY = ['content', 'offline'];

defineScenarios('profile', {
  seed: seedCareer,
  scenarios: [
    { name: 'profile', user: getPlayer, path: '/profile' },
    { name: 'profile-new', user: getNewUser, path: '/profile', states: CONTENT_ONLY },
    { name: 'edit', user: getPlayer, path: '/edit-profile', states: WITHOUT_QUERY },
    { name: 'edit-discard', user: getPlayer, path: '/profile', prepare: closeEditedProfile },
    { name: 'other-user', user: (data) => data.opponent, path: getPlayerPath },
    { name: 'other-user-private', user: getNewUser, path: getPlayerPath, states: CONTENT_ONLY },
    {
      name: 'other-user-deleted',
      user: getPlayer,
      path: (data) => `/users/${data.deletedUser.id}`,
      states: CONTENT_ONLY,
    },
    { name: 'stats', user: getPlayer, path: '/stats' },
    { name: 'stats-empty', user: getNewUser, path: '/stats', states: CONTENT_ONLY },
    { name: 'achievements', ...achievementsScreen },
    { name: 'achievements-none', ...achievementsScreen, user: getNewUser, states: CONTENT_ONLY },
    {
      name: 'achievements-title',
      ...achievementsScreen,
      prepare: pressButtons('stats.achievements.titleLabel'),
    },
    { name: 'badge', ...achievementsScreen, prepare: pressButtons('stats.badges.matches_won_1') },
    {
      name: 'badge-locked',
      ...achievementsScreen,
      prepare: pressButtons('stats.badges.championships_5'),
    },
    {
      name: 'badge-earned',
      user: getPlayer,
      path: '/achievements?badgeCode=championships_1',
      states: CONTENT_ONLY,
    },
    { name: 'analytics', user: (data) => data.organizer, path: '/analytics' },
    { name: 'analytics-empty', user: getNewUser, path: '/analytics', states: CONTENT_ONLY },
    { name: 'settings', ...settingsScreen, states: WITHOUT_QUERY },
    { name: 'settings-language', ...settingsScreen, prepare: pressButtons('settings.language') },
    { name: 'settings-theme', ...settingsScreen, prepare: pressButtons('settings.theme') },
    {
      name: 'settings-visibility',
      ...settingsScreen,
      prepare: pressButtons('settings.visibilityFields.stats'),
    },
    {
      name: 'settings-sign-out',
      ...settingsScreen,
      prepare: pressButtons('settings.signOut.action'),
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
    {
      name: 'player-details-rank',
      user: getPlayer,
      path: '/settings/player-details',
      prepare: pressButtons('Street Fighter 6'),
    },
    { name: 'delete-account', user: getPlayer, path: '/settings/delete-account' },
    {
      name: 'delete-account-confirmation',
      user: getPlayer,
      path: '/settings/delete-account',
      prepare: pressButtons('settings.deletion.action'),
    },
  ],
});

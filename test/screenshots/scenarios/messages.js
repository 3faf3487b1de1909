import { getDirectThread, joinAsTeam, listRooms, sendMessage } from '../../../dev/client/community';
import { defineScenarios } from '../support';

const PLAYER_NAMES = ['Ada', 'Renji', 'Maximiliana Fontaine', 'Lu', 'Tomo', 'Noor'];

async function seedConversations(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const players = [];
  for (const displayName of PLAYER_NAMES) {
    players.push(await factories.createUser({ displayName }));
  }
  const [player, teammate, secondTeammate, rival] = players;
  const event = await factories.createEvent(organizer, {
    title: 'Harbour City Winter Championship: Open Qualifier, Second Leg',
    gameTitle: 'Rocket League',
    format: 'league',
    teamSize: 3,
    maxParticipants: 24,
    autoApprove: true,
  });
  await joinAsTeam(event, 'Night Owls', players.slice(0, 3));
  await joinAsTeam(event, 'Redline', players.slice(3));
  for (const name of ['Low Ping', 'Harbour Three', 'Zero Boost', 'Aerial View']) {
    const guestNames = [1, 2, 3].map((number) => `${name} ${number}`);
    await organizer.api.post(`/events/${event.id}/teams`, { name, guestNames });
  }
  await factories.splitGroups(organizer, event, 2);
  await factories.generateBracket(organizer, event);
  await factories.playMatches(organizer, event, { count: 1 });

  const [{ thread: teamThread }, { thread: groupThread }] = await listRooms(player, event);
  const directThread = await getDirectThread(player, event, organizer);
  const messages = [
    [teammate, groupThread, 'Good luck, everyone'],
    [player, directThread, 'Hi! Can we warm up on the stage PCs before our first match?'],
    [organizer, directThread, 'Yes, from 18:00.'],
    [organizer, directThread, 'Bring your own controllers and a USB cable. We have headsets.'],
    [player, directThread, 'Perfect, thanks'],
    [teammate, teamThread, 'Warm-up at six?'],
    [player, teamThread, 'Works for me'],
    [secondTeammate, teamThread, 'Same.'],
    [secondTeammate, teamThread, 'I watched their last series: they always fake the kick-off.'],
  ];
  for (const [sender, thread, body] of messages) {
    await sendMessage(sender, thread, body);
  }
  await player.api.put(`/mutes/${rival.id}`);
  return { organizer, player, event, directThread, groupThread };
}

const getPlayer = (data) => data.player;
const getThreadPath = (data) => `/thread?threadId=${data.directThread.id}`;
const getRoomPath = (data) => `/e/${data.event.id}/room`;

const createTabOpener =
  (key) =>
  ({ page, t }) =>
    page.getByRole('tab', { name: t(key) }).click();

const ALL_STATES = ['content', 'loading', 'empty', 'error', 'offline'];

defineScenarios('messages', {
  seed: seedConversations,
  scenarios: [
    { name: 'threads', user: getPlayer, path: '/messages', states: ALL_STATES },
    { name: 'thread', user: getPlayer, path: getThreadPath, states: ALL_STATES },
    {
      name: 'thread-not-sent',
      user: getPlayer,
      path: getThreadPath,
      prepare: async ({ page, t }) => {
        await page.route('**/threads/*/messages', (route) =>
          route.request().method() === 'POST' ? route.abort() : route.fallback(),
        );
        await page.getByRole('textbox').fill('One more question about the stage');
        await page.getByRole('button', { name: t('messages.chat.send') }).click();
        await page.getByText(t('messages.chat.notSent')).waitFor();
      },
    },
    {
      name: 'message-actions',
      user: getPlayer,
      path: getThreadPath,
      prepare: ({ page }) => page.getByText('Yes, from 18:00.').click(),
    },
    {
      name: 'user-actions',
      user: getPlayer,
      path: getThreadPath,
      prepare: ({ page, t }) =>
        page.getByRole('button', { name: t('common.actions.more') }).click(),
    },
    { name: 'room', user: getPlayer, path: getRoomPath, states: ALL_STATES },
    {
      name: 'room-members',
      user: getPlayer,
      path: (data) => `${getRoomPath(data)}?threadId=${data.groupThread.id}`,
      prepare: createTabOpener('messages.room.tabs.members'),
    },
    {
      name: 'room-matches',
      user: getPlayer,
      path: getRoomPath,
      prepare: createTabOpener('messages.room.tabs.matches'),
    },
    { name: 'muted-users', user: getPlayer, path: '/muted-users', states: ALL_STATES },
  ],
});

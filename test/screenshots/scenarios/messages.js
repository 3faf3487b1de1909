import { getDirectThread, joinAsTeam, listRooms, sendMessage } from '../../../dev/client/community';
import {
  ALL_STATES,
  defineScenarios,
  fillField,
  pressButtons,
  runSteps,
  selectTab,
} from '../support';

const PLAYER_NAMES = ['Ada', 'Renji', 'Maximiliana Fontaine', 'Lu', 'Tomo', 'Noor'];

/** A league without matches, with a muted user's message and the thread of a removed player. */
async function seedUnstartedLeague(factories, { organizer, player, mutedUser }) {
  const league = await factories.createEvent(organizer, { title: 'Club Night', format: 'league' });
  const removedUser = await factories.createUser({ displayName: 'Priya' });
  await factories.addApprovedEntry(organizer, league, player);
  await factories.addApprovedEntry(organizer, league, mutedUser);
  const entry = await factories.addApprovedEntry(organizer, league, removedUser);
  const closedThread = await getDirectThread(removedUser, league, organizer);
  await sendMessage(removedUser, closedThread, 'Sorry, I have to work that evening.');
  await organizer.api.patch(`/entries/${entry.id}`, { status: 'removed' });

  await factories.splitGroups(organizer, league, 1);
  const [{ thread }] = await listRooms(player, league);
  await sendMessage(mutedUser, thread, 'Easy group');
  await sendMessage(player, thread, 'See you on Friday');
  return { league, closedThread };
}

async function seedConversations(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const players = [];
  for (const displayName of PLAYER_NAMES) {
    players.push(await factories.createUser({ displayName }));
  }
  const [player, teammate, secondTeammate] = players;
  const mutedUser = await factories.createUser({ displayName: 'Otto' });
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
  await player.api.put(`/mutes/${mutedUser.id}`);
  return {
    organizer,
    player,
    event,
    directThread,
    groupThread,
    ...(await seedUnstartedLeague(factories, { organizer, player, mutedUser })),
  };
}

const getPlayer = (data) => data.player;
const getThreadPath = (data) => `/thread?threadId=${data.directThread.id}`;
const getRoomPath = (data) => `/e/${data.event.id}/room`;
const getLeagueRoomPath = (data) => `/e/${data.league.id}/room`;

const abortMessageWrites = ({ page }) =>
  page.route('**/threads/*/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );

const sendFailingMessage = runSteps(
  abortMessageWrites,
  fillField('messages.chat.inputLabel', 'One more question about the stage'),
  pressButtons('messages.chat.send'),
  ({ page, t }) => page.getByText(t('messages.chat.notSent')).waitFor(),
);

const threadScreen = { user: getPlayer, path: getThreadPath };
const roomScreen = { user: getPlayer, path: getRoomPath };

defineScenarios('messages', {
  seed: seedConversations,
  scenarios: [
    { name: 'threads', user: getPlayer, path: '/messages', states: ALL_STATES },
    { name: 'thread', ...threadScreen, states: ALL_STATES },
    { name: 'thread-not-sent', ...threadScreen, prepare: sendFailingMessage },
    {
      name: 'thread-closed',
      user: (data) => data.organizer,
      path: (data) => `/thread?threadId=${data.closedThread.id}`,
      states: ['content'],
    },
    { name: 'message-actions', ...threadScreen, prepare: pressButtons(/Yes, from/) },
    {
      name: 'message-actions-not-sent',
      ...threadScreen,
      prepare: runSteps(sendFailingMessage, pressButtons('One more question')),
    },
    { name: 'user-actions', ...threadScreen, prepare: pressButtons('common.actions.more') },
    { name: 'room', ...roomScreen, states: ALL_STATES },
    { name: 'room-muted', user: getPlayer, path: getLeagueRoomPath, states: ['content'] },
    {
      name: 'room-members',
      user: getPlayer,
      path: (data) => `${getRoomPath(data)}?threadId=${data.groupThread.id}`,
      prepare: selectTab('messages.room.tabs.members'),
    },
    { name: 'room-matches', ...roomScreen, prepare: selectTab('messages.room.tabs.matches') },
    {
      name: 'room-matches-empty',
      user: getPlayer,
      path: getLeagueRoomPath,
      prepare: selectTab('messages.room.tabs.matches'),
    },
    { name: 'muted-users', user: getPlayer, path: '/muted-users', states: ALL_STATES },
  ],
});

import { getDirectThread, joinAsTeam, listRooms, sendMessage } from '../../dev/client/community';
import { expect, goOffline, goOnline, restartApp, test } from './support';

async function createDirectChat(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const player = await factories.createUser({ displayName: 'Renji' });
  const event = await factories.createEvent(organizer);
  await factories.addApprovedEntry(organizer, event, player);
  const thread = await getDirectThread(player, event, organizer);
  return { organizer, player, event, thread, path: `/thread?threadId=${thread.id}` };
}

async function createTeamChat(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const captain = await factories.createUser({ displayName: 'Ada' });
  const teammate = await factories.createUser({ displayName: 'Lu' });
  const event = await factories.createEvent(organizer, { teamSize: 2, autoApprove: true });
  await joinAsTeam(event, 'Night Owls', [captain, teammate]);
  const [{ thread }] = await listRooms(captain, event);
  return { organizer, captain, teammate, event, thread, path: `/e/${event.id}/room` };
}

const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });

async function typeAndSend(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('an organizer and a player chat live', async ({ factories, openApp }) => {
  const { organizer, player, event, path } = await createDirectChat(factories);
  const organizerPage = await openApp(organizer, `/thread?eventId=${event.id}&userId=${player.id}`);
  const playerPage = await openApp(player, path);
  await expect(playerPage.getByText('No messages yet')).toBeVisible();

  await typeAndSend(organizerPage, 'Bring your own controller');
  await expect(playerPage.getByText('Bring your own controller')).toBeVisible();
  await typeAndSend(playerPage, 'Will do');

  await expect(organizerPage.getByText('Will do')).toBeVisible();
  await expect(playerPage.getByText('Will do')).toHaveCount(1);
});

test('the unread count rises live and clears on reading', async ({ factories, openApp }) => {
  const { organizer, player, thread } = await createDirectChat(factories);
  await sendMessage(organizer, thread, 'Doors open at six');
  const page = await openApp(player, '/messages');
  await expect(page.getByRole('button', { name: /Mika.*1 unread/ })).toBeVisible();

  await sendMessage(organizer, thread, 'See you there');
  await page.getByRole('button', { name: /Mika.*2 unread/ }).click();
  await expect(page.getByText('Doors open at six')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Mika, Friday Night Fights, See you there' }),
  ).toBeVisible();
});

test('a failed message and a draft survive a restart', async ({ factories, openApp }) => {
  const { organizer, player, thread, path } = await createDirectChat(factories);
  const page = await openApp(player, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await goOffline(page);
  await typeAndSend(page, 'My train is late');
  await getComposer(page).fill('Start without');
  await expect(page.getByText('Not sent')).toBeVisible();

  await restartApp(page, path);
  await expect(getComposer(page)).toHaveValue('Start without');
  await goOnline(page);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect
    .poll(async () => (await organizer.api.get(`/threads/${thread.id}/messages`)).items)
    .toMatchObject([{ body: 'My train is late' }]);
  await expect(page.getByText('Not sent')).toBeHidden();
});

test('a long thread opens at its end and loads older pages', async ({ factories, openApp }) => {
  const { organizer, player, thread, path } = await createDirectChat(factories);
  for (let number = 1; number <= 80; number += 1) {
    await sendMessage(number % 2 ? organizer : player, thread, `Message ${number}`);
  }
  const page = await openApp(player, path);
  await expect(page.getByText('Message 80')).toBeInViewport();
  await sendMessage(organizer, thread, 'Message 81');
  await expect(page.getByText('Message 81')).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('muting a teammate hides their messages', async ({ factories, openApp }) => {
  const { captain, teammate, thread, path } = await createTeamChat(factories);
  await sendMessage(teammate, thread, 'Wake up');
  const page = await openApp(captain, path);

  await page.getByText('Wake up').click();
  await page.getByRole('button', { name: 'Mute Lu' }).click();

  await expect(page.getByText('Muted message')).toBeVisible();
  await expect(page.getByText('Wake up')).toBeHidden();
});

test('a reported message reaches the organizer', async ({ factories, openApp }) => {
  const { organizer, captain, teammate, event, thread, path } = await createTeamChat(factories);
  await sendMessage(teammate, thread, 'Uninstall the game');
  const page = await openApp(captain, path);

  await page.getByText('Uninstall the game').click();
  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('This happens every match.');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText(/^Report sent/)).toBeVisible();
  expect((await organizer.api.get(`/events/${event.id}/reports`)).items).toMatchObject([
    { messageBody: 'Uninstall the game', targetUserId: teammate.id },
  ]);
});

test('the room closes for a removed player', async ({ factories, openApp }) => {
  const { organizer, captain, teammate, event, thread, path } = await createTeamChat(factories);
  const page = await openApp(teammate, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await sendMessage(captain, thread, 'Our plan');
  await expect(page.getByText('Our plan')).toBeVisible();
  const { entry } = await teammate.api.get(`/events/${event.id}/participation`);

  await organizer.api.patch(`/entries/${entry.id}`, { status: 'removed' });

  await expect(page.getByText('No room yet')).toBeVisible();
});

test('a group room lists its members and matches', async ({ factories, openApp }) => {
  const { organizer, player, event } = await createDirectChat(factories);
  await factories.addGuests(organizer, event, 3);
  await factories.splitGroups(organizer, event, 2);
  const page = await openApp(player, `/e/${event.id}/room`);

  await page.getByRole('tab', { name: /Members/ }).click();
  await expect(page.getByText(/^Guest \d$/)).toHaveCount(1);
  await page.getByRole('tab', { name: 'Matches' }).click();
  await expect(page.getByText('No matches yet')).toBeVisible();
  await factories.generateBracket(organizer, event);

  await expect(page.getByRole('button', { name: /^Renji vs Guest/ })).toBeVisible();
});

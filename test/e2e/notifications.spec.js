import { expect, test } from './support';

const NOTIFICATIONS_GRANTED = { deviceState: { notificationPermission: 'granted' } };
const WORKER_TIMEOUT = { timeout: 45_000 };

const listScheduled = (page) => page.evaluate(() => window.standIns.notifications.listScheduled());
const listDisplayed = (page) => page.evaluate(() => window.standIns.notifications.listDisplayed());
const pressNotification = (page, { id }) =>
  page.evaluate((notificationId) => window.standIns.notifications.press(notificationId), id);

let organizer;
let player;
let event;

test.beforeEach(async ({ factories }) => {
  organizer = await factories.createUser();
  player = await factories.createUser();
  event = await factories.createEvent(organizer, { title: 'Winter Cup' });
});

test('an approval reaches the bell, and a tap in the inbox opens the event', async ({
  factories,
  openApp,
}) => {
  const page = await openApp(player, '/');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await factories.addApprovedEntry(organizer, event, player);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: "Unread, You're in" }).click();

  await expect(page).toHaveURL(new RegExp(`/e/${event.id}$`));
  await expect
    .poll(() => player.api.get('/notifications/unread-count'))
    .toEqual({ unreadCount: 0 });
});

test('marks all notifications as read', async ({ factories, openApp }) => {
  await factories.addApprovedEntry(organizer, event, player);
  await organizer.api.post(`/events/${event.id}/cancel`);
  const page = await openApp(player, '/notifications');
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(2);

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
});

test('the worker emails a cancellation', async ({ factories, stack }) => {
  await factories.addApprovedEntry(organizer, event, player);

  await organizer.api.post(`/events/${event.id}/cancel`);

  const message = await stack.mailbox.takeMessage(player.email, ({ subject }) =>
    subject.startsWith('Cancelled'),
  );
  expect(message.text).toContain('Winter Cup has been cancelled.');
});

test('the worker puts a due reminder in the inbox', async ({ factories, openApp }) => {
  await factories.addApprovedEntry(organizer, event, player);
  const page = await openApp(player, '/notifications');

  await factories.moveEventStart(event, factories.addHoursToNow(0.4));

  await expect(page.getByText('Starting soon')).toBeVisible(WORKER_TIMEOUT);
});

test('a withdrawal cancels the reminders on the phone', async ({ factories, openApp }) => {
  const entry = await factories.addApprovedEntry(organizer, event, player);
  const page = await openApp(player, '/calendar');
  await expect.poll(() => listScheduled(page)).toHaveLength(2);

  await player.api.patch(`/entries/${entry.id}`, { status: 'withdrawn' });

  await expect.poll(() => listScheduled(page)).toEqual([]);
});

test('a tap on a reminder opens its event', async ({ factories, openApp }) => {
  await factories.addApprovedEntry(organizer, event, player);
  const page = await openApp(player, '/calendar');
  await expect.poll(() => listScheduled(page)).toHaveLength(2);

  await pressNotification(page, (await listScheduled(page))[0]);

  await expect(page).toHaveURL(new RegExp(`/e/${event.id}$`));
});

test('a live match raises an alert that opens the match', async ({ factories, openApp }) => {
  await factories.addApprovedEntry(organizer, event, player);
  await factories.addGuests(organizer, event, 1);
  const [match] = factories.listReadyMatches(await factories.generateBracket(organizer, event));
  const page = await openApp(player, '/calendar', NOTIFICATIONS_GRANTED);
  await expect.poll(() => listScheduled(page)).toHaveLength(2);

  await organizer.api.post(`/matches/${match.id}/start`, { station: '4' });
  await expect.poll(() => listDisplayed(page)).toMatchObject([{ title: "You're up · Station 4" }]);
  await pressNotification(page, (await listDisplayed(page))[0]);

  await expect(page).toHaveURL(new RegExp(`/e/${event.id}/bracket.*matchId=${match.id}`));
});

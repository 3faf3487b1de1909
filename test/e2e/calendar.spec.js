import moment from 'moment';

import { lightColors } from '../../src/theme/colors';
import { expect, goOffline, restartApp, test } from './support';

const EVENT_DAY = moment.utc().add(1, 'month').date(15).startOf('day');

const getTimeRange = (startHour, endHour) => ({
  startAt: EVENT_DAY.clone().hour(startHour).toISOString(),
  endAt: EVENT_DAY.clone().hour(endHour).toISOString(),
});

const convertToCssColor = (hexColor) =>
  `rgb(${hexColor
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16))
    .join(', ')})`;

const getEventCard = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

const openEventDay = async (page) => {
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('button', { name: EVENT_DAY.format('dddd D MMMM') }).click();
};

let organizer;
let player;
let joinedEvent;

test.beforeEach(async ({ factories }) => {
  organizer = await factories.createUser();
  player = await factories.createUser();
  joinedEvent = await factories.createEvent(organizer, {
    title: 'Noon Cup',
    ...getTimeRange(12, 16),
  });
  await factories.addApprovedEntry(organizer, joinedEvent, player);
});

test('shows two overlapping events in red, and not one that only adjoins', async ({
  factories,
  openApp,
}) => {
  for (const fields of [
    { title: 'Tea Cup', ...getTimeRange(15, 18) },
    { title: 'Night Cup', ...getTimeRange(18, 22) },
  ]) {
    await factories.applyToEvent(player, await factories.createEvent(organizer, fields));
  }
  const page = await openApp(player, '/calendar');

  await openEventDay(page);

  const errorColor = convertToCssColor(lightColors.error);
  await expect(page.getByRole('button', { name: '3 events, times overlap' })).toBeVisible();
  await expect(getEventCard(page, 'Noon Cup')).toHaveCSS('border-color', errorColor);
  await expect(getEventCard(page, 'Noon Cup')).toContainText('Overlaps with Tea Cup');
  await expect(getEventCard(page, 'Tea Cup')).toHaveCSS('border-color', errorColor);
  await expect(getEventCard(page, 'Tea Cup')).toContainText('Overlaps with Noon Cup');
  await expect(getEventCard(page, 'Night Cup')).not.toHaveCSS('border-color', errorColor);
});

test('follows an entry from pending to approved', async ({ factories, openApp }) => {
  const event = await factories.createEvent(organizer, {
    title: 'Night Cup',
    ...getTimeRange(18, 22),
  });
  const entry = await factories.applyToEvent(player, event);
  const page = await openApp(player, '/calendar');
  await expect(getEventCard(page, 'Night Cup')).toContainText('Pending');

  await organizer.api.patch(`/entries/${entry.id}`, { status: 'approved' });

  await expect(getEventCard(page, 'Night Cup')).toContainText('Approved');
});

test('warns of an overlap on Event detail without blocking Apply', async ({
  factories,
  openApp,
}) => {
  const event = await factories.createEvent(organizer, getTimeRange(15, 18));

  const page = await openApp(player, `/e/${event.id}`);

  await expect(page.getByText('Overlaps with Noon Cup')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeEnabled();
});

test('explains that reminders are off when notifications are denied', async ({ openApp }) => {
  const page = await openApp(player, '/calendar', {
    deviceState: { notificationPermission: 'denied' },
  });

  await expect(page.getByText('Reminders are off')).toBeVisible();
  await page.getByRole('button', { name: 'Turn on' }).click();

  expect(await page.evaluate(() => window.standIns.outputs.getLast('settings'))).toBe(true);
});

test('stays readable offline after a restart', async ({ openApp }) => {
  const page = await openApp(player, '/calendar');
  await expect(getEventCard(page, 'Noon Cup')).toBeVisible();

  await goOffline(page);
  await restartApp(page, '/calendar');
  await openEventDay(page);

  await expect(getEventCard(page, 'Noon Cup')).toBeVisible();
});

test('adds an event to the calendar as an iCalendar file', async ({ openApp }) => {
  const page = await openApp(player, `/e/${joinedEvent.id}`);
  const getOpenedUrl = () => page.evaluate(() => window.standIns.outputs.getLast('opened'));

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect.poll(getOpenedUrl).toBeTruthy();
  const response = await fetch(await getOpenedUrl());
  expect(await response.text()).toContain('SUMMARY:Noon Cup');
});

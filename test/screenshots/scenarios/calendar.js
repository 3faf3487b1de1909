import moment from 'moment';

import { defineScenarios } from '../support';

const getTimeRange = (dayOffset, startHour, durationHours) => {
  const start = moment.utc().add(dayOffset, 'days').startOf('day').hour(startHour);
  return { startAt: start.toISOString(), endAt: start.add(durationHours, 'hours').toISOString() };
};

const APPROVED_EVENTS = [
  {
    title: 'Friday Night Fights #42',
    gameTitle: 'Street Fighter 6',
    isOnsite: true,
    venue: 'Pixel Hall',
    ...getTimeRange(2, 18, 4),
  },
  { title: 'Blitz Open', gameTitle: 'Chess', ...getTimeRange(6, 14, 3) },
  { title: 'Weekend LAN', gameTitle: 'Rocket League', ...getTimeRange(12, 10, 32) },
];
const PENDING_EVENT = {
  title: 'The Harbour City Winter Invitational Championship, Season 12',
  gameTitle: 'Valorant',
  ...getTimeRange(2, 20, 3),
};

const getPlayer = (data) => data.player;

defineScenarios('calendar', {
  seed: async (factories) => {
    const organizer = await factories.createUser();
    const player = await factories.createUser();
    for (const fields of APPROVED_EVENTS) {
      await factories.addApprovedEntry(
        organizer,
        await factories.createEvent(organizer, fields),
        player,
      );
    }
    const pendingEvent = await factories.createEvent(organizer, PENDING_EVENT);
    await factories.applyToEvent(player, pendingEvent);
    return { player, pendingEvent };
  },
  scenarios: [
    {
      name: 'month',
      user: getPlayer,
      path: '/calendar',
      states: ['content', 'loading', 'empty', 'error', 'offline'],
    },
    {
      name: 'overlap',
      user: getPlayer,
      path: '/calendar',
      prepare: async ({ page, t }) => {
        if (!moment.utc(PENDING_EVENT.startAt).isSame(moment.utc(), 'month')) {
          await page.getByRole('button', { name: t('calendar.nextMonth') }).click();
        }
        await page.getByRole('button', { name: t('calendar.overlapping') }).click();
      },
    },
    {
      name: 'reminders-denied',
      user: getPlayer,
      path: '/calendar',
      deviceState: { notificationPermission: 'denied' },
      states: ['content'],
    },
    {
      name: 'reminders-inexact',
      user: getPlayer,
      path: '/calendar',
      deviceState: { areExactAlarmsAllowed: false },
      states: ['content'],
    },
    {
      name: 'overlap-warning',
      user: getPlayer,
      path: (data) => `/e/${data.pendingEvent.id}`,
      states: ['content'],
    },
  ],
});

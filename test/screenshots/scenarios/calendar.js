import moment from 'moment';

import { ALL_STATES, defineScenarios, pressButtons, scrollToText } from '../support';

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
    const mutedUser = await factories.createUser({ mutedNotificationCategories: ['reminders'] });
    return { player, mutedUser, pendingEvent };
  },
  scenarios: [
    { name: 'month', user: getPlayer, path: '/calendar', states: ALL_STATES },
    { name: 'agenda', user: getPlayer, path: '/calendar', prepare: scrollToText('Weekend LAN') },
    {
      name: 'overlap',
      user: getPlayer,
      path: '/calendar',
      prepare: async (context) => {
        if (!moment.utc(PENDING_EVENT.startAt).isSame(moment.utc(), 'month')) {
          await pressButtons('calendar.nextMonth')(context);
        }
        await pressButtons('calendar.overlapping')(context);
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
      name: 'reminders-muted',
      user: (data) => data.mutedUser,
      path: '/calendar',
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

import moment from 'moment';

import { buildCalendarEvent } from '../../../test/support/calendarEvents';
import i18n from '../../i18n';
import { MAX_SCHEDULED_REMINDERS, planReminders } from './reminders';

const listFireTimes = (events) =>
  planReminders(events, i18n.t).map(({ fireAt }) => new Date(fireAt).toISOString());

test('plans reminders 24 hours and 30 minutes before the start', () => {
  expect(listFireTimes([buildCalendarEvent({ start: '2040-03-07T18:00Z' })])).toEqual([
    '2040-03-06T18:00:00.000Z',
    '2040-03-07T17:30:00.000Z',
  ]);
});

test('plans no reminder for a time that has passed', () => {
  const start = moment().add(2, 'hours');

  expect(listFireTimes([buildCalendarEvent({ start })])).toEqual([
    start.subtract(30, 'minutes').toISOString(),
  ]);
});

test.each([{ entryStatus: 'pending' }, { entryStatus: 'waitlisted' }, { status: 'completed' }])(
  'plans no reminder for %p',
  (fields) => {
    expect(listFireTimes([buildCalendarEvent(fields)])).toEqual([]);
  },
);

test('keeps the nearest reminders when there are too many', () => {
  const laterEvents = Array.from({ length: MAX_SCHEDULED_REMINDERS }, () =>
    buildCalendarEvent({ start: '2041-01-01T18:00Z' }),
  );

  const fireTimes = listFireTimes([
    ...laterEvents,
    buildCalendarEvent({ start: '2040-03-07T18:00Z' }),
  ]);

  expect(fireTimes).toHaveLength(MAX_SCHEDULED_REMINDERS);
  expect(fireTimes[0]).toBe('2040-03-06T18:00:00.000Z');
});

import { buildCalendarEvent } from '../../../test/support/calendarEvents';
import { addRanges, listEventsOnDay, listOverlappingEvents, summarizeMonth } from './schedule';

const buildEvents = (...specifications) => addRanges(specifications.map(buildCalendarEvent));

describe('listOverlappingEvents', () => {
  test.each([
    ['starts when the first ends', '2040-03-07T18:00', 0],
    ['starts a minute before the first ends', '2040-03-07T17:59', 1],
    ['ends when the first starts', '2040-03-07T12:00', 0],
    ['lies within the first', '2040-03-07T15:00', 1],
  ])('counts an event that %s', (_description, start, expectedCount) => {
    const events = buildEvents({ start: '2040-03-07T14:00', hours: 4 }, { start });

    expect(listOverlappingEvents(events[0], events)).toHaveLength(expectedCount);
  });
});

describe('listEventsOnDay', () => {
  test('includes an event that continues from the day before', () => {
    const events = buildEvents({ start: '2040-03-07T23:00' });

    expect(listEventsOnDay(events, '2040-03-08')).toEqual(events);
  });

  test('omits an event that ends at the midnight that starts the day', () => {
    expect(listEventsOnDay(buildEvents({ start: '2040-03-07T22:00' }), '2040-03-08')).toEqual([]);
  });
});

test('summarizeMonth flags only the days of overlapping events', () => {
  const events = buildEvents(
    { start: '2040-02-07T14:00' },
    { start: '2040-02-07T15:00' },
    { start: '2040-02-29T10:00' },
    { start: '2040-02-29T12:00' },
  );

  expect(summarizeMonth(events, '2040-02-15')).toMatchObject({
    '2040-02-01': { eventCount: 0, hasOverlap: false },
    '2040-02-07': { eventCount: 2, hasOverlap: true },
    '2040-02-29': { eventCount: 2, hasOverlap: false },
  });
});

import moment from 'moment';

import { buildFromSchema } from '../../dev/fakeApi/schemas';
import { createUuid } from '../../src/utils/uuid';

/** Builds an approved, two-hour event. `start` is anything that moment parses. */
export const buildCalendarEvent = ({
  start = moment().add(3, 'days'),
  hours = 2,
  entryStatus = 'approved',
  ...fields
} = {}) =>
  buildFromSchema('EventSummary', {
    id: createUuid(),
    title: 'Winter Cup',
    startAt: moment(start).toISOString(),
    endAt: moment(start).add(hours, 'hours').toISOString(),
    status: 'published',
    myEntry: { id: createUuid(), status: entryStatus, checkedIn: false, teamId: null },
    ...fields,
  });

/** The handler reads `events` at each request, so a test can change the array. */
export const createCalendarHandlers = (events) => ({
  listCalendarEvents: () => ({ items: events, nextCursor: null }),
});

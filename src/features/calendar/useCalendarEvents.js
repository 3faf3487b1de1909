import moment from 'moment';
import { useMemo } from 'react';

import { calendarEventList } from './api';
import { addRanges } from './schedule';

const PAGE_SIZE = 200;

/**
 * Returns the user's joined events from the start of this month, or of the month of `day` if
 * that is earlier. This month and all later ones share one cache entry, so they open offline.
 */
const useCalendarEvents = (day) => {
  const firstMonth = moment.min(moment(), moment(day)).startOf('month');
  const args = {
    minEndAt: firstMonth.toISOString(),
    isCurrentMonth: firstMonth.isSame(moment(), 'month'),
    limit: PAGE_SIZE,
  };
  const query = calendarEventList.useList(args, { shouldLoadAll: true });
  const events = useMemo(() => addRanges(query.items), [query.items]);
  return { events, query };
};

export default useCalendarEvents;

import moment from 'moment';

export const DAY_FORMAT = moment.HTML5_FMT.DATE;

const parseRange = ({ startAt, endAt }) => ({ start: moment(startAt), end: moment(endAt) });

/** Ranges exclude their end: one that ends at 18:00 does not intersect one that starts then. */
const isIntersecting = (first, second) =>
  first.start.isBefore(second.end) && second.start.isBefore(first.end);

/** Adds a `range` of moments to each event. The other functions need it. */
export const addRanges = (events) =>
  events.map((event) => ({ ...event, range: parseRange(event) }));

/** Returns the other `events` whose time intersects that of `event`. */
export const listOverlappingEvents = (event, events) => {
  const range = parseRange(event);
  return events.filter((other) => other.id !== event.id && isIntersecting(range, other.range));
};

/** `day` is in DAY_FORMAT, in the device's time zone. */
export const listEventsOnDay = (events, day) => {
  const dayRange = { start: moment(day), end: moment(day).add(1, 'day') };
  return events.filter((event) => isIntersecting(dayRange, event.range));
};

export const listEventsAfterDay = (events, day) =>
  events.filter((event) => event.range.start.isAfter(day, 'day'));

/** Returns `{[day]: {eventCount, hasOverlap}}` for each day of the month of `dayInMonth`. */
export const summarizeMonth = (events, dayInMonth) => {
  const month = moment(dayInMonth);
  const days = Array.from({ length: month.daysInMonth() }, (_element, index) =>
    month
      .clone()
      .date(index + 1)
      .format(DAY_FORMAT),
  );
  const summarizeDay = (day) => {
    const dayEvents = listEventsOnDay(events, day);
    return {
      eventCount: dayEvents.length,
      hasOverlap: dayEvents.some((event) => listOverlappingEvents(event, events).length > 0),
    };
  };
  return Object.fromEntries(days.map((day) => [day, summarizeDay(day)]));
};

import moment from 'moment-timezone';

const DEFAULT_START_HOUR = 19;
const DEFAULT_DURATION_MINUTES = 180;
const DEFAULT_CHECK_IN_OFFSET_MINUTES = -60;
const DATE_NAMES = ['startAt', 'endAt', 'checkInOpensAt'];

const addMinutes = (timestamp, minuteCount) =>
  moment(timestamp).add(minuteCount, 'minutes').toISOString();

const mapDates = (schedule, convertDate) =>
  Object.fromEntries(
    DATE_NAMES.map((name) => [name, schedule[name] && convertDate(schedule[name])]),
  );

/** Returns a schedule that starts in the evening, one week from today. Offsets may be null. */
export const createSchedule = (
  timeZone,
  { endOffsetMinutes, checkInOffsetMinutes = null } = {},
) => {
  const start = moment.tz(timeZone).add(1, 'week').hour(DEFAULT_START_HOUR).startOf('hour');
  return {
    startAt: start.toISOString(),
    endAt: addMinutes(start, endOffsetMinutes ?? DEFAULT_DURATION_MINUTES),
    checkInOpensAt: checkInOffsetMinutes === null ? null : addMinutes(start, checkInOffsetMinutes),
  };
};

/** What the server uses while `checkInOpensAt` is null. */
export const getDefaultCheckIn = (startAt) =>
  startAt && addMinutes(startAt, DEFAULT_CHECK_IN_OFFSET_MINUTES);

/** Moves the end and check-in together with the start. */
export const moveSchedule = (schedule, startAt) => {
  if (!schedule.startAt) {
    return { startAt, endAt: schedule.endAt ?? addMinutes(startAt, DEFAULT_DURATION_MINUTES) };
  }
  const shift = moment(startAt).diff(schedule.startAt);
  return mapDates(schedule, (date) => moment(date).add(shift).toISOString());
};

/** Keeps the wall-clock times, which the organizer meant in the new zone. */
export const changeTimeZone = (schedule, timeZone) => ({
  timeZone,
  ...mapDates(schedule, (date) =>
    moment.tz(date, schedule.timeZone).tz(timeZone, true).toISOString(),
  ),
});

/** Moves `schedule` to the first later week in which it starts in the future. */
export const repeatSchedule = (schedule) => {
  const start = moment.tz(schedule.startAt, schedule.timeZone);
  const elapsedWeekCount = Math.max(moment.tz(schedule.timeZone).diff(start, 'weeks'), 0);
  return moveSchedule(schedule, start.add(elapsedWeekCount + 1, 'weeks').toISOString());
};

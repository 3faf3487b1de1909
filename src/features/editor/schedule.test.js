import { changeTimeZone, createSchedule, moveSchedule, repeatSchedule } from './schedule';

const SCHEDULE = {
  startAt: '2027-03-08T00:00:00.000Z',
  endAt: '2027-03-08T03:00:00.000Z',
  checkInOpensAt: null,
  timeZone: 'America/New_York',
};

const setCurrentTime = (timestamp) => jest.useFakeTimers({ now: new Date(timestamp) });

afterEach(() => jest.useRealTimers());

test("a template's offsets count from an evening start one week ahead", () => {
  setCurrentTime('2027-01-10T03:00:00Z');

  expect(createSchedule('Asia/Tokyo', { endOffsetMinutes: 90, checkInOffsetMinutes: 0 })).toEqual({
    startAt: '2027-01-17T10:00:00.000Z',
    endAt: '2027-01-17T11:30:00.000Z',
    checkInOpensAt: '2027-01-17T10:00:00.000Z',
  });
});

test('moving the start keeps the duration', () => {
  expect(moveSchedule(SCHEDULE, '2027-04-01T10:00:00.000Z').endAt).toBe('2027-04-01T13:00:00.000Z');
});

test('the first start of an empty draft sets its end', () => {
  const schedule = moveSchedule({ startAt: null, endAt: null }, '2027-04-01T10:00:00.000Z');

  expect(schedule.endAt).toBe('2027-04-01T13:00:00.000Z');
});

test('changing the time zone keeps the wall-clock time', () => {
  expect(changeTimeZone(SCHEDULE, 'Asia/Tokyo').startAt).toBe('2027-03-07T10:00:00.000Z');
});

test.each([
  ['2027-03-01T00:00:00Z', '2027-03-14T23:00:00.000Z'],
  ['2027-03-09T00:00:00Z', '2027-03-14T23:00:00.000Z'],
  ['2027-03-14T23:30:00Z', '2027-03-21T23:00:00.000Z'],
])('at %s, a repeat starts at 19:00 local time on %s', (currentTime, expectedStart) => {
  setCurrentTime(currentTime);

  expect(repeatSchedule(SCHEDULE).startAt).toBe(expectedStart);
});

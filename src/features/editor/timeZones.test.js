import i18n from '../../i18n';
import { listTimeZoneOptions } from './timeZones';

const WINTER_DATE = '2027-01-15T10:00:00Z';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['en', 'New York (UTC-05:00)'],
  ['ja', 'ニューヨーク (UTC-05:00)'],
  ['es', 'Nueva York (UTC-05:00)'],
])('a time zone is named by its city in %s', async (language, expectedLabel) => {
  await i18n.changeLanguage(language);

  expect(listTimeZoneOptions('America/New_York', WINTER_DATE)[0].label).toBe(expectedLabel);
});

test('the offset follows daylight saving time at the given date', () => {
  const [option] = listTimeZoneOptions('America/New_York', '2027-07-15T10:00:00Z');

  expect(option.label).toBe('New York (UTC-04:00)');
});

test('time zones are ordered from west to east', () => {
  const expectedZones = ['America/New_York', 'Europe/Madrid', 'Asia/Tokyo'];

  const zones = listTimeZoneOptions('UTC', WINTER_DATE).map((option) => option.value);

  expect(zones.filter((zone) => expectedZones.includes(zone))).toEqual(expectedZones);
});

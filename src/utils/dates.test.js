import i18n from '../i18n';
import { formatDate, formatDateRange, formatRelativeTime } from './dates';

const START = '2027-01-15T10:00:00Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-15T10:02:00Z') });
  return i18n.changeLanguage('en');
});
afterEach(() => jest.useRealTimers());

test.each([
  ['en', 'Friday 15 January, 19:00\u00A0–\u2060\u00A023:00'],
  ['ja', '1月15日 金曜日 19:00〜\u206023:00'],
  ['es', 'Viernes 15 de enero, 19:00\u00A0–\u2060\u00A023:00'],
])('a range within one day keeps its times on one line in %s', async (language, expectedText) => {
  await i18n.changeLanguage(language);

  expect(formatDateRange(START, '2027-01-15T14:00:00Z', 'Asia/Tokyo')).toBe(expectedText);
});

test('a range past midnight in the time zone names both days', () => {
  expect(formatDateRange(START, '2027-01-15T16:00:00Z', 'Asia/Tokyo')).toBe(
    'Fri 15 Jan · 19:00 –\nSat 16 Jan · 01:00',
  );
});

test('a date in another year has the year', () => {
  expect(formatDate('2026-06-01T12:00:00Z', 'UTC')).toBe('Mon 1 Jun 2026');
});

test('relative time follows the language', async () => {
  await i18n.changeLanguage('es');

  expect(formatRelativeTime(START)).toBe('hace 2 minutos');
});

import { formatNumber, formatRate } from './figures';

test('formats a rate as a whole percentage', () => {
  expect(formatRate(2 / 3)).toBe('67%');
});

test('formats a zero rate as a number', () => {
  expect(formatRate(0)).toBe('0%');
});

test('formats a null value as a dash', () => {
  expect([formatRate(null), formatNumber(null)]).toEqual(['–', '–']);
});

import { includesSearchText } from './searchText';

test.each([
  ['José', ' jose '],
  ['ＭＩＫＡ', 'mik'],
  ['ガイル', 'ｶﾞｲ'],
])('%s includes "%s"', (text, searchText) => {
  expect(includesSearchText(text, searchText)).toBe(true);
});

test('rejects text that is absent', () => {
  expect(includesSearchText('Mika', 'Renji')).toBe(false);
});

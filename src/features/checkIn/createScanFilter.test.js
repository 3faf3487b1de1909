import { OUT_OF_VIEW_MS, createScanFilter } from './createScanFilter';

test('a code that stays in view passes once', () => {
  const isNewScan = createScanFilter();
  const frameTimes = [0, 1000, 2000, 3000, 4000];

  expect(frameTimes.filter((frameTime) => isNewScan('ticket', frameTime))).toEqual([0]);
});

test('a code passes again after it was out of view', () => {
  const isNewScan = createScanFilter();
  isNewScan('ticket', 0);

  expect(isNewScan('ticket', OUT_OF_VIEW_MS + 1)).toBe(true);
});

test('two codes in view pass once each', () => {
  const isNewScan = createScanFilter();
  const values = ['first', 'second', 'first', 'second'];

  expect(values.filter((value, index) => isNewScan(value, index))).toEqual(['first', 'second']);
});

import { buildSearchArgs, EMPTY_FILTERS } from './filters';

const FIRST_DAY = new Date(2027, 2, 7, 15, 30).toISOString();
const LAST_DAY = new Date(2027, 2, 9, 8).toISOString();
const EXPECTED_RANGE = {
  minStartAt: new Date(2027, 2, 7).toISOString(),
  maxStartAt: new Date(2027, 2, 9, 23, 59, 59, 999).toISOString(),
};

test('a date range covers whole local days', () => {
  const filters = { ...EMPTY_FILTERS, firstDate: FIRST_DAY, lastDate: LAST_DAY };

  expect(buildSearchArgs('', filters)).toEqual(EXPECTED_RANGE);
});

test('a reversed date range covers the same days', () => {
  const filters = { ...EMPTY_FILTERS, firstDate: LAST_DAY, lastDate: FIRST_DAY };

  expect(buildSearchArgs('', filters)).toEqual(EXPECTED_RANGE);
});

test('a filter that is false is sent, and blank text is not', () => {
  expect(buildSearchArgs('  ', { ...EMPTY_FILTERS, isTeam: false })).toEqual({ isTeam: false });
});

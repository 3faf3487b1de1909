import { getGenerationOptions, INITIAL_CHOICES, sortBySeeds } from './generationOptions';

const buildUnits = (count) =>
  Array.from({ length: count }, (element, index) => ({
    entryId: `entry-${index}`,
    isCheckedIn: index < 3,
  }));

const buildUngrouped = (count) => ({ items: [], ungrouped: buildUnits(count) });

const buildGrouped = (...sizes) => ({
  items: sizes.map((size) => ({ members: buildUnits(size) })),
  ungrouped: [],
});

const getBody = (format, groups, choices) =>
  getGenerationOptions(format, groups, { ...INITIAL_CHOICES, ...choices }).body;

test('a Swiss event of 9 defaults to 4 rounds', () => {
  expect(getBody('swiss', buildUngrouped(9)).roundCount).toBe(4);
});

test('the playoff size is limited by the smallest group', () => {
  expect(
    getBody('league', buildGrouped(4, 3), { hasPlayoff: true, advanceCount: 4 }).advanceCount,
  ).toBe(3);
});

test('a chosen playoff size is ignored once the playoff is turned off', () => {
  expect(getBody('league', buildUngrouped(8), { advanceCount: 4 }).advanceCount).toBe(0);
});

test('a third-place match is dropped when fewer than 4 are checked in', () => {
  const choices = { hasThirdPlaceMatch: true, isCheckedInOnly: true };

  expect(getBody('single_elim', buildUngrouped(8), choices).hasThirdPlaceMatch).toBe(false);
});

test('generation leaves out the no-shows that a checked-in split left ungrouped', () => {
  const groups = { ...buildGrouped(3, 3), ungrouped: [{ entryId: 'absent', isCheckedIn: false }] };

  expect(getBody('league', groups).isCheckedInOnly).toBe(true);
});

test('manual seeds are not sent when groups decide the seeding', () => {
  const choices = { seedOrder: 'manual', seedEntryIds: ['entry-1'] };

  expect(getBody('league', buildGrouped(2, 2), choices)).not.toHaveProperty('seedEntryIds');
});

test('units without a manual seed follow in registration order', () => {
  const entryIds = sortBySeeds(buildUnits(3), ['entry-2']).map(({ entryId }) => entryId);

  expect(entryIds).toEqual(['entry-2', 'entry-0', 'entry-1']);
});

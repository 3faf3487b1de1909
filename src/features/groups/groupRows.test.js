import { listGroupRows, moveItem, moveMember } from './groupRows';

const buildMembers = (...entryIds) => entryIds.map((entryId) => ({ entryId }));

const buildGroups = () => ({
  items: [
    { id: 'A', members: buildMembers('ada', 'lu') },
    { id: 'B', members: buildMembers('kai') },
  ],
  ungrouped: buildMembers('sol'),
});

const listKeys = (groups) => listGroupRows(groups).map(({ key }) => key);

test('lists ungrouped members before the groups', () => {
  expect(listKeys(buildGroups())).toEqual(['ungrouped', 'sol', 'A', 'ada', 'lu', 'B', 'kai']);
});

test.each([
  ['to the end of a group', 'sol', { groupId: 'A' }, ['A', 'ada', 'lu', 'sol', 'B', 'kai']],
  ['to an index', 'sol', { groupId: 'B', index: 0 }, ['A', 'ada', 'lu', 'B', 'sol', 'kai']],
  [
    'within a group',
    'ada',
    { groupId: 'A', index: 1 },
    ['ungrouped', 'sol', 'A', 'lu', 'ada', 'B', 'kai'],
  ],
  ['out of a group', 'kai', { groupId: null }, ['ungrouped', 'sol', 'kai', 'A', 'ada', 'lu', 'B']],
])('moves a member %s', (title, entryId, destination, expectedKeys) => {
  const groups = buildGroups();

  moveMember(groups, entryId, destination);

  expect(listKeys(groups)).toEqual(expectedKeys);
});

test('moveItem shifts the elements between the two indexes', () => {
  expect(moveItem([1, 2, 3, 4], 3, 1)).toEqual([1, 4, 2, 3]);
});

const MIN_UNIT_COUNT = 2;

export const countUnits = ({ items, ungrouped }) =>
  items.reduce((total, group) => total + group.members.length, ungrouped.length);

export const hasEnoughUnits = (groups) => countUnits(groups) >= MIN_UNIT_COUNT;

export const listUnits = ({ items, ungrouped }) => [
  ...items.flatMap(({ members }) => members),
  ...ungrouped,
];

/**
 * Flattens the groups into list rows: a header, then a row for each member. A header has no
 * `member`, and the ungrouped section has a null `group`.
 */
export const listGroupRows = ({ items, ungrouped }) => {
  const sections = items.map((group) => ({ group, members: group.members }));
  if (ungrouped.length > 0) {
    sections.unshift({ group: null, members: ungrouped });
  }
  return sections.flatMap(({ group, members }) => [
    { key: group?.id ?? 'ungrouped', group, memberCount: members.length },
    ...members.map((member, index) => ({
      key: member.entryId,
      group,
      member,
      index,
      memberCount: members.length,
    })),
  ]);
};

/** Moves `entryId` to `index` (default last) of the group `groupId` (null: ungrouped), mutating `groups`. */
export const moveMember = (groups, entryId, { groupId, index }) => {
  const source = [groups.ungrouped, ...groups.items.map(({ members }) => members)].find((members) =>
    members.some((member) => member.entryId === entryId),
  );
  const destination = groups.items.find(({ id }) => id === groupId)?.members ?? groups.ungrouped;
  const [member] = source.splice(
    source.findIndex((candidate) => candidate.entryId === entryId),
    1,
  );
  destination.splice(index ?? destination.length, 0, member);
};

/** Returns a copy of `items` with the element at `fromIndex` moved to `toIndex`. */
export const moveItem = (items, fromIndex, toIndex) => {
  const reorderedItems = items.filter((item, index) => index !== fromIndex);
  reorderedItems.splice(toIndex, 0, items[fromIndex]);
  return reorderedItems;
};

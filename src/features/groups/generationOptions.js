import { constraints } from '../../api/generated/constraints';
import { isTableFormat } from '../bracket/rounds';
import { listUnits } from './groupRows';

const LIMITS = constraints.GenerationOptions;
const DEFAULT_ADVANCE_PER_GROUP = 2;
const DEFAULT_PLAYOFF_SIZE = 4;
const MIN_THIRD_PLACE_SIZE = 4;

export const INITIAL_CHOICES = {
  seedOrder: 'registration',
  seedEntryIds: [],
  isCheckedInOnly: null,
  hasThirdPlaceMatch: false,
  hasGrandFinalReset: true,
  hasPlayoff: false,
  advanceCount: null,
  roundCount: null,
};

/** True after a split of the checked-in units, which leaves exactly the no-shows ungrouped. */
const areOnlyNoShowsUngrouped = ({ items, ungrouped }) =>
  items.length > 0 &&
  ungrouped.length > 0 &&
  items.every(({ members }) => members.every(({ isCheckedIn }) => isCheckedIn)) &&
  ungrouped.every(({ isCheckedIn }) => !isCheckedIn);

/**
 * Combines the organizer's `choices` with the field's size. Returns which options apply, their
 * limits, and the request `body`. A null in `choices` selects its default.
 */
export const getGenerationOptions = (format, groups, choices) => {
  const isCheckedInOnly = choices.isCheckedInOnly ?? areOnlyNoShowsUngrouped(groups);
  const countEntrants = (units) =>
    units.filter(({ isCheckedIn }) => isCheckedIn || !isCheckedInOnly).length;
  const hasGroups = groups.items.length > 0;
  const competitorCount = countEntrants(listUnits(groups));
  const groupSizes = hasGroups
    ? groups.items.map(({ members }) => countEntrants(members)).filter((size) => size > 0)
    : [competitorCount];
  const smallestSize = Math.min(...groupSizes);

  const hasPlayoff = isTableFormat(format) && choices.hasPlayoff;
  const minAdvanceCount = groupSizes.length > 1 ? 1 : 2;
  const maxAdvanceCount = Math.max(
    Math.min(smallestSize, LIMITS.advanceCount.maximum),
    minAdvanceCount,
  );
  const defaultAdvanceCount =
    groupSizes.length > 1 ? DEFAULT_ADVANCE_PER_GROUP : DEFAULT_PLAYOFF_SIZE;
  const advanceCount = hasPlayoff
    ? Math.min(choices.advanceCount ?? defaultAdvanceCount, maxAdvanceCount)
    : 0;

  const maxRoundCount = Math.max(Math.min(smallestSize - 1, LIMITS.roundCount.maximum), 1);
  const defaultRoundCount = Math.ceil(Math.log2(Math.max(...groupSizes, 2)));
  const roundCount = Math.min(choices.roundCount ?? defaultRoundCount, maxRoundCount);

  const eliminationSize = groupSizes.length > 1 ? groupSizes.length : competitorCount;
  const finalTreeSize =
    format === 'single_elim' ? eliminationSize : advanceCount * groupSizes.length;
  const canHaveThirdPlace = finalTreeSize >= MIN_THIRD_PLACE_SIZE;
  const seedOrder = hasGroups ? 'registration' : choices.seedOrder;

  return {
    hasGroups,
    competitorCount,
    canHaveThirdPlace,
    minAdvanceCount,
    maxAdvanceCount,
    maxRoundCount,
    body: {
      seedOrder,
      isCheckedInOnly,
      hasThirdPlaceMatch: canHaveThirdPlace && choices.hasThirdPlaceMatch,
      hasGrandFinalReset: choices.hasGrandFinalReset,
      advanceCount,
      ...(seedOrder === 'manual' && { seedEntryIds: choices.seedEntryIds }),
      ...(format === 'swiss' && { roundCount }),
    },
  };
};

/** Orders `units` by `seedEntryIds`; the units that it does not list follow in their own order. */
export const sortBySeeds = (units, seedEntryIds) => {
  const indexes = new Map(seedEntryIds.map((entryId, index) => [entryId, index]));
  const getIndex = ({ entryId }) => indexes.get(entryId) ?? indexes.size;
  return [...units].sort((first, second) => getIndex(first) - getIndex(second));
};

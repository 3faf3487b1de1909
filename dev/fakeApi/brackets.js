import { createUuid } from '../../src/utils/uuid';
import { buildFromSchema } from './schemas';

/** Builds an unplayed knockout of four: Ada–Bo and Cy–Di, whose winners meet in the final. */
export const buildKnockoutBracket = ({ eventId = createUuid(), matchOverrides } = {}) => {
  const groupId = createUuid();
  const competitors = ['Ada', 'Bo', 'Cy', 'Di'].map((displayName, index) =>
    buildFromSchema('Competitor', { displayName, seed: index + 1 }),
  );
  const buildMatch = (overrides) =>
    buildFromSchema('Match', { eventId, groupId, ...matchOverrides, ...overrides });
  const final = buildMatch({ number: 3, round: 2, label: 'final' });
  const semiFinals = ['A', 'B'].map((side, slot) =>
    buildMatch({
      number: slot + 1,
      round: 1,
      slot,
      label: 'semi_final',
      sideA: competitors[2 * slot].entryId,
      sideB: competitors[2 * slot + 1].entryId,
      winnerTo: buildFromSchema('MatchDestination', { matchId: final.id, side }),
    }),
  );
  return buildFromSchema('Bracket', {
    eventId,
    groupId,
    revision: 1,
    format: 'single_elim',
    groups: [{ id: groupId, kind: 'main', name: null, format: 'single_elim' }],
    competitors,
    matches: [...semiFinals, final],
  });
};

/** Builds the `match:updated` payload that changes `matches` of `bracket`. */
export const buildBracketUpdate = (bracket, { revision = bracket.revision + 1, matches = [] }) => ({
  eventId: bracket.eventId,
  groupId: bracket.groupId,
  progress: bracket.progress,
  revision,
  matches,
  standings: [],
  competitors: [],
});

import { buildFromSchema } from '../../dev/fakeApi/schemas';
import { createUuid } from '../../src/utils/uuid';

const getLabel = (matchCount) =>
  ({ 1: 'final', 2: 'semi_final', 4: 'quarter_final' })[matchCount] ?? 'round';

/**
 * Builds an unplayed single-elimination bracket. `competitorCount` is a power of 2, and
 * "Player 1" meets "Player 2" in match 1.
 */
export const buildEliminationBracket = (competitorCount, eventId = createUuid()) => {
  const groupId = createUuid();
  const competitors = Array.from({ length: competitorCount }, (element, index) =>
    buildFromSchema('Competitor', { displayName: `Player ${index + 1}`, seed: index + 1 }),
  );
  const matches = [];
  const addMatch = (round, slot, matchCount, sides) => {
    const fields = {
      eventId,
      groupId,
      round,
      slot,
      number: matches.length + 1,
      label: getLabel(matchCount),
    };
    matches.push(
      buildFromSchema('Match', { ...fields, section: 'main', status: 'scheduled', ...sides }),
    );
  };
  const getSource = (index) => ({
    kind: 'winner',
    matchId: matches[index].id,
    groupId: null,
    rank: null,
  });

  for (
    let matchCount = competitorCount / 2, round = 1;
    matchCount >= 1;
    matchCount /= 2, round += 1
  ) {
    const previousRoundIndex = matches.length - 2 * matchCount;
    for (let slot = 0; slot < matchCount; slot += 1) {
      const sides =
        round === 1
          ? { sideA: competitors[2 * slot].entryId, sideB: competitors[2 * slot + 1].entryId }
          : {
              sourceA: getSource(previousRoundIndex + 2 * slot),
              sourceB: getSource(previousRoundIndex + 2 * slot + 1),
            };
      addMatch(round, slot, matchCount, sides);
    }
  }

  for (const match of matches.filter(({ sourceA }) => sourceA)) {
    for (const side of ['A', 'B']) {
      const sourceMatch = matches.find(({ id }) => id === match[`source${side}`].matchId);
      sourceMatch.winnerTo = buildFromSchema('MatchDestination', { matchId: match.id, side });
    }
  }

  const format = 'single_elim';
  const groups = [{ id: groupId, kind: 'main', name: null, format }];
  return buildFromSchema('Bracket', {
    eventId,
    groupId,
    revision: 1,
    format,
    groups,
    competitors,
    matches,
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

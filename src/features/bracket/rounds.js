// Arranges the server's matches for display. Nothing here decides a result.

const TABLE_FORMATS = ['league', 'swiss'];

export const isTableFormat = (format) => TABLE_FORMATS.includes(format);

export const isUnfinished = ({ status }) => status === 'scheduled' || status === 'live';

export const hasCompetitor = ({ sideA, sideB }, entryId) =>
  Boolean(entryId) && (sideA === entryId || sideB === entryId);

export const sortByNumber = (matches) =>
  [...matches].sort((first, second) => first.number - second.number);

export const isUnneededReset = ({ label, status }) =>
  label === 'grand_final_reset' && status === 'void';

const belongsToRound = (match) => match.section !== 'third_place' && !isUnneededReset(match);

/**
 * Returns `[{key, section, round, label, matches}]` in playing order, without the third-place match
 * and an unneeded reset.
 */
export const listRounds = (matches) => {
  const roundsByKey = new Map();
  for (const match of sortByNumber(matches).filter(belongsToRound)) {
    const { section, round, label } = match;
    const key = `${section}:${round}`;
    if (!roundsByKey.has(key)) {
      roundsByKey.set(key, { key, section, round, label, matches: [] });
    }
    roundsByKey.get(key).matches.push(match);
  }
  return [...roundsByKey.values()];
};

/** The third-place match is displayed with the last round. */
export const findRoundOfMatch = (rounds, matchId) =>
  rounds.find((round) => round.matches.some(({ id }) => id === matchId)) ?? rounds.at(-1);

/** Returns the first round with an unfinished match, or else the last round. */
export const findCurrentRound = (rounds) =>
  rounds.find((round) => round.matches.some(isUnfinished)) ?? rounds.at(-1);

/** Returns the live match of `entryId`, else the next one, else the last one played. */
export const findCurrentMatch = (matches, entryId) => {
  const ownMatches = sortByNumber(matches.filter((match) => hasCompetitor(match, entryId)));
  return (
    ownMatches.find(({ status }) => status === 'live') ??
    ownMatches.find(isUnfinished) ??
    ownMatches.filter(({ status }) => status === 'done').at(-1)
  );
};

export const listWinnerSourceIds = ({ sourceA, sourceB }) =>
  [sourceA, sourceB].filter((source) => source?.kind === 'winner').map(({ matchId }) => matchId);

/**
 * Splits `round` into the rows of the tree: `[{key, matches, nextMatch}]`, where the winners of
 * `matches` meet in `nextMatch`. A final has no `nextMatch`.
 */
export const listBranches = (round, allMatches) => {
  const nextMatchesBySourceId = new Map(
    allMatches.flatMap((match) => listWinnerSourceIds(match).map((sourceId) => [sourceId, match])),
  );
  const thirdPlaceMatches =
    round.label === 'final' ? allMatches.filter(({ section }) => section === 'third_place') : [];

  const branchesByKey = new Map();
  for (const match of [...round.matches, ...thirdPlaceMatches]) {
    const nextMatch = nextMatchesBySourceId.get(match.id);
    const key = (nextMatch ?? match).id;
    if (!branchesByKey.has(key)) {
      branchesByKey.set(key, { key, matches: [], nextMatch });
    }
    branchesByKey.get(key).matches.push(match);
  }
  return [...branchesByKey.values()];
};

export const getWinnerEntryId = ({ winner, sideA, sideB }) =>
  ({ A: sideA, B: sideB })[winner] ?? null;

/** Sorts by rank, with unranked competitors first, then by seed. */
export const sortStandings = (standings, competitorsById) =>
  [...standings].sort(
    (first, second) =>
      (first.rank ?? 0) - (second.rank ?? 0) ||
      competitorsById.get(first.entryId).seed - competitorsById.get(second.entryId).seed,
  );

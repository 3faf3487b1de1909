import { buildEliminationBracket } from '../../../../test/support/brackets';
import { applyQueuedScores } from './applyQueuedScores';
import { createQueuedScore } from './queueActions';

const A_WINS = { scoreA: 2, scoreB: 0 };
const B_WINS = { scoreA: 0, scoreB: 2 };

const bracket = buildEliminationBracket(4);
const [firstSemiFinal, secondSemiFinal, final] = bracket.matches;
const decidedFinal = { ...final, sideA: firstSemiFinal.sideA, sideB: secondSemiFinal.sideA };

const buildScore = (match, result, overrides) => ({
  ...createQueuedScore({ event: {}, match, result }),
  ...overrides,
});

const getMatches = (scores, source = bracket) => applyQueuedScores(source, scores).matches;

test('a queued result is marked and advances its winner', () => {
  const [scoredMatch, , nextMatch] = getMatches([buildScore(firstSemiFinal, B_WINS)]);

  expect(scoredMatch).toMatchObject({ winner: 'B', status: 'done', syncStatus: 'queued' });
  expect(nextMatch.sideA).toBe(firstSemiFinal.sideB);
});

test('an untouched match keeps its identity', () => {
  expect(getMatches([buildScore(firstSemiFinal, A_WINS)])[1]).toBe(secondSemiFinal);
});

test("another group's scores leave the bracket as it is", () => {
  const score = buildScore(firstSemiFinal, A_WINS, { groupId: 'other' });

  expect(applyQueuedScores(bracket, [score])).toBe(bracket);
});

test.each([
  ['A', firstSemiFinal.sideB],
  ['both', null],
])('a forfeit by %s advances the side that remains', (forfeitSide, expectedEntryId) => {
  expect(getMatches([buildScore(firstSemiFinal, { forfeitSide })])[2].sideA).toBe(expectedEntryId);
});

test('a correction replaces the winner in an unplayed match', () => {
  const scores = [buildScore(firstSemiFinal, A_WINS), buildScore(firstSemiFinal, B_WINS)];

  expect(getMatches(scores)[2].sideA).toBe(firstSemiFinal.sideB);
});

test('a correction that would clear a played match waits for the server', () => {
  const [correctedMatch, , playedFinal] = getMatches([
    buildScore(firstSemiFinal, A_WINS),
    buildScore(secondSemiFinal, A_WINS),
    buildScore(decidedFinal, A_WINS),
    buildScore(firstSemiFinal, B_WINS),
  ]);

  expect(correctedMatch.winner).toBe('A');
  expect(playedFinal).toMatchObject({ sideA: firstSemiFinal.sideA, winner: 'A' });
});

test('a conflict holds only the scores that depend on it', () => {
  const matches = getMatches([
    buildScore(firstSemiFinal, A_WINS, { refusal: { code: 'version_conflict' } }),
    buildScore(secondSemiFinal, A_WINS),
    buildScore(decidedFinal, A_WINS),
  ]);

  expect(matches.map(({ syncStatus }) => syncStatus)).toEqual(['conflict', 'queued', 'held']);
});

test('a score is not shown on other sides', () => {
  expect(getMatches([buildScore(decidedFinal, A_WINS)])[2].scoreA).toBeNull();
});

describe('a grand final', () => {
  const grandFinal = {
    ...firstSemiFinal,
    winnerTo: { matchId: final.id, side: 'B', ifWinner: 'B' },
    loserTo: { matchId: final.id, side: 'A', ifWinner: 'B' },
  };
  const getReset = (result) =>
    getMatches([buildScore(grandFinal, result)], { ...bracket, matches: [grandFinal, final] })[1];

  test("is reset when the losers' finalist wins", () => {
    const { sideA, sideB } = grandFinal;

    expect(getReset(B_WINS)).toMatchObject({ sideA, sideB, status: 'scheduled' });
  });

  test("voids the reset when the winners' finalist wins", () => {
    expect(getReset(A_WINS)).toMatchObject({ sideA: null, sideB: null, status: 'void' });
  });
});

import { buildEliminationBracket } from '../../../test/support/brackets';
import { findCurrentMatch, findCurrentRound, listBranches, listRounds } from './rounds';

const listNumbers = (branches) =>
  branches.map(({ matches, nextMatch }) => [
    matches.map(({ number }) => number),
    nextMatch?.number,
  ]);

test('a branch joins the two matches whose winners meet', () => {
  const { matches } = buildEliminationBracket(8);

  const branches = listBranches(listRounds(matches)[0], matches);

  expect(listNumbers(branches)).toEqual([
    [[1, 2], 5],
    [[3, 4], 6],
  ]);
});

test('the third-place match follows the final', () => {
  const { matches } = buildEliminationBracket(4);
  matches.push({ id: 'third', number: 4, section: 'third_place', round: 1, label: 'third_place' });

  const branches = listBranches(listRounds(matches).at(-1), matches);

  expect(listNumbers(branches)).toEqual([
    [[3], undefined],
    [[4], undefined],
  ]);
});

test('a reset that is not needed has no round', () => {
  const { matches } = buildEliminationBracket(2);
  matches.push({
    number: 2,
    section: 'grand_final',
    round: 2,
    label: 'grand_final_reset',
    status: 'void',
  });

  expect(listRounds(matches)).toHaveLength(1);
});

test('the current round is the first with an unfinished match', () => {
  const matches = buildEliminationBracket(8).matches.map((match) =>
    match.round === 1 ? { ...match, status: 'done' } : match,
  );

  expect(findCurrentRound(listRounds(matches)).label).toBe('semi_final');
});

test.each([
  ['a live match before an earlier scheduled one', ['scheduled', 'live', 'scheduled'], 2],
  ['the next scheduled match', ['done', 'scheduled', 'scheduled'], 2],
  ['the last played match when none remain', ['done', 'done', 'void'], 2],
])("a competitor's current match is %s", (title, statuses, expectedNumber) => {
  const matches = statuses.map((status, index) => ({
    number: index + 1,
    status,
    sideA: 'ada',
    sideB: 'lu',
  }));

  expect(findCurrentMatch(matches, 'ada').number).toBe(expectedNumber);
});

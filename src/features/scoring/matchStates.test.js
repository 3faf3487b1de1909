import { describeEmptyList } from './matchStates';

const EVENT = { status: 'ongoing' };

const buildBracket = (groupId, progress = {}) => ({ groupId, progress });

test('an empty ready list names the group whose tie is undecided', () => {
  const brackets = [buildBracket('a'), buildBracket('b', { qualificationTie: {} })];

  expect(describeEmptyList(EVENT, brackets, 'ready')).toEqual({ reason: 'tie', groupId: 'b' });
});

test('an empty ready list names the Swiss group whose next round can be paired', () => {
  const brackets = [buildBracket('a', { canPairNextRound: true })];

  expect(describeEmptyList(EVENT, brackets, 'ready')).toEqual({
    reason: 'roundFinished',
    groupId: 'a',
  });
});

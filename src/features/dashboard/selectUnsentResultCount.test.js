import { buildEliminationBracket } from '../../../test/support/brackets';
import { createTestRuntime } from '../../../test/support/runtime';
import { queueScore } from '../../../test/support/scoreQueue';
import { bracketApi } from '../bracket/api';
import selectUnsentResultCount from './selectUnsentResultCount';

/** Caches `bracket`, queues a score for each of `matches`, and returns the selector's result. */
const countAfterQueueing = async (bracket, matches) => {
  const { eventId } = bracket;
  const runtime = await createTestRuntime({ handlers: { getBracket: () => bracket } });
  await runtime.dispatch(bracketApi.endpoints.getBracket.initiate({ eventId }));
  for (const match of matches) {
    await queueScore(runtime, bracket, match);
  }
  return selectUnsentResultCount(runtime.store.getState(), eventId);
};

test('each match with a queued score counts', async () => {
  const bracket = buildEliminationBracket(4);

  expect(await countAfterQueueing(bracket, bracket.matches.slice(0, 2))).toBe(2);
});

test('a match that was scored twice counts once', async () => {
  const bracket = buildEliminationBracket(4);
  const [match] = bracket.matches;

  expect(await countAfterQueueing(bracket, [match, match])).toBe(1);
});

test('a correction of a saved result does not count', async () => {
  const bracket = buildEliminationBracket(2);
  Object.assign(bracket.matches[0], { status: 'done', scoreA: 2, scoreB: 1, winner: 'A' });

  expect(await countAfterQueueing(bracket, bracket.matches)).toBe(0);
});

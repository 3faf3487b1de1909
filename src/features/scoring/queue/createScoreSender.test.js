import { buildEliminationBracket } from '../../../../test/support/brackets';
import { buildUser } from '../../../../dev/fakeApi/handlers/auth';
import { createFailingHandler } from '../../../../test/support/handlers';
import { createTestRuntime } from '../../../../test/support/runtime';
import { bracketApi } from '../../bracket/api';
import { createScoreSender } from './createScoreSender';
import { getSyncStatuses } from './dependencies';
import { createQueuedScore, enqueueScore, loadQueue, overrideRefusal } from './queueActions';
import { selectQueuedScores } from './scoreQueueSlice';

const bracket = buildEliminationBracket(4);
const [firstSemiFinal, secondSemiFinal, final] = bracket.matches;
const playedSemiFinal = { ...firstSemiFinal, status: 'done', scoreA: 2, scoreB: 0 };

const otherEventMatch = buildEliminationBracket(2).matches[0];

const acceptScore = ({ params, body }) => ({
  ...[...bracket.matches, otherEventMatch].find(({ id }) => id === params.matchId),
  version: body.version + 1,
  update: null,
});

const CONFLICT = createFailingHandler(409, 'version_conflict', {
  match: { ...firstSemiFinal, version: 4 },
});

const SERVER_ERROR = createFailingHandler(500, 'internal_server_error');
const MINUTE_MS = 60_000;

const listScores = ({ store }) => selectQueuedScores(store.getState());

/** Queues a different result for each of `matches`, and creates a sender that has not run yet. */
const createQueue = async (matches) => {
  const saveMatchResult = jest.fn(acceptScore);
  const runtime = await createTestRuntime({ handlers: { saveMatchResult } });
  for (const [index, match] of matches.entries()) {
    const result = { scoreA: 99, scoreB: index };
    await runtime.dispatch(enqueueScore(createQueuedScore({ event: {}, match, result })));
  }
  const sender = createScoreSender({
    ...runtime,
    userId: runtime.fakeApi.state.user.id,
    onRefused: jest.fn(),
    reportError: runtime.services.crashReports.reportError,
  });
  const listRequests = () => runtime.fakeApi.listRequests('saveMatchResult');
  const listSentMatchIds = () => listRequests().map(({ params }) => params.matchId);
  return { ...runtime, ...sender, saveMatchResult, listRequests, listSentMatchIds };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('scores are sent in order and removed', async () => {
  const queue = await createQueue([secondSemiFinal, firstSemiFinal]);
  await queue.sendPendingScores();

  expect(queue.listSentMatchIds()).toEqual([secondSemiFinal.id, firstSemiFinal.id]);
  expect(listScores(queue)).toEqual([]);
});

test('the queue survives a restart', async () => {
  const queue = await createQueue([firstSemiFinal]);
  const restarted = await queue.restartRuntime();
  await restarted.dispatch(loadQueue());

  expect(listScores(restarted)).toEqual(listScores(queue));
});

test('a score that cannot be stored is not queued', async () => {
  const queue = await createQueue([]);
  jest.spyOn(queue.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

  await expect(queue.dispatch(enqueueScore({ id: 'score' }))).rejects.toThrow('Disk full.');
  expect(listScores(queue)).toEqual([]);
});

test.each([null, 429, 503])('status %s is retried before any later score', async (status) => {
  const queue = await createQueue([firstSemiFinal, secondSemiFinal]);
  queue.saveMatchResult.mockImplementationOnce(createFailingHandler(status, 'failed'));
  await queue.sendPendingScores();
  await jest.advanceTimersByTimeAsync(1000);

  expect(queue.listSentMatchIds()).toEqual(
    [firstSemiFinal, firstSemiFinal, secondSemiFinal].map(({ id }) => id),
  );
});

describe('when the server always fails on one match', () => {
  /** Sends the scores of `matches` for a minute. The first of them fails. */
  const runFailingQueue = async (matches) => {
    const queue = await createQueue(matches);
    queue.saveMatchResult.mockImplementation((request) =>
      request.params.matchId === matches[0].id ? SERVER_ERROR() : acceptScore(request),
    );
    await queue.sendPendingScores();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return queue;
  };

  test('the scores of other matches and events are sent', async () => {
    const queue = await runFailingQueue([firstSemiFinal, secondSemiFinal, otherEventMatch]);

    expect(listScores(queue)).toMatchObject([{ matchId: firstSemiFinal.id }]);
  });

  test('a score of a downstream match waits', async () => {
    const queue = await runFailingQueue([firstSemiFinal, secondSemiFinal, final]);

    expect(queue.listSentMatchIds()).not.toContain(final.id);
  });

  test('a later score of the same match waits', async () => {
    const queue = await runFailingQueue([firstSemiFinal, firstSemiFinal]);

    expect(queue.listRequests().map(({ body }) => body.scoreB)).not.toContain(1);
  });

  test('a score that waits for the failing one is shown as held', async () => {
    const queue = await runFailingQueue([final, playedSemiFinal]);

    expect([...getSyncStatuses(listScores(queue)).values()]).toEqual(['failing', 'held']);
  });

  test('no score of the event passes a failing correction', async () => {
    const queue = await runFailingQueue([playedSemiFinal, secondSemiFinal]);

    expect(queue.listSentMatchIds()).not.toContain(secondSemiFinal.id);
  });

  test('a later correction of an upstream match waits', async () => {
    const queue = await runFailingQueue([final, playedSemiFinal]);

    expect(queue.listSentMatchIds()).not.toContain(firstSemiFinal.id);
  });

  test('the score is still marked as failing after a restart', async () => {
    const queue = await runFailingQueue([firstSemiFinal]);
    const restarted = await queue.restartRuntime();
    await restarted.dispatch(loadQueue());

    expect(listScores(restarted)).toMatchObject([{ isFailing: true }]);
  });

  test('the score and its dependant are sent in order once the server recovers', async () => {
    const queue = await runFailingQueue([firstSemiFinal, final]);
    queue.saveMatchResult.mockImplementation(acceptScore);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(queue.listSentMatchIds().slice(-2)).toEqual([firstSemiFinal.id, final.id]);
    expect(listScores(queue)).toEqual([]);
  });
});

test('one server error does not mark a score as failing', async () => {
  const queue = await createQueue([firstSemiFinal]);
  queue.saveMatchResult.mockImplementation(SERVER_ERROR);
  await queue.sendPendingScores();

  expect(listScores(queue)).toMatchObject([{ isFailing: false }]);
});

test('a server that fails on every score gets one request per backoff delay', async () => {
  const queue = await createQueue(buildEliminationBracket(32).matches);
  queue.saveMatchResult.mockImplementation(SERVER_ERROR);
  await queue.sendPendingScores();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  // At 0, 1, 3, 7, 15, 30, 45 and 60 seconds.
  expect(queue.listRequests()).toHaveLength(8);
});

test("a proxy's error page is retried, not recorded as a refusal", async () => {
  const queue = await createQueue([firstSemiFinal]);
  queue.saveMatchResult.mockImplementationOnce(createFailingHandler(404));
  await queue.sendPendingScores();
  await jest.advanceTimersByTimeAsync(1000);

  expect(listScores(queue)).toEqual([]);
});

test("the phone's second score of a match carries the version of its first", async () => {
  const queue = await createQueue([firstSemiFinal, firstSemiFinal]);
  await queue.sendPendingScores();

  expect(queue.listRequests().map(({ body }) => body.version)).toEqual([0, 1]);
});

test('a conflict stays queued and holds its dependant, but not other matches', async () => {
  const queue = await createQueue([firstSemiFinal, secondSemiFinal, final]);
  queue.saveMatchResult.mockImplementationOnce(CONFLICT);
  await queue.sendPendingScores();

  expect(queue.listSentMatchIds()).toEqual([firstSemiFinal.id, secondSemiFinal.id]);
  expect(listScores(queue).map(({ matchId }) => matchId)).toEqual([firstSemiFinal.id, final.id]);
});

test("replacing sends the score with the server's version", async () => {
  const queue = await createQueue([firstSemiFinal]);
  queue.saveMatchResult.mockImplementationOnce(CONFLICT);
  await queue.sendPendingScores();
  await queue.dispatch(overrideRefusal(listScores(queue)[0]));
  await queue.sendPendingScores();

  expect(queue.listRequests().map(({ body }) => body.version)).toEqual([0, 4]);
});

test('an acknowledged score stays queued until the cached bracket has it', async () => {
  const queue = await createQueue([firstSemiFinal]);
  queue.fakeApi.handlers.getBracket = jest
    .fn(createFailingHandler(null))
    .mockReturnValueOnce(bracket);
  await queue.dispatch(bracketApi.endpoints.getBracket.initiate({ eventId: bracket.eventId }));
  await queue.sendPendingScores();

  expect(listScores(queue)).toHaveLength(1);
});

test('a bracket that fails to refresh does not block the scores of other events', async () => {
  const queue = await createQueue([firstSemiFinal, otherEventMatch]);
  queue.fakeApi.handlers.getBracket = jest.fn(SERVER_ERROR).mockReturnValueOnce(bracket);
  await queue.dispatch(bracketApi.endpoints.getBracket.initiate({ eventId: bracket.eventId }));
  await queue.sendPendingScores();
  await jest.advanceTimersByTimeAsync(1000);

  expect(listScores(queue)).toMatchObject([{ matchId: firstSemiFinal.id }]);
});

test('scores are not sent under another account', async () => {
  const queue = await createQueue([firstSemiFinal]);
  await queue.session.signOut();
  await queue.session.start({ accessToken: 'other', expiresIn: 900, user: buildUser() });
  await queue.dispatch(loadQueue());
  await queue.sendPendingScores();

  expect(listScores(queue)).toEqual([]);
  expect(queue.listRequests()).toEqual([]);
});

test('a score that met a 401 is still queued when its user signs in again', async () => {
  const queue = await createQueue([firstSemiFinal]);
  queue.saveMatchResult.mockImplementationOnce(createFailingHandler(401, 'unauthorized'));
  await queue.sendPendingScores();
  await queue.session.start({ accessToken: 'new', expiresIn: 900, user: queue.fakeApi.state.user });
  await queue.dispatch(loadQueue());

  expect(listScores(queue)).toMatchObject([{ matchId: firstSemiFinal.id, refusal: null }]);
});

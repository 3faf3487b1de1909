import { act, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../../../App';
import { buildEliminationBracket } from '../../../../test/support/brackets';
import { pressButton } from '../../../../test/support/controls';
import { createFailingHandler } from '../../../../test/support/handlers';
import { createTestRuntime } from '../../../../test/support/runtime';
import { queueScore } from '../../../../test/support/scoreQueue';

const bracket = buildEliminationBracket(2);

/** Opens the unsent scores, and waits for the third failure of the only one, after 1 and 2 s. */
const renderFailingScore = async () => {
  const runtime = await createTestRuntime({
    path: '/unsent-scores',
    handlers: { saveMatchResult: createFailingHandler(500, 'internal_server_error') },
  });
  await queueScore(runtime, bracket, bracket.matches[0]);
  render(<App services={runtime.services} />);
  await screen.findByText('Not sent yet');
  await act(() => jest.advanceTimersByTimeAsync(4000));
  return runtime;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a score that the server keeps failing on is shown as such', async () => {
  await renderFailingScore();

  expect(screen.getByRole('heading', { name: 'Server error' })).toBeOnTheScreen();
});

test('marking a score as failing does not skip the backoff delay', async () => {
  const { fakeApi } = await renderFailingScore();

  expect(fakeApi.listRequests('saveMatchResult')).toHaveLength(3);
});

test('discarding a refused score sends the score that it held', async () => {
  const runtime = await createTestRuntime({
    path: '/unsent-scores',
    handlers: { saveMatchResult: createFailingHandler(409, 'conflict') },
  });
  await queueScore(runtime, bracket, bracket.matches[0]);
  await queueScore(runtime, bracket, bracket.matches[0]);
  render(<App services={runtime.services} />);
  await screen.findByText('On hold');

  await pressButton('Discard my result');

  await waitFor(() => expect(runtime.fakeApi.listRequests('saveMatchResult')).toHaveLength(2));
});

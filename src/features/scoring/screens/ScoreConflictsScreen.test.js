import { render, screen, waitFor } from '@testing-library/react-native';

import App from '../../../../App';
import { buildEliminationBracket } from '../../../../test/support/brackets';
import { pressButton } from '../../../../test/support/controls';
import { createFailingHandler } from '../../../../test/support/handlers';
import { createTestRuntime } from '../../../../test/support/runtime';
import { queueScore } from '../../../../test/support/scoreQueue';

const bracket = buildEliminationBracket(4);
const [firstSemiFinal, secondSemiFinal, final] = bracket.matches;
const queuedFinal = { ...final, sideA: firstSemiFinal.sideA, sideB: secondSemiFinal.sideA };
const savedFinal = {
  ...queuedFinal,
  sideA: firstSemiFinal.sideB,
  scoreA: 7,
  scoreB: 5,
  version: 1,
};

const renderSideConflict = async () => {
  const saveMatchResult = createFailingHandler(409, 'version_conflict', {
    match: savedFinal,
    author: { displayName: 'Noor' },
  });
  const runtime = await createTestRuntime({
    path: '/unsent-scores',
    handlers: { saveMatchResult, getBracket: () => bracket },
  });
  await queueScore(runtime, bracket, queuedFinal);
  render(<App services={runtime.services} />);
  await screen.findByText(/no longer between these two/);
  return runtime;
};

describe('a conflict whose sides changed', () => {
  test('shows the saved result with its own competitors', async () => {
    await renderSideConflict();

    expect(await screen.findByText('Player 2')).toBeOnTheScreen();
    expect(screen.getByText('Saved by Noor')).toBeOnTheScreen();
  });

  test('is retried with its own version and sides, so it replaces no result', async () => {
    const { fakeApi } = await renderSideConflict();
    await pressButton('Retry');

    await waitFor(() => expect(fakeApi.listRequests('saveMatchResult')).toHaveLength(2));
    const [firstRequest, retry] = fakeApi.listRequests('saveMatchResult');
    expect(retry.body).toEqual(firstRequest.body);
  });
});

import { render, screen } from '@testing-library/react-native';

import App from '../../../../App';
import { buildFromSchema } from '../../../../dev/fakeApi/schemas';
import { buildEliminationBracket } from '../../../../test/support/brackets';
import { pressButton } from '../../../../test/support/controls';
import { createFailingHandler } from '../../../../test/support/handlers';
import { createTestRuntime } from '../../../../test/support/runtime';
import { queueScore } from '../../../../test/support/scoreQueue';
import { loadQueue } from '../../scoring/queue/queueActions';
import { selectQueuedScores } from '../../scoring/queue/scoreQueueSlice';

const deleteAccountWithQueuedScore = async (deleteAccount) => {
  const bracket = buildEliminationBracket(2);
  const runtime = await createTestRuntime({
    path: '/settings/delete-account',
    handlers: {
      deleteAccount,
      getDeletionPreview: () => buildFromSchema('DeletionPreview'),
      saveMatchResult: createFailingHandler(null),
    },
  });
  await queueScore(runtime, bracket, bracket.matches[0]);
  render(<App services={runtime.services} />);
  await screen.findByText('Your results stay');
  await pressButton('Delete my account');
  await pressButton('Delete');
  return runtime;
};

const loadStoredScores = async ({ dispatch, store }) => {
  await dispatch(loadQueue());
  return selectQueuedScores(store.getState());
};

test('deletion erases the queued scores from the phone', async () => {
  const runtime = await deleteAccountWithQueuedScore(() => {});
  await screen.findByText('Send code');

  expect(await loadStoredScores(runtime)).toEqual([]);
});

test('a failed deletion keeps the queued scores', async () => {
  const runtime = await deleteAccountWithQueuedScore(createFailingHandler(null));
  await screen.findByText(/Can't reach Roundcall/);

  expect(await loadStoredScores(runtime)).toHaveLength(1);
});

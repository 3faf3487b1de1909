import { act } from '@testing-library/react-native';
import { useDispatch } from 'react-redux';

import { buildEliminationBracket } from '../../../test/support/brackets';
import { renderWithProviders } from '../../../test/support/render';
import { createQueuedScore, enqueueScore } from './queue/queueActions';
import useProvisionalBracket from './useProvisionalBracket';

test('a second queued score keeps the identity of the first provisional match', async () => {
  const bracket = buildEliminationBracket(4);
  const rendered = {};
  const Probe = () => {
    rendered.dispatch = useDispatch();
    rendered.matches = useProvisionalBracket(bracket).matches;
    return null;
  };
  const queueScore = (match) =>
    act(() =>
      rendered.dispatch(
        enqueueScore(createQueuedScore({ event: {}, match, result: { scoreA: 1, scoreB: 0 } })),
      ),
    );
  await renderWithProviders(<Probe />);
  await queueScore(bracket.matches[0]);
  const [firstMatch] = rendered.matches;
  await queueScore(bracket.matches[1]);

  expect(rendered.matches[1].syncStatus).toBe('queued');
  expect(rendered.matches[0]).toBe(firstMatch);
});

import { waitFor } from '@testing-library/react-native';

import { buildBracketUpdate, buildEliminationBracket } from '../../../test/support/brackets';
import { createTestRuntime } from '../../../test/support/runtime';
import { applyBracketUpdate, bracketApi } from './api';

const bracket = buildEliminationBracket(4);
const args = { eventId: bracket.eventId };
const liveMatch = { ...bracket.matches[0], status: 'live' };

const loadBracket = async () => {
  const runtime = await createTestRuntime({ handlers: { getBracket: () => bracket } });
  const subscription = runtime.dispatch(bracketApi.endpoints.getBracket.initiate(args));
  await subscription;
  return {
    ...runtime,
    refetch: subscription.refetch,
    getCached: () => bracketApi.endpoints.getBracket.select(args)(runtime.store.getState()).data,
    applyUpdate: (revision) =>
      runtime.dispatch(
        applyBracketUpdate(buildBracketUpdate(bracket, { revision, matches: [liveMatch] })),
      ),
  };
};

test('the next revision replaces only the changed match', async () => {
  const { getCached, applyUpdate } = await loadBracket();
  const previousMatches = getCached().matches;
  applyUpdate(2);

  expect(getCached().matches[0]).toEqual(liveMatch);
  expect(getCached().matches[1]).toBe(previousMatches[1]);
});

test('an old revision is ignored', async () => {
  const { getCached, applyUpdate } = await loadBracket();
  applyUpdate(1);

  expect(getCached()).toEqual(bracket);
});

test('a gap in the revisions causes a refetch', async () => {
  const { fakeApi, getCached, applyUpdate } = await loadBracket();
  fakeApi.handlers.getBracket = () => ({ ...bracket, revision: 3 });
  applyUpdate(3);

  await waitFor(() => expect(getCached()).toEqual({ ...bracket, revision: 3 }));
});

test('a response that arrives after a newer socket message does not replace it', async () => {
  const { getCached, applyUpdate, refetch } = await loadBracket();
  const response = refetch();
  applyUpdate(2);
  await response;

  expect(getCached().matches[0]).toEqual(liveMatch);
});

test('a refetch of the same revision keeps the identity of the bracket', async () => {
  const { getCached, refetch } = await loadBracket();
  const previousBracket = getCached();
  await refetch();

  expect(getCached()).toBe(previousBracket);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/controls';
import { createFailingHandler } from '../../../test/support/handlers';
import { renderApp } from '../../../test/support/render';
import { navigationRef } from '../../navigation/navigationRef';

/** The navigation container dispatches this action for Android's back button. */
const pressSystemBack = () => act(() => navigationRef.goBack());

async function openStep(stepNumber) {
  for (let step = 2; step <= stepNumber; step += 1) {
    await pressButton('Next');
    await screen.findByText(`Step ${step} of 5`);
  }
}

test('the system back button opens the previous step', async () => {
  await renderApp({ path: '/editor' });
  await openStep(3);

  await pressSystemBack();

  expect(await screen.findByText('Step 2 of 5')).toBeOnTheScreen();
});

test('the system back button asks before it discards the first step', async () => {
  await renderApp({ path: '/editor' });
  fireEvent.changeText(await screen.findByLabelText('Event title'), 'Blitz Open');

  await pressSystemBack();

  expect(await screen.findByText('Save before leaving?')).toBeOnTheScreen();
});

test('a maximum out of range blocks the next step', async () => {
  await renderApp({ path: '/editor' });
  await openStep(4);
  fireEvent.changeText(screen.getByLabelText('Maximum players'), '600');

  await pressButton('Next');

  expect(await screen.findByText('Choose between 2 and 512.')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the idempotency key', async () => {
  const { fakeApi } = await renderApp({
    path: '/editor',
    handlers: { createEvent: createFailingHandler(null) },
  });
  await pressButton('Save draft');
  await screen.findByText(/Can't reach Roundcall/);

  await pressButton('Save draft');

  await waitFor(() => expect(fakeApi.listRequests('createEvent')).toHaveLength(2));
  const [firstRequest, retry] = fakeApi.listRequests('createEvent');
  expect(retry.body.idempotencyKey).toBe(firstRequest.body.idempotencyKey);
});

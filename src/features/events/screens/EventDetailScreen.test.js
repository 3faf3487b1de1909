import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFromSchema } from '../../../../dev/fakeApi/schemas';
import { pressButton } from '../../../../test/support/controls';
import { createFailingHandler } from '../../../../test/support/handlers';
import { renderApp } from '../../../../test/support/render';

async function renderDetail(overrides, schemaName = 'Event') {
  const event = buildFromSchema(schemaName, {
    title: 'Blitz Open',
    role: 'viewer',
    status: 'published',
    timeZone: 'UTC',
    startAt: '2030-01-15T19:00:00+00:00',
    endAt: '2030-01-15T23:00:00+00:00',
    ...overrides,
  });
  const environment = await renderApp({
    path: `/e/${event.id}`,
    handlers: { getEvent: () => event },
  });
  await screen.findByRole('heading', { name: event.title });
  return { ...environment, event };
}

test('a stream opens in the in-app browser', async () => {
  await renderDetail({ streamUrls: ['https://www.example.com/live'] });

  await pressButton('Watch live');

  expect(await screen.findByTestId('web-view')).toHaveTextContent('https://www.example.com/live');
});

test('the chat server opens outside the app', async () => {
  const { controls } = await renderDetail({ chatServerUrl: 'https://example.com/chat' });

  await pressButton('Chat server');

  await waitFor(() => expect(controls.outputs.getLast('opened')).toBe('https://example.com/chat'));
});

test('public results are announced before applying', async () => {
  await renderDetail({ hasPublicResults: true });

  expect(screen.getByText(/Results are public/)).toBeOnTheScreen();
});

test('the preview of an invite-only event has no tabs', async () => {
  await renderDetail({ role: 'preview', visibility: 'invite' }, 'EventPreview');

  expect(screen.queryByRole('button', { name: 'Rules' })).toBeNull();
});

test('a deleted event replaces its cached content with an error', async () => {
  const { fakeApi, event } = await renderDetail();
  fakeApi.handlers.getEvent = createFailingHandler(404, 'not_found');

  await act(async () => fakeApi.emit('event:updated', { eventId: event.id }));

  expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
});

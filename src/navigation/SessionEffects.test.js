import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFromSchema } from '../../dev/fakeApi/schemas';
import { delayNextResponse } from '../../test/support/handlers';
import { renderApp } from '../../test/support/render';

const buildEvent = (overrides) =>
  buildFromSchema('Event', {
    title: 'Blitz Open',
    role: 'viewer',
    status: 'published',
    timeZone: 'UTC',
    ...overrides,
  });

const emitMessage = (fakeApi, name, payload) => act(async () => fakeApi.emit(name, payload));

const waitForRequestCount = (fakeApi, operationId, expectedCount) =>
  waitFor(() => expect(fakeApi.listRequests(operationId)).toHaveLength(expectedCount));

test.each([
  ['getNextMatches', '/'],
  ['getStats', '/profile'],
  ['getAnalytics', '/analytics'],
])('a change to an event refetches %s on %s', async (operationId, path) => {
  const { fakeApi } = await renderApp({ path });
  await waitForRequestCount(fakeApi, operationId, 1);

  await emitMessage(fakeApi, 'event:updated', { eventId: buildEvent().id });

  await waitForRequestCount(fakeApi, operationId, 2);
});

test.each([
  ['listTickets', 'event:updated', 'ticket'],
  ['listGroups', 'groups:updated', 'groups'],
  ['listRooms', 'groups:updated', 'room'],
])('%s is refetched when %s arrives during its request', async (operationId, name, screenPath) => {
  const event = buildEvent();
  const { fakeApi } = await renderApp({
    path: `/e/${event.id}/${screenPath}`,
    handlers: {
      getEvent: () => event,
      listGroups: () => buildFromSchema('GroupList'),
      listRooms: () => ({ items: [], nextCursor: null }),
      listTickets: () => ({ items: [], nextCursor: null }),
    },
  });
  await screen.findByRole('button', { name: 'Back' });
  await act(async () => {});
  const initialCount = fakeApi.listRequests(operationId).length;
  const delayedRequest = delayNextResponse(fakeApi, operationId);
  await emitMessage(fakeApi, name, { eventId: event.id });
  const sendResponse = await delayedRequest;

  await emitMessage(fakeApi, name, { eventId: event.id });
  await act(async () => sendResponse());

  await waitForRequestCount(fakeApi, operationId, initialCount + 2);
});

test('an older response does not undo the counters of a socket message', async () => {
  const event = buildEvent({ maxParticipants: 8, approvedCount: 0 });
  const { fakeApi } = await renderApp({
    path: `/e/${event.id}`,
    handlers: { getEvent: () => event },
  });
  await screen.findByText('8 spots left');
  const delayedRequest = delayNextResponse(fakeApi, 'getEvent');
  await emitMessage(fakeApi, 'event:updated', { eventId: event.id });
  const sendResponse = await delayedRequest;

  event.approvedCount = 1;
  await emitMessage(fakeApi, 'counters:updated', { eventId: event.id, approved: 1, pending: 0 });
  await act(async () => sendResponse());

  expect(await screen.findByText('7 spots left')).toBeOnTheScreen();
});

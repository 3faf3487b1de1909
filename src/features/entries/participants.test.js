import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFromSchema } from '../../../dev/fakeApi/schemas';
import { pressButton } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/render';

const event = buildFromSchema('Event', { role: 'owner', status: 'published', teamSize: 1 });
const buildEntry = (displayName, status) =>
  buildFromSchema('Entry', { eventId: event.id, displayName, status });
const entries = [
  buildEntry('José', 'pending'),
  buildEntry('Josie', 'pending'),
  buildEntry('Priya', 'pending'),
  buildEntry('Renji', 'approved'),
];
const createPage = (items) => ({ items, nextCursor: null });

const renderParticipants = async (handlers) => {
  const environment = await renderApp({
    path: `/e/${event.id}/participants`,
    handlers: { getEvent: () => event, listEntries: () => createPage(entries), ...handlers },
  });
  await screen.findByText('Renji');
  return environment;
};

test('the status filter hides other entries', async () => {
  await renderParticipants();

  fireEvent.press(screen.getByRole('radio', { name: /Approved/ }));

  expect(await screen.findByText('Renji')).toBeOnTheScreen();
  expect(screen.queryByText('Priya')).toBeNull();
});

test('bulk approval sends only the entries that the search shows', async () => {
  const { fakeApi } = await renderParticipants();
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'jos');

  await pressButton('Approve all 2');

  await waitFor(() => expect(fakeApi.listRequests('decideEntries')).toHaveLength(1));
  expect(fakeApi.listRequests('decideEntries')[0].body.entryIds).toEqual([
    entries[0].id,
    entries[1].id,
  ]);
});

test('an approval that waitlists says so', async () => {
  await renderParticipants({ updateEntry: () => ({ ...entries[2], status: 'waitlisted' }) });

  await pressButton('Approve Priya');

  expect(await screen.findByText(/Priya is on the waitlist/)).toBeOnTheScreen();
});

test('export opens the signed link', async () => {
  const url = 'https://api.roundcall.test/downloads/entrants/token';
  const { controls } = await renderParticipants({ createEntriesExport: () => ({ url }) });

  await pressButton('More');
  await pressButton(/Export/);

  await waitFor(() => expect(controls.outputs.getLast('opened')).toBe(url));
});

test('a response that predates a socket message is followed by a refetch', async () => {
  const { fakeApi } = await renderParticipants();
  let sendStaleResponse;
  fakeApi.handlers.listEntries = () =>
    new Promise((resolve) => {
      sendStaleResponse = () => resolve(createPage(entries));
    });
  await act(async () => fakeApi.emit('event:updated', { eventId: event.id }));
  await waitFor(() => expect(sendStaleResponse).toBeDefined());
  const newEntry = buildEntry('Otto', 'pending');
  fakeApi.handlers.listEntries = () => createPage([...entries, newEntry]);

  await act(async () => fakeApi.emit('entry:updated', newEntry));
  await act(async () => sendStaleResponse());

  expect(await screen.findByText('Otto')).toBeOnTheScreen();
});

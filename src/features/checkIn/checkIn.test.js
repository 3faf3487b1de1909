import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFromSchema } from '../../../dev/fakeApi/schemas';
import { createFailingHandler } from '../../../test/support/handlers';
import { renderApp } from '../../../test/support/render';

const event = buildFromSchema('Event', { role: 'owner', status: 'published', teamSize: 1 });
const entry = buildFromSchema('Entry', {
  eventId: event.id,
  displayName: 'Renji',
  status: 'approved',
});
const checkedInEntry = { ...entry, checkedIn: true, checkedInAt: '2030-01-15T18:30:00+00:00' };

const renderCheckIn = ({ handlers, services } = {}) =>
  renderApp({
    path: `/e/${event.id}/check-in`,
    services,
    handlers: {
      getEvent: () => event,
      listEntries: () => ({ items: [entry], nextCursor: null }),
      checkInEntrant: () => checkedInEntry,
      undoCheckIn: () => entry,
      ...handlers,
    },
  });

const renderScanner = async (handlers) => {
  const { controls, fakeApi } = await renderCheckIn({ handlers });
  await screen.findByTestId('code-scanner');
  const scanValue = (value) => act(async () => controls.camera.scanValue(value));
  return { controls, fakeApi, scanValue };
};

test('a code held in view sends one request', async () => {
  const { fakeApi, scanValue } = await renderScanner();

  await scanValue('ticket');
  await scanValue('ticket');

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  expect(fakeApi.listRequests('checkInEntrant')).toHaveLength(1);
});

test.each([
  [409, 'already_checked_in', { entry: checkedInEntry }, 'Already checked in'],
  [409, 'check_in_too_early', { entry, opensAt: event.createdAt }, 'Too early'],
  [409, 'check_in_too_late', { entry, closedAt: event.createdAt }, 'Too late'],
  [409, 'not_approved', { entry: { ...entry, status: 'waitlisted' } }, 'Entry status: Waitlisted'],
  [422, 'other_event_ticket', {}, 'Another event'],
  [422, 'unknown_ticket', {}, 'Unknown code'],
])('the refusal %i %s has its own message', async (status, code, details, expectedText) => {
  const { scanValue } = await renderScanner({
    checkInEntrant: createFailingHandler(status, code, details),
  });

  await scanValue('ticket');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a scan that failed offline can be retried', async () => {
  const { controls, scanValue } = await renderScanner();
  await act(async () => controls.network.setConnected(false));
  await scanValue('ticket');
  await screen.findByText('Not checked in');
  await act(async () => controls.network.setConnected(true));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('undo reverts the scan and shows the prompt again', async () => {
  const { fakeApi, scanValue } = await renderScanner();
  await scanValue('ticket');

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Point the camera at a ticket')).toBeOnTheScreen();
  expect(fakeApi.listRequests('undoCheckIn')).toHaveLength(1);
});

test.each([
  ['denied', /Camera access is off/],
  ['unavailable', /no camera/],
])('a camera that is %s leads to the search by name', async (permission, expectedText) => {
  await renderCheckIn({ services: { camera: { requestPermission: async () => permission } } });

  expect(await screen.findByRole('button', { name: 'Check in Renji' })).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a participant cannot open the scanner', async () => {
  await renderCheckIn({ handlers: { getEvent: () => ({ ...event, role: 'viewer' }) } });

  expect(await screen.findByText(/Only this event's organizers/)).toBeOnTheScreen();
});

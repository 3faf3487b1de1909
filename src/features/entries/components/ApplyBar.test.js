import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fakeApi/FakeApiError';
import { buildFromSchema } from '../../../../dev/fakeApi/schemas';
import { pressButton } from '../../../../test/support/controls';
import { renderWithProviders } from '../../../../test/support/render';
import ApplyBar from './ApplyBar';

const buildEvent = (overrides) =>
  buildFromSchema('Event', { role: 'viewer', status: 'published', teamSize: 1, ...overrides });

const buildOwnEntry = (status) => ({ id: 'entry', status, checkedIn: false, teamId: null });

test.each([
  ['pending', 'Pending'],
  ['approved', 'Approved'],
  ['waitlisted', 'Waitlisted'],
  ['rejected', 'Rejected'],
  ['removed', 'Removed'],
])('a %s entry replaces the Apply button', async (status, expectedLabel) => {
  await renderWithProviders(<ApplyBar event={buildEvent({ myEntry: buildOwnEntry(status) })} />);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

test.each([
  [{ isGenerated: true }, /Entries are closed/],
  [{ status: 'completed' }, /has ended/],
  [{ status: 'cancelled' }, 'Entries are closed.'],
])('an event with %o says why it takes no applications', async (overrides, expectedText) => {
  await renderWithProviders(<ApplyBar event={buildEvent(overrides)} />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['waitlisted', { waitlistPosition: 3 }, /Number 3 in line/],
  ['approved', { isReserve: true }, /You're a reserve/],
])('a %s entry with %o explains it', async (status, participation, expectedText) => {
  await renderWithProviders(<ApplyBar event={buildEvent({ myEntry: buildOwnEntry(status) })} />, {
    handlers: { getParticipation: () => buildFromSchema('Participation', participation) },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a declared rank keeps the ranks of other games', async () => {
  const parameters = { gameTitle: 'Tekken 8', ranks: ['Warrior', 'Fujin'] };
  const fields = { rank: { code: 'required', message: 'Missing.', parameters } };
  const { fakeApi } = await renderWithProviders(<ApplyBar event={buildEvent()} />, {
    user: { ranks: { Valorant: 'Gold' } },
    handlers: {
      applyToEvent: ({ user }) => {
        if (!user.ranks['Tekken 8']) {
          throw new FakeApiError(422, 'profile_values_required', { fields });
        }
        return buildFromSchema('Entry');
      },
    },
  });

  await pressButton('Apply');
  fireEvent.press(await screen.findByRole('radio', { name: 'Fujin' }));
  await pressButton('Save and apply');

  await waitFor(() => expect(screen.getByText('Application sent')).toBeOnTheScreen());
  expect(fakeApi.listRequests('updateAccount')[0].body).toEqual({
    ranks: { Valorant: 'Gold', 'Tekken 8': 'Fujin' },
  });
});

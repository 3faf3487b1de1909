import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFromSchema } from '../../../dev/fakeApi/schemas';
import { pressButton } from '../../../test/support/controls';
import { createFailingHandler } from '../../../test/support/handlers';
import { renderApp } from '../../../test/support/render';

const team = buildFromSchema('Team', { name: 'Owls', joinCode: 'ABCD2345' });
const captain = buildFromSchema('EntrySummary', { teamId: team.id, isCaptain: true });
const event = buildFromSchema('Event', {
  role: 'viewer',
  status: 'published',
  teamSize: 2,
  myEntry: { id: captain.id, status: 'pending', checkedIn: false, teamId: team.id },
});

const renderTeams = (handlers) =>
  renderApp({
    path: `/e/${event.id}/teams`,
    handlers: {
      getEvent: () => event,
      listTeams: () => buildFromSchema('TeamList', { items: [{ ...team, members: [captain] }] }),
      ...handlers,
    },
  });

test('sharing sends the join code with the link of the event', async () => {
  const { controls } = await renderTeams();

  await pressButton('Share the join code');

  await waitFor(() =>
    expect(controls.outputs.getLast('shared')).toMatchObject({
      text: expect.stringContaining('ABCD-2345'),
      url: event.shareUrl,
    }),
  );
});

test('a taken name is shown under the field', async () => {
  const fields = { name: { code: 'team_name_taken', message: 'Taken.', parameters: {} } };
  await renderTeams({
    renameTeam: createFailingHandler(422, 'team_name_taken', { fields }),
  });
  await pressButton('Options for Owls');
  await pressButton('Rename team');

  fireEvent.changeText(await screen.findByLabelText('Team name'), 'Foxes');
  await pressButton('Save');

  expect(await screen.findByText('Another team already has that name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Foxes');
});

test('a member leaves the team after confirming', async () => {
  const { fakeApi } = await renderTeams({ clearEntryTeam: () => ({ ...captain, teamId: null }) });
  await pressButton('Options for Owls');
  await pressButton('Leave team');
  await screen.findByText('Leave Owls?');

  await pressButton('Leave team');

  await waitFor(() => expect(fakeApi.listRequests('clearEntryTeam')).toHaveLength(1));
});

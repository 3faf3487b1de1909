import { expect, test } from '../support';
import { getButton, pressButton, pressRadio } from '../support/controls';
import { publishWithWizard } from '../support/editor';
import { getCounter, getOwnStatus } from '../support/entries';
import { getLastOutput, openDashboardStep, openTab, receiveLink } from '../support/navigation';
import { getMatchRows, scoreMatch } from '../support/scoring';

const PASSWORD = 'sesame';

test('an invite-only league runs from its link to its final table', async ({
  factories,
  openApp,
}) => {
  test.slow();
  const organizer = await factories.createUser({ displayName: 'Olga' });
  const organizerPage = await openApp(organizer);

  const event = await test.step('the organizer publishes a league with a password', () =>
    publishWithWizard(organizerPage, organizer, {
      title: 'Office League',
      game: 'Street Fighter 6',
      fillEntry: () => pressRadio(organizerPage, 'League'),
      fillVisibility: async () => {
        await pressRadio(organizerPage, 'Invite only');
        await organizerPage.getByLabel('Password').fill(PASSWORD);
      },
    }));
  const playerPage = await openApp(await factories.createUser({ displayName: 'Mika' }));

  const enterWithPassword = async (displayName) =>
    factories.applyToEvent(await factories.createUser({ displayName }), event, {
      password: PASSWORD,
    });

  await test.step('the player finds it only through the link', async () => {
    await expect(playerPage.getByText('No events yet')).toBeVisible();
    await pressButton(organizerPage, 'Share');
    await pressButton(organizerPage, 'Copy link');
    await expect(organizerPage.getByText('Link copied')).toBeVisible();
    await receiveLink(playerPage, await getLastOutput(organizerPage, 'copied'));
    await expect(playerPage.getByText(/^Apply with the organizer's password/)).toBeVisible();
  });

  await test.step('the player applies with the password', async () => {
    const dialog = playerPage.getByRole('dialog', { name: 'Invite only' });
    await pressButton(playerPage, 'Apply');
    await dialog.getByLabel('Password').fill(PASSWORD);
    await pressButton(dialog, 'Apply');
    await expect(getOwnStatus(playerPage, 'Pending')).toBeVisible();
    await openTab(playerPage, 'Standings');
  });

  await test.step('the organizer approves everyone and generates the league', async () => {
    await enterWithPassword('Ada');
    await enterWithPassword('Bo');
    await pressButton(organizerPage, 'Dashboard');
    await pressButton(organizerPage, 'Approve all');
    await expect(getCounter(organizerPage, 'Approved', 3)).toBeVisible();
    await pressButton(organizerPage, 'Standings');
    await pressButton(organizerPage, 'Generate league');
    await pressButton(organizerPage, 'Generate');
    await expect(playerPage.getByText('0 of 3 matches played')).toBeVisible();
  });

  await test.step('the organizer discards it to admit a late player', async () => {
    await pressButton(organizerPage, 'More');
    await pressButton(organizerPage, 'Discard matches');
    await pressButton(organizerPage, 'Discard');
    await expect(playerPage.getByText('No matches yet')).toBeVisible();
    await enterWithPassword('Cy');
    await pressButton(organizerPage, 'Back');
    await pressButton(organizerPage, 'Approve Cy');
    await pressButton(organizerPage, 'Standings');
    await pressButton(organizerPage, 'Generate league');
    await expect(organizerPage.getByRole('dialog').getByText('4 players')).toBeVisible();
    await pressButton(organizerPage, 'Generate');
    await expect(playerPage.getByText('0 of 6 matches played')).toBeVisible();
  });

  await test.step('a win and a draw reach the player', async () => {
    await pressButton(organizerPage, 'Back');
    await openDashboardStep(organizerPage, 'Next: enter scores');
    await scoreMatch(organizerPage, { name: /^Mika vs/ });
    await scoreMatch(organizerPage, { name: /Mika/, scores: [1, 1] });
    await expect(getMatchRows(playerPage, 'Rank 1, Mika (you), 4 points, 2 played')).toBeVisible();
  });

  await test.step('the last result completes the league', async () => {
    await factories.playMatches(organizer, event, { getScores: () => [0, 0] });
    await expect(getButton(playerPage, 'Champion, Mika')).toBeVisible();
    await pressButton(organizerPage, 'See the results');
    await expect(organizerPage.getByLabel('Place 1, Mika')).toBeVisible();
  });
});

import { expect, test } from './support';
import { getButton } from './support/controls';
import { openTeamChoice } from './support/entries';

test('a team forms by join code and is approved as a unit', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer, { teamSize: 2 });
  const captainPage = await openApp(await factories.createUser(), `/e/${event.id}`);
  const teammatePage = await openApp(await factories.createUser(), `/e/${event.id}`);
  const organizerPage = await openApp(organizer, `/e/${event.id}/dashboard`);

  await openTeamChoice(captainPage);
  await captainPage.getByLabel('Team name').fill('Night Owls');
  await getButton(captainPage, 'Create team').click();
  const joinCode = await captainPage.getByText(/^\w{4}-\w{4}$/).innerText();
  await openTeamChoice(teammatePage);
  await teammatePage.getByRole('tab', { name: 'Join' }).click();
  await teammatePage.getByLabel('Join code').fill(joinCode.toLowerCase());
  await getButton(teammatePage, 'Join team').click();
  await getButton(organizerPage, 'Approve Night Owls').click();

  await expect(organizerPage.getByRole('button', { name: /^Approved\s*2$/ })).toBeVisible();
  await expect(captainPage.getByText('Approved', { exact: true }).last()).toBeVisible();
});

test('an organizer completes a team of guests with an applicant', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  const player = await factories.createUser({ displayName: 'Jun' });
  const event = await factories.createEvent(organizer, { teamSize: 2 });
  const entry = await factories.applyToEvent(player, event);
  const page = await openApp(organizer, `/e/${event.id}/teams`);

  await getButton(page, 'New team').click();
  await page.getByLabel('Team name').fill('Redline');
  await page.getByLabel('Guest names').fill('Ada');
  await getButton(page, 'Create team').click();
  await getButton(page, 'Assign Jun to a team').click();
  await getButton(page.getByRole('dialog'), 'Redline').click();
  await getButton(page, 'Approve Redline').click();

  await expect(page.getByText('Redline is in')).toBeVisible();
  expect(await player.api.get(`/entries/${entry.id}`)).toMatchObject({
    status: 'approved',
    teamName: 'Redline',
  });
});

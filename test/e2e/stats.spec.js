import { expect, test } from './support';

/** Returns an event whose only match has `player` on side A. */
async function generateDuel(factories, format) {
  const organizer = await factories.createUser();
  const player = await factories.createUser({ displayName: 'Mika' });
  const event = await factories.createEvent(organizer, { format });
  await factories.addApprovedEntry(organizer, event, player);
  await factories.addGuests(organizer, event, ['Renji']);
  await factories.generateBracket(organizer, event);
  return { organizer, player, event };
}

const getTile = (page, label) => page.getByText(label, { exact: true }).locator('..');

test("a league win updates the participant's open statistics", async ({ factories, openApp }) => {
  const { organizer, player, event } = await generateDuel(factories, 'league');
  const page = await openApp(player, '/stats');
  await expect(page.getByText('No matches yet')).toBeVisible();

  await factories.playMatches(organizer, event);

  await expect(getTile(page, 'Points')).toHaveText('Points3');
  await expect(getTile(page, 'Win rate')).toHaveText('Win rate100%');
  await expect(page.getByRole('button', { name: 'vs Renji' })).toContainText('2–1');
});

test('a champion shows the title on the profile', async ({ factories, openApp }) => {
  const { organizer, player, event } = await generateDuel(factories, 'single_elim');
  await factories.playMatches(organizer, event);
  const page = await openApp(player, '/profile');
  await page.getByRole('button', { name: 'Achievements' }).click();

  await page.getByRole('button', { name: 'Champion' }).click();
  await page.getByRole('button', { name: 'Show on my profile' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Champion', { exact: true })).toBeVisible();
});

test('a link to a badge opens its sheet', async ({ factories, openApp }) => {
  const { organizer, player, event } = await generateDuel(factories, 'single_elim');
  await factories.playMatches(organizer, event);

  const page = await openApp(player, '/achievements?badgeCode=championships_1');

  await expect(page.getByRole('dialog')).toContainText('Win a tournament');
});

test("analytics list the organizer's completed event", async ({ factories, openApp }) => {
  const { organizer, event } = await generateDuel(factories, 'single_elim');
  await factories.playMatches(organizer, event);

  const page = await openApp(organizer, '/analytics');

  await expect(page.getByRole('button', { name: event.title })).toContainText('2 players');
});

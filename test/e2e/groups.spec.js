import { expect, test } from './support';
import { createCompetition } from './support/competition';

const NAMES = ['Ada', 'Renji', 'Mika', 'Tomo', 'Lu', 'Sol', 'Kai', 'Noor'];

const getGroupHeading = (page, name) => page.getByRole('heading', { name, exact: true });

const listMemberNames = async (organizer, event) =>
  (await organizer.api.get(`/events/${event.id}/groups`)).items.map(({ members }) =>
    members.map(({ displayName }) => displayName),
  );

/** Holds the pointer on `source` for longer than the long-press duration. */
async function startDrag(page, source) {
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(500);
}

async function moveOnto(page, target) {
  const box = await target.boundingBox();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 8 });
}

test('auto-splits 8 entries into groups of 3, 3 and 2', async ({ factories, openApp }) => {
  const { organizer, groupsPath } = await createCompetition(factories, NAMES, { format: 'league' });
  const page = await openApp(organizer, groupsPath);

  await page.getByRole('button', { name: 'Split into groups' }).click();
  await page.getByRole('button', { name: 'Increase Groups' }).click();
  await page.getByRole('button', { name: 'Create 3 groups' }).click();

  await expect(page.getByRole('heading', { name: /^Group ., 3 members$/ })).toHaveCount(2);
  await expect(page.getByRole('heading', { name: /^Group ., 2 members$/ })).toHaveCount(1);
});

test('drags a player into another group', async ({ factories, openApp }) => {
  const { organizer, event, groupsPath } = await createCompetition(factories, NAMES, {
    format: 'league',
  });
  await factories.splitGroups(organizer, event, 2);
  const page = await openApp(organizer, groupsPath);

  await startDrag(page, page.getByText('Ada', { exact: true }));
  await moveOnto(page, page.getByText('Renji', { exact: true }));
  await page.mouse.up();

  await expect(getGroupHeading(page, 'Group B, 5 members')).toBeVisible();
  await expect.poll(async () => (await listMemberNames(organizer, event))[1][0]).toBe('Ada');
});

test('scrolls a list of 512 while a player is held at its edge', async ({ factories, openApp }) => {
  const { organizer, event, groupsPath } = await createCompetition(factories, 512, {
    maxParticipants: 512,
  });
  await factories.splitGroups(organizer, event, 64);
  const page = await openApp(organizer, groupsPath);

  await startDrag(page, page.getByText('Guest 1', { exact: true }));
  await moveOnto(page, page.getByRole('button', { name: 'Generate bracket' }));
  await expect(page.getByRole('heading', { name: /^Group A,/ })).not.toBeInViewport();
  await page.mouse.up();

  await expect.poll(async () => (await listMemberNames(organizer, event))[0]).toHaveLength(7);
  expect(await page.getByRole('button', { name: /^Move Guest/ }).count()).toBeLessThan(60);
});

test('moves a player with the Move to menu', async ({ factories, openApp }) => {
  const { organizer, event, groupsPath } = await createCompetition(factories, NAMES, {
    format: 'league',
  });
  await factories.splitGroups(organizer, event, 2);
  const page = await openApp(organizer, groupsPath);

  await page.getByRole('button', { name: 'Move Ada' }).click();
  await page.getByRole('button', { name: 'Move to Group B' }).click();

  await expect(getGroupHeading(page, 'Group A, 3 members')).toBeVisible();
  await expect.poll(async () => (await listMemberNames(organizer, event))[1]).toContain('Ada');
});

test('asks before a move discards the generated bracket', async ({ factories, openApp }) => {
  const { organizer, event, groupsPath } = await createCompetition(factories, NAMES, {
    format: 'league',
  });
  await factories.splitGroups(organizer, event, 2);
  await factories.generateBracket(organizer, event);
  const page = await openApp(organizer, groupsPath);

  await page.getByRole('button', { name: 'Move Ada' }).click();
  await page.getByRole('button', { name: 'Move to Group B' }).click();
  await page.getByRole('button', { name: 'Discard and move' }).click();

  await expect(page.getByRole('button', { name: 'Generate league' })).toBeVisible();
});

test('generates a league with a playoff from the groups', async ({ factories, openApp }) => {
  const { organizer, event, groupsPath } = await createCompetition(factories, NAMES, {
    format: 'league',
  });
  await factories.splitGroups(organizer, event, 2);
  const page = await openApp(organizer, groupsPath);

  await page.getByRole('button', { name: 'Generate league' }).click();
  await page.getByRole('switch', { name: 'Playoff' }).click();
  await page.getByRole('button', { name: 'Generate', exact: true }).click();
  await page.getByRole('radio', { name: 'Playoff' }).click();

  await expect(
    page.getByRole('button', { name: /Group A · No. 1 versus Group B · No. 2/ }),
  ).toBeVisible();
});

test('splits a meetup into tables', async ({ factories, openApp }) => {
  const { organizer, groupsPath } = await createCompetition(factories, NAMES, { format: 'meetup' });
  const page = await openApp(organizer, groupsPath);

  await page.getByRole('button', { name: 'Split into tables' }).click();
  await page.getByRole('button', { name: 'Create 2 tables' }).click();

  await expect(getGroupHeading(page, 'Table 2, 4 members')).toBeVisible();
});

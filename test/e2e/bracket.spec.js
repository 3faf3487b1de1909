import { expect, test } from './support';
import { createCompetition } from './support/competition';

const NAMES = ['Ada', 'Renji', 'Kai', 'Tomo', 'Lu'];

const getMatch = (page, name) => page.getByRole('button', { name });

async function addPlayer(factories, organizer, event) {
  const player = await factories.createUser({ displayName: 'Mika' });
  await factories.addApprovedEntry(organizer, event, player);
  return player;
}

test('generates 8 slots with 3 byes advanced for 5 players', async ({ factories, openApp }) => {
  const { organizer, bracketPath } = await createCompetition(factories, NAMES);
  const page = await openApp(organizer, bracketPath);

  await page.getByRole('button', { name: 'Generate bracket' }).click();
  await page.getByRole('button', { name: 'Generate', exact: true }).click();

  await expect(page.getByLabel(/^Quarter-final: /)).toHaveCount(4);
  await expect(page.getByText('Bye', { exact: true })).toHaveCount(3);
  await expect(getMatch(page, 'Semi-final: Ada versus Winner of #2')).toBeVisible();
  await expect(getMatch(page, 'Semi-final: Renji versus Kai, Ready')).toBeVisible();
});

test('seeds a bracket by hand', async ({ factories, openApp }) => {
  const { organizer, bracketPath } = await createCompetition(factories, NAMES.slice(0, 4));
  const page = await openApp(organizer, bracketPath);

  await page.getByRole('button', { name: 'Generate bracket' }).click();
  await page.getByRole('radio', { name: 'Manual' }).click();
  await page.getByRole('button', { name: /^Seed order/ }).click();
  await page.getByRole('button', { name: 'Move Renji up' }).click();
  await page.getByRole('button', { name: 'Save order' }).click();
  await page.getByRole('button', { name: 'Generate', exact: true }).click();

  await expect(getMatch(page, 'Semi-final: Renji versus Tomo')).toBeVisible();
});

test('shows a participant the results and the champion as they happen', async ({
  factories,
  openApp,
}) => {
  const { organizer, event, bracketPath } = await createCompetition(factories, NAMES.slice(0, 3));
  const player = await addPlayer(factories, organizer, event);
  await factories.generateBracket(organizer, event);
  const page = await openApp(player, bracketPath);
  await expect(getMatch(page, 'Semi-final: Ada versus Mika (you)')).toBeVisible();

  await factories.playMatches(organizer, event, { count: 1, getScores: () => [0, 2] });
  await expect(getMatch(page, 'Final: Mika (you) versus Winner of #2')).toBeVisible();
  await factories.playMatches(organizer, event);
  await page.getByRole('button', { name: 'Champion, Mika' }).click();

  await expect(page.getByLabel('Place 1, Mika (you)')).toBeVisible();
  await expect(page.getByLabel(/^Place 3, /)).toHaveCount(2);
});

test('shares the top placings', async ({ factories, openApp }) => {
  const { organizer, event } = await createCompetition(factories, NAMES.slice(0, 2));
  await factories.generateBracket(organizer, event);
  await factories.playMatches(organizer, event);
  const page = await openApp(organizer, `/e/${event.id}/results`);

  await page.getByRole('button', { name: 'Share results' }).click();

  const shared = await page.evaluate(() => window.standIns.outputs.getLast('shared'));
  expect(shared.text).toContain('1. Ada\n2. Renji');
});

test('exports the results as CSV', async ({ factories, openApp }) => {
  const { organizer, event, bracketPath } = await createCompetition(factories, NAMES.slice(0, 2));
  await factories.generateBracket(organizer, event);
  await factories.playMatches(organizer, event);
  const page = await openApp(organizer, bracketPath);
  const getOpenedUrl = () => page.evaluate(() => window.standIns.outputs.getLast('opened'));

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Export results as CSV' }).click();

  await expect.poll(getOpenedUrl).toBeTruthy();
  expect(await (await fetch(await getOpenedUrl())).text()).toContain('Renji');
});

test.describe('with 512 competitors', () => {
  let page;

  test.beforeEach(async ({ factories, openApp }) => {
    const { organizer, event, bracketPath } = await createCompetition(factories, 511, {
      maxParticipants: 512,
    });
    const player = await addPlayer(factories, organizer, event);
    await factories.generateBracket(organizer, event);
    page = await openApp(player, bracketPath);
    await expect(getMatch(page, 'Guest 1 versus Mika (you)')).toBeVisible();
  });

  test('finds a player while mounting only the matches near the viewport', async () => {
    await page.getByRole('button', { name: 'Find a player' }).click();
    await page.getByRole('searchbox').fill('guest 511');
    await page.getByRole('radio', { name: 'Guest 511' }).click();

    await expect(getMatch(page, 'Guest 2 versus Guest 511')).toBeInViewport();
    expect(await getMatch(page, ' versus ').count()).toBeLessThan(40);
  });

  test('returns to my match from another round', async () => {
    await page.getByRole('radio', { name: 'Top 256' }).click();

    await page.getByRole('button', { name: 'My match' }).click();

    await expect(getMatch(page, 'Guest 1 versus Mika (you)')).toBeInViewport();
  });

  test('swipes to the next round', async () => {
    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.mouse.move(80, 400, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('radio', { name: 'Top 256' })).toBeChecked();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('shows the winners, losers and finals of a double elimination', async ({
  factories,
  openApp,
}) => {
  const { organizer, event, bracketPath } = await createCompetition(factories, NAMES.slice(0, 4), {
    format: 'double_elim',
  });
  await factories.generateBracket(organizer, event);
  await factories.playMatches(organizer, event, { count: 2 });
  const page = await openApp(organizer, bracketPath);

  await page.getByRole('tab', { name: 'Losers' }).click();
  await expect(getMatch(page, 'Losers semi-final: Tomo versus Kai')).toBeVisible();
  await page.getByRole('tab', { name: 'Finals' }).click();

  await expect(getMatch(page, /^Grand final reset: .*If needed$/)).toBeVisible();
});

test('pins a live match on Home', async ({ factories, openApp }) => {
  const { organizer, event } = await createCompetition(factories, ['Renji']);
  const player = await addPlayer(factories, organizer, event);
  const { matches } = await factories.generateBracket(organizer, event);
  const page = await openApp(player);
  await expect(page.getByText('Your next match')).toBeVisible();

  await organizer.api.post(`/matches/${matches[0].id}/start`, { station: '4' });
  await page.getByRole('button', { name: "You're up · Station 4" }).click();

  await expect(getMatch(page, 'Final: Renji versus Mika (you), Live, Station 4')).toBeVisible();
});

import { expect, test } from './support';
import { createCompetition } from './support/competition';

const NAMES = ['Ada', 'Renji', 'Kai', 'Tomo', 'Lu', 'Sol', 'Noor', 'Priya', 'Otto'];

const getRow = (page, description) => page.getByRole('button', { name: description });

/** Enters `scoresByName` in the open score sheet and waits for it to close. */
async function saveScores(page, scoresByName) {
  for (const [name, score] of Object.entries(scoresByName)) {
    await page.getByRole('textbox', { name: `Score of ${name}` }).fill(String(score));
  }
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a 2–1 result gives 3 points and reorders the standings live', async ({
  factories,
  openApp,
}) => {
  const { organizer, event, bracketPath } = await createCompetition(factories, NAMES.slice(0, 3), {
    format: 'league',
  });
  const player = await factories.createUser({ displayName: 'Mika' });
  await factories.addApprovedEntry(organizer, event, player);
  await factories.generateBracket(organizer, event);
  const playerPage = await openApp(player, bracketPath);
  const page = await openApp(organizer, bracketPath);
  await expect(getRow(playerPage, /^Rank/).last()).toHaveAccessibleName(/Mika \(you\), 0 points/);

  await getRow(page, /^Rank \d, Mika/).click();
  await page.getByRole('button', { name: /^Round \d, Ada/ }).click();
  await saveScores(page, { Mika: 2, Ada: 1 });

  const leaderRow = getRow(playerPage, 'Rank 1, Mika (you), 3 points, 1 played');
  await expect(leaderRow).toBeVisible();
  expect((await leaderRow.boundingBox()).y).toBeLessThan(
    (await getRow(playerPage, /Renji/).boundingBox()).y,
  );
  expect(await player.api.get('/account/stats')).toMatchObject({ points: 3, winRate: 1 });
});

test('names the tie-break that separates equal points', async ({ factories, openApp }) => {
  const { organizer, event, bracketPath } = await createCompetition(factories, NAMES.slice(0, 4), {
    format: 'league',
  });
  await factories.generateBracket(organizer, event);
  await factories.playMatches(organizer, event, {
    count: 2,
    getScores: ({ number }) => [number, 0],
  });

  const page = await openApp(organizer, bracketPath);

  await expect(getRow(page, /^Rank 1, .*Tie-break: score difference/)).toBeVisible();
});

test('an organizer decides a tie for the playoff', async ({ factories, openApp }) => {
  const { organizer, event, bracketPath } = await createCompetition(factories, NAMES.slice(0, 3), {
    format: 'league',
  });
  await factories.generateBracket(organizer, event, { advanceCount: 2 });
  await factories.playMatches(organizer, event, { getScores: () => [1, 1] });
  const page = await openApp(organizer, bracketPath);

  await page.getByRole('button', { name: 'Decide' }).click();
  await page.getByRole('button', { name: 'Move Kai up' }).click();
  await page.getByRole('button', { name: 'Save order' }).click();
  await page.getByRole('radio', { name: 'Playoff' }).click();

  await expect(page.getByRole('button', { name: 'Final: Ada versus Kai, Ready' })).toBeVisible();
});

test('runs a Swiss event of 9 players with a drop to its end', async ({ factories, openApp }) => {
  test.slow();
  const { organizer, event, bracketPath } = await createCompetition(factories, NAMES, {
    format: 'swiss',
  });
  const page = await openApp(organizer, bracketPath);
  const readyMatches = page.getByRole('button', { name: /^Round \d: .*, Ready$/ });

  const scoreRound = async () => {
    await page.getByRole('tab', { name: 'Rounds' }).click();
    for (let remainingCount = 4; remainingCount > 0; remainingCount -= 1) {
      await expect(readyMatches).toHaveCount(remainingCount);
      const [, name] = (await readyMatches.first().getAttribute('aria-label')).match(
        /: (\w+) versus/,
      );
      await readyMatches.first().click();
      await saveScores(page, { [name]: 2 });
    }
  };

  await page.getByRole('button', { name: 'Generate round 1' }).click();
  await page.getByRole('button', { name: 'Generate', exact: true }).click();
  await scoreRound();
  await page.getByRole('tab', { name: 'Table' }).click();
  await getRow(page, /^Rank \d, Lu,/).click();
  await page.getByRole('button', { name: 'Drop from the event' }).click();
  await page.getByRole('button', { name: 'Drop', exact: true }).click();
  await expect(getRow(page, /Lu, .*Dropped/)).toBeVisible();
  for (const round of [2, 3, 4]) {
    await page.getByRole('button', { name: `Pair round ${round} of 4` }).click();
    await expect(page.getByRole('button', { name: /^Pair round/ })).toHaveCount(0);
    await scoreRound();
  }

  await expect(page.getByRole('button', { name: /^Champion, / })).toBeVisible();
  const { competitors, standings } = await factories.getBracket(organizer, event);
  const droppedEntryId = competitors.find(({ displayName }) => displayName === 'Lu').entryId;
  expect(standings.find(({ entryId }) => entryId === droppedEntryId).played).toBe(1);
});

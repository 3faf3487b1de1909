import { expect, test } from './support';
import { pressButton } from './support/controls';
import {
  addCoOrganizer,
  createTournament,
  enterScores,
  getMatchRows,
  PLAYER_NAMES,
  scoreMatch,
} from './support/scoring';

const FOUR_PLAYERS = PLAYER_NAMES.slice(0, 4);

const fetchFirstMatch = async ({ fetchMatches }) => (await fetchMatches())[0];

/** Opens the sheet of the first match, Ada vs Di, from the Matches tab `state`. */
async function openFirstMatch(openApp, { organizer, path }, state = 'ready') {
  const page = await openApp(organizer, `${path}?state=${state}`);
  await getMatchRows(page, /^Ada vs Di/).click();
  return page;
}

test('a 2–1 takes five taps from the ready list', async ({ factories, openApp }) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS, bestOf: 3 });
  const page = await openFirstMatch(openApp, tournament);

  for (const name of ['Ada', 'Ada', 'Di']) {
    await page.getByRole('button', { name: new RegExp(`^Increase.*${name}`) }).click();
  }
  await pressButton(page, 'Save · Ada wins 2–1');

  await expect.poll(() => fetchFirstMatch(tournament)).toMatchObject({ scoreA: 2, scoreB: 1 });
});

test('a best of 3 cannot be saved at 1–0', async ({ factories, openApp }) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS, bestOf: 3 });
  const page = await openFirstMatch(openApp, tournament);

  await page.getByRole('textbox', { name: 'Score of Ada' }).fill('1');

  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a forfeit advances the opponent', async ({ factories, openApp }) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS });
  const page = await openFirstMatch(openApp, tournament);

  await pressButton(page, 'Record a forfeit');
  await page.getByRole('radio', { name: 'Ada' }).click();
  await pressButton(page, 'Save · Ada forfeits');

  await expect
    .poll(() => fetchFirstMatch(tournament))
    .toMatchObject({ forfeitSide: 'A', winner: 'B' });
});

test('a started match moves to Live with its station', async ({ factories, openApp }) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS });
  const page = await openFirstMatch(openApp, tournament);

  await pressButton(page, 'Start match');
  await page.getByLabel('Station (optional)').fill('4');
  await pressButton(page, 'Call players');
  await page.getByRole('radio', { name: /^Live/ }).click();

  await expect(getMatchRows(page, /^Ada vs Di.*Station 4/)).toBeVisible();
});

test('a whole round is scheduled at once', async ({ factories, openApp }) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS });
  const page = await openFirstMatch(openApp, tournament);

  await pressButton(page, 'More');
  await pressButton(page, 'Schedule');
  await page.getByRole('button', { name: /^Starts at/ }).click();
  const picker = page.getByTestId('date-time-picker');
  await picker.getByLabel('Time').fill('21:15');
  await picker.getByRole('button').last().click();
  await page.getByRole('switch', { name: /Whole round/ }).click();
  await pressButton(page, 'Save');

  await expect(getMatchRows(page, / vs .*21:15/)).toHaveCount(2);
});

test('a correction lists the later match and then clears it', async ({ factories, openApp }) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS });
  await factories.playMatches(tournament.organizer, tournament.event);
  const page = await openFirstMatch(openApp, tournament, 'done');

  await enterScores(page, 0, 2);
  await expect(page.getByRole('dialog').getByText('Final · Ada wins 2–1')).toBeVisible();
  await pressButton(page, 'Confirm correction');
  await page.getByRole('radio', { name: /^Ready/ }).click();

  await expect(getMatchRows(page, /^Di vs Bo · Final/)).toBeVisible();
});

test('clearing a result asks again when it clears a later match', async ({
  factories,
  openApp,
}) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS });
  await factories.playMatches(tournament.organizer, tournament.event);
  const page = await openFirstMatch(openApp, tournament, 'done');

  await pressButton(page, 'More');
  await pressButton(page, 'Clear result');
  await pressButton(page, 'Clear');
  await expect(page.getByText('This clears the result of 1 later match:')).toBeVisible();
  await pressButton(page, 'Clear');

  await expect(getMatchRows(page)).toHaveCount(1);
});

test('the history names the author of each change', async ({ factories, openApp }) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS });
  const coOrganizer = await addCoOrganizer(factories, tournament, 'Jun');
  const match = await factories.saveScore(coOrganizer, await fetchFirstMatch(tournament), 2, 0);
  await factories.saveScore(tournament.organizer, match, 2, 1);
  const page = await openFirstMatch(openApp, tournament, 'done');

  await pressButton(page, 'More');
  await pressButton(page, 'Score history');

  await expect(page.getByRole('dialog')).toContainText(/Changed · 2–1Olga.*Entered · 2–0Jun/);
});

test('a result that arrives while the sheet is open is not overwritten', async ({
  factories,
  openApp,
}) => {
  const tournament = await createTournament(factories, { guests: FOUR_PLAYERS });
  const coOrganizer = await addCoOrganizer(factories, tournament, 'Jun');
  const page = await openFirstMatch(openApp, tournament);
  await factories.saveScore(coOrganizer, await fetchFirstMatch(tournament), 0, 2);
  await expect(page.getByRole('heading', { name: 'Correct score' })).toBeVisible();

  await enterScores(page, 2, 0);

  await expect(page.getByRole('dialog').getByText(/^Saved by Jun/)).toBeVisible();
});

test.describe('a score that a player reports', () => {
  async function reportScore({ factories, openApp }) {
    const organizer = await factories.createUser();
    const event = await factories.createEvent(organizer, { allowsPlayerReports: true });
    const players = [];
    for (const displayName of ['Ada', 'Bo']) {
      players.push(await factories.createUser({ displayName }));
      await factories.addApprovedEntry(organizer, event, players.at(-1));
    }
    await factories.generateBracket(organizer, event);
    const path = `/e/${event.id}/matches`;
    await scoreMatch(await openApp(players[0], path));
    const opponentPage = await openApp(players[1], path);
    await getMatchRows(opponentPage, /Not confirmed/).click();
    const fetchMatch = async () => (await factories.getBracket(organizer, event)).matches[0];
    return { organizer, path, opponentPage, fetchMatch };
  }

  test('counts once the opponent confirms it', async ({ factories, openApp }) => {
    const { opponentPage, fetchMatch } = await reportScore({ factories, openApp });

    await pressButton(opponentPage, 'Confirm score');

    await expect.poll(fetchMatch).toMatchObject({ winner: 'A', scoreA: 2, scoreB: 1 });
  });

  test('is decided by the organizer after a dispute', async ({ factories, openApp }) => {
    const { organizer, path, opponentPage, fetchMatch } = await reportScore({ factories, openApp });

    await pressButton(opponentPage, 'Dispute');
    await expect(opponentPage.getByText(/An organizer will decide/)).toBeVisible();
    await scoreMatch(await openApp(organizer, `${path}?state=disputed`), { scores: [1, 2] });

    await expect.poll(fetchMatch).toMatchObject({ winner: 'B', report: null });
  });
});

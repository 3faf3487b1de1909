import { expect, goOffline, goOnline, restartApp, setServerReachable, test } from './support';
import {
  addCoOrganizer,
  createTournament,
  getMatchRows,
  PLAYER_NAMES,
  scoreMatch,
} from './support/scoring';

const RETRY_TIMEOUT = { timeout: 30_000 };

const listScores = async ({ fetchMatches }) =>
  (await fetchMatches()).map(({ scoreA, scoreB }) =>
    scoreA === null ? null : `${scoreA}-${scoreB}`,
  );

async function openMatches(openApp, { organizer, path }) {
  const page = await openApp(organizer, path);
  await expect(getMatchRows(page).first()).toBeVisible();
  return page;
}

test('a whole bracket scored offline reaches the server after a restart', async ({
  factories,
  openApp,
}) => {
  const tournament = await createTournament(factories, { guests: PLAYER_NAMES });
  const page = await openMatches(openApp, tournament);
  await goOffline(page);

  for (let index = 0; index < 7; index += 1) {
    await scoreMatch(page);
  }
  await restartApp(page, tournament.path);
  await expect(
    page.getByRole('status').getByText('You are offline · 7 scores not sent yet'),
  ).toBeVisible();
  await goOnline(page);

  await expect.poll(() => listScores(tournament), RETRY_TIMEOUT).toEqual(Array(7).fill('2-1'));
  await expect(page.getByText(/not sent yet/)).toHaveCount(0);
});

test('every group can be scored offline without having been opened', async ({
  factories,
  openApp,
}) => {
  const tournament = await createTournament(factories, {
    guests: PLAYER_NAMES.slice(0, 4),
    format: 'league',
    groupCount: 2,
  });
  const page = await openApp(tournament.organizer);
  const listStoredKeys = () => page.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(listStoredKeys).toContain(tournament.bracket.groups[1].id);

  await goOffline(page);
  await restartApp(page, tournament.path);
  await scoreMatch(page, { name: /Group B/ });

  await expect(
    page.getByRole('status').getByText('You are offline · 1 score not sent yet'),
  ).toBeVisible();
});

test('the bracket advances the winner of an unsent score', async ({ factories, openApp }) => {
  const { organizer, event } = await createTournament(factories, {
    guests: PLAYER_NAMES.slice(0, 4),
  });
  const page = await openApp(organizer, `/e/${event.id}/bracket`);
  await expect(getMatchRows(page, /^Semi-final: Ada/)).toBeVisible();
  await goOffline(page);

  await scoreMatch(page, { name: /^Semi-final: Ada/ });

  await expect(getMatchRows(page, /^Semi-final: Ada.*Not sent yet/)).toBeVisible();
  await expect(getMatchRows(page, /^Final: Ada/)).toBeAttached();
});

test('a score entered on dead Wi-Fi is sent when the server answers again', async ({
  factories,
  openApp,
}) => {
  const tournament = await createTournament(factories, { guests: 2 });
  const page = await openMatches(openApp, tournament);
  await setServerReachable(page, false);

  await scoreMatch(page);
  await expect(page.getByRole('status').getByText('1 score not sent yet')).toBeVisible();
  await setServerReachable(page, true);

  await expect.poll(() => listScores(tournament), RETRY_TIMEOUT).toEqual(['2-1']);
});

test('a score whose response is dropped after the commit is applied once', async ({
  factories,
  openApp,
}) => {
  const tournament = await createTournament(factories, { guests: 2 });
  const matchPath = `/matches/${tournament.bracket.matches[0].id}`;
  const page = await openMatches(openApp, tournament);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`**${matchPath}`, dropResponse, { times: 1 });
  const repeatedResponse = page.waitForResponse(`**${matchPath}`);

  await scoreMatch(page);

  expect((await repeatedResponse).status()).toBe(200);
  expect((await tournament.organizer.api.get(`${matchPath}/log`)).items).toHaveLength(1);
  await restartApp(page, '/unsent-scores');
  await expect(page.getByText('All scores are sent')).toBeVisible();
});

test.describe('when a co-organizer scored a semi-final differently', () => {
  async function openConflict({ factories, openApp }) {
    const tournament = await createTournament(factories, { guests: PLAYER_NAMES.slice(0, 4) });
    const coOrganizer = await addCoOrganizer(factories, tournament, 'Jun');
    const page = await openMatches(openApp, tournament);
    await goOffline(page);
    for (let index = 0; index < 3; index += 1) {
      await scoreMatch(page);
    }
    await factories.saveScore(coOrganizer, (await tournament.fetchMatches())[0], 0, 2);
    await goOnline(page);
    await page.getByRole('button', { name: 'Review' }).click();
    return { page, tournament };
  }

  test('both results are shown and the final is held', async ({ factories, openApp }) => {
    const { page, tournament } = await openConflict({ factories, openApp });

    await expect(page.getByText(/^Your result/)).toBeVisible();
    await expect(page.getByText(/^Saved by Jun/)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'On hold' })).toBeVisible();
    await expect.poll(() => listScores(tournament)).toEqual(['0-2', '2-1', null]);
  });

  test('Replace saves the score and the held final', async ({ factories, openApp }) => {
    const { page, tournament } = await openConflict({ factories, openApp });

    await page.getByRole('button', { name: 'Replace with mine' }).click();

    await expect(page.getByText('All scores are sent')).toBeVisible();
    expect(await listScores(tournament)).toEqual(['2-1', '2-1', '2-1']);
  });

  test('after Keep, the final does not land on other players', async ({ factories, openApp }) => {
    const { page, tournament } = await openConflict({ factories, openApp });

    await page.getByRole('button', { name: 'Keep saved result' }).click();

    await expect(page.getByText(/no longer between these two/)).toBeVisible();
    expect(await listScores(tournament)).toEqual(['0-2', '2-1', null]);
  });
});

for (const isOffline of [false, true]) {
  const connection = isOffline ? 'offline' : 'online';

  test(`a double elimination of 13 with a disqualification and a reset is scored ${connection}`, async ({
    factories,
    openApp,
  }) => {
    test.slow();
    const tournament = await createTournament(factories, { guests: 13, format: 'double_elim' });
    const { organizer, event } = tournament;
    const page = await openMatches(openApp, tournament);
    await getMatchRows(page, /Guest 13/).click();
    await page.getByRole('button', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Disqualify Guest 13' }).click();
    await page.getByRole('button', { name: 'Disqualify', exact: true }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getMatchRows(page, /Guest 13/)).toHaveCount(0);
    if (isOffline) {
      await goOffline(page);
    }

    // 12 competitors lose twice, two of those losses are forfeits, and one is the grand final.
    for (let index = 0; index < 21; index += 1) {
      await scoreMatch(page);
    }
    await scoreMatch(page, { name: /Grand final/, scores: [1, 2] });
    await scoreMatch(page, { name: /Grand final reset/ });
    await goOnline(page);

    const fetchStatus = async () => (await organizer.api.get(`/events/${event.id}`)).status;
    await expect.poll(fetchStatus, RETRY_TIMEOUT).toBe('completed');
    const { items: placings } = await organizer.api.get(`/events/${event.id}/placings`);
    expect(placings.slice(0, 8).map(({ placing }) => placing)).toEqual([1, 2, 3, 4, 5, 5, 7, 7]);
    expect(placings[0].competitor.displayName).toBe('Guest 1');
  });
}

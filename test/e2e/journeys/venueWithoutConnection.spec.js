import { expect, goOffline, goOnline, restartApp, test } from '../support';
import { pressButton } from '../support/controls';
import { getEventCard, goBack, openDashboardStep, openTab } from '../support/navigation';
import { addCoOrganizer, createTournament, PLAYER_NAMES, scoreMatch } from '../support/scoring';

const API_PATTERN = /\/(auth|account|events?|matches|notifications|threads|socket\.io)\b/;
const RETRY_TIMEOUT = { timeout: 45_000 };

/** The phone still reports a connection, and no request is ever answered. */
async function hangRequests(page) {
  await page.route(API_PATTERN, () => {});
  await page.routeWebSocket(API_PATTERN, () => {});
}

const OUTAGES = [
  { name: 'with no connection', startOutage: goOffline, endOutage: goOnline },
  { name: 'on dead Wi-Fi', startOutage: hangRequests, endOutage: (page) => page.unrouteAll() },
];

for (const { name, startOutage, endOutage } of OUTAGES) {
  test(`an organizer starts the app ${name} and scores`, async ({ factories, openApp }) => {
    const tournament = await createTournament(factories, { guests: PLAYER_NAMES.slice(0, 4) });
    const { organizer, event, fetchMatches } = tournament;
    const page = await openApp(organizer);

    await test.step('the app was open on Home before the outage', async () => {
      const listStoredKeys = () => page.evaluate(() => Object.keys(localStorage).join());
      await expect.poll(listStoredKeys).toMatch(/^(?=.*getBracket)(?=.*getDashboard)/);
      await startOutage(page);
      await restartApp(page);
    });

    await test.step('Home leads to the matches', async () => {
      await page.getByRole('button', { name: /^Enter scores/ }).click();
      await scoreMatch(page, { name: /^Ada vs Di/ });
      await pressButton(page, 'Back');
      await expect(page.getByText(/1 score not sent yet/)).toBeVisible();
    });

    await test.step('My events leads to the matches through the Dashboard', async () => {
      await openTab(page, 'My events');
      await getEventCard(page, event.title).click();
      await openDashboardStep(page, 'Next: enter scores');
      await scoreMatch(page, { name: /^Bo vs Cy/ });
      await goBack(page, 2);
      await openTab(page, 'Home');
    });

    await test.step('Home asks for a decision on a score that was refused', async () => {
      const coOrganizer = await addCoOrganizer(factories, tournament, 'Jun');
      await factories.saveScore(coOrganizer, (await fetchMatches())[0], 0, 2);
      await endOutage(page);
      await page.getByRole('button', { name: 'Review' }).click(RETRY_TIMEOUT);
      await pressButton(page, 'Replace with mine');
      await expect(page.getByText('All scores are sent')).toBeVisible();
      expect(await fetchMatches()).toMatchObject([{ winner: 'A' }, { winner: 'A' }, {}]);
    });
  });
}

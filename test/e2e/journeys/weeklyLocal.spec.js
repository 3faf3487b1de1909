import { expect, test } from '../support';
import { getButton, pressButton, pressRadio, toggleSwitch } from '../support/controls';
import { chooseStart, chooseVenue, publishWithWizard } from '../support/editor';
import { addGuests, getCounter, getOwnStatus } from '../support/entries';
import {
  getEventCard,
  getLastOutput,
  goBack,
  openDashboardStep,
  openTab,
  waitForSheetToClose,
} from '../support/navigation';
import { getMatchRows, scoreMatch } from '../support/scoring';

const TITLE = 'Pixel Fights #42';
const GUEST_NAMES = Array.from({ length: 39 }, (_, index) => `Guest ${index + 1}`);
const NO_SHOW_NAMES = GUEST_NAMES.slice(-4);

async function openStartPanel(page, name) {
  await getMatchRows(page, name).first().click();
  await pressButton(page, 'Start match');
}

test('two organizers run a local of 40 with no-shows and six stations', async ({
  factories,
  openApp,
}) => {
  test.slow();
  const owner = await factories.createUser({ displayName: 'Olga' });
  const player = await factories.createUser({ displayName: 'Mika' });
  const ownerPage = await openApp(owner);
  const deskPage = await openApp(await factories.createUser({ displayName: 'Jun' }));

  const event = await test.step('the owner publishes a double elimination', () =>
    publishWithWizard(ownerPage, owner, {
      title: TITLE,
      game: 'Street Fighter 6',
      fillSchedule: async () => {
        await chooseStart(ownerPage, factories.addHoursToNow(0.75));
        await chooseVenue(ownerPage, 'Pixel Hall');
      },
      fillEntry: async () => {
        await pressRadio(ownerPage, 'Double knockout');
        await ownerPage.getByLabel('Maximum players').fill('40');
        await toggleSwitch(ownerPage, 'Approve entries automatically');
      },
    }));
  const playerPage = await openApp(player);

  await test.step('a co-organizer joins with a code', async () => {
    await pressButton(ownerPage, 'Dashboard');
    await pressButton(ownerPage, 'Organizers');
    await ownerPage.getByRole('button', { name: 'Invite with a code' }).click();
    await pressButton(ownerPage, 'Copy');
    await pressButton(ownerPage.getByRole('dialog'), 'Close');
    await pressButton(ownerPage, 'Back');
    await openTab(deskPage, 'My events');
    await pressButton(deskPage, 'Join as an organizer');
    await deskPage.getByLabel('Invitation code').fill(await getLastOutput(ownerPage, 'copied'));
    await pressButton(deskPage, 'Join');
    await pressButton(deskPage, 'Dashboard');
  });

  await test.step('a player and 39 guests enter', async () => {
    await getEventCard(playerPage, TITLE).click();
    await pressButton(playerPage, 'Apply');
    await expect(getOwnStatus(playerPage, 'Approved')).toBeVisible();
    await addGuests(deskPage, GUEST_NAMES);
    await expect(getCounter(ownerPage, 'Approved', 40)).toBeVisible();
  });

  await test.step('the co-organizer checks in all but four', async () => {
    const { items: entries } = await owner.api.get(`/events/${event.id}/entries`);
    const { checkInToken } = await player.api.get(`/entries/${entries[0].id}`);
    await pressButton(playerPage, 'My ticket');
    await openDashboardStep(deskPage, 'Next: check players in');
    await expect(deskPage.getByTestId('code-scanner')).toBeVisible();
    await deskPage.evaluate((token) => window.standIns.camera.scanValue(token), checkInToken);
    await expect(playerPage.getByText("You're all set").last()).toBeVisible();
    await pressButton(deskPage, 'Search by name');
    await pressButton(deskPage, 'Check in Guest 1');
    for (const { id: entryId } of entries.slice(2, -NO_SHOW_NAMES.length)) {
      await owner.api.post(`/events/${event.id}/check-ins`, { entryId });
    }
    await expect(getCounter(ownerPage, 'Checked in', 36)).toBeVisible();
  });

  await test.step('the owner generates the bracket again without the no-shows', async () => {
    await pressButton(ownerPage, 'Bracket');
    await pressButton(ownerPage, 'Generate bracket');
    await pressButton(ownerPage, 'Generate');
    await pressButton(ownerPage, 'More');
    await pressButton(ownerPage, 'Generate again');
    await toggleSwitch(ownerPage, 'Checked-in only');
    await expect(ownerPage.getByRole('dialog').getByText('36 players')).toBeVisible();
    await pressButton(ownerPage, 'Generate');
    await waitForSheetToClose(ownerPage);
    const { competitors } = await factories.getBracket(owner, event);
    expect(competitors.map(({ displayName }) => displayName)).toEqual([
      'Mika',
      ...GUEST_NAMES.slice(0, -NO_SHOW_NAMES.length),
    ]);
  });

  await test.step('the owner calls matches to six stations', async () => {
    await pressButton(ownerPage, 'Back');
    await openDashboardStep(ownerPage, 'Next: enter scores');
    await openStartPanel(ownerPage);
    await ownerPage.getByLabel('Station (optional)').fill('1');
    await pressButton(ownerPage, 'Call players');
    await waitForSheetToClose(ownerPage);
    const readyMatches = factories.listReadyMatches(await factories.getBracket(owner, event));
    for (const stationNumber of [2, 3, 4, 5, 6]) {
      const { id } = readyMatches[stationNumber - 1];
      await owner.api.post(`/matches/${id}/start`, { station: String(stationNumber) });
    }
    await expect(ownerPage.getByRole('radio', { name: /^Live\s*6$/ })).toBeVisible();
  });

  await test.step('the co-organizer scores one station and records a forfeit on another', async () => {
    await pressButton(deskPage, 'Back');
    await openDashboardStep(deskPage, 'Next: enter scores');
    await pressRadio(deskPage, /^Live/);
    await scoreMatch(deskPage, { name: /Station 1$/ });
    await getMatchRows(deskPage, /Station 2$/).click();
    await pressButton(deskPage, 'Record a forfeit');
    await deskPage.getByRole('dialog').getByRole('radio').first().click();
    await deskPage.getByRole('button', { name: /^Save · .* forfeits$/ }).click();
    await expect(ownerPage.getByRole('radio', { name: /^Live\s*4$/ })).toBeVisible();
  });

  await test.step('the player is called to a station that became free', async () => {
    await goBack(playerPage, 2);
    await ownerPage.getByRole('searchbox').fill('mika');
    await openStartPanel(ownerPage, /^Mika vs/);
    await expect(ownerPage.getByRole('radio', { name: 'Station 3' })).toBeHidden();
    await pressRadio(ownerPage, 'Station 2');
    await pressButton(ownerPage, 'Call players');
    await playerPage.getByRole('button', { name: "You're up · Station 2" }).click();
  });

  await test.step('the grand final decides the champion', async () => {
    // 36 competitors play 70 matches up to the grand final, and two are finished.
    await factories.playMatches(owner, event, { count: 67 });
    await scoreMatch(ownerPage, { name: /Grand final/ });
    await expect(getButton(playerPage, 'Champion, Mika')).toBeVisible();
    await openTab(playerPage, 'Finals');
    await expect(getMatchRows(playerPage, 'Grand final: Mika (you) 2 versus')).toBeVisible();
    await ownerPage.getByRole('searchbox').clear();
    await pressButton(ownerPage, 'See the results');
    await expect(ownerPage.getByLabel(/^Place 3, /)).toHaveCount(1);
  });

  await test.step("the owner publishes next week's local in three taps from My events", async () => {
    await goBack(ownerPage, 4);
    await openTab(ownerPage, 'My events');
    await pressButton(ownerPage, `Actions for ${TITLE}`);
    await pressButton(ownerPage, 'Run again');
    await pressButton(ownerPage, 'Publish');
    await expect(ownerPage.getByRole('heading', { name: 'Pixel Fights #43' })).toBeVisible();
  });
});

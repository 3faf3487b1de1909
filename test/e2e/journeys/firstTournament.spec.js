import { expect, test } from '../support';
import { completeProfile, signInWithEmail } from '../support/auth';
import { getButton, pressButton } from '../support/controls';
import { fillWizard } from '../support/editor';
import { addGuests, getCounter, getOwnStatus } from '../support/entries';
import { getEventCard, openDashboardStep, openTab } from '../support/navigation';
import { getMatchRows, scoreMatch } from '../support/scoring';

const TITLE = 'Harbour Open';

const getBorderColor = (locator) =>
  locator.evaluate((element) => window.getComputedStyle(element).borderColor);

test('two new users take a tournament from sign-in to its champion', async ({ openApp, stack }) => {
  test.slow();
  const organizerPage = await openApp(null);
  const playerPage = await openApp(null);

  await test.step('the organizer signs in to an empty Home', async () => {
    await signInWithEmail(organizerPage, stack, 'olga@example.com');
    await completeProfile(organizerPage, 'Olga');
    await expect(organizerPage.getByText('No events yet')).toBeVisible();
  });

  await test.step('the organizer saves a draft', async () => {
    await fillWizard(organizerPage, {
      title: TITLE,
      game: 'Street Fighter 6',
      fillEntry: () => organizerPage.getByLabel('Maximum players').fill('5'),
    });
    await pressButton(organizerPage, 'Save draft');
    await expect(getEventCard(organizerPage, `${TITLE}.*Draft`)).toBeVisible();
  });

  await test.step('the organizer publishes it from My events', async () => {
    await pressButton(organizerPage, `Actions for ${TITLE}`);
    await pressButton(organizerPage, 'Publish');
    await getEventCard(organizerPage, `${TITLE}.*0 of 5 players`).click();
    await expect(organizerPage.getByText('Next: share the event')).toBeVisible();
  });

  await test.step('the player signs in and applies', async () => {
    await signInWithEmail(playerPage, stack, 'mika@example.com');
    await completeProfile(playerPage, 'Mika');
    await getEventCard(playerPage, TITLE).click();
    await pressButton(playerPage, 'Apply');
    await expect(getOwnStatus(playerPage, 'Pending')).toBeVisible();
  });

  await test.step('the organizer approves the player and adds guests', async () => {
    await openDashboardStep(organizerPage, 'Next: review applications');
    await pressButton(organizerPage, 'Approve Mika');
    await expect(getOwnStatus(playerPage, 'Approved')).toBeVisible();
    await pressButton(organizerPage, 'Back');
    await addGuests(organizerPage, ['Ada', 'Bo', 'Cy', 'Di']);
    await expect(getCounter(organizerPage, 'Approved', 5)).toBeVisible();
  });

  await test.step('the organizer generates the bracket', async () => {
    await openTab(playerPage, 'Bracket');
    await openDashboardStep(organizerPage, 'Next: generate the matches');
    await pressButton(organizerPage, 'Generate bracket');
    await pressButton(organizerPage, 'Generate');
    await expect(getMatchRows(organizerPage, 'Quarter-final: Cy versus Di')).toBeVisible();
  });

  await test.step('the player sees their own match highlighted', async () => {
    await pressButton(playerPage, 'Open bracket');
    const ownMatch = getMatchRows(playerPage, 'Semi-final: Mika (you) versus Winner of #2');
    const otherMatch = getMatchRows(playerPage, 'Semi-final: Ada versus Bo');
    expect(await getBorderColor(ownMatch)).not.toBe(await getBorderColor(otherMatch));
  });

  await test.step('a score reaches the player live', async () => {
    await scoreMatch(organizerPage, { name: 'Quarter-final: Cy versus Di' });
    await expect(getMatchRows(playerPage, 'Semi-final: Mika (you) versus Cy')).toBeVisible();
  });

  await test.step('the organizer scores the rest from the ready list', async () => {
    await pressButton(organizerPage, 'Back');
    await openDashboardStep(organizerPage, 'Next: enter scores');
    for (const name of [/^Mika vs Cy/, /^Ada vs Bo/, /^Mika vs Ada/]) {
      await scoreMatch(organizerPage, { name });
    }
  });

  await test.step('both see the champion and the placings', async () => {
    await pressButton(organizerPage, 'See the results');
    await expect(organizerPage.getByLabel('Place 2, Ada')).toBeVisible();
    await pressButton(playerPage, 'Champion, Mika');
    await expect(playerPage.getByLabel('Place 1, Mika (you)')).toBeVisible();
    await expect(playerPage.getByLabel(/^Place 3, /)).toHaveCount(2);
    await expect(playerPage.getByLabel('Place 5, Di')).toBeVisible();
    await expect(getButton(playerPage, 'Share results')).toBeVisible();
  });
});

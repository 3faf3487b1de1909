import { expect, test } from '../support';
import { pressButton, pressRadio, toggleSwitch } from '../support/controls';
import { chooseStart, chooseVenue, listHostedEvents, publishWithWizard } from '../support/editor';
import { addGuests, getOwnStatus } from '../support/entries';
import { getEventCard, goBack, openDashboardStep, openTab } from '../support/navigation';

const TITLE = 'Card Night';
const WORKER_TIMEOUT = { timeout: 60_000 };

test('a monthly meetup seats its guests and publishes its next date', async ({
  factories,
  openApp,
}) => {
  test.slow();
  const organizer = await factories.createUser({ displayName: 'Olga' });
  const organizerPage = await openApp(organizer);

  const event = await test.step('the organizer publishes a monthly meetup', () =>
    publishWithWizard(organizerPage, organizer, {
      title: TITLE,
      game: 'Pokémon TCG',
      fillSchedule: async () => {
        await chooseStart(organizerPage, factories.addHoursToNow(0.75));
        await chooseVenue(organizerPage, 'Corner Café');
        await pressRadio(organizerPage, 'Monthly');
      },
      fillEntry: async () => {
        await pressRadio(organizerPage, 'Meetup');
        await toggleSwitch(organizerPage, 'Approve entries automatically');
      },
    }));
  const playerPage = await openApp(await factories.createUser({ displayName: 'Mika' }));

  await test.step('a player and seven guests enter', async () => {
    await getEventCard(playerPage, TITLE).click();
    await pressButton(playerPage, 'Apply');
    await expect(getOwnStatus(playerPage, 'Approved')).toBeVisible();
    await pressButton(organizerPage, 'Dashboard');
    await addGuests(organizerPage, ['Ada', 'Bo', 'Cy', 'Di', 'Eli', 'Fay', 'Gus']);
  });

  await test.step('the player sees their table as the organizer seats everyone', async () => {
    await openTab(playerPage, 'Tables');
    await expect(playerPage.getByText('No tables yet')).toBeVisible();
    await pressButton(organizerPage, 'Tables');
    await pressButton(organizerPage, 'Split into tables');
    await pressButton(organizerPage, 'Create 2 tables');
    await pressButton(organizerPage, 'Move Ada');
    await pressButton(organizerPage, 'Move to Table 1');
    await expect(playerPage.getByText(/^Mika \(you\), .*Ada/)).toBeVisible();
    await openTab(playerPage, 'Overview');
    await pressButton(playerPage, 'Group room');
    await expect(playerPage.getByRole('heading', { name: 'Table 1' })).toBeVisible();
    await pressButton(playerPage, 'Back');
  });

  await test.step('the organizer checks the player in by name', async () => {
    await pressButton(organizerPage, 'Back');
    await openDashboardStep(organizerPage, 'Next: check players in');
    await pressButton(organizerPage, 'Search by name');
    await pressButton(organizerPage, 'Check in Mika');
    await expect(getOwnStatus(playerPage, 'Checked in')).toBeVisible();
  });

  await test.step('the next date is published when the meetup starts', async () => {
    await goBack(organizerPage, 3);
    await openTab(organizerPage, 'My events');
    await factories.moveEventStart(event, factories.addHoursToNow(-0.1));
    await expect(getEventCard(organizerPage, TITLE)).toHaveCount(2, WORKER_TIMEOUT);
    const [next, current] = await listHostedEvents(organizer);
    expect(new Date(next.startAt).getUTCMonth()).toBe(
      (new Date(current.startAt).getUTCMonth() + 1) % 12,
    );
  });

  await test.step('the player applies to the next date', async () => {
    await playerPage.getByRole('button', { name: /^Next date/ }).click();
    await pressButton(playerPage, 'Apply');
    await expect(getOwnStatus(playerPage, 'Approved')).toBeVisible();
  });
});

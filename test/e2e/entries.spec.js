import { expect, goOffline, test } from './support';
import { getButton } from './support/controls';
import { getOwnStatus } from './support/entries';

const listEntries = async (organizer, event) =>
  (await organizer.api.get(`/events/${event.id}/entries`)).items;

test('an entry approved past the maximum is waitlisted until another withdraws', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const leavingPlayer = await factories.createUser({ displayName: 'Ada' });
  const thirdPlayer = await factories.createUser({ displayName: 'Cy' });
  const event = await factories.createEvent(organizer, { maxParticipants: 2 });
  await factories.addApprovedEntry(organizer, event, leavingPlayer);
  await factories.addGuests(organizer, event, ['Bo']);
  const organizerPage = await openApp(organizer, `/e/${event.id}/participants`);
  const thirdPage = await openApp(thirdPlayer, `/e/${event.id}`);
  const leavingPage = await openApp(leavingPlayer, `/e/${event.id}`);

  await getButton(thirdPage, 'Apply').click();
  await expect(getOwnStatus(thirdPage, 'Pending')).toBeVisible();
  await getButton(organizerPage, 'Approve Cy').click();
  await expect(getOwnStatus(thirdPage, 'Waitlisted')).toBeVisible();
  await getButton(leavingPage, 'Entry options').click();
  await getButton(leavingPage, 'Withdraw').click();
  await getButton(leavingPage.getByRole('dialog', { name: /^Withdraw from/ }), 'Withdraw').click();

  await expect(getOwnStatus(thirdPage, 'Approved')).toBeVisible();
  await expect(getButton(leavingPage, 'Apply')).toBeVisible();
});

test('an invite-only event creates an entry only for the right password', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer, { visibility: 'invite', password: 'dojo' });
  const page = await openApp(await factories.createUser(), `/e/${event.id}`);
  const dialog = page.getByRole('dialog', { name: 'Invite only' });

  await getButton(page, 'Apply').click();
  await dialog.getByLabel('Password').fill('mojo');
  await getButton(dialog, 'Apply').click();
  await expect(dialog.getByText('That password is wrong.')).toBeVisible();
  expect(await listEntries(organizer, event)).toEqual([]);

  await dialog.getByLabel('Password').fill('dojo');
  await getButton(dialog, 'Apply').click();
  await expect(getOwnStatus(page, 'Pending')).toBeVisible();
});

test('a blocked user taps Apply and is not eligible until unblocked', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  const player = await factories.createUser({ displayName: 'Otto' });
  const firstEvent = await factories.createEvent(organizer);
  const secondEvent = await factories.createEvent(organizer);
  await factories.applyToEvent(player, firstEvent);
  const organizerPage = await openApp(organizer, `/e/${firstEvent.id}/participants`);
  await getButton(organizerPage, 'Otto').click();
  await getButton(organizerPage, 'Block').click();
  await getButton(organizerPage.getByRole('dialog', { name: 'Block Otto?' }), 'Block').click();
  await expect(organizerPage.getByText('You blocked Otto')).toBeVisible();
  const playerPage = await openApp(player, `/e/${secondEvent.id}`);

  await getButton(playerPage, 'Apply').click();
  await expect(playerPage.getByText('Not eligible')).toBeVisible();
  expect(await listEntries(organizer, secondEvent)).toEqual([]);

  await getButton(organizerPage, 'More').click();
  await getButton(organizerPage, 'Blocked users').click();
  await getButton(organizerPage, 'Unblock Otto').click();
  await expect(organizerPage.getByText('Nobody is blocked')).toBeVisible();
  expect((await factories.applyToEvent(player, secondEvent)).status).toBe('pending');
});

test('a missing rank is asked for once', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const player = await factories.createUser();
  const conditions = { ranks: ['Bronze', 'Silver', 'Gold'], minRank: 'Silver' };
  const firstEvent = await factories.createEvent(organizer, { conditions });
  const secondEvent = await factories.createEvent(organizer, { conditions });
  const page = await openApp(player, `/e/${firstEvent.id}`);

  await getButton(page, 'Apply').click();
  await page.getByRole('radio', { name: 'Gold' }).click();
  await getButton(page, 'Save and apply').click();

  await expect(getOwnStatus(page, 'Pending')).toBeVisible();
  expect((await factories.applyToEvent(player, secondEvent)).status).toBe('pending');
});

test('applying offline is refused', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer);
  const page = await openApp(await factories.createUser(), `/e/${event.id}`);
  await expect(getButton(page, 'Apply')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Apply').click();

  await expect(page.getByRole('alert').getByText('You are offline')).toBeVisible();
  expect(await listEntries(organizer, event)).toEqual([]);
});

test('a pasted guest list keeps its text until the named line is fixed', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer);
  const page = await openApp(organizer, `/e/${event.id}/participants`);
  await getButton(page, 'Add guests').click();
  const namesField = page.getByLabel('Guest names');

  await namesField.fill(' Ada \r\n\r\n山田 太郎\r\nada');
  await getButton(page, 'Add 3 guests').click();
  await expect(page.getByText('Line 4: “ada” is already on line 1.')).toBeVisible();
  await namesField.fill(`${await namesField.inputValue()} K`);
  await getButton(page, 'Add 3 guests').click();

  await expect(getButton(page, '山田 太郎')).toBeVisible();
  const names = (await listEntries(organizer, event)).map((entry) => entry.displayName);
  expect(names).toEqual(['Ada', '山田 太郎', 'ada K']);
});

test('leaving with guest names that were not added asks first', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer);
  const page = await openApp(organizer, `/e/${event.id}/participants`);
  await getButton(page, 'Add guests').click();
  await page.getByLabel('Guest names').fill('Ada');
  await getButton(page.getByRole('dialog'), 'Close').click();

  await getButton(page, 'Back').click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('the last of 512 entrants is found while few rows are rendered', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer, { maxParticipants: 512 });
  await factories.addGuests(organizer, event, 512);
  const page = await openApp(organizer, `/e/${event.id}/participants`);
  await expect(page.getByRole('radio', { name: /All.*512/ })).toBeVisible();
  expect(await page.getByRole('button', { name: /^Guest \d+$/ }).count()).toBeLessThan(50);

  await page.getByRole('searchbox').fill('guest 512');

  await expect(getButton(page, 'Guest 512')).toBeVisible();
});

test('the dashboard counts applications live and approves them all', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer);
  const page = await openApp(organizer, `/e/${event.id}/dashboard`);
  await expect(page.getByText('Next: share the event')).toBeVisible();

  for (const displayName of ['Jun', 'Priya']) {
    await factories.applyToEvent(await factories.createUser({ displayName }), event);
  }
  await expect(page.getByText('Waiting for you · 2')).toBeVisible();
  await getButton(page, 'Approve all').click();

  await expect(page.getByRole('button', { name: /^Approved\s*2$/ })).toBeVisible();
  await expect(page.getByText('Waiting for you')).toBeHidden();
});

import { expect, goOffline, restartApp, test } from './support';
import { signInWithEmail } from './support/auth';
import { pressButton } from './support/controls';
import { getEventCard, getLastOutput } from './support/navigation';

async function createHostedEvent(factories, fields) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  return { organizer, event: await factories.createEvent(organizer, fields) };
}

test('Home separates ongoing from upcoming events', async ({ factories, openApp }) => {
  const { organizer, event } = await createHostedEvent(factories, { title: 'Started Cup' });
  await factories.moveEventStart(event, factories.addHoursToNow(-1));
  await factories.createEvent(organizer, { title: 'Later Cup' });
  const page = await openApp(await factories.createUser());

  await expect(getEventCard(page, 'Later Cup')).toBeVisible();
  await page.getByRole('tab', { name: 'Ongoing' }).click();

  await expect(getEventCard(page, 'Started Cup')).toBeVisible();
  await expect(getEventCard(page, 'Later Cup')).toBeHidden();
});

test('Home shows its cached list after a restart without a connection', async ({
  factories,
  openApp,
}) => {
  const { organizer, event } = await createHostedEvent(factories);
  const page = await openApp(organizer);
  await expect(getEventCard(page, event.title)).toBeVisible();

  await goOffline(page);
  await restartApp(page);

  await expect(getEventCard(page, event.title)).toBeVisible();
  await expect(page.getByText('You are offline')).toBeVisible();
});

test('a draft that is published from My events appears on Home', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const draft = await factories.createDraft(organizer);
  const page = await openApp(organizer, '/my-events?relation=drafts');

  await pressButton(page, `Actions for ${draft.title}`);
  await pressButton(page, 'Publish');

  await expect(page.getByRole('tab', { name: 'Hosting' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getEventCard(page, draft.title)).toBeVisible();
});

test('Search narrows by text and by conditions', async ({ factories, openApp }) => {
  const { organizer } = await createHostedEvent(factories);
  await factories.createEvent(organizer, { title: 'Solo Cup', gameTitle: 'Pokémon TCG' });
  await factories.createEvent(organizer, {
    title: 'Duo Cup',
    gameTitle: 'Pokémon TCG',
    teamSize: 2,
  });
  const page = await openApp(organizer, '/search');

  await page.getByRole('searchbox').fill('POKEMON');
  await pressButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Teams' }).click();
  await pressButton(page, 'Show events');

  await expect(getEventCard(page, 'Duo Cup')).toBeVisible();
  await expect(getEventCard(page, '(Solo Cup|Friday)')).toHaveCount(0);
});

test('a link opens a private event after sign-in', async ({ factories, openApp, stack }) => {
  const { event } = await createHostedEvent(factories, { visibility: 'private' });
  const { email } = await factories.createUser();
  const page = await openApp(null, `/e/${event.id}`);

  await signInWithEmail(page, stack, email);

  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});

test('a link from a cold start has Home behind it', async ({ factories, openApp }) => {
  const { event } = await createHostedEvent(factories, { visibility: 'private' });
  const page = await openApp(await factories.createUser(), `/e/${event.id}`);
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('the copied link is a page that opens the app', async ({ factories, openApp, stack }) => {
  const { organizer, event } = await createHostedEvent(factories);
  const page = await openApp(organizer, `/e/${event.id}`);
  await pressButton(page, 'Share');
  await pressButton(page, 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();

  await page.goto(stack.apiUrl + new URL(await getLastOutput(page, 'copied')).pathname);

  await expect(page.getByRole('link', { name: 'Open in Roundcall' })).toHaveAttribute(
    'href',
    `roundcall://e/${event.id}`,
  );
});

test('Event detail follows edits and entries live', async ({ factories, openApp }) => {
  const { organizer, event } = await createHostedEvent(factories);
  const page = await openApp(await factories.createUser(), `/e/${event.id}`);
  await expect(page.getByText('0 of 16 players')).toBeVisible();

  await organizer.api.put(`/events/${event.id}`, { version: event.version, title: 'Renamed Cup' });
  await expect(page.getByRole('heading', { name: 'Renamed Cup' })).toBeVisible();
  await factories.addGuests(organizer, event, 3);

  await expect(page.getByRole('button', { name: /3 of 16 players.*13 spots left/ })).toBeVisible();
});

test('an invitation code makes a co-organizer', async ({ factories, openApp }) => {
  const { organizer, event } = await createHostedEvent(factories);
  const ownerPage = await openApp(organizer, `/e/${event.id}/organizers`);
  const helperPage = await openApp(
    await factories.createUser({ displayName: 'Ada' }),
    '/my-events',
  );
  await ownerPage.getByRole('button', { name: 'Invite with a code' }).click();
  await pressButton(ownerPage, 'Copy');

  await pressButton(helperPage, 'Join as an organizer');
  await helperPage.getByLabel('Invitation code').fill(await getLastOutput(ownerPage, 'copied'));
  await pressButton(helperPage, 'Join');

  await expect(helperPage.getByRole('heading', { name: event.title })).toBeVisible();
  await expect(ownerPage.getByText('Ada', { exact: true })).toBeVisible();
});

test('an organizer cancels and then deletes an event', async ({ factories, openApp }) => {
  const { organizer, event } = await createHostedEvent(factories);
  const page = await openApp(organizer, `/e/${event.id}`);
  const confirmAction = async (label, question) => {
    await pressButton(page, 'More');
    await pressButton(page, label);
    await expect(page.getByText(question)).toBeVisible();
    await pressButton(page, label);
  };

  await confirmAction('Cancel event', 'Cancel this event?');
  await expect(page.getByText('This event was cancelled.')).toBeVisible();
  await confirmAction('Delete event', 'Delete this event?');

  await expect(page.getByText('No events yet')).toBeVisible();
});

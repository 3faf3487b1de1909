import { expect, goOffline, test } from './support';
import { pressButton } from './support/controls';
import { chooseOption, listHostedEvents, openNextStep } from './support/editor';

async function openLastStep(page) {
  for (const stepNumber of [2, 3, 4, 5]) {
    await openNextStep(page, stepNumber);
  }
}

test('a draft of two steps is under Drafts and not in Search', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser());
  await pressButton(page, 'Create');
  await page.getByLabel('Event title').fill('Secret Cup');
  await page.getByRole('radio', { name: 'Valorant' }).click();
  await openNextStep(page, 2);
  await page.getByLabel('Description', { exact: true }).fill('Bring a controller.');

  await pressButton(page, 'Save draft');

  await expect(page.getByRole('tab', { name: 'Drafts' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: /^Secret Cup/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('Secret');
  await expect(page.getByText('No events found')).toBeVisible();
});

test('every step of the wizard reaches the published event', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const page = await openApp(organizer, '/editor');
  const nextYear = new Date().getFullYear() + 1;
  await page.getByLabel('Event title').fill('Harbour Cup');
  await page.getByRole('switch', { name: 'Custom game' }).click();
  await page.getByLabel('Game name').fill('Harbour Tag');
  await openNextStep(page, 2);
  await openNextStep(page, 3);
  await page.getByRole('button', { name: 'Starts,' }).click();
  await page.getByLabel('Date', { exact: true }).fill(`${nextYear}-03-07`);
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Time zone,' }).click();
  await page.getByRole('searchbox').fill('tokyo');
  await page.getByRole('radio', { name: 'Tokyo (UTC+09:00)' }).click();
  await page.getByRole('radio', { name: 'In person' }).click();
  await page.getByLabel('Venue').fill('Pixel Hall');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await openNextStep(page, 4);
  await page.getByRole('radio', { name: 'League' }).click();
  await page.getByRole('radio', { name: 'Teams' }).click();
  await pressButton(page, 'Require a rank');
  await page.getByLabel('Ranks in this game').fill('Deckhand, Mate\n\nCaptain');
  await chooseOption(page, 'Minimum rank', 'Mate');
  await chooseOption(page, 'Match length', 'Best of 3');
  await pressButton(page, 'Add a prize');
  await page.getByRole('textbox', { name: '1st prize' }).fill('Trophy');
  await openNextStep(page, 5);
  await page.getByRole('radio', { name: 'Invite only' }).click();
  await page.getByLabel('Password').fill('sesame');
  await pressButton(page, 'Add a stream');
  await page.getByRole('textbox', { name: 'Stream 1' }).fill('stream.example.com/cup');

  await pressButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Harbour Cup' })).toBeVisible();
  expect(await listHostedEvents(organizer)).toMatchObject([
    {
      status: 'published',
      gameTitle: 'Harbour Tag',
      customGame: true,
      startAt: `${nextYear}-03-07T10:00:00+00:00`,
      endAt: `${nextYear}-03-07T13:00:00+00:00`,
      timeZone: 'Asia/Tokyo',
      venue: 'Pixel Hall',
      recurrence: 'monthly',
      format: 'league',
      teamSize: 2,
      maxParticipants: 32,
      conditions: { ranks: ['Deckhand', 'Mate', 'Captain'], minRank: 'Mate' },
      bestOf: 3,
      rewards: ['Trophy'],
      visibility: 'invite',
      hasPassword: true,
      streamUrls: ['https://stream.example.com/cup'],
    },
  ]);
});

test('a failed publication opens the first invalid step and can be retried', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  const page = await openApp(organizer, '/editor');
  await page.getByLabel('Event title').fill('Blitz Open');
  await openLastStep(page);

  await pressButton(page, 'Publish');

  await expect(page.getByText('This is required.')).toBeVisible();
  await expect(page.getByLabel('Event title')).toHaveValue('Blitz Open');
  await page.getByRole('radio', { name: 'Valorant' }).click();
  await expect(page.getByText('This is required.')).toBeHidden();
  await openLastStep(page);
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Blitz Open' })).toBeVisible();
  expect((await organizer.api.get('/account/events?relation=drafts')).items).toEqual([]);
});

test('publishing an incomplete draft from My events shows its errors', async ({
  factories,
  openApp,
}) => {
  const organizer = await factories.createUser();
  await factories.createDraft(organizer, { maxParticipants: null });
  const page = await openApp(organizer, '/my-events?relation=drafts');

  await pressButton(page, 'Actions for Friday Night Fights');
  await pressButton(page, 'Publish');

  await expect(page.getByText('Step 4 of 5')).toBeVisible();
  await expect(page.getByText('This is required.')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser(), '/editor');
  await page.getByLabel('Event title').fill('Blitz Open');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Event title')).toHaveValue('Blitz Open');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('saving offline keeps what was typed', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser(), '/editor');
  await page.getByLabel('Event title').fill('Blitz Open');
  await goOffline(page);

  await pressButton(page, 'Save draft');

  await expect(page.getByText('You are offline')).toHaveCount(2);
  await expect(page.getByLabel('Event title')).toHaveValue('Blitz Open');
});

test('a version conflict keeps the changes of both organizers', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer);
  const page = await openApp(organizer, `/editor?eventId=${event.id}`);
  await page.getByLabel('Event title').fill('Saturday Smash');
  await organizer.api.put(`/events/${event.id}`, { version: event.version, rules: 'No items' });

  await pressButton(page, 'Save');
  await pressButton(page, 'Save my changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await listHostedEvents(organizer)).toMatchObject([
    { title: 'Saturday Smash', rules: 'No items' },
  ]);
});

test('an event is repeated in three taps from My events', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const event = await factories.createEvent(organizer, {
    title: 'Fights #42',
    visibility: 'invite',
    password: 'sesame',
  });
  await organizer.api.post(`/events/${event.id}/complete`);
  const page = await openApp(organizer, '/my-events');

  await pressButton(page, 'Actions for Fights #42');
  await pressButton(page, 'Run again');
  await pressButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Fights #43' })).toBeVisible();
  const [repeat] = await listHostedEvents(organizer);
  expect(Date.parse(repeat.startAt) - Date.parse(event.startAt)).toBe(7 * 86_400_000);
});

test('a saved template starts a new event', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  await factories.createEvent(organizer);
  const page = await openApp(organizer, '/my-events');
  await pressButton(page, 'Actions for Friday Night Fights');
  await pressButton(page, 'Save as template');
  await page.getByLabel('Template name').fill('Weekly');
  await pressButton(page, 'Save');

  await pressButton(page, 'Create event');
  await pressButton(page, 'Start from a template');
  await page.getByRole('radio', { name: 'Weekly' }).click();

  await expect(page.getByLabel('Event title')).toHaveValue('Friday Night Fights');
});

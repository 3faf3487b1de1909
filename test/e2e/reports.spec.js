import { EVIDENCE_IMAGE_PATH, submitReport } from '../../dev/client/community';
import { expect, goOffline, goOnline, test } from './support';

const REPORT_TEXT = 'They paused the game on purpose.';

async function createEventWithPlayer(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const player = await factories.createUser({ displayName: 'Renji' });
  const event = await factories.createEvent(organizer);
  await factories.addApprovedEntry(organizer, event, player);
  return { organizer, player, event, formPath: `/e/${event.id}/report` };
}

const getTextField = (page) => page.getByRole('textbox', { name: 'What happened?' });

const pressSend = (page) => page.getByRole('button', { name: 'Send report' }).click();

const listOwnReports = async (user) => (await user.api.get('/account/reports')).items;

async function fillReport(page) {
  await page.getByRole('radio', { name: 'Cheating' }).click();
  await getTextField(page).fill(REPORT_TEXT);
}

async function attachThreeImages(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add images' }).click();
  await (await fileChooser).setFiles(Array(3).fill(EVIDENCE_IMAGE_PATH));
  await expect(page.getByRole('button', { name: /^Remove image/ })).toHaveCount(3);
}

test('a report with 3 images is refused offline and sent later', async ({ factories, openApp }) => {
  const { player, formPath } = await createEventWithPlayer(factories);
  const page = await openApp(player, formPath);
  await fillReport(page);
  await attachThreeImages(page);
  await goOffline(page);

  await pressSend(page);

  await expect(page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();
  await goOnline(page);
  expect(await listOwnReports(player)).toEqual([]);

  await pressSend(page);

  await expect(page.getByText(/^Report sent/)).toBeVisible();
  await expect(getTextField(page)).toBeHidden();
  expect(await listOwnReports(player)).toMatchObject([
    { text: REPORT_TEXT, imageUrls: Array(3).fill(expect.any(String)) },
  ]);
});

test('a short description is refused under its field', async ({ factories, openApp }) => {
  const { player, formPath } = await createEventWithPlayer(factories);
  const page = await openApp(player, formPath);
  await getTextField(page).fill('Too short');

  await pressSend(page);

  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await expect(getTextField(page)).toHaveValue('Too short');
});

test('closing a started report asks before discarding it', async ({ factories, openApp }) => {
  const { player, formPath } = await createEventWithPlayer(factories);
  const page = await openApp(player, formPath);
  await fillReport(page);

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(getTextField(page)).toHaveValue(REPORT_TEXT);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(getTextField(page)).toBeHidden();
});

test('a report on the only organizer is emailed', async ({ factories, openApp, stack }) => {
  const { organizer, player, event, formPath } = await createEventWithPlayer(factories);
  const page = await openApp(player, formPath);
  await fillReport(page);

  await page.getByRole('button', { name: /Who is it about/ }).click();
  await page.getByRole('radio', { name: 'Mika' }).click();
  await expect(page.getByText(/There is no other organizer/)).toBeVisible();
  await pressSend(page);

  expect((await stack.mailbox.takeMessage('operator@example.com')).text).toContain(REPORT_TEXT);
  expect((await organizer.api.get(`/events/${event.id}/reports`)).items).toEqual([]);
});

test('the organizer opens the evidence', async ({ factories, openApp }) => {
  const { organizer, player, event } = await createEventWithPlayer(factories);
  await submitReport(player, event, { imageCount: 2 });
  const page = await openApp(organizer, `/e/${event.id}/reports`);

  await page.getByRole('button', { name: /^Cheating/ }).click();
  await page.getByRole('button', { name: 'Image 2 of 2', exact: true }).click();

  await expect(page.getByRole('img', { name: 'Image 2 of 2' })).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});

test('the reporter sees the new status live, without the note', async ({ factories, openApp }) => {
  const { organizer, player, event } = await createEventWithPlayer(factories);
  await submitReport(player, event);
  const playerPage = await openApp(player, '/my-reports');
  await playerPage.getByRole('button', { name: /^Cheating/ }).click();
  const organizerPage = await openApp(organizer, `/e/${event.id}/reports`);

  await organizerPage.getByRole('button', { name: /^Cheating/ }).click();
  const sheet = organizerPage.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Resolved' }).click();
  await sheet.getByRole('textbox', { name: 'Organizer note' }).fill('Gave a warning');
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(organizerPage.getByRole('button', { name: /^Cheating.*Resolved/ })).toBeVisible();
  await expect(playerPage.getByText(/An organizer has dealt with it/)).toBeVisible();
  await expect(playerPage.getByText('Gave a warning')).toBeHidden();
});

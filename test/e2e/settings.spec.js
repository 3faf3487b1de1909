import { expect, goOffline, restartApp, test } from './support';

async function selectOption(page, rowName, optionName) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('dialog').getByText(optionName, { exact: true }).click();
}

test('changing the language switches every tab', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser(), '/profile');
  await page.getByRole('button', { name: 'Settings' }).click();

  await selectOption(page, 'Language', '日本語');

  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await page.getByRole('button', { name: '戻る' }).click();
  await expect(page.getByText('戦績と統計')).toBeVisible();
  for (const tabName of ['ホーム', '検索', 'マイイベント', 'カレンダー']) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByText(/\b(events?|Search|Calendar|Mon)\b/)).toHaveCount(0);
  }
});

test('the theme survives a restart', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser(), '/settings');
  await selectOption(page, 'Theme', 'Dark');
  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');

  await restartApp(page, '/settings');

  await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('public statistics become visible to an outsider', async ({ factories, openApp }) => {
  const player = await factories.createUser({ displayName: 'Mika' });
  const outsiderPage = await openApp(await factories.createUser(), `/users/${player.id}`);
  await expect(outsiderPage.getByText('Stats are private')).toBeVisible();

  await selectOption(await openApp(player, '/settings'), 'Who sees my stats', 'Everyone');

  await expect.poll(async () => (await player.api.get('/account')).visibility.stats).toBe('public');
  await restartApp(outsiderPage, `/users/${player.id}`);
  await expect(outsiderPage.getByText('Win rate')).toBeVisible();
});

test('a notification switch is saved to the account', async ({ factories, openApp }) => {
  const user = await factories.createUser();
  const page = await openApp(user, '/settings/notifications');

  await page.getByRole('switch', { name: 'Reminders' }).click();

  await expect
    .poll(async () => (await user.api.get('/account')).mutedNotificationCategories)
    .toEqual(['reminders']);
});

test('a notification switch reverts while offline', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser(), '/settings/notifications');
  const reminderSwitch = page.getByRole('switch', { name: 'Reminders' });
  await expect(reminderSwitch).toBeChecked();
  await goOffline(page);

  await reminderSwitch.click();

  await expect(page.getByText('You are offline')).toHaveCount(2);
  await expect(reminderSwitch).toBeChecked();
});

test('an edited name appears on the profile', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Display name').fill('Renji');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Renji', { exact: true })).toBeVisible();
});

test('signing out returns to sign-in', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser(), '/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Email')).toBeVisible();
});

test('deleting the account follows its preview', async ({ factories, openApp }) => {
  const organizer = await factories.createUser();
  const player = await factories.createUser();
  const event = await factories.createEvent(organizer);
  const page = await openApp(organizer, '/settings/delete-account');
  await expect(page.getByText('1 event is cancelled')).toBeVisible();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByLabel('Email')).toBeVisible();
  expect((await player.api.get(`/events/${event.id}`)).status).toBe('cancelled');
});

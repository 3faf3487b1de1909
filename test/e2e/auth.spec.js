import { PNG } from 'pngjs';

import { expect, goOffline, restartApp, test } from './support';
import { completeProfile, signInWithEmail } from './support/auth';
import { getButton, pressButton } from './support/controls';
import { receiveLink } from './support/navigation';

const EMAIL = 'mika@example.com';

/** Signs in at the provider, and returns the app link to which the server then redirects. */
async function signInAtProvider(providerPage) {
  const callbackResponse = providerPage.waitForResponse(/\/auth\/idp\/callback/);
  await providerPage.getByLabel('Email').fill(EMAIL);
  await providerPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  return (await callbackResponse).headers().location;
}

test('a new user signs in by email and sees the empty Home', async ({ openApp, stack }) => {
  const page = await openApp(null);

  await signInWithEmail(page, stack, ' Mika@Example.com ');
  await completeProfile(page, 'Mika');

  await expect(page.getByText('No events yet')).toBeVisible();
  await expect(getButton(page, 'Create')).toBeVisible();
});

test('profile setup saves the avatar, games and language', async ({ factories, openApp }) => {
  const user = await factories.signInUser();
  const page = await openApp(user);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  const buffer = PNG.sync.write(new PNG({ width: 64, height: 64 }));
  await (await fileChooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByLabel('Display name').fill('Mika');
  await page.getByLabel('Main games').fill('street');
  await pressButton(page, 'Street Fighter 6');
  await page.getByRole('radio', { name: 'Español' }).click();
  await pressButton(page, 'Continuar');

  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
  expect(await user.api.get('/account')).toMatchObject({
    displayName: 'Mika',
    avatarUrl: expect.any(String),
    games: ['Street Fighter 6'],
    language: 'es',
  });
});

test('the provider signs in to the account of the same address', async ({ factories, openApp }) => {
  await factories.createUser({ email: EMAIL, displayName: 'Mika' });
  const page = await openApp(null);

  const providerPage = page.context().waitForEvent('page');
  await pressButton(page, 'Continue with Example ID');
  const link = await signInAtProvider(await providerPage);
  await receiveLink(page, link);

  await expect(page.getByText('Mika', { exact: true })).toBeVisible();
});

test('a share link survives sign-in and profile setup', async ({ factories, openApp, stack }) => {
  const event = await factories.createEvent(await factories.createUser(), {
    visibility: 'private',
  });
  const page = await openApp(null);
  await expect(page.getByLabel('Email')).toBeVisible();
  await receiveLink(page, event.shareUrl);

  await signInWithEmail(page, stack, EMAIL);
  await completeProfile(page, 'Mika');

  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});

test('a restart without a connection keeps the user and the list', async ({
  factories,
  openApp,
}) => {
  const event = await factories.createEvent(await factories.createUser());
  const page = await openApp(await factories.createUser());
  await expect(page.getByText(event.title)).toBeVisible();

  await goOffline(page);
  await restartApp(page);

  await expect(page.getByText(event.title)).toBeVisible();
  await expect(page.getByText('You are offline')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ factories, openApp }) => {
  const user = await factories.createUser();
  const page = await openApp(user);
  await expect(page.getByText('No events yet')).toBeVisible();

  await user.api.post('/auth/sign-out');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

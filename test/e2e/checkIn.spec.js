import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expect, goOffline, restartApp, test } from './support';
import { getButton } from './support/controls';

async function createImminentEvent(factories, fields = { isOnsite: true, venue: 'Pixel Hall' }) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const player = await factories.createUser({ displayName: 'Renji' });
  const startAt = factories.addHoursToNow(0.5);
  const event = await factories.createEvent(organizer, { startAt, ...fields });
  const entry = await factories.addApprovedEntry(organizer, event, player);
  return { organizer, player, event, entry };
}

async function decodeTicket(page) {
  const image = PNG.sync.read(await page.getByRole('img', { name: 'Ticket QR code' }).screenshot());
  const options = { inversionAttempts: 'dontInvert' };
  return jsQR(new Uint8ClampedArray(image.data), image.width, image.height, options).data;
}

const scanValue = (page, value) =>
  page.evaluate((scannedValue) => window.standIns.camera.scanValue(scannedValue), value);

test('a scanned ticket checks in once, and a second scan says so', async ({
  factories,
  openApp,
}) => {
  const { organizer, player, event } = await createImminentEvent(factories);
  const playerPage = await openApp(player, `/e/${event.id}/ticket`, { colorScheme: 'dark' });
  const organizerPage = await openApp(organizer, `/e/${event.id}/check-in`);
  const value = await decodeTicket(playerPage);
  await expect(organizerPage.getByTestId('code-scanner')).toBeVisible();

  await scanValue(organizerPage, value);
  await expect(organizerPage.getByRole('alert')).toContainText(/Checked in.*Renji/);
  await expect(playerPage.getByText('Checked in', { exact: true }).last()).toBeVisible();

  // The code counts as presented again only after it has been out of view.
  await organizerPage.waitForTimeout(1600);
  await scanValue(organizerPage, value);
  await expect(organizerPage.getByRole('alert')).toContainText(/Already checked in.*Renji/);
});

test('a ticket that was never opened online opens offline', async ({ factories, openApp }) => {
  const { player, event, entry } = await createImminentEvent(factories);
  const page = await openApp(player);
  await page.waitForFunction(
    (token) => Object.values(window.localStorage).some((value) => value.includes(token)),
    entry.checkInToken,
  );
  await goOffline(page);

  await restartApp(page, `/e/${event.id}/ticket`);

  expect(await decodeTicket(page)).toBe(entry.checkInToken);
});

test('with the camera denied, the organizer checks in by name and undoes it', async ({
  factories,
  openApp,
}) => {
  const { organizer, event } = await createImminentEvent(factories);
  await factories.addGuests(organizer, event, ['Ada']);
  const page = await openApp(organizer, `/e/${event.id}/check-in`, {
    deviceState: { cameraPermission: 'denied' },
  });

  await page.getByRole('searchbox').fill('ren');
  await expect(getButton(page, 'Check in Ada')).toBeHidden();
  await getButton(page, 'Check in Renji').click();
  await expect(page.getByText('1 of 2 checked in')).toBeVisible();
  await getButton(page, 'Undo check-in for Renji').click();

  await expect(page.getByText('0 of 2 checked in')).toBeVisible();
});

test('an online participant checks in alone and the dashboard counts it', async ({
  factories,
  openApp,
}) => {
  const { organizer, player, event } = await createImminentEvent(factories, { isOnsite: false });
  const organizerPage = await openApp(organizer, `/e/${event.id}/dashboard`);
  const playerPage = await openApp(player, `/e/${event.id}`);
  await expect(organizerPage.getByText('0 of 1 checked in')).toBeVisible();

  await getButton(playerPage, 'Check in').click();

  await expect(organizerPage.getByRole('button', { name: /^Checked in\s*1$/ })).toBeVisible();
});

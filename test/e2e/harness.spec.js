import { expect, goOffline, goOnline, restartApp, test } from './support';

const isServerReachable = (page) =>
  page.evaluate(() =>
    fetch('/health').then(
      (response) => response.ok,
      () => false,
    ),
  );

test('an offline phone stays cut off from the server across a restart', async ({ openApp }) => {
  const page = await openApp(null);

  await goOffline(page);
  await restartApp(page);

  expect(await isServerReachable(page)).toBe(false);
});

test('one phone going offline leaves another connected', async ({ openApp }) => {
  const offlinePage = await openApp(null);
  const onlinePage = await openApp(null);

  await goOffline(offlinePage);

  expect(await isServerReachable(onlinePage)).toBe(true);
});

test('a phone opens a new socket when it is back online', async ({ factories, openApp }) => {
  const page = await openApp(await factories.createUser());
  await expect(page.getByRole('tablist').last()).toBeVisible();
  await goOffline(page);

  const socketPromise = page.waitForEvent('websocket', { timeout: 30_000 });
  await goOnline(page);

  const frame = await (await socketPromise).waitForEvent('framereceived');
  expect(frame.payload).toContain('"sid"');
});

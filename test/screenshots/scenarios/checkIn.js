import { defineScenarios } from '../support';
import { createBusyEvent, createEntrants } from '../support/entrants';

const createScannerScenario = (name, options) => ({
  name,
  user: (data) => data.users.mika,
  path: (data) => `/e/${data.event.id}/check-in`,
  ...options,
});

const scanValue =
  (getValue) =>
  async ({ page, data }) => {
    await page.getByTestId('code-scanner').waitFor();
    await page.evaluate((value) => window.standIns.camera.scanValue(value), await getValue(data));
    await page.getByRole('alert').waitFor();
  };

/** Each variant needs a ticket that the previous variant has not used up. */
async function resetTicket({ users, entries }) {
  await users.mika.api.delete(`/entries/${entries[2].id}/check-in`);
  return entries[2].checkInToken;
}

defineScenarios('checkIn', {
  seed: async (factories) => {
    const users = await createEntrants(factories);
    return { users, ...(await createBusyEvent(factories, users)) };
  },
  scenarios: [
    {
      name: 'ticket',
      user: (data) => data.users.renji,
      path: (data) => `/e/${data.event.id}/ticket`,
      states: ['content', 'empty', 'loading', 'error', 'offline'],
    },
    createScannerScenario('scanner'),
    createScannerScenario('scanner-success', { prepare: scanValue(resetTicket) }),
    createScannerScenario('scanner-repeat', {
      prepare: scanValue((data) => data.entries[1].checkInToken),
    }),
    createScannerScenario('scanner-unknown', { prepare: scanValue(() => 'https://example.com') }),
    createScannerScenario('camera-denied', {
      deviceState: { cameraPermission: 'denied' },
      states: ['content', 'empty'],
    }),
  ],
});

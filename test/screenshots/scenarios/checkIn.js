import { goOffline } from '../../e2e/support';
import {
  ALL_STATES,
  defineScenarios,
  fillField,
  loadStressData,
  pressButtons,
  runSteps,
} from '../support';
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
    await page.getByRole('alert').first().waitFor();
  };

const openNameSearch = pressButtons('entries.searchByName');

/** Each variant needs a ticket that the previous variant has not used up. */
async function resetTicket({ users, entries }) {
  await users.mika.api.delete(`/entries/${entries[2].id}/check-in`);
  return entries[2].checkInToken;
}

defineScenarios('checkIn', {
  seed: async (factories) => {
    const users = await createEntrants(factories);
    const onlineEvent = await factories.createEvent(users.mika, {
      startAt: factories.addHoursToNow(0.9),
    });
    await factories.addApprovedEntry(users.mika, onlineEvent, users.renji);
    const laterEvent = await factories.createEvent(users.mika, {
      startAt: factories.addHoursToNow(48),
    });
    const laterEntry = await factories.addApprovedEntry(users.mika, laterEvent, users.ada);
    const stress = await loadStressData(factories);
    return { users, onlineEvent, laterEntry, stress, ...(await createBusyEvent(factories, users)) };
  },
  scenarios: [
    {
      name: 'ticket',
      user: (data) => data.users.renji,
      path: (data) => `/e/${data.event.id}/ticket`,
      states: ALL_STATES,
    },
    {
      name: 'ticket-checked-in',
      user: (data) => data.users.ada,
      path: (data) => `/e/${data.event.id}/ticket`,
      states: ['content'],
    },
    {
      name: 'ticket-online',
      user: (data) => data.users.renji,
      path: (data) => `/e/${data.onlineEvent.id}/ticket`,
      states: ['content'],
    },
    {
      name: 'ticket-long-names',
      user: (data) => data.stress.player,
      path: (data) => `/e/${data.stress.event.id}/ticket`,
      states: ['content'],
    },
    createScannerScenario('scanner'),
    createScannerScenario('scanner-success', { prepare: scanValue(resetTicket) }),
    createScannerScenario('scanner-repeat', {
      prepare: scanValue((data) => data.entries[1].checkInToken),
    }),
    createScannerScenario('scanner-other-event', {
      prepare: scanValue((data) => data.laterEntry.checkInToken),
    }),
    createScannerScenario('scanner-too-early', {
      path: (data) => `/e/${data.laterEntry.eventId}/check-in`,
      prepare: scanValue((data) => data.laterEntry.checkInToken),
    }),
    createScannerScenario('scanner-unknown', { prepare: scanValue(() => 'https://example.com') }),
    createScannerScenario('scanner-failed', {
      prepare: runSteps(
        ({ page }) => goOffline(page),
        scanValue((data) => data.entries[0].checkInToken),
      ),
    }),
    createScannerScenario('names', { prepare: openNameSearch }),
    createScannerScenario('names-no-match', {
      prepare: runSteps(openNameSearch, fillField('entries.searchByName', 'Zoe')),
    }),
    createScannerScenario('camera-denied', {
      deviceState: { cameraPermission: 'denied' },
      states: ['content', 'empty'],
    }),
  ],
});

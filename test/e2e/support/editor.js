import { expect } from '@playwright/test';

import { pressButton } from './controls';

export async function openNextStep(page, stepNumber) {
  await pressButton(page, 'Next');
  await expect(page.getByText(`Step ${stepNumber} of 5`)).toBeVisible();
}

export async function chooseOption(page, fieldLabel, optionLabel) {
  await page.getByRole('button', { name: `${fieldLabel},` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** `startAt` is an ISO 8601 time in UTC, the time zone of the tests. */
export async function chooseStart(page, startAt) {
  await page.getByRole('button', { name: 'Starts,' }).click();
  await page.getByLabel('Date', { exact: true }).fill(startAt.slice(0, 10));
  await page.getByLabel('Time', { exact: true }).fill(startAt.slice(11, 16));
  await pressButton(page, 'Done');
}

export async function chooseVenue(page, venue) {
  await page.getByRole('radio', { name: 'In person' }).click();
  await page.getByLabel('Venue').fill(venue);
}

/** Opens the wizard from an empty Home, and ends on its last step. */
export async function fillWizard(page, { title, game, fillSchedule, fillEntry, fillVisibility }) {
  await pressButton(page, 'Create');
  await page.getByLabel('Event title').fill(title);
  await chooseOption(page, 'Game', game);
  await openNextStep(page, 2);
  await page.getByLabel('Description', { exact: true }).fill('Every level is welcome.');
  await openNextStep(page, 3);
  await fillSchedule?.();
  await openNextStep(page, 4);
  await fillEntry?.();
  await openNextStep(page, 5);
  await fillVisibility?.();
}

export async function listHostedEvents(organizer) {
  const { items } = await organizer.api.get('/account/events?relation=hosting');
  return Promise.all(items.map(({ id }) => organizer.api.get(`/events/${id}`)));
}

/** Publishes a new event through the wizard, and returns it. The page ends on Event detail. */
export async function publishWithWizard(page, organizer, options) {
  await fillWizard(page, options);
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: options.title })).toBeVisible();
  return (await listHostedEvents(organizer))[0];
}

import { expect } from '@playwright/test';

import { pressButton } from './controls';

export const getOwnStatus = (page, status) =>
  page.getByRole('status').getByText(status, { exact: true });

/** Returns the Dashboard's counter `name` while it shows `value`. */
export const getCounter = (page, name, value) =>
  page.getByRole('button', { name: new RegExp(`^${name}\\s*${value}$`) });

/** Starts and ends on the Dashboard. */
export async function addGuests(page, names) {
  await pressButton(page, 'Players');
  await pressButton(page, 'Add guests');
  await page.getByLabel('Guest names').fill(names.join('\n'));
  await pressButton(page, `Add ${names.length} guests`);
  await expect(page.getByText(`${names.length} guests added`)).toBeVisible();
  await pressButton(page, 'Back');
}

export async function openTeamChoice(page) {
  await pressButton(page, 'Apply');
  await pressButton(page, 'Create or join a team');
}

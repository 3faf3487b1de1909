import { expect } from '@playwright/test';

import { pressButton } from './controls';

export async function goBack(page, screenCount) {
  for (let index = 0; index < screenCount; index += 1) {
    await pressButton(page, 'Back');
  }
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const getEventCard = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

/** Presses the Dashboard's card for the next step, such as "Next: enter scores". */
export const openDashboardStep = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

export const waitForSheetToClose = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

/** Returns what the app last gave the phone: `kind` is 'copied', 'shared' or 'opened'. */
export const getLastOutput = (page, kind) =>
  page.evaluate((name) => window.standIns.outputs.getLast(name), kind);

export const receiveLink = (page, url) =>
  page.evaluate((link) => window.standIns.links.receiveUrl(link), url);

import { expect } from '@playwright/test';

import { createCompetition } from './competition';

export const PLAYER_NAMES = ['Ada', 'Bo', 'Cy', 'Di', 'Eli', 'Fay', 'Gus', 'Hal'];

/** Creates an event with `guests` (names or a count) and its generated bracket. */
export async function createTournament(factories, { guests, groupCount, ...eventFields }) {
  const { organizer, event } = await createCompetition(factories, guests, eventFields);
  if (groupCount) {
    await factories.splitGroups(organizer, event, groupCount);
  }
  const bracket = await factories.generateBracket(organizer, event);
  const fetchMatches = async () =>
    (await factories.getBracket(organizer, event)).matches.sort(
      (first, second) => first.number - second.number,
    );
  return { organizer, event, bracket, fetchMatches, path: `/e/${event.id}/matches` };
}

export async function addCoOrganizer(factories, { organizer, event }, displayName) {
  const coOrganizer = await factories.createUser({ displayName });
  const { code } = await organizer.api.post(`/events/${event.id}/organizer-invitations`);
  await coOrganizer.api.post('/organizer-invitations/accept', { code });
  return coOrganizer;
}

/** Returns the rows of the Matches screen whose label matches `name`. */
export const getMatchRows = (page, name = / vs /) => page.getByRole('button', { name });

/** Saves the scores in the open sheet. */
export async function enterScores(page, scoreA, scoreB) {
  const inputs = page.getByRole('dialog').getByRole('textbox');
  await inputs.first().fill(String(scoreA));
  await inputs.last().fill(String(scoreB));
  await page.getByRole('button', { name: /^(Save|Send) · / }).click();
}

/** Scores the first row of the Matches screen that matches `name`, and waits for the sheet to close. */
export async function scoreMatch(page, { name, scores = [2, 1] } = {}) {
  await getMatchRows(page, name).first().click();
  await enterScores(page, ...scores);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

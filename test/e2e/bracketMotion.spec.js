import { expect, test } from './support';
import { createCompetition } from './support/competition';

/** Records every inline opacity that is set inside `element`. Runs in the page. */
function recordOpacities(element) {
  window.opacities = [];
  new window.MutationObserver((mutations) =>
    window.opacities.push(...mutations.map(({ target }) => Number(target.style.opacity || 1))),
  ).observe(element, { subtree: true, attributeFilter: ['style'] });
}

/** Advances a winner into the final, and returns a function that counts partly faded frames. */
async function advanceWinner({ factories, openApp }, reducedMotion) {
  const names = ['Ada', 'Renji', 'Kai', 'Tomo'];
  const { organizer, event, bracketPath } = await createCompetition(factories, names);
  await factories.generateBracket(organizer, event);
  const page = await openApp(organizer, bracketPath, { reducedMotion });
  const final = page.getByRole('button', { name: /^Final: / });
  await expect(final).toBeVisible();
  await final.evaluate(recordOpacities);

  await factories.playMatches(organizer, event, { count: 1 });

  await expect(final.getByText('Ada').locator('..')).toHaveCSS('opacity', '1');
  return () =>
    page.evaluate(() => window.opacities.filter((value) => value > 0 && value < 1).length);
}

test('a winner fades into the next match', async ({ factories, openApp }) => {
  const countFadedFrames = await advanceWinner({ factories, openApp }, 'no-preference');

  await expect.poll(countFadedFrames).toBeGreaterThan(0);
});

test('a winner appears at once when motion is reduced', async ({ factories, openApp }) => {
  const countFadedFrames = await advanceWinner({ factories, openApp }, 'reduce');

  expect(await countFadedFrames()).toBe(0);
});

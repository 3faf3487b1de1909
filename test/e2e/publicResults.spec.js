import { expect, test } from './support';

const MARKUP_NAME = '<img src=x id=evil>';
// The page checks for changes every 5 seconds.
const UPDATE_TIMEOUT = { timeout: 20_000 };

const openResultsPage = async ({ factories, page, stack }) => {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const event = await factories.createEvent(organizer, { hasPublicResults: true });
  await factories.addGuests(organizer, event, [MARKUP_NAME, 'Renji']);
  const bracket = await factories.generateBracket(organizer, event);
  await page.goto(`${stack.apiUrl}/e/${event.id}`);
  return { organizer, event, match: bracket.matches[0] };
};

test('shows markup in a name as text, also after an update', async ({ factories, page, stack }) => {
  const { organizer, match } = await openResultsPage({ factories, page, stack });
  await expect(page.getByText(MARKUP_NAME)).toBeVisible();

  await factories.saveScore(organizer, match, 2, 0);

  await expect(page.locator('.champion')).toContainText(MARKUP_NAME, UPDATE_TIMEOUT);
  await expect(page.locator('img')).toHaveCount(0);
});

test('stops showing names when the organizer turns it off', async ({ factories, page, stack }) => {
  const { organizer, event } = await openResultsPage({ factories, page, stack });
  await expect(page.getByText('Renji')).toBeVisible();
  const { version } = await organizer.api.get(`/events/${event.id}`);

  await organizer.api.put(`/events/${event.id}`, { version, hasPublicResults: false });

  await expect(page.getByText('Renji')).toBeHidden(UPDATE_TIMEOUT);
});

test('says so while the connection is lost', async ({ factories, page, stack }) => {
  await openResultsPage({ factories, page, stack });

  await page.context().setOffline(true);
  await expect(page.getByText('Connection lost')).toBeVisible(UPDATE_TIMEOUT);
  await page.context().setOffline(false);

  await expect(page.getByText('Connection lost')).toBeHidden(UPDATE_TIMEOUT);
});

test.describe('on a TV', () => {
  test.use({ viewport: { width: 1920, height: 1080 }, reducedMotion: 'reduce' });

  const PAGE_DURATION_MS = 12_000;

  /** Opens a first round of two pages, and returns its first and last match. */
  const openLargeRound = async ({ factories, page, stack }) => {
    const organizer = await factories.createUser();
    const event = await factories.createEvent(organizer, {
      hasPublicResults: true,
      maxParticipants: 128,
    });
    await factories.addGuests(organizer, event, 128);
    await factories.generateBracket(organizer, event);
    await page.clock.install();
    await page.goto(`${stack.apiUrl}/e/${event.id}`);
    return { firstMatch: page.locator('.match').first(), lastMatch: page.locator('.match').last() };
  };

  test('pages through a large round and starts again', async ({ factories, page, stack }) => {
    const { firstMatch, lastMatch } = await openLargeRound({ factories, page, stack });
    await expect(lastMatch).not.toBeInViewport();

    await page.clock.fastForward(PAGE_DURATION_MS);
    await expect(lastMatch).toBeInViewport({ ratio: 0.9 });
    await page.clock.fastForward(PAGE_DURATION_MS);

    await expect(firstMatch).toBeInViewport();
  });

  test('does not page while somebody uses it', async ({ factories, page, stack }) => {
    const { firstMatch } = await openLargeRound({ factories, page, stack });

    await page.mouse.move(400, 400);
    await page.clock.fastForward(PAGE_DURATION_MS);

    await expect(firstMatch).toBeInViewport();
  });
});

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

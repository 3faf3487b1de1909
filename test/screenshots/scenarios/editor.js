import { defineScenarios } from '../support';

async function seedDrafts(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika', games: ['Tekken 8'] });
  const draft = await factories.createDraft(organizer, {
    title: 'Winter 5v5 Cup',
    gameTitle: 'Valorant',
    format: 'league',
    teamSize: 5,
    maxParticipants: 80,
    isOnsite: true,
    venue: 'Pixel Hall, 12 Harbour Street',
    conditions: { minRank: 'Gold', region: 'EU', platform: 'PC' },
    rewards: ['Team jerseys', 'Headsets'],
    visibility: 'invite',
    streamUrls: ['https://stream.example.com/cup'],
  });
  await organizer.api.post('/templates', { ...draft, name: 'Team cup' });
  return { organizer, draft };
}

const getOrganizer = (data) => data.organizer;
const getDraftPath = (data) => `/editor?eventId=${data.draft.id}`;

const pressButton = ({ page, t }, key) =>
  page.getByRole('button', { name: t(key), exact: true }).click();

async function openStep(context, stepNumber) {
  for (let step = 2; step <= stepNumber; step += 1) {
    await pressButton(context, 'common.actions.next');
    await context.page.getByText(context.t('editor.stepCounter', { step, total: 5 })).waitFor();
  }
}

const createStepScenario = (name, path, stepNumber, continueScenario) => ({
  name,
  user: getOrganizer,
  path,
  prepare: async (context) => {
    await openStep(context, stepNumber);
    await continueScenario?.(context);
  },
});

defineScenarios('editor', {
  seed: seedDrafts,
  scenarios: [
    createStepScenario('basics', '/editor', 1),
    { name: 'draft', user: getOrganizer, path: getDraftPath },
    createStepScenario('games', '/editor', 1, ({ page, t }) =>
      page.getByText(t('editor.placeholders.game')).click(),
    ),
    createStepScenario('templates', '/editor', 1, ({ page, t }) =>
      page.getByText(t('editor.useTemplate')).click(),
    ),
    createStepScenario('description', '/editor', 2),
    createStepScenario('schedule', getDraftPath, 3),
    createStepScenario('schedule-picker', getDraftPath, 3, ({ page, t }) =>
      page
        .getByRole('button', { name: t('editor.fields.startAt') })
        .first()
        .click(),
    ),
    createStepScenario('schedule-time-zones', getDraftPath, 3, ({ page, t }) =>
      page.getByRole('button', { name: t('editor.fields.timeZone') }).click(),
    ),
    createStepScenario('entry', '/editor', 4),
    createStepScenario('entry-conditions', getDraftPath, 4, ({ page, t }) =>
      page.getByText(t('editor.fields.bestOf'), { exact: true }).scrollIntoViewIfNeeded(),
    ),
    createStepScenario('entry-prizes', getDraftPath, 4, ({ page, t }) =>
      page.getByText(t('editor.addPrize')).scrollIntoViewIfNeeded(),
    ),
    createStepScenario('visibility', getDraftPath, 5),
    createStepScenario('errors', '/editor', 5, async (context) => {
      await pressButton(context, 'events.actions.publish');
      await context.page.getByLabel(context.t('editor.fields.title')).waitFor();
    }),
    createStepScenario('unsaved', '/editor', 1, async (context) => {
      await context.page.getByLabel(context.t('editor.fields.title')).fill('Blitz Open');
      await pressButton(context, 'common.actions.close');
    }),
    createStepScenario('conflict', getDraftPath, 1, async (context) => {
      const { page, t } = context;
      await page.route('**/events/*', (route) =>
        route.request().method() === 'GET'
          ? route.fallback()
          : route.fulfill({ status: 409, json: { code: 'version_conflict' } }),
      );
      await page.getByLabel(t('editor.fields.title')).fill('Blitz Open');
      await pressButton(context, 'editor.saveDraft');
      await page.getByText(t('editor.conflict.title')).waitFor();
    }),
  ],
});

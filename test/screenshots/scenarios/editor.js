import {
  defineScenarios,
  fillField,
  pressButtons,
  pressControl,
  runSteps,
  scrollToText,
} from '../support';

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
  const publishedEvent = await factories.createEvent(organizer);
  await factories.addGuests(organizer, publishedEvent, 4);
  await factories.generateBracket(organizer, publishedEvent);
  return { organizer, draft, publishedEvent };
}

const getOrganizer = (data) => data.organizer;
const getDraftPath = (data) => `/editor?eventId=${data.draft.id}`;
const getPublishedPath = (data) => `/editor?eventId=${data.publishedEvent.id}`;

const createStepScenario = (name, path, stepNumber, ...steps) => ({
  name,
  user: getOrganizer,
  path,
  prepare: runSteps(pressButtons(...Array(stepNumber - 1).fill('common.actions.next')), ...steps),
});

const changeTitle = fillField('editor.fields.title', 'Blitz Open');

const rejectWritesAsConflicts = ({ page }) =>
  page.route('**/events/*', (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status: 409, json: { code: 'version_conflict' } }),
  );

defineScenarios('editor', {
  seed: seedDrafts,
  scenarios: [
    createStepScenario('basics', '/editor', 1),
    { name: 'draft', user: getOrganizer, path: getDraftPath },
    createStepScenario('games', '/editor', 1, pressButtons('editor.placeholders.game')),
    createStepScenario(
      'custom-game',
      '/editor',
      1,
      pressControl('switch', 'editor.fields.customGame'),
    ),
    createStepScenario('templates', '/editor', 1, pressButtons('editor.useTemplate')),
    createStepScenario('description', '/editor', 2),
    createStepScenario('schedule', getDraftPath, 3),
    createStepScenario('schedule-venue', getDraftPath, 3, scrollToText('editor.fields.recurrence')),
    createStepScenario('schedule-published', getPublishedPath, 3),
    createStepScenario('schedule-picker', getDraftPath, 3, pressButtons('editor.fields.startAt')),
    createStepScenario(
      'schedule-time-zones',
      getDraftPath,
      3,
      pressButtons('editor.fields.timeZone'),
    ),
    createStepScenario('entry', '/editor', 4),
    createStepScenario('entry-locked', getPublishedPath, 4),
    createStepScenario('entry-teams', getDraftPath, 4, scrollToText('editor.fields.teamSize')),
    createStepScenario(
      'entry-ranks',
      getDraftPath,
      4,
      pressButtons('editor.editRanks'),
      scrollToText('editor.hints.ranks'),
    ),
    createStepScenario('entry-prizes', getDraftPath, 4, scrollToText('editor.addPrize')),
    createStepScenario('visibility', getDraftPath, 5),
    createStepScenario(
      'visibility-links',
      getDraftPath,
      5,
      scrollToText('events.actions.saveTemplate'),
    ),
    createStepScenario('errors', '/editor', 5, pressButtons('events.actions.publish')),
    createStepScenario('unsaved', '/editor', 1, changeTitle, pressButtons('common.actions.close')),
    createStepScenario(
      'conflict',
      getDraftPath,
      1,
      rejectWritesAsConflicts,
      changeTitle,
      pressButtons('editor.saveDraft'),
    ),
  ],
});

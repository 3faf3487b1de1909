import { getMatchPrecondition } from '../../../src/features/scoring/results';
import { goOffline, goOnline, restartApp } from '../../e2e/support';
import { addCoOrganizer } from '../../e2e/support/scoring';
import { defineScenarios, fillField, pressButtons, runSteps } from '../support';
import { enterScores } from '../support/enterScores';

const GUEST_NAMES = ['Night Owls', 'Noor', 'Tomo', 'Maximiliana Oyelaran', 'Kai', 'Redline'];

async function seedTournaments(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const player = await factories.createUser({ displayName: 'Renji' });
  const opponent = await factories.createUser({ displayName: 'Sol' });

  /** Creates a knockout of 8 whose fourth match is between `player` and `opponent`. */
  async function createKnockout(title) {
    const event = await factories.createEvent(organizer, {
      title,
      bestOf: 3,
      allowsPlayerReports: true,
    });
    await factories.addGuests(organizer, event, GUEST_NAMES.slice(0, 2));
    await factories.addApprovedEntry(organizer, event, player);
    await factories.addGuests(organizer, event, GUEST_NAMES.slice(2, 4));
    await factories.addApprovedEntry(organizer, event, opponent);
    await factories.addGuests(organizer, event, GUEST_NAMES.slice(4));
    const matches = factories.listReadyMatches(await factories.generateBracket(organizer, event));
    return { ...event, matches };
  }

  async function createPlayedEvent(fields, { options, getScores } = {}) {
    const event = await factories.createEvent(organizer, fields);
    await factories.addGuests(organizer, event, GUEST_NAMES.slice(0, 4));
    await factories.generateBracket(organizer, event, options);
    await factories.playMatches(organizer, event, { getScores });
    return event;
  }

  const startMatch = (match, station) =>
    organizer.api.post(`/matches/${match.id}/start`, { station });
  const reportScore = (match) =>
    player.api.put(`/matches/${match.id}/report`, {
      ...getMatchPrecondition(match),
      scoreA: 2,
      scoreB: 1,
    });

  const current = await createKnockout('Friday Night Fights #42');
  await reportScore(current.matches[3]);
  await startMatch(current.matches[2], '4');

  const disputed = await createKnockout('Saturday Showdown');
  await reportScore(disputed.matches[3]);
  await opponent.api.post(`/matches/${disputed.matches[3].id}/report/dispute`);
  await startMatch(disputed.matches[1], '2');
  await factories.saveScore(organizer, disputed.matches[1], 2, 0);
  await startMatch(disputed.matches[2], '4');

  const allLive = await createKnockout('Lunch Break Cup');
  for (const [index, match] of allLive.matches.entries()) {
    await startMatch(match, String(index + 1));
  }

  const disqualified = await createKnockout('No-Show Open');
  await organizer.api.patch(
    `/events/${disqualified.id}/competitors/${disqualified.matches[0].sideB}`,
    { status: 'disqualified' },
  );

  return {
    allLive,
    disqualified,
    organizer,
    player,
    opponent,
    coOrganizer: await addCoOrganizer(factories, { organizer, event: current }, 'Jun'),
    current,
    disputed,
    unplayed: await createKnockout('Sunday Skirmish'),
    notGenerated: await factories.createEvent(organizer, { title: 'Spring Open' }),
    finished: await createPlayedEvent({ title: 'Winter Cup' }),
    swiss: await createPlayedEvent({ title: 'Swiss Sunday', format: 'swiss' }),
    tied: await createPlayedEvent(
      { title: 'Close Call League', format: 'league' },
      { options: { advanceCount: 2 }, getScores: () => [1, 1] },
    ),
  };
}

const openFirstMatch = pressButtons(/^Night Owls/);
const openPlayerMatch = pressButtons(/^Renji/);
const openFirstMatchOptions = runSteps(openFirstMatch, pressButtons('common.actions.more'));
const openStartPanel = runSteps(openFirstMatch, pressButtons('scoring.panels.start'));

const saveFirstMatch = (...scores) =>
  runSteps(openFirstMatch, enterScores(...scores), pressButtons('common.actions.save'));

const waitUntilSheetCloses = ({ page }) => page.getByRole('dialog').waitFor({ state: 'hidden' });

const scoreOffline = runSteps(
  ({ page }) => goOffline(page),
  saveFirstMatch(2, 1),
  waitUntilSheetCloses,
);
const openUnsentScores = runSteps(scoreOffline, pressButtons('scoring.queue.view'));

const failScoreWrites = ({ page }) =>
  page.route('**/matches/*', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 500, json: { code: 'internal_server_error', message: 'Failed.' } })
      : route.fallback(),
  );

const createFailingScore = runSteps(failScoreWrites, saveFirstMatch(2, 1), ({ page, t }) =>
  page
    .getByRole('alert')
    .getByText(t('scoring.queue.failingCount', { count: 1 }))
    .waitFor(),
);

/** Leaves a score in the queue, and opens the screen at `path`. */
const openWithQueuedScore = (path) =>
  runSteps(failScoreWrites, saveFirstMatch(2, 1), waitUntilSheetCloses, ({ page }) =>
    restartApp(page, path),
  );

/** The semi-final depends on the first match, whose score keeps failing. */
const createHeldScore = runSteps(
  createFailingScore,
  ...[/^Tomo/, /^Night Owls/].map((name) =>
    runSteps(
      pressButtons(name),
      enterScores(2, 0),
      pressButtons('common.actions.save'),
      waitUntilSheetCloses,
    ),
  ),
);

/** Scores a match offline while a co-organizer decides it the other way, then restores the seed. */
async function createConflict(context) {
  const { page, t, data, factories } = context;
  await scoreOffline(context);
  const [firstMatch] = factories.listReadyMatches(
    await factories.getBracket(data.organizer, data.current),
  );
  const savedMatch = await factories.saveScore(data.coOrganizer, firstMatch, 0, 2);
  await goOnline(page);
  await page.getByRole('button', { name: t('scoring.queue.review'), exact: true }).waitFor();
  await data.organizer.api.post(
    `/matches/${savedMatch.id}/clear`,
    getMatchPrecondition(savedMatch),
  );
  const toastText = t('scoring.queue.refused', { eventTitle: data.current.title });
  await page.getByText(toastText).waitFor({ state: 'hidden' });
}

/** `state` selects the tab of the Matches screen. */
const createScenario = (
  name,
  eventName,
  { userName = 'organizer', state = 'ready', ...options } = {},
) => ({
  name,
  user: (data) => data[userName],
  path: (data) => `/e/${data[eventName].id}/matches?state=${state}`,
  states: ['content'],
  ...options,
});

defineScenarios('scoring', {
  seed: seedTournaments,
  scenarios: [
    createScenario('matches', 'current', { states: ['content', 'loading', 'error', 'offline'] }),
    createScenario('matches-live', 'current', { state: 'live' }),
    createScenario('matches-disputed', 'disputed', { state: 'disputed' }),
    createScenario('matches-finished', 'finished', { state: 'done' }),
    createScenario('matches-unsent', 'current', { prepare: scoreOffline }),
    createScenario('matches-failing', 'current', { prepare: createFailingScore }),
    createScenario('empty-ready', 'allLive'),
    createScenario('empty-live', 'unplayed', { state: 'live' }),
    createScenario('empty-disputed', 'unplayed', { state: 'disputed' }),
    createScenario('empty-finished', 'unplayed', { state: 'done' }),
    createScenario('empty-not-generated', 'notGenerated'),
    createScenario('empty-completed', 'finished'),
    createScenario('empty-swiss', 'swiss'),
    createScenario('empty-tie', 'tied'),
    createScenario('empty-search', 'current', { prepare: fillField('scoring.list.search', 'Zoe') }),
    createScenario('score', 'current', {
      prepare: runSteps(pressButtons(/^Tomo/), enterScores(1, 2)),
    }),
    createScenario('score-live', 'current', { state: 'live', prepare: pressButtons(/^Noor/) }),
    createScenario('score-reported', 'current', { prepare: openPlayerMatch }),
    createScenario('score-disputed', 'disputed', { prepare: openPlayerMatch }),
    createScenario('forfeit', 'current', {
      prepare: runSteps(openFirstMatch, pressButtons('scoring.panels.forfeit')),
    }),
    createScenario('start', 'current', { prepare: openStartPanel }),
    createScenario('start-busy', 'disputed', {
      prepare: runSteps(openStartPanel, fillField('scoring.start.station', '4')),
    }),
    createScenario('options', 'current', { prepare: openFirstMatchOptions }),
    createScenario('schedule', 'current', {
      prepare: runSteps(openFirstMatchOptions, pressButtons('scoring.panels.schedule')),
    }),
    createScenario('disqualify', 'current', {
      prepare: runSteps(
        openFirstMatchOptions,
        pressButtons(['scoring.competitor.disqualified.title', { name: 'Redline' }]),
      ),
    }),
    createScenario('reinstate', 'disqualified', {
      state: 'done',
      prepare: runSteps(
        openFirstMatchOptions,
        pressButtons(['scoring.competitor.active.title', { name: 'Redline' }]),
      ),
    }),
    createScenario('history', 'finished', {
      state: 'done',
      prepare: runSteps(openFirstMatchOptions, pressButtons('scoring.panels.history')),
    }),
    createScenario('history-empty', 'unplayed', {
      prepare: runSteps(openFirstMatchOptions, pressButtons('scoring.panels.history')),
    }),
    createScenario('clear', 'finished', {
      state: 'done',
      prepare: runSteps(
        openFirstMatchOptions,
        pressButtons('scoring.clear.title', 'scoring.clear.confirm'),
      ),
    }),
    createScenario('correction', 'finished', { state: 'done', prepare: saveFirstMatch(0, 2) }),
    createScenario('summary', 'current', { userName: 'player', prepare: openFirstMatch }),
    createScenario('report', 'unplayed', { userName: 'player', prepare: openPlayerMatch }),
    createScenario('report-waiting', 'current', { userName: 'player', prepare: openPlayerMatch }),
    createScenario('report-confirm', 'current', { userName: 'opponent', prepare: openPlayerMatch }),
    createScenario('report-disputed', 'disputed', { userName: 'player', prepare: openPlayerMatch }),
    createScenario('unsent', 'current', { prepare: openUnsentScores }),
    createScenario('unsent-discard', 'current', {
      prepare: runSteps(openUnsentScores, pressButtons(/Night Owls/)),
    }),
    createScenario('unsent-failing', 'current', {
      prepare: runSteps(createFailingScore, pressButtons('scoring.queue.view')),
    }),
    createScenario('unsent-held', 'current', {
      prepare: runSteps(createHeldScore, pressButtons('scoring.queue.view')),
    }),
    createScenario('unsent-sign-out', 'current', {
      prepare: runSteps(openWithQueuedScore('/settings'), pressButtons('settings.signOut.action')),
    }),
    createScenario('unsent-delete-account', 'current', {
      prepare: openWithQueuedScore('/settings/delete-account'),
    }),
    createScenario('unsent-empty', 'current', { path: '/unsent-scores' }),
    createScenario('conflict', 'current', {
      prepare: runSteps(createConflict, pressButtons('scoring.queue.review')),
    }),
    createScenario('conflict-sheet', 'current', {
      prepare: runSteps(createConflict, openFirstMatch),
    }),
  ],
});

import { goOffline, goOnline } from '../../e2e/support';
import { addCoOrganizer } from '../../e2e/support/scoring';
import { defineScenarios, loadStressData } from '../support';

const GUEST_NAMES = ['Night Owls', 'Noor', 'Tomo', 'Maximiliana Oyelaran', 'Kai', 'Redline'];

async function seedTournament(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const event = await factories.createEvent(organizer, {
    title: 'Friday Night Fights #42',
    bestOf: 3,
    allowsPlayerReports: true,
  });
  const player = await factories.createUser({ displayName: 'Renji' });
  const opponent = await factories.createUser({ displayName: 'Sol' });
  await factories.addGuests(organizer, event, GUEST_NAMES.slice(0, 2));
  await factories.addApprovedEntry(organizer, event, player);
  await factories.addGuests(organizer, event, GUEST_NAMES.slice(2, 4));
  await factories.addApprovedEntry(organizer, event, opponent);
  await factories.addGuests(organizer, event, GUEST_NAMES.slice(4));
  const matches = factories.listReadyMatches(await factories.generateBracket(organizer, event));
  const { id, version, sideA: expectedSideA, sideB: expectedSideB } = matches[3];
  const report = { scoreA: 2, scoreB: 1, version, expectedSideA, expectedSideB };
  await player.api.put(`/matches/${id}/report`, report);
  await organizer.api.post(`/matches/${matches[2].id}/start`, { station: '4' });

  const finishedEvent = await factories.createEvent(organizer, { title: 'Winter Cup' });
  await factories.addGuests(organizer, finishedEvent, GUEST_NAMES.slice(0, 4));
  await factories.generateBracket(organizer, finishedEvent);
  await factories.playMatches(organizer, finishedEvent);
  const coOrganizer = await addCoOrganizer(factories, { organizer, event }, 'Jun');
  const stress = await loadStressData(factories);
  return { organizer, coOrganizer, player, opponent, event, finishedEvent, stress };
}

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

const openMatch = (page, name) => page.getByRole('button', { name }).first().click();

async function enterScore(page, sideIndex, score) {
  const input = page.getByRole('dialog').getByRole('textbox').nth(sideIndex);
  await input.fill(String(score));
  await input.blur();
}

async function saveScores({ page, t }, name, scores) {
  await openMatch(page, name);
  for (const [index, score] of scores.entries()) {
    await enterScore(page, index, score);
  }
  await pressButton(page, `${t('common.actions.save')} ·`);
}

/** Scores a match offline while a co-organizer decides it the other way, then restores the seed. */
async function createConflict(context) {
  const { page, t, data, factories } = context;
  const fetchFirstMatch = async () =>
    (await factories.getBracket(data.organizer, data.event)).matches.find(
      ({ number }) => number === 1,
    );
  await goOffline(page);
  await saveScores(context, /^Night Owls/, [2, 1]);
  const match = await factories.saveScore(data.coOrganizer, await fetchFirstMatch(), 0, 2);
  await goOnline(page);
  await pressButton(page, t('scoring.queue.review'));
  const { version, sideA: expectedSideA, sideB: expectedSideB } = match;
  await data.organizer.api.post(`/matches/${match.id}/clear`, {
    version,
    expectedSideA,
    expectedSideB,
  });
}

const matchesScreen = {
  user: (data) => data.organizer,
  path: (data) => `/e/${data.event.id}/matches`,
};
const finishedMatchesScreen = {
  ...matchesScreen,
  path: (data) => `/e/${data.finishedEvent.id}/matches?state=done`,
};

const fullSizeMatchesScreen = {
  user: (data) => data.stress.organizer,
  path: (data) => `/e/${data.stress.event.id}/matches`,
};

/** Opens the first match, then presses the buttons whose translation keys are `labelKeys`. */
const openPanel =
  (...labelKeys) =>
  async ({ page, t }) => {
    await openMatch(page, /^Night Owls/);
    for (const labelKey of labelKeys) {
      await pressButton(page, t(labelKey));
    }
  };

const openReportedMatch = ({ page }) => openMatch(page, /^Renji/);

defineScenarios('scoring', {
  seed: seedTournament,
  scenarios: [
    { name: 'matches', ...matchesScreen },
    { name: 'matches-finished', ...finishedMatchesScreen, states: ['content'] },
    {
      name: 'matches-empty',
      ...matchesScreen,
      path: (data) => `/e/${data.event.id}/matches?state=disputed`,
      states: ['content'],
    },
    {
      name: 'score',
      ...matchesScreen,
      prepare: async ({ page }) => {
        await openMatch(page, /^Tomo/);
        await enterScore(page, 1, 2);
      },
    },
    { name: 'matches-full-size', ...fullSizeMatchesScreen, states: ['content'] },
    {
      name: 'score-long-names',
      ...fullSizeMatchesScreen,
      prepare: async ({ page }) => {
        await openMatch(page, /^Maximiliano/);
        await enterScore(page, 0, 999);
      },
    },
    { name: 'score-reported', ...matchesScreen, prepare: openReportedMatch },
    { name: 'forfeit', ...matchesScreen, prepare: openPanel('scoring.panels.forfeit') },
    { name: 'start', ...matchesScreen, prepare: openPanel('scoring.panels.start') },
    { name: 'options', ...matchesScreen, prepare: openPanel('common.actions.more') },
    {
      name: 'schedule',
      ...matchesScreen,
      prepare: openPanel('common.actions.more', 'scoring.panels.schedule'),
    },
    {
      name: 'history',
      ...finishedMatchesScreen,
      prepare: openPanel('common.actions.more', 'scoring.panels.history'),
    },
    {
      name: 'clear',
      ...finishedMatchesScreen,
      prepare: openPanel('common.actions.more', 'scoring.clear.title', 'common.actions.clear'),
    },
    {
      name: 'correction',
      ...finishedMatchesScreen,
      prepare: (context) => saveScores(context, /^Night Owls/, [0, 2]),
    },
    { name: 'summary', ...matchesScreen, user: (data) => data.player, prepare: openPanel() },
    { name: 'report', ...matchesScreen, user: (data) => data.player, prepare: openReportedMatch },
    {
      name: 'report-confirm',
      ...matchesScreen,
      user: (data) => data.opponent,
      prepare: openReportedMatch,
    },
    {
      name: 'unsent',
      ...matchesScreen,
      prepare: async (context) => {
        await goOffline(context.page);
        await saveScores(context, /^Night Owls/, [2, 1]);
        await pressButton(context.page, context.t('scoring.queue.view'));
      },
    },
    { name: 'unsent-empty', ...matchesScreen, path: '/unsent-scores', states: ['content'] },
    { name: 'conflict', ...matchesScreen, prepare: createConflict },
  ],
});

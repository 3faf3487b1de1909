import { defineScenarios, loadStressData } from '../support';

const NAMES = [
  'Ada',
  'Renji',
  'Tomo',
  'Lu',
  'Sol',
  'Kai',
  'Noor',
  'Maximiliana Feathers',
  'Priya',
  'Otto',
  'Jun',
  'Zoe',
];

const TEAM_NAMES = ['Night Owls', 'Redline', 'Harbour Street Five', 'Low Ping'];

const getVariedScores = ({ number }) =>
  [
    [2, 0],
    [1, 2],
    [2, 1],
  ][number % 3];

const seed = async (factories) => {
  const organizer = await factories.createUser({ displayName: 'Olga' });
  const player = await factories.createUser({ displayName: 'Mika' });

  const createEvent = async (title, format, guestCount) => {
    const event = await factories.createEvent(organizer, { title, format });
    await factories.addGuests(organizer, event, NAMES.slice(0, 2));
    await factories.addApprovedEntry(organizer, event, player);
    await factories.addGuests(organizer, event, NAMES.slice(2, guestCount));
    return event;
  };

  const playEvent = async (event, options, playOptions) => {
    await factories.generateBracket(organizer, event, options);
    return factories.playMatches(organizer, event, { getScores: getVariedScores, ...playOptions });
  };

  const knockout = await createEvent('Friday Night Fights #42', 'single_elim', 6);
  const [firstMatch, secondMatch] = factories.listReadyMatches(
    await playEvent(knockout, {}, { count: 3, getScores: () => [2, 1] }),
  );
  await organizer.api.put(`/matches/${firstMatch.id}/schedule`, {
    scheduledAt: factories.addHoursToNow(1),
  });
  await organizer.api.post(`/matches/${secondMatch.id}/start`, { station: '4' });

  const finished = await createEvent('Winter Open', 'single_elim', 7);
  await playEvent(finished, { hasThirdPlaceMatch: true });

  const double = await createEvent('Double Trouble', 'double_elim', 12);
  await playEvent(double, {}, { count: 12 });

  const league = await createEvent('Winter Cup', 'league', 9);
  await factories.splitGroups(organizer, league, 2);
  await playEvent(league, { advanceCount: 2 }, { count: 7 });

  const tied = await createEvent('Close Call League', 'league', 3);
  await playEvent(tied, { advanceCount: 2 }, { getScores: () => [1, 1] });

  const swiss = await createEvent('Swiss Sunday', 'swiss', 8);
  await playEvent(swiss);

  const open = await createEvent('Saturday Showdown', 'single_elim', 9);

  const unplayed = await createEvent('Sunday Skirmish', 'single_elim', 4);
  await factories.generateBracket(organizer, unplayed);

  const doubleFinished = await createEvent('Second Chance Cup', 'double_elim', 3);
  await playEvent(doubleFinished);

  const meetup = await createEvent('Board Game Sunday', 'meetup', 8);
  await factories.splitGroups(organizer, meetup, 2);

  const teams = await factories.createEvent(organizer, { title: 'Doubles Cup', teamSize: 2 });
  for (const [index, name] of TEAM_NAMES.entries()) {
    const guestNames = NAMES.slice(2 * index, 2 * index + 2);
    await organizer.api.post(`/events/${teams.id}/teams`, { name, guestNames });
  }
  await playEvent(teams, {}, { count: 1 });

  const stress = await loadStressData(factories);
  return {
    organizer,
    player,
    knockout,
    finished,
    double,
    doubleFinished,
    league,
    tied,
    swiss,
    open,
    unplayed,
    meetup,
    teams,
    stressPlayer: stress.player,
    stressEvent: stress.event,
  };
};

/** `steps` are `[role, translationKey]` pairs, clicked in order. */
const clickSteps =
  (steps) =>
  async ({ page, t }) => {
    for (const [role, key] of steps) {
      await page
        .getByRole(role, { name: t(key), exact: role === 'radio' })
        .first()
        .click();
    }
  };

const createScenario = (name, userName, eventName, steps, screen = 'bracket') => ({
  name,
  user: (data) => data[userName],
  path: (data) => `/e/${data[eventName].id}/${screen}`,
  prepare: steps && clickSteps(steps),
});

const GENERATE_STEP = ['button', 'groups.generate.actions.single_elim'];
const SEED_ORDER_STEPS = [
  GENERATE_STEP,
  ['radio', 'groups.seedOrders.manual'],
  ['button', 'groups.order.title'],
];
const MORE_STEP = ['button', 'common.actions.more'];

const createContentScenario = (...options) => ({
  ...createScenario(...options),
  states: ['content'],
});

const createSummaryScenario = (name, eventName) => ({
  ...createScenario(name, 'player', eventName, undefined, ''),
  prepare: ({ page }) => page.getByRole('tab').last().click(),
});

async function closeChangedOrder({ page, t }) {
  await clickSteps(SEED_ORDER_STEPS)({ page, t });
  await page.getByRole('button', { name: t('groups.order.moveDown', { name: 'Ada' }) }).click();
  await page
    .getByRole('button', { name: t('common.actions.close') })
    .last()
    .click();
}

const expandStanding = ({ page }) => page.getByText('Ada', { exact: true }).click();

defineScenarios('bracket', {
  seed,
  scenarios: [
    createScenario('tree', 'player', 'knockout', [['radio', 'bracket.roundNames.quarter_final']]),
    createScenario('tree-current', 'organizer', 'knockout'),
    createScenario('my-match', 'player', 'knockout', [['button', 'bracket.myMatch']]),
    createScenario('search', 'player', 'knockout', [['button', 'bracket.findPlayer']]),
    createScenario('menu', 'organizer', 'knockout', [MORE_STEP]),
    createScenario('discard', 'organizer', 'unplayed', [
      MORE_STEP,
      ['button', 'bracket.discard.action'],
    ]),
    createContentScenario('full-size', 'stressPlayer', 'stressEvent'),
    createContentScenario('teams', 'organizer', 'teams'),
    createContentScenario('double-finished', 'player', 'doubleFinished'),
    createScenario('final', 'player', 'finished', [['radio', 'bracket.roundNames.final']]),
    {
      ...createScenario('results', 'organizer', 'finished', undefined, 'results'),
      states: ['content', 'empty', 'loading', 'error', 'offline'],
    },
    createScenario('losers', 'player', 'double', [['tab', 'bracket.sections.losers']]),
    createScenario('grand-final', 'player', 'double', [['tab', 'bracket.sections.grand_final']]),
    createScenario('league', 'player', 'league'),
    {
      ...createScenario('league-expanded', 'organizer', 'league'),
      prepare: expandStanding,
    },
    {
      ...createScenario('swiss-drop', 'organizer', 'swiss'),
      prepare: async (context) => {
        await expandStanding(context);
        await clickSteps([['button', 'bracket.drop.action']])(context);
      },
    },
    createScenario('league-rounds', 'player', 'league', [['tab', 'bracket.rounds']]),
    createScenario('playoff', 'player', 'league', [['radio', 'bracket.groupKinds.playoff']]),
    createScenario('tie', 'organizer', 'tied', [['button', 'bracket.tie.action']]),
    createContentScenario('swiss', 'organizer', 'swiss'),
    createContentScenario('not-generated', 'organizer', 'open'),
    createScenario('generate', 'organizer', 'open', [
      GENERATE_STEP,
      ['radio', 'groups.seedOrders.manual'],
    ]),
    createScenario('seed-order', 'organizer', 'open', SEED_ORDER_STEPS),
    { ...createScenario('seed-order-discard', 'organizer', 'open'), prepare: closeChangedOrder },
    createSummaryScenario('summary', 'league'),
    createSummaryScenario('summary-finished', 'finished'),
    createSummaryScenario('summary-meetup', 'meetup'),
    { name: 'next-match', user: (data) => data.player, path: '/', states: ['content'] },
  ],
});

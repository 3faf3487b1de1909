import { defineScenarios } from '../support';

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
  return { organizer, player, knockout, finished, double, league, tied, swiss, open };
};

/** `steps` are `[role, translationKey]` pairs, clicked in order. */
const createScenario = (name, userName, eventName, steps, screen = 'bracket') => ({
  name,
  user: (data) => data[userName],
  path: (data) => `/e/${data[eventName].id}/${screen}`,
  prepare:
    steps &&
    (async ({ page, t }) => {
      for (const [role, key] of steps) {
        await page
          .getByRole(role, { name: t(key), exact: role === 'radio' })
          .first()
          .click();
      }
    }),
});

const GENERATE_STEP = ['button', 'groups.generate.actions.single_elim'];

defineScenarios('bracket', {
  seed,
  scenarios: [
    createScenario('tree', 'player', 'knockout', [['radio', 'bracket.roundNames.quarter_final']]),
    createScenario('tree-current', 'organizer', 'knockout'),
    createScenario('my-match', 'player', 'knockout', [['button', 'bracket.myMatch']]),
    createScenario('search', 'player', 'knockout', [['button', 'bracket.findPlayer']]),
    createScenario('menu', 'organizer', 'knockout', [['button', 'common.actions.more']]),
    createScenario('final', 'player', 'finished', [['radio', 'bracket.roundNames.final']]),
    createScenario('results', 'organizer', 'finished', undefined, 'results'),
    createScenario('losers', 'player', 'double', [['tab', 'bracket.sections.losers']]),
    createScenario('grand-final', 'player', 'double', [['tab', 'bracket.sections.grand_final']]),
    createScenario('league', 'player', 'league'),
    {
      ...createScenario('league-expanded', 'organizer', 'league'),
      prepare: ({ page }) => page.getByText('Ada', { exact: true }).click(),
    },
    createScenario('league-rounds', 'player', 'league', [['tab', 'bracket.rounds']]),
    createScenario('playoff', 'player', 'league', [['radio', 'bracket.groupKinds.playoff']]),
    createScenario('tie', 'organizer', 'tied', [['button', 'bracket.tie.action']]),
    createScenario('swiss', 'organizer', 'swiss'),
    createScenario('not-generated', 'organizer', 'open'),
    createScenario('generate', 'organizer', 'open', [
      GENERATE_STEP,
      ['radio', 'groups.seedOrders.manual'],
    ]),
    createScenario('seed-order', 'organizer', 'open', [
      GENERATE_STEP,
      ['radio', 'groups.seedOrders.manual'],
      ['button', 'groups.order.title'],
    ]),
    createScenario('summary', 'player', 'league', [['tab', 'bracket.title']], ''),
    { name: 'next-match', user: (data) => data.player, path: '/', states: ['content'] },
  ],
});

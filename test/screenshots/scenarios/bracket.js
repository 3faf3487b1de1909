import { getMatchPrecondition } from '../../../src/features/scoring/results';
import {
  ALL_STATES,
  defineScenarios,
  pressButtons,
  runSteps,
  selectRadio,
  selectTab,
} from '../support';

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

async function seedCompetitions(factories) {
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
  const [, playerGroup] = await factories.splitGroups(organizer, league, 2);
  await playEvent(league, { advanceCount: 2 }, { count: 7 });
  await factories.playMatches(organizer, league, { groupId: playerGroup.id, count: 4 });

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

  const forfeits = await createEvent('No-Show Open', 'single_elim', 7);
  const [forfeitedMatch, abandonedMatch] = factories.listReadyMatches(
    await factories.generateBracket(organizer, forfeits),
  );
  await organizer.api.put(`/matches/${forfeitedMatch.id}`, {
    ...getMatchPrecondition(forfeitedMatch),
    forfeitSide: 'B',
  });
  await organizer.api.patch(`/events/${forfeits.id}/competitors/${abandonedMatch.sideA}`, {
    status: 'disqualified',
  });

  const sharedThird = await createEvent('Lunch Break Cup', 'single_elim', 3);
  await playEvent(sharedThird);

  const groupWinners = await createEvent('Club Night', 'league', 3);
  const groups = await factories.splitGroups(organizer, groupWinners, 2);
  await factories.generateBracket(organizer, groupWinners);
  for (const { id } of groups) {
    await factories.playMatches(organizer, groupWinners, { groupId: id });
  }

  const openSwiss = await createEvent('Spring Swiss', 'swiss', 7);
  await factories.applyToEvent(await factories.createUser(), openSwiss);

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
    forfeits,
    sharedThird,
    groupWinners,
    openSwiss,
    openDouble: await createEvent('Spring Double', 'double_elim', 7),
    openMeetup: await createEvent('Catan Evening', 'meetup', 3),
  };
}

const createScenarioFactory = (screenPath) => (name, userName, eventName, prepare) => ({
  name,
  user: (data) => data[userName],
  path: (data) => `/e/${data[eventName].id}${screenPath}`,
  states: ['content'],
  prepare,
});

const createBracketScenario = createScenarioFactory('/bracket');
const createResultsScenario = createScenarioFactory('/results');
const createDetailScenario = createScenarioFactory('');

const createSummaryScenario = (name, eventName) =>
  createDetailScenario(name, 'player', eventName, ({ page }) =>
    page.getByRole('tab').last().click(),
  );

const QUERY_STATES = ['content', 'loading', 'error', 'offline'];

const chooseManualSeeding = runSteps(
  pressButtons('groups.generate.actions.single_elim'),
  selectRadio('groups.seedOrders.manual'),
);
const openSeedOrder = runSteps(chooseManualSeeding, pressButtons('groups.order.title'));
const closeChangedOrder = runSteps(
  openSeedOrder,
  pressButtons(['groups.order.moveDown', { name: 'Ada' }], 'common.actions.close'),
);

defineScenarios('bracket', {
  seed: seedCompetitions,
  scenarios: [
    createBracketScenario(
      'tree',
      'player',
      'knockout',
      selectRadio('bracket.roundNames.quarter_final'),
    ),
    { ...createBracketScenario('tree-current', 'organizer', 'knockout'), states: QUERY_STATES },
    createBracketScenario('my-match', 'player', 'knockout', pressButtons('bracket.myMatch')),
    createBracketScenario('search', 'player', 'knockout', pressButtons('bracket.findPlayer')),
    createBracketScenario('menu', 'organizer', 'unplayed', pressButtons('common.actions.more')),
    createBracketScenario(
      'discard',
      'organizer',
      'unplayed',
      pressButtons('common.actions.more', 'bracket.discard.action'),
    ),
    createBracketScenario('teams', 'organizer', 'teams'),
    createBracketScenario('forfeits', 'organizer', 'forfeits'),
    createBracketScenario('final', 'player', 'finished', selectRadio('bracket.roundNames.final')),
    createBracketScenario('losers', 'player', 'double', selectTab('bracket.sections.losers')),
    createBracketScenario(
      'grand-final',
      'player',
      'double',
      selectTab('bracket.sections.grand_final'),
    ),
    createBracketScenario('double-finished', 'player', 'doubleFinished'),
    { ...createBracketScenario('league', 'player', 'league'), states: ['content', 'offline'] },
    createBracketScenario('league-expanded', 'organizer', 'league', pressButtons(/Ada/)),
    createBracketScenario('league-rounds', 'player', 'league', selectTab('bracket.rounds')),
    createBracketScenario('playoff', 'player', 'league', selectRadio('bracket.groupKinds.playoff')),
    createBracketScenario('tie', 'organizer', 'tied'),
    createBracketScenario('tie-viewer', 'player', 'tied'),
    createBracketScenario('tie-order', 'organizer', 'tied', pressButtons('bracket.tie.action')),
    createBracketScenario('swiss', 'organizer', 'swiss'),
    createBracketScenario(
      'swiss-drop',
      'organizer',
      'swiss',
      pressButtons(/Ada/, 'bracket.drop.action'),
    ),
    createBracketScenario('not-generated', 'organizer', 'open'),
    createBracketScenario('not-generated-viewer', 'player', 'open'),
    createBracketScenario('meetup', 'player', 'meetup'),
    createBracketScenario('generate', 'organizer', 'open', chooseManualSeeding),
    createBracketScenario(
      'generate-double',
      'organizer',
      'openDouble',
      pressButtons('groups.generate.actions.double_elim'),
    ),
    createBracketScenario(
      'generate-swiss',
      'organizer',
      'openSwiss',
      pressButtons('groups.generate.actions.swiss'),
    ),
    createBracketScenario('seed-order', 'organizer', 'open', openSeedOrder),
    createBracketScenario('seed-order-discard', 'organizer', 'open', closeChangedOrder),
    { ...createResultsScenario('results', 'organizer', 'finished'), states: ALL_STATES },
    createResultsScenario('results-shared-third', 'player', 'sharedThird'),
    createResultsScenario('results-groups', 'player', 'groupWinners'),
    createSummaryScenario('summary', 'league'),
    createSummaryScenario('summary-finished', 'finished'),
    createSummaryScenario('summary-not-generated', 'open'),
    createSummaryScenario('summary-meetup', 'meetup'),
    createSummaryScenario('summary-meetup-empty', 'openMeetup'),
    { name: 'next-match', user: (data) => data.player, path: '/', states: ['content'] },
  ],
});

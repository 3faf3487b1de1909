import { defineScenarios, loadStressData, pressButtons, runSteps } from '../support';
import { enterScores } from '../support/enterScores';
import { listGuestNames, LONG_TITLE } from '../support/stressData';

async function seedLongNames(factories) {
  const stressData = await loadStressData(factories);
  const { organizer, player } = stressData;
  const league = await factories.createEvent(organizer, {
    title: LONG_TITLE,
    format: 'league',
    startAt: factories.addHoursToNow(96),
  });
  await factories.addApprovedEntry(organizer, league, player);
  await factories.addGuests(organizer, league, listGuestNames(5));
  await factories.generateBracket(organizer, league);
  await factories.playMatches(organizer, league, { getScores: () => [128, 64] });
  return { ...stressData, league };
}

const createScenario = (name, userName, path, prepare) => ({
  name,
  user: (data) => data[userName],
  path,
  states: ['content'],
  prepare,
});

const createPathGetter = (eventName, screenPath) => (data) =>
  `/e/${data[eventName].id}${screenPath}`;

defineScenarios('longText', {
  seed: seedLongNames,
  scenarios: [
    createScenario('home', 'player', '/'),
    createScenario('detail', 'player', createPathGetter('event', '')),
    createScenario('detail-organizer', 'organizer', createPathGetter('event', '')),
    createScenario('profile', 'player', '/profile'),
    createScenario('stats', 'player', '/stats'),
    createScenario('bracket', 'player', createPathGetter('event', '/bracket')),
    createScenario(
      'standings',
      'player',
      createPathGetter('league', '/bracket'),
      pressButtons('Maximiliano'),
    ),
    createScenario('results', 'player', createPathGetter('league', '/results')),
    createScenario('matches', 'organizer', createPathGetter('event', '/matches')),
    createScenario(
      'score',
      'organizer',
      createPathGetter('event', '/matches'),
      runSteps(pressButtons(/^Maximiliano/), enterScores(999, 0)),
    ),
  ],
});

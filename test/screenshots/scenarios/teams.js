import { ALL_STATES, defineScenarios, pressButtons, runSteps, selectTab } from '../support';
import { createEntrants } from '../support/entrants';

async function seedTeams(factories) {
  const users = await createEntrants(factories);
  const { mika, renji, ada, jun, maximiliana } = users;
  const event = await factories.createEvent(mika, {
    title: 'Winter 3v3 Cup',
    gameTitle: 'Rocket League',
    teamSize: 3,
    maxParticipants: 24,
  });
  await factories.applyToEvent(renji, event, { teamName: 'Night Owls' });
  const { team } = await renji.api.get(`/events/${event.id}/participation`);
  await factories.applyToEvent(ada, event, { joinCode: team.joinCode });
  await factories.applyToEvent(jun, event);
  await factories.applyToEvent(maximiliana, event);
  const guestTeam = { name: 'Redline', guestNames: ['Noor', 'Lu', 'Kai'] };
  await mika.api.post(`/events/${event.id}/teams`, guestTeam);
  return { users, event };
}

const createScenario = (name, userName, options) => ({
  name,
  user: (data) => data.users[userName],
  path: (data) => `/e/${data.event.id}/teams`,
  ...options,
});

const getEventPath = (data) => `/e/${data.event.id}`;

const pressTeamOptions = (...names) =>
  pressButtons(['teams.options', { teamName: 'Night Owls' }], ...names);

defineScenarios('teams', {
  seed: seedTeams,
  scenarios: [
    createScenario('organizer', 'mika', { states: ALL_STATES }),
    createScenario('player', 'jun', { states: ['empty'] }),
    createScenario('captain', 'renji', { states: ['content'] }),
    createScenario('options', 'renji', { prepare: pressTeamOptions() }),
    createScenario('rename', 'renji', { prepare: pressTeamOptions('teams.rename') }),
    createScenario('leave', 'renji', { prepare: pressTeamOptions('teams.leave.action') }),
    createScenario('create', 'mika', { prepare: pressButtons('teams.create.title') }),
    createScenario('choice', 'jun', { prepare: pressButtons('teams.choice.open') }),
    createScenario('choice-join', 'jun', {
      prepare: runSteps(pressButtons('teams.choice.open'), selectTab('teams.choice.joinCode.tab')),
    }),
    createScenario('assign', 'mika', {
      prepare: pressButtons(['teams.assign.actionName', { name: 'Jun' }]),
    }),
    createScenario('apply', 'jun', { path: getEventPath, states: ['content'] }),
    createScenario('apply-incomplete', 'renji', { path: getEventPath, states: ['content'] }),
    createScenario('entrants', 'tomo', {
      path: getEventPath,
      prepare: selectTab('events.detail.tabs.players'),
    }),
  ],
});

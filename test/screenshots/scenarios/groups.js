import { defineScenarios, pressButtons, pressControl, runSteps } from '../support';

const NAMES = ['Ada', 'Renji', 'Tomo', 'Lu', 'Sol', 'Kai', 'Noor', 'Maximiliana Feathers'];

async function seedGroups(factories) {
  const organizer = await factories.createUser({ displayName: 'Olga' });
  const player = await factories.createUser({ displayName: 'Mika' });
  const createEvent = async (title, format, groupCount) => {
    const event = await factories.createEvent(organizer, { title, format });
    await factories.addGuests(organizer, event, NAMES);
    await factories.addApprovedEntry(organizer, event, player);
    if (groupCount) {
      await factories.splitGroups(organizer, event, groupCount);
    }
    return event;
  };

  const partial = await createEvent('Spring League', 'league', 3);
  await factories.addGuests(organizer, partial, ['Priya']);
  const generated = await createEvent('Summer League', 'league', 2);
  await factories.generateBracket(organizer, generated);
  const started = await createEvent('Autumn League', 'league', 2);
  const startedWithoutGroups = await createEvent('Winter Open', 'single_elim');
  for (const event of [started, startedWithoutGroups]) {
    await factories.generateBracket(organizer, event);
    await factories.playMatches(organizer, event, { count: 1 });
  }
  return {
    organizer,
    player,
    partial,
    generated,
    started,
    startedWithoutGroups,
    withoutEntrants: await factories.createEvent(organizer),
    ungrouped: await createEvent('Friday Night Fights', 'single_elim'),
    league: await createEvent('Winter Cup', 'league', 2),
    meetup: await createEvent('Board Game Sunday', 'meetup', 2),
    ungroupedMeetup: await createEvent('Catan Evening', 'meetup'),
  };
}

const createScenario = (name, eventName, prepare) => ({
  name,
  user: (data) => data.organizer,
  path: (data) => `/e/${data[eventName].id}/groups`,
  states: ['content'],
  prepare,
});

const getPlayer = (data) => data.player;
const openMoveMenu = pressButtons(['groups.move.open', { name: 'Renji' }]);

defineScenarios('groups', {
  seed: seedGroups,
  scenarios: [
    { ...createScenario('list', 'partial'), states: ['content', 'loading', 'error', 'offline'] },
    { ...createScenario('list-viewer', 'league'), user: getPlayer },
    createScenario('locked', 'started'),
    createScenario('tables', 'meetup'),
    createScenario('tables-none', 'ungroupedMeetup'),
    createScenario('none', 'ungrouped'),
    { ...createScenario('none-viewer', 'ungrouped'), user: getPlayer },
    createScenario('none-started', 'startedWithoutGroups'),
    createScenario('no-entrants', 'withoutEntrants'),
    createScenario('split', 'ungrouped', pressButtons('groups.group.split')),
    createScenario(
      'split-again',
      'league',
      pressButtons('common.actions.more', 'groups.split.again'),
    ),
    createScenario('menu', 'league', pressButtons('common.actions.more')),
    createScenario('remove', 'league', pressButtons('common.actions.more', 'groups.group.remove')),
    createScenario('move', 'league', openMoveMenu),
    createScenario(
      'move-discard',
      'generated',
      runSteps(openMoveMenu, pressButtons('groups.move.down')),
    ),
    createScenario(
      'generate',
      'league',
      runSteps(
        pressButtons('groups.generate.actions.league'),
        pressControl('switch', 'groups.generate.hasPlayoff.title'),
      ),
    ),
  ],
});

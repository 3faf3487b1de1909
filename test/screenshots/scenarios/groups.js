import { defineScenarios } from '../support';

const NAMES = ['Ada', 'Renji', 'Tomo', 'Lu', 'Sol', 'Kai', 'Noor', 'Maximiliana Feathers'];

const seed = async (factories) => {
  const organizer = await factories.createUser({ displayName: 'Olga' });
  const createEvent = async (title, format, groupCount) => {
    const event = await factories.createEvent(organizer, { title, format });
    await factories.addGuests(organizer, event, NAMES);
    if (groupCount) {
      await factories.splitGroups(organizer, event, groupCount);
    }
    return event;
  };

  const partial = await createEvent('Spring League', 'league', 3);
  await factories.addGuests(organizer, partial, ['Priya']);
  const started = await createEvent('Autumn League', 'league', 2);
  await factories.generateBracket(organizer, started);
  await factories.playMatches(organizer, started, { count: 1 });
  return {
    organizer,
    started,
    partial,
    ungrouped: await createEvent('Friday Night Fights', 'single_elim'),
    league: await createEvent('Winter Cup', 'league', 2),
    meetup: await createEvent('Board Game Sunday', 'meetup', 2),
  };
};

const createScenario = (name, eventName, prepare) => ({
  name,
  user: (data) => data.organizer,
  path: (data) => `/e/${data[eventName].id}/groups`,
  prepare,
});

const clickButton = (page, name) => page.getByRole('button', { name }).click();

defineScenarios('groups', {
  seed,
  scenarios: [
    createScenario('list', 'partial'),
    { ...createScenario('none', 'ungrouped'), states: ['content'] },
    { ...createScenario('tables', 'meetup'), states: ['content'] },
    { ...createScenario('locked', 'started'), states: ['content'] },
    createScenario('split', 'ungrouped', ({ page, t }) =>
      clickButton(page, t('groups.group.split')),
    ),
    createScenario('move', 'league', ({ page, t }) =>
      clickButton(page, t('groups.move.open', { name: 'Lu' })),
    ),
    createScenario('generate', 'league', async ({ page, t }) => {
      await clickButton(page, t('groups.generate.actions.league'));
      await page.getByRole('switch', { name: t('groups.generate.hasPlayoff.title') }).click();
    }),
    createScenario('remove', 'league', async ({ page, t }) => {
      await clickButton(page, t('common.actions.more'));
      await clickButton(page, t('groups.group.remove'));
    }),
  ],
});

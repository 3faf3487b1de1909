import { defineScenarios, loadStressData } from '../support';
import { createBusyEvent, createEntrants } from '../support/entrants';

async function seedDashboards(factories) {
  const users = await createEntrants(factories);
  const { mika } = users;
  const { event: busy } = await createBusyEvent(factories, users);
  await factories.splitGroups(mika, busy, 2);
  await factories.addGuests(mika, busy, ['Hana', 'Leo', 'Iris']);
  await factories.backdateEntries(busy, 12);
  const fresh = await factories.createEvent(mika, { title: 'Sunday Ladder' });
  const running = await factories.createEvent(mika, { title: 'Blitz Open' });
  await factories.addGuests(mika, running, 8);
  await factories.generateBracket(mika, running);
  await factories.playMatches(mika, running, { count: 3 });
  return { mika, events: { busy, fresh, running }, stress: await loadStressData(factories) };
}

const createScenario = (name, options) => ({
  name,
  user: (data) => data.mika,
  path: (data) => `/e/${data.events[name].id}/dashboard`,
  ...options,
});

defineScenarios('dashboard', {
  seed: seedDashboards,
  scenarios: [
    createScenario('busy'),
    createScenario('busy', {
      name: 'busy-bottom',
      prepare: ({ page, t }) =>
        page.getByText(t('dashboard.links.eventPage')).scrollIntoViewIfNeeded(),
    }),
    {
      name: 'full-size',
      user: (data) => data.stress.organizer,
      path: (data) => `/e/${data.stress.event.id}/dashboard`,
      states: ['content'],
    },
    createScenario('fresh', { states: ['content'] }),
    createScenario('running', { states: ['content'] }),
  ],
});

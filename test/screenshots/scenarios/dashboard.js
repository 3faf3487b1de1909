import { goOffline } from '../../e2e/support';
import { defineScenarios, loadStressData, pressButtons, runSteps, scrollToText } from '../support';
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
  const completed = await factories.createEvent(mika, { title: 'Autumn Cup' });
  await factories.addGuests(mika, completed, 2);
  await factories.generateBracket(mika, completed);
  await factories.playMatches(mika, completed);
  const events = { busy, fresh, running, completed };
  return { mika, events, stress: await loadStressData(factories) };
}

const createScenario = (name, options) => ({
  name,
  user: (data) => data.mika,
  path: (data) => `/e/${data.events[name].id}/dashboard`,
  ...options,
});

/** From the Matches screen, scores a match offline and returns to the previous screen. */
const queueScore = runSteps(
  async ({ page, waitUntilSettled }) => {
    await waitUntilSettled();
    await goOffline(page);
  },
  pressButtons(/^Guest/),
  ({ page }) => page.getByRole('dialog').getByRole('textbox').first().fill('2'),
  (context) => pressButtons(`${context.t('common.actions.save')} ·`)(context),
  pressButtons('common.actions.back'),
);

defineScenarios('dashboard', {
  seed: seedDashboards,
  scenarios: [
    createScenario('busy'),
    createScenario('busy', {
      name: 'busy-bottom',
      prepare: scrollToText('dashboard.links.eventPage'),
    }),
    {
      name: 'full-size',
      user: (data) => data.stress.organizer,
      path: (data) => `/e/${data.stress.event.id}/dashboard`,
      states: ['content'],
    },
    createScenario('fresh', { states: ['content'] }),
    createScenario('running', { states: ['content'] }),
    createScenario('completed', { states: ['content'] }),
    createScenario('running', {
      name: 'unsent-scores',
      prepare: runSteps(pressButtons('dashboard.steps.enter_scores.title'), queueScore),
    }),
    createScenario('running', {
      name: 'unsent-scores-home',
      path: '/',
      prepare: runSteps(pressButtons('Blitz Open'), queueScore),
    }),
    createScenario('busy', {
      name: 'pending-warning',
      prepare: pressButtons('dashboard.shortcuts.bracket', 'groups.generate.actions.single_elim'),
    }),
  ],
});

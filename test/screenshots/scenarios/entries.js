import { defineScenarios, loadStressData } from '../support';
import { createBusyEvent, createEntrants, pressButtons } from '../support/entrants';

const pressApply = pressButtons('entries.apply.action');

async function seedEntries(factories) {
  const users = await createEntrants(factories);
  const { mika, renji, jun, otto } = users;
  const { event } = await createBusyEvent(factories, users);
  const full = await factories.createEvent(mika, { maxParticipants: 2, autoApprove: true });
  await factories.addGuests(mika, full, 2);
  await factories.applyToEvent(jun, full);
  const online = await factories.createEvent(mika, { startAt: factories.addHoursToNow(0.9) });
  await factories.addApprovedEntry(mika, online, renji);
  const invite = await factories.createEvent(mika, { visibility: 'invite', password: 'dojo' });
  const ranks = ['Rookie', 'Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond', 'Master'];
  const conditions = { ranks, minRank: 'Gold', region: 'EU', platform: 'PC' };
  const ranked = await factories.createEvent(mika, { conditions });
  await mika.api.post('/blocks', { blockedUserId: otto.id });
  const stress = await loadStressData(factories);
  return {
    users: { ...users, stressOrganizer: stress.organizer },
    events: { busy: event, full, online, invite, ranked, stress: stress.event },
  };
}

const createScenario = (name, userName, eventName, suffix, options) => ({
  name,
  user: (data) => data.users[userName],
  path: (data) => `/e/${data.events[eventName].id}${suffix}`,
  states: ['content'],
  ...options,
});

const createDetailScenario = (name, userName, eventName, prepare) =>
  createScenario(name, userName, eventName, '', { prepare });

const createParticipantsScenario = (name, options) =>
  createScenario(name, 'mika', 'busy', '/participants', options);

defineScenarios('entries', {
  seed: seedEntries,
  scenarios: [
    createDetailScenario('apply-full', 'ada', 'full'),
    createDetailScenario('apply-pending', 'jun', 'busy'),
    createDetailScenario('apply-waitlisted', 'jun', 'full'),
    createDetailScenario('apply-approved-online', 'renji', 'online'),
    createDetailScenario('apply-options', 'renji', 'busy', pressButtons('entries.own.options')),
    createDetailScenario(
      'apply-withdraw',
      'renji',
      'busy',
      pressButtons('entries.own.options', 'entries.withdrawal.action'),
    ),
    createDetailScenario('apply-password', 'ada', 'invite', pressApply),
    createDetailScenario('apply-profile-values', 'ada', 'ranked', pressApply),
    createDetailScenario('apply-not-eligible', 'otto', 'full', pressApply),
    createDetailScenario('entrants', 'renji', 'busy', ({ page, t }) =>
      page.getByRole('tab', { name: t('events.detail.tabs.players') }).click(),
    ),
    createParticipantsScenario('participants', {
      states: ['content', 'empty', 'loading', 'error', 'offline'],
    }),
    createScenario('participants-full-size', 'stressOrganizer', 'stress', '/participants'),
    createScenario('participants-forbidden', 'renji', 'busy', '/participants'),
    createParticipantsScenario('participants-menu', {
      prepare: pressButtons('common.actions.more'),
    }),
    createParticipantsScenario('participants-actions', { prepare: pressButtons('Renji') }),
    createParticipantsScenario('participants-block', {
      prepare: pressButtons('Renji', 'entries.actions.block'),
    }),
    createParticipantsScenario('participants-guests', {
      prepare: async ({ page, t }) => {
        await pressButtons('entries.guests.title')({ page, t });
        await page.getByLabel(t('entries.guests.label')).fill('Hana\nLeo\n\nhana');
        await page.getByRole('button', { name: t('entries.guests.action', { count: 3 }) }).click();
      },
    }),
    {
      name: 'blocked-users',
      user: (data) => data.users.mika,
      path: '/blocked-users',
      states: ['content', 'empty', 'loading', 'error', 'offline'],
    },
  ],
});

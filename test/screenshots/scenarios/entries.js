import {
  ALL_STATES,
  defineScenarios,
  fillField,
  loadStressData,
  pressButtons,
  runSteps,
  selectRadio,
  selectTab,
} from '../support';
import { createBusyEvent, createEntrants } from '../support/entrants';

const pressApply = pressButtons('entries.apply.action');
const openPlayersTab = selectTab('events.detail.tabs.players');

async function seedEntries(factories) {
  const users = await createEntrants(factories);
  const { mika, renji, jun, otto, maximiliana } = users;
  const { event } = await createBusyEvent(factories, users);
  const rejectedEntry = await factories.applyToEvent(maximiliana, event);
  await mika.api.patch(`/entries/${rejectedEntry.id}`, { status: 'rejected' });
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
    createDetailScenario('apply-checked-in', 'ada', 'busy'),
    createDetailScenario('apply-rejected', 'maximiliana', 'busy'),
    createDetailScenario('apply-closed', 'ada', 'stress'),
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
    createDetailScenario('entrants', 'renji', 'busy', openPlayersTab),
    createDetailScenario('entrants-none', 'renji', 'ranked', openPlayersTab),
    createParticipantsScenario('participants', { states: ALL_STATES }),
    createScenario('participants-full-size', 'stressOrganizer', 'stress', '/participants'),
    createScenario('participants-forbidden', 'renji', 'busy', '/participants'),
    createParticipantsScenario('participants-menu', {
      prepare: pressButtons('common.actions.more'),
    }),
    createParticipantsScenario('participants-actions', { prepare: pressButtons('Renji') }),
    createParticipantsScenario('participants-closed', {
      prepare: selectRadio('entries.filters.closed'),
    }),
    createParticipantsScenario('participants-no-match', {
      prepare: fillField('entries.searchByName', 'Zoe'),
    }),
    createParticipantsScenario('participants-remove', {
      prepare: pressButtons('Renji', 'entries.actions.remove'),
    }),
    createParticipantsScenario('participants-block', {
      prepare: pressButtons('Renji', 'entries.actions.block'),
    }),
    createParticipantsScenario('participants-guests', {
      prepare: runSteps(
        pressButtons('entries.guests.title'),
        fillField('entries.guests.label', 'Hana\nLeo\n\nhana'),
        pressButtons(['entries.guests.action', { count: 3 }]),
      ),
    }),
    {
      name: 'blocked-users',
      user: (data) => data.users.mika,
      path: '/blocked-users',
      states: ALL_STATES,
    },
  ],
});

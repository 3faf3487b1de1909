import { goOffline } from '../../e2e/support';
import { ALL_STATES, defineScenarios, pressButtons, runSteps } from '../support';

defineScenarios('notifications', {
  seed: async (factories) => {
    const organizer = await factories.createUser();
    const player = await factories.createUser();
    const createJoinedEvent = async (title) => {
      const event = await factories.createEvent(organizer, { title });
      await factories.addApprovedEntry(organizer, event, player);
      return event;
    };
    const cancelledEvent = await createJoinedEvent(
      'The Harbour City Winter Invitational Championship, Season 12',
    );
    await organizer.api.post(`/events/${cancelledEvent.id}/cancel`);
    await player.api.post('/notifications/read', {});

    const event = await createJoinedEvent('Friday Night Fights #42');
    await factories.addGuests(organizer, event, 1);
    const [match] = factories.listReadyMatches(await factories.generateBracket(organizer, event));
    await organizer.api.post(`/matches/${match.id}/start`, { station: '4' });
    return { player };
  },
  scenarios: [
    {
      name: 'inbox',
      user: (data) => data.player,
      path: '/notifications',
      states: ALL_STATES,
    },
    {
      name: 'inbox-not-cached',
      user: (data) => data.player,
      path: '/',
      prepare: runSteps(({ page }) => goOffline(page), pressButtons('notifications.title')),
    },
  ],
});

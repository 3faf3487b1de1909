import { goOffline } from '../../e2e/support';
import { defineScenarios } from '../support';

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
      states: ['content', 'loading', 'empty', 'error', 'offline'],
    },
    {
      name: 'inbox-not-cached',
      user: (data) => data.player,
      path: '/',
      prepare: async ({ page, t }) => {
        await goOffline(page);
        await page.getByRole('button', { name: t('notifications.title') }).click();
      },
    },
  ],
});

import { LONG_TITLE, listGuestNames } from '../support/stressData';
import { defineWebPageScenarios } from '../support/webPages';

const NAMES = 'Ada Renji Tomo Lu Sol Kai Noor Priya Otto Jun Zoe Hana Leo Iris Mei Ravi'.split(' ');
const UNKNOWN_EVENT_ID = '00000000-0000-4000-8000-000000000000';

async function seedEvents(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });

  async function createTournament(fields, { names = NAMES, groupCount, options, playedCount }) {
    const event = await factories.createEvent(organizer, { hasPublicResults: true, ...fields });
    await factories.addGuests(organizer, event, names);
    if (groupCount) {
      await factories.splitGroups(organizer, event, groupCount);
    }
    await factories.generateBracket(organizer, event, options);
    const bracket = await factories.playMatches(organizer, event, { count: playedCount });
    for (const match of factories.listReadyMatches(bracket).slice(0, 1)) {
      await organizer.api.post(`/matches/${match.id}/start`, { station: '4' });
    }
    return event;
  }

  return {
    share: await factories.createEvent(organizer, {
      title: LONG_TITLE,
      isOnsite: true,
      venue: 'Pixel Hall, 12 Harbour Street',
    }),
    'share-invite': await factories.createEvent(organizer, {
      visibility: 'invite',
      password: 'dojo',
    }),
    'share-missing': { id: UNKNOWN_EVENT_ID },
    'results-empty': await factories.createEvent(organizer, { hasPublicResults: true }),
    'results-finished': await createTournament({}, { options: { hasThirdPlaceMatch: true } }),
    'results-double': await createTournament({ format: 'double_elim' }, { playedCount: 12 }),
    'results-league': await createTournament(
      { format: 'league' },
      { groupCount: 4, options: { advanceCount: 2 }, playedCount: 3 },
    ),
    'results-swiss': await createTournament({ format: 'swiss' }, { playedCount: 5 }),
    'results-full-size': await createTournament(
      { title: LONG_TITLE, maxParticipants: 512 },
      { names: listGuestNames(512), playedCount: 12 },
    ),
  };
}

const createScenario = (name) => ({
  name,
  path: (events) => `/e/${events[name].id}`,
  isShownOnTv: name.startsWith('results'),
});

defineWebPageScenarios('webPages', {
  seed: seedEvents,
  scenarios: [
    'share',
    'share-invite',
    'share-missing',
    'results-empty',
    'results-finished',
    'results-double',
    'results-league',
    'results-swiss',
    'results-full-size',
  ].map(createScenario),
});

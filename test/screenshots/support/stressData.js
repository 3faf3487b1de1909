const MAX_PARTICIPANTS = 512;
// 60 and 20 characters: the longest title and display names that the server accepts.
export const LONG_TITLE = 'International Winter Masters Championship: Grand Finals 2027';
const LONG_NAMES = [
  'Maximiliano Wolfgang',
  'WWWWWWWWWWWWWWWWWWWW',
  '寿限無寿限無五劫の擦り切れ海砂利水魚の水',
];

export const listGuestNames = (count) =>
  Array.from({ length: count }, (_, index) => {
    const suffix = ` ${index + 1}`;
    return LONG_NAMES[index % LONG_NAMES.length].slice(0, -suffix.length) + suffix;
  });

/** A seed with the longest texts and a full 512-player event whose bracket has begun. */
export async function loadStressData(factories) {
  const organizer = await factories.createUser({ displayName: LONG_NAMES[0] });
  const player = await factories.createUser({ displayName: LONG_NAMES[1] });
  const event = await factories.createEvent(organizer, {
    title: LONG_TITLE,
    gameTitle: 'Super Smash Bros. Ultimate',
    maxParticipants: MAX_PARTICIPANTS,
    isOnsite: true,
    venue: 'Northern International Convention and Exhibition Centre, Hall 12, East Entrance',
    rewards: ['£10,000, the championship trophy and an invitation to next year’s world final'],
  });
  await factories.addApprovedEntry(organizer, event, player);
  await factories.addGuests(organizer, event, listGuestNames(MAX_PARTICIPANTS - 1));
  await factories.backdateEntries(event, 30);
  await factories.generateBracket(organizer, event);
  await factories.playMatches(organizer, event, { count: 12 });
  return { organizer, player, event };
}

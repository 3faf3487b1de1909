const PLAYER_NAMES = ['Renji', 'Ada', 'Tomo', 'Jun', 'Priya', 'Otto', 'Maximiliana Oyelaran'];

/** Returns users by first name in lower case, with `mika` as the organizer. */
export async function createEntrants(factories) {
  const users = {};
  for (const displayName of ['Mika', ...PLAYER_NAMES]) {
    users[displayName.split(' ')[0].toLowerCase()] = await factories.createUser({ displayName });
  }
  return users;
}

/** Creates an on-site event with open check-in, and approved, checked-in and pending entries. */
export async function createBusyEvent(factories, users) {
  const { mika, renji, ada, tomo, jun, priya, otto } = users;
  const event = await factories.createEvent(mika, {
    title: 'Friday Night Fights #42',
    startAt: factories.addHoursToNow(0.9),
    maxParticipants: 32,
    isOnsite: true,
    venue: 'Pixel Hall, 12 Harbour Street',
  });
  const entries = [];
  for (const player of [renji, ada, tomo]) {
    entries.push(await factories.addApprovedEntry(mika, event, player));
  }
  for (const player of [jun, priya, otto]) {
    await factories.applyToEvent(player, event);
  }
  await factories.addGuests(mika, event, ['Noor', '山田 太郎', 'Lu', 'Kai', 'Sol']);
  await mika.api.post(`/events/${event.id}/check-ins`, { entryId: entries[1].id });
  return { event, entries };
}

/** Creates an event whose competitors are `guests`: a list of names, or a count. */
export async function createCompetition(factories, guests, eventFields = {}) {
  const organizer = await factories.createUser({ displayName: 'Olga' });
  const event = await factories.createEvent(organizer, eventFields);
  await factories.addGuests(organizer, event, guests);
  return {
    organizer,
    event,
    bracketPath: `/e/${event.id}/bracket`,
    groupsPath: `/e/${event.id}/groups`,
  };
}

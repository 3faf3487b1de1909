const { createConversations } = require('./conversations');
const { createPlayedEvents } = require('./playedEvents');
const { createUpcomingEvents } = require('./upcomingEvents');
const { createDemoUsers } = require('./users');

/**
 * Creates a small community through the API. Returns its users (`organizer`, `player`,
 * `spectator`, `host`, `others`) and its `events` by name. Addresses are random, which avoids the
 * limit on sign-in codes per address, unless `hasFixedAddresses` selects those of `TEST_LOGINS`.
 */
async function loadDemoData(factories, { hasFixedAddresses = false } = {}) {
  const users = await createDemoUsers(factories, hasFixedAddresses);
  const events = {
    ...(await createPlayedEvents(factories, users)),
    ...(await createUpcomingEvents(factories, users)),
  };
  await createConversations(users, events);
  return { ...users, events };
}

module.exports = { loadDemoData };

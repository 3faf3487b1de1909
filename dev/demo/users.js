const TEST_LOGINS = [
  {
    key: 'organizer',
    displayName: 'Mika Tanaka',
    email: 'organizer@example.com',
    description: 'Organizer with a live bracket and a pending queue',
  },
  {
    key: 'player',
    displayName: 'Leo Martín',
    email: 'player@example.com',
    description: 'Player with a match to play, a team and a title',
  },
  {
    key: 'spectator',
    displayName: 'Sam Okafor',
    email: 'spectator@example.com',
    description: 'Has not joined anything yet',
  },
];

const PLAYER_NAMES = [
  'Aiko',
  'Bruno Costa',
  'Carmen',
  'DashCancel',
  'Elif Yilmaz',
  'Finn',
  'Grace Liu',
  'はると',
  'Imani',
  'Jonas Berg',
  'KiraKira',
  'Lucía Vega',
  'Mateo',
  'Noor',
  'Oskar',
  'Priya Nair',
];

const GUEST_NAMES = [
  'Quinn',
  'Rafa',
  'Sora',
  'Tess',
  'Umar',
  'Vera',
  'Wren',
  'Ximena',
  'Yuki',
  'Zane',
];

const PROFILES = [
  { games: ['Street Fighter 6', 'Rocket League', 'Chess'] },
  { games: ['Tekken 8', 'Valorant'] },
  { games: ['Mario Kart 8 Deluxe', 'Pokémon TCG'] },
].map((profile) => ({
  ...profile,
  region: 'EU',
  platforms: ['PC', 'PlayStation'],
  ranks: { 'Street Fighter 6': 'Diamond' },
}));

async function createDemoUsers(factories, hasFixedAddresses) {
  const users = {};
  for (const { key, displayName, email } of TEST_LOGINS) {
    users[key] = await factories.createUser({
      ...PROFILES[0],
      displayName,
      email: hasFixedAddresses ? email : undefined,
    });
  }
  const [host, ...others] = await Promise.all(
    ['Harbour Esports', ...PLAYER_NAMES].map((displayName, index) =>
      factories.createUser({ ...PROFILES[index % PROFILES.length], displayName }),
    ),
  );
  return { ...users, host, others };
}

module.exports = { GUEST_NAMES, TEST_LOGINS, createDemoUsers };

const createSection = (section, rows) =>
  rows.length > 0 ? [{ id: section, type: 'label', section, total: rows.length }, ...rows] : [];

const createTeamRow = (team) => ({ id: team.id, type: 'team', team });

const createEntryRow = (entry) => ({ id: entry.id, type: 'entry', entry });

/** Flattens the `listTeams` response into labelled sections, with the user's own team first. */
const listTeamRows = ({ items: teams, unassignedEntries }, ownTeamId) => [
  ...createSection('own', teams.filter((team) => team.id === ownTeamId).map(createTeamRow)),
  ...createSection('unassigned', unassignedEntries.map(createEntryRow)),
  ...createSection(
    ownTeamId ? 'others' : 'all',
    teams.filter((team) => team.id !== ownTeamId).map(createTeamRow),
  ),
];

export default listTeamRows;

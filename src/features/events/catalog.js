export const findGame = (games, title) =>
  games.find((game) => game.title.toLowerCase() === title.trim().toLowerCase());

/** Adds `value` when it is not a preset, so that a picker can display it. */
export const includeOption = (options, value) =>
  !value || options.some((option) => option.value === value)
    ? options
    : [...options, { value, label: value }];

/** Returns the first game of each genre, as a varied sample of the catalog. */
export const listSampleGames = (games) =>
  games.filter((game) => game === games.find(({ genre }) => genre === game.genre));

export const includesGame = (games, title) =>
  games.some((game) => game.toLowerCase() === title.toLowerCase());

/** Returns `games` with the trimmed `text` appended, unless it is blank or already listed. */
export const appendGame = (games, text) => {
  const title = text.trim();
  return title && !includesGame(games, title) ? [...games, title] : games;
};

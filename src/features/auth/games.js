import { includesSearchText } from '../../utils/searchText';

const MAX_SUGGESTION_COUNT = 4;

const includesGame = (games, title) =>
  games.some((game) => game.toLowerCase() === title.toLowerCase());

/** Returns `games` with the trimmed `text` appended, unless it is blank or already listed. */
export const appendGame = (games, text) => {
  const title = text.trim();
  return title && !includesGame(games, title) ? [...games, title] : games;
};

const isFirstOfGenre = (game, index, games) =>
  games.findIndex(({ genre }) => genre === game.genre) === index;

/** Returns the titles in `catalogGames` that match `text`, or one per genre while it is blank. */
export const listSuggestions = (catalogGames, games, text) =>
  catalogGames
    .filter(text.trim() ? ({ title }) => includesSearchText(title, text) : isFirstOfGenre)
    .map(({ title }) => title)
    .filter((title) => !includesGame(games, title))
    .slice(0, MAX_SUGGESTION_COUNT);

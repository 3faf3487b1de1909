import { includesSearchText } from '../../utils/searchText';
import { listSampleGames } from '../events/catalog';

const MAX_SUGGESTION_COUNT = 4;

const includesGame = (games, title) =>
  games.some((game) => game.toLowerCase() === title.toLowerCase());

/** Returns `games` with the trimmed `text` appended, unless it is blank or already listed. */
export const appendGame = (games, text) => {
  const title = text.trim();
  return title && !includesGame(games, title) ? [...games, title] : games;
};

/** Returns the titles in `catalogGames` that match `text`, or one per genre while it is blank. */
export const listSuggestions = (catalogGames, games, text) =>
  (text.trim() ? catalogGames : listSampleGames(catalogGames))
    .map(({ title }) => title)
    .filter((title) => includesSearchText(title, text) && !includesGame(games, title))
    .slice(0, MAX_SUGGESTION_COUNT);

import { listUserGames } from '../../models/collections.js';
import { findCatalogueGame, getSearchKey, searchCatalogue } from './gameCatalogue.js';

const MAX_SUGGESTION_COUNT = 12;

/** The game that `q` names exactly, then the user's own games, then the rest of the catalogue. */
export async function suggestGames({ database }, { userId, q }) {
  const userGames = await listUserGames(database, { userId, q, limit: MAX_SUGGESTION_COUNT });
  const exactMatch = findCatalogueGame(q);
  const candidates = [...(exactMatch ? [exactMatch] : []), ...userGames, ...searchCatalogue(q)];

  // A key keeps its first position. The user's own entry supplies the spelling, so that their stats stay in one row.
  const gamesByKey = new Map(candidates.map((game) => [getSearchKey(game.name), { ...game, source: 'catalogue' }]));
  for (const game of userGames) {
    gamesByKey.set(getSearchKey(game.name), game);
  }
  return { items: [...gamesByKey.values()].slice(0, MAX_SUGGESTION_COUNT), nextCursor: null };
}

import { findCatalogueGame } from './gameCatalogue.js';
import { addMissingCollectionItems } from './items.js';
import { parseBggExport } from './parseBggExport.js';

export async function importCollection(context, { userId, data, includeExpansions }) {
  const { rowCount, ownedGames } = parseBggExport(data);
  const items = ownedGames
    .filter((game) => includeExpansions || !game.isExpansion)
    .map((game) => ({ ...game, gameType: findCatalogueGame(game.name)?.gameType ?? 'board' }));
  const addedCount = await addMissingCollectionItems(context, { userId, items });

  return {
    addedCount,
    skippedCount: rowCount - addedCount,
    duplicateCount: items.length - addedCount,
    expansionCount: ownedGames.length - items.length,
    notOwnedCount: rowCount - ownedGames.length,
  };
}

import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** Looser than SQL's `normalize_name`: it also ignores punctuation and spaces, so "kings dilemma" finds its game. */
export function getSearchKey(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[\p{M}\p{P}\s]/gu, '');
}

/** The file lists the best-known games of each type first. An empty `maxPlayers` means no upper limit. */
const ENTRIES = parse(readFileSync(new URL('../../data/games.csv', import.meta.url)), { columns: true }).map((row) => ({
  game: {
    name: row.name,
    gameType: row.gameType,
    minPlayers: Number(row.minPlayers),
    maxPlayers: Number(row.maxPlayers) || null,
  },
  keys: [row.name, ...row.aliases.split('|').filter(Boolean)].map(getSearchKey),
}));

const GAMES_BY_KEY = new Map(ENTRIES.flatMap(({ game, keys }) => keys.map((key) => [key, game])));

/** The game that has `name` as its name or as an alias. */
export function findCatalogueGame(name) {
  return GAMES_BY_KEY.get(getSearchKey(name));
}

/** Games whose name or alias starts with `text`, then those that contain it elsewhere. */
export function searchCatalogue(text) {
  const searchKey = getSearchKey(text);
  if (!searchKey) {
    return [];
  }
  const prefixMatches = ENTRIES.filter(({ keys }) => keys.some((key) => key.startsWith(searchKey)));
  const substringMatches = ENTRIES.filter(({ keys }) => keys.some((key) => key.includes(searchKey)));
  return [...new Set([...prefixMatches, ...substringMatches])].map((entry) => entry.game);
}

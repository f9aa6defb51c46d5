import { findNearestPlace, listMatchingPlaces } from '../../models/places.js';
import { listTypoCorrections, parseQuery } from './parseQuery.js';

const MAX_SUGGESTION_COUNT = 8;
const MAX_CORRECTION_COUNT = 5000;

/** Prefers the reading with the shortest street, so "Los Angles" is a typo, not a street "Los" in Angles. */
async function listBestMatches(database, terms) {
  const matches = await listMatchingPlaces(database, { terms, limit: MAX_SUGGESTION_COUNT });
  const matchedStreetWordCount = matches[0]?.streetWordCount ?? Infinity;
  const corrections = terms
    .filter((term) => term.streetWordCount < matchedStreetWordCount)
    .flatMap(listTypoCorrections)
    .slice(-MAX_CORRECTION_COUNT);
  if (corrections.length === 0) {
    return matches;
  }
  const correctedMatches = await listMatchingPlaces(database, { terms: corrections, limit: MAX_SUGGESTION_COUNT });
  return correctedMatches.length > 0 ? correctedMatches : matches;
}

async function listSuggestions(database, query) {
  const terms = parseQuery(query);
  const matches = await listBestMatches(database, terms);
  return matches.map(({ streetWordCount, ...place }) => ({
    ...place,
    street: terms.find((term) => term.streetWordCount === streetWordCount).street,
  }));
}

/** Suggestions for the text `q`, or without it the place nearest to `lat` and `lng`. */
export async function searchPlaces({ database }, { q, lat, lng }) {
  const items = q === undefined ? [await findNearestPlace(database, { lat, lng })] : await listSuggestions(database, q);
  return { items, nextCursor: null };
}

import sql from 'sql-template-tag';
import { toPoint } from './geography.js';

const PLACE_FIELDS = sql`name, region, country, lat, lng, timezone`;

// These constants are SQL literals, so that the generic plan of the prepared statement can use them.
const IS_PROMINENT = sql`weight >= 30000`; // The predicate of place_names_prominent_index.
const MAX_SHORT_PREFIX_LENGTH = sql`3`;
const MAX_PREFIX_MATCH_COUNT = sql`200`;
const PREFIX_FACTOR = sql`0.05`;

export function findNearestPlace(database, point) {
  return database.queryRow(sql`SELECT ${PLACE_FIELDS} FROM places ORDER BY point <-> ${toPoint(point)} LIMIT 1`);
}

function selectPrefixMatches(condition) {
  return sql`(
    SELECT place_id, weight * ${PREFIX_FACTOR} FROM place_names
    WHERE terms.allows_prefix AND ${condition}
      AND search_key > terms.search_key AND search_key < terms.search_key || chr(1114111)
    ORDER BY weight DESC LIMIT ${MAX_PREFIX_MATCH_COUNT})`;
}

/**
 * The best `limit` places for `terms`, each `{searchKey, qualifierWords, streetWordCount, allowsPrefix}`.
 * Only the matching terms with the lowest `streetWordCount` contribute, and each row carries that count.
 */
export function listMatchingPlaces(database, { terms, limit }) {
  const termRows = terms.map((term) => ({
    search_key: term.searchKey,
    qualifier_words: term.qualifierWords,
    street_word_count: term.streetWordCount,
    allows_prefix: term.allowsPrefix,
  }));
  return database.queryRows(sql`
    WITH matches AS (
      SELECT places.id, ${PLACE_FIELDS}, terms.street_word_count,
        names.weight * CASE WHEN places.qualifier_words @> terms.qualifier_words THEN 1 ELSE ${PREFIX_FACTOR} END AS score
      FROM json_to_recordset(${JSON.stringify(termRows)})
        AS terms (search_key text, qualifier_words text[], street_word_count integer, allows_prefix boolean)
      CROSS JOIN LATERAL (
        SELECT place_id, weight FROM place_names WHERE search_key = terms.search_key
        UNION ALL ${selectPrefixMatches(sql`length(terms.search_key) > ${MAX_SHORT_PREFIX_LENGTH}`)}
        UNION ALL ${selectPrefixMatches(sql`length(terms.search_key) <= ${MAX_SHORT_PREFIX_LENGTH} AND ${IS_PROMINENT}`)}
      ) names
      -- LIMIT keeps this a primary key lookup: the planner overestimates the matches and would hash the whole table.
      CROSS JOIN LATERAL (SELECT * FROM places WHERE id = names.place_id LIMIT 1) places
      WHERE NOT EXISTS (
        SELECT FROM unnest(terms.qualifier_words) typed_word
        WHERE NOT EXISTS (SELECT FROM unnest(places.qualifier_words) word WHERE starts_with(word, typed_word)))
    )
    SELECT ${PLACE_FIELDS}, street_word_count AS "streetWordCount" FROM matches
    WHERE street_word_count = (SELECT min(street_word_count) FROM matches)
    GROUP BY id, ${PLACE_FIELDS}, street_word_count
    ORDER BY max(score) DESC, id LIMIT ${limit}`);
}

/** Blocks other loaders until the transaction ends. Reads continue. */
export function lockPlaces(transaction) {
  return transaction.execute(sql`LOCK TABLE places IN EXCLUSIVE MODE`);
}

export async function hasPlaces(database) {
  return (await database.queryRow(sql`SELECT FROM places LIMIT 1`)) !== undefined;
}

/** Each place has the table's columns, with `qualifierWords`, and `names` as a list of `{searchKey, weight}`. */
export function insertPlaces(database, places) {
  const placeRows = places.map(({ names, ...place }) => place);
  const nameRows = places.flatMap(({ id, names }) => names.map(({ searchKey, weight }) => [searchKey, id, weight]));
  return database.execute(sql`
    WITH inserted_places AS (
      INSERT INTO places (id, ${PLACE_FIELDS}, population, qualifier_words)
      SELECT * FROM json_to_recordset(${JSON.stringify(placeRows)}) AS place_rows (
        id integer, name text, region text, country text, lat double precision, lng double precision,
        timezone text, population integer, "qualifierWords" text[])
    )
    INSERT INTO place_names (search_key, place_id, weight)
    SELECT name_row ->> 0, (name_row ->> 1)::integer, (name_row ->> 2)::integer
    FROM jsonb_array_elements(${JSON.stringify(nameRows)}) name_row`);
}

/** Updates the planner's statistics, and the visibility map that index-only scans need. */
export function vacuumPlaces(database) {
  return database.execute(sql`VACUUM ANALYZE places, place_names`);
}

import sql from 'sql-template-tag';

/** The subquery builds the pattern once; a prepared statement would otherwise build it for every row. */
export function matchesText(column, q) {
  return sql`${column} LIKE (SELECT to_word_search_pattern(${q}))`;
}

import sql from 'sql-template-tag';

/** Formats an instant as `Date.toISOString` does. Connections use the UTC time zone. */
export function formatInstant(column) {
  return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

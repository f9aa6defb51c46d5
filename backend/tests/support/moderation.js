import sql, { join, raw } from 'sql-template-tag';
import { requireSuccess } from './httpClient.js';

/** Calls a procedure of the `moderation` schema. */
export function callProcedure({ database }, name, ...values) {
  return database.execute(sql`CALL moderation.${raw(name)}(${join(values)})`);
}

export function fileReport(reporter, targetKind, targetId, overrides) {
  return requireSuccess(reporter.post('/reports', { targetKind, targetId, reason: 'Spam', ...overrides }));
}

/** The report as a moderator reads it. */
export function findReport({ database }, report) {
  return database.queryRow(sql`SELECT * FROM moderation.reports WHERE report_id = ${report.id}`);
}

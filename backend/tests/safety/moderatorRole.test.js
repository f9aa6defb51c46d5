import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import sql from 'sql-template-tag';
import { fileReport } from '../support/moderation.js';
import { createPlayers } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const INSUFFICIENT_PRIVILEGE = { code: '42501' };

const backend = await useTestBackend();
const { canCreateRole } = await backend.database.queryRow(sql`
  SELECT rolsuper OR rolcreaterole AS "canCreateRole" FROM pg_roles WHERE rolname = current_user`);
const options = { skip: !canCreateRole && 'the database role lacks CREATEROLE' };

const manual = readFileSync(new URL('../../../docs/moderation.md', import.meta.url), 'utf8');
const [documentedGrants] = manual.match(/^CREATE ROLE tablemoot_moderator[^`]+/m);

/** Resolves to a client that acts as a new role with the manual's grants. Ending it rolls the role back. */
async function connectAsModerator(context) {
  const roleName = `moderator_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(backend.databaseUrl);
  await client.connect();
  context.after(() => client.end());
  await client.query('BEGIN');
  await client.query(documentedGrants.replaceAll('tablemoot_moderator', roleName));
  await client.query(`GRANT ${roleName} TO CURRENT_USER; SET ROLE ${roleName}`);
  return client;
}

test('lets a moderator work through the queue with the documented grants', options, async (context) => {
  const [reporter, reported] = await createPlayers(backend, 2);
  await fileReport(reporter, 'user', reported.id);
  const moderator = await connectAsModerator(context);

  const { rows } = await moderator.query('SELECT author_id FROM moderation.open_reports');
  await moderator.query(`CALL moderation.suspend_account($1, 'Spam')`, [rows[0].author_id]);

  const log = await moderator.query('SELECT action, target_id FROM moderation.audit_log');
  assert.deepEqual(log.rows, [{ action: 'suspend_account', target_id: reported.id }]);
});

const FORBIDDEN_STATEMENTS = {
  'read messages': 'SELECT text FROM messages',
  'read email addresses': 'SELECT email FROM accounts',
  'read who reported': 'SELECT reporter_id FROM public.reports',
  'erase the audit log': 'DELETE FROM moderation.audit_log',
  'act without a log entry': `CALL change_user_status(gen_random_uuid(), 'active', 'suspended')`,
};

for (const [description, statement] of Object.entries(FORBIDDEN_STATEMENTS)) {
  test(`does not let a moderator ${description}`, options, async (context) => {
    const moderator = await connectAsModerator(context);

    await assert.rejects(moderator.query(statement), INSUFFICIENT_PRIVILEGE);
  });
}

test('relays messages on a channel whose name a moderator cannot guess', async () => {
  const listeners = await backend.database.queryRows(sql`
    SELECT query FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%#/%'`);

  assert.match(listeners[0].query, /relay_[0-9a-f]{32}/);
});

test('grants no moderation procedure to every role', async () => {
  const procedures = await backend.database.queryRows(sql`
    SELECT proname FROM pg_proc
    WHERE pronamespace = 'moderation'::regnamespace AND has_function_privilege('public', oid, 'EXECUTE')`);

  assert.deepEqual(procedures, []);
});

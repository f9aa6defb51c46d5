import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const INVALID_AUTHORIZATION = '28000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** `DATABASE_URL`, or `tablemoot_dev` on the local server as the current OS user, as psql would connect. */
export function getDevDatabaseUrl() {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const port = process.env.PGPORT ?? 5432;
  const host = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`)) ?? 'localhost';
  return `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}:${port}/tablemoot_dev`;
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function describeFix(error) {
  if (error.code === INVALID_AUTHORIZATION) {
    return `Create your role: sudo -u postgres createuser --createdb ${userInfo().username}`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return 'Give your role the CREATEDB attribute, or set DATABASE_URL to one that has it.';
  }
  return 'Start PostgreSQL, or set DATABASE_URL to a running server.';
}

async function queryServer(databaseUrl, text, values) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(`Cannot use PostgreSQL (${error.message || error.code}). ${describeFix(error)}`, { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await queryServer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  }
}

export async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

/** Creates an empty database on the development server and resolves to its URL. */
export async function createTemporaryDatabase() {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `tablemoot_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

import { randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import jwt from 'jsonwebtoken';
import { upsertAccount } from '../../models/auth.js';
import { registerDevice, signAccessToken } from '../../services/auth/tokens.js';
import { createHttpClient, requireSuccess } from './httpClient.js';
import { LONDON } from './places.js';

export function generateHandle() {
  return `player_${randomBytes(5).toString('hex')}`;
}

/** A signed-in HTTP client. Its access token follows the clock, so it never expires. */
export async function signInAs(backend, email) {
  const { id } = await upsertAccount(backend.context.database, { email, now: backend.clock.getNow() });
  const tokens = await registerDevice(backend.context, { accountId: id });
  const { deviceId } = jwt.decode(tokens.accessToken);
  const getAccessToken = () => signAccessToken(backend.context, { id: deviceId, accountId: id });
  return { id, email, tokens, getAccessToken, ...createHttpClient(backend, getAccessToken) };
}

/** A new account without a profile. */
export function createAccount(backend) {
  return signInAs(backend, `${generateHandle()}@example.com`);
}

export function buildProfile(overrides) {
  return {
    displayName: 'Test Player',
    handle: generateHandle(),
    accountType: 'player',
    homeLat: LONDON.lat,
    homeLng: LONDON.lng,
    ...overrides,
  };
}

export async function createPlayer(backend, profileOverrides) {
  const account = await createAccount(backend);
  const profile = await requireSuccess(account.post('/me', buildProfile(profileOverrides)));
  return { ...account, profile };
}

export function createPlayers(backend, playerCount) {
  return Promise.all(Array.from({ length: playerCount }, () => createPlayer(backend)));
}

export function insertFriendship(backend, requester, addressee) {
  return backend.database.execute(sql`
    INSERT INTO friendships VALUES (${requester.id}, ${addressee.id}, 'accepted', ${backend.clock.getNow()})`);
}

export function insertBlock(backend, blocker, blocked) {
  return backend.database.execute(sql`
    INSERT INTO blocks VALUES (${blocker.id}, ${blocked.id}, ${backend.clock.getNow()})`);
}

/** The kinds of the notifications stored for `player`, oldest first. */
export async function listNotificationKinds(backend, player) {
  const rows = await backend.database.queryRows(sql`
    SELECT kind FROM notifications WHERE user_id = ${player.id} ORDER BY created_at`);
  return rows.map((row) => row.kind);
}

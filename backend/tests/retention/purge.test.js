import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { createDirectChat, sendMessage } from '../support/chat.js';
import { createHttpClient, requireSuccess } from '../support/httpClient.js';
import { uploadImage } from '../support/images.js';
import { listNotifications, notifyPlayer } from '../support/notifications.js';
import { createPlayer, generateHandle } from '../support/players.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();
const { database, advanceClock } = backend;
const { post } = createHttpClient(backend);

beforeEach(() => database.execute(sql`TRUNCATE sign_in_codes, devices, notifications`));

function countRows(tableName) {
  return database.execute(sql`SELECT FROM ${raw(tableName)}`);
}

/** Requests a code and enters a wrong one `failureCount` times. Resolves to the last response. */
async function failSignIn(email, failureCount) {
  let response = await post('/auth/request-code', { email });
  const wrongCode = backend.inbox.listMails(email)[0].text.includes('000000') ? '111111' : '000000';
  for (let attemptCount = 0; attemptCount < failureCount; attemptCount += 1) {
    response = await post('/auth/verify', { email, code: wrongCode });
  }
  return response;
}

const generateEmail = () => `${generateHandle()}@example.com`;

test('deletes a sign-in code a day after it expires', async () => {
  await requireSuccess(post('/auth/request-code', { email: generateEmail() }));

  await advanceClock(DAY_MS + HOUR_MS);

  assert.equal(await countRows('sign_in_codes'), 0);
});

test('keeps the failure count of an expired code', async () => {
  const email = generateEmail();
  await failSignIn(email, 4);

  await advanceClock(23 * HOUR_MS);

  assert.equal((await failSignIn(email, 1)).body.error, 'sign_in_locked');
});

test('keeps a lock that outlasts its code', async () => {
  const email = generateEmail();
  await failSignIn(email, 5);

  await advanceClock(12 * MINUTE_MS);

  assert.equal((await post('/auth/request-code', { email })).body.error, 'sign_in_locked');
});

test('deletes a device only once its refresh token has expired', async () => {
  await createPlayer(backend);
  const activePlayer = await createPlayer(backend);
  await advanceClock(89 * DAY_MS);
  await requireSuccess(post('/auth/refresh', activePlayer.tokens));

  await advanceClock(2 * DAY_MS);

  assert.deepEqual(await database.queryRows(sql`SELECT account_id AS id FROM devices`), [{ id: activePlayer.id }]);
});

test('deletes only the notifications that are older than 90 days', async () => {
  const player = await createPlayer(backend);
  await notifyPlayer(backend, player);
  await advanceClock(2 * DAY_MS);
  const recentTargetId = randomUUID();
  await notifyPlayer(backend, player, { targetId: recentTargetId });
  await requireSuccess(post('/auth/refresh', player.tokens));

  await advanceClock(89 * DAY_MS);

  const { items } = await listNotifications(player);
  assert.deepEqual(
    items.map(({ targetId }) => targetId),
    [recentTargetId],
  );
});

test('deletes at most 10,000 rows of a table in one run', async () => {
  await database.execute(sql`
    INSERT INTO sign_in_codes (email_hash, expires_at) SELECT generate_series(1, 10001), '2020-01-01'`);

  await advanceClock(0);

  assert.equal(await countRows('sign_in_codes'), 1);
});

test('deletes an unattached upload after 30 days', async () => {
  const player = await createPlayer(backend);
  const imageUrl = await uploadImage(player);

  await advanceClock(29 * DAY_MS);
  const earlierStatus = (await player.get(imageUrl)).status;
  await advanceClock(2 * DAY_MS);

  assert.deepEqual([earlierStatus, (await player.get(imageUrl)).status], [200, 404]);
});

test('keeps the image of a message', async () => {
  const { sender, senderSocket, conversation } = await createDirectChat(backend);
  const imageUrl = await uploadImage(sender);
  await sendMessage(senderSocket, conversation, { imageUrl });

  await advanceClock(31 * DAY_MS);

  assert.equal((await sender.get(imageUrl)).status, 200);
});

test('keeps an avatar until it is removed', async () => {
  const player = await createPlayer(backend);
  const avatarUrl = await uploadImage(player);
  await requireSuccess(player.patch('/me', { avatarUrl }));

  await advanceClock(31 * DAY_MS);
  const earlierStatus = (await player.get(avatarUrl)).status;
  await requireSuccess(player.patch('/me', { avatarUrl: null }));
  await advanceClock(31 * DAY_MS);

  assert.deepEqual([earlierStatus, (await player.get(avatarUrl)).status], [200, 404]);
});

test('checks every column that references an upload', async () => {
  const rows = await database.queryRows(sql`
    SELECT conname FROM pg_constraint WHERE confrelid = 'media'::regclass ORDER BY conname`);

  // Add a new reference to deleteUnattachedMedia before adding it here.
  assert.deepEqual(
    rows.map((row) => row.conname),
    ['messages_media_id_fkey', 'users_avatar_media_id_fkey'],
  );
});

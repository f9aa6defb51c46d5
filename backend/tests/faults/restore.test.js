import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, test } from 'node:test';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/backend/databases.js';
import { connectSocket, createDirectChat, getHistory, sendMessage } from '../support/chat.js';
import { createUpcomingSession, routeTo, useDeployment } from '../support/faults.js';
import { requireSuccess } from '../support/httpClient.js';
import { uploadImage } from '../support/images.js';
import { LONDON } from '../support/places.js';

const deployment = await useDeployment();
const restoredDatabaseUrl = await createTemporaryDatabase();
after(() => dropDatabase(restoredDatabaseUrl));

/** Uses the options that docs/operations.md gives. */
function copyDatabase(sourceUrl, targetUrl) {
  const dump = execFileSync('pg_dump', ['--format=custom', '--no-unlogged-table-data', `--dbname=${sourceUrl}`]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${targetUrl}`], { input: dump });
  execFileSync('psql', [`--dbname=${targetUrl}`, "--command=UPDATE notifications SET transaction_id = '2'"]);
}

test('serves reads and writes from a restored dump', async () => {
  const originalServer = await deployment.startServer();
  const { session, path } = await createUpcomingSession(originalServer);
  const { sender, senderSocket, conversation } = await createDirectChat(originalServer);
  const imageUrl = await uploadImage(sender);
  const message = await sendMessage(senderSocket, conversation, { imageUrl });

  copyDatabase(deployment.databaseUrl, restoredDatabaseUrl);
  const restoredServer = await deployment.startServer({ databaseUrl: restoredDatabaseUrl });

  const { get, post } = routeTo(restoredServer, sender);
  const socket = await connectSocket(restoredServer, sender);
  const map = await requireSuccess(get('/map', { ...LONDON, radiusKm: 10 }));
  assert.ok(JSON.stringify(map).includes(session.id));
  assert.deepEqual((await get(imageUrl)).body, (await sender.get(imageUrl)).body);
  assert.deepEqual((await getHistory(socket, conversation)).items, [message]);
  assert.equal((await sendMessage(socket, conversation)).sequence, 2);
  assert.equal((await post(`${path}/join`)).status, 200);
  assert.equal((await post('/auth/refresh', sender.tokens)).status, 200);
});

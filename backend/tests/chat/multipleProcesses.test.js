import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sql from 'sql-template-tag';
import { connectSocket, createDirectChat, sendMessage, waitForEvent } from '../support/chat.js';
import { startTestBackend } from '../support/startTestBackend.js';

const DEV_SERVER_PATH = fileURLToPath(new URL('../../../dev/server.js', import.meta.url));

// Both processes keep the system time, so that each accepts the other's tokens.
const backend = await startTestBackend();
const secondProcess = spawn(process.execPath, [DEV_SERVER_PATH], {
  env: { ...process.env, DATABASE_URL: backend.databaseUrl, PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const [startupLine] = await once(secondProcess.stdout, 'data');
const secondBackend = { url: String(startupLine).match(/http:\S+/)[0] };

after(async () => {
  secondProcess.kill();
  await once(secondProcess, 'exit');
  await backend.close();
});

for (const [description, text] of Object.entries({ short: 'Hello', '6,000-byte': '囲'.repeat(2000) })) {
  test(`delivers a ${description} message to a socket of another process`, async () => {
    const { recipient, senderSocket, conversation } = await createDirectChat(backend);
    const delivery = waitForEvent(await connectSocket(secondBackend, recipient), 'message:new');

    const message = await sendMessage(senderSocket, conversation, { text });

    assert.deepEqual(await delivery, message);
  });
}

test('closes a socket of another process on sign-out', async () => {
  const { recipient } = await createDirectChat(backend);
  const disconnection = waitForEvent(await connectSocket(secondBackend, recipient), 'disconnect');

  await recipient.post('/auth/sign-out', recipient.tokens);

  assert.equal(await disconnection, 'io server disconnect');
});

test('frees the pool slot of a LISTEN connection that the database ends', async () => {
  const { relayPool } = backend.database;
  const removal = once(relayPool, 'remove');

  await backend.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`);

  await removal;
  assert.ok(relayPool.totalCount <= 1);
});

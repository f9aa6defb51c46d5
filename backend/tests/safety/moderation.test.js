import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { connectSocket, createDirectChat, sendMessage, waitForEvent } from '../support/chat.js';
import { createStoreWithOwner } from '../support/community.js';
import { callProcedure, fileReport, findReport } from '../support/moderation.js';
import { listNotifications } from '../support/notifications.js';
import { createPlayer, createPlayers } from '../support/players.js';
import { createSafetyScene } from '../support/safetyScene.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

function listOpenReports(author) {
  return backend.database.queryRows(sql`SELECT * FROM moderation.open_reports WHERE author_id = ${author.id}`);
}

test('queues an open report with the earlier reports on the same user', async () => {
  const [reporter, reported] = await createPlayers(backend, 2);
  const earlierReport = await fileReport(reporter, 'user', reported.id, { reason: 'Rude' });
  await callProcedure(backend, 'dismiss_report', earlierReport.id, 'Harmless');
  backend.clock.advance(1000);

  await fileReport(reporter, 'user', reported.id, { reason: 'Threats' });

  const rows = await listOpenReports(reported);
  const summaries = rows.map((row) => [row.reason, row.earlier_reports.map(({ reason, state }) => [reason, state])]);
  assert.deepEqual(summaries, [['Threats', [['Rude', 'dismissed']]]]);
});

for (const targetKind of ['session', 'group', 'store', 'event']) {
  test(`hides and restores a ${targetKind} at once`, async () => {
    const scene = await createSafetyScene(backend);
    const { id } = scene[targetKind];
    const getStatus = async () => (await scene.member.get(`/${targetKind}s/${id}`)).status;

    await callProcedure(backend, 'hide_content', targetKind, id, 'Offensive');
    const hiddenStatus = await getStatus();
    await callProcedure(backend, 'restore_content', targetKind, id, 'Appeal upheld');

    assert.deepEqual([hiddenStatus, await getStatus()], [404, 200]);
  });
}

for (const targetKind of ['session', 'group']) {
  test(`removes the notifications about a hidden ${targetKind}, message previews included`, async () => {
    const scene = await createSafetyScene(backend);
    const { id } = scene[targetKind];
    await sendMessage(scene.ownerSocket, { id });
    const hasNotification = async () =>
      (await listNotifications(scene.member)).items.some((item) => item.targetId === id);
    const hadNotification = await hasNotification();

    await callProcedure(backend, 'hide_content', targetKind, id, 'Offensive');

    assert.deepEqual([hadNotification, await hasNotification()], [true, false]);
  });
}

test('removes a hidden message from an open chat', async () => {
  const { senderSocket, recipientSocket, conversation } = await createDirectChat(backend);
  const message = await sendMessage(senderSocket, conversation);
  const update = waitForEvent(recipientSocket, 'message:updated');

  await callProcedure(backend, 'hide_content', 'message', message.id, 'Abuse');

  assert.deepEqual(await update, { ...message, sender: null, text: null, isRemoved: true });
});

test('closes the reports on content that is hidden', async () => {
  const { session, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  const report = await fileReport(guests[0], 'session', session.id);

  await callProcedure(backend, 'hide_content', 'session', session.id, 'Spam');

  assert.equal((await findReport(backend, report)).state, 'actioned');
});

test('closes the sockets of a suspended user', async () => {
  const player = await createPlayer(backend);
  const disconnection = waitForEvent(await connectSocket(backend, player), 'disconnect');

  await callProcedure(backend, 'suspend_account', player.id, 'Threats');

  assert.equal(await disconnection, 'io server disconnect');
});

test('listens again after the database ends the connection', async () => {
  const player = await createPlayer(backend);
  const forcedReconnect = waitForEvent(await connectSocket(backend, player), 'disconnect');
  await backend.database.execute(sql`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND query = 'LISTEN "moderation"'`);
  await forcedReconnect;
  const disconnection = waitForEvent(await connectSocket(backend, player), 'disconnect');

  await callProcedure(backend, 'suspend_account', player.id, 'Threats');

  assert.equal(await disconnection, 'io server disconnect');
});

test("hides a suspended user's session until the account is reinstated", async () => {
  const { host, path } = await createSessionWithGuests(backend);
  const viewer = await createPlayer(backend);

  await callProcedure(backend, 'suspend_account', host.id, 'Threats');
  const suspendedStatus = (await viewer.get(path)).status;
  await callProcedure(backend, 'reinstate_account', host.id, 'Appeal upheld');

  assert.deepEqual([suspendedStatus, (await viewer.get(path)).status], [404, 200]);
});

test('refuses to reinstate a deleted account', async () => {
  const player = await createPlayer(backend);
  await player.delete('/me');

  await assert.rejects(callProcedure(backend, 'reinstate_account', player.id, 'Mistake'), /no suspended account/);
});

test('verifies a store', async () => {
  const { owner, store, path } = await createStoreWithOwner(backend);

  await callProcedure(backend, 'verify_store', store.id, 'Visited');

  assert.equal((await owner.get(path)).body.verified, true);
});

test('logs who acted and why', async () => {
  const player = await createPlayer(backend);

  await callProcedure(backend, 'suspend_account', player.id, 'Threats');

  const entries = await backend.database.queryRows(sql`
    SELECT moderator = session_user AS "isCaller", action, reason FROM moderation.audit_log WHERE target_id = ${player.id}`);
  assert.deepEqual(entries, [{ isCaller: true, action: 'suspend_account', reason: 'Threats' }]);
});

test('changes nothing without a reason', async () => {
  const player = await createPlayer(backend);

  await assert.rejects(callProcedure(backend, 'suspend_account', player.id, ' '), /reason must not be empty/);

  assert.equal((await player.get('/me')).status, 200);
});

test('names an unknown target_kind in the error', async () => {
  await assert.rejects(callProcedure(backend, 'hide_content', 'user', randomUUID(), 'Spam'), /received user/);
});

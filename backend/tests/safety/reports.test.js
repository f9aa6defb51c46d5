import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteExpiredReports } from '../../jobs/deleteExpiredReports.js';
import { requireSuccess } from '../support/httpClient.js';
import { callProcedure, fileReport, findReport } from '../support/moderation.js';
import { createPlayer, createPlayers } from '../support/players.js';
import { createSafetyScene } from '../support/safetyScene.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { DAY_MS, useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const postReport = (reporter, targetKind, { id }) =>
  reporter.post('/reports', { targetKind, targetId: id, reason: 'Spam' });

const SNAPSHOT_CASES = [
  { targetKind: 'user', sceneKey: 'owner', field: 'authorName', expected: /^Owner/ },
  { targetKind: 'session', sceneKey: 'session', field: 'gameName', expected: /^Azul$/ },
  { targetKind: 'group', sceneKey: 'group', field: 'name', expected: /^Meeple Club$/ },
  { targetKind: 'message', sceneKey: 'message', field: 'text', expected: /^Hello from/ },
  { targetKind: 'store', sceneKey: 'store', field: 'address', expected: /^14 Mill Lane/ },
  { targetKind: 'event', sceneKey: 'event', field: 'title', expected: /^Friday Draft$/ },
];

for (const { targetKind, sceneKey, field, expected } of SNAPSHOT_CASES) {
  test(`stores the author and a snapshot of a reported ${targetKind}, in spite of a block`, async () => {
    const scene = await createSafetyScene(backend);
    await requireSuccess(scene.owner.put(`/blocks/${scene.member.id}`));

    const report = await findReport(backend, await fileReport(scene.member, targetKind, scene[sceneKey].id));

    assert.equal(report.author_id, scene.owner.id);
    assert.match(report.snapshot[field], expected);
  });
}

test("keeps the snapshot of a photo after its sender's account is deleted", async () => {
  const { owner, member, imageMessage } = await createSafetyScene(backend);
  const image = await requireSuccess(member.get(imageMessage.imageUrl));
  const report = await fileReport(member, 'message', imageMessage.id);

  await requireSuccess(owner.delete('/me'));

  assert.deepEqual((await findReport(backend, report)).snapshot_image, image);
});

test('blocks the author when shouldBlock is set', async () => {
  const { host, session, guests } = await createSessionWithGuests(backend, { guestCount: 1 });

  await fileReport(guests[0], 'session', session.id, { shouldBlock: true });

  assert.equal((await guests[0].get('/blocks')).body.items[0].id, host.id);
});

test('tells the reported user nothing', async () => {
  const [reporter, reported] = await createPlayers(backend, 2);

  await fileReport(reporter, 'user', reported.id);

  const { notifications, reports } = await requireSuccess(reported.get('/me/export'));
  assert.deepEqual({ notifications, reports }, { notifications: [], reports: [] });
});

test('stores a repeated report once', async () => {
  const [reporter, reported] = await createPlayers(backend, 2);
  const report = await fileReport(reporter, 'user', reported.id);

  assert.equal((await fileReport(reporter, 'user', reported.id)).id, report.id);
});

test("refuses a report of a message in someone else's conversation", async () => {
  const { message } = await createSafetyScene(backend);

  assert.equal((await postReport(await createPlayer(backend), 'message', message)).status, 404);
});

test('refuses a report of a private session that the reporter was not invited to', async () => {
  const { session } = await createSessionWithGuests(backend, { visibility: 'private' });

  assert.equal((await postReport(await createPlayer(backend), 'session', session)).status, 404);
});

test("refuses a report of the reporter's own content", async () => {
  const { host, session } = await createSessionWithGuests(backend);

  assert.equal((await postReport(host, 'session', session)).body.error, 'cannot_report_self');
});

for (const [dayCount, isKept] of [
  [89, true],
  [91, false],
]) {
  test(`${isKept ? 'keeps' : 'deletes'} a report ${dayCount} days after it is closed`, async () => {
    const [reporter, reported] = await createPlayers(backend, 2);
    const report = await fileReport(reporter, 'user', reported.id);
    await callProcedure(backend, 'dismiss_report', report.id, 'Harmless');
    const { closed_at: closedAt } = await findReport(backend, report);
    backend.clock.setNow(closedAt.getTime() + dayCount * DAY_MS);

    await deleteExpiredReports(backend.context);

    assert.equal(Boolean(await findReport(backend, report)), isKept);
  });
}

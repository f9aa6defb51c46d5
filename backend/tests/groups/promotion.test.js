import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGroupWithMembers } from '../support/community.js';
import { requireSuccess } from '../support/httpClient.js';
import { createPlayer } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('refuses to promote a player who has only asked to join', async () => {
  const { organiser, path } = await createGroupWithMembers(backend, { joinPolicy: 'approval' });
  const requester = await createPlayer(backend);
  await requireSuccess(requester.post(`${path}/join`));

  assert.equal((await organiser.post(`${path}/members/${requester.id}/promote`)).status, 404);
});

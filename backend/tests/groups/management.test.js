import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import {
  buildGroup,
  createGroupWithMembers,
  createStoreWithOwner,
  markSuspended,
  publishEvent,
} from '../support/community.js';
import { createPlayer, listNotificationKinds } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('makes the creator the organiser', async () => {
  const { group } = await createGroupWithMembers(backend);

  assert.deepEqual([group.viewerRole, group.memberCount], ['organiser', 1]);
});

test('rounds the group’s point to 2 decimals', async () => {
  const { group } = await createGroupWithMembers(backend, { lat: 51.51678, lng: -0.12345 });

  assert.deepEqual([group.lat, group.lng], [51.52, -0.12]);
});

test('returns the first group for a repeated clientId', async () => {
  const player = await createPlayer(backend);
  const fields = buildGroup({ clientId: randomUUID() });

  const [first, second] = await Promise.all([1, 2].map(() => player.post('/groups', fields)));

  assert.deepEqual([second.status, second.body.id], [201, first.body.id]);
});

test('keeps the fields that an edit omits', async () => {
  const { organiser, group, path } = await createGroupWithMembers(backend, { gameNames: ['Azul'] });

  const { body } = await organiser.patch(path, { name: 'Tile Club' });

  assert.deepEqual(body, { ...group, name: 'Tile Club' });
});

test('refuses an edit or a deletion by a plain member', async () => {
  const { path, members } = await createGroupWithMembers(backend, { memberCount: 1 });

  assert.equal((await members[0].patch(path, { name: 'Mine' })).status, 403);
  assert.equal((await members[0].delete(path)).status, 403);
});

test('deletes the conversation with the group', async () => {
  const { organiser, group, path } = await createGroupWithMembers(backend, { memberCount: 1 });

  await organiser.delete(path);

  assert.equal((await organiser.get(path)).status, 404);
  assert.deepEqual(await backend.database.queryRows(sql`SELECT id FROM conversations WHERE id = ${group.id}`), []);
});

test('cancels a deleted group’s future event with notice, under the group’s name', async () => {
  const { organiser, group, path } = await createGroupWithMembers(backend);
  const event = await publishEvent(organiser, group);
  const entrant = await createPlayer(backend);
  await entrant.put(`/events/${event.id}/registration`);

  await organiser.delete(path);

  const { body } = await entrant.get(`/events/${event.id}`);
  assert.deepEqual([body.status, body.organiserName, body.organiserId], ['cancelled', group.name, null]);
  assert.deepEqual(await listNotificationKinds(backend, entrant), ['eventCancelled']);
});

test('hides a moderated group from its members too', async () => {
  const { organiser, group, path } = await createGroupWithMembers(backend);

  await backend.database.execute(sql`UPDATE groups SET is_hidden = true WHERE id = ${group.id}`);

  assert.equal((await organiser.get(path)).status, 404);
});

test('shows a group whose only organiser is suspended to members until they leave', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, { memberCount: 1 });
  await markSuspended(backend, organiser);

  assert.equal((await members[0].post(`${path}/leave`)).status, 200);
  assert.equal((await members[0].get(path)).status, 404);
});

test('offers the own store and organised groups as event organisers', async () => {
  const { owner, store } = await createStoreWithOwner(backend);
  const organisedGroup = (await owner.post('/groups', buildGroup())).body;
  await owner.post(`${(await createGroupWithMembers(backend)).path}/join`);

  const { body } = await owner.get('/me/communities');

  assert.deepEqual(
    body.eventOrganisers.map(({ organiserKind, organiserId }) => [organiserKind, organiserId]),
    [
      ['store', store.id],
      ['group', organisedGroup.id],
    ],
  );
});

test('counts pending requests for the organiser only', async () => {
  const { organiser, path } = await createGroupWithMembers(backend, { joinPolicy: 'approval' });
  const requester = await createPlayer(backend);
  await requester.post(`${path}/join`);
  const getRequestCount = async (user) => (await user.get('/me/communities')).body.groups[0].pendingRequestCount;

  assert.deepEqual([await getRequestCount(organiser), await getRequestCount(requester)], [1, 0]);
});

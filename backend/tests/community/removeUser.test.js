import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { runInTransaction } from '../../adapters/database.js';
import { removeUserFromCommunity } from '../../services/community/removeUser.js';
import { createEventWithEntrants, createGroupWithMembers, getRegistrationState } from '../support/community.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

function removeUser(user) {
  return runInTransaction(backend.database, (transaction) =>
    removeUserFromCommunity(backend.context, transaction, { userId: user.id }),
  );
}

test('deletes the user’s store and cancels its future events', async () => {
  const { owner, store, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });

  await removeUser(owner);

  assert.equal((await entrants[0].get(`/stores/${store.id}`)).status, 404);
  assert.equal((await entrants[0].get(path)).body.status, 'cancelled');
});

test('promotes the longest-standing member of a group left with no organiser', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, { memberCount: 2 });

  await removeUser(organiser);

  const { body } = await members[0].get(path);
  assert.deepEqual([body.viewerRole, body.organiserCount], ['organiser', 1]);
});

test('promotes nobody while another organiser remains', async () => {
  const { organiser, path, members } = await createGroupWithMembers(backend, { memberCount: 2 });
  await organiser.post(`${path}/members/${members[1].id}/promote`);

  await removeUser(organiser);

  assert.equal((await members[0].get(path)).body.viewerRole, 'member');
});

test('deletes a group left with no member', async () => {
  const { organiser, group } = await createGroupWithMembers(backend);

  await removeUser(organiser);

  assert.deepEqual(await backend.database.queryRows(sql`SELECT id FROM groups WHERE id = ${group.id}`), []);
});

test('gives the user’s entry to the first on the waitlist', async () => {
  const fixture = await createEventWithEntrants(backend, { entryCap: 1, entrantCount: 1, waitlistCount: 1 });

  await removeUser(fixture.entrants[0]);

  assert.equal(await getRegistrationState(fixture.waitlistedPlayers[0], fixture.path), 'registered');
});

test('keeps the user’s entry in an event that has started', async () => {
  const { owner, event, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });
  backend.clock.setNow(event.startAt);

  await removeUser(entrants[0]);

  assert.equal((await owner.get(path)).body.registrationCount, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventWithEntrants, createGroupWithMembers, publishEvent } from '../support/community.js';
import { createPlayer, createPlayers, insertBlock, listNotificationKinds } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('answers "Event full" at the cap, without queueing the player', async () => {
  const { path } = await createEventWithEntrants(backend, { entryCap: 1, entrantCount: 1 });
  const player = await createPlayer(backend);

  const { body } = await player.put(`${path}/registration`);

  assert.deepEqual(body, { error: 'event_full', message: 'Event full' });
  assert.equal((await player.get(path)).body.viewerRegistration, null);
});

test('admits one of 50 simultaneous registrations for a cap of 1', async () => {
  const { owner, path } = await createEventWithEntrants(backend, { entryCap: 1 });
  const players = await createPlayers(backend, 50);

  const responses = await Promise.all(players.map((player) => player.put(`${path}/registration`)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, ...Array(49).fill(409)]);
  assert.equal((await owner.get(path)).body.registrationCount, 1);
});

test('holds one entry for a repeated registration', async () => {
  const { path, entrants } = await createEventWithEntrants(backend, { entryCap: 1, entrantCount: 1 });

  const { body } = await entrants[0].put(`${path}/registration`);

  assert.deepEqual([body.viewerRegistration, body.registrationCount], ['registered', 1]);
});

test('closes registering and unregistering at the start', async () => {
  const { event, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });
  const player = await createPlayer(backend);
  backend.clock.setNow(event.startAt);

  assert.equal((await player.put(`${path}/registration`)).body.error, 'registration_closed');
  assert.equal((await entrants[0].delete(`${path}/registration`)).body.error, 'registration_closed');
});

test('refuses a registration for a cancelled event', async () => {
  const { owner, path } = await createEventWithEntrants(backend);
  const player = await createPlayer(backend);
  await owner.post(`${path}/cancel`);

  const { body } = await player.put(`${path}/registration`);

  assert.equal(body.error, 'event_cancelled');
});

test('refuses an entry to the organising store’s owner', async () => {
  const { owner, path } = await createEventWithEntrants(backend);

  const { body } = await owner.put(`${path}/registration`);

  assert.equal(body.error, 'organiser_cannot_register');
});

test('lets a group’s organiser enter its event as a player', async () => {
  const { organiser, group } = await createGroupWithMembers(backend);
  const event = await publishEvent(organiser, group);

  const { body } = await organiser.put(`/events/${event.id}/registration`);

  assert.equal(body.viewerRegistration, 'registered');
});

test('notifies a removed entrant', async () => {
  const { owner, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });

  await owner.delete(`${path}/registrations/${entrants[0].id}`);

  assert.deepEqual(await listNotificationKinds(backend, entrants[0]), ['registrationRemoved']);
});

test('bars a removed entrant, even after they unregister', async () => {
  const { owner, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });
  await owner.delete(`${path}/registrations/${entrants[0].id}`);
  await entrants[0].delete(`${path}/registration`);

  const { body } = await entrants[0].put(`${path}/registration`);

  assert.equal(body.error, 'registration_removed');
});

test('refuses a removal by another entrant', async () => {
  const { path, entrants } = await createEventWithEntrants(backend, { entrantCount: 2 });

  const { status } = await entrants[0].delete(`${path}/registrations/${entrants[1].id}`);

  assert.equal(status, 403);
});

test('pages the entrants in order of arrival', async () => {
  const { owner, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 3 });

  const firstPage = (await owner.get(`${path}/registrations`, { limit: 2 })).body;
  const secondPage = (await owner.get(`${path}/registrations`, { cursor: firstPage.nextCursor })).body;

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ user }) => user.id),
    entrants.map(({ id }) => id),
  );
});

test('hides a blocked entrant and keeps the count true', async () => {
  const { path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });
  const viewer = await createPlayer(backend);
  await insertBlock(backend, entrants[0], viewer);

  const { body } = await viewer.get(path);

  assert.deepEqual([body.entrantPreview, body.registrationCount], [[], 1]);
  assert.deepEqual((await viewer.get(`${path}/registrations`)).body.items, []);
});

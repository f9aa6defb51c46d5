import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventWithEntrants, getRegistrationState } from '../support/community.js';
import { createPlayer, insertBlock, listNotificationKinds } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

/** One entry, taken, and two players waiting. */
async function createFullEvent() {
  const fixture = await createEventWithEntrants(backend, { entryCap: 1, entrantCount: 1, waitlistCount: 2 });
  const { path, entrants, waitlistedPlayers } = fixture;
  const listWaitlistStates = () => Promise.all(waitlistedPlayers.map((player) => getRegistrationState(player, path)));
  return { ...fixture, entrant: entrants[0], listWaitlistStates };
}

test('keeps a player’s position when they join the waitlist again', async () => {
  const { path, waitlistedPlayers } = await createFullEvent();

  const { body } = await waitlistedPlayers[0].post(`${path}/waitlist`);

  assert.deepEqual([body.waitlistPosition, body.waitlistCount], [1, 2]);
});

test('moves the queue up when a player leaves it', async () => {
  const { path, waitlistedPlayers } = await createFullEvent();

  await waitlistedPlayers[0].delete(`${path}/registration`);

  assert.equal((await waitlistedPlayers[1].get(path)).body.waitlistPosition, 1);
});

test('gives a freed entry to the first in line, not to a simultaneous newcomer', async () => {
  const { path, entrant, listWaitlistStates } = await createFullEvent();
  const newcomer = await createPlayer(backend);

  const [, { body }] = await Promise.all([
    entrant.delete(`${path}/registration`),
    newcomer.put(`${path}/registration`),
  ]);

  assert.equal(body.error, 'event_full');
  assert.deepEqual(await listWaitlistStates(), ['registered', 'waitlisted']);
});

test('notifies a promoted player once', async () => {
  const { owner, path, entrant, waitlistedPlayers } = await createFullEvent();

  await owner.delete(`${path}/registrations/${entrant.id}`);

  assert.deepEqual(await listNotificationKinds(backend, waitlistedPlayers[0]), ['waitlistPromoted']);
});

test('promotes as many as a raised cap admits', async () => {
  const { owner, path, listWaitlistStates } = await createFullEvent();

  await owner.patch(path, { entryCap: 2 });

  assert.deepEqual(await listWaitlistStates(), ['registered', 'waitlisted']);
});

test('promotes everyone when the cap is removed', async () => {
  const { owner, path, listWaitlistStates } = await createFullEvent();

  await owner.patch(path, { entryCap: null });

  assert.deepEqual(await listWaitlistStates(), ['registered', 'registered']);
});

test('stops promoting at the start', async () => {
  const { owner, event, path, listWaitlistStates } = await createFullEvent();
  backend.clock.setNow(event.startAt);

  const { body } = await owner.patch(path, { entryCap: 3 });

  assert.equal(body.entryCap, 3);
  assert.deepEqual(await listWaitlistStates(), ['waitlisted', 'waitlisted']);
});

test('skips a player who is blocked with the store’s owner', async () => {
  const { owner, path, entrant, waitlistedPlayers } = await createFullEvent();
  await insertBlock(backend, owner, waitlistedPlayers[0]);

  await entrant.delete(`${path}/registration`);

  assert.equal(await getRegistrationState(waitlistedPlayers[1], path), 'registered');
});

test('registers a player who joins the waitlist while an entry is free', async () => {
  const { path, waitlistedPlayers } = await createEventWithEntrants(backend, { entryCap: 1, waitlistCount: 1 });

  assert.equal(await getRegistrationState(waitlistedPlayers[0], path), 'registered');
});

test('shows the waitlist to the organiser only', async () => {
  const { owner, path, entrant } = await createFullEvent();
  const listStates = async (viewer) => (await viewer.get(`${path}/registrations`)).body.items.map(({ state }) => state);

  assert.deepEqual(await listStates(owner), ['registered', 'waitlisted', 'waitlisted']);
  assert.deepEqual(await listStates(entrant), ['registered']);
});

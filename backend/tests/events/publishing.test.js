import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { endEvents } from '../../jobs/endEvents.js';
import {
  buildEvent,
  createEventWithEntrants,
  createGroupWithMembers,
  createStoreWithOwner,
  publishEvent,
} from '../support/community.js';
import { createStartedCompetition, playRound } from '../support/competitions.js';
import { CHICAGO } from '../support/places.js';
import { createPlayer, listNotificationKinds } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

test('refuses an event posted as another user’s store', async () => {
  const { store } = await createStoreWithOwner(backend);
  const player = await createPlayer(backend);

  const { status } = await player.post('/events', buildEvent(store));

  assert.equal(status, 403);
});

test('refuses an event from a member who does not organise the group', async () => {
  const { group, members } = await createGroupWithMembers(backend, { memberCount: 1 });

  const { status } = await members[0].post('/events', buildEvent(group));

  assert.equal(status, 403);
});

test('notifies a group’s members of its new event', async () => {
  const { organiser, group, members } = await createGroupWithMembers(backend, { memberCount: 1 });

  await publishEvent(organiser, group);

  assert.deepEqual(await listNotificationKinds(backend, members[0]), ['eventPublished']);
});

test('takes no entry for the organiser', async () => {
  const { event } = await createEventWithEntrants(backend);

  assert.deepEqual([event.registrationCount, event.viewerRegistration], [0, null]);
});

test('reads the times in the venue’s zone', async () => {
  const { event } = await createEventWithEntrants(backend, CHICAGO);

  assert.deepEqual([event.timezone, event.startAt], ['America/Chicago', '2027-03-06T01:00:00.000Z']);
});

test('refuses a start in the past', async () => {
  const { owner, store } = await createStoreWithOwner(backend);

  const { body } = await owner.post('/events', buildEvent(store, { startLocal: '2027-03-01T09:00' }));

  assert.deepEqual(Object.keys(body.fields), ['startLocal']);
});

test('returns the first event for a repeated clientId', async () => {
  const { owner, store } = await createStoreWithOwner(backend);
  const clientId = randomUUID();

  const [first, second] = await Promise.all([1, 2].map(() => publishEvent(owner, store, { clientId })));

  assert.equal(second.id, first.id);
});

test('keeps the fields that an edit omits', async () => {
  const { owner, event, path } = await createEventWithEntrants(backend, { entryCap: 8, gameType: 'card' });

  const { body } = await owner.patch(path, { title: 'Sealed' });

  assert.deepEqual(body, { ...event, title: 'Sealed' });
});

test('refuses an edit or a cancellation by an entrant', async () => {
  const { path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });

  assert.equal((await entrants[0].patch(path, { title: 'Mine' })).status, 403);
  assert.equal((await entrants[0].post(`${path}/cancel`)).status, 403);
});

test('refuses a cap below the number of entrants', async () => {
  const { owner, path } = await createEventWithEntrants(backend, { entrantCount: 2 });

  const { body } = await owner.patch(path, { entryCap: 1 });

  assert.deepEqual(body.fields, { entryCap: '2 players are already registered' });
});

test('notifies entrants of a new time', async () => {
  const { owner, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });

  await owner.patch(path, { startLocal: '2027-03-05T20:00' });

  assert.deepEqual(await listNotificationKinds(backend, entrants[0]), ['eventChanged']);
});

test('notifies entrants and the waitlist of a cancellation', async () => {
  const { owner, path, entrants, waitlistedPlayers } = await createEventWithEntrants(backend, {
    entryCap: 1,
    entrantCount: 1,
    waitlistCount: 1,
  });

  await owner.post(`${path}/cancel`);

  assert.deepEqual(await listNotificationKinds(backend, entrants[0]), ['eventCancelled']);
  assert.deepEqual(await listNotificationKinds(backend, waitlistedPlayers[0]), ['eventCancelled']);
});

test('hides a moderated event from its entrants too', async () => {
  const { event, path, entrants } = await createEventWithEntrants(backend, { entrantCount: 1 });

  await backend.database.execute(sql`UPDATE events SET is_hidden = true WHERE id = ${event.id}`);

  assert.equal((await entrants[0].get(path)).status, 404);
});

test('marks an event past after its end', async () => {
  const { owner, event, path } = await createEventWithEntrants(backend);
  backend.clock.setNow(event.endAt);

  await endEvents(backend.context);

  assert.equal((await owner.get(path)).body.status, 'past');
});

test('refuses an edit after the end', async () => {
  const { owner, event, path } = await createEventWithEntrants(backend);
  backend.clock.setNow(event.endAt);

  const { body } = await owner.patch(path, { title: 'Late' });

  assert.equal(body.error, 'event_ended');
});

for (const changes of [{ kind: 'event' }, { startLocal: '2027-03-05T21:00' }]) {
  test(`refuses ${JSON.stringify(changes)} once a competition has rounds`, async () => {
    const competition = await createStartedCompetition(backend, 2);
    await playRound(competition, 1);

    const response = await competition.owner.patch(competition.path, changes);

    assert.equal(response.body.error, 'competition_started');
  });
}

test('accepts the whole form with an unchanged kind and start once a competition has rounds', async () => {
  const competition = await createStartedCompetition(backend, 2);
  await playRound(competition, 1);

  const response = await competition.owner.patch(competition.path, buildEvent(competition.store, { title: 'Finals' }));

  assert.equal(response.body.title, 'Finals');
});

test('offers the address of a group’s latest event as its default', async () => {
  const { organiser, group } = await createGroupWithMembers(backend);
  await publishEvent(organiser, group, { address: '3 Church Hall, London' });

  const { eventOrganisers } = (await organiser.get('/me/communities')).body;

  assert.equal(eventOrganisers[0].address, '3 Church Hall, London');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../adapters/database.js';
import { upsertAttendances } from '../../models/attendances.js';
import { promoteFromWaitlist } from '../../services/sessions/waitlist.js';
import { requireSuccess } from '../support/httpClient.js';
import { createPlayer, createPlayers, insertBlock, listNotificationKinds } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

/** The host and `guest` hold both seats; `first` and `second` wait in that order. */
async function createWaitlist(overrides) {
  const scenario = await createSessionWithGuests(backend, { maxSeats: 2, guestCount: 1, ...overrides });
  const { host, path, guests } = scenario;
  await requireSuccess(host.post(`${path}/attendees/${guests[0].id}/approve`));
  const [first, second] = await createPlayers(backend, 2);
  await requireSuccess(first.post(`${path}/waitlist`));
  await requireSuccess(second.post(`${path}/waitlist`));
  const getRsvp = async (player) => (await player.get(path)).body.viewerRsvp;
  return { ...scenario, guest: guests[0], first, second, getRsvp };
}

test('offers the waitlist only when the session is full', async () => {
  const { path } = await createSessionWithGuests(backend, { maxSeats: 2 });
  const [guest, viewer] = await createPlayers(backend, 2);

  assert.equal((await viewer.get(path)).body.canJoinWaitlist, false);
  await guest.post(`${path}/join`);
  assert.equal((await viewer.get(path)).body.canJoinWaitlist, true);
});

test('shows the position and the length of the waitlist on a card', async () => {
  const { first } = await createWaitlist();

  const [card] = (await first.get('/me/schedule')).body.items;

  assert.deepEqual([card.viewerRsvp, card.viewerWaitlistPosition, card.waitlistCount], ['waitlisted', 1, 2]);
});

test('keeps the position of a player who queues twice', async () => {
  const { path, first } = await createWaitlist();

  assert.equal((await first.post(`${path}/waitlist`)).body.viewerWaitlistPosition, 1);
});

test('moves a player up when the one ahead leaves', async () => {
  const { path, first, second } = await createWaitlist();

  await first.post(`${path}/leave`);

  assert.equal((await second.get(path)).body.viewerWaitlistPosition, 1);
});

test('seats a player who queues while a seat is free', async () => {
  const { path } = await createSessionWithGuests(backend);
  const player = await createPlayer(backend);

  assert.equal((await player.post(`${path}/waitlist`)).body.viewerRsvp, 'going');
});

test('gives a freed seat to the first in line, not to a simultaneous join', async () => {
  const { path, guest, first, second, getRsvp } = await createWaitlist();
  const newcomer = await createPlayer(backend);

  const [, joinResponse] = await Promise.all([guest.post(`${path}/leave`), newcomer.post(`${path}/join`)]);

  assert.equal(joinResponse.body.message, 'Session full');
  assert.deepEqual([await getRsvp(first), await getRsvp(second)], ['going', 'waitlisted']);
});

test('notifies the promoted player once', async () => {
  const { path, guest, first } = await createWaitlist();

  await Promise.all([guest.post(`${path}/leave`), guest.post(`${path}/leave`)]);

  assert.deepEqual(await listNotificationKinds(backend, first), ['waitlistPromoted']);
});

test('promotes when the host removes an attendee', async () => {
  const { host, path, guest, first, getRsvp } = await createWaitlist();

  await host.delete(`${path}/attendees/${guest.id}`);

  assert.equal(await getRsvp(first), 'going');
});

test('promotes as many as a raised cap allows', async () => {
  const { host, path } = await createWaitlist();

  const { body } = await host.patch(path, { maxSeats: 4 });

  assert.deepEqual([body.goingCount, body.waitlistCount], [4, 0]);
});

test('promotes nobody from the start time', async () => {
  const { host, path, session } = await createWaitlist();
  backend.clock.setNow(session.startAt);

  assert.equal((await host.patch(path, { maxSeats: 4 })).body.goingCount, 2);
});

test('promotes for a seat that another feature freed', async () => {
  const { session, guest, first, getRsvp } = await createWaitlist();
  const departure = { sessionId: session.id, userIds: [guest.id], rsvp: 'left', now: backend.clock.getNow() };

  await runInTransaction(backend.database, async (transaction) => {
    await upsertAttendances(transaction, departure);
    await promoteFromWaitlist(backend.context, transaction, { sessionId: session.id });
  });

  assert.equal(await getRsvp(first), 'going');
});

test('skips a player whom the host blocked', async () => {
  const { host, path, guest, first, second, getRsvp } = await createWaitlist();
  await insertBlock(backend, host, first);

  await guest.post(`${path}/leave`);

  assert.equal(await getRsvp(second), 'going');
});

test('bars a removed attendee from the waitlist', async () => {
  const { host, path, guest } = await createWaitlist();
  await host.delete(`${path}/attendees/${guest.id}`);

  assert.equal((await guest.post(`${path}/waitlist`)).body.error, 'invitation_required');
});

test('gives the waitlist no private address and no chat', async () => {
  const { path, first } = await createWaitlist({ placeKind: 'private' });

  const { body } = await first.get(path);

  assert.deepEqual([body.address, body.isApproximate, body.conversationId], [null, true, null]);
});

test('turns the first in line into a request when the host approves each player', async () => {
  const { path, guest, first, second, getRsvp } = await createWaitlist({ requiresApproval: true });

  await guest.post(`${path}/leave`);

  assert.deepEqual([await getRsvp(first), await getRsvp(second)], ['requested', 'waitlisted']);
});

test('refuses a newcomer while the first in line awaits approval', async () => {
  const { path, guest } = await createWaitlist({ requiresApproval: true });
  await guest.post(`${path}/leave`);
  const newcomer = await createPlayer(backend);

  assert.equal((await newcomer.post(`${path}/join`)).body.error, 'session_full');
});

test('moves on to the next in line when the host declines', async () => {
  const { host, path, guest, first, second, getRsvp } = await createWaitlist({ requiresApproval: true });
  await guest.post(`${path}/leave`);

  await host.delete(`${path}/attendees/${first.id}`);

  assert.equal(await getRsvp(second), 'requested');
});

test('seats a player whom the host approved while they waited', async () => {
  const { host, path, guest, first, getRsvp } = await createWaitlist({ requiresApproval: true });
  await host.post(`${path}/attendees/${first.id}/approve`);

  await guest.post(`${path}/leave`);

  assert.equal(await getRsvp(first), 'going');
});

test('seats a waitlisted invitee without approval', async () => {
  const { host, path, getRsvp } = await createWaitlist({ requiresApproval: true });
  const invitee = await createPlayer(backend);
  await host.post(`${path}/invitations`, { userIds: [invitee.id] });
  await invitee.post(`${path}/waitlist`);

  await host.patch(path, { maxSeats: 5 });

  assert.equal(await getRsvp(invitee), 'going');
});

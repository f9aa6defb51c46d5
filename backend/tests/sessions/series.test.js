import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CHICAGO, LONDON } from '../support/places.js';
import { createPlayer, createPlayers, listNotificationKinds } from '../support/players.js';
import { buildSession, hostSession } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const WEEKLY = { recurrence: { intervalWeeks: 1, occurrenceCount: 3 } };

/** By default three Thursdays from 4 March. `listField` reads one field of every date. */
async function createSeries(overrides) {
  const host = await createPlayer(backend);
  const first = await hostSession(host, { ...WEEKLY, ...overrides });
  const ids = [first, ...first.otherDates].map((session) => session.id);
  async function listField(fieldName, viewer = host) {
    const { body } = await viewer.get(`/series/${first.seriesId}/sessions`);
    return body.items.map((session) => session[fieldName]);
  }
  async function listPinIds(query) {
    const { body } = await host.get('/map', { ...LONDON, ...query });
    return body.pins.filter((pin) => pin.seriesId === first.seriesId).map((pin) => pin.id);
  }
  return { host, first, ids, paths: ids.map((id) => `/sessions/${id}`), listField, listPinIds };
}

test('keeps the wall-clock time across daylight saving', async () => {
  const { listField } = await createSeries({ startLocal: '2027-03-25T19:00', endLocal: '2027-03-25T22:00' });

  assert.deepEqual((await listField('startAt')).slice(0, 2), ['2027-03-25T19:00:00.000Z', '2027-04-01T18:00:00.000Z']);
});

test('creates 26 dates 4 weeks apart', async () => {
  const { first } = await createSeries({ recurrence: { intervalWeeks: 4, occurrenceCount: 26 } });

  assert.deepEqual([first.otherDates.length, first.otherDates.at(-1).startLocal], [25, '2029-02-01T19:00']);
});

for (const recurrence of [
  { intervalWeeks: 5, occurrenceCount: 2 },
  { intervalWeeks: 1, occurrenceCount: 1 },
  { intervalWeeks: 1, occurrenceCount: 27 },
]) {
  test(`refuses the recurrence ${JSON.stringify(recurrence)}`, async () => {
    const host = await createPlayer(backend);

    assert.equal((await host.post('/sessions', buildSession({ recurrence }))).status, 400);
  });
}

test('creates nothing and names the date when daylight saving skips a later start', async () => {
  const host = await createPlayer(backend);
  const times = { startLocal: '2027-03-21T01:30', endLocal: '2027-03-21T05:00' };

  const { body } = await host.post('/sessions', buildSession({ ...WEEKLY, ...times }));

  assert.match(body.fields.startLocal, /^28 March: The clocks go forward/);
  assert.deepEqual((await host.get('/me/schedule')).body.items, []);
});

test('creates one series for a repeated clientId', async () => {
  const clientId = randomUUID();
  const { host, first } = await createSeries({ clientId });

  assert.equal((await hostSession(host, { ...WEEKLY, clientId })).id, first.id);
});

test('hides a private series from a stranger', async () => {
  const { first } = await createSeries({ visibility: 'private' });
  const stranger = await createPlayer(backend);

  assert.equal((await stranger.get(`/series/${first.seriesId}/sessions`)).status, 404);
});

test('gives a private address only for the date that the player joined', async () => {
  const { paths, listField } = await createSeries({ placeKind: 'private', address: 'Home', requiresApproval: false });
  const player = await createPlayer(backend);

  await player.post(`${paths[1]}/join`);

  assert.deepEqual(await listField('address', player), [null, 'Home', null]);
});

test('edits one date by default', async () => {
  const { host, paths, listField } = await createSeries();

  await host.patch(paths[1], { maxSeats: 6 });

  assert.deepEqual(await listField('maxSeats'), [4, 6, 4]);
});

test('moves this and the following dates', async () => {
  const { host, paths, listField } = await createSeries();

  await host.patch(paths[1], { startLocal: '2027-03-12T20:00', endLocal: '2027-03-12T23:00', scope: 'following' });

  assert.deepEqual(await listField('startLocal'), ['2027-03-04T19:00', '2027-03-12T20:00', '2027-03-19T20:00']);
});

test('keeps the time of a moved date when an edit of the following changes no time', async () => {
  const { host, first, paths, listField } = await createSeries();
  await host.patch(paths[2], { startLocal: '2027-03-18T20:00' });

  await host.patch(paths[0], { startLocal: first.startLocal, maxSeats: 6, scope: 'following' });

  assert.equal((await listField('startLocal'))[2], '2027-03-18T20:00');
});

test('changes no date when a following date refuses the edit', async () => {
  const { host, paths, listField } = await createSeries();
  await Promise.all((await createPlayers(backend, 2)).map((player) => player.post(`${paths[2]}/join`)));

  const { body } = await host.patch(paths[0], { maxSeats: 2, scope: 'following' });

  assert.equal(body.message, '18 March: 3 players are already going');
  assert.deepEqual(await listField('maxSeats'), [4, 4, 4]);
});

test('keeps a cancelled date cancelled through an edit of the following', async () => {
  const { host, paths, listField } = await createSeries();
  await host.post(`${paths[1]}/cancel`);

  await host.patch(paths[0], { startLocal: '2027-03-04T20:00', scope: 'following' });

  assert.deepEqual(await listField('status'), ['scheduled', 'cancelled', 'scheduled']);
});

test('cancels this and the following dates', async () => {
  const { host, paths, listField } = await createSeries();

  await host.post(`${paths[1]}/cancel`, { scope: 'following' });

  assert.deepEqual(await listField('status'), ['scheduled', 'cancelled', 'cancelled']);
});

test('invites to every date with one notification', async () => {
  const { host, paths, listField } = await createSeries({ visibility: 'private' });
  const invitee = await createPlayer(backend);

  await host.post(`${paths[1]}/invitations`, { userIds: [invitee.id], scope: 'series' });

  assert.deepEqual(await listField('viewerRsvp', invitee), ['invited', 'invited', 'invited']);
  assert.deepEqual(await listNotificationKinds(backend, invitee), ['invite']);
});

test('shows only the next date on the map', async () => {
  const { ids, listPinIds } = await createSeries();

  assert.deepEqual(await listPinIds(), [ids[0]]);
});

test('shows the first date in the filtered range on the map', async () => {
  const { ids, listPinIds } = await createSeries();

  assert.deepEqual(await listPinIds({ from: '2027-03-06' }), [ids[1]]);
});

test('skips a cancelled date on the map', async () => {
  const { host, ids, paths, listPinIds } = await createSeries();
  await host.post(`${paths[0]}/cancel`);

  assert.deepEqual(await listPinIds(), [ids[1]]);
});

test('skips a date that moved out of the searched area', async () => {
  const { host, ids, paths, listPinIds } = await createSeries();
  await host.patch(paths[0], CHICAGO);

  assert.deepEqual(await listPinIds(), [ids[1]]);
});

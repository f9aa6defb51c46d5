import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGroupWithMembers, createStoreWithOwner, publishEvent } from '../support/community.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

/** A board game store, its card event on 5 March and a miniatures club at `point`. */
async function createCommunityAt(point) {
  const { owner, store } = await createStoreWithOwner(backend, { ...point, gameTypes: ['board'] });
  const event = await publishEvent(owner, store, { ...point, gameType: 'card' });
  await createGroupWithMembers(backend, { ...point, gameTypes: ['miniature'] });
  const listPins = async (query) => (await owner.get('/map', { ...point, ...query })).body.pins;
  const listPinKinds = async (query) => (await listPins(query)).map((pin) => pin.kind);
  return { owner, event, listPins, listPinKinds };
}

test('shows event, store and group pins with what their cards need', async () => {
  const { listPins } = await createCommunityAt({ lat: 50, lng: 1 });

  const [event, store, group] = await listPins();

  assert.deepEqual([event.kind, event.title, event.eventKind], ['event', 'Friday Draft', 'competition']);
  assert.deepEqual([store.kind, store.title, store.isOpenNow], ['store', 'Dice Hall', true]);
  assert.deepEqual([group.kind, group.title, group.groupKind], ['group', 'Meeple Club', 'club']);
});

test('filters by kind', async () => {
  const { listPinKinds } = await createCommunityAt({ lat: 50, lng: 3 });

  assert.deepEqual(await listPinKinds({ kinds: 'store' }), ['store']);
});

test('filters each kind by game type', async () => {
  const { listPinKinds } = await createCommunityAt({ lat: 50, lng: 5 });

  assert.deepEqual(await listPinKinds({ gameTypes: 'board' }), ['store']);
  assert.deepEqual(await listPinKinds({ gameTypes: 'card,miniature' }), ['event', 'group']);
});

test('applies the date range to events only', async () => {
  const { listPinKinds } = await createCommunityAt({ lat: 50, lng: 7 });

  assert.deepEqual(await listPinKinds({ to: '2027-03-04' }), ['store', 'group']);
  assert.deepEqual(await listPinKinds({ from: '2027-03-07' }), ['store', 'group']);
});

test('omits a cancelled event', async () => {
  const { owner, event, listPinKinds } = await createCommunityAt({ lat: 50, lng: 9 });

  await owner.post(`/events/${event.id}/cancel`);

  assert.deepEqual(await listPinKinds(), ['store', 'group']);
});

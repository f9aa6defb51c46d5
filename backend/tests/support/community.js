import sql from 'sql-template-tag';
import { requireSuccess } from './httpClient.js';
import { LONDON } from './places.js';
import { createPlayer, createPlayers } from './players.js';

export function buildStore(overrides) {
  return {
    name: 'Dice Hall',
    address: '14 Mill Lane, London',
    ...LONDON,
    hours: { mon: [['10:00', '18:00']] },
    gameTypes: ['board'],
    ...overrides,
  };
}

/** Creates a store account and its store. `path` is the store's URL path. */
export async function createStoreWithOwner(backend, overrides) {
  const owner = await createPlayer(backend, { accountType: 'store' });
  const store = await requireSuccess(owner.post('/stores', buildStore(overrides)));
  return { owner, store, path: `/stores/${store.id}` };
}

export function buildGroup(overrides) {
  return { name: 'Meeple Club', kind: 'club', ...LONDON, joinPolicy: 'open', ...overrides };
}

/** Creates an organiser, a group and `memberCount` active members, in order of joining. */
export async function createGroupWithMembers(backend, { memberCount = 0, ...overrides } = {}) {
  const organiser = await createPlayer(backend);
  const group = await requireSuccess(organiser.post('/groups', buildGroup(overrides)));
  const path = `/groups/${group.id}`;
  const members = await createPlayers(backend, memberCount);
  for (const member of members) {
    await requireSuccess(member.post(`${path}/join`));
    await requireSuccess(organiser.post(`${path}/members/${member.id}/approve`));
  }
  return { organiser, group, path, members };
}

/** `organiser` is a store or group. By default the event starts 4 days and 7 hours after `TEST_START_TIME`. */
export function buildEvent(organiser, overrides) {
  return {
    organiserKind: organiser.kind === 'store' ? 'store' : 'group',
    organiserId: organiser.id,
    title: 'Friday Draft',
    kind: 'competition',
    startLocal: '2027-03-05T19:00',
    endLocal: '2027-03-05T23:00',
    address: '14 Mill Lane, London',
    ...LONDON,
    ...overrides,
  };
}

export function publishEvent(user, organiser, overrides) {
  return requireSuccess(user.post('/events', buildEvent(organiser, overrides)));
}

/** Creates a store's event with `entrantCount` entrants and then `waitlistCount` waitlisted players, in order. */
export async function createEventWithEntrants(backend, { entrantCount = 0, waitlistCount = 0, ...overrides } = {}) {
  const { owner, store } = await createStoreWithOwner(backend);
  const event = await publishEvent(owner, store, overrides);
  const path = `/events/${event.id}`;
  const entrants = await createPlayers(backend, entrantCount);
  for (const entrant of entrants) {
    await requireSuccess(entrant.put(`${path}/registration`));
  }
  const waitlistedPlayers = await createPlayers(backend, waitlistCount);
  for (const player of waitlistedPlayers) {
    await requireSuccess(player.post(`${path}/waitlist`));
  }
  return { owner, store, event, path, entrants, waitlistedPlayers };
}

export async function getRegistrationState(player, eventPath) {
  return (await requireSuccess(player.get(eventPath))).viewerRegistration;
}

export function markSuspended(backend, user) {
  return backend.database.execute(sql`UPDATE users SET status = 'suspended' WHERE id = ${user.id}`);
}

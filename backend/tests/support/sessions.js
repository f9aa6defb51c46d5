import { requireSuccess } from './httpClient.js';
import { LONDON } from './places.js';
import { createPlayer, createPlayers } from './players.js';

/** By default the session starts 3 days and 7 hours after `TEST_START_TIME` and lasts 3 hours. */
export function buildSession(overrides) {
  return {
    gameName: 'Azul',
    gameType: 'board',
    startLocal: '2027-03-04T19:00',
    endLocal: '2027-03-04T22:00',
    placeKind: 'address',
    address: '1 Market Square, London',
    ...LONDON,
    visibility: 'public',
    maxSeats: 4,
    ...overrides,
  };
}

export function hostSession(host, overrides) {
  return requireSuccess(host.post('/sessions', buildSession(overrides)));
}

/** Creates a host, a session and `guestCount` players who have joined it. `path` is the session's URL path. */
export async function createSessionWithGuests(backend, { guestCount = 0, ...overrides } = {}) {
  const host = await createPlayer(backend);
  const session = await hostSession(host, overrides);
  const path = `/sessions/${session.id}`;
  const guests = await createPlayers(backend, guestCount);
  for (const guest of guests) {
    await requireSuccess(guest.post(`${path}/join`));
  }
  return { host, session, path, guests };
}

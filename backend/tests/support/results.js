import sql from 'sql-template-tag';
import { requireSuccess } from './httpClient.js';
import { createSessionWithGuests, hostSession } from './sessions.js';
import { TEST_START_TIME } from './useTestBackend.js';

/** An hour into the default session of `buildSession`. */
const SESSION_RUNNING_TIME = '2027-03-04T20:00:00Z';

/** The body of `PUT /sessions/:id/results`. Each outcome is a result, or 'noShow'. */
export function buildResults(players, outcomes) {
  return {
    results: players.map((player, index) =>
      outcomes[index] === 'noShow'
        ? { userId: player.id, attended: false }
        : { userId: player.id, attended: true, result: outcomes[index] },
    ),
  };
}

/** Leaves the clock at `SESSION_RUNNING_TIME`. `players` is the host followed by the guests. */
export async function createRunningSession(backend, options) {
  const setup = await createSessionWithGuests(backend, { guestCount: 1, ...options });
  backend.clock.setNow(SESSION_RUNNING_TIME);
  return { ...setup, players: [setup.host, ...setup.guests] };
}

/** A running session with revision 1 saved. The first of `outcomes` is the host's. */
export async function createSavedSession(backend, outcomes = ['win', 'loss']) {
  const setup = await createRunningSession(backend, { guestCount: outcomes.length - 1 });
  await requireSuccess(setup.host.put(`${setup.path}/results`, buildResults(setup.players, outcomes)));
  return setup;
}

/** Plays a London session on `date` through to final. The first of `players` hosts. */
export async function playSession(backend, { players, outcomes, date = '2027-03-04', gameName = 'Azul' }) {
  const [host, ...guests] = players;
  backend.clock.setNow(TEST_START_TIME);
  const session = await hostSession(host, { gameName, startLocal: `${date}T19:00`, endLocal: `${date}T22:00` });
  const path = `/sessions/${session.id}`;
  await Promise.all(guests.map((guest) => requireSuccess(guest.post(`${path}/join`))));
  backend.clock.setNow(`${date}T23:00:00Z`);
  await requireSuccess(host.put(`${path}/results`, buildResults(players, outcomes)));
  await Promise.all(guests.map((guest) => requireSuccess(guest.post(`${path}/results/confirm`, { revision: 1 }))));
  return session;
}

export function markUserDeleted(backend, player) {
  return backend.database.execute(sql`
    UPDATE users SET status = 'deleted', display_name = 'Deleted player', handle = NULL WHERE id = ${player.id}`);
}

import { createEventWithEntrants } from './community.js';
import { requireSuccess } from './httpClient.js';

export function setPlayerState({ owner, path }, player, state) {
  return owner.patch(`${path}/registrations/${player.id}`, { state });
}

/** A store's competition with `playerCount` checked-in `entrants`, and the clock at its start. */
export async function createStartedCompetition(backend, playerCount, overrides) {
  const competition = await createEventWithEntrants(backend, { entrantCount: playerCount, ...overrides });
  for (const entrant of competition.entrants) {
    await requireSuccess(setPlayerState(competition, entrant, 'checkedIn'));
  }
  backend.clock.setNow(competition.event.startAt);
  return competition;
}

/** Pairs the round by the Swiss rules, or as `tables` says: each is `[playerA, playerB]`, or `[player]` for a bye. */
export function pairRound({ owner, path }, roundNumber, tables) {
  const pairings = tables?.map(([playerA, playerB]) => ({ playerAId: playerA.id, playerBId: playerB?.id ?? null }));
  return owner.put(`${path}/rounds/${roundNumber}`, pairings && { pairings });
}

export function saveResult({ owner, path }, match, [winsA, winsB, draws = 0] = [2, 0]) {
  return owner.put(`${path}/matches/${match.id}/result`, { winsA, winsB, draws });
}

/** Each table is `[playerA, playerB, score?]`, or `[player]` for a bye, which comes last. Resolves to the round. */
export async function playRound(competition, roundNumber, tables) {
  const round = await requireSuccess(pairRound(competition, roundNumber, tables));
  for (const [index, match] of round.matches.entries()) {
    if (match.playerBId) {
      await requireSuccess(saveResult(competition, match, tables?.[index][2]));
    }
  }
  return round;
}

export async function listStandings(viewer, eventPath) {
  return (await requireSuccess(viewer.get(`${eventPath}/standings`))).items;
}

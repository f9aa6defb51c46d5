import { requireAvailable } from '../../errors.js';
import { listCompetitors } from '../../models/competitors.js';
import { listMatches } from '../../models/matches.js';
import { findCompetitionProgress } from '../../models/competitionProgress.js';
import { hasResult, isBye } from './standings.js';

/** Everything that the rules and the views read. An event of another kind has no competition. */
export async function loadCompetition(database, event) {
  requireAvailable(event.eventKind === 'competition');
  // Matches are read first, so that a concurrent pairing cannot add a player whom `players` lacks.
  const matches = await listMatches(database, event.id);
  const players = await listCompetitors(database, event.id);
  const { isFinished } = await findCompetitionProgress(database, event.id);
  const roundCount = matches.at(-1)?.roundNumber ?? 0;
  return {
    event,
    matches,
    players,
    isFinished,
    roundCount,
    usersById: new Map(players.map(({ id, user }) => [id, user])),
    activePlayerIds: new Set(players.filter((player) => player.isActive).map((player) => player.id)),
    latestMatches: matches.filter((match) => match.roundNumber === roundCount),
    outstandingMatches: matches.filter((match) => !isBye(match) && !hasResult(match)),
  };
}

export function listPlayerIds(pairings) {
  return pairings.flatMap(({ playerAId, playerBId }) => (playerBId === null ? [playerAId] : [playerAId, playerBId]));
}

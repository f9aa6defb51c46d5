import { MAX_ENTRY_CAP } from '@tablemoot/schemas/events';
import { ForbiddenError } from '../../errors.js';
import { listRoster } from '../../models/competitors.js';
import { requireVisibleEvent } from '../events/guards.js';
import { listPlayerIds, loadCompetition } from './competitionState.js';
import { findChangeRefusal, findFinishRefusal, findNextRoundRefusal, findRoundEditRefusal } from './guards.js';
import { suggestRoundCount } from './pairing.js';
import { computeStandings } from './standings.js';

const PODIUM_SIZE = 3;

export function buildMatch({ usersById }, match) {
  return { ...match, playerA: usersById.get(match.playerAId), playerB: usersById.get(match.playerBId) ?? null };
}

export function buildRound(competition, roundNumber) {
  const matches = competition.matches.filter((match) => match.roundNumber === roundNumber);
  return { roundNumber, matches: matches.map((match) => buildMatch(competition, match)) };
}

/** Lists everyone who has been paired. */
export function buildStandings({ players, matches, usersById, activePlayerIds }) {
  const pairedIds = new Set(listPlayerIds(matches));
  const playerIds = players.map((player) => player.id).filter((playerId) => pairedIds.has(playerId));
  return computeStandings(playerIds, matches).map(({ playerId, opponentIds, ...figures }, index) => ({
    rank: index + 1,
    user: usersById.get(playerId),
    isDropped: !activePlayerIds.has(playerId),
    ...figures,
  }));
}

function getStatus({ event, isFinished, roundCount }) {
  if (isFinished) {
    return 'finished';
  }
  if (event.status === 'cancelled') {
    return 'cancelled';
  }
  return roundCount > 0 ? 'running' : 'checkIn';
}

export function buildOverview(competition, { viewerId, now }) {
  const { event, roundCount, activePlayerIds, outstandingMatches } = competition;
  const standings = buildStandings(competition);
  const isAllowed = (refusal) => event.isOrganiser && refusal === null;
  return {
    eventId: event.id,
    title: event.title,
    startAt: event.startAt,
    startLocal: event.startLocal,
    status: getStatus(competition),
    hasStarted: event.startAt <= now,
    registrationCount: event.registrationCount,
    activePlayerCount: activePlayerIds.size,
    roundCount,
    suggestedRoundCount: suggestRoundCount(standings.length || activePlayerIds.size || event.registrationCount),
    outstandingTableNumbers: outstandingMatches.map((match) => match.tableNumber),
    leaders: standings.slice(0, PODIUM_SIZE),
    viewerRegistration: event.viewerRegistration,
    viewerStanding: standings.find((standing) => standing.user.id === viewerId) ?? null,
    isOrganiser: event.isOrganiser,
    canManage: isAllowed(findChangeRefusal(competition)),
    canPairNextRound: isAllowed(findNextRoundRefusal(competition, now)),
    canEditRound: roundCount > 0 && isAllowed(findRoundEditRefusal(competition, roundCount)),
    canFinish: isAllowed(findFinishRefusal(competition)),
  };
}

async function loadVisibleCompetition(database, { eventId, viewerId }) {
  return loadCompetition(database, await requireVisibleEvent(database, { eventId, viewerId }));
}

export async function getOverview({ database, clock }, { eventId, viewerId }) {
  const competition = await loadVisibleCompetition(database, { eventId, viewerId });
  return buildOverview(competition, { viewerId, now: clock.getNow() });
}

export async function getRounds({ database }, { eventId, viewerId }) {
  const competition = await loadVisibleCompetition(database, { eventId, viewerId });
  const items = Array.from({ length: competition.roundCount }, (_, index) => buildRound(competition, index + 1));
  return { items, nextCursor: null };
}

export async function getStandings({ database }, { eventId, viewerId }) {
  return { items: buildStandings(await loadVisibleCompetition(database, { eventId, viewerId })), nextCursor: null };
}

export async function getRoster({ database }, { eventId, viewerId }) {
  const { event, matches } = await loadVisibleCompetition(database, { eventId, viewerId });
  if (!event.isOrganiser) {
    throw new ForbiddenError('organiser_only', 'Only the organiser can do that');
  }
  const pairedIds = new Set(listPlayerIds(matches));
  const entries = await listRoster(database, { eventId, viewerId, limit: MAX_ENTRY_CAP });
  return { items: entries.map((entry) => ({ ...entry, isPaired: pairedIds.has(entry.user.id) })), nextCursor: null };
}

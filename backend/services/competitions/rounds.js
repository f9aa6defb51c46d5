import { ConflictError, throwIfRefused, ValidationError } from '../../errors.js';
import {
  deletePairingNotifications,
  deleteRound,
  insertRound,
  upsertPairingNotifications,
} from '../../models/matches.js';
import { deliverNotifications } from '../notifications/deliverNotifications.js';
import { listPlayerIds, loadCompetition } from './competitionState.js';
import { changeCompetition, findNextRoundRefusal, findRoundEditRefusal } from './guards.js';
import { computePairings } from './pairing.js';
import { computeStandings, isBye } from './standings.js';
import { buildRound } from './views.js';

function pairBySwissRules({ usersById, matches, activePlayerIds, roundCount }) {
  const standings = computeStandings([...usersById.keys()], matches);
  const activeStandings = standings.filter((standing) => activePlayerIds.has(standing.playerId));
  const pairings = computePairings(activeStandings, { isFirstRound: roundCount === 0 });
  if (!pairings) {
    throw new ConflictError('no_pairing_available', 'There’s no way to pair another round without a rematch');
  }
  return pairings;
}

/** An organiser's own pairings may hold a rematch or a player's second bye. */
function assertValidPairings({ activePlayerIds }, pairings) {
  const playerIds = listPlayerIds(pairings);
  const pairedActiveIds = new Set(playerIds.filter((playerId) => activePlayerIds.has(playerId)));
  if (playerIds.length !== activePlayerIds.size || pairedActiveIds.size !== activePlayerIds.size) {
    throw new ValidationError({ pairings: 'Seat each checked-in player exactly once' });
  }
  if (pairings.filter(isBye).length > 1) {
    throw new ValidationError({ pairings: 'Give at most one bye' });
  }
}

async function createNextRound(context, transaction, { competition, pairings }) {
  const { event } = competition;
  const roundNumber = competition.roundCount + 1;
  const now = context.clock.getNow();
  throwIfRefused(findNextRoundRefusal(competition, now));
  if (pairings) {
    assertValidPairings(competition, pairings);
  }

  const byeLastPairings = (pairings ?? pairBySwissRules(competition)).toSorted((a, b) => isBye(a) - isBye(b));
  await insertRound(transaction, { eventId: event.id, roundNumber, pairings: byeLastPairings });
  const notifications = await upsertPairingNotifications(transaction, { event, roundNumber, now });
  transaction.afterCommit(() => deliverNotifications(context, notifications));
  return buildRound(await loadCompetition(transaction, event), roundNumber);
}

async function deleteUnplayedRound(transaction, { competition, roundNumber }) {
  const eventId = competition.event.id;
  throwIfRefused(findRoundEditRefusal(competition, roundNumber));
  await deleteRound(transaction, { eventId, roundNumber });
  await deletePairingNotifications(transaction, { eventId, userIds: listPlayerIds(competition.latestMatches) });
}

/** Without `pairings`, a repeat returns the existing round. With them, it replaces a round that has no result. */
export function pairRound(context, { eventId, organiserId, roundNumber, pairings }) {
  return changeCompetition(context, { eventId, organiserId }, async (transaction, competition) => {
    if (roundNumber > competition.roundCount + 1) {
      throw new ConflictError('round_out_of_order', `Pair round ${competition.roundCount + 1} first`);
    }
    if (roundNumber > competition.roundCount) {
      return createNextRound(context, transaction, { competition, pairings });
    }
    if (!pairings) {
      return buildRound(competition, roundNumber);
    }
    await deleteUnplayedRound(transaction, { competition, roundNumber });
    const competitionWithoutRound = await loadCompetition(transaction, competition.event);
    return createNextRound(context, transaction, { competition: competitionWithoutRound, pairings });
  });
}

/** A round that does not exist is already undone. */
export function undoRound(context, { eventId, organiserId, roundNumber }) {
  return changeCompetition(context, { eventId, organiserId }, async (transaction, competition) => {
    if (roundNumber <= competition.roundCount) {
      await deleteUnplayedRound(transaction, { competition, roundNumber });
    }
  });
}

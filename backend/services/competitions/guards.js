import { MAX_ROUND_COUNT } from '@tablemoot/schemas/competitions';
import { runInTransaction } from '../../adapters/database.js';
import { ConflictError } from '../../errors.js';
import { findCompetitionProgress } from '../../models/competitionProgress.js';
import { lockOrganisedEvent } from '../events/guards.js';
import { loadCompetition } from './competitionState.js';
import { announceCompetitionChange } from './liveUpdates.js';
import { hasResult } from './standings.js';

// Each `find…Refusal` returns the error that forbids an action, or null. The `can…` fields use the same functions.

/** The event's end time is no reason: a competition that overruns stays open until it is finished. */
export function findChangeRefusal({ event, isFinished }) {
  if (isFinished) {
    return new ConflictError('competition_finished', 'This competition has finished');
  }
  return event.status === 'cancelled' ? new ConflictError('event_cancelled', 'This event was cancelled') : null;
}

function findOutstandingRefusal({ outstandingMatches }) {
  return outstandingMatches.length > 0 ? new ConflictError('results_outstanding', 'Enter every result first') : null;
}

export function findNextRoundRefusal(competition, now) {
  const refusal = findChangeRefusal(competition) ?? findOutstandingRefusal(competition);
  if (refusal) {
    return refusal;
  }
  if (competition.event.startAt > now) {
    return new ConflictError('competition_not_started', 'Rounds can be paired once the event starts');
  }
  if (competition.roundCount >= MAX_ROUND_COUNT) {
    return new ConflictError('round_limit', `A competition has at most ${MAX_ROUND_COUNT} rounds`);
  }
  return competition.activePlayerIds.size < 2
    ? new ConflictError('not_enough_players', 'Check in at least 2 players first')
    : null;
}

export function findRoundEditRefusal(competition, roundNumber) {
  const isLocked = roundNumber < competition.roundCount || competition.latestMatches.some(hasResult);
  return (
    findChangeRefusal(competition) ??
    (isLocked ? new ConflictError('round_has_results', 'This round already has results') : null)
  );
}

export function findFinishRefusal(competition) {
  return (
    findChangeRefusal(competition) ??
    findOutstandingRefusal(competition) ??
    (competition.roundCount === 0 ? new ConflictError('no_rounds', 'Play at least one round first') : null)
  );
}

/** For editing the event: rounds depend on its kind and its start. Requires the event's row lock. */
export async function assertCompetitionNotStarted(transaction, eventId) {
  if ((await findCompetitionProgress(transaction, eventId)).hasRounds) {
    throw new ConflictError('competition_started', 'Rounds have started, so the kind and start time can’t change');
  }
}

/** Runs `applyChange(transaction, competition)` for the organiser under the event's row lock, then tells the watchers. */
export function changeCompetition(context, { eventId, organiserId }, applyChange) {
  return runInTransaction(context.database, async (transaction) => {
    const event = await lockOrganisedEvent(transaction, { eventId, organiserId });
    transaction.afterCommit(() => announceCompetitionChange(context, eventId));
    return applyChange(transaction, await loadCompetition(transaction, event));
  });
}

import { ConflictError, requireAvailable, throwIfRefused } from '../../errors.js';
import { updateMatchResult } from '../../models/matches.js';
import { insertPlacings } from '../../models/placings.js';
import { notifyAboutEvent } from '../events/notifications.js';
import { changeCompetition, findChangeRefusal, findFinishRefusal } from './guards.js';
import { isBye } from './standings.js';
import { buildMatch, buildOverview, buildStandings } from './views.js';

const EMPTY_RESULT = { winsA: null, winsB: null, draws: null };

function requireEditableMatch(competition, matchId) {
  throwIfRefused(findChangeRefusal(competition));
  const match = requireAvailable(competition.matches.find(({ id }) => id === matchId));
  if (isBye(match)) {
    throw new ConflictError('match_is_bye', 'A bye needs no result');
  }
  return match;
}

/** A result of any round can be corrected until the finish. Later pairings stay as they are. */
export function saveMatchResult(context, { eventId, organiserId, matchId, result }) {
  return changeCompetition(context, { eventId, organiserId }, async (transaction, competition) => {
    const match = requireEditableMatch(competition, matchId);
    await updateMatchResult(transaction, { matchId, ...result });
    return buildMatch(competition, { ...match, ...result });
  });
}

export function clearMatchResult(context, { eventId, organiserId, matchId }) {
  return changeCompetition(context, { eventId, organiserId }, async (transaction, competition) => {
    const match = requireEditableMatch(competition, matchId);
    if (match.roundNumber < competition.roundCount) {
      throw new ConflictError('round_closed', 'A result from an earlier round can be corrected, but not cleared');
    }
    await updateMatchResult(transaction, { matchId, ...EMPTY_RESULT });
    return buildMatch(competition, { ...match, ...EMPTY_RESULT });
  });
}

export function finishCompetition(context, { eventId, organiserId }) {
  return changeCompetition(context, { eventId, organiserId }, async (transaction, competition) => {
    if (!competition.isFinished) {
      throwIfRefused(findFinishRefusal(competition));
      const standings = buildStandings(competition);
      await insertPlacings(transaction, { eventId, standings });
      const userIds = standings.map((standing) => standing.user.id);
      await notifyAboutEvent(context, transaction, { event: competition.event, kind: 'competitionFinished', userIds });
    }
    return buildOverview({ ...competition, isFinished: true }, { viewerId: organiserId, now: context.clock.getNow() });
  });
}

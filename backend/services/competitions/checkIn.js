import { MAX_PLAYER_COUNT } from '@tablemoot/schemas/competitions';
import { ConflictError, requireAvailable, throwIfRefused } from '../../errors.js';
import { checkInRegisteredPlayers } from '../../models/competitors.js';
import { ENTRY_STATES, findRegistrationState, updateRegistrationState } from '../../models/registrations.js';
import { listPlayerIds } from './competitionState.js';
import { changeCompetition, findChangeRefusal } from './guards.js';

function assertWithinPlayerLimit(playerCount) {
  if (playerCount > MAX_PLAYER_COUNT) {
    throw new ConflictError('player_limit', `A competition has at most ${MAX_PLAYER_COUNT} players`);
  }
}

/** `state` is 'checkedIn', 'dropped', or 'registered' to undo a check-in. */
export function setPlayerState(context, { eventId, organiserId, userId, state }) {
  return changeCompetition(context, { eventId, organiserId }, async (transaction, competition) => {
    const { usersById, matches } = competition;
    throwIfRefused(findChangeRefusal(competition));
    requireAvailable(ENTRY_STATES.includes(await findRegistrationState(transaction, { eventId, userId })));
    if (state === 'registered' && listPlayerIds(matches).includes(userId)) {
      throw new ConflictError('player_already_paired', 'This player has been paired, so drop them instead');
    }
    if (state === 'checkedIn' && !usersById.has(userId)) {
      assertWithinPlayerLimit(usersById.size + 1);
    }

    await updateRegistrationState(transaction, { eventId, userId, state });
    return { userId, state };
  });
}

/** Dropped players stay dropped. Past the player limit, the rollback undoes every check-in. */
export function checkInAllPlayers(context, { eventId, organiserId }) {
  return changeCompetition(context, { eventId, organiserId }, async (transaction, competition) => {
    throwIfRefused(findChangeRefusal(competition));
    const userIds = await checkInRegisteredPlayers(transaction, { eventId, viewerId: organiserId });
    assertWithinPlayerLimit(competition.usersById.size + userIds.length);
    return { userIds };
  });
}

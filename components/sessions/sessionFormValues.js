import { isApprovalRecommended } from '@tablemoot/schemas/sessions';
import { getNextWeeklyTimeRange } from '../../utils/weeklyTimes';
import { getDefaultTimeRange } from '../form/TimeRangeFields';

export const DEFAULT_RECURRENCE = { intervalWeeks: 1, occurrenceCount: 4 };

function getPlaceValues({ placeKind, storeId, address, lat, lng }) {
  // A session keeps the address of a store that has since been deleted.
  return { placeKind: placeKind === 'store' && !storeId ? 'address' : placeKind, storeId, address, lat, lng };
}

function getGameValues({ gameName, gameType, visibility, maxSeats, experienceLevel }) {
  return { gameName, gameType, visibility, maxSeats, experienceLevel };
}

export function getNewValues({ gameName = '', gameType = 'board', storeId, groupId = null }, now) {
  return {
    gameName,
    gameType,
    ...getDefaultTimeRange(now),
    recurrence: null,
    placeKind: storeId ? 'store' : undefined,
    storeId,
    visibility: 'public',
    maxSeats: 4,
    groupId,
    invitesGroup: false,
    experienceLevel: 'any',
    description: '',
  };
}

/** Approval that is off only by default stays unset, so that choosing a private place turns it on. */
function getApprovalValues(session) {
  const { requiresApproval } = session;
  return requiresApproval || isApprovalRecommended(session) ? { requiresApproval } : {};
}

export function getEditValues(session) {
  const { startLocal, endLocal, groupId, description } = session;
  return {
    ...getGameValues(session),
    ...getPlaceValues(session),
    ...getApprovalValues(session),
    startLocal,
    endLocal,
    groupId,
    description,
    scope: 'single',
  };
}

/** The last date of the series of `session` that is not cancelled, or `session` itself. */
function getLastDate(session) {
  const laterDates = session.otherDates.filter((date) => date.status !== 'cancelled' && date.startAt > session.startAt);
  return laterDates.at(-1) ?? session;
}

/** A guest's copy omits the host's description, private address and recurrence. */
export function getHostAgainValues(session, now) {
  const { isHost, placeKind, description, intervalWeeks } = session;
  return {
    ...getNewValues({ groupId: session.viewerGroupRole ? session.groupId : null }, now),
    ...getGameValues(session),
    ...((isHost || placeKind !== 'private') && getPlaceValues(session)),
    ...(isHost && { description, ...getApprovalValues(session) }),
    ...(isHost && intervalWeeks && { recurrence: { ...DEFAULT_RECURRENCE, intervalWeeks } }),
    ...getNextWeeklyTimeRange(getLastDate(session), now, intervalWeeks ?? 1),
  };
}

import { toEpochMs, toLocalTime } from '../../utils/localTime';
import { getDefaultTimeRange } from '../form/TimeRangeFields';

const WEEK_MS = 7 * 24 * 3_600_000;

export function addWeeksToLocalTime(localTime, weekCount) {
  return toLocalTime(toEpochMs(localTime) + weekCount * WEEK_MS);
}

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

export function getEditValues(session) {
  const { startLocal, endLocal, groupId, description, requiresApproval } = session;
  return {
    ...getGameValues(session),
    ...getPlaceValues(session),
    startLocal,
    endLocal,
    groupId,
    description,
    requiresApproval,
    scope: 'single',
  };
}

/** `session` on its next same weekday. A guest's copy omits the host's description and private address. */
export function getHostAgainValues(session, now) {
  const weekCount = Math.max(1, Math.floor((now - Date.parse(session.startAt)) / WEEK_MS) + 1);
  const { isHost, placeKind, description, requiresApproval } = session;
  return {
    ...getNewValues({ groupId: session.viewerGroupRole ? session.groupId : null }, now),
    ...getGameValues(session),
    ...((isHost || placeKind !== 'private') && getPlaceValues(session)),
    ...(isHost && { description, requiresApproval }),
    startLocal: addWeeksToLocalTime(session.startLocal, weekCount),
    endLocal: addWeeksToLocalTime(session.endLocal, weekCount),
  };
}

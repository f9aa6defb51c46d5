import { toEpochMs, toLocalTime } from '../../utils/localTime';
import { getDefaultTimeRange } from '../form/TimeRangeFields';

const WEEK_MS = 7 * 24 * 3_600_000;

export const DEFAULT_RECURRENCE = { intervalWeeks: 1, occurrenceCount: 4 };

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

/** The first future time in the rhythm of `session` that follows all dates of its series that are not cancelled. */
function getNextTimeRange(session, now) {
  const intervalWeeks = session.intervalWeeks ?? 1;
  const laterDates = session.otherDates.filter((date) => date.status !== 'cancelled' && date.startAt > session.startAt);
  const lastDate = laterDates.at(-1) ?? session;
  const elapsedIntervalCount = Math.floor((now - Date.parse(lastDate.startAt)) / (intervalWeeks * WEEK_MS));
  const weekCount = (Math.max(0, elapsedIntervalCount) + 1) * intervalWeeks;
  return {
    startLocal: addWeeksToLocalTime(lastDate.startLocal, weekCount),
    endLocal: addWeeksToLocalTime(lastDate.endLocal, weekCount),
  };
}

/** A guest's copy omits the host's description, private address and recurrence. */
export function getHostAgainValues(session, now) {
  const { isHost, placeKind, description, requiresApproval, intervalWeeks } = session;
  return {
    ...getNewValues({ groupId: session.viewerGroupRole ? session.groupId : null }, now),
    ...getGameValues(session),
    ...((isHost || placeKind !== 'private') && getPlaceValues(session)),
    ...(isHost && { description, requiresApproval }),
    ...(isHost && intervalWeeks && { recurrence: { ...DEFAULT_RECURRENCE, intervalWeeks } }),
    ...getNextTimeRange(session, now),
  };
}

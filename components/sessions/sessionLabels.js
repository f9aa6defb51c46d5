import { colors } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { RESULT_TAGS } from '../results/resultLabels';

const TAGS_BY_RSVP = {
  going: { label: 'Going', color: colors.link },
  invited: { label: 'Invited', color: colors.heading },
  requested: { label: 'Requested', color: colors.secondary },
};

function getStatusTag({ status, viewerResult }) {
  const tagsByStatus = {
    cancelled: { label: 'Cancelled', color: colors.danger },
    awaitingResults: { label: viewerResult ? 'Not final' : 'Ended', color: colors.secondary },
    final: RESULT_TAGS[viewerResult] ?? { label: 'Ended', color: colors.secondary },
  };
  return tagsByStatus[status];
}

function getSeatsTag({ maxSeats, goingCount }) {
  const freeSeatCount = maxSeats - goingCount;
  return freeSeatCount > 0
    ? { label: `${formatCount(freeSeatCount, 'seat')} left`, color: colors.success }
    : { label: 'Full', color: colors.danger };
}

/** The one fact that a session's card highlights: how it ended, the viewer's part in it, or its free seats. */
export function getSessionTag(session, viewerId) {
  if (session.status !== 'scheduled') {
    return getStatusTag(session);
  }
  if (session.hostUserId === viewerId) {
    return {
      label: session.requestCount > 0 ? formatCount(session.requestCount, 'request') : 'Hosting',
      color: colors.notice,
    };
  }
  if (session.viewerRsvp === 'waitlisted') {
    return { label: `Waitlist #${session.viewerWaitlistPosition}`, color: colors.secondary };
  }
  return TAGS_BY_RSVP[session.viewerRsvp] ?? getSeatsTag(session);
}

/** The store, venue or street, or the area when the address is hidden. */
export function getShortPlaceName(session) {
  return session.storeName ?? session.address?.split(',')[0] ?? session.areaName;
}

export function formatInterval(intervalWeeks) {
  return intervalWeeks === 1 ? 'Every week' : `Every ${intervalWeeks} weeks`;
}

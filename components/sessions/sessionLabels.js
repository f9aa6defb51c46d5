import { colors } from '../../styles/tokens';
import { formatCount } from '../../utils/text';

const TAGS_BY_RSVP = {
  going: { label: 'Going', color: colors.link },
  invited: { label: 'Invited', color: colors.heading },
  requested: { label: 'Requested', color: colors.secondary },
};

/** The one fact that a session's card highlights: its cancellation, the viewer's part in it, or its free seats. */
export function getSessionTag(session, viewerId) {
  if (session.status === 'cancelled') {
    return { label: 'Cancelled', color: colors.danger };
  }
  if (session.hostUserId === viewerId) {
    return { label: 'Hosting', color: colors.notice };
  }
  const freeSeatCount = session.maxSeats - session.goingCount;
  const seatsTag =
    freeSeatCount > 0
      ? { label: `${formatCount(freeSeatCount, 'seat')} left`, color: colors.success }
      : { label: 'Full', color: colors.danger };
  return TAGS_BY_RSVP[session.viewerRsvp] ?? seatsTag;
}

/** The venue or street, or the area when the address is hidden. */
export function getShortPlaceName(session) {
  return session.address?.split(',')[0] ?? session.areaName;
}

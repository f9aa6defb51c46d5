import { colors } from '../../styles/tokens';

export const EVENT_KIND_LABELS = { event: 'Event', competition: 'Competition' };

const TAGS_BY_STATUS = {
  cancelled: { label: 'Cancelled', color: colors.danger },
  running: { label: 'In progress', color: colors.notice },
  past: { label: 'Ended', color: colors.secondary },
};

export const TAGS_BY_REGISTRATION = {
  registered: { label: 'Registered', color: colors.link },
  checkedIn: { label: 'Checked in', color: colors.success },
  waitlisted: { label: 'Waitlisted', color: colors.notice },
  dropped: { label: 'Dropped', color: colors.secondary },
};

/** The event's `status`, or 'running' for a competition between round 1 and its finish, whatever its end time. */
export function getEventStatus({ status, endAt, isCompetitionRunning }, now) {
  if (isCompetitionRunning) {
    return 'running';
  }
  // The server sets `past` in a periodic job, and a cached event keeps its old `status`, so the clock decides too.
  return status === 'upcoming' && now >= new Date(endAt) ? 'past' : status;
}

function getCapacityTag({ entryCap, registrationCount }) {
  if (entryCap === null) {
    return { label: registrationCount > 0 ? `${registrationCount} going` : 'Open', color: colors.success };
  }
  return registrationCount < entryCap
    ? { label: `${registrationCount} / ${entryCap}`, color: colors.success }
    : { label: 'Full', color: colors.danger };
}

/** The one fact that an event's card highlights: its status, the viewer's registration, or its capacity. */
export function getEventTag(event, now) {
  return (
    TAGS_BY_STATUS[getEventStatus(event, now)] ??
    TAGS_BY_REGISTRATION[event.viewerRegistration] ??
    getCapacityTag(event)
  );
}

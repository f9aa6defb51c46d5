import useNow from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import Banner from '../ui/Banner';
import { getEventStatus } from './eventLabels';

function getBannerProps(event, now) {
  const { startAt, viewerRegistration, waitlistPosition, isRegistrationOpen } = event;
  const status = getEventStatus(event, now);
  if (status === 'cancelled') {
    return { icon: 'calendar-remove', color: colors.danger, message: 'This event was cancelled' };
  }
  if (status === 'past') {
    return { icon: 'flag-checkered', color: colors.secondary, message: 'This event has ended' };
  }
  if (status === 'running' && event.isOrganiser) {
    return null;
  }
  if (viewerRegistration === 'removed') {
    return { icon: 'account-remove', color: colors.danger, message: 'The organiser removed your entry' };
  }
  if (viewerRegistration === 'registered' && now < new Date(startAt)) {
    return { icon: 'check-circle', color: colors.success, message: 'You’re registered' };
  }
  if (viewerRegistration === 'waitlisted' && isRegistrationOpen) {
    return {
      icon: 'timer-sand',
      message: `You’re #${waitlistPosition} on the waitlist`,
    };
  }
  if ([null, 'waitlisted'].includes(viewerRegistration) && !isRegistrationOpen) {
    return { icon: 'lock-clock', color: colors.secondary, message: 'Registration has closed' };
  }
  return null;
}

/** The event's status or the viewer's registration, when either needs saying. */
export default function EventStatusBanner({ event }) {
  const bannerProps = getBannerProps(event, useNow());
  return bannerProps && <Banner {...bannerProps} />;
}

import { colors } from '../../styles/tokens';
import { getFirstName } from '../../utils/text';
import Banner from '../ui/Banner';

function getBannerProps({ status, viewerRsvp, viewerWaitlistPosition, canLeave, host, isHost, resultsSavedAt }) {
  if (status === 'cancelled') {
    return { icon: 'calendar-remove', color: colors.danger, message: 'This session was cancelled' };
  }
  const hostName = getFirstName(host.displayName);
  if (status === 'awaitingResults' && viewerRsvp === 'going' && !isHost && !resultsSavedAt) {
    return { icon: 'timer-sand', color: colors.secondary, message: `${hostName} hasn’t recorded the results yet` };
  }
  if (viewerRsvp === 'removed') {
    return { icon: 'account-off', color: colors.danger, message: 'You need an invitation to join this session' };
  }
  const propsByRsvp = {
    invited: { icon: 'email-open', color: colors.heading, message: `${hostName} invited you. Accept to take a seat.` },
    requested: { icon: 'timer-sand', message: `You asked to join. We’ll tell you when ${hostName} answers.` },
    waitlisted: {
      icon: 'human-queue',
      message: `You’re #${viewerWaitlistPosition} on the waitlist. We’ll tell you if a seat frees up.`,
    },
  };
  return canLeave ? propsByRsvp[viewerRsvp] : undefined;
}

/** Explains a cancellation, missing results, or the RSVP of a viewer without a seat. */
export default function SessionStatusBanner({ session }) {
  const bannerProps = getBannerProps(session);
  return bannerProps ? <Banner {...bannerProps} /> : null;
}

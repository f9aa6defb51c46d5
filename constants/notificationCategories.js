import { colors } from '../styles/tokens';

/** By a Notification's `category`. Each is also an Android channel, named by its `label`. */
export const NOTIFICATION_CATEGORIES = {
  messages: { label: 'Messages', icon: 'message-text', color: colors.info },
  invites: { label: 'Invites', icon: 'email-open', color: colors.link },
  reminders: { label: 'Reminders', icon: 'alarm', color: colors.heading },
  results: { label: 'Results', icon: 'trophy', color: colors.notice },
  friends: { label: 'Friends', icon: 'account-heart', color: colors.pink },
  updates: { label: 'Updates', icon: 'calendar-edit', color: colors.success },
};

/** Kinds that their category's icon would misrepresent. */
export const NOTIFICATION_ICONS_BY_KIND = {
  joinRequest: 'account-question',
  joinApproved: 'check-decagram',
  joinDeclined: 'account-cancel',
  membershipApproved: 'account-group',
  waitlistPromoted: 'seat',
  resultDisputed: 'scale-balance',
  roundPaired: 'sword-cross',
  attendeeJoined: 'account-plus',
  attendeeRemoved: 'account-minus',
  sessionCancelled: 'calendar-remove',
  eventPublished: 'calendar-star',
  eventCancelled: 'calendar-remove',
  registrationRemoved: 'account-minus',
  membershipPromoted: 'shield-account',
  membershipRemoved: 'account-minus',
};

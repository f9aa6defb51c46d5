import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { formatCount, getFirstName, joinParts } from '../../utils/text';
import { formatStart } from '../../utils/timeFormats';

const DAYS_PER_WEEK = 7;

export function formatMessageTime(instant) {
  return format(instant, 'HH:mm');
}

/** "Today", "Yesterday", "Tuesday", "4 Jan" or "4 Jan 2026". */
export function formatMessageDay(instant, now) {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  if (dayCount < DAYS_PER_WEEK) {
    return format(instant, 'EEEE');
  }
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

/** The time for today, otherwise the day. */
export function formatInboxTime(instant, now) {
  return differenceInCalendarDays(now, instant) <= 0 ? formatMessageTime(instant) : formatMessageDay(instant, now);
}

export function describeConversation({ otherUser, session, memberCount }, now) {
  if (otherUser) {
    return otherUser.handle ? `@${otherUser.handle}` : '';
  }
  if (session) {
    return joinParts(session.status === 'cancelled' ? 'Cancelled' : formatStart(session, now), `${memberCount} going`);
  }
  return formatCount(memberCount, 'member');
}

export function describeContent({ text }) {
  return text ?? 'Photo';
}

export function describeLastMessage({ kind, lastMessage }, accountId) {
  if (!lastMessage) {
    return 'No messages yet';
  }
  const content = describeContent(lastMessage);
  if (lastMessage.sender.id === accountId) {
    return `You: ${content}`;
  }
  return kind === 'direct' ? content : `${getFirstName(lastMessage.sender.displayName)}: ${content}`;
}

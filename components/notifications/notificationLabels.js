import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const DAYS_PER_WEEK = 7;

/** "Just now", "5 minutes ago", "Thu 18:30" or "14 Jan". */
export function formatAge(createdAt, now) {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (differenceInMinutes(now, createdAt) < 1) {
    return 'Just now';
  }
  if (dayCount === 0) {
    return formatDistanceStrict(createdAt, now, { addSuffix: true });
  }
  return format(createdAt, dayCount < DAYS_PER_WEEK ? 'EEE HH:mm' : 'd MMM');
}

export function getPeriodHeading(createdAt, now) {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  return dayCount < DAYS_PER_WEEK ? 'Last 7 days' : 'Earlier';
}

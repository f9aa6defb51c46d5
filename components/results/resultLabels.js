import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { colors } from '../../styles/tokens';

const HOUR_MS = 3_600_000;

/** The tag of each result, and of a no-show. */
export const RESULT_TAGS = {
  win: { label: 'Win', color: colors.notice },
  loss: { label: 'Loss', color: colors.secondary },
  draw: { label: 'Draw', color: colors.heading },
  unranked: { label: 'Not ranked', color: colors.link },
  noShow: { label: 'No-show', color: colors.danger },
};

export function formatAttendeeName({ displayName }, isViewer) {
  return isViewer ? `${displayName} (you)` : displayName;
}

/** "Final in 31 hours". */
export function formatResultsDeadline(deadlineAt, now) {
  const remainingMs = new Date(deadlineAt) - now;
  if (remainingMs <= 0) {
    return 'Final in a moment';
  }
  const unit = remainingMs < HOUR_MS ? 'minute' : 'hour';
  return `Final in ${formatDistanceStrict(deadlineAt, now, { unit })}`;
}

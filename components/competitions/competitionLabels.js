import { colors } from '../../styles/tokens';
import { formatCount, joinParts } from '../../utils/text';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
const RANK_COLORS = { 1: colors.notice, 2: colors.heading, 3: colors.pink };
const MAX_LISTED_TABLE_COUNT = 6;

/** "1st", "12th", "22nd". */
export function formatRank(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}

export function getRankColor(rank) {
  return RANK_COLORS[rank] ?? colors.secondary;
}

/** "2–1", or "1–1–1" when games were drawn. */
export function formatScore(wins, losses, draws) {
  return [wins, losses, ...(draws > 0 ? [draws] : [])].join('–');
}

/** "2W 1L 0D · 1 bye". */
export function formatMatchRecord({ wins, losses, draws, byeCount }) {
  return joinParts(`${wins}W ${losses}L ${draws}D`, byeCount > 0 && formatCount(byeCount, 'bye'));
}

export function formatTieBreaker(rate) {
  return `${(100 * rate).toFixed(1)}%`;
}

/** "Round 2 of 4". The total is left out once the suggestion is exceeded. */
export function formatRoundProgress({ roundCount, suggestedRoundCount }) {
  return roundCount <= suggestedRoundCount ? `Round ${roundCount} of ${suggestedRoundCount}` : `Round ${roundCount}`;
}

/** "Waiting for tables 2, 5". */
export function formatOutstandingTables({ outstandingTableNumbers: tableNumbers }) {
  if (tableNumbers.length === 0) {
    return 'All results are in';
  }
  return tableNumbers.length > MAX_LISTED_TABLE_COUNT
    ? `Waiting for ${tableNumbers.length} tables`
    : `Waiting for ${tableNumbers.length === 1 ? 'table' : 'tables'} ${tableNumbers.join(', ')}`;
}

export function formatCheckInProgress({ activePlayerCount, registrationCount, suggestedRoundCount }) {
  if (registrationCount === 0) {
    return 'Waiting for the first player to register';
  }
  return joinParts(
    `${activePlayerCount} of ${registrationCount} checked in`,
    registrationCount >= 2 && `${formatCount(suggestedRoundCount, 'round')} suggested`,
  );
}

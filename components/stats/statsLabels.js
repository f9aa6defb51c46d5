import { colors } from '../../styles/tokens';

/** The ranked counts of a Totals or Record object, in chart order. */
export const RECORD_SERIES = [
  { field: 'wins', label: 'Wins', color: colors.notice },
  { field: 'draws', label: 'Draws', color: colors.heading },
  { field: 'losses', label: 'Losses', color: colors.track },
];

export function formatRate(rate) {
  return rate === null ? '—' : `${rate}%`;
}

export function countRankedGames({ wins, losses, draws }) {
  return wins + losses + draws;
}

/** "12W 5L 1D", or "3 played" when no game had a winner. */
export function formatRecord(record) {
  const { wins, losses, draws, played } = record;
  return countRankedGames(record) > 0 ? `${wins}W ${losses}L ${draws}D` : `${played} played`;
}

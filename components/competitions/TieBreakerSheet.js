import { colors } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import Typography from '../ui/Typography';
import { formatRank, formatTieBreaker } from './competitionLabels';

const CRITERIA = [
  { field: 'points', format: String, title: 'Points', subtitle: '3 for a win or a bye, 1 for a draw.' },
  {
    field: 'opponentMatchWinRate',
    format: formatTieBreaker,
    title: 'Opponents’ matches won',
    subtitle: '“Opp.” in the list. Facing stronger opponents ranks you higher.',
  },
  {
    field: 'gameWinRate',
    format: formatTieBreaker,
    title: 'Games won',
    subtitle: 'The player’s own games. Winning 2–0 beats winning 2–1.',
  },
  {
    field: 'opponentGameWinRate',
    format: formatTieBreaker,
    title: 'Opponents’ games won',
    subtitle: 'The opponents’ games, on average.',
  },
];

/** Explains the order of the standings, with the figures of `standing` if it is given. */
export default function TieBreakerSheet({ standing, onClose }) {
  const title = standing ? joinParts(formatRank(standing.rank), standing.user.displayName) : 'How ties are broken';
  return (
    <Sheet title={title} onClose={onClose}>
      {CRITERIA.map(({ field, format, ...text }, index) => (
        <ListRow
          key={field}
          {...text}
          icon={`numeric-${index + 1}`}
          actions={standing && <Typography variant="button">{format(standing[field])}</Typography>}
        />
      ))}
      <Typography variant="caption" color={colors.muted}>
        Each step settles the ties left by the one above. No opponent counts as less than 33.3%, and a bye is a 2–0 win
        with no opponent. If everything is level, whoever registered first is ahead.
      </Typography>
    </Sheet>
  );
}

import { colors } from '../../styles/tokens';
import { formatCount, getFirstName, joinParts } from '../../utils/text';
import Column from '../ui/Column';
import Typography from '../ui/Typography';
import FigureStrip from './FigureStrip';
import GameRecordRow from './GameRecordRow';

/** The viewer's record against `opponent`, overall and per game. */
export default function HeadToHead({ opponent, headToHead: { overall, games } }) {
  if (overall.played === 0) {
    return (
      <Typography color={colors.secondary}>
        You haven’t played {getFirstName(opponent.displayName)} yet. Your record starts with your first session.
      </Typography>
    );
  }
  return (
    <Column gap="sm">
      <FigureStrip
        figures={[
          { label: 'You won', value: overall.wins, color: colors.notice },
          { label: 'Draws', value: overall.draws, color: colors.heading },
          { label: 'They won', value: overall.losses },
        ]}
      />
      <Typography variant="caption" color={colors.muted} align="center">
        {joinParts(
          formatCount(overall.played, 'game'),
          overall.together > 0 && `${overall.together} won or lost together`,
        )}
      </Typography>
      {games.map((game) => (
        <GameRecordRow key={game.gameName} game={game} />
      ))}
    </Column>
  );
}

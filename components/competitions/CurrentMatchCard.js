import { useNavigation } from '@react-navigation/native';
import useCompetitionUpdates from '../../hooks/competitions/useCompetitionUpdates';
import { colors } from '../../styles/tokens';
import { getFirstName, joinParts } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Typography from '../ui/Typography';
import { formatScore } from './competitionLabels';
import { competitionStyles } from './competitionStyles';

function describeOutcome({ opponent, gameWins, gameLosses, gameDraws }) {
  if (!opponent) {
    return 'You sit this round out, and it counts as a win';
  }
  if (gameWins === null) {
    return `Find ${opponent.displayName} and play`;
  }
  const verb = { 1: 'won', 0: 'drew', [-1]: 'lost' }[Math.sign(gameWins - gameLosses)];
  return `You ${verb} ${formatScore(gameWins, gameLosses, gameDraws)}`;
}

export default function CurrentMatchCard({ match, overline = match.title }) {
  const navigation = useNavigation();
  const { eventId, roundNumber, tableNumber, opponent } = match;
  useCompetitionUpdates(eventId);
  const seat = opponent ? [`Table ${tableNumber}`, `vs ${getFirstName(opponent.displayName)}`] : ['Bye'];

  return (
    <Card
      onPress={() => navigation.push('Competition', { eventId })}
      style={[competitionStyles.rowCard, competitionStyles.highlighted]}
    >
      {opponent ? <Avatar user={opponent} /> : <IconTile icon="coffee" isRound />}
      <Column isFlexible>
        <Typography variant="overline" color={colors.heading} numberOfLines={1}>
          {overline}
        </Typography>
        <Typography variant="subheading">{joinParts(`Round ${roundNumber}`, ...seat)}</Typography>
        <Typography variant="caption" color={colors.secondary}>
          {describeOutcome(match)}
        </Typography>
      </Column>
      <Icon name="chevron-right" color={colors.secondary} />
    </Card>
  );
}

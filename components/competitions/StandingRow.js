import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { formatCount, joinParts } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Typography from '../ui/Typography';
import { formatMatchRecord, formatTieBreaker, getRankColor } from './competitionLabels';
import { competitionStyles } from './competitionStyles';

export default function StandingRow({ standing, isViewer, onPress }) {
  const { rank, user, points, isDropped, opponentMatchWinRate } = standing;
  return (
    <Card onPress={onPress} style={[competitionStyles.rowCard, isViewer && competitionStyles.highlighted]}>
      <Typography variant="button" color={getRankColor(rank)} align="center" style={styles.rank}>
        {rank}
      </Typography>
      <Avatar user={user} size={36} />
      <Column isFlexible>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </Typography>
        <Typography variant="caption" color={colors.secondary}>
          {joinParts(isViewer && 'You', formatMatchRecord(standing), isDropped && 'Dropped')}
        </Typography>
      </Column>
      <Column>
        <Typography variant="button" align="right">
          {formatCount(points, 'pt')}
        </Typography>
        <Typography variant="caption" color={colors.secondary} align="right">
          Opp. {formatTieBreaker(opponentMatchWinRate)}
        </Typography>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 22, flexShrink: 0 },
});

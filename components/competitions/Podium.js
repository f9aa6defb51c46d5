import { StyleSheet } from 'react-native';
import { colors, spacing, withOpacity } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import { formatRank, getRankColor } from './competitionLabels';
import { competitionStyles } from './competitionStyles';

function PodiumCard({ standing, isViewer }) {
  const { rank, user, points } = standing;
  const isWinner = rank === 1;
  const color = getRankColor(rank);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${formatRank(rank)}: ${user.displayName}, ${formatCount(points, 'point')}`}
      style={[styles.card, isViewer && competitionStyles.highlighted, isWinner && styles.winner]}
    >
      {isWinner && <Icon name="crown" size={28} color={color} />}
      <Avatar user={user} size={isWinner ? 60 : 48} />
      <Typography variant="heading" color={color}>
        {formatRank(rank)}
      </Typography>
      <Typography variant="captionStrong" align="center" numberOfLines={1}>
        {isViewer ? 'You' : user.displayName}
      </Typography>
      <Typography variant="caption" color={colors.secondary}>
        {formatCount(points, 'pt')}
      </Typography>
    </Card>
  );
}

/** `leaders` holds the first two or three standings. */
export default function Podium({ leaders: [first, second, third], viewerId }) {
  return (
    <Row style={styles.podium}>
      {[second, first, third].filter(Boolean).map((standing) => (
        <PodiumCard key={standing.rank} standing={standing} isViewer={standing.user.id === viewerId} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end' },
  card: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  winner: { borderColor: withOpacity(colors.notice, 0.5) },
});

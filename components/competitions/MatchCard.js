import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Typography from '../ui/Typography';
import { formatScore } from './competitionLabels';
import { competitionStyles } from './competitionStyles';
import TableBadge from './TableBadge';

function PlayerLine({ user, isViewer, wins = null, losses = null }) {
  return (
    <Row>
      <Avatar user={user} size={26} />
      <Typography
        variant={wins < losses ? 'body' : 'bodyStrong'}
        color={wins < losses ? colors.secondary : colors.text}
        numberOfLines={1}
        style={styles.name}
      >
        {isViewer ? `${user.displayName} (you)` : user.displayName}
      </Typography>
      {wins !== null && (
        <Typography variant="button" color={wins > losses ? colors.notice : colors.secondary}>
          {wins}
        </Typography>
      )}
    </Row>
  );
}

function getTag({ playerB, winsA }, isEditable) {
  if (!playerB) {
    return { label: 'Bye', color: colors.heading };
  }
  if (winsA === null) {
    return isEditable ? { label: 'Add score', color: colors.notice } : { label: 'Playing' };
  }
  return null;
}

function describeMatch({ tableNumber, playerA, playerB, winsA, winsB, draws }) {
  const score = winsA === null ? 'No result' : formatScore(winsA, winsB, draws);
  return playerB
    ? joinParts(`Table ${tableNumber}`, `${playerA.displayName} vs ${playerB.displayName}`, score)
    : joinParts('Bye', playerA.displayName);
}

export default function MatchCard({ match, viewerId, onPress }) {
  const { tableNumber, playerA, playerB, winsA, winsB } = match;
  const isViewerMatch = [match.playerAId, match.playerBId].includes(viewerId);
  const tag = getTag(match, Boolean(onPress));
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={describeMatch(match)}
      onPress={onPress}
      style={[competitionStyles.rowCard, isViewerMatch && competitionStyles.highlighted]}
    >
      <TableBadge tableNumber={playerB && tableNumber} />
      <Column isFlexible gap="sm">
        <PlayerLine user={playerA} isViewer={playerA.id === viewerId} wins={winsA} losses={winsB} />
        {playerB && <PlayerLine user={playerB} isViewer={playerB.id === viewerId} wins={winsB} losses={winsA} />}
      </Column>
      {tag && (
        <Column>
          <Tag {...tag} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});

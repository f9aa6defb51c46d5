import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { formatDistance, joinParts } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Typography from '../ui/Typography';

function GamesLine({ icon, color, text }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={color} />
      <Typography variant="caption" color={color} numberOfLines={1}>
        {text}
      </Typography>
    </Row>
  );
}

/** `player` is a Discover row, or a map pin, which has no friendship or games. */
function PlayerCard({ player }) {
  const navigation = useNavigation();
  const { user, distanceKm, isApproximate = true, isFriend, matchedGame, commonGames, commonGameCount } = player;
  const distanceText = distanceKm !== null && formatDistance(distanceKm, { isApproximate });

  return (
    <Card onPress={() => navigation.push('UserProfile', { userId: user.id })} style={styles.card}>
      <Avatar user={user} size={52} />
      <Column isFlexible>
        <Row style={styles.title}>
          <Typography variant="subheading" numberOfLines={1}>
            {user.displayName}
          </Typography>
          {isFriend && <Tag label="Friend" color={colors.link} />}
        </Row>
        <Typography variant="caption" color={colors.muted} numberOfLines={1}>
          {joinParts(`@${user.handle}`, distanceText)}
        </Typography>
        {Boolean(matchedGame) && <GamesLine icon="chess-pawn" color={colors.notice} text={`Plays ${matchedGame}`} />}
        {commonGameCount > 0 && (
          <GamesLine
            icon="cards-playing"
            color={colors.heading}
            text={`${commonGameCount} in common: ${commonGames.join(', ')}`}
          />
        )}
      </Column>
    </Card>
  );
}

export default memo(PlayerCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  title: { justifyContent: 'space-between' },
});

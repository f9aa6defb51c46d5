import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import useNow from '../../hooks/useNow';
import useViewerId from '../../hooks/useViewerId';
import { colors, spacing, withOpacity } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { formatStart } from '../../utils/timeFormats';
import { formatInterval, getSessionTag, getShortPlaceName } from '../sessions/sessionLabels';
import AvatarStack from '../ui/AvatarStack';
import Card from '../ui/Card';
import GameCover from '../ui/GameCover';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Typography from '../ui/Typography';

const COVER_FADE = [withOpacity(colors.page, 0), withOpacity(colors.page, 0.6)];

/** The large card of the first upcoming session. */
export default function NextSessionCard({ session }) {
  const navigation = useNavigation();
  const now = useNow();
  const viewerId = useViewerId();

  return (
    <Card onPress={() => navigation.push('SessionDetail', { sessionId: session.id })} style={styles.card}>
      <View style={styles.banner}>
        <GameCover name={session.gameName} gameType={session.gameType} />
        <LinearGradient colors={COVER_FADE} style={StyleSheet.absoluteFill} />
        <Typography variant="overline">{formatStart(session, now)}</Typography>
        <Typography variant="title" numberOfLines={2}>
          {session.gameName}
        </Typography>
      </View>
      <Row style={styles.details}>
        <AvatarStack users={session.attendeePreview} />
        <Typography variant="caption" color={colors.secondary} numberOfLines={1} style={styles.place}>
          {joinParts(session.intervalWeeks && formatInterval(session.intervalWeeks), getShortPlaceName(session))}
        </Typography>
        <Tag {...getSessionTag(session, viewerId)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden', borderColor: colors.emphasisedBorder },
  banner: { minHeight: 148, justifyContent: 'flex-end', padding: spacing.md, paddingRight: 110 },
  details: { padding: spacing.md },
  place: { flex: 1 },
});

import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import AvatarStack from './AvatarStack';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Tag from './Tag';
import Typography from './Typography';

export const LISTING_COVER_SIZE = 76;

// In a narrower window the avatars would truncate `detail`.
const MIN_WIDTH_FOR_AVATARS = 360;

/** The list card of a session, event, store or group. `tag` is an optional `{label, color}`. */
export default function ListingCard({ cover, overline, overlineColor, title, users = [], detail, tag, onPress }) {
  const { width } = useWindowDimensions();
  return (
    <Card onPress={onPress} style={styles.card}>
      {cover}
      <Column isFlexible style={styles.text}>
        <Typography variant="overline" color={overlineColor} numberOfLines={1}>
          {overline}
        </Typography>
        <Typography variant="subheading" numberOfLines={2}>
          {title}
        </Typography>
        <Row gap="xs">
          {users.length > 0 && width >= MIN_WIDTH_FOR_AVATARS && <AvatarStack users={users} />}
          <Typography variant="caption" color={colors.secondary} numberOfLines={1} style={styles.detail}>
            {detail}
          </Typography>
          {tag && <Tag {...tag} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md - 2 },
  text: { gap: 2 },
  detail: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { NOTIFICATION_CATEGORIES, NOTIFICATION_ICONS_BY_KIND } from '../../constants/notificationCategories';
import { colors, radii, spacing, withOpacity } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import { formatAge } from './notificationLabels';

export default function NotificationRow({ notification, now, onPress }) {
  const { kind, title, body, read, createdAt } = notification;
  const category = NOTIFICATION_CATEGORIES[notification.category] ?? NOTIFICATION_CATEGORIES.updates;
  const age = formatAge(createdAt, now);

  return (
    <Card
      aria-label={joinParts(!read && 'Unread', title, body, age)}
      onPress={onPress}
      style={[styles.card, !read && styles.unreadCard]}
    >
      <IconTile icon={NOTIFICATION_ICONS_BY_KIND[kind] ?? category.icon} color={category.color} size={44} isRound />
      <Column isFlexible>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="caption" color={colors.secondary} numberOfLines={3}>
          {body}
        </Typography>
        <Row gap="xs" style={styles.details}>
          <Typography variant="tag" color={category.color}>
            {category.label}
          </Typography>
          <Typography variant="tag" color={colors.muted}>
            · {age}
          </Typography>
        </Row>
      </Column>
      <View style={[styles.dot, !read && styles.unreadDot]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.md },
  unreadCard: { backgroundColor: withOpacity(colors.selected, 0.28), borderColor: colors.emphasisedBorder },
  details: { marginTop: spacing.xs },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.link },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotificationCount } from '../../hooks/notifications/notificationQueries';
import { colors, spacing } from '../../styles/tokens';
import CountBadge from '../ui/CountBadge';
import IconButton from '../ui/IconButton';

export default function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <View>
      <IconButton
        icon="bell"
        label={unreadCount ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        color={colors.selected}
        onPress={() => navigation.navigate('Notifications')}
        style={styles.button}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.text },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});

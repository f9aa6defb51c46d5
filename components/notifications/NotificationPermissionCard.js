import { StyleSheet } from 'react-native';
import useNotificationPermission from '../../hooks/notifications/useNotificationPermission';
import { colors, spacing } from '../../styles/tokens';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

/** Renders nothing while the device may show notifications. */
export default function NotificationPermissionCard() {
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission.isGranted) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon="bell-off"
        iconColor={colors.notice}
        title="Notifications are off"
        subtitle="Turn them on for game reminders, invites and messages."
      />
      <Button
        label={permission.canAskAgain ? 'Turn on notifications' : 'Open phone settings'}
        isCompact
        onPress={() => requestPermission()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});

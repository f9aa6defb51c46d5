import Screen from '../../components/layout/Screen';
import { getPeriodHeading } from '../../components/notifications/notificationLabels';
import NotificationPermissionCard from '../../components/notifications/NotificationPermissionCard';
import NotificationRow from '../../components/notifications/NotificationRow';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import { useMarkAllRead, useOpenNotification } from '../../hooks/notifications/notificationMutations';
import { useNotifications } from '../../hooks/notifications/notificationQueries';
import useNow from '../../hooks/useNow';
import { colors } from '../../styles/tokens';

export default function NotificationsScreen({ navigation }) {
  const notificationsQuery = useNotifications();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const now = useNow();

  const markAllButton = notificationsQuery.data?.unreadCount > 0 && (
    <IconButton
      icon="check-all"
      label="Mark all read"
      color={markAllRead.isPending ? colors.muted : colors.link}
      aria-busy={markAllRead.isPending}
      disabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );

  return (
    <Screen title="Notifications" actions={markAllButton}>
      <QueryList
        query={notificationsQuery}
        header={<NotificationPermissionCard />}
        getRows={({ items }) => insertHeadings(items, ({ createdAt }) => getPeriodHeading(createdAt, now))}
        renderRow={(notification) => (
          <NotificationRow notification={notification} now={now} onPress={() => openNotification(notification)} />
        )}
        emptyState={
          <EmptyState
            icon="bell"
            title="Nothing new yet"
            message="Invites, reminders and results appear here."
            action={{ label: 'Find a game', onPress: () => navigation.popTo('Tabs', { screen: 'Map' }) }}
          />
        }
      />
    </Screen>
  );
}

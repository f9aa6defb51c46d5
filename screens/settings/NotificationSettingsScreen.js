import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import NotificationSwitch from '../../components/settings/NotificationSwitch';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Typography from '../../components/ui/Typography';
import { useDevice } from '../../context/DeviceContext';
import useOwnProfile from '../../hooks/profile/useOwnProfile';
import { colors } from '../../styles/tokens';

const CATEGORY_ROWS = {
  messages: { icon: 'forum', iconColor: colors.link, label: 'Messages', description: 'Direct and group chats' },
  invites: {
    icon: 'email-open',
    iconColor: colors.pink,
    label: 'Invites and requests',
    description: 'Seats, waitlists and groups',
  },
  reminders: { icon: 'alarm', label: 'Reminders', description: 'A day and an hour before' },
  results: { icon: 'trophy', iconColor: colors.notice, label: 'Results', description: 'Scores and pairings' },
  friends: { icon: 'account-multiple', iconColor: colors.success, label: 'Friends', description: 'Friend requests' },
  updates: {
    icon: 'calendar-edit',
    iconColor: colors.info,
    label: 'Updates',
    description: 'Changes, cancellations and new events',
  },
};

export default function NotificationSettingsScreen() {
  const { links } = useDevice();
  const { notificationSettings } = useOwnProfile().data;

  return (
    <Screen title="Notifications">
      <ScrollContent>
        <Typography color={colors.secondary}>
          Choose what alerts your phone. Everything still shows under the bell.
        </Typography>
        <Card>
          {Object.entries(CATEGORY_ROWS).map(([category, row]) => (
            <NotificationSwitch key={category} category={category} settings={notificationSettings} {...row} />
          ))}
        </Card>
        <Card>
          <ListRow
            icon="cellphone-cog"
            iconColor={colors.muted}
            title="Not getting alerts?"
            subtitle="Allow them in your phone’s settings"
            onPress={() => links.openSettings()}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

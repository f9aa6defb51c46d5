import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import NotificationSwitch from '../../components/settings/NotificationSwitch';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Typography from '../../components/ui/Typography';
import { NOTIFICATION_CATEGORIES } from '../../constants/notificationCategories';
import { useDevice } from '../../context/DeviceContext';
import useOwnProfile from '../../hooks/profile/useOwnProfile';
import { colors } from '../../styles/tokens';

const CATEGORY_DESCRIPTIONS = {
  messages: 'Direct and group chats',
  invites: 'Invitations, requests and waitlists',
  reminders: 'A day and an hour before',
  results: 'Scores and pairings',
  friends: 'Friend requests',
  updates: 'Changes, cancellations and new events',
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
          {Object.entries(NOTIFICATION_CATEGORIES).map(([category, { label, icon, color }]) => (
            <NotificationSwitch
              key={category}
              category={category}
              settings={notificationSettings}
              label={label}
              description={CATEGORY_DESCRIPTIONS[category]}
              icon={icon}
              iconColor={color}
            />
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

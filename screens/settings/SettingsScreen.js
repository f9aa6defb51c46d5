import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import AccountSection from '../../components/settings/AccountSection';
import LocationSharingSection from '../../components/settings/LocationSharingSection';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import useOwnProfile from '../../hooks/profile/useOwnProfile';
import { colors } from '../../styles/tokens';

function describeNotificationSettings(settings) {
  const disabledCount = Object.values(settings).filter((isEnabled) => !isEnabled).length;
  return disabledCount === 0 ? 'All on' : `${disabledCount} turned off`;
}

export default function SettingsScreen({ navigation }) {
  const profileQuery = useOwnProfile();
  const { locationSharing, notificationSettings } = profileQuery.data;

  return (
    <Screen title="Settings">
      <ScrollContent query={profileQuery}>
        <LocationSharingSection value={locationSharing} />
        <Card>
          <ListRow
            icon="bell"
            iconColor={colors.notice}
            title="Notifications"
            subtitle={describeNotificationSettings(notificationSettings)}
            onPress={() => navigation.push('NotificationSettings')}
          />
          <ListRow
            icon="account-cancel"
            iconColor={colors.pink}
            title="Blocked users"
            subtitle="People who can’t see or message you"
            onPress={() => navigation.push('BlockedUsers')}
          />
          <ListRow
            icon="information"
            iconColor={colors.info}
            title="About"
            subtitle="Guidelines, privacy and support"
            onPress={() => navigation.push('About')}
          />
        </Card>
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}

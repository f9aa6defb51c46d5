import QueryScreen from '../../components/layout/QueryScreen';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import CollectionShelf from '../../components/profile/CollectionShelf';
import OwnProfile from '../../components/profile/OwnProfile';
import ProfileActions from '../../components/profile/ProfileActions';
import ProfileHeader from '../../components/profile/ProfileHeader';
import TotalsStrip from '../../components/profile/TotalsStrip';
import HeadToHead from '../../components/stats/HeadToHead';
import MenuButton from '../../components/ui/MenuButton';
import Section from '../../components/ui/Section';
import Typography from '../../components/ui/Typography';
import useUserProfile from '../../hooks/profile/useUserProfile';
import useSafetyActions from '../../hooks/safety/useSafetyActions';
import { colors } from '../../styles/tokens';

function ProfileMenu({ user }) {
  const safetyActions = useSafetyActions({ targetKind: 'user', targetId: user.id, user });
  return <MenuButton title={user.displayName} actions={safetyActions} />;
}

export default function UserProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const profileQuery = useUserProfile(userId);

  function renderProfile(user) {
    if (user.friendState === 'self') {
      return (
        <Screen title="Profile">
          <OwnProfile />
        </Screen>
      );
    }
    return (
      <Screen title="Profile" actions={<ProfileMenu user={user} />}>
        <ScrollContent query={profileQuery}>
          <ProfileHeader user={user} />
          <ProfileActions user={user} />
          <TotalsStrip totals={user.stats} />
          <CollectionShelf
            items={user.collectionPreview}
            totalCount={user.collectionCount}
            onOpen={() => navigation.push('UserCollection', { userId })}
            emptyState={<Typography color={colors.secondary}>No games on their shelf yet.</Typography>}
          />
          <Section title="Head-to-head">
            <HeadToHead opponent={user} headToHead={user.headToHead} />
          </Section>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <QueryScreen query={profileQuery} title="Profile">
      {renderProfile}
    </QueryScreen>
  );
}

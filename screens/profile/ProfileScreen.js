import ScrollContent from '../../components/layout/ScrollContent';
import TabScreen from '../../components/layout/TabScreen';
import ProfileHeader from '../../components/profile/ProfileHeader';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import useSignOut from '../../hooks/auth/useSignOut';
import useOwnProfile from '../../hooks/profile/useOwnProfile';

export default function ProfileScreen({ navigation }) {
  const profileQuery = useOwnProfile();
  const signOut = useSignOut();

  return (
    <TabScreen title="Profile">
      <ScrollContent query={profileQuery}>
        <ProfileHeader user={profileQuery.data} />
        <Card>
          <ListRow icon="pencil" title="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        </Card>
        <Button variant="danger" icon="logout" label="Sign out" onPress={signOut} />
      </ScrollContent>
    </TabScreen>
  );
}

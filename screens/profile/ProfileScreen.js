import TabScreen from '../../components/layout/TabScreen';
import OwnProfile from '../../components/profile/OwnProfile';

export default function ProfileScreen() {
  return (
    <TabScreen title="Profile">
      <OwnProfile />
    </TabScreen>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ProfileScreen from '../screens/profile/ProfileScreen';
import ScheduleScreen from '../screens/schedule/ScheduleScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={(tabBarProps) => <TabBar {...tabBarProps} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Plans" component={ScheduleScreen} options={{ tabBarIconName: 'calendar-star' }} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ tabBarIconName: 'account-circle' }} />
    </Tab.Navigator>
  );
}

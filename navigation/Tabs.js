import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useUnreadMessageCount from '../hooks/chat/useUnreadMessageCount';
import InboxScreen from '../screens/chat/InboxScreen';
import DiscoverScreen from '../screens/discover/DiscoverScreen';
import MapScreen from '../screens/map/MapScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import ScheduleScreen from '../screens/schedule/ScheduleScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function Tabs() {
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator tabBar={(tabBarProps) => <TabBar {...tabBarProps} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} options={{ tabBarIconName: 'map-marker-radius' }} />
      <Tab.Screen name="Discover" component={DiscoverScreen} options={{ tabBarIconName: 'compass' }} />
      <Tab.Screen name="Plans" component={ScheduleScreen} options={{ tabBarIconName: 'calendar-star' }} />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarIconName: 'forum', tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ tabBarIconName: 'account-circle' }} />
    </Tab.Navigator>
  );
}

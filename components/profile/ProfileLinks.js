import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useCommunities from '../../hooks/groups/useCommunities';
import { colors, spacing } from '../../styles/tokens';
import { formatCount, joinParts } from '../../utils/text';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

const VERBS_BY_RESULT = { win: 'won', loss: 'lost', draw: 'drew', unranked: 'played' };

function describeLastGame(lastGame) {
  return lastGame ? `Last game: ${VERBS_BY_RESULT[lastGame.result]} ${lastGame.gameName}` : 'Your wins and losses';
}

function describeFriends({ friendCount, incomingCount }) {
  const counts = joinParts(
    friendCount > 0 && formatCount(friendCount, 'friend'),
    incomingCount > 0 && formatCount(incomingCount, 'request'),
  );
  return counts || 'Find the people you play with';
}

function describeCommunities({ groups = [], followedStores = [] }) {
  const [first, ...others] = [...groups, ...followedStores];
  if (!first) {
    return 'Join a club or follow a store';
  }
  return others.length > 0 ? `${first.name} and ${others.length} more` : first.name;
}

/** The user's own sections. `account` is GET /me; `record` is GET /users/:id, and is empty until it loads. */
export default function ProfileLinks({ account, record = {} }) {
  const navigation = useNavigation();
  const { data: communities = {} } = useCommunities();

  const links = [
    account.storeId && {
      icon: 'storefront',
      iconColor: colors.pink,
      title: 'Your store',
      subtitle: communities.store?.name,
      onPress: () => navigation.push('StorePage', { storeId: account.storeId }),
    },
    {
      icon: 'chart-donut',
      iconColor: colors.notice,
      title: 'Stats',
      subtitle: describeLastGame(record.lastGame),
      onPress: () => navigation.push('Stats'),
    },
    {
      icon: 'account-multiple',
      iconColor: colors.heading,
      title: 'Friends',
      subtitle: describeFriends(record),
      onPress: () => navigation.push('Friends'),
    },
    {
      icon: 'account-group',
      iconColor: colors.info,
      title: 'Groups and stores',
      subtitle: describeCommunities(communities),
      onPress: () => navigation.push('Communities'),
    },
    {
      icon: 'account-edit',
      iconColor: colors.link,
      title: 'Edit profile',
      subtitle: 'Photo, name, bio and home area',
      onPress: () => navigation.push('EditProfile'),
    },
    {
      icon: 'cog',
      iconColor: colors.secondary,
      title: 'Settings',
      subtitle: `Location: ${account.locationSharing}`,
      onPress: () => navigation.push('Settings'),
    },
  ];

  return (
    <Card style={styles.card}>
      {links.filter(Boolean).map((link) => (
        <ListRow key={link.title} {...link} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});

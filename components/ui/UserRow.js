import { useNavigation } from '@react-navigation/native';
import Avatar from './Avatar';
import ListRow from './ListRow';

/** A `ListRow` for a UserSummary. It opens the profile unless `onPress` is given. A deleted user has no handle. */
export default function UserRow({ user, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={user.handle && `@${user.handle}`}
      onPress={user.handle ? () => navigation.push('UserProfile', { userId: user.id }) : undefined}
      {...rowProps}
    />
  );
}

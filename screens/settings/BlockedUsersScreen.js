import Screen from '../../components/layout/Screen';
import BlockedUserRow from '../../components/settings/BlockedUserRow';
import EmptyState from '../../components/ui/EmptyState';
import QueryList from '../../components/ui/QueryList';
import useBlockedUsers from '../../hooks/safety/useBlockedUsers';

export default function BlockedUsersScreen() {
  const blockedUsersQuery = useBlockedUsers();
  return (
    <Screen title="Blocked users">
      <QueryList
        query={blockedUsersQuery}
        renderRow={(user) => <BlockedUserRow user={user} />}
        emptyState={
          <EmptyState
            icon="shield-check"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile. They won’t be told."
          />
        }
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useFriends from '../../hooks/friends/useFriends';
import { colors } from '../../styles/tokens';
import SearchField from '../form/SearchField';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import Icon from '../ui/Icon';
import QueryList from '../ui/QueryList';
import UserRow from '../ui/UserRow';

function NoFriendsState({ hasSearchText, hasFriends }) {
  const navigation = useNavigation();
  if (hasSearchText) {
    return <EmptyState icon="account-search" title="No friend by that name" message="Try their handle instead." />;
  }
  return (
    <EmptyState
      icon="account-multiple"
      title={hasFriends ? 'All your friends are already in' : 'No friends yet'}
      message="Add the people you play with, then pick them here."
      action={{ label: 'Find friends', onPress: () => navigation.push('Friends') }}
    />
  );
}

/** A searchable list of the user's friends with checkboxes, without `excludedIds`. It fills a screen's body. */
export default function FriendPicker({ selectedIds, onChange, excludedIds = [] }) {
  const [text, setText] = useState('');
  const friendsQuery = useFriends(text);

  function renderFriend(friend) {
    const isSelected = selectedIds.includes(friend.id);
    return (
      <UserRow
        user={friend}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? selectedIds.filter((id) => id !== friend.id) : [...selectedIds, friend.id])
        }
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
            size={26}
            color={isSelected ? colors.link : colors.muted}
          />
        }
      />
    );
  }

  return (
    <Column isFlexible>
      <SearchField value={text} onChange={setText} label="Search friends" />
      <QueryList
        query={friendsQuery}
        getRows={({ items }) => items.filter((friend) => !excludedIds.includes(friend.id))}
        renderRow={renderFriend}
        emptyState={
          <NoFriendsState hasSearchText={text.trim() !== ''} hasFriends={friendsQuery.data?.friendCount > 0} />
        }
      />
    </Column>
  );
}

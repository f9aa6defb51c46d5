import { useState } from 'react';
import SearchField from '../../components/form/SearchField';
import FriendRow from '../../components/friends/FriendRow';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import Skeleton from '../../components/ui/Skeleton';
import useFriends from '../../hooks/friends/useFriends';
import usePlayerSearch from '../../hooks/friends/usePlayerSearch';

const SKELETON = <Skeleton heights={[48, 48, 48, 48, 48]} />;

const createRows = (users, friendState) => users.map((user) => ({ id: user.id, user, friendState }));
const renderRow = (row) => <FriendRow user={row.user} friendState={row.friendState} matchedGame={row.matchedGame} />;

function getFriendRows({ items, incoming, outgoing, friendCount, incomingCount, outgoingCount }) {
  const headingsByState = {
    incoming: `Requests · ${incomingCount}`,
    outgoing: `Sent · ${outgoingCount}`,
    friends: `Friends · ${friendCount}`,
  };
  const rows = [
    ...createRows(incoming, 'incoming'),
    ...createRows(outgoing, 'outgoing'),
    ...createRows(items, 'friends'),
  ];
  return insertHeadings(rows, (row) => headingsByState[row.friendState]);
}

/** The matching friends, then the other `players` with the state of any open request. */
function getSearchRows(players, { items: friends = [], incoming = [], outgoing = [] } = {}) {
  const friendRows = createRows(friends, 'friends');
  const knownRows = [...friendRows, ...createRows(incoming, 'incoming'), ...createRows(outgoing, 'outgoing')];
  const statesById = new Map(knownRows.map((row) => [row.id, row.friendState]));
  const playerRows = players
    .filter(({ id, isFriend }) => !isFriend && statesById.get(id) !== 'friends')
    .map(({ id, user, matchedGame }) => ({ id, user, matchedGame, friendState: statesById.get(id) ?? 'none' }));
  return insertHeadings([...friendRows, ...playerRows], (row) =>
    row.friendState === 'friends' ? 'Your friends' : 'Players',
  );
}

function FriendList() {
  const friendsQuery = useFriends();
  return (
    <QueryList
      query={friendsQuery}
      getRows={getFriendRows}
      renderRow={renderRow}
      skeleton={SKELETON}
      emptyState={
        <EmptyState
          icon="account-multiple"
          title="No friends yet"
          message="Search above for the people you play with, then invite them to your table."
        />
      }
    />
  );
}

function SearchResults({ text }) {
  const friendsQuery = useFriends(text);
  const playersQuery = usePlayerSearch(text);
  return (
    <QueryList
      query={playersQuery}
      getRows={({ items }) => getSearchRows(items, friendsQuery.data)}
      renderRow={renderRow}
      skeleton={SKELETON}
      emptyState={
        <EmptyState
          icon="account-search"
          title="No one by that name"
          message="Check the spelling, or try their handle."
        />
      }
    />
  );
}

export default function FriendsScreen() {
  const [text, setText] = useState('');
  return (
    <Screen title="Friends">
      <SearchField value={text} onChange={setText} label="Find a player" placeholder="Find by name or handle" />
      {text.trim() ? <SearchResults text={text} /> : <FriendList />}
    </Screen>
  );
}

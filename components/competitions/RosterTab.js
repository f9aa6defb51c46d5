import { useState } from 'react';
import { useRoster } from '../../hooks/competitions/competitionQueries';
import { getNameKey } from '../../utils/collectionItems';
import SearchField from '../form/SearchField';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import QueryList from '../ui/QueryList';
import CheckInAllButton from './CheckInAllButton';
import { competitionStyles } from './competitionStyles';
import RosterRow from './RosterRow';

const MIN_SEARCHABLE_ENTRY_COUNT = 9;

export default function RosterTab({ competition }) {
  const query = useRoster(competition.eventId);
  const [searchText, setSearchText] = useState('');
  const searchKey = getNameKey(searchText);
  const isMatch = ({ user }) => getNameKey(`${user.displayName} @${user.handle}`).includes(searchKey);
  const registeredCount = query.data?.items.filter(({ state }) => state === 'registered').length;

  const canCheckInAll = competition.status === 'checkIn' && registeredCount > 1 && !searchKey;
  const header = (
    <Column style={competitionStyles.listHeader}>
      <CheckInAllButton eventId={competition.eventId} playerCount={registeredCount} />
    </Column>
  );

  return (
    <>
      {competition.registrationCount >= MIN_SEARCHABLE_ENTRY_COUNT && (
        <SearchField label="Search players" value={searchText} onChange={setSearchText} />
      )}
      <QueryList
        query={query}
        header={canCheckInAll ? header : null}
        getRows={({ items }) => items.filter(isMatch)}
        keyExtractor={(entry) => entry.user.id}
        renderRow={(entry) => <RosterRow eventId={competition.eventId} entry={entry} />}
        emptyState={
          searchKey ? (
            <EmptyState icon="magnify" title="No such player" message="Only registered players are listed." isCompact />
          ) : (
            <EmptyState
              icon="account-group"
              title="No one has registered yet"
              message="Share the event. Players appear here as they register."
            />
          )
        }
      />
    </>
  );
}

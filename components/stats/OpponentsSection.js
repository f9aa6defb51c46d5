import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useHeadToHead } from '../../hooks/stats/statsQueries';
import { sizes } from '../../styles/tokens';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import QueryBoundary from '../ui/QueryBoundary';
import Section from '../ui/Section';
import Sheet from '../ui/Sheet';
import Skeleton from '../ui/Skeleton';
import HeadToHead from './HeadToHead';
import RecordRow from './RecordRow';

function HeadToHeadSheet({ opponent, filters, onClose }) {
  const navigation = useNavigation();
  const headToHeadQuery = useHeadToHead(opponent.id, filters);

  function openProfile() {
    onClose();
    navigation.push('UserProfile', { userId: opponent.id });
  }

  return (
    <Sheet title={`You vs ${opponent.displayName}`} onClose={onClose}>
      <QueryBoundary query={headToHeadQuery} isCompact skeleton={<Skeleton heights={[72, 48, 48]} isPadded={false} />}>
        {(headToHead) => <HeadToHead opponent={opponent} headToHead={headToHead} />}
      </QueryBoundary>
      <Button label="View profile" variant="secondary" onPress={openProfile} />
    </Sheet>
  );
}

/** The players met most often within `filters`. A deleted user has no handle and no breakdown by game. */
export default function OpponentsSection({ opponents, filters }) {
  const [selectedUser, setSelectedUser] = useState(null);
  if (opponents.length === 0) {
    return null;
  }
  return (
    <Section title="Head-to-head">
      {opponents.map(({ user, ...record }) => (
        <RecordRow
          key={user.id}
          leading={<Avatar user={user} size={sizes.touchTarget} />}
          title={user.displayName}
          record={record}
          onPress={user.handle ? () => setSelectedUser(user) : undefined}
        />
      ))}
      {selectedUser && (
        <HeadToHeadSheet opponent={selectedUser} filters={filters} onClose={() => setSelectedUser(null)} />
      )}
    </Section>
  );
}

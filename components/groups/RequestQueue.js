import { useNavigation } from '@react-navigation/native';
import useGroupMembers from '../../hooks/groups/useGroupMembers';
import Card from '../ui/Card';
import QueryBoundary from '../ui/QueryBoundary';
import Section from '../ui/Section';
import Skeleton from '../ui/Skeleton';
import ApproveAllButton from './ApproveAllButton';
import RequestRow from './RequestRow';

const PREVIEW_COUNT = 3;

/** The oldest requests, for an organiser. The members screen lists them all. */
export default function RequestQueue({ group }) {
  const navigation = useNavigation();
  const requestsQuery = useGroupMembers(group.id, { state: 'requested' });
  const showAllAction = { label: 'See all', onPress: () => navigation.push('GroupMembers', { groupId: group.id }) };

  return (
    <Section
      title={`Asking to join · ${group.pendingRequestCount}`}
      action={group.pendingRequestCount > PREVIEW_COUNT && showAllAction}
    >
      <Card>
        <QueryBoundary query={requestsQuery} skeleton={<Skeleton heights={[16]} />} isCompact>
          {({ items }) =>
            items.slice(0, PREVIEW_COUNT).map(({ user }) => <RequestRow key={user.id} groupId={group.id} user={user} />)
          }
        </QueryBoundary>
        {group.pendingRequestCount > 1 && <ApproveAllButton group={group} />}
      </Card>
    </Section>
  );
}

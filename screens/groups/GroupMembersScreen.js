import { useState } from 'react';
import SearchField from '../../components/form/SearchField';
import ApproveAllButton from '../../components/groups/ApproveAllButton';
import MemberRow from '../../components/groups/MemberRow';
import RequestRow from '../../components/groups/RequestRow';
import QueryScreen from '../../components/layout/QueryScreen';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import Skeleton from '../../components/ui/Skeleton';
import useGroup from '../../hooks/groups/useGroup';
import useGroupMembers from '../../hooks/groups/useGroupMembers';

const SKELETON_HEIGHTS = [48, 48, 48, 48, 48, 48];

function getHeading(group, { state, role }) {
  if (state === 'requested') {
    return `Asking to join · ${group.pendingRequestCount}`;
  }
  return role === 'organiser'
    ? `Organisers · ${group.organiserCount}`
    : `Members · ${group.memberCount - group.organiserCount}`;
}

function buildRows(group, members) {
  const rows = members.map((member) => ({ ...member, id: member.user.id, kind: member.state }));
  return insertHeadings(rows, (member) => getHeading(group, member));
}

export default function GroupMembersScreen({ route }) {
  const { groupId } = route.params;
  const [searchText, setSearchText] = useState('');
  const groupQuery = useGroup(groupId);
  const membersQuery = useGroupMembers(groupId, { searchText });

  return (
    <QueryScreen query={groupQuery} title="Members">
      {(group) => (
        <Screen title={group.name}>
          <SearchField value={searchText} onChange={setSearchText} label="Search members" />
          <QueryList
            query={membersQuery}
            header={group.pendingRequestCount > 1 && !searchText ? <ApproveAllButton group={group} /> : null}
            getRows={({ items }) => buildRows(group, items)}
            // The keys stop a recycled cell from carrying an open menu or a pending mutation over to another user.
            renderRow={(member) =>
              member.state === 'requested' ? (
                <RequestRow key={member.id} groupId={groupId} user={member.user} />
              ) : (
                <MemberRow key={member.id} group={group} member={member} />
              )
            }
            skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}
            emptyState={
              <EmptyState icon="account-search" title="No members found" message="Try another name or handle." />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

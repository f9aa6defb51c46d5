import { format } from 'date-fns/format';
import useViewerId from '../../hooks/useViewerId';
import { joinParts } from '../../utils/text';
import Tag from '../ui/Tag';
import UserRow from '../ui/UserRow';
import MemberMenu from './MemberMenu';

export default function MemberRow({ group, member }) {
  const { user, joinedAt } = member;
  const isViewer = useViewerId() === user.id;

  return (
    <UserRow
      user={user}
      subtitle={joinParts(`@${user.handle}`, `since ${format(joinedAt, 'MMM yyyy')}`)}
      actions={isViewer ? <Tag label="You" /> : group.canManageMembers && <MemberMenu group={group} member={member} />}
    />
  );
}

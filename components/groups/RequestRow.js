import { useApproveMember, useRemoveMember } from '../../hooks/groups/groupMutations';
import JoinRequestRow from '../listings/JoinRequestRow';

export default function RequestRow({ groupId, user }) {
  const approveMember = useApproveMember(groupId, user);
  const removeMember = useRemoveMember(groupId, user);

  return (
    <JoinRequestRow
      user={user}
      isBusy={approveMember.isPending || removeMember.isPending}
      onApprove={() => approveMember.mutate()}
      onDecline={() => removeMember.mutate()}
    />
  );
}

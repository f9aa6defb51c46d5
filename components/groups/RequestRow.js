import { useApproveMember, useRemoveMember } from '../../hooks/groups/groupMutations';
import { colors } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import UserRow from '../ui/UserRow';

export default function RequestRow({ groupId, user }) {
  const approveMember = useApproveMember(groupId, user);
  const removeMember = useRemoveMember(groupId, user);
  const isBusy = approveMember.isPending || removeMember.isPending;

  return (
    <UserRow
      user={user}
      actions={
        <>
          <IconButton
            icon="close"
            label={`Decline ${user.displayName}`}
            color={colors.muted}
            disabled={isBusy}
            onPress={() => removeMember.mutate()}
          />
          <IconButton
            icon="check"
            label={`Approve ${user.displayName}`}
            variant="primary"
            disabled={isBusy}
            onPress={() => approveMember.mutate()}
          />
        </>
      }
    />
  );
}

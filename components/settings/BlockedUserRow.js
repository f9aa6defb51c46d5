import useSafetyActions from '../../hooks/safety/useSafetyActions';
import useUnblockUser from '../../hooks/safety/useUnblockUser';
import { requestConfirmation } from '../../state/dialogStore';
import { colors } from '../../styles/tokens';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import UserRow from '../ui/UserRow';

export default function BlockedUserRow({ user }) {
  const unblockUser = useUnblockUser();
  const [reportAction] = useSafetyActions({ targetKind: 'user', targetId: user.id, user });

  async function confirmUnblock() {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${user.displayName}?`,
      message: 'You’ll be able to find and message each other again. Friendships and seats don’t come back.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) {
      unblockUser.mutate(user);
    }
  }

  return (
    <UserRow
      user={user}
      onPress={undefined}
      actions={
        <>
          <IconButton
            icon="flag-outline"
            label={`Report ${user.displayName}`}
            color={colors.muted}
            onPress={reportAction?.onPress}
          />
          <Button
            isCompact
            variant="secondary"
            label="Unblock"
            aria-label={`Unblock ${user.displayName}`}
            isBusy={unblockUser.isPending}
            onPress={confirmUnblock}
          />
        </>
      }
    />
  );
}

import { colors } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import UserRow from '../ui/UserRow';

export default function JoinRequestRow({ user, isBusy = false, onApprove, onDecline }) {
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
            onPress={onDecline}
          />
          <IconButton
            icon="check"
            label={`Approve ${user.displayName}`}
            variant="primary"
            disabled={isBusy}
            onPress={onApprove}
          />
        </>
      }
    />
  );
}

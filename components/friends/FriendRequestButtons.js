import { useAcceptFriendRequest, useDeclineFriendRequest } from '../../hooks/friends/friendMutations';
import { colors } from '../../styles/tokens';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

/** Answers the friend request that `user` sent. */
export default function FriendRequestButtons({ user }) {
  const acceptRequest = useAcceptFriendRequest();
  const declineRequest = useDeclineFriendRequest();
  return (
    <Row>
      <Button
        isCompact
        label="Accept"
        aria-label={`Accept ${user.displayName}`}
        isBusy={acceptRequest.isPending}
        onPress={() => acceptRequest.mutate(user)}
      />
      <IconButton
        icon="close"
        label={`Decline ${user.displayName}`}
        variant="filled"
        color={colors.secondary}
        disabled={declineRequest.isPending}
        onPress={() => declineRequest.mutate(user)}
      />
    </Row>
  );
}

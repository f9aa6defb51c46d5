import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat';
import { useRemoveFriendship, useRequestFriendship } from '../../hooks/friends/friendMutations';
import { colors } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import UserRow from '../ui/UserRow';
import FriendRequestButtons from './FriendRequestButtons';

function AddButton({ user }) {
  const requestFriendship = useRequestFriendship();
  return (
    <Button
      isCompact
      label="Add"
      icon="account-plus"
      aria-label={`Add ${user.displayName}`}
      isBusy={requestFriendship.isPending}
      onPress={() => requestFriendship.mutate(user)}
    />
  );
}

function WithdrawButton({ user }) {
  const removeFriendship = useRemoveFriendship();
  return (
    <Button
      isCompact
      variant="secondary"
      label="Withdraw"
      aria-label={`Withdraw request to ${user.displayName}`}
      isBusy={removeFriendship.isPending}
      onPress={() => removeFriendship.mutate(user)}
    />
  );
}

function MessageButton({ user }) {
  const openDirectChat = useOpenDirectChat();
  return (
    <IconButton
      icon="message-text-outline"
      label={`Message ${user.displayName}`}
      variant="filled"
      color={colors.link}
      disabled={openDirectChat.isPending}
      onPress={() => openDirectChat.mutate(user.id)}
    />
  );
}

const ACTIONS_BY_STATE = {
  none: AddButton,
  outgoing: WithdrawButton,
  incoming: FriendRequestButtons,
  friends: MessageButton,
};

/** `matchedGame` explains a search result that matched by collection. */
export default function FriendRow({ user, friendState, matchedGame }) {
  const Actions = ACTIONS_BY_STATE[friendState];
  const subtitle = joinParts(`@${user.handle}`, matchedGame && `Has ${matchedGame}`);
  // The key drops a pending mutation's state when the list recycles this row.
  return <UserRow user={user} subtitle={subtitle} actions={<Actions key={user.id} user={user} />} />;
}

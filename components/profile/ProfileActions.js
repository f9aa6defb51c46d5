import { StyleSheet } from 'react-native';
import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat';
import { useRemoveFriendship, useRequestFriendship } from '../../hooks/friends/friendMutations';
import { requestConfirmation } from '../../state/dialogStore';
import { colors } from '../../styles/tokens';
import { getFirstName } from '../../utils/text';
import FriendRequestButtons from '../friends/FriendRequestButtons';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';

function getRemovalDialog({ displayName, friendState }) {
  const firstName = getFirstName(displayName);
  return friendState === 'friends'
    ? {
        title: `Unfriend ${firstName}?`,
        message: 'You’ll stop seeing each other’s friends-only sessions.',
        confirmLabel: 'Unfriend',
      }
    : { title: 'Withdraw your request?', message: `You can ask ${firstName} again later.`, confirmLabel: 'Withdraw' };
}

function FriendshipButton({ user }) {
  const requestFriendship = useRequestFriendship();
  const removeFriendship = useRemoveFriendship();

  async function confirmRemoval() {
    if (await requestConfirmation({ ...getRemovalDialog(user), isDestructive: true })) {
      removeFriendship.mutate(user);
    }
  }

  const propsByState = {
    none: { label: 'Add friend', icon: 'account-plus', onPress: () => requestFriendship.mutate(user) },
    outgoing: { label: 'Requested', icon: 'account-clock', variant: 'secondary', onPress: confirmRemoval },
    friends: { label: 'Friends', icon: 'account-check', variant: 'secondary', onPress: confirmRemoval },
  };
  const isBusy = requestFriendship.isPending || removeFriendship.isPending;
  return <Button {...propsByState[user.friendState]} isBusy={isBusy} style={styles.button} />;
}

export default function ProfileActions({ user }) {
  const openDirectChat = useOpenDirectChat();
  const hasIncomingRequest = user.friendState === 'incoming';

  return (
    <Column gap="md">
      {hasIncomingRequest && (
        <Card style={styles.request}>
          <ListRow
            title={`${getFirstName(user.displayName)} wants to be friends`}
            actions={<FriendRequestButtons user={user} />}
          />
        </Card>
      )}
      <Row isWrapping>
        {!hasIncomingRequest && <FriendshipButton user={user} />}
        <Button
          label="Message"
          icon="message-text"
          variant={user.friendState === 'friends' ? 'primary' : 'secondary'}
          isBusy={openDirectChat.isPending}
          onPress={() => openDirectChat.mutate(user.id)}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  request: { borderColor: colors.emphasisedBorder },
  button: { flexGrow: 1 },
});

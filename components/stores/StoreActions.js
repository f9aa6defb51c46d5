import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat';
import { useFollowStore, useUnfollowStore } from '../../hooks/stores/storeMutations';
import Button from '../ui/Button';
import Row from '../ui/Row';

function OwnerActions({ store }) {
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <Button
        label="Create event"
        onPress={() => navigation.push('CreateEvent', { organiserKind: 'store', organiserId: store.id })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label="Edit store"
        onPress={() => navigation.push('EditStore', { storeId: store.id })}
        style={styles.button}
      />
    </Row>
  );
}

function VisitorActions({ store }) {
  const followStore = useFollowStore(store.id);
  const unfollowStore = useUnfollowStore(store.id);
  const openDirectChat = useOpenDirectChat();
  const followMutation = store.isFollowing ? unfollowStore : followStore;

  return (
    <Row gap="md">
      <Button
        {...(store.isFollowing ? { label: 'Following', icon: 'check', variant: 'secondary' } : { label: 'Follow' })}
        isBusy={followMutation.isPending}
        onPress={() => followMutation.mutate()}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label="Message"
        isBusy={openDirectChat.isPending}
        onPress={() => openDirectChat.mutate(store.owner.id)}
        style={styles.button}
      />
    </Row>
  );
}

export default function StoreActions({ store }) {
  return store.isOwner ? <OwnerActions store={store} /> : <VisitorActions store={store} />;
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0 },
});

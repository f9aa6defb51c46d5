import CollectionList from '../../components/collection/CollectionList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import useUserCollection from '../../hooks/collection/useUserCollection';
import useUserProfile from '../../hooks/profile/useUserProfile';
import { getFirstName } from '../../utils/text';

export default function UserCollectionScreen({ route }) {
  const { userId } = route.params;
  const { data: user } = useUserProfile(userId);
  const collectionQuery = useUserCollection(userId);

  return (
    <Screen title={user ? `${getFirstName(user.displayName)}’s collection` : 'Collection'}>
      <CollectionList
        query={collectionQuery}
        emptyState={<EmptyState icon="chess-pawn" title="No games on their shelf yet" />}
      />
    </Screen>
  );
}

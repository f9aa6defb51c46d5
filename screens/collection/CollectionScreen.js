import { useCallback } from 'react';
import CollectionList from '../../components/collection/CollectionList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import useOwnCollection from '../../hooks/collection/useOwnCollection';

export default function CollectionScreen({ navigation }) {
  const collectionQuery = useOwnCollection();
  const editItem = useCallback((item) => navigation.push('CollectionItem', { itemId: item.id }), [navigation]);
  const addAction = { label: 'Add a game', onPress: () => navigation.push('CollectionItem') };
  const importAction = { label: 'Import from BoardGameGeek', onPress: () => navigation.push('ImportCollection') };

  const headerButtons = (
    <>
      {collectionQuery.data?.items.length > 0 && <IconButton icon="tray-arrow-down" {...importAction} />}
      <IconButton icon="plus" label="New game" onPress={addAction.onPress} />
    </>
  );

  return (
    <Screen title="Collection" actions={headerButtons} offlineMessage="You're offline. Changes save when you're back.">
      <CollectionList
        query={collectionQuery}
        onSelect={editItem}
        emptyState={
          <EmptyState
            icon="chess-pawn"
            title="Your shelf is empty"
            message="Add your first game so that players nearby can find you."
            action={addAction}
            secondaryAction={importAction}
          />
        }
      />
    </Screen>
  );
}

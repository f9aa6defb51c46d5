import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getOwnCollection } from '../../services/api/collection';
import { applyQueuedEdits } from '../../services/collectionEdits';

export const OWN_COLLECTION_KEY = ['collection'];

async function fetchCollection() {
  const { items } = await getOwnCollection();
  return { items: applyQueuedEdits(items) };
}

/** The response can hold 10,000 items, so only the focused screen subscribes and refetches. */
export default function useOwnCollection() {
  return useQuery({
    queryKey: OWN_COLLECTION_KEY,
    queryFn: fetchCollection,
    subscribed: useIsFocused(),
    meta: { isPersisted: true },
  });
}

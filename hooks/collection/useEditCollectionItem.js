import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { sendOrQueueItemEdit } from '../../services/collectionEdits';
import { getServerNow } from '../../state/clockStore';
import { applyItemEdit } from '../../utils/collectionItems';
import { OWN_COLLECTION_KEY } from './useOwnCollection';

/** `mutate(fields)` saves the item and `mutate(null)` deletes it. The list shows a sent or queued edit at once. */
export default function useEditCollectionItem(itemId) {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  return useMutation({
    mutationFn: (fields) => sendOrQueueItemEdit({ itemId, fields }),
    onSuccess(result, fields) {
      queryClient.setQueryData(
        OWN_COLLECTION_KEY,
        (collection) =>
          collection && { items: applyItemEdit(collection.items, { itemId, fields, now: getServerNow() }) },
      );
      haptics.playCommit();
    },
  });
}

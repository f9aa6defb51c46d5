import { useQueryClient } from '@tanstack/react-query';
import { getOwnProfile } from '../../services/api/profile';
import * as storesApi from '../../services/api/stores';
import { showToast } from '../../state/toastStore';
import { OWN_PROFILE_KEY } from '../profile/useOwnProfile';
import useDetailMutation from '../useDetailMutation';
import { getStoreKey } from './useStore';

function useStoreMutation(mutationFn, onSuccess) {
  return useDetailMutation({ getKey: getStoreKey, mutationFn, onSuccess });
}

/** A retry after a lost response is refused with `store_exists`, and resolves to the store from the first request. */
async function createOrGetStore(fields) {
  try {
    return await storesApi.createStore(fields);
  } catch (error) {
    if (error.code === 'store_exists') {
      return storesApi.getStore((await getOwnProfile()).storeId);
    }
    throw error;
  }
}

/** Setting the profile's `storeId` ends Store Setup. */
export function useCreateStore() {
  const queryClient = useQueryClient();
  return useStoreMutation(createOrGetStore, (store) =>
    queryClient.setQueryData(OWN_PROFILE_KEY, (profile) => ({ ...profile, storeId: store.id })),
  );
}

export function useUpdateStore(storeId) {
  return useStoreMutation((changes) => storesApi.updateStore(storeId, changes));
}

export function useFollowStore(storeId) {
  return useStoreMutation(
    () => storesApi.followStore(storeId),
    () => showToast('We’ll tell you about new events here'),
  );
}

export function useUnfollowStore(storeId) {
  return useStoreMutation(() => storesApi.unfollowStore(storeId));
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import * as friendsApi from '../../services/api/friends';
import { showToast } from '../../state/toastStore';
import { getFirstName } from '../../utils/text';
import { getUserProfileKey } from '../profile/useUserProfile';

/** `mutate(user)` calls `sendChange(user.id)`, and the user's profile shows the new state without a refetch. */
function useFriendshipMutation(sendChange) {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  return useMutation({
    mutationFn: (user) => sendChange(user.id),
    onSuccess({ friendState }, user) {
      queryClient.setQueryData(getUserProfileKey(user.id), (profile) => profile && { ...profile, friendState });
      haptics.playCommit();
      if (friendState === 'friends') {
        showToast(`You and ${getFirstName(user.displayName)} are now friends`);
      }
    },
  });
}

export const useRequestFriendship = () => useFriendshipMutation(friendsApi.requestFriendship);
export const useAcceptFriendRequest = () => useFriendshipMutation(friendsApi.acceptFriendRequest);
export const useDeclineFriendRequest = () => useFriendshipMutation(friendsApi.declineFriendRequest);
export const useRemoveFriendship = () => useFriendshipMutation(friendsApi.removeFriendship);

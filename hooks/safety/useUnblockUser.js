import { useMutation } from '@tanstack/react-query';
import { unblockUser } from '../../services/api/safety';
import { showToast } from '../../state/toastStore';

export default function useUnblockUser() {
  return useMutation({
    mutationFn: (user) => unblockUser(user.id),
    onSuccess: (result, user) => showToast(`You unblocked ${user.displayName}`),
  });
}

import { useMutation } from '@tanstack/react-query';
import { blockUser } from '../../services/api/safety';
import { removeUnobservedQueries } from '../../services/cache/removeUnobservedQueries';
import { requestConfirmation } from '../../state/dialogStore';
import { showToast } from '../../state/toastStore';

/** Returns a function that asks for confirmation and blocks a user. A block never queues offline. */
export default function useBlockUser({ onBlocked }) {
  const mutation = useMutation({
    mutationFn: (user) => blockUser(user.id),
    onSuccess(result, user) {
      removeUnobservedQueries();
      showToast(`You blocked ${user.displayName}`);
      onBlocked();
    },
  });

  return async function confirmBlock(user) {
    const isConfirmed = await requestConfirmation({
      title: `Block ${user.displayName}?`,
      message:
        'You won’t see or message each other. Any friendship ends, and you leave each other’s upcoming sessions. They won’t be told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(user);
    }
  };
}

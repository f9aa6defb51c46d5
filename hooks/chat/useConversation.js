import { useQuery } from '@tanstack/react-query';
import { getConversation } from '../../services/api/chat';
import { findInboxConversation } from '../../services/chat/findInboxConversation';
import { getConversationKey } from '../../services/chat/queryKeys';

/** Starts from the Inbox's copy, so that the screen opens at once and offline. */
export default function useConversation(conversationId) {
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: () => getConversation(conversationId),
    initialData: () => findInboxConversation(({ id }) => id === conversationId),
    // Read positions change often.
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

import { getConversations } from '../../services/api/chat';
import { INBOX_KEY } from '../../services/chat/queryKeys';
import usePagedQuery from '../usePagedQuery';

export default function useInbox(queryOptions) {
  return usePagedQuery({
    queryKey: INBOX_KEY,
    fetchPage: getConversations,
    meta: { isPersisted: true },
    ...queryOptions,
  });
}

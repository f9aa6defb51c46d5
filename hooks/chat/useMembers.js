import { MAX_CONVERSATION_MEMBER_COUNT } from '@tablemoot/schemas/chat';
import { getMembers } from '../../services/api/chat';
import { getMembersKey } from '../../services/chat/queryKeys';
import usePagedQuery from '../usePagedQuery';

// An ad hoc group fits in one page, so its member list is complete after one request.
export default function useMembers(conversationId) {
  return usePagedQuery({
    queryKey: getMembersKey(conversationId),
    fetchPage: (cursor) => getMembers(conversationId, { cursor, limit: MAX_CONVERSATION_MEMBER_COUNT }),
    meta: { isPersisted: true },
  });
}

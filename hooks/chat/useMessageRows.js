import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchOlderMessages, getMessagesQueryOptions, trimMessages } from '../../services/chat/messageCache';
import { useOutboxStore } from '../../state/outboxStore';
import { buildMessageRows } from '../../utils/messageRows';
import useViewerId from '../useViewerId';
import useIsServerUnreachable from '../useIsServerUnreachable';
import useMarkRead from './useMarkRead';

/** The rows of the conversation on screen, which it marks as read. `olderMessages.mutate()` prepends a page. */
export default function useMessageRows(conversation) {
  const { id, lastMessage, readPositions } = conversation;
  const accountId = useViewerId();
  const entries = useOutboxStore(useShallow((state) => state.entries.filter((entry) => entry.queueKey === id)));
  const messagesQuery = useQuery(getMessagesQueryOptions(id));
  const olderMessages = useMutation({
    mutationFn: () => fetchOlderMessages(id),
    meta: { skipsInvalidation: true, showsOwnError: true },
  });
  const { data: messages, isPaused, errorUpdateCount } = messagesQuery;
  const isUnreachable = useIsServerUnreachable() || isPaused || errorUpdateCount > 0;

  useEffect(() => () => trimMessages(id), [id]);
  useMarkRead(conversation, messages?.at(-1)?.sequence ?? 0);

  const rows = useMemo(() => {
    // With no cached history and no response, the Inbox's last message is all that is known.
    const fallbackMessages = isUnreachable && lastMessage ? [lastMessage] : [];
    return buildMessageRows({ messages: messages ?? fallbackMessages, entries, accountId, readPositions });
  }, [messages, isUnreachable, lastMessage, entries, accountId, readPositions]);

  return { rows, messagesQuery, olderMessages, hasOlderMessages: messages?.[0]?.sequence > 1 };
}

// A conversation's messages query holds an array of its newest messages, in ascending `sequence`.
import { getHistory } from '../api/chat';
import { queryClient } from '../queryClient';
import { getMessagesKey } from './queryKeys';

const RETAINED_MESSAGE_COUNT = 50;
const MAX_REFRESHED_MESSAGE_COUNT = 1000;

function getCachedMessages(conversationId) {
  return queryClient.getQueryData(getMessagesKey(conversationId));
}

/** Of two messages with one `sequence`, the one in `newMessages` is kept. */
function mergeMessages(messages, newMessages) {
  const messagesBySequence = new Map([...messages, ...newMessages].map((message) => [message.sequence, message]));
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Fetches the newest page, then earlier pages back to `oldestSequence`. The rest loads on scrolling up. */
async function fetchMessagesSince(conversationId, oldestSequence) {
  let { items: messages, hasMore } = await getHistory({ conversationId });
  while (hasMore && messages[0].sequence > oldestSequence && messages.length < MAX_REFRESHED_MESSAGE_COUNT) {
    const page = await getHistory({ conversationId, before: messages[0].sequence });
    messages = [...page.items.filter((message) => message.sequence >= oldestSequence), ...messages];
    hasMore = page.hasMore;
  }
  return messages;
}

/** Fetches what was missed and refreshes the cached messages, so that edits and deletions reach them. */
async function fetchMessages(conversationId) {
  const initialMessages = getCachedMessages(conversationId);
  const oldestSequence = initialMessages ? (initialMessages[0]?.sequence ?? 1) : Infinity;
  const fetchedMessages = await fetchMessagesSince(conversationId, oldestSequence);

  // A message that an event stored during the fetch can be newer than its page.
  const initialMessageSet = new Set(initialMessages);
  const liveMessages = (getCachedMessages(conversationId) ?? []).filter((message) => !initialMessageSet.has(message));
  return mergeMessages(fetchedMessages, liveMessages);
}

export function getMessagesQueryOptions(conversationId) {
  return {
    queryKey: getMessagesKey(conversationId),
    queryFn: () => fetchMessages(conversationId),
    staleTime: 0,
    // Structural sharing compares by index, so it would copy every message when older ones are prepended.
    structuralSharing: false,
    meta: { isPersisted: true, persistedItemCount: RETAINED_MESSAGE_COUNT },
  };
}

export async function fetchOlderMessages(conversationId) {
  const { items } = await getHistory({ conversationId, before: getCachedMessages(conversationId)[0].sequence });
  queryClient.setQueryData(getMessagesKey(conversationId), (messages) => messages && mergeMessages(items, messages));
}

/** Bounds the cache of a conversation that is not on screen. */
export function trimMessages(conversationId) {
  const messages = getCachedMessages(conversationId);
  if (messages?.length > RETAINED_MESSAGE_COUNT) {
    queryClient.setQueryData(getMessagesKey(conversationId), messages.slice(-RETAINED_MESSAGE_COUNT));
  }
}

/** Stores a new or updated message if its conversation is cached. A gap in `sequence` starts a refetch. */
export function storeMessage(message) {
  const queryKey = getMessagesKey(message.conversationId);
  const query = queryClient.getQueryCache().find({ queryKey });
  const messages = query?.state.data ?? [];
  if (!query || message.sequence < messages[0]?.sequence) {
    return;
  }

  queryClient.setQueryData(queryKey, mergeMessages(messages, [message]));
  if (message.sequence > (messages.at(-1)?.sequence ?? 0) + 1) {
    queryClient.invalidateQueries({ queryKey });
  }
  if (query.getObserversCount() === 0) {
    trimMessages(message.conversationId);
  }
}
